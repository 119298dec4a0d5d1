import { addWorkingDays, durationOf, spanFrom } from '@/planning/calendar';
import { movedTask } from '@/planning/records';
import type { Edit } from '@/types/edit.types';
import type { Task } from '@/types/project.types';

/**
 * Moves the chosen tasks together by days of the project's calendar, which keeps the gaps between
 * them as well as their durations.
 */
export function shiftTasks(isChosen: (task: Task) => boolean, days: number): Edit {
  return (project, { calendar }) => {
    if (days === 0) return project;
    const tasks = project.tasks.map((task) => {
      if (!isChosen(task)) return task;
      const first = addWorkingDays(calendar, task.start, days);
      return movedTask(task, spanFrom(calendar, first, durationOf(calendar, task)));
    });
    return { ...project, tasks };
  };
}
