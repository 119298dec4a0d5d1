import { PLAN_LIMITS } from '@/constants/limits';
import { useAttempt } from '@/hooks/feedback/useAttempt';
import { useSay } from '@/hooks/feedback/useSay';
import { useServices } from '@/hooks/useApp';
import { IMAGE_LIMIT_MESSAGE } from '@/planning/allowance';
import { UNSTAMPED } from '@/planning/records';
import type { ImageAttachment } from '@/types/records.types';

/** Opens the photo library, and gives records for as many of the picks as the project has room for. */
export function usePickImages() {
  const { photoPicker, device } = useServices();
  const say = useSay();
  const attempt = useAttempt();

  return async function pickImages(taskId: string, imageCount: number): Promise<ImageAttachment[]> {
    const room = PLAN_LIMITS.images - imageCount;
    const photos =
      room > 0
        ? await attempt(
            () => photoPicker.pick(room),
            "The image couldn't be attached. Try another.",
          )
        : [];
    if (!photos) return [];
    if (photos.length >= room) say(IMAGE_LIMIT_MESSAGE);
    return photos.map((photo) => ({
      ...photo,
      id: device.newId(),
      stamps: UNSTAMPED,
      taskId,
      createdAt: device.now(),
    }));
  };
}
