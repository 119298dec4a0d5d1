import { deleteTasks } from '@/planning/edits/tasks';
import { moveToIndex } from '@/planning/ordering';
import { placeAtEnd, putAt } from '@/planning/placing';
import { blankPhase, patchRecord } from '@/planning/records';
import type { Edit } from '@/types/edit.types';

/**
 * Saves what was changed of a phase, adding it at the end if it is new.
 * `membership` says, by task id, which tasks join it and which leave it.
 */
export function savePhase(
  id: string,
  name: { opened: string; typed: string },
  membership: ReadonlyMap<string, boolean>,
): Edit {
  return (project, { deviceId }) => {
    const added = blankPhase({ id, name: name.typed });
    const phases = project.phases.some((phase) => phase.id === id)
      ? patchRecord(project.phases, id, name.typed === name.opened ? {} : { name: name.typed })
      : putAt(project, placeAtEnd(project, null), [added], deviceId).phases;
    const tasks = project.tasks.map((task) => {
      const isMember = task.phaseId === id;
      if ((membership.get(task.id) ?? isMember) === isMember) return task;
      return { ...task, phaseId: isMember ? null : id };
    });
    return { ...project, phases, tasks };
  };
}

export function stepPhase(phaseId: string, places: -1 | 1): Edit {
  return (project) => {
    const to = project.phases.findIndex((phase) => phase.id === phaseId) + places;
    return { ...project, phases: moveToIndex(project.phases, phaseId, to) };
  };
}

/**
 * Tasks that are kept are not rewritten, since that would replace other people's edits of them. A
 * task whose phase is gone stands outside any phase.
 */
export function deletePhase(phaseId: string, tasks: 'keep' | 'delete'): Edit {
  return (project, tools) => {
    const without = { ...project, phases: project.phases.filter((phase) => phase.id !== phaseId) };
    if (tasks === 'keep') return without;
    const members = project.tasks.filter((task) => task.phaseId === phaseId);
    return deleteTasks(members.map((task) => task.id))(without, tools);
  };
}
