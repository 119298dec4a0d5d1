import type { Span } from '@/types/calendar.types';
import type { Task } from '@/types/records.types';
import { isEqual } from '@/utils/isEqual';

// These run for every task that a drag pushes or a sync compares. They name each field because
// Hermes takes five times as long over a spread or a loop, which made such work twice as slow.

export function movedTask(task: Task, { start, end }: Span, pushedAt = task.pushedAt): Task {
  return {
    id: task.id,
    stamps: task.stamps,
    name: task.name,
    start,
    end,
    isMilestone: task.isMilestone,
    isFixed: task.isFixed,
    runsOnDaysOff: task.runsOnDaysOff,
    progress: task.progress,
    done: task.done,
    progressBeforeDone: task.progressBeforeDone,
    enteredProgress: task.enteredProgress,
    colour: task.colour,
    notes: task.notes,
    people: task.people,
    phaseId: task.phaseId,
    order: task.order,
    pushedAt,
  };
}

/** Whether a person could tell two versions of a task apart only by their start and end. */
export function isAlikeButForSpan(a: Task, b: Task): boolean {
  return (
    a.name === b.name &&
    a.isMilestone === b.isMilestone &&
    a.isFixed === b.isFixed &&
    a.runsOnDaysOff === b.runsOnDaysOff &&
    a.progress === b.progress &&
    a.done === b.done &&
    a.progressBeforeDone === b.progressBeforeDone &&
    a.enteredProgress === b.enteredProgress &&
    a.colour === b.colour &&
    a.notes === b.notes &&
    isEqual(a.people, b.people) &&
    a.phaseId === b.phaseId &&
    a.order === b.order
  );
}
