import { TASK_COLOURS } from '@/constants/taskColours';
import { lastTaskIn, type Placement } from '@/planning/creating/newTasks';
import {
  addWorkingDays,
  isWorkingDay,
  spanFrom,
  taskCalendar,
  workingDayOnOrAfter,
} from '@/planning/dates/calendar';
import { daysIn, type Duration } from '@/planning/dates/durations';
import { gapFields } from '@/planning/dependencies/gaps';
import { childrenOf, isPhase, tasksIn, type OutlineItem } from '@/planning/outline/outline';
import { blankDependency, blankPhase, blankTask } from '@/planning/records';
import type { Day, Span, WorkCalendar } from '@/types/calendar.types';
import type { EditTools } from '@/types/edit.types';
import type { NewId, Project } from '@/types/project.types';
import type { Dependency, Task } from '@/types/records.types';

interface ListedLine {
  name: string;
  /** Counted from 1, with empty lines. */
  lineNumber: number;
  /** How far the line is indented, in characters. */
  indent: number;
}

interface ListedPhase extends ListedLine {
  kind: 'phase';
}

/** What a line leaves out follows from the lines before it. */
export interface ListedTask extends ListedLine, Partial<Span> {
  kind: 'task';
  duration?: Duration;
  isMilestone?: boolean;
  people: string[];
}

/** A line of Quick add, as it was read. */
export type Listed = ListedPhase | ListedTask;

export interface ListOptions {
  /** Where the first task starts, and the phase and colour of those above any heading. */
  placement: Placement;
  /** The phase that the list's own phases go into. */
  parentId: string | null;
  /** For a task whose line gives no length. */
  duration: number;
}

/** A list as tasks and phases, in its order, with the dependencies that would link it. */
interface ListedPlan {
  items: OutlineItem[];
  dependencies: Dependency[];
}

type Dates = Pick<Task, 'start' | 'end' | 'isMilestone' | 'runsOnDaysOff'>;

interface Position {
  /** The first day that the tasks so far leave free. */
  next: Day;
  /** Where a milestone would stand: on the last day of the task before it. */
  last: Day;
}

/** Typed dates stay as they are, and the rest follow on. */
function datesOf(line: ListedTask, at: Position, usualDays: number, calendar: WorkCalendar): Dates {
  const runsOnDaysOff = line.start !== undefined && !isWorkingDay(calendar, line.start);
  if (line.isMilestone) {
    const day = line.end ?? line.start ?? at.last;
    return { start: day, end: day, isMilestone: true, runsOnDaysOff };
  }
  const own = taskCalendar(calendar, { runsOnDaysOff });
  const from = line.start ?? workingDayOnOrAfter(own, at.next);
  const days = line.duration ? daysIn(line.duration, own, from) : usualDays;
  const kind = { isMilestone: false, runsOnDaysOff };
  const { end } = line;
  if (end === undefined) return { ...spanFrom(own, from, days), ...kind };
  const isCountedBack = line.duration && line.start === undefined;
  const start = isCountedBack ? addWorkingDays(own, end + 1, -days) : Math.min(from, end);
  return { start, end, ...kind };
}

/** Every second colour, since neighbours look alike, and never the grey at their end. */
function colourAfter(colour: string): string {
  const index = TASK_COLOURS.findIndex(({ light }) => light === colour);
  return TASK_COLOURS[(index + 2) % (TASK_COLOURS.length - 1)].light;
}

/** None where it would push a typed date. A milestone takes no day, so it overlaps by one. */
function dependencyBetween(from: Task, to: Task, newId: NewId): Dependency[] {
  if (to.start < from.end) return [];
  return [
    {
      ...blankDependency(newId(), from.id, to.id),
      ...gapFields(to.isMilestone || to.start === from.end ? -1 : 0),
    },
  ];
}

export function listedPlan(
  project: Project,
  lines: Listed[],
  { placement, parentId, duration }: ListOptions,
  { calendar, newId }: EditTools,
): ListedPlan {
  const plan: ListedPlan = { items: [], dependencies: [] };
  const lastInPlan = lastTaskIn(project, placement.phaseId);
  let previous = lastInPlan && lastInPlan.end < placement.start ? lastInPlan : undefined;
  const firstDay = workingDayOnOrAfter(calendar, placement.start);
  let at = {
    next: placement.start,
    last: previous?.end === placement.start - 1 ? previous.end : firstDay,
  };
  let headings: { indent: number; phaseId: string; colour: string }[] = [];
  let nextColour =
    lastInPlan || lines[0]?.kind === 'task' ? colourAfter(placement.colour) : placement.colour;

  function openPhase({ name, indent }: Listed) {
    headings = headings.filter((heading) => heading.indent < indent);
    const phaseId = headings.at(-1)?.phaseId ?? parentId;
    const known = childrenOf(project, phaseId).find(
      (item) => isPhase(item) && item.name.toLowerCase() === name.toLowerCase(),
    );
    const phase = known ?? blankPhase({ id: newId(), name, phaseId });
    const colour = (known && tasksIn(project, known.id).at(-1)?.colour) ?? nextColour;
    nextColour = colourAfter(colour);
    headings.push({ indent, phaseId: phase.id, colour });
    plan.items.push(phase);
  }

  function addTask(line: ListedTask) {
    const { phaseId, colour } = headings.at(-1) ?? placement;
    const { name, people } = line;
    const task = blankTask({
      id: newId(),
      name,
      people,
      phaseId,
      colour,
      ...datesOf(line, at, duration, calendar),
    });
    plan.items.push(task);
    if (previous) plan.dependencies.push(...dependencyBetween(previous, task, newId));
    // A milestone that opens the list has no task to stand on, and leaves its day to the next.
    const opensList = task.isMilestone && task.start === firstDay && at.next <= firstDay;
    at = { next: opensList ? firstDay : task.end + 1, last: task.end };
    previous = task;
  }

  for (const [index, line] of lines.entries()) {
    // A line that steps back out leaves the inner phases, but a stray space never ends a phase.
    if (index > 0 && line.indent < lines[index - 1].indent) {
      headings = headings.filter(({ indent }, depth) => depth === 0 || indent < line.indent);
    }
    if (line.kind === 'phase') openPhase(line);
    else addTask(line);
  }
  return plan;
}
