import { latestVersion } from '@/planning/records';
import type { Project } from '@/types/project.types';

/** The image files that a project shows, or may show again. */
export function imageFileNames(project: Project): string[] {
  const { images, conflicts, tombstones } = project;
  const setAside = conflicts.map((conflict) => (conflict.kind === 'images' ? conflict.mine : null));
  const goneWithTheirTasks = tombstones
    .filter(({ kind, stamp }) => kind === 'images' && !stamp)
    .map(({ id }) => latestVersion(project, 'images', id));
  return [...images, ...setAside, ...goneWithTheirTasks].flatMap((image) => image?.fileName ?? []);
}
