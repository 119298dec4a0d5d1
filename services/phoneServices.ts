import AsyncStorage from '@react-native-async-storage/async-storage';

import { expo } from '@/app.json';
import { unconnectedBilling } from '@/services/billing.service';
import { phoneClipboard } from '@/services/clipboard.service';
import { createDevice } from '@/services/device.service';
import { createGoogleDrive } from '@/services/drive/googleDrive.service';
import { phoneFiles } from '@/services/files.service';
import { createHolidaySource } from '@/services/holidays.service';
import { createImageFiles } from '@/services/imageFiles.service';
import { phoneLinks } from '@/services/links.service';
import { SystemMomentPicker } from '@/services/momentPicker.service';
import { createNotifier } from '@/services/notifications.service';
import { createPhotoPicker } from '@/services/photos.service';
import { phonePictures } from '@/services/pictures.service';
import { phonePrinter } from '@/services/print.service';
import type { Services } from '@/types/services.types';

export function createPhoneServices(): Services {
  const imageFiles = createImageFiles();
  return {
    device: createDevice(),
    keyValue: AsyncStorage,
    MomentPicker: SystemMomentPicker,
    billing: unconnectedBilling,
    holidays: createHolidaySource(),
    notifier: createNotifier(),
    imageFiles,
    photoPicker: createPhotoPicker(imageFiles),
    files: phoneFiles,
    printer: phonePrinter,
    pictures: phonePictures,
    links: phoneLinks,
    clipboard: phoneClipboard,
    drive: createGoogleDrive(expo.ios.bundleIdentifier),
  };
}
