import { Component, type ReactNode } from 'react';

import { CrashScreen } from '@/app/screens/CrashScreen';
import { logError } from '@/utils/log';

/** The stores and their saving live above this, so a screen that fails loses no edit. */
export class CrashBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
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
