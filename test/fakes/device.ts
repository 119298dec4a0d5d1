import { createHash } from 'node:crypto';

import type { Device, HapticCue } from '@/types/device.types';

export function createFakeDevice(overrides: Partial<Device> = {}) {
  const listeners = new Set<(isForeground: boolean) => void>();
  const haptics: HapticCue[] = [];

  const device: Device = {
    locale: 'en-GB',
    country: 'GB',
    weekStart: 1,
    uses24HourClock: true,
    now: () => Date.now(),
    newId: () => crypto.randomUUID(),
    sha256: async (bytes) => createHash('sha256').update(bytes).digest('base64'),
    haptic: (cue) => void haptics.push(cue),
    watchForeground(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    ...overrides,
  };

  return {
    ...device,
    haptics,
    setForeground: (isForeground: boolean) =>
      listeners.forEach((listener) => listener(isForeground)),
  };
}
