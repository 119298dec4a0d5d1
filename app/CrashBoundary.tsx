import { Component, type ReactNode } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { BlankSlate } from '@/components/ui/BlankSlate';

/** The stores and their saving live above this, so a screen that fails loses no edit. */
export class CrashBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <BlankSlate
        icon="warning"
        tone="warning"
        title="Something went wrong"
        detail="This screen couldn't be shown. Your projects are safe."
      >
        <ActionButton
          label="Back to projects"
          onPress={() => this.setState({ hasCrashed: false })}
        />
      </BlankSlate>
    );
  }
}
