import { sizeInPixels } from '@/services/pictures.service';
import type { Pictures } from '@/types/sharing.types';

/** Paints the same drawing at the same size on a canvas. */
export const browserPictures: Pictures = {
  async makePng(drawing) {
    const image = new Image();
    image.src = `data:image/svg+xml,${encodeURIComponent(drawing.svg)}`;
    await image.decode();
    const { width, height } = sizeInPixels(drawing);
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')!.drawImage(image, 0, 0, width, height);
    const png = await canvas.convertToBlob();
    return new Uint8Array(await png.arrayBuffer());
  },
};
