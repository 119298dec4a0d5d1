import type { Day } from '@/types/calendar.types';
import type { Project, Task } from '@/types/project.types';

const DAYS_AHEAD = 7;

export interface AgendaEntry {
  project: Project;
  task: Task;
}

export type Agenda = Record<'overdue' | 'due' | 'underWay' | 'starting', AgendaEntry[]>;

function groupOf(task: Task, today: Day): keyof Agenda {
  if (task.end < today) return 'overdue';
  if (task.end === today) return 'due';
  return task.start <= today ? 'underWay' : 'starting';
}

/** The unfinished tasks that matter today and in the week ahead, the most pressing first. */
export function agendaOf(projects: readonly Project[], today: Day): Agenda {
  const agenda: Agenda = { overdue: [], due: [], underWay: [], starting: [] };
  for (const project of projects) {
    for (const task of project.tasks) {
      if (!task.done && task.start <= today + DAYS_AHEAD)
        agenda[groupOf(task, today)].push({ project, task });
    }
  }
  agenda.overdue.sort((a, b) => a.task.end - b.task.end);
  agenda.underWay.sort((a, b) => a.task.end - b.task.end);
  agenda.starting.sort((a, b) => a.task.start - b.task.start);
  return agenda;
}
