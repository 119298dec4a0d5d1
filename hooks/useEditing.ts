import { useStores } from '@/hooks/useApp';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useReveal } from '@/hooks/useProject';
import type { Refusal } from '@/planning/allowance';
import { countChanges } from '@/planning/changes';
import { describePushes } from '@/planning/describePushes';
import { rowsOf } from '@/planning/rows';
import { addedRowId, changedRowId, describeUnseen } from '@/planning/showChanges';
import type { EditResult } from '@/stores/projects.store';
import { viewOf } from '@/stores/views.store';
import type { Edit, EditOutcome } from '@/types/edit.types';

/** Opens Upgrade for a locked feature, and says why for anything else. */
export function useShowRefusal(projectId?: string): (refusal: Refusal) => void {
  const navigation = useAppNavigation();
  const { messages } = useStores();
  return (refusal) =>
    'feature' in refusal
      ? navigation.navigate('Upgrade', refusal)
      : messages.getState().say(refusal.message, { projectId });
}

/** How screens change a project. `edit` tells whether it went through, and shows why not. */
export function useEditing(projectId: string) {
  const { projects, messages, views } = useStores();
  const showRefusal = useShowRefusal(projectId);
  const reveal = useReveal();
  const tell = (text: string, undo?: () => void) =>
    messages.getState().say(text, { projectId, isAboutEdit: true, undo });

  function wentThrough(result: EditResult): result is EditOutcome {
    // What a toast says of one edit, and its Undo, must not outlast the next edit.
    if (messages.getState().toast?.isAboutEdit) messages.getState().dismiss();
    if ('refusal' in result) showRefusal(result.refusal);
    return !('refusal' in result);
  }

  function goToResult({ project, changes }: EditOutcome, mayBeOutOfSight: boolean) {
    const { mode, topRow } = viewOf(views.getState(), projectId);
    if (mode === 'images' && changes.images.length > 0) return;
    const rowId =
      addedRowId(changes) ??
      (mayBeOutOfSight &&
        changedRowId(changes, rowsOf(project, project.collapsedPhaseIds), topRow ?? 0));
    if (rowId) reveal(projectId, rowId);
  }

  function step(result: EditResult) {
    if (!wentThrough(result)) return;
    goToResult(result, true);
    const text = result.isPartial
      ? 'What someone else has changed since stays as it is.'
      : describeUnseen(result);
    if (text) tell(text);
  }

  const undo = () => step(projects.getState().undo(projectId));
  const redo = () => step(projects.getState().redo(projectId));

  /** `announcement` is for an edit whose result may be out of sight. The view then goes there. */
  function edit(change: Edit, announcement?: string): boolean {
    const result = projects.getState().edit(projectId, change);
    if (!wentThrough(result)) return false;
    goToResult(result, announcement !== undefined);
    const hasChanged = countChanges(result.changes) > 0;
    const text = describePushes(result) ?? (hasChanged && announcement);
    if (text) tell(text, hasChanged ? undo : undefined);
    return true;
  }

  return { edit, undo, redo };
}
