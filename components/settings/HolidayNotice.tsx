import { useStore } from 'zustand';

import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { useActions, useStores } from '@/hooks/useApp';
import { areHolidaysUnavailable } from '@/stores/holidays.store';
import type { Project } from '@/types/project.types';

interface HolidayNoticeProps {
  project: Project;
}

export function HolidayNotice({ project }: HolidayNoticeProps) {
  const { holidays } = useStores();
  const { retryHolidays } = useActions();
  const isUnavailable = useStore(holidays, (state) => areHolidaysUnavailable(state, project));
  if (!isUnavailable) return null;
  return (
    <Notice icon="globe" title="Holidays unavailable." detail="Only weekends are skipped.">
      <ActionButton look="text" label="Try again" onPress={retryHolidays} />
    </Notice>
  );
}
