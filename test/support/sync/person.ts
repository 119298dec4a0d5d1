import type { TaskDraft } from '@/planning/editor/taskDraft';
import { restoreConflict } from '@/planning/edits/conflicts';
import { saveDraft } from '@/planning/edits/saveDraft';
import { BASELINE_KEY, type Action, type Ledger } from '@/test/support/sync/ledger';
import { ID, type Phone } from '@/test/support/sync/phones';
import { changedKeys, presenceKey, screenOf, screenOfEditor } from '@/test/support/sync/screen';
import type { Edit } from '@/types/edit.types';
import type { Conflict } from '@/types/sync.types';

type Direction = 'undo' | 'redo';

export type Person = ReturnType<typeof aPerson>;

/** Uses a phone, and tells the ledger what they saw and what they changed. */
export function aPerson(phone: Phone, ledger: Ledger) {
  const actions: Record<Direction, Action[]> = { undo: [], redo: [] };
  const stepsTo = (direction: Direction) =>
    phone.projects.getState().histories[ID][direction].length;

  /** Null when the app refused, or nothing changed. Otherwise it can be taken back by `wayBack`. */
  function act(wayBack: Direction, perform: () => unknown): Action | null {
    const [before, steps] = [screenOf(phone.project()), stepsTo(wayBack)];
    perform();
    if (stepsTo(wayBack) === steps) return null;
    const after = screenOf(phone.project());
    return (actions[wayBack][steps] = { phone, before, after, keys: changedKeys(before, after) });
  }

  /** Dependencies push tasks, and a removed phase lets its rows out. Neither is anyone's edit. */
  function withoutSideEffects({ keys }: Action, askedFor: string[]) {
    return keys.filter((key) => !/ (dates|place)$/.test(key) || askedFor.includes(key));
  }

  function make(edit: Edit): Action | null {
    const plan = phone.project();
    let asked = plan;
    const watched: Edit = (project, context) => (asked = edit(project, context));
    const action = act('undo', () => phone.edit(Object.assign(watched, edit)));
    if (!action) return null;
    action.keys = withoutSideEffects(action, changedKeys(action.before, screenOf(asked)));
    // A new baseline replaces the one on screen even when it holds the same dates.
    if (asked.baselines !== plan.baselines) {
      action.keys = [...new Set([...action.keys, BASELINE_KEY])];
    }
    action.movesTasks = 'moveAfterwards' in edit;
    return action;
  }

  function takeBack(direction: Direction, wayBack: Direction) {
    const undone = actions[direction][stepsTo(direction) - 1];
    const action = act(wayBack, () => phone.projects.getState()[direction](ID));
    if (!action) return;
    action.keys = withoutSideEffects(action, undone.keys);
    action.movesTasks = undone.movesTasks;
    ledger.noteUndo(action, undone);
  }

  return {
    phone,
    /** The Task Editor, which covers the plan for as long as it is open. */
    editor: null as { opened: TaskDraft; draft: TaskDraft } | null,

    undo: () => takeBack('undo', 'redo'),
    redo: () => takeBack('redo', 'undo'),

    edit(edit: Edit) {
      const action = make(edit);
      if (action) ledger.noteEdit(action);
    },

    /** They have seen what the editor showed, and nothing that arrived behind it. */
    save(opened: TaskDraft, draft: TaskDraft) {
      let result;
      const behind = screenOf(phone.project());
      const step = act('undo', () => (result = phone.edit(saveDraft(opened, draft))));
      if ('refusal' in result) return;
      // A value counts even if the same had arrived behind the editor, but a deletion does not.
      const [before, after] = [screenOfEditor(opened), screenOfEditor(draft)];
      const isRepeat = (key: string) =>
        key.endsWith(' presence') &&
        !behind.has(key) &&
        before.get(key)?.within.every((id) => behind.has(presenceKey(id)));
      const keys = changedKeys(before, after).filter((key) => !isRepeat(key));
      const action = Object.assign(step ?? { phone }, { before, after, keys });
      ledger.noteSave(action, draft.task.id);
    },

    /** What comes back with a record was entered earlier, and maybe by someone else. */
    restore(conflict: Conflict) {
      const action = make(restoreConflict(conflict));
      if (!action) return;
      const { before, after } = action;
      const wasUnderChecklist = (key: string) =>
        before.get(key)?.isComputed && after.get(key)?.isComputed === false;
      action.keys = action.keys.filter(
        (key) => (before.has(key) && !wasUnderChecklist(key)) || key.endsWith(' presence'),
      );
      // Review names the thing in dispute, so it is chosen even where it lands as it already was.
      const disputed = `${conflict.recordId} ${conflict.aspect}`;
      const isSettled = !phone.project().conflicts.includes(conflict);
      if (isSettled && before.has(disputed) && !changedKeys(before, after).includes(disputed)) {
        action.keys.push(disputed);
      }
      ledger.noteEdit(action);
    },
  };
}
