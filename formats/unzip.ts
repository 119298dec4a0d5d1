import { Unzip, UnzipInflate, unzipSync, type UnzipFile } from 'fflate';

import type { ReportProgress } from '@/types/storage.types';

/** A slice can unpack to a thousand times its size before anything can stop it. */
const SLICE_BYTES = 4 * 1024;

/** Throws when a zip of this size, packed or unpacked, is too large. */
type CheckSize = (bytes: number, files?: number) => void;

/** By path, the sizes that the zip's directory states. Nothing is unpacked for this. */
function statedSizes(zip: Uint8Array, checkSize: CheckSize): Map<string, number> {
  const sizes = new Map<string, number>();
  const total = { bytes: 0, files: 0 };
  unzipSync(zip, {
    filter({ name, originalSize }) {
      checkSize((total.bytes += originalSize), ++total.files);
      sizes.set(name, originalSize);
      return false;
    },
  });
  return sizes;
}

/** A zip's files by path. Unpacks in slices, to stop as soon as a file outgrows its stated size. */
export async function unzipWithinLimits(
  zip: Uint8Array,
  checkSize: CheckSize,
  report?: ReportProgress,
) {
  checkSize(zip.length);
  const sizes = statedSizes(zip, checkSize);
  const files = new Map<string, Uint8Array>();

  function collect(file: UnzipFile) {
    const size = sizes.get(file.name);
    if (size === undefined || files.has(file.name)) throw new Error(`${file.name} is not listed`);
    const bytes = new Uint8Array(size);
    let filled = 0;
    files.set(file.name, bytes);
    file.ondata = (error, data) => {
      if (error) throw error;
      if (filled + data.length > size) throw new Error(`${file.name} is larger than stated`);
      bytes.set(data, filled);
      filled += data.length;
    };
    file.start();
  }

  const stream = new Unzip(collect);
  stream.register(UnzipInflate);
  for (let start = 0; start < zip.length; start += SLICE_BYTES) {
    const end = start + SLICE_BYTES;
    stream.push(zip.subarray(start, end), end >= zip.length);
    await report?.(start / zip.length);
  }
  return files;
}
