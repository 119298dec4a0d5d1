import { cellText, type Line } from '@/formats/import/sheet/cells';
import { keyOf } from '@/formats/import/sheet/directory';
import type { ColumnRoles, ImportNote } from '@/types/import.types';

/**
 * What each row is called in the predecessors column. Without a column of ids that is its outline
 * number, its place among the tasks or its row in the sheet, whichever the numbers there fit.
 */
export function idsForLinks(
  lines: Line[],
  cells: string[],
  roles: ColumnRoles,
  notes: ImportNote[],
): string[] {
  if (roles.id !== null) return lines.map(({ source }) => cellText(source, roles.id));
  const names = new Set(lines.map(({ row }) => keyOf(row.name)));
  const outline = lines.map(({ source }) => cellText(source, roles.outline));
  // With a decimal comma, outline number 1,2 must not be taken for tasks 1 and 2.
  if (outline.some((number) => number.includes(','))) return outline;
  const references = cells.flatMap((cell, place) =>
    cell.split(/[,;\n]/).flatMap((piece) => {
      const number = /^\s*#?(\d[\d.]*)/.exec(piece)?.[1];
      return number && !names.has(keyOf(piece)) ? { place, key: keyOf(number) } : [];
    }),
  );

  function countFitting(ids: string[], fits: (found: number, asker: number) => boolean): number {
    const places = new Map(ids.map((id, place) => [keyOf(id), place]));
    return references.filter(({ key, place }) => places.has(key) && fits(places.get(key)!, place))
      .length;
  }
  const isDotted = roles.outline !== null && references.some(({ key }) => key.includes('.'));
  const holdsLevels = new Set(outline).size * 2 <= outline.length && references.length > 0;
  const pointsUp = countFitting(outline, (found, asker) => found < asker) === references.length;
  if (isDotted || (pointsUp && !holdsLevels)) return outline;

  // Microsoft Project numbers its summary row 0.
  const byPlace = lines.map((_, place) => String(outline[0] === '0' ? place : place + 1));
  const byRow = lines.map(({ source }) => String(source.number));
  const isOther = (found: number, asker: number) => found !== asker;
  const usesRows = countFitting(byRow, isOther) > countFitting(byPlace, isOther);
  const meaning = usesRows ? 'are read as rows of the sheet' : 'count the tasks from the top';
  notes.push({
    row: null,
    kind: 'assumed',
    message: `With no ID column, predecessor numbers ${meaning}.`,
  });
  return usesRows ? byRow : byPlace;
}
