import { PLAN_LIMITS, TEXT_LIMITS } from '@/constants/limits';
import { TASK_LIMIT_MESSAGE } from '@/planning/allowance';
import { addTasks } from '@/planning/edits/tasks';
import { lengthProblem } from '@/planning/names';
import { lastTaskIn, tasksInSequence, type Placement } from '@/planning/newTasks';
import { blankLink } from '@/planning/records';
import type { Edit } from '@/types/edit.types';

const LIST_MARKER = /^([-*•–]|\d{1,3}[.)])\s+/;

interface Sequence {
  placement: Placement;
  duration: number;
  isLinked: boolean;
}

/** One name a line, without the bullets or numbers of a pasted list. */
export function namesIn(text: string): string[] {
  return text
    .split(/[\r\n]+/)
    .map((line) => line.trim().replace(LIST_MARKER, ''))
    .filter(Boolean);
}

export function listProblem(names: string[]): string | null {
  if (names.length > PLAN_LIMITS.tasks) return TASK_LIMIT_MESSAGE;
  const index = names.findIndex((name) => name.length > TEXT_LIMITS.taskName);
  return index < 0
    ? null
    : `Name ${index + 1}: ${lengthProblem(names[index], TEXT_LIMITS.taskName)}`;
}

export function quickAdd(names: string[], { placement, duration, isLinked }: Sequence): Edit {
  return (project, tools) => {
    const tasks = tasksInSequence(names, placement, duration, tools);
    const added = addTasks(tasks)(project, tools);
    if (!isLinked) return added;
    const previous = lastTaskIn(project, placement.phaseId);
    const chain = previous && previous.end < placement.start ? [previous, ...tasks] : tasks;
    const links = chain
      .slice(1)
      .map((task, index) => blankLink(tools.newId(), chain[index].id, task.id));
    return { ...added, dependencies: project.dependencies.concat(links) };
  };
}
