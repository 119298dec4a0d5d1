import type { Day } from '@/types/calendar.types';
import type { Project } from '@/types/project.types';
import type { Task } from '@/types/records.types';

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

/** The unfinished tasks that matter today and in the week ahead, and any finished ones to keep. */
export function agendaOf(
  projects: readonly Project[],
  today: Day,
  keptIds: readonly string[] = [],
): Agenda {
  const agenda: Agenda = { overdue: [], due: [], underWay: [], starting: [] };
  for (const project of projects) {
    if (project.isArchived) continue;
    for (const task of project.tasks) {
      if (task.start > today + DAYS_AHEAD || (task.done && !keptIds.includes(task.id))) continue;
      agenda[groupOf(task, today)].push({ project, task });
    }
  }
  return agenda;
}

/** By start for tasks that have yet to begin, and by end for the rest. */
export function mostPressingFirst(entries: AgendaEntry[], group: keyof Agenda): AgendaEntry[] {
  const edge = group === 'starting' ? 'start' : 'end';
  return entries.slice().sort((a, b) => a.task[edge] - b.task[edge]);
}
