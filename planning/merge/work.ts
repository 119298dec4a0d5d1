import { phaseIdOf } from '@/planning/merge/hiddenEdits';
import { arrivalOf, stampOf, stampsOf } from '@/planning/merge/stamps';
import { checklistsOf } from '@/planning/progress/progress';
import { RECORD_KINDS, byId, recordsOf, taskIdsOf } from '@/planning/records';
import type { Project } from '@/types/project.types';
import type {
  ChecklistItem,
  RecordKind,
  RecordsByKind,
  Stamp,
  Stamped,
} from '@/types/records.types';
import { memoize } from '@/utils/memoize';

// Looks up what people have entered in a project, including what is now in its tombstones.

/** The records that left the plan only because their task was deleted. */
export function goneWithTasks<Kind extends RecordKind>(project: Project, kind: Kind) {
  return project.tombstones.flatMap((tombstone) =>
    tombstone.kind === kind && !tombstone.stamp ? (tombstone.record ?? []) : [],
  ) as RecordsByKind[Kind][];
}

/** The records of a kind that are in the plan, or would return to it with their task. */
function undeleted(project: Project, kind: RecordKind): Stamped[] {
  return recordsOf(project, kind).concat(goneWithTasks(project, kind));
}

/** By task id, for deleted tasks too. */
export const undeletedChecklists = memoize((project: Project) =>
  checklistsOf(undeleted(project, 'checklist') as ChecklistItem[]),
);

const itemsEverAdded = memoize(({ checklist, tombstones }: Project) => {
  const former = tombstones.flatMap(({ kind, record }) =>
    kind === 'checklist' && record ? record : [],
  );
  return checklistsOf(checklist.concat(former as ChecklistItem[]));
});

/** A task's checklist items, deleted ones included, since the progress that they set outlasts them. */
export const itemsEverAddedTo = (project: Project, taskId: string) =>
  itemsEverAdded(project).get(taskId) ?? [];

/** By id, the edits of each record and of anything in it, which deleting it would undo. */
const workById = memoize((project: Project) => {
  const work = new Map<string, Stamp[]>();
  function note(id: string | null, stamps: Stamp[]) {
    if (!id || stamps.length === 0) return;
    if (!work.has(id)) work.set(id, []);
    work.get(id)!.push(...stamps);
  }
  for (const record of RECORD_KINDS.flatMap((kind) => undeleted(project, kind))) {
    for (const id of [record.id, ...taskIdsOf(record)]) note(id, stampsOf(record));
  }
  // Bringing a task back is work on the tasks at the other end of its dependencies too.
  for (const dependency of project.dependencies) {
    const taskIds = taskIdsOf(dependency);
    const restorations = taskIds.flatMap(
      (id) => byId(project.tasks).get(id)!.stamps.restored ?? [],
    );
    for (const id of taskIds) note(id, restorations);
  }
  // Putting a row into a phase is work on that phase.
  const deleted = project.tombstones.flatMap(({ record }) => record ?? []);
  for (const row of [...project.tasks, ...project.phases, ...deleted]) {
    note(phaseIdOf(row), [stampOf(row, 'place'), arrivalOf(row)]);
  }
  return work;
});

export const workOn = (project: Project, id: string) => workById(project).get(id) ?? [];
