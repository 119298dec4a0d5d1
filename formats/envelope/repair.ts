import { linksClosingLoops, withoutRepeatedLinks } from '@/planning/loops';
import { byId, keepWhere, withoutOrphans } from '@/planning/records';
import { tidy } from '@/planning/settle';
import type { Project } from '@/types/project.types';
import type { Dependency } from '@/types/records.types';
import type { ReceivedPlan } from '@/types/sharing.types';

function leftOut<T>(before: T[], after: T[]): T[] {
  if (before.length === after.length) return [];
  const kept = new Set(after);
  return before.filter((record) => !kept.has(record));
}

/** Makes a project's records agree with each other, and says what that took. No date moves. */
export function repair(written: Project): ReceivedPlan {
  const tasks = byId(written.tasks);
  const attached = withoutOrphans(written);
  const distinct = withoutRepeatedLinks(attached.dependencies);
  const looping = linksClosingLoops(distinct);
  const dependencies = keepWhere(distinct, (link) => !looping.has(link));
  const project = tidy({ ...attached, dependencies });

  const taskText = (id: string) => (tasks.has(id) ? `"${tasks.get(id)!.name}"` : 'a missing task');
  const linkText = (link: Dependency) =>
    `dependency from ${taskText(link.fromTaskId)} to ${taskText(link.toTaskId)}`;
  const orphans = [
    ...leftOut(written.checklist, attached.checklist).map(
      (item) => `the checklist item "${item.text}"`,
    ),
    ...leftOut(written.reminders, attached.reminders).map(({ time }) => `a reminder at ${time}`),
    ...leftOut(written.images, attached.images).map(() => 'an image'),
  ];
  const notes = [
    ...[...looping].map((link) => `Left out the ${linkText(link)}: it would create a loop.`),
    ...leftOut(attached.dependencies, distinct).map(
      (link) => `Left out a repeated ${linkText(link)}.`,
    ),
    ...leftOut(written.dependencies, attached.dependencies).map(
      (link) => `Left out a ${linkText(link)}.`,
    ),
    ...orphans.map((orphan) => `Left out ${orphan}: its task is missing.`),
    ...project.tasks
      .filter((task) => task.progress !== tasks.get(task.id)!.progress)
      .map((task) => `Set "${task.name}" to ${task.progress}% to match its checklist.`),
  ];
  return { project, notes: [...new Set(notes)] };
}
