import { EVERY_DAY } from '@/planning/dates/calendar';
import { overallSpan } from '@/planning/dates/days';
import { withAllPushed } from '@/planning/dependencies/pushing';
import { countdownOf, shortfallOf, type Shortfall } from '@/planning/templates/countdown';
import { templateDraft } from '@/planning/templates/draft';
import type { Day, Span, WorkCalendar } from '@/types/calendar.types';
import type { Project } from '@/types/project.types';
import type { Template, TemplateDates } from '@/types/template.types';

/** Its `end` is the big day where there is one, even when tasks follow that. */
interface TemplatePlan extends Span {
  draft: Project;
  /** Set when the big day is too near. The draft is then the shortest plan, which ends after it. */
  shortfall: Shortfall | null;
}

/** Gives a template's tasks their dates, in a blank project. */
export function layOutTemplate(
  template: Template,
  base: Project,
  calendar: WorkCalendar,
  dates: TemplateDates,
): TemplatePlan {
  const { bigDay } = template;
  if (bigDay) {
    const span = { start: dates.start, end: dates.end ?? dates.start + bigDay.usualDays };
    const shortfall = shortfallOf(bigDay, calendar, span);
    const fitted = { ...span, end: shortfall?.earliestEnd ?? span.end };
    return { ...span, shortfall, draft: countdownOf(template, bigDay, base, calendar, fitted) };
  }

  function startingOn(start: Day, countedIn = calendar): TemplatePlan {
    const draft = withAllPushed(templateDraft(template, base, countedIn, start), countedIn);
    return { ...overallSpan(draft.tasks)!, shortfall: null, draft };
  }
  if (dates.end === null) return startingOn(dates.start);

  // Finds the latest start that ends in time. Days off only make a plan longer, so the search
  // begins with the start that would do without them.
  for (let start = dates.end - startingOn(0, EVERY_DAY).end; ; start--) {
    const plan = startingOn(start);
    if (plan.end <= dates.end) return plan;
  }
}
