import { draftRow } from '@/formats/import/draft/rows';
import { cellText, type Line } from '@/formats/import/sheet/cells';
import { keyOf } from '@/formats/import/sheet/directory';
import type { DraftRow, Sheet } from '@/types/import.types';

/** The rows, with a heading added for each name in the phase column. */
export function withPhaseHeadings(sheet: Sheet, lines: Line[], column: number | null): DraftRow[] {
  if (column === null) return lines.map(({ row }) => row);
  const rowsBySource = new Map(lines.map(({ source, row }) => [source, row]));
  const names = sheet.rows.map((source) => cellText(source, column));
  const filled = names.filter((name) => name !== '');
  // Merged cells are saved with the name in their first row only.
  const isMerged = new Set(filled).size === filled.length;

  const headings = new Map<string, DraftRow>();
  const rows: DraftRow[] = [];
  let heading: DraftRow | null = null;
  let runsDown = false;
  sheet.rows.forEach((source, place) => {
    const name = names[place];
    const key = keyOf(name);
    if (name && !headings.has(key)) {
      const added = { ...draftRow(source.number, name), isHeading: true };
      headings.set(key, added);
      rows.push(added);
    }
    if (name || !runsDown) heading = headings.get(key) ?? null;
    const row = rowsBySource.get(source);
    if (name) runsDown = isMerged || !row;
    if (!row) return;
    if (!row.isHeading) row.parent ??= heading;
    rows.push(row);
  });
  return rows;
}
