import { imageFileNames } from '@/planning/imageFileNames';
import type { ProjectStorage } from '@/services/projectStorage.service';
import type { LoadingStore } from '@/stores/loading.store';
import type { ProjectsStore } from '@/stores/projects.store';
import type { RecentlyDeletedStore } from '@/stores/recentlyDeleted.store';
import type { ImageFiles } from '@/types/photos.types';
import { logError } from '@/utils/log';

interface CleanupOptions {
  imageFiles: ImageFiles;
  projects: ProjectsStore;
  recentlyDeleted: RecentlyDeletedStore;
  loading: LoadingStore;
  storage: ProjectStorage;
}

function fileNamesInMemory({ projects, recentlyDeleted }: CleanupOptions): string[] {
  const { loaded, histories } = projects.getState();
  const deleted = recentlyDeleted.getState().deleted.flatMap(({ project }) => project ?? []);
  const undoable = Object.values(histories)
    .flatMap(({ undo, redo }) => [...undo, ...redo])
    .flatMap((step) => step.images)
    .flatMap(({ before, after }) => (before ?? after)?.fileName ?? []);
  return [...Object.values(loaded), ...deleted].flatMap(imageFileNames).concat(undoable);
}

/**
 * Deletes the image files that nothing refers to. Call it at launch: it notes which files exist
 * before it waits for the projects, so a photo picked meanwhile for an unsaved task is safe.
 */
export async function clearUnusedImages(options: CleanupOptions) {
  const { imageFiles, loading, storage } = options;
  try {
    const foundAtLaunch = imageFiles.list();
    if (foundAtLaunch.length === 0) return;
    await loading.getState().loadRest();
    const { stage, unreadable } = loading.getState();
    if (stage !== 'complete' || unreadable.length > 0) return;

    const inUse = new Set([...(await storage.neededImages()), ...fileNamesInMemory(options)]);
    for (const fileName of foundAtLaunch) if (!inUse.has(fileName)) imageFiles.remove(fileName);
  } catch (error) {
    // Only space is lost, and the next launch tries again.
    logError('image cleanup', error);
  }
}
