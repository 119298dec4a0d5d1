import { TASK_COLOURS } from '@/constants/taskColours';
import { schedulingCalendar, workingDayAt, workingDayNumber } from '@/planning/dates/calendar';
import { dayOf } from '@/planning/dates/days';
import { orderAt } from '@/planning/outline/ordering';
import { progressFields } from '@/planning/progress/progress';
import { blankDependency, blankProject, blankTask } from '@/planning/records';
import type { Day } from '@/types/calendar.types';
import type { Project } from '@/types/project.types';

export const SHAPES = ['network', 'chain', 'fan', 'oneDay', 'twentyYears', 'longNotes'] as const;
export type Shape = (typeof SHAPES)[number];

interface PlanOptions {
  shape?: Shape;
  seed?: number;
  start?: Day;
  /** How long a network runs. */
  years?: number;
}

/** A task's place in working days from the start, with `to` excluded, and its predecessors. */
interface Slot {
  from: number;
  to: number;
  after: number[];
}

const WORKING_DAYS_A_YEAR = 261;
const JOBS = ['Survey', 'Price', 'Strip', 'Fit', 'Seal', 'Test', 'Sign off'];
const PLACES = ['hall', 'loft', 'boiler room', 'north wall', 'stairwell', 'drains', 'skylights'];

function randomFrom(seed: number) {
  let state = seed;
  return (below: number) => {
    state = (state * 16_807) % 2_147_483_647;
    return state % below;
  };
}

function placeSlots(size: number, shape: Shape, length: number, random: (below: number) => number) {
  if (shape === 'oneDay') {
    return Array.from({ length: size }, (): Slot => ({ from: 0, to: 1, after: [] }));
  }
  const slots: Slot[] = [{ from: 0, to: 3, after: [] }];
  let driver = 0;
  for (let index = 1; index < size; index++) {
    const isBehind = slots[driver].to < (index / size) * length;
    if (shape === 'chain' || (shape !== 'fan' && isBehind)) driver = index - 1;
    const from = slots[driver].to;
    const other = Math.max(0, driver - 1 - random(20));
    const hasSecond = other !== driver && slots[other].to <= from && random(2) === 0;
    const to = from + 1 + random(shape === 'chain' ? 3 : 12);
    slots.push({ from, to, after: hasSecond ? [driver, other] : [driver] });
  }
  return slots.slice(0, size);
}

/** A seeded working-days plan. Where it has links, lengthening the first task pushes all others. */
export function generatedPlan(size: number, options: PlanOptions = {}): Project {
  const { shape = 'network', seed = 1, start = dayOf(2027, 5, 3) } = options;
  const years = options.years ?? (shape === 'twentyYears' ? 20 : 2);
  const random = randomFrom(seed);
  const id = `${shape}-${size}-${seed}`;
  const project = blankProject(id, seed, { name: `${size} tasks`, workingDaysOnly: true });
  const calendar = schedulingCalendar(project.settings, []);
  const first = workingDayNumber(calendar, start);
  const slots = placeSlots(size, shape, years * WORKING_DAYS_A_YEAR, random);
  // As long as the UUIDs that real records have.
  const idOf = (name: string) => `${name}-${seed}-`.padEnd(36, '0');

  const tasks = slots.map(({ from, to }, index) =>
    blankTask({
      id: idOf(`task-${index}`),
      name: `${JOBS[random(JOBS.length)]} ${PLACES[random(PLACES.length)]} ${index + 1}`,
      start: workingDayAt(calendar, first + from),
      end: workingDayAt(calendar, first + to - 1),
      colour: TASK_COLOURS[random(TASK_COLOURS.length)].light,
      notes: shape === 'longNotes' ? `Note ${index}. `.repeat(300).slice(0, 2000) : '',
      order: orderAt(index),
      ...progressFields(random(5) * 20),
    }),
  );
  const dependencies = slots.flatMap(({ after }, index) =>
    after.map((before) =>
      blankDependency(idOf(`link-${before}-${index}`), tasks[before].id, tasks[index].id),
    ),
  );
  return { ...project, tasks, dependencies };
}
