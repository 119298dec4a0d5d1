import { Base64 } from 'js-base64';
import { PixelRatio, Platform } from 'react-native';

import type { Drawing, Pictures } from '@/types/sharing.types';

const PIXELS_WIDE = 1080;
const TIMEOUT_MS = 10_000;

function sizeAt(width: number, drawing: Drawing) {
  return { width, height: Math.ceil((width * drawing.height) / drawing.width) };
}

export const sizeInPixels = (drawing: Drawing) => sizeAt(PIXELS_WIDE, drawing);

/** The size that a drawing's view must have, since iOS makes its PNG at the size of the view. */
export const sizeInPoints = (drawing: Drawing) =>
  sizeAt(Math.ceil(PIXELS_WIDE / PixelRatio.get()), drawing);

export const phonePictures: Pictures = {
  makePng: (drawing, view) =>
    new Promise((resolve, reject) => {
      // Neither platform answers when it cannot find the view.
      const timer = setTimeout(() => reject(new Error('The view did not answer')), TIMEOUT_MS);
      const size = Platform.OS === 'ios' ? sizeInPoints(drawing) : sizeInPixels(drawing);
      view.toDataURL((base64) => {
        clearTimeout(timer);
        if (base64) resolve(Base64.toUint8Array(base64));
        else reject(new Error('The view gave no picture'));
      }, size);
    }),
};
