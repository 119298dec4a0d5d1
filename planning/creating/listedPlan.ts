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

interface LineBase {
  name: string;
  /** Counted from 1, with empty lines. */
  lineNumber: number;
  /** A phase goes inside the last one before it that is indented less. */
  indent: number;
}

interface ListedPhase extends LineBase {
  kind: 'phase';
}

/** What a line leaves out follows from the lines before it. */
export interface ListedTask extends LineBase, Partial<Span> {
  kind: 'task';
  /** Its length is their sum, as in "1w 2d". */
  durations?: Duration[];
  isMilestone?: boolean;
  people: string[];
}

/** A line of Quick add, as it was read. */
export type ListedLine = ListedPhase | ListedTask;

export interface ListOptions {
  /** Where the first task starts, and the phase and colour of those above any heading. */
  placement: Placement;
  /** The phase that the list's own phases go into. */
  parentId: string | null;
  /** For a task whose line gives no length. */
  duration: number;
}

/** A list as tasks and phases, in its order, and the dependencies that "Link in order" adds. */
interface ListedPlan {
  items: OutlineItem[];
  dependencies: Dependency[];
}

type Dates = Pick<Task, 'start' | 'end' | 'isMilestone' | 'runsOnDaysOff'>;

/** Where the next line goes if it gives no date. */
interface NextDays {
  /** The first day that the tasks so far leave free. */
  forTask: Day;
  /** The last day of the task before, since a milestone takes no day of its own. */
  forMilestone: Day;
}

/** A phase that the following lines still go into. */
interface OpenPhase {
  indent: number;
  phaseId: string;
  colour: string;
}

/** Typed dates stay as they are, and the rest follow on. */
function datesOf(
  line: ListedTask,
  next: NextDays,
  usualDays: number,
  calendar: WorkCalendar,
): Dates {
  const runsOnDaysOff = line.start !== undefined && !isWorkingDay(calendar, line.start);
  if (line.isMilestone) {
    const day = line.end ?? line.start ?? next.forMilestone;
    return { start: day, end: day, isMilestone: true, runsOnDaysOff };
  }
  const span = spanOf(line, next.forTask, usualDays, taskCalendar(calendar, { runsOnDaysOff }));
  return { ...span, isMilestone: false, runsOnDaysOff };
}

function spanOf(line: ListedTask, freeDay: Day, usualDays: number, calendar: WorkCalendar): Span {
  const { durations, end } = line;
  const start = line.start ?? workingDayOnOrAfter(calendar, freeDay);
  const days =
    durations?.reduce((sum, each) => sum + daysIn(each, calendar, start), 0) ?? usualDays;
  if (end === undefined) return spanFrom(calendar, start, days);
  // "Pack 3d by 18 May" counts back from its end.
  if (durations && line.start === undefined) {
    return { start: addWorkingDays(calendar, end + 1, -days), end };
  }
  return { start: Math.min(start, end), end };
}

/** Skips a colour, since neighbours in the palette look alike, and leaves out the last, grey. */
function colourAfter(colour: string): string {
  const index = TASK_COLOURS.findIndex(({ light }) => light === colour);
  return TASK_COLOURS[(index + 2) % (TASK_COLOURS.length - 1)].light;
}

/** Empty where a dependency would move a typed date. */
function dependencyIfItFits(from: Task, to: Task, newId: NewId): Dependency[] {
  if (to.start < from.end) return [];
  const overlapsADay = to.isMilestone || to.start === from.end;
  return [{ ...blankDependency(newId(), from.id, to.id), ...gapFields(overlapsADay ? -1 : 0) }];
}

export function listedPlan(
  project: Project,
  lines: ListedLine[],
  { placement, parentId, duration }: ListOptions,
  { calendar, newId }: EditTools,
): ListedPlan {
  const plan: ListedPlan = { items: [], dependencies: [] };
  const lastInPlan = lastTaskIn(project, placement.phaseId);
  let previous = lastInPlan && lastInPlan.end < placement.start ? lastInPlan : undefined;
  const firstDay = workingDayOnOrAfter(calendar, placement.start);
  let next: NextDays = {
    forTask: placement.start,
    forMilestone: previous?.end === placement.start - 1 ? previous.end : firstDay,
  };
  let openPhases: OpenPhase[] = [];
  let nextColour =
    lastInPlan || lines[0]?.kind === 'task' ? colourAfter(placement.colour) : placement.colour;

  function addPhase({ name, indent }: ListedLine) {
    openPhases = openPhases.filter((open) => open.indent < indent);
    const phaseId = openPhases.at(-1)?.phaseId ?? parentId;
    const existing = childrenOf(project, phaseId).find(
      (item) => isPhase(item) && item.name.toLowerCase() === name.toLowerCase(),
    );
    const phase = existing ?? blankPhase({ id: newId(), name, phaseId });
    const colour = (existing && tasksIn(project, existing.id).at(-1)?.colour) ?? nextColour;
    nextColour = colourAfter(colour);
    openPhases.push({ indent, phaseId: phase.id, colour });
    plan.items.push(phase);
  }

  function addTask(line: ListedTask) {
    const { phaseId, colour } = openPhases.at(-1) ?? placement;
    const { name, people } = line;
    const task = blankTask({
      id: newId(),
      name,
      people,
      phaseId,
      colour,
      ...datesOf(line, next, duration, calendar),
    });
    plan.items.push(task);
    if (previous) plan.dependencies.push(...dependencyIfItFits(previous, task, newId));
    // A milestone that opens the list shares its day with the task after it.
    const opensList = task.isMilestone && task.start === firstDay && next.forTask <= firstDay;
    next = { forTask: opensList ? firstDay : task.end + 1, forMilestone: task.end };
    previous = task;
  }

  for (const [index, line] of lines.entries()) {
    // Less indent closes the inner phases. The outermost stays open, or a stray space would end it.
    if (index > 0 && line.indent < lines[index - 1].indent) {
      openPhases = openPhases.filter(({ indent }, depth) => depth === 0 || indent < line.indent);
    }
    if (line.kind === 'phase') addPhase(line);
    else addTask(line);
  }
  return plan;
}
