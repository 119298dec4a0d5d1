import { deletedIn, diffProjects } from '@/planning/changes';
import { dependencyBetween } from '@/planning/dependencies/graph';
import { byId, hasItsTasks } from '@/planning/records';
import type { Project } from '@/types/project.types';
import type { Dependency } from '@/types/records.types';

/** What the repair of a received plan did to it, a sentence each. */
export function repairNotes(written: Project, repaired: Project): string[] {
  const tasks = byId(written.tasks);
  const taskText = (id: string) => (tasks.has(id) ? `"${tasks.get(id)!.name}"` : 'a missing task');

  function dependencyNote(dependency: Dependency): string {
    const [from, to] = [dependency.fromTaskId, dependency.toTaskId].map(taskText);
    if (!hasItsTasks(written, dependency)) return `Left out a dependency from ${from} to ${to}.`;
    return dependencyBetween(repaired.dependencies, dependency)
      ? `Left out a repeated dependency from ${from} to ${to}.`
      : `Left out the dependency from ${from} to ${to}: it would create a loop.`;
  }

  const changes = diffProjects(written, repaired);
  const notes = [
    ...deletedIn(changes.dependencies).map(dependencyNote),
    ...deletedIn(changes.checklist).map(
      ({ text }) => `Left out the checklist item "${text}": its task is missing.`,
    ),
    ...deletedIn(changes.reminders).map(
      ({ time }) => `Left out a reminder at ${time}: its task is missing.`,
    ),
    ...deletedIn(changes.images).map(() => 'Left out an image: its task is missing.'),
    ...changes.phases.map(
      ({ after }) => `Moved the phase "${after!.name}" to the top level: it stood inside itself.`,
    ),
    ...changes.tasks.map(
      ({ after }) => `Set "${after!.name}" to ${after!.progress}% to match its checklist.`,
    ),
  ];
  return [...new Set(notes)];
}
