import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FlatList, LayoutChangeEvent } from 'react-native';
import { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useView } from '@/hooks/project/useProject';
import { useActions } from '@/hooks/useApp';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { Row } from '@/planning/outline/rows';

/** Not every kind of scroll reports its end, so a pause this long is taken for one. */
const REST_MS = 150;

/** A toast may cover this much of the bottom of the list. */
const TOAST_ROOM = 64;

/**
 * Props for a list of equally high rows. It opens where the project was left, remembers where it
 * comes to rest, and scrolls to the row that the view's `revealId` names.
 */
export function useListScroll(projectId: string, rows: Row[], rowHeight: number) {
  const { currentView, changeView } = useActions();
  const windowHeight = useWindowLayout().height;
  const revealId = useView(projectId, (view) => view.revealId);
  const [openingRow] = useState(() => currentView(projectId).topRow ?? 0);
  // A FlatList draws nothing above its initial row until it has scrolled, so that must be a row
  // which it can scroll to. The exact place follows once it has been measured.
  const [initialScrollIndex] = useState(() =>
    Math.max(0, Math.floor(Math.min(openingRow, rows.length - windowHeight / rowHeight))),
  );
  const list = useRef<FlatList<Row>>(null);
  const offset = useRef(initialScrollIndex * rowHeight);
  const restTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [height, setHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isMeasured = height > 0 && contentHeight > 0;
  const mounting = useListWindow((height || windowHeight) / rowHeight);

  function noteScroll(to: number) {
    offset.current = to;
    clearTimeout(restTimer.current);
    restTimer.current = setTimeout(
      () => changeView(projectId, { topRow: Math.max(0, to / rowHeight) }),
      REST_MS,
    );
  }
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    'worklet';
    scheduleOnRN(noteScroll, contentOffset.y);
  });

  const open = useEffectEvent(() => {
    offset.current = Math.min(
      Math.round(openingRow) * rowHeight,
      Math.max(0, contentHeight - height),
    );
    list.current?.scrollToOffset({ offset: offset.current, animated: false });
  });
  useEffect(() => {
    if (isMeasured) open();
  }, [isMeasured]);

  const reveal = useEffectEvent(() => {
    changeView(projectId, { revealId: null });
    const index = rows.findIndex(({ id }) => id === revealId);
    const top = index * rowHeight - offset.current;
    if (index < 0 || (top > -1 && top + rowHeight <= height - TOAST_ROOM)) return;
    // A glide over many screens would show only rows that have yet to be drawn.
    list.current?.scrollToIndex({ index, viewPosition: 0.4, animated: Math.abs(top) < 2 * height });
  });
  useEffect(() => {
    if (revealId && isMeasured) reveal();
  }, [revealId, isMeasured]);

  return {
    ...mounting,
    ref: list,
    initialScrollIndex,
    getItemLayout: (_rows: unknown, index: number) => ({
      index,
      length: rowHeight,
      offset: index * rowHeight,
    }),
    onLayout: ({ nativeEvent }: LayoutChangeEvent) => setHeight(nativeEvent.layout.height),
    onContentSizeChange: (_width: number, measured: number) => setContentHeight(measured),
    onScroll,
  };
}

/**
 * Props for a reorderable list, which keep one screen of rows mounted on each side of those in
 * sight. A dragged row is drawn from the place it left, so the window widens to keep hold of that.
 */
function useListWindow(rowsInSight: number) {
  const [screensDragged, setScreensDragged] = useState(0);
  const draggedFrom = useSharedValue(0);

  const onDragStart = ({ index }: { index: number }) => {
    'worklet';
    draggedFrom.set(index);
  };

  const onIndexChange = ({ index }: { index: number }) => {
    'worklet';
    const rows = Math.abs(index - draggedFrom.get());
    scheduleOnRN(setScreensDragged, Math.floor(rows / rowsInSight));
  };

  const onDragEnd = () => {
    'worklet';
    scheduleOnRN(setScreensDragged, 0);
  };

  return { windowSize: 3 + 2 * screensDragged, onDragStart, onIndexChange, onDragEnd };
}
