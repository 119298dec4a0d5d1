import { TASK_COLOURS } from '@/constants/taskColours';
import { overallSpan, startOfWeek } from '@/planning/days';
import { byId } from '@/planning/records';
import type { Project } from '@/types/project.types';
import type {
  RecordKind,
  RecordsByKind,
  Reminder,
  ReminderKind,
  Stamped,
} from '@/types/records.types';
import { countText, durationText } from '@/utils/countText';
import { spanText, type DateText } from '@/utils/dateText';

/** A record's values as users read them, by label. */
type Texts = Record<string, string>;

type Ordered = Stamped & { order: number };

const REMINDER_DAYS: Record<Exclude<ReminderKind, 'custom'>, string> = {
  start: 'On the start date',
  dayBeforeStart: 'The day before the start',
  end: 'On the end date',
  dayBeforeEnd: 'The day before the end',
};

const yesOrNo = (value: boolean) => (value ? 'Yes' : 'No');
const listText = (texts: string[]) => texts.join(', ') || 'None';
const colourText = (hex: string) => TASK_COLOURS.find(({ light }) => light === hex)?.name ?? hex;

function rowText(record: Ordered, rows: Ordered[]): string {
  return `Row ${rows.filter((row) => row.id !== record.id && row.order < record.order).length + 1}`;
}

function reminderDayText({ kind, customOffsetDays: days }: Reminder): string {
  if (kind !== 'custom') return REMINDER_DAYS[kind];
  if (days === 0) return REMINDER_DAYS.start;
  return `${countText(Math.abs(days), 'day')} ${days < 0 ? 'before' : 'after'} the start`;
}

const WRITERS: {
  [Kind in RecordKind]: (record: RecordsByKind[Kind], project: Project, dates: DateText) => Texts;
} = {
  settings(settings, _project, dates) {
    const weekdayText = (weekday: number) => dates.weekday(startOfWeek(0, weekday));
    return {
      Name: settings.name,
      Colour: colourText(settings.colour),
      'Working days only': yesOrNo(settings.workingDaysOnly),
      Holidays: settings.holidayRegion ?? settings.holidayCountry ?? 'None',
      Weekend: listText(settings.weekendDays.map(weekdayText)),
      'Extra days off': listText(settings.extraDaysOff.map(dates.withYear)),
      'Week starts on': weekdayText(settings.weekStart),
    };
  },
  phases: (phase, { phases }) => ({ Name: phase.name, Position: rowText(phase, phases) }),
  tasks: (task, { phases, tasks }, dates) => ({
    Name: task.name,
    Dates: spanText(task, dates.withYear),
    Milestone: yesOrNo(task.isMilestone),
    'Fixed date': yesOrNo(task.isFixed),
    Progress: task.done ? 'Done' : `${task.progress}%`,
    Colour: colourText(task.colour),
    Notes: task.notes || 'None',
    Phase: byId(phases).get(task.phaseId ?? '')?.name ?? 'None',
    Position: rowText(task, tasks),
  }),
  checklist: (item, { checklist }) => ({
    Text: item.text,
    Checked: yesOrNo(item.checked),
    Position: rowText(
      item,
      checklist.filter(({ taskId }) => taskId === item.taskId),
    ),
  }),
  dependencies: (link, { settings }) => ({
    Lag: durationText(link.lagDays, settings.workingDaysOnly),
  }),
  reminders: (reminder) => ({ Day: reminderDayText(reminder), Time: reminder.time }),
  images: () => ({}),
  baselines(baseline, _project, dates) {
    const span = overallSpan(Object.values(baseline.spans));
    return {
      'Saved on': dates.withYear(baseline.savedOn),
      'Planned dates': span ? spanText(span, dates.withYear) : 'None',
    };
  },
};

export function fieldTexts<Kind extends RecordKind>(
  kind: Kind,
  record: RecordsByKind[Kind],
  project: Project,
  dates: DateText,
): Texts {
  return WRITERS[kind](record, project, dates);
}
