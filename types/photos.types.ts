/** Images are kept by file name, since the path of the documents folder changes between installs. */
export interface ImageFiles {
  uriOf(fileName: string): string;
  exists(fileName: string): boolean;
  readBase64(fileName: string): Promise<string>;
  writeBase64(fileName: string, data: string): Promise<void>;
  readBytes(fileName: string): Promise<Uint8Array>;
  writeBytes(fileName: string, bytes: Uint8Array): Promise<void>;
  list(): string[];
  remove(fileName: string): void;
}

export interface PickedPhoto {
  fileName: string;
  width: number;
  height: number;
}

export interface PhotoPicker {
  /** Up to `limit` photos, each already saved among the image files. None when cancelled. */
  pick(limit: number): Promise<PickedPhoto[]>;
}
