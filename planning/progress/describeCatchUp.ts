import { overallSpan } from '@/planning/dates/days';
import { movesIn } from '@/planning/dependencies/describePushes';
import { taskStateOf } from '@/planning/progress/taskState';
import type { Day, WorkCalendar } from '@/types/calendar.types';
import type { EditOutcome } from '@/types/edit.types';
import type { Project } from '@/types/project.types';
import type { Task } from '@/types/records.types';
import { countText } from '@/utils/countText';
import { endShiftText } from '@/utils/dateText';

type DayText = (day: Day) => string;

interface CatchUpEffect {
  text: string;
  tone: 'success' | 'warning' | 'danger';
}

const isStillFixed = ({ isFixed, done }: Task) => isFixed && !done;

/** A sentence for the worst fixed date that the work before it overruns, and one for the rest. */
function overrunSentences(project: Project, calendar: WorkCalendar, dayText: DayText): string[] {
  const [worst, ...others] = project.tasks
    .filter(isStillFixed)
    .map((task) => ({ task, days: taskStateOf(project, task, null, calendar).overrun }))
    .filter(({ days }) => days > 0)
    .sort((a, b) => b.days - a.days);
  if (!worst) return [];
  const { task, days } = worst;
  const sentences = [
    `Work runs ${countText(days, 'day')} past “${task.name}”, fixed on ${dayText(task.start)}.`,
  ];
  if (others.length > 0) {
    sentences.push(`It also misses ${countText(others.length, 'other fixed date')}.`);
  }
  return sentences;
}

/** What some answers would do to the plan's end and to its fixed dates. */
export function describeCatchUp(
  before: Project,
  { project, changes }: EditOutcome,
  calendar: WorkCalendar,
  dayText: DayText,
): CatchUpEffect {
  const moved = movesIn(changes).map(({ after }) => after!);
  const { end } = overallSpan(project.tasks)!;
  const formerEnd = overallSpan(before.tasks)!.end;
  const sentences = [
    moved.length === 0
      ? 'Nothing moves.'
      : `${countText(moved.length, 'task moves', 'tasks move')}.`,
    `${endShiftText(formerEnd, end, dayText)}.`,
  ];

  const misses = [
    // No dependency moves a fixed task, but an answer about that task does.
    ...moved.filter(isStillFixed).map(({ name }) => `The fixed date of “${name}” changes.`),
    ...overrunSentences(project, calendar, dayText),
  ];
  if (misses.length > 0) return { text: [...sentences, ...misses].join(' '), tone: 'danger' };
  if (project.tasks.some(isStillFixed)) sentences.push('No fixed date is missed.');
  return { text: sentences.join(' '), tone: end > formerEnd ? 'warning' : 'success' };
}
