import { PlanError } from '@/planning/planError';
import type { ProjectsStore } from '@/stores/projects.store';
import type { Project } from '@/types/project.types';
import type { DriveState } from '@/types/sync.types';

export class NotSharedError extends PlanError {
  constructor() {
    super('This project is no longer shared on this device.');
  }
}

export function newLink(
  place: Pick<DriveState, 'fileId' | 'packId' | 'folderId' | 'email'>,
): DriveState {
  return {
    ...place,
    lastSyncAt: null,
    revision: null,
    sentUpTo: 0,
    owesUpload: false,
    pack: { revision: null, imageIds: [], mayHaveChanged: true },
  };
}

/** Every edit moves the project's clock on, so this comparison is the whole queue. */
export function hasUnsentWork({ drive, updatedAt }: Project): boolean {
  return drive !== null && (drive.owesUpload || updatedAt > drive.sentUpTo);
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

  const link = () => project().drive!;

  function updateLink(fields: Partial<DriveState>) {
    projects.getState().put({ ...project(), drive: { ...link(), ...fields } });
  }

  return { project, link, updateLink };
}
