import { PlanError } from '@/planning/planError';
import { taskIdsOf } from '@/planning/records';
import type { ProjectsStore } from '@/stores/projects.store';
import type { Project } from '@/types/project.types';
import type { Tombstone } from '@/types/records.types';
import type { DriveState } from '@/types/sync.types';

/** Where a project's files are, and the account that can open them. */
export type DriveLocation = Pick<DriveState, 'fileId' | 'packId' | 'folderId' | 'email'>;

export function neverSynced(location: DriveLocation): DriveState {
  return {
    ...location,
    lastSyncAt: null,
    revision: null,
    sentUpTo: 0,
    owesUpload: false,
    pack: { revision: null, imageIds: [], mayHaveChanged: true },
  };
}

/**
 * A project of this device's that syncs with these files from now on. If it was shared before, it
 * still holds what was deleted then, and the people who take part now must not receive that.
 */
export function newlyShared(project: Project, location: DriveLocation): Project {
  return { ...project, tombstones: emptiedTombstones(project), drive: neverSynced(location) };
}

/** Keeps that each record was deleted, but not what it said, unless "Restore mine" still needs it. */
function emptiedTombstones({ tombstones, conflicts }: Project): Tombstone[] {
  const idsToReview = new Set(
    conflicts.flatMap(({ recordId, mine }) => [recordId, ...(mine ? taskIdsOf(mine) : [])]),
  );
  return tombstones.flatMap((tombstone) => {
    const { id, stamp, record } = tombstone;
    // With no stamp, nobody deleted the record itself: it went with its task, and returns with it.
    const returnsWithIds = !stamp && record ? taskIdsOf(record) : [id];
    if (returnsWithIds.some((each) => idsToReview.has(each))) return tombstone;
    return stamp ? { ...tombstone, record: null } : [];
  });
}

export class NotSharedError extends PlanError {
  constructor() {
    super('This project is no longer shared on this device.');
  }
}

export type SharedProject = ReturnType<typeof sharedProject>;

/**
 * Reads the project afresh each time, since it can be edited or deleted while a request is under
 * way. Once it is deleted or no longer shared, every use throws and nothing is written back.
 */
export function sharedProject(projects: ProjectsStore, projectId: string) {
  function project(): Project {
    const current = projects.getState().loaded[projectId];
    if (!current?.drive) throw new NotSharedError();
    return current;
  }

  const drive = () => project().drive!;

  function updateDrive(fields: Partial<DriveState>) {
    projects.getState().put({ ...project(), drive: { ...drive(), ...fields } });
  }

  return { project, drive, updateDrive };
}
