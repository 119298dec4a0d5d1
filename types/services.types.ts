import type { ComponentType } from 'react';

import type { Billing } from '@/types/billing.types';
import type { Device, MomentPickerProps } from '@/types/device.types';
import type { Drive } from '@/types/drive.types';
import type { HolidaySource } from '@/types/holidays.types';
import type { Notifier } from '@/types/notifications.types';
import type { ImageFiles, PhotoPicker } from '@/types/photos.types';
import type { Clipboard, Files, Links, Pictures, Printer } from '@/types/sharing.types';
import type { KeyValueStore } from '@/types/storage.types';

/** Everything outside the app. An entry point builds one set and hands it in. */
export interface Services {
  device: Device;
  keyValue: KeyValueStore;
  MomentPicker: ComponentType<MomentPickerProps>;
  billing: Billing;
  holidays: HolidaySource;
  notifier: Notifier;
  imageFiles: ImageFiles;
  photoPicker: PhotoPicker;
  files: Files;
  printer: Printer;
  pictures: Pictures;
  links: Links;
  clipboard: Clipboard;
  /** Null in a build with no Google client id. */
  drive: Drive | null;
}
