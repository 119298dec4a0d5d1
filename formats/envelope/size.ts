import { IMPORT_LIMITS } from '@/constants/limits';
import { PlanError } from '@/planning/planError';

export function megabytesText(bytes: number): string {
  return `${bytes / 2 ** 20} MB`;
}

export function checkFileSize(bytes: number): void {
  const limit = IMPORT_LIMITS.fileBytes;
  if (bytes <= limit) return;
  throw new PlanError(`Files can be up to ${megabytesText(limit)}, and this one is larger.`);
}

/** Whether Spanwise would read this text back. UTF-8 takes at most 3 bytes for a character. */
export function fitsFileLimit(text: string): boolean {
  const limit = IMPORT_LIMITS.fileBytes;
  return text.length * 3 <= limit || new TextEncoder().encode(text).length <= limit;
}
