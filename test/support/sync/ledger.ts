import type { Phone } from '@/test/support/sync/phones';
import {
  DELETED,
  PRESENT,
  presenceKey,
  screenOf,
  type Screen,
  type Thing,
} from '@/test/support/sync/screen';
import { canBeRestored, has, isIn, wasMovedIn, type Entered } from '@/test/support/sync/search';
import type { Project } from '@/types/project.types';

export const BASELINE_KEY = 'baseline spans';

/** One thing that a person did, told by their screen before and after. */
export interface Action {
  phone: Phone;
  before: Screen;
  after: Screen;
  /** What they changed. A task that was only pushed is not among it. */
  keys: string[];
  /** Whether they asked the app to move tasks, as with Pull in or Keep durations. */
  movesTasks?: boolean;
}

interface Entry extends Entered {
  /** Whoever entered it, or brought it back with Undo or Redo. */
  authors: Set<Phone>;
  /** The actions by which the latest of them did so. */
  actions: Action[];
  /** Whether it was in the plan that everyone joined. */
  isOriginal: boolean;
  /** By people who had it on screen. A deletion counts only for as long as the thing is gone. */
  replacements: { action: Action; key: string; isDeletion?: boolean }[];
  /** For progress: someone who had it on screen added a first item, which may outlive their Undo. */
  wasGivenChecklist?: boolean;
}

export type Ledger = ReturnType<typeof createLedger>;

/**
 * Holds the app to one promise: every value that a person entered is in the final plan, was replaced
 * by someone who had it on screen, or can be restored by its author. It knows only what was on the
 * screens, and never reads a stamp, a tombstone or the inside of a conflict.
 */
export function createLedger() {
  const entries: Entry[] = [];

  function addEntry(key: string, thing: Thing, action?: Action) {
    const authors = new Set(action && [action.phone]);
    const isOriginal = action?.before.size === 0;
    entries.push({
      key,
      thing,
      values: [thing.value],
      authors,
      actions: action ? [action] : [],
      isOriginal,
      replacements: [],
    });
  }

  function noteChange(action: Action, key: string) {
    const old = thingAfter(action.after, action.before, key);
    if (!old) return;
    const isShown = (entry: Entry) => entry.key === key && entry.values.includes(old.value);
    // Nobody entered it, but an Undo would make it this person's.
    if (!old.isComputed && !entries.some(isShown)) addEntry(key, old);
    for (const entry of entries.filter(isShown)) {
      entry.replacements.push({ action, key });
      if (action.after.get(key)?.isComputed) entry.wasGivenChecklist = true;
    }
  }

  function noteDeletion(action: Action, key: string, recordId: string) {
    // Two people's dependencies between the same tasks have one key and different ids.
    const isGone = (entry: Entry) =>
      idsOf(entry.thing).includes(recordId) || action.before.get(entry.key)?.recordId === recordId;
    for (const entry of entries.filter(isGone)) {
      const wasShown = entry.values.includes(action.before.get(entry.key)?.value);
      // People know what they have entered themselves, even while it is set aside.
      if (!wasShown && !entry.authors.has(action.phone)) continue;
      // Every baseline has the same id, so the next one is not this one coming back.
      entry.replacements.push({ action, key, isDeletion: entry.thing.name !== 'spans' });
    }
  }

  /** Like dates that were pushed, these are still their author's. */
  function noteMoves({ before, after }: Action) {
    for (const { key, thing, values } of entries) {
      if (thing.name !== 'dates' || !values.includes(before.get(key)?.value)) continue;
      if (!values.includes(after.get(key)!.value)) values.push(after.get(key)!.value);
    }
  }

  function noteReplacements(action: Action) {
    if (action.movesTasks) noteMoves(action);
    for (const key of action.keys) {
      const thing = thingAfter(action.before, action.after, key);
      if (thing?.value === DELETED) noteDeletion(action, key, thing.recordId);
      else if (thing) noteChange(action, key);
    }
  }

  /** The person's own earlier entries under a key are no longer owed to them. */
  function giveUp(action: Action, key: string) {
    for (const entry of entries) {
      const isOwn = entry.key === key && entry.authors.has(action.phone);
      if (isOwn) entry.replacements.push({ action, key });
    }
  }

  /** Whoever adds a dependency again knows the gap that they gave it, or that it had on joining. */
  function giveUpEarlierGaps(action: Action) {
    const isAdded = (key: string) => action.keys.includes(key) && !action.before.has(key);
    const gaps = entries.filter(({ key, thing }) => thing.name === 'gap' && isAdded(key));
    const known = gaps.filter((gap) => gap.authors.has(action.phone) || gap.isOriginal);
    for (const { key, thing, replacements } of gaps) {
      const isKnown = known.some((entry) => entry.key === key && entry.thing.value === thing.value);
      if (isKnown) replacements.push({ action, key });
    }
  }

  return {
    noteEdit(action: Action) {
      noteReplacements(action);
      // Of a person's baselines, only the latest is kept for them.
      if (action.keys.includes(BASELINE_KEY)) giveUp(action, BASELINE_KEY);
      for (const key of action.keys) {
        const thing = thingAfter(action.before, action.after, key);
        if (!thing || thing.value === PRESENT || thing.isComputed) continue;
        if (thing.value !== action.before.get(key)?.value) addEntry(key, thing, action);
      }
      // Done has done its job once it has checked a checklist, and a new item reopens the task.
      for (const key of action.keys) {
        const shown = screenOf(action.phone.project()).get(key);
        if (shown?.isComputed && JSON.parse(shown.value).done) giveUp(action, key);
      }
    },

    /** A Save brings back what it edits, even if the same person had deleted it. */
    noteSave(action: Action, taskId: string) {
      const editedIds = action.keys.flatMap((key) => action.after.get(key)?.recordId ?? []);
      for (const id of [taskId, ...editedIds]) giveUp(action, presenceKey(id));
      giveUpEarlierGaps(action);
      this.noteEdit(action);
      this.noteShown(action.after, action.phone.project());
    },

    /**
     * What the undone action entered is given up, and what it replaced counts again once it is back.
     * Redo is the Undo of an Undo.
     */
    noteUndo(action: Action, undone: Action) {
      for (const entry of entries) {
        const { key, replacements } = entry;
        const isDeletedNow = action.before.has(key) && !undone.before.has(key);
        if (entry.actions.includes(undone) && !isDeletedNow) replacements.push({ action, key });

        const lifted = replacements.filter((each) => each.action === undone);
        if (lifted.length === 0 || !isIn(action.phone.project(), entry)) continue;
        if (!action.keys.includes(key) || !thingAfter(action.before, action.after, key)) continue;
        entry.replacements = replacements.filter((each) => !lifted.includes(each));
        entry.authors.add(action.phone);
        entry.actions = [...entry.actions.filter(({ phone }) => phone === action.phone), action];
      }
      noteReplacements(action);
    },

    /** Call with every plan that a phone shows. What the app has moved is still its author's. */
    noteShown(before: Screen, project: Project) {
      const screen = screenOf(project);
      for (const entry of entries) {
        const shown = screen.get(entry.key);
        const isNew = shown && shown !== before.get(entry.key);
        if (isNew && wasMovedIn(project, entry)) entry.values.push(shown.value);
      }
    },

    /** The broken promises, once all phones have the same plan. */
    losses(): string[] {
      return entries.filter(isLost).map(({ key, thing, replacements }) => {
        const what = replacements.length > 0 ? 'did not come back with the rest' : 'is lost';
        return `${key} ${what}: ${thing.value}`;
      });
    },
  };
}

function isLost(entry: Entry): boolean {
  const isKeptFor = (author: Phone) =>
    wasReplaced(author.project(), entry) ||
    isIn(author.project(), entry) ||
    canBeRestored(author, entry);
  return entry.authors.size > 0 && ![...entry.authors].some(isKeptFor);
}

function wasReplaced(
  project: Project,
  { key, thing, replacements, wasGivenChecklist }: Entry,
): boolean {
  if (wasGivenChecklist && screenOf(project).get(key)?.isComputed) return true;
  const isGone = idsOf(thing).some((id) => !has(project, id));
  return replacements.some(({ isDeletion }) => !isDeletion || isGone);
}

const idsOf = ({ recordId, within }: Thing) => [recordId, ...within];

/** What a key has become. A record that only went with its task has not been deleted itself. */
function thingAfter(before: Screen, after: Screen, key: string): Thing | undefined {
  const old = before.get(key);
  if (after.has(key) || old?.name !== 'presence') return after.get(key);
  const hasGone = (id: string) => before.has(presenceKey(id)) && !after.has(presenceKey(id));
  return old.within.some(hasGone) ? undefined : { ...old, value: DELETED, within: [] };
}
