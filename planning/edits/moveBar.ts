import { applyEdit } from '@/planning/applyEdit';
import { addWorkingDays, taskCalendar } from '@/planning/dates/calendar';
import { overallSpan } from '@/planning/dates/days';
import { dragSpan, type Grip } from '@/planning/dates/snapping';
import { shiftBetween, shiftTasksBy } from '@/planning/edits/shift';
import { updateTask } from '@/planning/edits/tasks';
import type { RowBar } from '@/planning/geometry/bars';
import { tasksIn } from '@/planning/outline/outline';
import { summarize } from '@/planning/progress/summary';
import type { Span } from '@/types/calendar.types';
import type { Edit, EditTools } from '@/types/edit.types';
import type { Project } from '@/types/project.types';
import type { Task } from '@/types/records.types';

/** A change to the dates of a task's or a phase's bar. */
export interface BarMove extends Pick<RowBar, 'id' | 'shape'> {
  from: Span;
  to: Span;
}

export interface MovePreview {
  /** Where the bar itself would land, which a predecessor may make later than was asked for. */
  landing: Span;
  /** By id, each task that the move would change, as it would then be. */
  landings: ReadonlyMap<string, Task>;
  /** By how many calendar days the project's end would move. */
  endShift: number;
}

export function moveBar({ id, shape, from, to }: BarMove): Edit {
  return (project, tools) => {
    if (shape === 'phase') {
      const shift = shiftBetween(tools.calendar, from.start, to.start);
      const carried = new Set(tasksIn(project, id));
      return shiftTasksBy((task) => carried.has(task), shift)(project, tools);
    }
    // Read from the project, because a sync may have made the task a milestone during the drag.
    const end = project.tasks.find((task) => task.id === id)?.isMilestone ? to.start : to.end;
    return updateTask(id, { start: to.start, end })(project, tools);
  };
}

/** Moves a bar, or one end of it, to the next or previous working day. */
export function nudgeBar(bar: RowBar, grip: Grip, direction: -1 | 1): Edit {
  const { id, shape, span } = bar;
  return (project, tools) => {
    if (!span) return project;
    const calendar = taskCalendar(tools.calendar, bar);
    const day = grip === 'end' ? span.end : span.start;
    const days = addWorkingDays(calendar, day, direction) - day;
    const to = dragSpan(span, grip, days, calendar);
    return moveBar({ id, shape, from: span, to })(project, tools);
  };
}

export function previewMove(project: Project, move: BarMove, tools: EditTools): MovePreview {
  const context = { ...tools, calendarFor: () => tools.calendar, deviceId: '', now: 0 };
  const dropped = applyEdit(project, moveBar(move), context);
  const landings = new Map<string, Task>();
  for (const { after } of dropped.changes.tasks) if (after) landings.set(after.id, after);
  const carried =
    move.shape === 'phase'
      ? tasksIn(dropped.project, move.id)
      : dropped.project.tasks.filter(({ id }) => id === move.id);
  const endOf = (version: Project) => summarize(version).span?.end ?? 0;
  return {
    landing: overallSpan(carried) ?? move.to,
    landings,
    endShift: endOf(dropped.project) - endOf(project),
  };
}
