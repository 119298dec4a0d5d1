import type { Project } from '@/types/project.types';

/** The image files that a project shows, or may show again. */
export function imageFileNames({ images, conflicts }: Project): string[] {
  const setAside = conflicts.map((conflict) => (conflict.kind === 'images' ? conflict.mine : null));
  return [...images, ...setAside].flatMap((image) => image?.fileName ?? []);
}
