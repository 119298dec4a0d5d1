import { readDateCell } from '@/formats/import/dates/dateCell';
import {
  dateQuestionOf,
  datesIn,
  type WrittenDate,
  type WrittenSpan,
} from '@/formats/import/dates/dateOrder';
import { NO_YEAR, inAnyOrder, readMonth, readQuarter } from '@/formats/import/dates/readDate';
import { withSwapsUndone } from '@/formats/import/dates/swaps';
import { inYear, inYearOf, readWithoutYear } from '@/formats/import/dates/years';
import { isUndated, notADateNote, noteOn } from '@/formats/import/draft/rows';
import { cellValue, oncePerText, type Line } from '@/formats/import/sheet/cells';
import { folded, quoted } from '@/formats/import/text';
import { partsOf } from '@/planning/dates/days';
import type { Day, Span } from '@/types/calendar.types';
import type {
  ColumnRoles,
  DateQuestion,
  DraftRow,
  ImportChoices,
  ImportNote,
  Sheet,
  SheetReading,
  SheetRow,
} from '@/types/import.types';
import { memoize } from '@/utils/memoize';

const FIRST_PARTS = { dayFirst: 'the day', monthFirst: 'the month', yearFirst: 'the year' };
/** An end without a year that lies no further than this before its start is a typo, not next year. */
const TYPO_DAYS = 31;

function readCell(text: string, edge: keyof Span): Omit<WrittenDate, 'row'>[] {
  const plain = folded(text);
  const period = readMonth(plain) ?? readQuarter(plain);
  const written = period ? [inAnyOrder(period[edge])] : readDateCell(text);
  const hasYear = written.at(-1) !== NO_YEAR;
  const found = hasYear ? written : readWithoutYear(text);
  if (found.length === 0) return [{ text, readings: inAnyOrder(null), hasYear }];
  return found.map((readings) => ({ text, readings, hasYear }));
}

/** One for starts and one for ends, kept with the sheet so that a new choice reads no date again. */
const readersFor = memoize((_: Sheet) =>
  (['start', 'end'] as const).map((edge) => oncePerText((text) => readCell(text, edge))),
);

function writtenSpan(sheet: Sheet, source: SheetRow, columns: (number | null)[]): WrittenSpan {
  const [starts, ends] = readersFor(sheet).map((read, edge) => {
    const text = cellValue(source, columns[edge]);
    return text ? read(text).map((date) => ({ ...date, row: source.number })) : [];
  });
  return {
    start: starts[0] ?? (ends.length === 2 ? ends[0] : null),
    end: ends[ends.length - 1] ?? starts[1] ?? null,
  };
}

function questionText({ row, example, options }: DateQuestion): string {
  const parts = options.map(({ order }) => FIRST_PARTS[order]).join(' or ');
  return `Does ${quoted(example)} in row ${row} begin with ${parts}? Choose the order, or write dates like 2027-05-14.`;
}

const whereIs = ({ row, text }: WrittenDate) => `row ${row} has ${quoted(text)}`;

/** Gives the rows their dates and baselines, as written. */
export function readDates(
  sheet: Sheet,
  lines: Line[],
  roles: ColumnRoles,
  choices: ImportChoices,
  notes: ImportNote[],
): Pick<SheetReading, 'dateQuestion' | 'dateWithoutYear'> & { problem: string | null } {
  const spansIn = (...columns: (number | null)[]) =>
    lines.map(({ source }) => writtenSpan(sheet, source, columns));
  const spans = withSwapsUndone(spansIn(roles.start, roles.end), notes);
  const baselines = spansIn(roles.baselineStart, roles.baselineEnd);
  const dateQuestion = dateQuestionOf(spans.concat(baselines));
  const settledOrder = dateQuestion ? (choices.dateOrder ?? dateQuestion.evident) : 'dayFirst';
  const order = settledOrder ?? 'dayFirst';

  const dates = datesIn(spans);
  const readable = dates.filter(({ readings }) => readings[order] !== null);
  const firstWithYear = readable.find(({ hasYear }) => hasYear);
  const needsYear = firstWithYear ? undefined : readable.at(0);
  let neighbour = firstWithYear?.readings[order] ?? null;

  function withYear(day: Day, start: Day | null): Day | null {
    if (start !== null) return inYearOf(day, start, TYPO_DAYS);
    if (neighbour !== null) return inYearOf(day, neighbour);
    return inYear(day, choices.year ?? partsOf(choices.today).year);
  }

  function dayOf(row: DraftRow, date: WrittenDate | null, start: Day | null = null): Day | null {
    if (!date) return null;
    const written = date.readings[order];
    const day = written === null || date.hasYear ? written : withYear(written, start);
    if (day === null) {
      notes.push(notADateNote(row, date.text));
    } else if (!date.hasYear && !needsYear) {
      notes.push(
        noteOn(
          row,
          'assumed',
          `has ${quoted(date.text)}, which is taken to be in ${partsOf(day).year}`,
        ),
      );
    }
    return day;
  }

  lines.forEach(({ row }, position) => {
    row.start = dayOf(row, spans[position].start);
    row.end = dayOf(row, spans[position].end, row.start);
    neighbour = row.start ?? row.end ?? neighbour;
    const start = dayOf(row, baselines[position].start);
    const end = dayOf(row, baselines[position].end, start) ?? start;
    if (end !== null) row.baseline = { start: start ?? end, end };
  });

  function problemOf(): string | null {
    if (dateQuestion && !settledOrder) return questionText(dateQuestion);
    if (needsYear && choices.year === undefined) {
      return `The dates have no year: ${whereIs(needsYear)}. Choose the year, or write dates like 2027-05-14.`;
    }
    if (dates.length === 0 || !lines.every(({ row }) => isUndated(row))) return null;
    return `No date can be read: ${whereIs(dates[0])}. Write dates like 2027-05-14, or choose other columns.`;
  }
  return { dateQuestion, dateWithoutYear: needsYear?.text ?? null, problem: problemOf() };
}
