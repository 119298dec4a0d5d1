import { isUndated, noteOn } from '@/formats/import/draft/rows';
import { shareOf } from '@/formats/import/sheet/candidates';
import { filledCells, isPlaceholder, type Line } from '@/formats/import/sheet/cells';
import type { DraftRow, ImportNote } from '@/types/import.types';

// Finds the headings in a sheet that has no column for them: bold rows, and rows with only a name.

export const isScheduled = ({ row }: Line) => !isUndated(row) || row.duration !== null;

/** Formulas fill the rest of a heading's row with zeros and dashes. */
export function hasOnlyName(line: Line): boolean {
  const saysSomething = (cell: string) => !/^0%?$/.test(cell) && !isPlaceholder(cell.trim());
  return !isScheduled(line) && filledCells(line.source).filter(saysSomething).length <= 1;
}

/** A task may be bold only because it matters, so one with dates must span the rows under it. */
function couldHold({ start, end, isMilestone }: DraftRow, below: Line[]): boolean {
  const liesWithin = ({ row }: Line) =>
    (row.start ?? Infinity) >= (start ?? end ?? -Infinity) &&
    (row.end ?? row.start ?? -Infinity) <= (end ?? start ?? Infinity);
  return !isMilestone && (start === null) === (end === null) && shareOf(below, liesWithin) > 0.5;
}

function markHeading({ row }: Line, reason: string, notes: ImportNote[]): void {
  row.isHeading = true;
  notes.push(noteOn(row, 'assumed', `${reason}, so it is the phase of the rows below it`));
}

/** For each bold line, the plain ones that follow it. */
function boldSections(lines: Line[], nameColumn: number): Map<Line, Line[]> {
  const sections = new Map<Line, Line[]>();
  let below: Line[] = [];
  for (const line of lines) {
    if (line.source.looks?.[nameColumn]?.isBold) sections.set(line, (below = []));
    else if (line.row.isHeading) below = [];
    else below.push(line);
  }
  return sections;
}

/** Puts the rows that have no parent yet under the heading above them. */
export function nestUnderHeadings(lines: Line[], nameColumn: number, notes: ImportNote[]): void {
  const parents = new Set(lines.map(({ row }) => row.parent));
  const topLines = lines.filter(({ row }) => !row.parent && !row.leftOutBecause);
  const hasBanners = lines.some(({ row }) => row.isHeading);

  // Where phases are shown in another way, a row with only a name is a task without dates.
  if (!hasBanners && !lines.some((line) => parents.has(line.row) && !isScheduled(line))) {
    topLines.forEach((line, position) => {
      const next = topLines[position + 1];
      if (hasOnlyName(line) && next && isScheduled(next)) {
        markHeading(line, 'has only a name', notes);
      }
    });
  }
  for (const [line, below] of boldSections(topLines, nameColumn)) {
    if (line.row.isHeading) continue;
    // A bold row with its own indented rows ends the section before it, but not a banner's.
    if (parents.has(line.row)) line.row.isHeading = !hasBanners;
    else if (couldHold(line.row, below)) markHeading(line, 'is bold', notes);
  }

  let heading: DraftRow | null = null;
  for (const { row } of topLines) {
    if (row.isHeading) heading = parents.has(row) ? null : row;
    else row.parent = heading;
  }
}
