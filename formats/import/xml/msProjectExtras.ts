import { readColour } from '@/formats/import/colours';
import { oneLine } from '@/formats/import/text';
import {
  child,
  children,
  flagOf,
  numberOf,
  textOf,
  type XmlElement,
} from '@/formats/import/xml/elements';
import { calendarsWithoutWeekend } from '@/formats/import/xml/msProjectWeek';
import type { DraftRow } from '@/types/import.types';

const WORK_RESOURCE = 1;
/** Must start on, and must finish on. */
const FIXING_CONSTRAINTS = [2, 3];
/** As late as possible, and no later than. "No earlier than" holds anyway, as pushes only go later. */
const UNKEPT_CONSTRAINTS = [1, 5, 7];
const NO_CALENDAR = ['', '-1'];

const resourcesOf = (project: XmlElement) => children(child(project, 'Resources'), 'Resource');
const constraintOf = (task: XmlElement) => numberOf(task, 'ConstraintType') ?? 0;

function isPerson(resource: XmlElement): boolean {
  const type = numberOf(resource, 'Type') ?? WORK_RESOURCE;
  return type === WORK_RESOURCE && !flagOf(resource, 'IsCostResource');
}

/** The format has no colours, so Spanwise writes them into a custom field. */
export function colourFieldOf(project: XmlElement): string {
  const fields = children(child(project, 'ExtendedAttributes'), 'ExtendedAttribute');
  return textOf(fields.find((field) => /^colou?r$/i.test(textOf(field, 'Alias'))) ?? {}, 'FieldID');
}

/** Gives the rows what the file keeps apart from their dates: people, colours and rules. */
export function readExtras(
  project: XmlElement,
  tasks: XmlElement[],
  byUid: Map<string, DraftRow>,
): void {
  const colourField = colourFieldOf(project);
  const fullWeeks = calendarsWithoutWeekend(project);
  for (const task of tasks) {
    const row = byUid.get(textOf(task, 'UID'))!;
    const colour = children(task, 'ExtendedAttribute').find(
      (field) => textOf(field, 'FieldID') === colourField,
    );
    row.colour = colour ? readColour(textOf(colour, 'Value')) : null;
    row.isFixed = FIXING_CONSTRAINTS.includes(constraintOf(task));
    row.runsOnDaysOff ||= fullWeeks.has(textOf(task, 'CalendarUID'));
  }

  const people = resourcesOf(project).filter(isPerson);
  const names = new Map(
    people.map((person) => [textOf(person, 'UID'), oneLine(textOf(person, 'Name'))]),
  );
  for (const assignment of children(child(project, 'Assignments'), 'Assignment')) {
    const name = names.get(textOf(assignment, 'ResourceUID'));
    if (name) byUid.get(textOf(assignment, 'TaskUID'))?.people.push(name);
  }
}

export function unreadIn(project: XmlElement, tasks: XmlElement[]): string[] {
  const colourField = colourFieldOf(project);
  const readCalendars = new Set([
    ...NO_CALENDAR,
    textOf(project, 'CalendarUID'),
    ...calendarsWithoutWeekend(project),
  ]);
  const all = (name: string) => tasks.flatMap((task) => children(task, name));
  const kinds = {
    Costs: tasks.some((task) => numberOf(task, 'Cost')),
    'Hours of work': tasks.some((task) => /[1-9]/.test(textOf(task, 'Work'))),
    Materials: resourcesOf(project).some(
      (resource) => textOf(resource, 'Name') && !isPerson(resource),
    ),
    Deadlines: tasks.some((task) => textOf(task, 'Deadline')),
    'Constraints on how late a task is': tasks.some((task) =>
      UNKEPT_CONSTRAINTS.includes(constraintOf(task)),
    ),
    'Calendars of single tasks': tasks.some(
      (task) => !readCalendars.has(textOf(task, 'CalendarUID')),
    ),
    'Further baselines': all('Baseline').some((baseline) => numberOf(baseline, 'Number')),
    'Custom fields': all('ExtendedAttribute').some(
      (field) => textOf(field, 'FieldID') !== colourField,
    ),
    'Web links': tasks.some((task) => textOf(task, 'HyperlinkAddress')),
  };
  return Object.entries(kinds).flatMap(([kind, isPresent]) => (isPresent ? kind : []));
}
