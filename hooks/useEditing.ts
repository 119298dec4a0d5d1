import { useStores } from '@/hooks/useApp';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Refusal } from '@/planning/allowance';
import { countChanges } from '@/planning/changes';
import { describePushes } from '@/planning/describePushes';
import { withTaskInSight } from '@/planning/rows';
import type { EditResult } from '@/stores/projects.store';
import type { Edit } from '@/types/edit.types';

/** Opens Upgrade for a locked feature, and says why for anything else. */
export function useShowRefusal(): (refusal: Refusal) => void {
  const navigation = useAppNavigation();
  const { messages } = useStores();
  return (refusal) =>
    'feature' in refusal
      ? navigation.navigate('Upgrade', refusal)
      : messages.getState().say(refusal.message);
}

/** How screens change a project. Each function tells whether it went through, and shows why not. */
export function useEditing(projectId: string) {
  const { projects, views, messages } = useStores();
  const showRefusal = useShowRefusal();

  function wentThrough(result: EditResult) {
    // A toast's Undo is for the edit that raised it, so it must not outlast the next one.
    if (messages.getState().toast?.undo) messages.getState().dismiss();
    if ('refusal' in result) showRefusal(result.refusal);
    return !('refusal' in result);
  }

  const undo = () => wentThrough(projects.getState().undo(projectId));
  const redo = () => wentThrough(projects.getState().redo(projectId));

  /** Selects a task and brings its bar into sight. */
  function reveal(taskId: string) {
    const project = projects.getState().loaded[projectId];
    const opened = withTaskInSight(project, taskId);
    if (opened !== project) projects.getState().put(opened);
    views.getState().change(projectId, { selectedId: taskId, revealId: taskId });
  }

  /** `announcement` is for an edit whose result may be out of sight. */
  function edit(change: Edit, announcement?: string): boolean {
    const result = projects.getState().edit(projectId, change);
    wentThrough(result);
    if ('refusal' in result) return false;
    const added = result.changes.tasks.find(({ before }) => !before)?.after;
    if (added) reveal(added.id);
    const text = describePushes(result) ?? announcement;
    if (text && countChanges(result.changes) > 0) messages.getState().say(text, undo);
    return true;
  }

  return { edit, undo, redo, reveal };
}
