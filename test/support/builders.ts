import { applyEdit } from '@/planning/applyEdit';
import { calendarWithDaysOff, schedulingCalendar } from '@/planning/dates/calendar';
import { dayFromIso, isoFromDay } from '@/planning/dates/days';
import { tidy } from '@/planning/dependencies/settle';
import { orderAt } from '@/planning/outline/ordering';
import {
  depthOf,
  isTask,
  itemsInOrder,
  numberedOutline,
  type OutlineItem,
} from '@/planning/outline/outline';
import {
  UNSTAMPED,
  blankItem,
  blankDependency,
  blankPhase,
  blankProject,
  blankTask,
} from '@/planning/records';
import type { Span } from '@/types/calendar.types';
import type { Edit, EditContext } from '@/types/edit.types';
import type { Project } from '@/types/project.types';
import type {
  ChecklistItem,
  Dependency,
  ImageAttachment,
  Phase,
  ProjectSettings,
  Reminder,
  Task,
} from '@/types/records.types';

// Builders take ISO dates, and a task's or phase's id is its name. 3 May 2027 is a Monday.

export const day = dayFromIso;

/** Monday 3 May 2027 at 08:00 on the device's clock. */
export const NOW = new Date(2027, 4, 3, 8).getTime();

export const weekdaysOnly = calendarWithDaysOff({ weekendDays: [0, 6], extraDaysOff: [] }, []);

let idsMade = 0;
export const newId = () => `id-${++idsMade}`;

type TaskFields = Partial<Omit<Task, 'start' | 'end'>> & { start?: string; end?: string };

export function aTask({
  name = 'Task',
  start = '2027-05-03',
  end = start,
  ...rest
}: TaskFields = {}): Task {
  const progress = rest.done ? 100 : 0;
  return blankTask({ id: name, name, start: day(start), end: day(end), progress, ...rest });
}

export function aLink(fromTaskId: string, toTaskId: string, lagDays = 0): Dependency {
  return blankDependency(`${fromTaskId}>${toTaskId}`, fromTaskId, toTaskId, lagDays);
}

export function aPhase(name: string, phaseId: string | null = null): Phase {
  return blankPhase({ id: name, name, phaseId });
}

export function anItem(taskId: string, text: string, checked = false): ChecklistItem {
  return { ...blankItem({ id: `${taskId}:${text}`, taskId, text }), checked };
}

export function aReminder(taskId: string, fields: Partial<Reminder> = {}): Reminder {
  return {
    id: newId(),
    stamps: UNSTAMPED,
    taskId,
    kind: 'start',
    time: '09:00',
    customOffsetDays: 0,
    ...fields,
  };
}

export function anImage(taskId: string, fields: Partial<ImageAttachment> = {}): ImageAttachment {
  const id = newId();
  return {
    id,
    stamps: UNSTAMPED,
    taskId,
    fileName: `${id}.jpg`,
    width: 800,
    height: 600,
    createdAt: NOW,
    ...fields,
  };
}

type ProjectFields = Partial<Omit<Project, 'settings'>> & {
  name?: string;
  settings?: Partial<ProjectSettings>;
  /** Tasks and phases together, in place of `tasks` and `phases`. */
  outline?: OutlineItem[];
};

/** Rows keep the order in which they are given, with `tasks` above the `phases` beside them. */
export function aProject({
  name = 'Kitchen',
  settings,
  outline,
  ...rest
}: ProjectFields = {}): Project {
  const { tasks = [], phases = [], checklist = [] } = rest;
  return tidy({
    ...blankProject(name, NOW, { name, ...settings }),
    ...rest,
    ...numberedOutline(outline ?? [...tasks, ...phases]),
    checklist: checklist.map((item, place) => ({ ...item, order: orderAt(place) })),
  });
}

/** Reads `A Build(B Roof(C)) D`, where a name before brackets is a phase that holds what is in them. */
export function anOutline(text: string): OutlineItem[] {
  const items: OutlineItem[] = [];
  const open: string[] = [];
  for (const [, name, bracket] of text.matchAll(/(\w+)(\()?|\)/g)) {
    const phaseId = open.at(-1) ?? null;
    if (!name) open.pop();
    else items.push(bracket ? aPhase(name, phaseId) : aTask({ name, phaseId }));
    if (bracket) open.push(name);
  }
  return items;
}

/** Writes what `anOutline` reads. */
export function outlineText(project: Project): string {
  let text = '';
  let open = 0;
  for (const item of itemsInOrder(project)) {
    const depth = depthOf(project, item);
    text += `${')'.repeat(open - depth)} ${item.name}${isTask(item) ? '' : '('}`;
    open = isTask(item) ? depth : depth + 1;
  }
  return (text + ')'.repeat(open)).replaceAll('( ', '(').trim();
}

export function aContext(project: Project, fields: Partial<EditContext> = {}): EditContext {
  const calendarFor = (settings: ProjectSettings) => schedulingCalendar(settings, []);
  const calendar = calendarFor(project.settings);
  return { calendar, calendarFor, newId, deviceId: 'phone', now: NOW, ...fields };
}

/** The project after an edit has taken the app's own path. */
export function edited(project: Project, edit: Edit, context: Partial<EditContext> = {}): Project {
  return applyEdit(project, edit, aContext(project, context)).project;
}

export function taskNamed(project: Project, name: string): Task {
  const task = project.tasks.find((candidate) => candidate.name === name);
  if (!task) throw new Error(`No task is named ${name}`);
  return task;
}

export function isoDates(span: Span): [string, string] {
  return [isoFromDay(span.start), isoFromDay(span.end)];
}

export function datesOf(project: Project, taskName: string): [string, string] {
  return isoDates(taskNamed(project, taskName));
}
