import { useStore } from 'zustand';

import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { useStores } from '@/hooks/useApp';
import { areHolidaysUnavailable } from '@/stores/holidays.store';
import type { ProjectSettings } from '@/types/records.types';

interface HolidayNoticeProps {
  settings: ProjectSettings;
}

export function HolidayNotice({ settings }: HolidayNoticeProps) {
  const { holidays } = useStores();
  const isUnavailable = useStore(holidays, (state) => areHolidaysUnavailable(state, settings));
  if (!isUnavailable) return null;
  return (
    <Notice icon="globe" title="Holidays unavailable." detail="Only weekends are skipped.">
      <ActionButton look="link" label="Try again" onPress={holidays.getState().retry} />
    </Notice>
  );
}
