import { replaceRecords } from '@/planning/changes';
import { gapOf, overrunDays } from '@/planning/dependencies/gaps';
import { isPushable, pushTasks } from '@/planning/dependencies/pushing';
import { tidy } from '@/planning/dependencies/settle';
import { withConflicts } from '@/planning/merge/findConflicts';
import { newestOfEach } from '@/planning/merge/newest';
import { arrivalOf, compareStamps, nextEditTime } from '@/planning/merge/stamps';
import { goneWithTasks } from '@/planning/merge/work';
import { RECORD_KINDS, byId, hasItsTasks, recordsOf } from '@/planning/records';
import { repair } from '@/planning/repair';
import type { EditContext } from '@/types/edit.types';
import type { Project, Seen } from '@/types/project.types';
import type { Dependency } from '@/types/records.types';
import { isEqual } from '@/utils/isEqual';

type MergeContext = Pick<EditContext, 'deviceId' | 'now' | 'calendarFor'>;

/**
 * Takes Drive's copy into this device's. Unchanged records keep their identity, and so does the
 * project when Drive has nothing new.
 */
export function mergeProjects(local: Project, remote: Project, context: MergeContext): Project {
  const newest = newestOfEach(local, remote);
  if (newest === local) return local;

  const returning = goneWithTasks(newest, 'dependencies').filter((each) =>
    hasItsTasks(newest, each),
  );
  const dependencies = replaceRecords(newest.dependencies, byId(returning));
  const united = {
    ...newest,
    updatedAt: Math.max(local.updatedAt, remote.updatedAt),
    seen: seenByEither(local.seen, remote.seen),
    dependencies: dependencies === local.dependencies ? dependencies : oldestFirst(dependencies),
  };
  const merged = withConflicts(local, tidy(repair(united, local)), context.deviceId);
  return withPushes(merged, [local, remote], context);
}

/** Whether a copy has every record and deletion exactly as the project has it. */
export function holdsAllOf(copy: Project, project: Project): boolean {
  function holds(held: { id: string }[], wanted: { id: string }[]) {
    const index = byId(held);
    return wanted.every((record) => isEqual(record, index.get(record.id)));
  }
  return (
    holds(copy.tombstones, project.tombstones) &&
    RECORD_KINDS.every((kind) => holds(recordsOf(copy, kind), recordsOf(project, kind)))
  );
}

function seenByEither(ours: Seen, theirs: Seen): Seen {
  const seen = { ...ours };
  for (const [device, at] of Object.entries(theirs)) seen[device] = Math.max(at, ours[device] ?? 0);
  return seen;
}

/** So that the repair drops the newest dependency of a loop, the same one on every device. */
function oldestFirst(dependencies: Dependency[]): Dependency[] {
  return dependencies.slice().sort((a, b) => compareStamps(arrivalOf(a), arrivalOf(b)));
}

/**
 * Pushes where the merge broke a dependency. One that was as broken on either side, as after a
 * change of calendar, is left alone, or merely syncing would move tasks.
 */
function withPushes(
  merged: Project,
  sides: Project[],
  { calendarFor, now }: MergeContext,
): Project {
  function overrunsIn({ tasks, dependencies, settings }: Project): Map<string, number> {
    const tasksById = byId(tasks);
    const calendar = calendarFor(settings);
    const overruns = new Map<string, number>();
    for (const dependency of dependencies) {
      const from = tasksById.get(dependency.fromTaskId)!;
      const to = tasksById.get(dependency.toTaskId)!;
      const days = isPushable(to) ? overrunDays(calendar, from, to, gapOf(dependency)) : 0;
      if (days > 0) overruns.set(dependency.id, days);
    }
    return overruns;
  }

  const overruns = overrunsIn(merged);
  if (overruns.size === 0) return merged;
  const before = sides.map(overrunsIn);
  const broken = merged.dependencies.filter(({ id }) =>
    before.every((side) => (side.get(id) ?? 0) < (overruns.get(id) ?? 0)),
  );
  if (broken.length === 0) return merged;
  const later = { ...merged, updatedAt: nextEditTime(merged, now) };
  const lateIds = broken.map((dependency) => dependency.toTaskId);
  return { ...later, tasks: pushTasks(later, lateIds, calendarFor(merged.settings)) };
}
