import { useState } from 'react';
import { useStore } from 'zustand';

import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { useStores } from '@/hooks/useApp';

export function PermissionNotice() {
  const { reminders } = useStores();
  const permission = useStore(reminders, (state) => state.permission);
  const [isPutOff, setPutOff] = useState(false);
  if (permission === null || permission === 'granted' || isPutOff) return null;

  return (
    <Notice
      icon="bell"
      tone="action"
      title="Notifications are off"
      detail="Your reminders are saved, and will ring once you allow them."
    >
      <ActionButton look="link" label="Not now" onPress={() => setPutOff(true)} />
      <ActionButton
        look="link"
        label={permission === 'denied' ? 'Open settings' : 'Allow'}
        onPress={reminders.getState().allowNotifications}
      />
    </Notice>
  );
}
