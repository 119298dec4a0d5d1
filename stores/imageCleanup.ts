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

async function fileNamesInUse(options: CleanupOptions): Promise<Set<string>> {
  return new Set([...(await options.storage.neededImages()), ...fileNamesInMemory(options)]);
}

/**
 * Deletes the image files that nothing refers to. A photo picked for an unsaved task is such a file,
 * so it notes which files exist before it waits for the projects, and after launch needs `mayDelete`.
 */
export async function clearUnusedImages(
  options: CleanupOptions,
  mayDelete: (fileName: string) => boolean = () => true,
) {
  const { imageFiles, loading } = options;
  try {
    const candidates = imageFiles.list().filter(mayDelete);
    if (candidates.length === 0) return;
    await loading.getState().loadRest();
    const { stage, unreadable } = loading.getState();
    if (stage !== 'complete' || unreadable.length > 0) return;

    const inUse = await fileNamesInUse(options);
    for (const fileName of candidates) if (!inUse.has(fileName)) imageFiles.remove(fileName);
  } catch (error) {
    // Only space is lost, and the next launch tries again.
    logError('image cleanup', error);
  }
}

/** Erases a recently deleted project, and the image files that only it referred to. */
export async function eraseWithImages(options: CleanupOptions, projectId: string) {
  const usedBefore = await fileNamesInUse(options);
  await options.recentlyDeleted.getState().erase(projectId);
  await clearUnusedImages(options, (fileName) => usedBefore.has(fileName));
}
