import { draftRow } from '@/formats/import/draft/rows';
import { cellText, type Line } from '@/formats/import/sheet/cells';
import { keyOf } from '@/formats/import/sheet/directory';
import type { DraftRow, Sheet } from '@/types/import.types';

/** The rows, with a heading added for each name in the phase column. */
export function withPhaseHeadings(sheet: Sheet, lines: Line[], column: number | null): DraftRow[] {
  if (column === null) return lines.map(({ row }) => row);
  const rowsBySource = new Map(lines.map(({ source, row }) => [source, row]));
  const names = sheet.rows.map((source) => cellText(source, column));
  // A sheet names the phase either on each of its rows, or once for all the blanks below.
  const isMerged = !names.some((name, position) => name !== '' && name === names[position - 1]);

  const headings = new Map<string, DraftRow>();
  const rows: DraftRow[] = [];
  let heading: DraftRow | null = null;
  let runsDown = false;
  sheet.rows.forEach((source, position) => {
    const name = names[position];
    const row = rowsBySource.get(source);
    // The outline has placed such a row already, or the row is that phase itself.
    if (row?.parent || (row?.isHeading && row.name === name)) {
      rows.push(row);
      return;
    }
    const key = keyOf(name);
    if (name && !headings.has(key)) {
      const added = { ...draftRow(source.number, name), isHeading: true };
      headings.set(key, added);
      rows.push(added);
    }
    if (name || !runsDown) heading = headings.get(key) ?? null;
    if (name) runsDown = isMerged || !row;
    if (!row) return;
    if (!row.isHeading) row.parent ??= heading;
    rows.push(row);
  });
  return rows;
}
