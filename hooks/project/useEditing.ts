import { useClashWarning } from '@/hooks/people/useSchedules';
import { useReveal } from '@/hooks/project/useProject';
import { useShowRefusal } from '@/hooks/tiers/useUpgrade';
import { useActions } from '@/hooks/useApp';
import { countChanges } from '@/planning/changes';
import { describePushes } from '@/planning/dependencies/describePushes';
import { hasSameCalendar } from '@/planning/edits/calendarChange';
import { countPulledIn, idsEndingSooner, pullIn, pullInSince } from '@/planning/edits/pullIn';
import { rowsInSight } from '@/planning/outline/rows';
import { addedRowId, changedRowId } from '@/planning/outline/showChanges';
import { describeUndo } from '@/planning/undo/describeUndo';
import type { Actions } from '@/stores/actions';
import { calendarOf } from '@/stores/holidays.store';
import type { Toast } from '@/stores/messages.store';
import type { EditResult } from '@/stores/projects.store';
import type { Edit, EditOutcome } from '@/types/edit.types';
import type { Project } from '@/types/project.types';
import { countText } from '@/utils/countText';

/** How screens change a project. `edit` tells whether it went through, and shows why not. */
export function useEditing(projectId: string) {
  const editingOf = useEditingOfAny();
  return editingOf(projectId);
}

/** The same, for a caller that learns which project only later. */
export function useEditingOfAny() {
  const actions = useActions();
  const showRefusal = useShowRefusal();
  const reveal = useReveal();
  const clashWarning = useClashWarning();
  return (projectId: string) =>
    createEditing(projectId, actions, showRefusal, reveal, clashWarning);
}

function createEditing(
  projectId: string,
  actions: Actions,
  showRefusal: ReturnType<typeof useShowRefusal>,
  reveal: ReturnType<typeof useReveal>,
  clashWarning: ReturnType<typeof useClashWarning>,
) {
  const { makeEdit, previewEdit, undoEdit, redoEdit, say, dismissToast } = actions;
  const { currentProject, currentView, currentToast, currentDay, currentHolidays } = actions;
  const tell = (text: string, buttons?: Pick<Toast, 'undo' | 'offer'>) =>
    say(text, { projectId, isAboutEdit: true, ...buttons });

  function wentThrough(result: EditResult, tryAgain: () => void): result is EditOutcome {
    // What a toast says of one edit, and its Undo, must not outlast the next edit.
    if (currentToast()?.isAboutEdit) dismissToast();
    if ('refusal' in result) void showRefusal(result.refusal, tryAgain, projectId);
    return !('refusal' in result);
  }

  function goToResult({ project, changes }: EditOutcome, mayBeOutOfSight: boolean) {
    const { mode, topRow } = currentView(projectId);
    if (mode === 'images' && changes.images.length > 0) return;
    const rowId =
      addedRowId(changes) ??
      (mayBeOutOfSight && changedRowId(changes, rowsInSight(project), topRow ?? 0));
    if (rowId) reveal(projectId, rowId);
  }

  function withClash(message: string | null | undefined, outcome: EditOutcome): string {
    return [message, clashWarning(outcome)].filter(Boolean).join('\n');
  }

  function step(direction: 'undo' | 'redo') {
    const result = direction === 'undo' ? undoEdit(projectId) : redoEdit(projectId);
    if (!wentThrough(result, () => step(direction))) return;
    goToResult(result, true);
    const message = result.isPartial
      ? 'What someone else has changed since stays as it is.'
      : describeUndo(result, direction);
    const text = withClash(message, result);
    if (text) tell(text);
  }

  const undo = () => step('undo');
  const redo = () => step('redo');

  /** The Pull in that would use any room that an edit has made. */
  function pullInAfter(before: Project, { project, changes }: EditOutcome): Edit | null {
    const day = currentDay();
    if (!hasSameCalendar(before.settings, project.settings)) {
      return pullInSince(before, calendarOf(currentHolidays(), before.settings), day);
    }
    const taskIds = idsEndingSooner(changes, day);
    return taskIds.length > 0 ? pullIn(taskIds, day) : null;
  }

  /** Null unless the edit has made room for later tasks. */
  function pullInOffer(before: Project, outcome: EditOutcome) {
    const pull = pullInAfter(before, outcome);
    if (!pull) return null;
    const count = countPulledIn(previewEdit(outcome.project, pull));
    if (count === 0) return null;
    return {
      text: `${countText(count, 'task')} can start sooner`,
      offer: { label: 'Pull in', accept: () => edit(pull) },
    };
  }

  /**
   * `announcement` is for an edit whose result may be out of sight. The view then goes there.
   * `onDone` also runs when the edit goes through later, after a purchase.
   */
  function edit(change: Edit, announcement?: string, onDone?: () => void): boolean {
    const before = currentProject(projectId);
    const result = makeEdit(projectId, change);
    if (!wentThrough(result, () => edit(change, announcement, onDone))) return false;
    goToResult(result, announcement !== undefined);
    const hasChanged = countChanges(result.changes) > 0;
    const text = withClash(describePushes(result) ?? (hasChanged ? announcement : null), result);
    const sooner = pullInOffer(before, result);
    if (text) tell(text, { undo: hasChanged ? undo : undefined, offer: sooner?.offer });
    else if (sooner) tell(sooner.text, { offer: sooner.offer });
    onDone?.();
    return true;
  }

  return { edit, undo, redo };
}
