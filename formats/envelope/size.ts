import { IMPORT_LIMITS } from '@/constants/limits';
import { PlanError } from '@/planning/planError';

export function megabytesText(bytes: number): string {
  return `${bytes / 2 ** 20} MB`;
}

export function refuseLargeFile(bytes: number): void {
  const limit = IMPORT_LIMITS.fileBytes;
  if (bytes <= limit) return;
  throw new PlanError(`Files can be up to ${megabytesText(limit)}, and this one is larger.`);
}
