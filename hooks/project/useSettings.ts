import { useAsk } from '@/hooks/feedback/useAsk';
import { useEditing } from '@/hooks/project/useEditing';
import { useProject } from '@/hooks/project/useProject';
import { useActions } from '@/hooks/useApp';
import { changeCalendar, effectOf } from '@/planning/edits/calendarChange';
import { updateSettings } from '@/planning/edits/settings';
import { calendarOf } from '@/stores/holidays.store';
import type { ProjectSettings } from '@/types/records.types';
import { countText } from '@/utils/countText';

/** The settings of the route's project. Each change is one Undo step, with the tasks it moves. */
export function useSettings() {
  const { id, settings } = useProject();
  const { currentProject, previewEdit, requestHolidaysBriefly, currentHolidays } = useActions();
  const { edit } = useEditing(id);
  const ask = useAsk();

  // Read afresh, since a sync or the holidays can arrive while the question is open.
  const current = () => currentProject(id);
  const keepingDurations = (fields: Partial<ProjectSettings>) =>
    changeCalendar(fields, calendarOf(currentHolidays(), current().settings));

  /** Asks first when the change would make work shorter or longer. */
  async function change(fields: Partial<ProjectSettings>) {
    if (fields.holidayCountry) await requestHolidaysBriefly(fields.holidayCountry);
    const effect = effectOf(current(), previewEdit(current(), keepingDurations(fields)));
    const choice = effect ? await ask('CalendarChange', effect) : 'dates';
    if (choice === 'dates') edit(updateSettings(fields));
    if (choice === 'durations') {
      edit(keepingDurations(fields), `Moved ${countText(effect!.taskCount, 'task')}`);
    }
  }

  return { settings, change };
}
