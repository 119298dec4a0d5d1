import { writtenSpan } from '@/formats/import/draft/placing';
import { noteOn } from '@/formats/import/draft/rows';
import { shareOf } from '@/formats/import/sheet/candidates';
import type { Line } from '@/formats/import/sheet/cells';
import { isScheduled } from '@/formats/import/sheet/headings';
import { areEven, meantIndents, typedIndent } from '@/formats/import/sheet/indentWidths';
import { overallSpan } from '@/planning/dates/days';
import type { Span, WorkCalendar } from '@/types/calendar.types';
import type { DraftRow, ImportNote } from '@/types/import.types';

// Reads the outline from the indents of the names. People miscount spaces, so a deeper indent alone
// does not turn the row above it into a phase.

interface IndentedLine extends Line {
  /** The indent that was meant, in spaces. */
  indent: number;
  hasSpaces: boolean;
  span: Span | null;
  isPhase: boolean;
}

const TAKEN_FOR_PHASE =
  'is taken for a phase, but the deeper indent under it may be a typo. If it is a task, line the rows under it up with it';
const TAKEN_FOR_TASK =
  'stays a task, since the deeper indent under it looks like a typo. If it is a phase, indent all rows evenly and clear its dates and duration';

function liesApart(a: DraftRow, b: DraftRow): boolean {
  return (
    (a.start ?? -Infinity) > (b.end ?? Infinity) || (b.start ?? -Infinity) > (a.end ?? Infinity)
  );
}

/** What either row leaves unsaid does not count against it. */
function fitsWithin(inner: IndentedLine, { row, span }: IndentedLine): boolean {
  if (!inner.span || !span) return (inner.row.duration ?? 0) <= (row.duration ?? Infinity);
  const { start, end } = row.duration === null ? row : span;
  return inner.span.start >= (start ?? -Infinity) && inner.span.end <= (end ?? Infinity);
}

/** Whether the rows below give the row the very dates or duration that it has, if it has any. */
function sumsUp(line: IndentedLine, below: IndentedLine[]): boolean {
  const { row, span } = line;
  if (!isScheduled(line)) return below.some(isScheduled);
  if (!span) return row.duration === below.reduce((sum, each) => sum + (each.row.duration ?? 0), 0);
  const whole = overallSpan(below.flatMap((each) => each.span ?? []));
  return whole?.start === span.start && whole.end === span.end;
}

function linesUnder(lines: IndentedLine[], position: number): IndentedLine[] {
  const { row, indent } = lines[position];
  let end = position + 1;
  while (end < lines.length && lines[end].indent > indent) end++;
  return lines.slice(position + 1, end).filter((line) => !liesApart(line.row, row));
}

/** The indents at which some row is a phase beyond doubt. */
function evidentPhaseIndents(lines: IndentedLine[]): Set<number> {
  const phases = lines.filter((line, position) => {
    const below = linesUnder(lines, position);
    if (line.indent === 0) return below.length > (isScheduled(line) ? 1 : 0);
    return below.length > 1 && sumsUp(line, below);
  });
  return new Set(phases.map(({ indent }) => indent));
}

/** A row with deeper rows under it is a phase if two of three signs say so. */
function markPhases(lines: IndentedLine[], typed: number[], notes: ImportNote[]): void {
  const phaseIndents = evidentPhaseIndents(lines);
  const isEven = areEven(typed);

  // From the bottom, so that the rows under each one have been judged already.
  for (let position = lines.length - 2; position >= 0; position--) {
    const [line, next] = [lines[position], lines[position + 1]];
    line.isPhase = next.indent > line.indent;
    // Tabs and a cell's format are not miscounted as spaces are.
    if (!line.isPhase || !(line.hasSpaces || next.hasSpaces)) continue;

    const below = linesUnder(lines, position);
    const isSum = sumsUp(
      line,
      below.filter(({ isPhase }) => !isPhase),
    );
    const hasPeers = phaseIndents.has(line.indent) || (line.indent === 0 && (isEven || isSum));
    // One space short of the next row, it may as well be that row's sibling.
    const isBetweenLevels = typed[position] + 1 === next.indent;

    const holdsSeveral = below.length > 1;
    const hasRoom = shareOf(below, (each) => fitsWithin(each, line)) > 0.5;
    const standsLikePhase = hasPeers || (isEven && (holdsSeveral || isSum));
    const signs = [holdsSeveral, hasRoom, standsLikePhase].filter(Boolean).length;
    line.isPhase = signs >= 2 && (hasRoom || !isBetweenLevels);

    if (line.isPhase) {
      const isSure = (isEven || isSum || typed[position] === 0) && (hasPeers || !isScheduled(line));
      if (!isSure) notes.push(noteOn(line.row, 'assumed', TAKEN_FOR_PHASE));
    } else {
      if (isBetweenLevels) line.indent = next.indent;
      if (below.length > 0 && signs > 0) notes.push(noteOn(line.row, 'assumed', TAKEN_FOR_TASK));
    }
  }
}

/** Each line's parent, and a note on each row that could also be read the other way. */
export function readIndents(written: Line[], nameColumn: number, calendar: WorkCalendar) {
  const typed = written.map(({ source }) => typedIndent(source, nameColumn));
  const meant = meantIndents(typed);
  const lines = written.map(({ source, row }, position) => ({
    source,
    row,
    indent: meant[position],
    hasSpaces: /^\t*[^\S\t]/.test(source.cells[nameColumn] ?? ''),
    span: writtenSpan(row, calendar),
    isPhase: false,
  }));
  const notes: ImportNote[] = [];
  markPhases(lines, typed, notes);

  const open: IndentedLine[] = [];
  const parents = lines.map((line) => {
    while (open.length > 0 && open[open.length - 1].indent >= line.indent) open.pop();
    const parent = open.findLast(({ row }) => !liesApart(line.row, row));
    if (line.isPhase) open.push(line);
    return parent?.row ?? null;
  });
  return { parents, notes };
}
