import { overallSpan } from '@/planning/days';
import { BASELINE_ID, UNSTAMPED } from '@/planning/records';
import { summarize } from '@/planning/summary';
import type { Day } from '@/types/calendar.types';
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
    return {
      ...project,
      baselines: [{ id: BASELINE_ID, stamps: UNSTAMPED, savedOn: today, spans }],
    };
  };
}

export const removeBaseline: Edit = (project) => ({ ...project, baselines: [] });

const plannedSpan = memoize((baseline: Baseline) => overallSpan(Object.values(baseline.spans)));

/** "Ends 6 days later than planned", or null when there is no baseline. */
export function describeSlip(project: Project): string | null {
  const baseline = project.baselines.at(0);
  const planned = baseline && plannedSpan(baseline);
  const { span } = summarize(project);
  if (!planned || !span) return null;
  return span.end === planned.end
    ? 'Ends as planned'
    : `Ends ${shiftText(span.end - planned.end)} than planned`;
}
