import { diffProjects, replaceRecords } from '@/planning/changes';
import { withoutRepeatsOrLoops } from '@/planning/dependencies/loops';
import { NOBODY, lastEditTime } from '@/planning/merge/stamps';
import { withoutPhaseLoops } from '@/planning/outline/phaseLoops';
import { withContentsInPlace } from '@/planning/outline/removedPhases';
import {
  RECORD_KINDS,
  hasItsTasks,
  recordsOf,
  withRecords,
  withoutOrphans,
} from '@/planning/records';
import type { Project } from '@/types/project.types';
import type { Stamped, Tombstone } from '@/types/records.types';

/**
 * Makes records that came together in a merge, an Undo or an import fit each other. What belongs to
 * a task comes and goes with it, and of repeated or looping dependencies the last in the list is
 * dropped. All that is taken out is in the tombstones. The contents of a removed phase stay where
 * it stood, and no phase is left inside itself. No date moves.
 *
 * `previous` is the project before, if there was one. Its list of dependencies is known to be valid.
 */
export function repair(project: Project, previous?: Project): Project {
  const tombstones = new Map<string, Tombstone | undefined>();
  const returning = project.tombstones.filter(
    ({ stamp, record }) => !stamp && record && hasItsTasks(project, record),
  );
  let combined = project;
  for (const kind of RECORD_KINDS) {
    const records = new Map<string, Stamped>();
    for (const { id, record } of returning.filter((tombstone) => tombstone.kind === kind)) {
      records.set(id, record!);
      tombstones.set(id, undefined);
    }
    // A version that is already back in the plan is the later one.
    if (records.size > 0) for (const { id } of recordsOf(combined, kind)) records.delete(id);
    combined = withRecords(combined, kind, replaceRecords(recordsOf(combined, kind), records));
  }

  combined = withoutPhaseLoops(withContentsInPlace(combined, previous?.phases ?? []));

  const repaired = withoutOrphans(combined);
  if (repaired.dependencies !== previous?.dependencies) {
    repaired.dependencies = withoutRepeatsOrLoops(repaired.dependencies);
  }

  const removed = diffProjects(combined, repaired);
  for (const kind of RECORD_KINDS) {
    for (const { before } of removed[kind]) {
      const record = before!;
      // A drop takes the record's own time, so that every device makes the same tombstone.
      const stamp = hasItsTasks(project, record) ? { at: lastEditTime(record), by: NOBODY } : null;
      tombstones.set(record.id, { id: record.id, kind, stamp, record });
    }
  }
  return { ...repaired, tombstones: replaceRecords(project.tombstones, tombstones) };
}
