import { noteOn } from '@/formats/import/draft/rows';
import type { Line } from '@/formats/import/sheet/cells';
import { folded, quoted } from '@/formats/import/text';
import type { DraftRow, ImportNote } from '@/types/import.types';

/** "#3", "03", "3." and "3.0" are the same id, and names match in any letter case. */
export function keyOf(text: string): string {
  const key = folded(text);
  return /^#?0{0,9}(\d+)(?:\.0*)?$/.exec(key)?.[1] ?? key.replace(/\.$/, '');
}

/** Notion follows each name with the address of its page, and scripts write lists as ['A', 'B']. */
export function bareReferences(cell: string): string {
  if (/^\[(['"\d].*)?\]$/.test(cell)) return cell.slice(1, -1).replace(/['"]/g, '');
  return cell.replace(/ \((?:https?:\S*|\S*\.md)\)/g, '');
}

/**
 * Finds rows by id or by name. Go through the rows in turn and call `markPassed` after each, so
 * that a name which several rows share finds the one that was passed last.
 */
export function createDirectory(lines: Line[], ids: string[], notes: ImportNote[]) {
  const indexes = [ids, lines.map(({ row }) => row.name)].map((texts) => {
    const keys = texts.map(keyOf);
    const rows = new Map<string, DraftRow>();
    const repeated = new Set<string>();
    keys.forEach((key, position) => {
      if (rows.has(key)) repeated.add(key);
      else if (key) rows.set(key, lines[position].row);
    });
    return { keys, rows, repeated };
  });

  return {
    find(text: string, asker: DraftRow): DraftRow | null {
      const key = keyOf(text);
      for (const { rows, repeated } of indexes) {
        const row = rows.get(key);
        if (!row) continue;
        if (repeated.has(key)) {
          notes.push(
            noteOn(
              asker,
              'assumed',
              `refers to ${quoted(text)}, which several rows match, so row ${row.number} is taken`,
            ),
          );
        }
        return row;
      }
      return null;
    },
    markPassed(position: number): void {
      for (const { keys, rows, repeated } of indexes) {
        if (repeated.has(keys[position])) rows.set(keys[position], lines[position].row);
      }
    },
  };
}
