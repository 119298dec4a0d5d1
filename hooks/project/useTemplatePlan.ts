import { useEffect } from 'react';

import { useCalendar } from '@/hooks/project/useCalendar';
import { useProjectActions } from '@/hooks/project/useProjectActions';
import { useActions, useServices } from '@/hooks/useApp';
import { useOpenProject } from '@/hooks/useAppNavigation';
import { copyProject } from '@/planning/creating/copyProject';
import { defaultRegion, findHolidayCountry } from '@/planning/dates/holidayCountries';
import { placedWithoutHolidays } from '@/planning/dates/lateHolidays';
import { layOutTemplate } from '@/planning/templates/layOut';
import { calendarOf, missingYears } from '@/stores/holidays.store';
import type { Template, TemplateDates } from '@/types/template.types';

export interface TemplateChoice extends TemplateDates {
  template: Template;
  workingDaysOnly: boolean;
}

/** The plan that a template would make, with the holidays of the device's country. */
export function useTemplatePlan(name: string, choice: TemplateChoice) {
  const { template, workingDaysOnly } = choice;
  const { device } = useServices();
  const { requestHolidays, currentHolidays } = useActions();
  const { blank, add } = useProjectActions();
  const openProject = useOpenProject();

  const country = findHolidayCountry(device.country);
  const holidayCountry = workingDaysOnly && country ? country.code : null;
  const holidayRegion = holidayCountry && defaultRegion(holidayCountry);
  const base = blank(name, { workingDaysOnly, holidayCountry, holidayRegion });
  const calendar = useCalendar(base.settings);
  useEffect(() => void requestHolidays(holidayCountry), [requestHolidays, holidayCountry]);

  function create() {
    // Laid out afresh, since holidays can arrive while Upgrade is open.
    const known = currentHolidays();
    const { draft } = layOutTemplate(template, base, calendarOf(known, base.settings), choice);
    const project = copyProject(draft, device.newId, device.now());
    add(placedWithoutHolidays(project, missingYears(known, project)), openProject);
  }

  return { plan: layOutTemplate(template, base, calendar, choice), country, create };
}
