import { shiftedSpan, type Shift } from '@/planning/edits/shift';
import { firstOverrun } from '@/planning/progress/taskState';
import { byId } from '@/planning/records';
import type { WorkCalendar } from '@/types/calendar.types';
import type { EditOutcome } from '@/types/edit.types';
import type { Task } from '@/types/records.types';
import { countText } from '@/utils/countText';

/** How many of the chosen tasks a shift would move, and in what ways it would not go as asked. */
export function forecastShift(
  chosen: Task[],
  shift: Shift,
  { project, heldBy }: EditOutcome,
  calendar: WorkCalendar,
): { movedCount: number; warnings: string[] } {
  const counts = { stay: 0, less: 0, further: 0 };
  let movedCount = 0;
  for (const task of chosen) {
    const asked = Math.abs(shiftedSpan(calendar, task, shift).start - task.start);
    const moved = Math.abs(byId(project.tasks).get(task.id)!.start - task.start);
    if (moved > 0) movedCount++;
    if (moved === asked) continue;
    if (moved === 0) counts.stay++;
    else if (moved < asked) counts.less++;
    else counts.further++;
  }

  const effects = [
    counts.stay > 0 && countText(counts.stay, 'task stays', 'tasks stay'),
    counts.less > 0 && countText(counts.less, 'task moves less', 'tasks move less'),
    counts.further > 0 && countText(counts.further, 'task moves further', 'tasks move further'),
  ].filter(Boolean);
  const overrun = firstOverrun(project, calendar);

  const warnings: string[] = [];
  if (effects.length > 0) {
    const listed = effects.join(' and ');
    warnings.push(
      heldBy
        ? `${listed} because of dependencies, such as the wait for “${heldBy.name}”.`
        : `${listed} because of dependencies.`,
    );
  }
  if (overrun) {
    const days = countText(overrun.days, 'day');
    warnings.push(`It will run ${days} past the fixed date of “${overrun.task.name}”.`);
  }
  return { movedCount, warnings };
}
