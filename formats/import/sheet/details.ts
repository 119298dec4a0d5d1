import { parse } from 'papaparse';

import { withoutFormulaGuard } from '@/formats/export/formulaGuard';
import { readColour } from '@/formats/import/colours';
import { readDate } from '@/formats/import/dates/readDate';
import { noteOn } from '@/formats/import/draft/rows';
import { cellValue, oncePerText, type Line } from '@/formats/import/sheet/cells';
import { isMilestoneMark, isPhaseMark, isYes } from '@/formats/import/sheet/marks';
import { quoted } from '@/formats/import/text';
import { ALLOWED_DAYS } from '@/planning/dates/days';
import type { Day } from '@/types/calendar.types';
import type { ColumnRoles, ImportNote } from '@/types/import.types';

/** Microsoft Project follows a name with that person's share, as in "Jo[50%]". */
const SHARE = /\[[\d.,]+ ?%\]/g;
/** "Smith, J." and "R&D" are one name each. */
const BETWEEN_PEOPLE = /,(?! ?[A-Z]\.(?:$|[,;]))|&(?![A-Z]\b)|[;/\n、，]| and | \+ /;

export function peopleIn(cell: string): string[] {
  return cell
    .replace(SHARE, '')
    .split(BETWEEN_PEOPLE)
    .map((name) => name.trim())
    .filter(Boolean);
}

/** Spanwise parts names with commas alone, and quotes a name that holds one. */
function peopleAsExported(cell: string): string[] {
  return parse<string[]>(cell, { delimiter: ', ' }).data.flat();
}

export function isoDaysIn(cell: string): Day[] {
  const days = (cell.match(/\d{4}-\d\d-\d\d/g) ?? []).flatMap(
    (text) => readDate(text)?.dayFirst ?? [],
  );
  return days.filter((day) => ALLOWED_DAYS.start <= day && day <= ALLOWED_DAYS.end);
}

/** No other tool writes this column. */
export function isOwnSheet(roles: ColumnRoles): boolean {
  return roles.runsOnDaysOff !== null;
}

/** Gives the rows what each cell says by itself: notes, people, a colour and marks. */
export function readDetails(lines: Line[], roles: ColumnRoles, notes: ImportNote[]): void {
  const isMilestone = oncePerText(isMilestoneMark);
  const isMarked = oncePerText(isYes);
  const colourOf = oncePerText(readColour);
  const readPeople = isOwnSheet(roles) ? peopleAsExported : peopleIn;
  for (const { source, row } of lines) {
    const withLineBreaks = (column: number | null) =>
      withoutFormulaGuard(column === null ? '' : (source.cells[column] ?? ''));
    const text = withLineBreaks(roles.notes);
    const kind = cellValue(source, roles.milestone);
    const colour = cellValue(source, roles.colour);
    row.notes = isOwnSheet(roles) ? text : text.trim();
    row.isMilestone = isMilestone(kind);
    row.isHeading ||= isPhaseMark(kind);
    row.isFixed = isMarked(cellValue(source, roles.fixed));
    row.runsOnDaysOff = isMarked(cellValue(source, roles.runsOnDaysOff));
    if (cellValue(source, roles.people)) row.people = readPeople(withLineBreaks(roles.people));
    row.colour = colourOf(colour);
    if (colour && !row.colour) {
      notes.push(
        noteOn(row, 'unreadable', `has ${quoted(colour)}, which is not one of the colours`),
      );
    }
  }
}
