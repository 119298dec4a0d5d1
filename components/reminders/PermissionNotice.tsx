import { useState } from 'react';
import { useStore } from 'zustand';

import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { useStores } from '@/hooks/useApp';

const OFF = {
  title: 'Notifications are off',
  detail: 'Your reminders are saved, and will ring once you allow them.',
};
const LATE = {
  title: 'Reminders may ring late',
  detail: 'Allow alarms to keep them on time.',
};

/** `asksToRingOnTime` is for where reminders are set. Elsewhere a late one is not worth a banner. */
export function PermissionNotice({ asksToRingOnTime = true }) {
  const { permission, ringsOnTime, allowNotifications, allowRingingOnTime } = useStore(
    useStores().reminders,
  );
  const [isPutOff, setPutOff] = useState(false);
  const isOff = permission === 'askable' || permission === 'denied';
  const isLate = asksToRingOnTime && !ringsOnTime;
  if (isPutOff || !(isOff || isLate)) return null;

  return (
    <Notice icon="bell" tone="action" {...(isOff ? OFF : LATE)}>
      <ActionButton look="text" label="Not now" onPress={() => setPutOff(true)} />
      <ActionButton
        look="text"
        label={permission === 'denied' ? 'Open settings' : 'Allow'}
        onPress={isOff ? allowNotifications : allowRingingOnTime}
      />
    </Notice>
  );
}
