import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';

/** What every entry point does to start the app. */
export function register(Root: ComponentType) {
  void preventAutoHideAsync();
  registerRootComponent(Root);
}
