import { EVERY_DAY, spanFrom } from '@/planning/calendar';
import { copyProject } from '@/planning/copyProject';
import { overallSpan } from '@/planning/days';
import { pushTasks } from '@/planning/pushing';
import { UNSTAMPED, blankLink, blankPhase, blankTask } from '@/planning/records';
import type { Day } from '@/types/calendar.types';
import type { NewId, Project } from '@/types/project.types';
import type { ChecklistItem, Dependency, Task } from '@/types/records.types';
import type { Template, TemplateAnchor, TemplatePhase, TemplateTask } from '@/types/template.types';

// Records are drafted with names for ids. Copying the draft gives them real ids and their order.

function draftTasks(phase: TemplatePhase): Task[] {
  return phase.tasks.map(({ name, days, notBefore = 0, notes = '' }) =>
    blankTask({
      id: name,
      name,
      notes,
      ...spanFrom(EVERY_DAY, notBefore, days ?? 1),
      isMilestone: days === undefined,
      colour: phase.colour,
      phaseId: phase.name,
    }),
  );
}

function draftLinks({ name, after = [] }: TemplateTask): Dependency[] {
  return after.map((before) => blankLink(`${before} > ${name}`, before, name));
}

function draftChecklist({ name, checklist = [] }: TemplateTask): ChecklistItem[] {
  return checklist.map((text) => ({
    id: text,
    stamps: UNSTAMPED,
    taskId: name,
    text,
    checked: false,
    order: '',
  }));
}

export function dayAtEdge(tasks: Task[], edge: TemplateAnchor['edge'], bigDay: string | null): Day {
  const { start, end } = overallSpan(tasks)!;
  if (edge === 'start') return start;
  return tasks.find(({ name }) => name === bigDay)?.end ?? end;
}

/** Fills a blank project. The plan is laid out in calendar days, so that it meets the anchor. */
export function projectFromTemplate(
  template: Template,
  anchor: TemplateAnchor,
  base: Project,
  newId: NewId,
): Project {
  const listed = template.phases.flatMap((phase) => phase.tasks);
  const draft: Project = {
    ...base,
    phases: template.phases.map(({ name }) => blankPhase({ id: name, name })),
    tasks: template.phases.flatMap(draftTasks),
    dependencies: listed.flatMap(draftLinks),
    checklist: listed.flatMap(draftChecklist),
  };

  const laidOut = pushTasks(
    draft,
    draft.tasks.map(({ id }) => id),
    EVERY_DAY,
  );
  const offset = anchor.day - dayAtEdge(laidOut, anchor.edge, template.bigDay);
  const tasks = laidOut.map((task) => ({
    ...task,
    start: task.start + offset,
    end: task.end + offset,
    isFixed: task.name === template.bigDay,
  }));
  return { ...copyProject({ ...draft, tasks }, newId, base.createdAt), id: base.id };
}
