import { noteOn } from '@/formats/import/draft/rows';
import { cellValue, oncePerText, type Line } from '@/formats/import/sheet/cells';
import { isNo, isYes } from '@/formats/import/sheet/marks';
import { folded, quoted } from '@/formats/import/text';
import type { ImportNote } from '@/types/import.types';

const FINISHED =
  /^\W*(done|completed?|finished|closed|resolved|erledigt|fertig|terminee?|fait|hecho|completad[oa]|concluid[oa])\W*$/;
const UNFINISHED =
  /^\W*(not started|to ?do|open|new|backlog|plann(ed|ing)|pending|in progress|doing|started|blocked|on hold)$/;

export function isStatus(cell: string): boolean {
  return FINISHED.test(folded(cell)) || UNFINISHED.test(folded(cell));
}

function numberIn(text: string): number | null {
  return /^(\d+([.,]\d+)?|[.,]\d+)(e[+-]?\d+)?$/.test(text) ? Number(text.replace(',', '.')) : null;
}

function percentIn(text: string, scale: number): number | null {
  if (text.includes('%')) return numberIn(text.replace('%', '').trim());
  const number = numberIn(text);
  if (number !== null) return number * scale;
  if (isYes(text) || FINISHED.test(text)) return 100;
  return text === '' || isNo(text) || UNFINISHED.test(text) ? 0 : null;
}

/** Bare numbers are fractions when none of them is over 1, and percentages otherwise. */
export function readProgress(lines: Line[], column: number | null, notes: ImportNote[]): void {
  if (column === null) return;
  const texts = lines.map(({ source }) => cellValue(source, column));
  const numbers = [...new Set(texts)].flatMap((text) => numberIn(folded(text)) ?? []);
  const isFraction = (number: number) => number > 0 && number < 1;
  const scale = numbers.every((number) => number <= 1) ? 100 : 1;
  if (scale === 100 && numbers.includes(1) && !numbers.some(isFraction)) {
    notes.push({
      row: null,
      kind: 'assumed',
      message: 'A progress of 1 is read as done, not as 1%.',
    });
  }

  const percents = texts.map(oncePerText((text) => percentIn(folded(text), scale)));
  lines.forEach(({ row }, position) => {
    const percent = percents[position];
    if (percent === null || percent > 100) {
      notes.push(
        noteOn(row, 'unreadable', `has ${quoted(texts[position])} as its progress, so it is at 0%`),
      );
      return;
    }
    if (scale === 1 && isFraction(percent)) {
      notes.push(
        noteOn(
          row,
          'assumed',
          `has ${quoted(texts[position])} read as a percentage, like the other rows`,
        ),
      );
    }
    row.progress = percent;
  });
}
