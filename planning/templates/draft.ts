import { spanFrom, taskCalendar } from '@/planning/dates/calendar';
import { gapFields } from '@/planning/dependencies/gaps';
import { numberedOutline } from '@/planning/outline/outline';
import { blankItem, blankDependency, blankPhase, blankTask } from '@/planning/records';
import type { Day, WorkCalendar } from '@/types/calendar.types';
import type { Project } from '@/types/project.types';
import type { ChecklistItem, Dependency, Task } from '@/types/records.types';
import type { Template, TemplateLength, TemplateTask } from '@/types/template.types';

// A draft's records have names for ids. Copying it gives them real ids.

export function rangeOf(length: TemplateLength): [usual: number, most: number] {
  return typeof length === 'number' ? [length, length] : length;
}

export function listedTasks(template: Template): TemplateTask[] {
  return template.phases.flatMap((phase) => phase.tasks);
}

function draftChecklist({ name, checklist = [] }: TemplateTask): ChecklistItem[] {
  return checklist.map((text) => blankItem({ id: text, taskId: name, text }));
}

/** Fills a blank project with a template's records. Every task is still at the start. */
export function templateDraft(
  template: Template,
  base: Project,
  calendar: WorkCalendar,
  start: Day,
  daysOf = (length: TemplateLength) => rangeOf(length)[0],
): Project {
  function draftTask({ name, days, runsOnDaysOff = false, notes = '' }: TemplateTask): Task {
    const own = taskCalendar(calendar, { runsOnDaysOff });
    const span = spanFrom(own, start, Math.max(1, daysOf(days ?? 0)));
    return blankTask({ id: name, name, notes, runsOnDaysOff, isMilestone: !days, ...span });
  }

  function draftDependencies({ name, days, after = [], overlap = 0 }: TemplateTask): Dependency[] {
    // A milestone falls on the last day of the work before it. The big day is a day of its own.
    const takesNoDay = !days && name !== template.bigDay?.name;
    return after.map((before) => ({
      ...blankDependency(`${before} > ${name}`, before, name),
      ...gapFields(takesNoDay ? -1 : -daysOf(overlap)),
    }));
  }

  const rows = template.phases.flatMap(({ name, colour, tasks }) => [
    blankPhase({ id: name, name }),
    ...tasks.map((task) => ({ ...draftTask(task), colour, phaseId: name })),
  ]);
  return {
    ...base,
    ...numberedOutline(rows),
    dependencies: listedTasks(template).flatMap(draftDependencies),
    checklist: listedTasks(template).flatMap(draftChecklist),
  };
}
