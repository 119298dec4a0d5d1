import { addWorkingDays, durationOf, spanFrom } from '@/planning/calendar';
import { movedTask } from '@/planning/records';
import type { Edit } from '@/types/edit.types';
import type { Task } from '@/types/records.types';

/** Moves each chosen task by the same number of days of the project's calendar. */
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
