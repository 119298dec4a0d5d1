import type { TaskDraft } from '@/planning/editor/taskDraft';
import type { Project } from '@/types/project.types';
import { memoize } from '@/utils/memoize';

/**
 * The fields that a person thinks of as one thing. The app has a table like it, and this one is
 * written out apart so that a mistake there cannot hide itself.
 */
const THINGS = {
  settings: {
    name: ['name'],
    colour: ['colour'],
    workingDays: ['workingDaysOnly'],
    weekend: ['weekendDays'],
    daysOff: ['extraDaysOff'],
    weekStart: ['weekStart'],
  },
  phases: { name: ['name'], place: ['phaseId', 'order'] },
  tasks: {
    name: ['name'],
    dates: ['start', 'end', 'isMilestone', 'isFixed', 'runsOnDaysOff'],
    progress: ['progress', 'done'],
    colour: ['colour'],
    notes: ['notes'],
    people: ['people'],
    place: ['phaseId', 'order'],
  },
  checklist: { text: ['text'], tick: ['checked'], place: ['order'] },
  dependencies: { gap: ['lagDays', 'overlapDays'] },
  reminders: { time: ['kind', 'time', 'customOffsetDays'] },
  images: { file: ['fileName'] },
  baselines: { spans: ['savedOn', 'spans'] },
};

export interface Thing {
  /** One of the names above, or `presence`, which every record has for as long as it is there. */
  name: string;
  recordId: string;
  /** Its fields as JSON. */
  value: string;
  /** The ids of the tasks that it belongs to, or of the phase that a row stands in. */
  within: string[];
  /** Whether it is progress that a checklist sets, and no person. */
  isComputed: boolean;
}

/** All that a person can see, by keys such as "A notes" and "A>B gap". */
export type Screen = Map<string, Thing>;

export const PRESENT = 'present';
export const DELETED = 'deleted';
export const presenceKey = (recordId: string) => `${recordId} presence`;

const readerOf = (things: Record<string, string[]>) =>
  memoize((record: any): [string, Thing][] => {
    const { id: recordId, taskId, fromTaskId, toTaskId } = record;
    const within = [taskId, fromTaskId, toTaskId].filter(Boolean);
    const thing = (name, value) => ({ name, recordId, value, within, isComputed: false });
    // Nobody can tell two dependencies between the same tasks apart.
    const label = fromTaskId ? `${fromTaskId}>${toTaskId}` : recordId;
    return Object.entries(things)
      .map(([name, fields]) => {
        const values = Object.fromEntries(fields.map((field) => [field, record[field]]));
        if (values.spans) values.spans = Object.entries(values.spans).sort();
        return [`${label} ${name}`, thing(name, JSON.stringify(values))];
      })
      .concat([[presenceKey(recordId), thing('presence', PRESENT)]]);
  });

const READERS = Object.entries(THINGS).map(([kind, things]) => ({ kind, read: readerOf(things) }));

function screenOfLists(lists: Record<string, any>): Screen {
  const screen: Screen = new Map();
  const amend = (key: string, fields: Partial<Thing>) =>
    screen.set(key, { ...screen.get(key)!, ...fields });

  for (const { kind, read } of READERS) {
    for (const record of lists[kind] ?? []) {
      for (const [key, thing] of read(record)) screen.set(key, thing);
    }
  }
  for (const { taskId } of lists.checklist) amend(`${taskId} progress`, { isComputed: true });
  for (const { id, phaseId } of [...lists.tasks, ...(lists.phases ?? [])]) {
    if (phaseId && screen.has(presenceKey(phaseId))) amend(`${id} place`, { within: [phaseId] });
  }
  return screen;
}

export const screenOf = memoize((project: Project) =>
  screenOfLists({ ...project, settings: [project.settings] }),
);

export const screenOfEditor = (draft: TaskDraft) =>
  screenOfLists({ ...draft, tasks: [draft.task] });

export function changedKeys(before: Screen, after: Screen): string[] {
  return [...new Set([...before.keys(), ...after.keys()])].filter((key) => {
    const [old, current] = [before.get(key), after.get(key)];
    return old?.value !== current?.value || old?.isComputed !== current?.isComputed;
  });
}
