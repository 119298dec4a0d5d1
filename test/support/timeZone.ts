import { runInThisContext } from 'node:vm';

// Jest gives tests a copy of `process.env`, which the clock does not follow.
const env: NodeJS.ProcessEnv = runInThisContext('process.env');
const usualZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

afterEach(() => travelTo(usualZone));

/** Sets the device's time zone until the test ends. */
export function travelTo(zone: string) {
  env.TZ = zone;
}
