import { Component, type ReactNode } from 'react';

import { AppProviders } from '@/app/AppProviders';
import { Launch } from '@/app/Launch';
import { Navigator } from '@/app/Navigator';
import { CrashScreen } from '@/app/screens/CrashScreen';
import type { Runtime } from '@/hooks/useApp';
import { logError } from '@/utils/log';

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

/** The stores and their saving live above this, so a screen that fails loses no edit. */
class CrashBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown) {
    logError('crash', error);
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onLeave={() => this.setState({ hasCrashed: false })} />;
  }
}
