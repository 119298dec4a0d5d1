import type { ReactNode } from 'react';

import { AppProviders } from '@/app/AppProviders';
import { CrashBoundary } from '@/app/CrashBoundary';
import { Launch } from '@/app/Launch';
import { Navigator } from '@/app/Navigator';
import type { Runtime } from '@/hooks/useApp';

interface AppProps {
  runtime: Runtime;
  /** Drawn over every screen. */
  children?: ReactNode;
}

export function App({ runtime, children }: AppProps) {
  return (
    <AppProviders runtime={runtime}>
      <Launch>
        <CrashBoundary>
          <Navigator />
        </CrashBoundary>
        {children}
      </Launch>
    </AppProviders>
  );
}
