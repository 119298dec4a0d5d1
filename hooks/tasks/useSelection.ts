import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useView } from '@/hooks/project/useProject';
import { useActions, useServices } from '@/hooks/useApp';
import type { OutlineItem } from '@/planning/outline/outline';
import { selectedItems, toggleRow } from '@/planning/outline/selection';
import type { Project } from '@/types/project.types';

/** The selected tasks and phases from top to bottom, or null while the user is not selecting. */
export function useSelection(project: Project): OutlineItem[] | null {
  const ids = useView(project.id, (view) => view.selection);
  return ids && selectedItems(project, ids);
}

export function useSelecting(projectId: string) {
  const { currentProject, currentView, changeView } = useActions();
  const { device } = useServices();
  const view = () => currentView(projectId);

  function selectRows(selection: string[]) {
    const showsNoRows = view().mode === 'images';
    changeView(projectId, {
      selection,
      pendingPredecessorId: null,
      ...(showsNoRows && { mode: 'gantt' }),
    });
  }

  function toggle(rowId: string) {
    device.haptic('tick');
    selectRows(toggleRow(currentProject(projectId), view().selection ?? [], rowId));
  }

  return {
    selectRows,
    toggle,
    isSelecting: () => view().selection !== null,
    stop: () => changeView(projectId, { selection: null }),
  };
}

/** Selecting ends with Android's back button, and when the project or its rows are left. */
export function useEndOfSelecting(projectId: string) {
  const { currentView, changeView } = useActions();
  const showsRows = useView(projectId, (view) => view.mode !== 'images');
  const end = useCallback(() => {
    const wasSelecting = currentView(projectId).selection !== null;
    if (wasSelecting) changeView(projectId, { selection: null });
    return wasSelecting;
  }, [currentView, changeView, projectId]);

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
