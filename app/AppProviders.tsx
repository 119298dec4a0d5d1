import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { DARK, LIGHT } from '@/constants/theme';
import { RuntimeContext, type Runtime } from '@/hooks/useApp';
import { TodayContext } from '@/hooks/useDateText';
import { PaletteContext } from '@/hooks/useTheme';

interface AppProvidersProps {
  runtime: Runtime;
  children: ReactNode;
}

export function AppProviders({ runtime, children }: AppProvidersProps) {
  const palette = useColorScheme() === 'dark' ? DARK : LIGHT;
  const today = useStore(runtime.stores.today, (state) => state.today);
  // The window's own colour shows for a moment while the screen rotates.
  useEffect(() => void setBackgroundColorAsync(palette.page), [palette]);

  return (
    <RuntimeContext value={runtime}>
      <PaletteContext value={palette}>
        <TodayContext value={today}>
          <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.page }}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider>{children}</KeyboardProvider>
            </SafeAreaProvider>
            <StatusBar style="auto" />
          </GestureHandlerRootView>
        </TodayContext>
      </PaletteContext>
    </RuntimeContext>
  );
}
