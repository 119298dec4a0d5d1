import { overallSpan } from '@/planning/dates/days';
import { movesIn } from '@/planning/dependencies/describePushes';
import { taskStateOf } from '@/planning/progress/taskState';
import type { Day, WorkCalendar } from '@/types/calendar.types';
import type { EditOutcome } from '@/types/edit.types';
import type { Project } from '@/types/project.types';
import { countText, shiftText } from '@/utils/countText';

interface CatchUpEffect {
  text: string;
  tone: 'success' | 'warning' | 'danger';
}

/** What some answers would do to the plan's end and to its fixed dates. */
export function describeCatchUp(
  before: Project,
  outcome: EditOutcome,
  calendar: WorkCalendar,
  dayText: (day: Day) => string,
): CatchUpEffect {
  const { project, changes } = outcome;
  const moved = movesIn(changes).length;
  const { end } = overallSpan(project.tasks)!;
  const slip = end - overallSpan(before.tasks)!.end;
  const sentences = [
    moved === 0 ? 'Nothing moves.' : `${countText(moved, 'task moves', 'tasks move')}.`,
    slip === 0
      ? `The plan still ends ${dayText(end)}.`
      : `The plan ends ${dayText(end)}, ${shiftText(slip)}.`,
  ];

  const fixed = project.tasks.filter(({ isFixed, done }) => isFixed && !done);
  const [worst, ...others] = fixed
    .map((task) => ({ task, days: taskStateOf(project, task, null, calendar).overrun }))
    .filter(({ days }) => days > 0)
    .sort((a, b) => b.days - a.days);
  if (!worst) {
    if (fixed.length > 0) sentences.push('No fixed date is missed.');
    return { text: sentences.join(' '), tone: slip > 0 ? 'warning' : 'success' };
  }
  const { task, days } = worst;
  sentences.push(
    `Work runs ${countText(days, 'day')} past “${task.name}”, fixed on ${dayText(task.start)}.`,
  );
  if (others.length > 0) {
    sentences.push(`It also misses ${countText(others.length, 'other fixed date')}.`);
  }
  return { text: sentences.join(' '), tone: 'danger' };
}
