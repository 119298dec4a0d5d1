import { Glyph } from '@/components/ui/Glyph';
import { Tag } from '@/components/ui/Tag';
import { widthOf } from '@/planning/geometry/bars';
import type { Layout } from '@/planning/geometry/layout';
import { overrunText, type TaskState } from '@/planning/progress/taskState';
import type { Task } from '@/types/records.types';

const NARROWEST_BAR_WITH_CHECK = 12;
const LARGEST_MARK = 16;

export const markSizeOf = ({ barHeight }: Layout) => Math.min(LARGEST_MARK, barHeight - 2);

export function hasCheckInBar(task: Task, layout: Layout): boolean {
  return task.done && !task.isMilestone && widthOf(layout, task) >= NARROWEST_BAR_WITH_CHECK;
}

interface TaskMarksProps extends TaskState {
  task: Task;
  layout: Layout;
}

export function hasMarks({ task, layout, lateness, overrun }: TaskMarksProps): boolean {
  const hasCheck = task.done && !hasCheckInBar(task, layout);
  return hasCheck || lateness === 'overdue' || task.isFixed || overrun > 0;
}

/** What a task's bar has no room to say. */
export function TaskMarks({ task, layout, lateness, overrun }: TaskMarksProps) {
  const size = markSizeOf(layout);
  return (
    <>
      {task.done && !hasCheckInBar(task, layout) && <Glyph name="check" size={size} ink="muted" />}
      {lateness === 'overdue' && <Glyph name="warning" size={size} ink="danger" />}
      {task.isFixed && <Glyph name="fixed" size={size} ink="muted" />}
      {overrun > 0 && <Tag label={overrunText(overrun)} tone="danger" />}
    </>
  );
}
