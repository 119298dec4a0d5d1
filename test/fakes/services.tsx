import { View } from 'react-native';

import { createFakeBilling } from '@/dev/fakeBilling';
import { createFakeDevice } from '@/test/fakes/device';
import { createFakeFiles } from '@/test/fakes/files';
import { createFakeHolidaySource } from '@/test/fakes/holidays';
import { createFakeKeyValue } from '@/test/fakes/keyValue';
import { createFakeLinks } from '@/test/fakes/links';
import { createFakeNotifier } from '@/test/fakes/notifier';
import { createFakeImageFiles, createFakePhotoPicker } from '@/test/fakes/photos';
import { createFakePrinter } from '@/test/fakes/printer';
import type { MomentPickerProps } from '@/types/device.types';
import type { Drive } from '@/types/drive.types';
import type { Clipboard, Pictures } from '@/types/sharing.types';

function FakeMomentPicker(props: MomentPickerProps) {
  return <View testID="moment-picker" {...props} />;
}

/** Gives the drawing's own text in place of a PNG, so that a test can read it. */
const fakePictures: Pictures = { makePng: async ({ svg }) => Buffer.from(svg) };

function createFakeClipboard(): Clipboard {
  let held = '';
  return { read: async () => held, write: async (text) => void (held = text) };
}

export type FakeServices = ReturnType<typeof createFakeServices>;

export function createFakeServices() {
  const imageFiles = createFakeImageFiles();
  return {
    device: createFakeDevice(),
    keyValue: createFakeKeyValue(),
    MomentPicker: FakeMomentPicker,
    billing: createFakeBilling(),
    holidays: createFakeHolidaySource(),
    notifier: createFakeNotifier(),
    imageFiles,
    photoPicker: createFakePhotoPicker(imageFiles),
    files: createFakeFiles(),
    printer: createFakePrinter(),
    pictures: fakePictures,
    links: createFakeLinks(),
    clipboard: createFakeClipboard(),
    drive: null as Drive | null,
  };
}
