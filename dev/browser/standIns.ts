import { BrowserMomentPicker } from '@/dev/browser/MomentPicker';
import { browserFiles } from '@/dev/browser/files';
import { browserLinks } from '@/dev/browser/links';
import { createBrowserNotifier } from '@/dev/browser/notifier';
import { makeInputPhoneLike } from '@/dev/browser/phoneLikeInput';
import { createBrowserImageFiles, createBrowserPhotoPicker } from '@/dev/browser/photos';
import { browserPictures } from '@/dev/browser/pictures';
import { browserPrinter } from '@/dev/browser/printer';
import type { Services } from '@/types/services.types';

/** For what only a phone has. */
export function createBrowserStandIns(): Partial<Services> {
  makeInputPhoneLike();
  const imageFiles = createBrowserImageFiles();
  return {
    MomentPicker: BrowserMomentPicker,
    notifier: createBrowserNotifier(),
    imageFiles,
    photoPicker: createBrowserPhotoPicker(imageFiles),
    files: browserFiles,
    printer: browserPrinter,
    pictures: browserPictures,
    links: browserLinks,
    clipboard: {
      read: () => navigator.clipboard.readText(),
      write: (text) => navigator.clipboard.writeText(text),
    },
  };
}
