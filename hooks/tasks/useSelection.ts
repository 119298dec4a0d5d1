import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useView } from '@/hooks/project/useProject';
import { useServices, useStores } from '@/hooks/useApp';
import type { OutlineItem } from '@/planning/outline/outline';
import { selectedItems, toggleRow } from '@/planning/outline/selection';
import { viewOf } from '@/stores/views.store';
import type { Project } from '@/types/project.types';

/** The selected tasks and phases from top to bottom, or null while the user is not selecting. */
export function useSelection(project: Project): OutlineItem[] | null {
  const ids = useView(project.id, (view) => view.selection);
  return ids && selectedItems(project, ids);
}

export function useSelecting(projectId: string) {
  const { projects, views } = useStores();
  const { device } = useServices();
  const view = () => viewOf(views.getState(), projectId);

  function selectRows(selection: string[]) {
    const showsNoRows = view().mode === 'images';
    views
      .getState()
      .change(projectId, {
        selection,
        pendingPredecessorId: null,
        ...(showsNoRows && { mode: 'gantt' }),
      });
  }

  function toggle(rowId: string) {
    device.haptic('tick');
    selectRows(toggleRow(projects.getState().loaded[projectId], view().selection ?? [], rowId));
  }

  return {
    selectRows,
    toggle,
    isSelecting: () => view().selection !== null,
    stop: () => views.getState().change(projectId, { selection: null }),
  };
}

/** Selecting ends with Android's back button, and when the project or its rows are left. */
export function useEndOfSelecting(projectId: string) {
  const { views } = useStores();
  const showsRows = useView(projectId, (view) => view.mode !== 'images');
  const end = useCallback(() => {
    const wasSelecting = viewOf(views.getState(), projectId).selection !== null;
    if (wasSelecting) views.getState().change(projectId, { selection: null });
    return wasSelecting;
  }, [views, projectId]);

  useEffect(() => {
    if (showsRows) return () => void end();
  }, [end, showsRows]);
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', end);
      return () => subscription.remove();
    }, [end]),
  );
}
