import { TASK_COLOURS } from '@/constants/taskColours';
import { numberedOutline } from '@/planning/outline/outline';
import { progressFields } from '@/planning/progress/progress';
import { blankDependency, blankProject, blankTask } from '@/planning/records';
import type { Day } from '@/types/calendar.types';
import type { Project } from '@/types/project.types';

/** Name, days from today to the start, days (0 for a milestone), progress, colour, predecessor. */
const TASKS: [string, number, number, number, number, string?][] = [
  ['Measure up', -4, 1, 100, 0],
  ['Strip out', -3, 2, 100, 0, 'Measure up'],
  ['Order cabinets', -4, 4, 40, 0],
  ['Plumbing', -1, 2, 67, 2, 'Strip out'],
  ['Electrics', -1, 5, 10, 4, 'Strip out'],
  ['Inspection', 4, 0, 0, 5, 'Electrics'],
  ['Plaster walls', 5, 3, 0, 1, 'Inspection'],
  ['Lay floor', 10, 3, 0, 1, 'Plaster walls'],
  ['Fit cabinets', 13, 7, 0, 6, 'Lay floor'],
  ['Worktops', 20, 2, 0, 6, 'Fit cabinets'],
  ['Handover', 22, 0, 0, 5, 'Worktops'],
];

/** A small plan that is under way, with something done, something late and something overdue. */
export function kitchenSample(today: Day): Project {
  const tasks = TASKS.map(([name, offset, days, progress, colour]) =>
    blankTask({
      id: name,
      name,
      start: today + offset,
      end: today + offset + Math.max(0, days - 1),
      isMilestone: days === 0,
      colour: TASK_COLOURS[colour].light,
      ...progressFields(progress),
    }),
  );
  const dependencies = TASKS.flatMap(([name, , , , , after]) =>
    after ? blankDependency(name, after, name) : [],
  );
  return {
    ...blankProject('kitchen', 0, { name: 'Kitchen' }),
    ...numberedOutline(tasks),
    dependencies,
  };
}
