import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';

/** What every entry point does to start the app. */
export function register(Root: ComponentType) {
  // ical-generator calls the global `crypto.randomUUID`, and Hermes has no `crypto`.
  if (!('crypto' in globalThis)) Object.assign(globalThis, { crypto: { randomUUID } });
  void preventAutoHideAsync();
  registerRootComponent(Root);
}
