import { DEFAULT_COLOUR } from '@/constants/taskColours';
import { spanFrom } from '@/planning/dates/calendar';
import { isTask, itemsInOrder, withContents } from '@/planning/outline/outline';
import { blankTask, byId } from '@/planning/records';
import type { Day } from '@/types/calendar.types';
import type { EditTools } from '@/types/edit.types';
import type { Project } from '@/types/project.types';
import type { Task } from '@/types/records.types';

/** What a new task takes over from the one before it. */
export type Placement = Pick<Task, 'start' | 'phaseId' | 'colour'>;

export function placementAfter(task: Task): Placement {
  return { start: task.end + 1, phaseId: task.phaseId, colour: task.colour };
}

/** The task that a new one follows: the last at or above the end of its phase, or of the plan. */
export function lastTaskIn(project: Project, phaseId: string | null): Task | undefined {
  const items = itemsInOrder(project);
  const phase = byId(project.phases).get(phaseId ?? '');
  const end = phase ? items.indexOf(phase) + withContents(project, [phase]).length : items.length;
  return items.slice(0, end).findLast(isTask);
}

/** At the end of a phase, or of the whole plan, and not in the past. */
export function placementAtEnd(project: Project, today: Day, givenPhaseId?: string): Placement {
  const bottom = itemsInOrder(project).at(-1);
  const phaseId = givenPhaseId ?? (bottom && isTask(bottom) ? bottom.phaseId : bottom?.id) ?? null;
  const last = lastTaskIn(project, phaseId);
  if (!last) return { start: today, phaseId, colour: DEFAULT_COLOUR };
  return { start: Math.max(today, last.end + 1), phaseId, colour: last.colour };
}

/** One working day long, and yet to be named. */
export function newTaskAt(placement: Placement, { calendar, newId }: EditTools): Task {
  return blankTask({
    id: newId(),
    name: '',
    ...placement,
    ...spanFrom(calendar, placement.start, 1),
  });
}
