import { randomUUID } from 'expo-crypto';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { shrinkPhoto, type PixelSize } from '@/services/photoShrinking.service';
import type { ImageFiles, PhotoPicker, PickedPhoto } from '@/types/photos.types';

/** A decoded photo takes tens of megabytes, too many to leave to the garbage collector. */
async function withRendered<T>(
  context: ImageManipulatorContext,
  work: (image: ImageRef) => Promise<T>,
): Promise<T> {
  const image = await context.renderAsync().finally(() => context.release());
  return work(image).finally(() => image.release());
}

/** Only pixels are encoded, so the photo's location and other metadata are left behind. */
function encodeJpeg(original: ImageRef, size: PixelSize, compress: number): Promise<string> {
  return withRendered(ImageManipulator.manipulate(original).resize(size), async (resized) => {
    const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
    return saved.base64!;
  });
}

export function createPhotoPicker(imageFiles: ImageFiles): PhotoPicker {
  async function keep(uri: string): Promise<PickedPhoto> {
    const { base64, ...size } = await withRendered(ImageManipulator.manipulate(uri), (original) =>
      shrinkPhoto(original, (target, quality) => encodeJpeg(original, target, quality)),
    );
    const fileName = `${randomUUID()}.jpg`;
    await imageFiles.writeBase64(fileName, base64);
    return { fileName, ...size };
  }

  return {
    async pick(limit) {
      // The system picker takes a limit of 0 to mean no limit.
      if (limit < 1) return [];
      // iOS prompts only the first time, and its picker works whatever the answer. Android's needs none.
      if (Platform.OS === 'ios') await requestMediaLibraryPermissionsAsync();
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: true,
        selectionLimit: limit,
      });

      const photos: PickedPhoto[] = [];
      for (const { uri } of assets ?? []) photos.push(await keep(uri));
      return photos;
    },
  };
}
