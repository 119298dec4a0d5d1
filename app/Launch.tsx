import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { ActionButton } from '@/components/ui/ActionButton';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { useServices, useStores } from '@/hooks/useApp';
import { loadEssentials, startBackgroundWork } from '@/stores/appStores';

interface LaunchProps {
  children: ReactNode;
}

/** Keeps the splash up until the Project List can be shown, then starts everything else. */
export function Launch({ children }: LaunchProps) {
  const services = useServices();
  const stores = useStores();
  const isStarting = useStore(stores.loading, ({ stage }) => stage === 'starting');
  const isReady = useStore(
    stores.loading,
    ({ stage }) => stage === 'listed' || stage === 'complete',
  );

  useEffect(() => void loadEssentials(stores).then(hideSplash), [stores]);
  useEffect(
    () => (isReady ? startBackgroundWork(stores, services) : undefined),
    [isReady, stores, services],
  );

  if (isReady) return children;
  if (isStarting) return null;
  return (
    <BlankSlate
      icon="warning"
      tone="warning"
      title="Your projects couldn't be read"
      detail="Nothing has been changed. If this keeps happening, restart the device."
    >
      <ActionButton label="Try again" onPress={() => loadEssentials(stores)} />
    </BlankSlate>
  );
}
