import { useStores } from '@/hooks/useApp';
import { useReveal } from '@/hooks/useProject';
import { useShowRefusal } from '@/hooks/useUpgrade';
import { countChanges } from '@/planning/changes';
import { describePushes } from '@/planning/describePushes';
import { rowsOf } from '@/planning/rows';
import { addedRowId, changedRowId, describeUnseen } from '@/planning/showChanges';
import type { EditResult } from '@/stores/projects.store';
import { viewOf } from '@/stores/views.store';
import type { Edit, EditOutcome } from '@/types/edit.types';

/** How screens change a project. `edit` tells whether it went through, and shows why not. */
export function useEditing(projectId: string) {
  const { projects, messages, views } = useStores();
  const showRefusal = useShowRefusal(projectId);
  const reveal = useReveal();
  const tell = (text: string, undo?: () => void) =>
    messages.getState().say(text, { projectId, isAboutEdit: true, undo });

  function wentThrough(result: EditResult, tryAgain: () => void): result is EditOutcome {
    // What a toast says of one edit, and its Undo, must not outlast the next edit.
    if (messages.getState().toast?.isAboutEdit) messages.getState().dismiss();
    if ('refusal' in result) void showRefusal(result.refusal, tryAgain);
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

  function step(direction: 'undo' | 'redo') {
    const result = projects.getState()[direction](projectId);
    if (!wentThrough(result, () => step(direction))) return;
    goToResult(result, true);
    const text = result.isPartial
      ? 'What someone else has changed since stays as it is.'
      : describeUnseen(result);
    if (text) tell(text);
  }

  const undo = () => step('undo');
  const redo = () => step('redo');

  /**
   * `announcement` is for an edit whose result may be out of sight. The view then goes there.
   * `onDone` also runs when the edit goes through later, after a purchase.
   */
  function edit(change: Edit, announcement?: string, onDone?: () => void): boolean {
    const result = projects.getState().edit(projectId, change);
    if (!wentThrough(result, () => edit(change, announcement, onDone))) return false;
    goToResult(result, announcement !== undefined);
    const hasChanged = countChanges(result.changes) > 0;
    const text = describePushes(result) ?? (hasChanged && announcement);
    if (text) tell(text, hasChanged ? undo : undefined);
    onDone?.();
    return true;
  }

  return { edit, undo, redo };
}
