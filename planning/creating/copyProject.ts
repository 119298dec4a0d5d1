import { orderAt } from '@/planning/outline/ordering';
import { itemsInOrder, numberedOutline } from '@/planning/outline/outline';
import { UNSTAMPED, blankProject } from '@/planning/records';
import type { Span } from '@/types/calendar.types';
import type { NewId, Project } from '@/types/project.types';
import type { Stamped } from '@/types/records.types';

/**
 * The same plan as a new local project: fresh ids, and no history or tie to Drive. Image files are
 * shared with the original, since a file is cleared only when no project refers to it.
 */
export function copyProject(source: Project, newId: NewId, now: number): Project {
  const freshIds = (records: Stamped[]) => new Map(records.map(({ id }) => [id, newId()]));
  const phaseIds = freshIds(source.phases);
  const taskIds = freshIds(source.tasks);
  const { tasks, phases } = numberedOutline(itemsInOrder(source));
  const stamps = UNSTAMPED;
  // Edit times tell which tasks were placed before their holidays arrived, and a copy has no edit
  // times. So it keeps waiting for holidays only if that was true of every task.
  const awaited = source.awaitedHolidays;
  const awaitsForAll = awaited?.from === 0 && awaited.to === source.updatedAt;

  function copyOwned<T extends Stamped & { taskId: string }>(record: T): T {
    return { ...record, id: newId(), stamps, taskId: taskIds.get(record.taskId)! };
  }

  function copySpans(spans: Record<string, Span>): Record<string, Span> {
    const kept = Object.entries(spans).filter(([id]) => taskIds.has(id));
    return Object.fromEntries(kept.map(([id, span]) => [taskIds.get(id), span]));
  }

  return {
    ...blankProject(newId(), now, { ...source.settings, stamps }),
    awaitedHolidays: awaitsForAll ? { ...awaited, to: now } : null,
    phases: phases.map((phase) => ({
      ...phase,
      id: phaseIds.get(phase.id)!,
      phaseId: phaseIds.get(phase.phaseId ?? '') ?? null,
      stamps,
    })),
    tasks: tasks.map((task) => ({
      ...task,
      id: taskIds.get(task.id)!,
      stamps,
      pushedAt: 0,
      phaseId: phaseIds.get(task.phaseId ?? '') ?? null,
    })),
    dependencies: source.dependencies.map((dependency) => ({
      ...dependency,
      id: newId(),
      stamps,
      fromTaskId: taskIds.get(dependency.fromTaskId)!,
      toTaskId: taskIds.get(dependency.toTaskId)!,
    })),
    checklist: source.checklist.map((item, place) => ({
      ...copyOwned(item),
      order: orderAt(place),
    })),
    reminders: source.reminders.map(copyOwned),
    images: source.images.map(copyOwned),
    baselines: source.baselines.map((saved) => ({
      ...saved,
      stamps,
      spans: copySpans(saved.spans),
    })),
  };
}
