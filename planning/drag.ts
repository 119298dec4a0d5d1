import { addWorkingDays, countWorkingDays } from '@/planning/calendar';
import { diffProjects, diffRecords } from '@/planning/changes';
import { overallSpan } from '@/planning/days';
import { shiftTasks } from '@/planning/edits/shift';
import { updateTask } from '@/planning/edits/tasks';
import type { Target } from '@/planning/geometry/hitTest';
import { settle } from '@/planning/settle';
import { dragSpan, type Grip } from '@/planning/snapping';
import type { Span } from '@/types/calendar.types';
import type { Edit, EditTools } from '@/types/edit.types';
import type { Project, Task } from '@/types/project.types';

/** A bar in the hand: where it was taken from, and where the finger has it now. */
export interface Drag extends Pick<Target, 'id' | 'shape'> {
  grip: Grip;
  from: Span;
  to: Span;
}

export interface DragPreview {
  /** By id, each task that letting go would move, as it would then be. */
  landings: ReadonlyMap<string, Task>;
  /** By how many calendar days the project's end would move. */
  endShift: number;
}

export function dropEdit({ id, shape, from, to }: Drag): Edit {
  if (shape !== 'phase') return updateTask(id, { start: to.start, end: to.end });
  return (project, tools) => {
    const days = countWorkingDays(tools.calendar, from.start, to.start - 1);
    return shiftTasks((task) => task.phaseId === id, days)(project, tools);
  };
}

/** The smallest drag there is, for those who cannot drag: to the next or previous working day. */
export function nudgeEdit({ id, shape, span }: Target, grip: Grip, direction: -1 | 1): Edit {
  return (project, tools) => {
    if (!span) return project;
    const { calendar } = tools;
    const day = grip === 'end' ? span.end : span.start;
    const days = direction > 0 ? 1 : addWorkingDays(calendar, day, -1) - day;
    const to = dragSpan(span, grip, days, calendar);
    return dropEdit({ id, shape, grip, from: span, to })(project, tools);
  };
}

export function previewDrop(project: Project, drag: Drag, tools: EditTools): DragPreview {
  const dropped = dropEdit(drag)(project, tools);
  const { tasks } = settle(dropped, diffProjects(project, dropped), tools.calendar);
  const landings = new Map<string, Task>();
  for (const { after } of diffRecords(project.tasks, tasks))
    if (after) landings.set(after.id, after);
  const endOf = (list: Task[]) => overallSpan(list)?.end ?? 0;
  return { landings, endShift: endOf(tasks) - endOf(project.tasks) };
}
