import { aspectTexts, recordTitle, type Texts } from '@/planning/comparing/recordTexts';
import { dependencyBetween, downstreamIds } from '@/planning/dependencies/graph';
import { changedAspects } from '@/planning/merge/aspects';
import { ancestorsOf } from '@/planning/outline/outline';
import { hasChecklist } from '@/planning/progress/progress';
import { byId, hasItsTasks, latestVersion, recordsOf } from '@/planning/records';
import type { Project } from '@/types/project.types';
import type { RecordKind, RecordsByKind } from '@/types/records.types';
import type { Conflict } from '@/types/sync.types';
import type { DateText } from '@/utils/dateText';

type AnyRecord = RecordsByKind[RecordKind];

export interface ConflictDescription {
  title: string;
  reason: string;
  /** Empty when the two versions have since come to read the same. */
  differences: { label: string; yours: string; now: string }[];
}

/** What stands in the plan in place of the set-aside version. */
function versionInPlan(
  { kind, mine, recordId }: Conflict,
  project: Project,
): AnyRecord | undefined {
  if (kind === 'dependencies' && mine) return dependencyBetween(project.dependencies, mine);
  return byId(recordsOf(project, kind)).get(recordId) as AnyRecord | undefined;
}

function reasonFor(conflict: Conflict, current: AnyRecord | undefined, project: Project): string {
  const { kind, mine, aspect, recordId } = conflict;
  if (!mine) return 'Someone else changed this before they saw that you had deleted it.';
  if (!hasItsTasks(project, mine)) {
    return 'Someone else deleted its task. Restoring yours brings the task back.';
  }
  if (current && current.id !== recordId) return 'Someone else added the same dependency first.';
  if (aspect === 'progress' && hasChecklist(project, recordId)) {
    return 'Someone else gave it a checklist, which now sets its progress.';
  }
  if (kind === 'phases' && aspect === 'place' && byId(ancestorsOf(project, mine)).has(recordId)) {
    return "With someone else's move, it would stand inside itself. Restoring yours takes their phase out of it.";
  }
  if (current) return 'Someone else changed this before they saw your change.';
  const closesLoop =
    kind === 'dependencies' &&
    downstreamIds(project.dependencies, mine.toTaskId).has(mine.fromTaskId);
  return closesLoop
    ? "With someone else's dependencies it would make a loop. Restoring yours removes the newest of those."
    : 'Someone else deleted this before they saw your work on it. Restoring brings all of it back.';
}

export function describeConflict(
  conflict: Conflict,
  project: Project,
  dates: DateText,
): ConflictDescription {
  const { kind, mine, aspect, recordId } = conflict;
  const current = versionInPlan(conflict, project);
  const named = latestVersion(project, kind, recordId) ?? mine;

  function textsOf(record: AnyRecord | null | undefined): Texts {
    if (!record) return { Status: 'Deleted' };
    if (!mine || !current) return { Status: 'In the plan' };
    const aspects = aspect ? [aspect] : changedAspects(kind, mine, current);
    return aspectTexts(kind, record, aspects, project, dates);
  }

  const [yours, now] = [textsOf(mine), textsOf(current)];
  return {
    title: named ? recordTitle(kind, named, project) : 'Something that you deleted',
    reason: reasonFor(conflict, current, project),
    differences: Object.keys(yours)
      .filter((label) => yours[label] !== now[label])
      .map((label) => ({ label, yours: yours[label], now: now[label] })),
  };
}
