import { useMemo } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { useHolidays } from '@/hooks/project/useCalendar';
import { useEditing } from '@/hooks/project/useEditing';
import { useActions } from '@/hooks/useApp';
import { useDateText } from '@/hooks/useDateText';
import { makeRoomForHolidays } from '@/planning/dates/lateHolidays';
import { effectOf } from '@/planning/edits/calendarChange';
import { missingYears } from '@/stores/holidays.store';
import type { AwaitedHolidays, Project } from '@/types/project.types';
import { countText } from '@/utils/countText';

interface LateHolidaysNoticeProps {
  project: Project;
  awaited: AwaitedHolidays;
}

export function LateHolidaysNotice({ project, awaited }: LateHolidaysNoticeProps) {
  const { currentHolidays, currentProject, previewEdit, putProject } = useActions();
  const { edit } = useEditing(project.id);
  const dates = useDateText();
  const holidays = useHolidays(project.settings);
  const makeRoom = useMemo(() => makeRoomForHolidays(awaited, holidays), [awaited, holidays]);
  const effect = useMemo(
    () => effectOf(project, previewEdit(project, makeRoom)),
    [project, previewEdit, makeRoom],
  );
  if (!effect) return null;
  const tasksText = countText(effect.taskCount, 'task');

  /** Any year that is still missing is asked about when it arrives. */
  function stopAsking() {
    const answered = currentProject(project.id);
    const years = missingYears(currentHolidays(), answered);
    putProject({ ...answered, awaitedHolidays: years.length > 0 ? { ...awaited, years } : null });
  }

  return (
    <Notice
      icon="globe"
      title={`New holidays touch ${tasksText}.`}
      detail={`With durations kept, the plan ends ${dates.day(effect.newEnd)}.`}
    >
      <ActionButton look="text" label="Keep dates" onPress={stopAsking} />
      <ActionButton
        look="text"
        label="Keep durations"
        onPress={() => edit(makeRoom, `Moved ${tasksText}`, stopAsking)}
      />
    </Notice>
  );
}
