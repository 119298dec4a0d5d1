import { overallSpan } from '@/planning/dates/days';
import { withAllPushed } from '@/planning/dependencies/pushing';
import { shiftBetween, shiftedSpan } from '@/planning/edits/shift';
import { progressFields } from '@/planning/progress/progress';
import { byId } from '@/planning/records';
import type { Day, WorkCalendar } from '@/types/calendar.types';
import type { Project } from '@/types/project.types';

/** The same work still to do, from another day. Fixed dates move too, and the baseline goes. */
export function freshStart(project: Project, start: Day, calendar: WorkCalendar): Project {
  const shift = shiftBetween(calendar, overallSpan(project.tasks)?.start ?? start, start);
  const shifted = project.tasks.map((task) => ({
    ...task,
    ...shiftedSpan(calendar, task, shift),
    ...progressFields(0),
    progressBeforeDone: 0,
    // Unfixed while tasks are pushed: days off now fall elsewhere, and could overrun a fixed date.
    isFixed: false,
  }));
  const { tasks } = withAllPushed({ ...project, tasks: shifted }, calendar);

  return {
    ...project,
    tasks: tasks.map((task) => ({ ...task, isFixed: byId(project.tasks).get(task.id)!.isFixed })),
    checklist: project.checklist.map((item) => ({
      ...item,
      checked: false,
      isCheckedByDone: false,
    })),
    baselines: [],
  };
}
