import { TASK_COLOURS } from '@/constants/taskColours';
import { overallSpan, startOfWeek } from '@/planning/dates/days';
import { findHolidayCountry } from '@/planning/dates/holidayCountries';
import { gapOf } from '@/planning/dependencies/gaps';
import type { AspectOf } from '@/planning/merge/aspects';
import { phaseOf, siblingsOf, type OutlineItem } from '@/planning/outline/outline';
import { latestVersion, taskIdsOf } from '@/planning/records';
import type { Project } from '@/types/project.types';
import type {
  ProjectSettings,
  RecordKind,
  RecordsByKind,
  Reminder,
  ReminderKind,
} from '@/types/records.types';
import { countText, gapText } from '@/utils/countText';
import { spanText, type DateText } from '@/utils/dateText';

/** Values as users read them, by label. */
export type Texts = Record<string, string>;

const KIND_NAMES: Record<RecordKind, string> = {
  settings: 'Settings of',
  phases: 'Phase',
  tasks: 'Task',
  checklist: 'Checklist item',
  dependencies: 'Dependency',
  reminders: 'Reminder',
  images: 'Image',
  baselines: 'Baseline',
};

const REMINDER_DAYS: Record<Exclude<ReminderKind, 'custom'>, string> = {
  start: 'On the start date',
  dayBeforeStart: 'The day before the start',
  end: 'On the end date',
  dayBeforeEnd: 'The day before the end',
};

const yesOrNo = (value: boolean) => (value ? 'Yes' : 'No');
const listText = (texts: string[]) => texts.join(', ') || 'None';
const colourText = (hex: string) => TASK_COLOURS.find(({ light }) => light === hex)?.name ?? hex;

function positionText<Row extends { id: string; order: string }>(
  row: Row,
  siblings: Row[],
  nameOf: (other: Row) => string,
): string {
  const above = siblings.findLast((other) => other.order < row.order && other.id !== row.id);
  return above ? `After “${nameOf(above)}”` : 'First';
}

function placeTexts(item: OutlineItem, project: Project): Texts {
  const siblings = siblingsOf(project, item);
  return {
    Phase: phaseOf(project, item)?.name ?? 'None',
    Position: positionText(item, siblings, ({ name }) => name),
  };
}

function reminderDayText({ kind, customOffsetDays: days }: Reminder): string {
  if (kind !== 'custom') return REMINDER_DAYS[kind];
  if (days === 0) return REMINDER_DAYS.start;
  return `${countText(Math.abs(days), 'day')} ${days < 0 ? 'before' : 'after'} the start`;
}

function holidaysText({ holidayCountry, holidayRegion }: ProjectSettings): string {
  const country = findHolidayCountry(holidayCountry);
  if (!country) return holidayCountry ?? 'None';
  const region = country.regions.find(({ code }) => code === holidayRegion);
  return region ? `${region.name}, ${country.name}` : country.name;
}

type Writer<Kind extends RecordKind> = (
  record: RecordsByKind[Kind],
  project: Project,
  dates: DateText,
) => Texts;

const weekdayText = (dates: DateText, weekday: number) => dates.weekday(startOfWeek(0, weekday));

const WRITERS: { [Kind in RecordKind]: Record<AspectOf<Kind>, Writer<Kind>> } = {
  settings: {
    name: ({ name }) => ({ Name: name }),
    colour: ({ colour }) => ({ Colour: colourText(colour) }),
    workingDays: ({ workingDaysOnly }) => ({ 'Working days only': yesOrNo(workingDaysOnly) }),
    holidays: (settings) => ({ Holidays: holidaysText(settings) }),
    weekend: ({ weekendDays }, _project, dates) => ({
      Weekend: listText(weekendDays.map((weekday) => weekdayText(dates, weekday))),
    }),
    daysOff: ({ extraDaysOff }, _project, dates) => ({
      'Extra days off': listText(extraDaysOff.map(dates.withYear)),
    }),
    weekStart: ({ weekStart }, _project, dates) => ({
      'Week starts on': weekdayText(dates, weekStart),
    }),
  },
  phases: {
    name: ({ name }) => ({ Name: name }),
    place: placeTexts,
  },
  tasks: {
    name: ({ name }) => ({ Name: name }),
    dates: (task, _project, dates) => ({
      Dates: spanText(task, dates.withYear),
      Milestone: yesOrNo(task.isMilestone),
      'Fixed date': yesOrNo(task.isFixed),
      'Runs on days off': yesOrNo(task.runsOnDaysOff),
    }),
    progress: ({ done, progress }) => ({ Progress: done ? 'Done' : `${progress}%` }),
    colour: ({ colour }) => ({ Colour: colourText(colour) }),
    notes: ({ notes }) => ({ Notes: notes || 'None' }),
    people: ({ people }) => ({ Who: listText(people) }),
    place: placeTexts,
  },
  checklist: {
    text: ({ text }) => ({ Text: text }),
    checked: ({ checked }) => ({ Checked: yesOrNo(checked) }),
    place: (item, { checklist }) => ({
      Position: positionText(
        item,
        checklist.filter(({ taskId }) => taskId === item.taskId),
        ({ text }) => text,
      ),
    }),
  },
  dependencies: {
    gap: (dependency, { settings }) => ({
      Gap: gapText(gapOf(dependency), settings.workingDaysOnly),
    }),
  },
  reminders: { time: (reminder) => ({ Day: reminderDayText(reminder), Time: reminder.time }) },
  images: { file: () => ({}) },
  baselines: {
    dates(baseline, _project, dates) {
      const span = overallSpan(Object.values(baseline.spans));
      return {
        'Saved on': dates.withYear(baseline.savedOn),
        'Planned dates': span ? spanText(span, dates.withYear) : 'None',
      };
    },
  },
};

/** Some aspects of a record, in words. */
export function aspectTexts<Kind extends RecordKind>(
  kind: Kind,
  record: RecordsByKind[Kind],
  aspects: string[],
  project: Project,
  dates: DateText,
): Texts {
  const writers: Record<string, Writer<Kind>> = WRITERS[kind];
  return Object.assign({}, ...aspects.map((aspect) => writers[aspect](record, project, dates)));
}

/** Such as `Reminder of “Tiling”`. */
export function recordTitle(
  kind: RecordKind,
  record: RecordsByKind[RecordKind],
  project: Project,
): string {
  if ('name' in record) return `${KIND_NAMES[kind]} “${record.name}”`;
  const [first, second] = taskIdsOf(record).map((id) => {
    const task = latestVersion(project, 'tasks', id);
    return task ? `“${task.name}”` : 'a deleted task';
  });
  if (second) return `${KIND_NAMES[kind]} from ${first} to ${second}`;
  if ('text' in record) return `${KIND_NAMES[kind]} “${record.text}” of ${first}`;
  return first ? `${KIND_NAMES[kind]} of ${first}` : KIND_NAMES[kind];
}
