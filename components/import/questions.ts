import { partsOf } from '@/planning/dates/days';
import type {
  DateOrder,
  DateQuestion,
  DurationUnit,
  ImportChoices,
  ParsedPlan,
  Sheet,
  SheetReading,
} from '@/types/import.types';
import { countText } from '@/utils/countText';
import type { DateText } from '@/utils/dateText';

interface Answer {
  value: string;
  label: string;
  detail?: string;
  /** Stands for it once it is chosen, where the label alone would say too little. */
  summary?: string;
  choices: Partial<ImportChoices>;
}

/** Something about a sheet that the user may choose. With nothing chosen, it holds the import up. */
export interface Question {
  /** Names it in a row. */
  label: string;
  title: string;
  options: Answer[];
  chosen: string | null;
}

const ORDER_NAMES: Record<DateOrder, string> = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
  yearFirst: 'Year first',
};

const UNIT_NAMES: Record<DurationUnit, string> = {
  minute: 'Minutes',
  hour: 'Hours',
  day: 'Days',
  workingDay: 'Working days',
  calendarDay: 'Calendar days',
  week: 'Weeks',
  month: 'Months',
  year: 'Years',
};

const YEARS_FROM_NOW = [-2, -1, 0, 1, 2];

/** What was chosen for one sheet says nothing about the next. */
const FRESH_SHEET: Partial<ImportChoices> = {
  roles: undefined,
  dateOrder: undefined,
  year: undefined,
  durationUnit: undefined,
  rows: undefined,
};

function sheetQuestion(sheets: Sheet[], chosen: string): Question {
  const options = sheets.map(({ name, rows }) => ({
    value: name,
    label: name,
    detail: countText(rows.length, 'row'),
    choices: { ...FRESH_SHEET, sheetName: name },
  }));
  return { label: 'Sheet', title: 'Which sheet holds the plan?', options, chosen };
}

function orderQuestion(
  { example, options, evident }: DateQuestion,
  { dateOrder }: ImportChoices,
  write: DateText['spoken'],
): Question {
  return {
    label: 'Date order',
    title: `Which date is ${example}?`,
    options: options.map(({ order, day }) => ({
      value: order,
      label: day === null ? 'Not a date' : write(day),
      detail: ORDER_NAMES[order],
      summary: `${ORDER_NAMES[order]}: ${example} is ${day === null ? 'not a date' : write(day)}`,
      choices: { dateOrder: order },
    })),
    chosen: dateOrder ?? evident,
  };
}

function yearQuestion(example: string, choices: ImportChoices): Question {
  const years = YEARS_FROM_NOW.map((later) => partsOf(choices.today).year + later);
  return {
    label: 'Year',
    title: `In which year is ${example}?`,
    options: years.map((year) => ({ value: `${year}`, label: `${year}`, choices: { year } })),
    chosen: choices.year?.toString() ?? null,
  };
}

function unitQuestion(chosen: DurationUnit): Question {
  const options = (Object.keys(UNIT_NAMES) as DurationUnit[]).map((unit) => ({
    value: unit,
    label: UNIT_NAMES[unit],
    choices: { durationUnit: unit },
  }));
  return { label: 'Durations', title: 'What do the durations count?', options, chosen };
}

/** Only those whose answer makes a difference to this plan. */
export function questionsAbout(
  plan: ParsedPlan,
  sheet: SheetReading | null,
  choices: ImportChoices,
  dates: DateText,
): Question[] {
  if (plan.format !== 'sheet' || !sheet) return [];
  const { name, dateQuestion, dateWithoutYear, durationUnit } = sheet;
  return [
    plan.sheets.length > 1 ? sheetQuestion(plan.sheets, name) : null,
    dateQuestion &&
      orderQuestion(dateQuestion, choices, dateQuestion.hasYear ? dates.spoken : dates.short),
    dateWithoutYear === null ? null : yearQuestion(dateWithoutYear, choices),
    durationUnit && unitQuestion(durationUnit),
  ].filter((question) => question !== null);
}
