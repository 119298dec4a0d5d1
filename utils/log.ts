import { describeError } from '@/utils/describeError';

/** Writes a failure to the device's own log. The tag says what the app was doing. */
export function logError(tag: string, error: unknown): void {
  // eslint-disable-next-line no-console
  console.info(`[${tag}] ${describeError(error)}`);
}
