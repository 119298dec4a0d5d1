import { describeError } from '@/utils/describeError';

const KEPT_ENTRIES = 20;

let entries: string[] = [];

/** Writes a failure to the device's own log. The tag says what the app was doing. */
export function logError(tag: string, error: unknown): void {
  const entry = `[${tag}] ${describeError(error)}`;
  entries = [`${new Date().toISOString()} ${entry}`, ...entries].slice(0, KEPT_ENTRIES);
  // eslint-disable-next-line no-console -- A warning would cover a development build's screen.
  console.info(entry);
}

/** The latest failures of this run of the app, newest first. */
export function recentErrors(): string {
  return entries.join('\n\n');
}
