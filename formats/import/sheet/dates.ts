import { readDateCell } from '@/formats/import/dates/dateCell';
import {
  settleDateOrder,
  type WrittenDate,
  type WrittenSpan,
} from '@/formats/import/dates/dateOrder';
import { NO_YEAR, inAnyOrder } from '@/formats/import/dates/readDate';
import { isUndated, noteOn } from '@/formats/import/draft/rows';
import { cellValue, oncePerText, type Line } from '@/formats/import/sheet/cells';
import { quoted } from '@/formats/import/text';
import type {
  ColumnRoles,
  DateOrder,
  DateQuestion,
  DraftRow,
  ImportNote,
  Sheet,
  SheetRow,
} from '@/types/import.types';
import { memoize } from '@/utils/memoize';

const FIRST_PARTS = { dayFirst: 'the day', monthFirst: 'the month', yearFirst: 'the year' };

/** Kept with the sheet, so that a change of choice reads no date twice. */
const readerFor = memoize((_: Sheet) => oncePerText(readDateCell));

function writtenSpan(sheet: Sheet, source: SheetRow, roles: ColumnRoles): WrittenSpan {
  function datesIn(column: number | null): WrittenDate[] {
    const text = cellValue(source, column);
    if (!text) return [];
    const found = readerFor(sheet)(text);
    return (found.length > 0 ? found : [inAnyOrder(null)]).map((readings) => ({
      row: source.number,
      text,
      readings,
    }));
  }
  const starts = datesIn(roles.start);
  const ends = datesIn(roles.end);
  return {
    start: starts[0] ?? (ends.length === 2 ? ends[0] : null),
    end: ends[ends.length - 1] ?? starts[1] ?? null,
  };
}

function questionText({ row, example, options }: DateQuestion): string {
  const parts = options.map(({ order }) => FIRST_PARTS[order]).join(' or ');
  return `Does ${quoted(example)} in row ${row} begin with ${parts}? Choose the order, or write dates like 2027-05-14.`;
}

function unreadableText({ row, text, readings }: WrittenDate): string {
  const cause = readings === NO_YEAR ? 'The dates have no year' : 'No date can be read';
  return `${cause}: row ${row} has ${quoted(text)}. Write dates like 2027-05-14, or choose other columns.`;
}

/** Gives the rows their dates, as written. */
export function readDates(
  sheet: Sheet,
  lines: Line[],
  roles: ColumnRoles,
  answer: DateOrder | undefined,
  notes: ImportNote[],
): { dateQuestion: DateQuestion | null; problem: string | null } {
  const spans = lines.map(({ source }) => writtenSpan(sheet, source, roles));
  const { order, question } = settleDateOrder(spans, answer);
  const unreadable: WrittenDate[] = [];

  function dayOf(row: DraftRow, date: WrittenDate | null) {
    if (date?.readings[order] === null) {
      unreadable.push(date);
      const fault = date.readings === NO_YEAR ? 'has no year' : 'is not a date';
      notes.push(noteOn(row, 'unreadable', `has ${quoted(date.text)}, which ${fault}`));
    }
    return date?.readings[order] ?? null;
  }
  lines.forEach(({ row }, place) => {
    row.start = dayOf(row, spans[place].start);
    row.end = dayOf(row, spans[place].end);
  });

  if (question) {
    return { dateQuestion: question, problem: order === answer ? null : questionText(question) };
  }
  const isHopeless = unreadable.length > 0 && lines.every(({ row }) => isUndated(row));
  return { dateQuestion: null, problem: isHopeless ? unreadableText(unreadable[0]) : null };
}
