import { diffProjects } from '@/planning/changes';
import { findConflicts, withConflicts } from '@/planning/merge/conflicts';
import { withoutClashes } from '@/planning/merge/links';
import { newestOfEach } from '@/planning/merge/newest';
import { overrunDays, pushTasks } from '@/planning/pushing';
import { RECORD_KINDS, byId, withoutOrphans } from '@/planning/records';
import { tidy } from '@/planning/settle';
import { nextEditTime } from '@/planning/stamps';
import type { WorkCalendar } from '@/types/calendar.types';
import type { EditContext } from '@/types/edit.types';
import type { Project } from '@/types/project.types';
import type {
  Dependency,
  ProjectSettings,
  RecordKind,
  Stamped,
  Tombstone,
} from '@/types/records.types';

interface MergeContext extends Pick<EditContext, 'deviceId' | 'now'> {
  calendarFor(settings: ProjectSettings): WorkCalendar;
}

/**
 * Dropping is nobody's edit, so the tombstone takes the record's own time and author: every device
 * makes the same one, and the author can recognise it. Nobody else need have seen that last edit,
 * so whoever brings the record back must not claim to have.
 */
function tombstoneForDropped({ id, stamp }: Stamped, kind: RecordKind): Tombstone {
  const { [stamp.deviceId]: _lastEdit, ...seen } = stamp.seen;
  return { id, kind, stamp: { ...stamp, seen } };
}

/** Drops what two valid edits made impossible together. */
function withoutMisfits(united: Project, local: Project): Project {
  const fitted = withoutOrphans(united);
  if (united.dependencies !== local.dependencies) {
    fitted.dependencies = withoutClashes(fitted.dependencies);
  }
  const dropped = diffProjects(united, fitted);
  const tombstones = RECORD_KINDS.flatMap((kind) =>
    dropped[kind].map(({ before }) => tombstoneForDropped(before!, kind)),
  );
  if (tombstones.length === 0) return united;
  return { ...fitted, tombstones: united.tombstones.concat(tombstones) };
}

/**
 * Pushes where the merge broke a link. One that was as broken on either side, as after a change of
 * calendar, is left alone, or merely syncing would move tasks.
 */
function withPushes(
  merged: Project,
  sides: Project[],
  { calendarFor, now }: MergeContext,
): Project {
  const calendar = calendarFor(merged.settings);

  function overrunIn(project: Project, link: Dependency | undefined): number {
    if (!link) return 0;
    const tasks = byId(project.tasks);
    const to = tasks.get(link.toTaskId)!;
    return to.isFixed ? 0 : overrunDays(calendar, tasks.get(link.fromTaskId)!, to, link.lagDays);
  }

  const broken = merged.dependencies.filter((link) => {
    const days = overrunIn(merged, link);
    return (
      days > 0 &&
      sides.every((side) => overrunIn(side, byId(side.dependencies).get(link.id)) < days)
    );
  });
  if (broken.length === 0) return merged;
  const later = { ...merged, updatedAt: nextEditTime(merged, now) };
  const lateIds = broken.map((link) => link.toTaskId);
  return { ...later, tasks: pushTasks(later, lateIds, calendar) };
}

/**
 * Takes Drive's copy into this device's. Unchanged records keep their identity, and so does the
 * project when Drive has nothing new.
 */
export function mergeProjects(local: Project, remote: Project, context: MergeContext): Project {
  const united = newestOfEach(local, remote);
  const isUnchanged = RECORD_KINDS.every((kind) => united[kind] === local[kind]);
  if (isUnchanged && united.tombstones === local.tombstones) return local;

  const fitted = withoutMisfits(united, local);
  const conflicts = withConflicts(local.conflicts, findConflicts(local, fitted, context));
  return withPushes(tidy({ ...fitted, conflicts }), [local, remote], context);
}
