import { withoutOrphans } from '@/planning/records';
import type { Edit } from '@/types/edit.types';
import type { ImageAttachment } from '@/types/records.types';

/** The task may have been deleted by someone else while the picker was open. */
export function addImages(images: ImageAttachment[]): Edit {
  return (project) => withoutOrphans({ ...project, images: project.images.concat(images) });
}

export function removeImage(imageId: string): Edit {
  return (project) => ({ ...project, images: project.images.filter(({ id }) => id !== imageId) });
}
