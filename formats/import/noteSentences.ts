import type { ImportNote } from '@/types/import.types';

/** Similar notes on more rows than this are merged into one sentence. */
const MOST_SPELLED_OUT = 2;
const MOST_RUNS = 12;

/** Such as "4–9, 12, 15–40". Takes them in ascending order. */
function rowNumbersText(rows: number[]): string {
  const runs: number[][] = [];
  for (const row of rows) {
    const run = runs.at(-1);
    if (run?.at(-1) === row - 1) run.push(row);
    else runs.push([row]);
  }
  const shown = runs
    .slice(0, MOST_RUNS)
    .map((run) => (run.length > 1 ? `${run[0]}–${run.at(-1)}` : run[0]))
    .join(', ');
  const rest = runs.slice(MOST_RUNS).flat().length;
  return rest > 0 ? `${shown} and ${rest} more` : shown;
}

function sentenceOf({ row, message }: ImportNote): string {
  return row === null ? message : `Row ${row}: ${message}`;
}

/** Notes that differ only in what they quote are said once, so that they do not bury the others. */
export function noteSentences(notes: ImportNote[]): string[] {
  const alike = new Map<string, ImportNote[]>();
  for (const note of notes) {
    const wording = note.message.replace(/“[^”]*”/g, '');
    if (!alike.has(wording)) alike.set(wording, []);
    alike.get(wording)!.push(note);
  }
  return [...alike.values()].flatMap((group) => {
    const rows = [...new Set(group.flatMap(({ row }) => row ?? []))];
    if (rows.length <= MOST_SPELLED_OUT) return group.map(sentenceOf);
    return `${sentenceOf(group[0])} Likewise rows ${rowNumbersText(rows.slice(1))}.`;
  });
}
