import { overallSpan } from '@/planning/dates/days';
import { asEntered } from '@/planning/merge/stamping';
import { describeOverdue, summarize } from '@/planning/progress/summary';
import { firstOverrun } from '@/planning/progress/taskState';
import { BASELINE_ID, UNSTAMPED } from '@/planning/records';
import type { Day, WorkCalendar } from '@/types/calendar.types';
import type { Edit } from '@/types/edit.types';
import type { Project } from '@/types/project.types';
import type { Baseline } from '@/types/records.types';
import { shiftText } from '@/utils/countText';
import { memoize } from '@/utils/memoize';

export function saveBaseline(today: Day): Edit {
  return (project) => {
    const spans = Object.fromEntries(
      project.tasks.map(({ id, start, end }) => [id, { start, end }]),
    );
    const baseline = { id: BASELINE_ID, stamps: UNSTAMPED, savedOn: today, spans };
    return { ...project, baselines: [asEntered(baseline, ['dates'])] };
  };
}

export const removeBaseline: Edit = (project) => ({ ...project, baselines: [] });

const plannedSpan = memoize((baseline: Baseline) => overallSpan(Object.values(baseline.spans)));

/** "Ends 6 days later than planned", or null when there is no baseline. */
export function describeSlip(project: Project, today: Day, calendar: WorkCalendar): string | null {
  const baseline = project.baselines.at(0);
  const planned = baseline && plannedSpan(baseline);
  const summary = summarize(project);
  const { span } = summary;
  if (!planned || !span) return null;

  const slip = span.end - planned.end;
  // Overdue work and an overrun fixed date do not move the end, so "as planned" would mislead.
  if (slip <= 0) {
    const overdue = describeOverdue(summary, today);
    if (overdue) return `Behind plan: ${overdue}`;
    if (firstOverrun(project, calendar)) return 'Behind plan: a fixed date is overrun';
  }
  return slip === 0 ? 'Ends as planned' : `Ends ${shiftText(slip)} than planned`;
}
