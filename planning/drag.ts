import { applyEdit } from '@/planning/applyEdit';
import { addWorkingDays, taskCalendar } from '@/planning/dates/calendar';
import { overallSpan } from '@/planning/dates/days';
import { dragSpan, type Grip } from '@/planning/dates/snapping';
import { shiftBetween, shiftTasksBy } from '@/planning/edits/shift';
import { updateTask } from '@/planning/edits/tasks';
import type { Target } from '@/planning/geometry/hitTest';
import { tasksIn } from '@/planning/outline/outline';
import { summarize } from '@/planning/progress/summary';
import type { Span } from '@/types/calendar.types';
import type { Edit, EditTools } from '@/types/edit.types';
import type { Project } from '@/types/project.types';
import type { Task } from '@/types/records.types';

/** A bar in the hand: where it was taken from, and where the finger has it now. */
export interface Drag extends Pick<Target, 'id' | 'shape' | 'runsOnDaysOff'> {
  grip: Grip;
  from: Span;
  to: Span;
}

export interface DragPreview {
  /** Where the bar itself would land, which a predecessor may make later than the finger. */
  landing: Span;
  /** By id, each task that letting go would move, as it would then be. */
  landings: ReadonlyMap<string, Task>;
  /** By how many calendar days the project's end would move. */
  endShift: number;
}

export function dropEdit({ id, shape, from, to }: Drag): Edit {
  return (project, tools) => {
    if (shape === 'phase') {
      const shift = shiftBetween(tools.calendar, from.start, to.start);
      const carried = new Set(tasksIn(project, id));
      return shiftTasksBy((task) => carried.has(task), shift)(project, tools);
    }
    // Asked again, because a sync may have made the task a milestone while it was in the hand.
    const end = project.tasks.find((task) => task.id === id)?.isMilestone ? to.start : to.end;
    return updateTask(id, { start: to.start, end })(project, tools);
  };
}

/** The smallest drag there is, for those who cannot drag: to the next or previous working day. */
export function nudgeEdit(target: Target, grip: Grip, direction: -1 | 1): Edit {
  const { id, shape, span } = target;
  return (project, tools) => {
    if (!span) return project;
    const calendar = taskCalendar(tools.calendar, target);
    const day = grip === 'end' ? span.end : span.start;
    const days = addWorkingDays(calendar, day, direction) - day;
    const to = dragSpan(span, grip, days, calendar);
    return dropEdit({ id, shape, grip, from: span, to })(project, tools);
  };
}

export function previewDrop(project: Project, drag: Drag, tools: EditTools): DragPreview {
  const context = { ...tools, calendarFor: () => tools.calendar, deviceId: '', now: 0 };
  const dropped = applyEdit(project, dropEdit(drag), context);
  const landings = new Map<string, Task>();
  for (const { after } of dropped.changes.tasks) if (after) landings.set(after.id, after);
  const carried =
    drag.shape === 'phase'
      ? tasksIn(dropped.project, drag.id)
      : dropped.project.tasks.filter(({ id }) => id === drag.id);
  const endOf = (version: Project) => summarize(version).span?.end ?? 0;
  return {
    landing: overallSpan(carried) ?? drag.to,
    landings,
    endShift: endOf(dropped.project) - endOf(project),
  };
}
