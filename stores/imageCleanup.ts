import type { LoadingStore } from '@/stores/loading.store';
import type { ProjectsState, ProjectsStore } from '@/stores/projects.store';
import type { ImageFiles } from '@/types/photos.types';
import { logError } from '@/utils/log';

interface CleanupNeeds {
  imageFiles: ImageFiles;
  projects: ProjectsStore;
  loading: LoadingStore;
}

function fileNamesInUse({ loaded, histories }: ProjectsState): Set<string> {
  const projects = Object.values(loaded);
  const attached = projects.flatMap(({ images }) => images);
  const setAside = projects
    .flatMap(({ conflicts }) => conflicts)
    .map((conflict) => (conflict.kind === 'images' ? conflict.mine : null));
  const undoable = Object.values(histories)
    .flatMap(({ undo, redo }) => [...undo, ...redo])
    .flatMap((step) => step.images)
    .flatMap(({ before, after }) => [before, after]);
  return new Set([...attached, ...setAside, ...undoable].flatMap((image) => image?.fileName ?? []));
}

/**
 * Deletes the image files that nothing refers to. Call it at launch: it notes which files exist
 * before it waits for the projects, so a photo picked meanwhile for an unsaved task is safe.
 */
export async function clearUnusedImages({ imageFiles, projects, loading }: CleanupNeeds) {
  try {
    const foundAtLaunch = imageFiles.list();
    await loading.getState().loadRest();
    const { stage, unreadable } = loading.getState();
    if (stage !== 'complete' || unreadable.length > 0) return;

    const inUse = fileNamesInUse(projects.getState());
    for (const fileName of foundAtLaunch) if (!inUse.has(fileName)) imageFiles.remove(fileName);
  } catch (error) {
    // Only space is lost, and the next launch tries again.
    logError('image cleanup', error);
  }
}
