import { PlanError } from '@/planning/planError';
import type { SharedFiles } from '@/types/drive.types';

const START = /spanwise:\/\/join\/?#/i;

/** Drive's ids have no fixed length, so the version comes last to show where the link ends. */
const WHOLE = new RegExp(`${START.source}([\\w-]{1,200})\\.([\\w-]{1,200})\\.v1`, 'i');

/** Mail and chat apps break long lines. */
const unbroken = (text: string) => text.replace(/\s/g, '');

export function writeJoinLink({ fileId, packId }: SharedFiles): string {
  return `spanwise://join#${fileId}.${packId}.v1`;
}

/** True of a damaged link too, so that it is reported as one. */
export function hasJoinLink(text: string): boolean {
  return START.test(unbroken(text));
}

export function readJoinLink(text: string): SharedFiles {
  const match = WHOLE.exec(unbroken(text));
  if (!match) throw new PlanError("This link can't be opened.");
  return { fileId: match[1], packId: match[2] };
}
