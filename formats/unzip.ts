import { strFromU8, unzipSync, type UnzipFileInfo } from 'fflate';

import { inflateWithin } from '@/formats/compression';
import type { ReportProgress } from '@/types/storage.types';

/** The header before each file, in bytes. The file's name and some extra fields follow it. */
const HEADER = { signature: 0x04034b50, nameLengthAt: 26, extraLengthAt: 28, length: 30 };
const NOT_COMPRESSED = 0;

/** Throws when a zip of this size, packed or unpacked, is too large. */
type CheckSize = (bytes: number, files?: number) => void;

/** By path, what the zip's directory states of each file. Nothing is unpacked for this. */
function readDirectory(zip: Uint8Array, checkSize: CheckSize): Map<string, UnzipFileInfo> {
  const entries = new Map<string, UnzipFileInfo>();
  const total = { bytes: 0, files: 0 };
  unzipSync(zip, {
    // The `zip` command writes names in UTF-8 without saying so.
    filenameDecoder: (name) => strFromU8(name),
    filter(entry) {
      checkSize((total.bytes += entry.originalSize), ++total.files);
      entries.set(entry.name, entry);
      return false;
    },
  });
  return entries;
}

/**
 * The next file's path, and where its data starts. Not by fflate's `Unzip`: when a header leaves out
 * the file's length, that ends the file at any bytes which look like a zip's own markers.
 */
function nextFile(zip: Uint8Array, from: number) {
  const view = new DataView(zip.buffer, zip.byteOffset, zip.length);
  let at = from;
  // Some tools put a file's length after its data.
  while (view.getUint32(at, true) !== HEADER.signature) at++;
  const nameStart = at + HEADER.length;
  const nameEnd = nameStart + view.getUint16(at + HEADER.nameLengthAt, true);
  return {
    path: strFromU8(zip.subarray(nameStart, nameEnd)),
    start: nameEnd + view.getUint16(at + HEADER.extraLengthAt, true),
  };
}

function unpack(packed: Uint8Array, { name, compression, originalSize }: UnzipFileInfo) {
  const bytes = compression === NOT_COMPRESSED ? packed : inflateWithin(packed, originalSize);
  if (typeof bytes === 'string' || bytes.length !== originalSize) {
    throw new Error(`A file does not unpack to its stated size: ${name}`);
  }
  return bytes;
}

/** A zip's files by path. Stops as soon as a file outgrows its stated size. */
export async function unzipWithinLimits(
  zip: Uint8Array,
  checkSize: CheckSize,
  report?: ReportProgress,
) {
  checkSize(zip.length);
  const entries = readDirectory(zip, checkSize);
  const files = new Map<string, Uint8Array>();
  let end = 0;
  while (files.size < entries.size) {
    const { path, start } = nextFile(zip, end);
    const entry = entries.get(path);
    if (!entry || files.has(path)) throw new Error(`A file is not listed: ${path}`);
    end = start + entry.size;
    files.set(path, unpack(zip.subarray(start, end), entry));
    await report?.(end / zip.length);
  }
  return files;
}
