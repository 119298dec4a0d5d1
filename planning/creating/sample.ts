import { SAMPLE_DELIVERY, SAMPLE_ID, SAMPLE_PLAN } from '@/constants/samplePlan';
import type { Refusal } from '@/planning/allowance';
import { addsAny } from '@/planning/changes';
import { copyProject } from '@/planning/creating/copyProject';
import { addWorkingDays, schedulingCalendar } from '@/planning/dates/calendar';
import { isPush } from '@/planning/merge/stamps';
import { progressFields } from '@/planning/progress/progress';
import { LIST_KINDS, blankProject } from '@/planning/records';
import { layOutTemplate } from '@/planning/templates/layOut';
import type { Step } from '@/planning/undo/history';
import type { Day } from '@/types/calendar.types';
import type { Device } from '@/types/device.types';
import type { EditOutcome } from '@/types/edit.types';
import type { Task } from '@/types/records.types';

export const SAMPLE_LIMIT_MESSAGE = 'Nothing can be added to the sample plan.';

const WORKING_DAYS_ELAPSED = 7;
/** Behind its dates, so that the task under way shows as late. */
const PROGRESS_UNDER_WAY = 40;

/** The sample as it stands today, and the task that its hints are about. */
export function sampleAround(today: Day, device: Pick<Device, 'now' | 'newId' | 'weekStart'>) {
  const { name, workingDaysOnly } = SAMPLE_PLAN;
  const now = device.now();
  const base = blankProject(SAMPLE_ID, now, { name, workingDaysOnly, weekStart: device.weekStart });
  const calendar = schedulingCalendar(base.settings, []);
  const start = addWorkingDays(calendar, today, -WORKING_DAYS_ELAPSED);
  const { draft } = layOutTemplate(SAMPLE_PLAN, base, calendar, { start, end: null });

  function withProgress(task: Task): Task {
    if (task.start > today) return task;
    return { ...task, ...progressFields(task.end < today ? 100 : PROGRESS_UNDER_WAY) };
  }

  const copy = copyProject({ ...draft, tasks: draft.tasks.map(withProgress) }, device.newId, now);
  const deliveryId = copy.tasks.find((task) => task.name === SAMPLE_DELIVERY)!.id;
  return { project: { ...copy, id: SAMPLE_ID }, deliveryId };
}

export function refuseAdding({ changes }: EditOutcome): Refusal | null {
  const adds = LIST_KINDS.some((kind) => addsAny(changes[kind]));
  return adds ? { message: SAMPLE_LIMIT_MESSAGE } : null;
}

/** Whether any of these Undo steps moved a task earlier by way of a dependency. */
export function hasPulledIn(steps: Step[]): boolean {
  return steps
    .flatMap(({ tasks }) => tasks.filter(isPush))
    .some(({ before, after }) => after!.start < before!.start);
}
