import type { ReactNode, RefObject } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  useKeyboardState,
  type KeyboardAwareScrollViewProps,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { ScrollViewContainer } from 'react-native-reorderable-list';

import { SheetFrame, type SheetFrameProps } from '@/components/layout/SheetFrame';
import { NoticeDock } from '@/components/ui/Notice';
import { SIZE, SPACE } from '@/constants/theme';
import { useWindowLayout } from '@/hooks/useWindowLayout';

/** Between the caret and the keyboard: the footer, and the field's error under it. */
const ROOM_UNDER_CARET = SIZE.button + 2 * SPACE.inset + SPACE.xxl;

// The two libraries disagree only about the type of `onScroll`, which neither passes to the other.
const ReorderingScrollView =
  ScrollViewContainer as KeyboardAwareScrollViewProps['ScrollViewComponent'];

interface SheetProps extends SheetFrameProps {
  /** News that must be seen wherever the content is scrolled to. */
  status?: ReactNode;
  scrollRef?: RefObject<KeyboardAwareScrollViewRef | null>;
}

/** A sheet whose content scrolls, and may hold rows that are reordered by dragging. */
export function Sheet({ status, scrollRef, children, ...frame }: SheetProps) {
  const { isShort } = useWindowLayout();
  const keyboardHeight = useKeyboardState(({ height }) => height);
  return (
    <SheetFrame {...frame}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        ScrollViewComponent={ReorderingScrollView}
        // Any other sheet rises whole with the keyboard, so its fields need no scrolling.
        enabled={frame.isTall ?? false}
        // In a short window the title makes way for the keyboard, which lifts the field as well.
        bottomOffset={isShort ? SPACE.xl : ROOM_UNDER_CARET}
        // The frame already ends above the keyboard.
        extraKeyboardSpace={-keyboardHeight}
        disableScrollOnKeyboardHide
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      {status && <NoticeDock>{status}</NoticeDock>}
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.md, paddingTop: SPACE.sm, gap: SPACE.md },
});
