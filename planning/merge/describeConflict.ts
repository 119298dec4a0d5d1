import { downstreamIds } from '@/planning/graph';
import { fieldTexts } from '@/planning/merge/fieldTexts';
import { linkLike } from '@/planning/merge/links';
import { ownerIdsOf } from '@/planning/merge/versions';
import { byId, recordsOf } from '@/planning/records';
import type { Project } from '@/types/project.types';
import type { RecordKind, RecordsByKind } from '@/types/records.types';
import type { Conflict } from '@/types/sync.types';
import type { DateText } from '@/utils/dateText';

type AnyRecord = RecordsByKind[RecordKind];

export interface ConflictDescription {
  /** Such as `Reminder of "Tiling"`. */
  title: string;
  reason: string;
  /** Empty when the two versions have since come to read the same. */
  differences: { label: string; yours: string; now: string }[];
}

const KIND_NAMES: Record<RecordKind, string> = {
  settings: 'Settings of',
  phases: 'Phase',
  tasks: 'Task',
  checklist: 'Checklist item',
  dependencies: 'Dependency',
  reminders: 'Reminder',
  images: 'Image',
  baselines: 'Baseline',
};

function currentVersion({ kind, mine, recordId }: Conflict, project: Project) {
  if (kind === 'dependencies' && mine) return linkLike(project, mine);
  return byId(recordsOf(project, kind)).get(recordId) as AnyRecord | undefined;
}

function titleOf({ kind, tasks }: Conflict, record: AnyRecord | undefined, project: Project) {
  if (!record) return KIND_NAMES[kind];
  if ('name' in record) return `${KIND_NAMES[kind]} "${record.name}"`;
  const [first, second] = ownerIdsOf(record).map(
    (id) => (byId(project.tasks).get(id) ?? byId(tasks).get(id))?.name,
  );
  if (second) return `${KIND_NAMES[kind]} from "${first}" to "${second}"`;
  if ('text' in record) return `${KIND_NAMES[kind]} "${record.text}" of "${first}"`;
  return first ? `${KIND_NAMES[kind]} of "${first}"` : KIND_NAMES[kind];
}

function whyDropped({ kind, mine }: Conflict, project: Project): string {
  if (kind !== 'dependencies' || !mine) return 'It was removed when someone else deleted its task.';
  if (linkLike(project, mine)) return 'Someone else linked the same two tasks first.';
  if (!downstreamIds(project.dependencies, mine.toTaskId).has(mine.fromTaskId)) {
    return "It didn't fit with someone else's changes at the time.";
  }
  return "With someone else's links it would make a loop. Restoring yours removes the newest of those.";
}

function reasonFor(conflict: Conflict, current: AnyRecord | undefined, project: Project): string {
  if (conflict.tasks.some(({ id }) => !byId(project.tasks).has(id))) {
    return 'Someone else deleted its task. Restoring yours brings the task back.';
  }
  if (conflict.cause === 'dropped') return whyDropped(conflict, project);
  if (!conflict.mine) return 'Someone else changed this before they saw that you had deleted it.';
  return `Someone else ${current ? 'changed' : 'deleted'} this before they saw your change.`;
}

export function describeConflict(
  conflict: Conflict,
  project: Project,
  dates: DateText,
): ConflictDescription {
  const { kind, mine } = conflict;
  const current = currentVersion(conflict, project);
  const title = titleOf(conflict, mine ?? current, project);
  const reason = reasonFor(conflict, current, project);

  function textsOf(record: AnyRecord | null | undefined): Record<string, string> {
    if (!record) return { Status: 'Deleted' };
    return mine && current ? fieldTexts(kind, record, project, dates) : { Status: 'In the plan' };
  }

  const [yours, now] = [textsOf(mine), textsOf(current)];
  const differences = Object.keys(yours)
    .filter((label) => yours[label] !== now[label])
    .map((label) => ({ label, yours: yours[label], now: now[label] }));
  return { title, reason, differences };
}
