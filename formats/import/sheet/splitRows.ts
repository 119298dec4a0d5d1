import { parse } from 'papaparse';

import { looksLikeDate } from '@/formats/import/dates/dateCell';
import { HEADER_REACH } from '@/formats/import/sheet/header';
import { isKnownHeader } from '@/formats/import/sheet/headerWords';
import { checkTaskCount } from '@/formats/import/taskLimit';
import { PlanError } from '@/planning/planError';
import type { SheetRow } from '@/types/import.types';

/** The least likely to turn up inside a cell comes first, and wins a tie. */
const SEPARATORS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 20_000;

/** Papa Parse's own guess wants rows of equal length, which title rows and ragged rows defeat. */
function separatorOf(text: string): string {
  const sample = text.trimStart().slice(0, SAMPLE_LENGTH);
  const scores = SEPARATORS.map((delimiter) => {
    const { data } = parse<string[]>(sample, { delimiter, newline: '\n', preview: HEADER_REACH });
    const split = data.filter((cells) => cells.length > 1);
    return (
      split.length +
      split.flat().filter((cell) => looksLikeDate(cell) || isKnownHeader(cell)).length
    );
  });
  return SEPARATORS[scores.indexOf(Math.max(...scores))];
}

/** Pasted cells are quoted only when they must be, so one may begin with a quote of its own. */
function quotePastedCells(text: string): string {
  return text.replace(
    /(^|[\t\n])(?:"[^"]*(?:""[^"]*)*"(?=[\t\n]|$)|("[^\t\n"]*"[^\t\n]*))/g,
    (whole, before: string, bare?: string) =>
      bare ? `${before}"${bare.replace(/"/g, '""')}"` : whole,
  );
}

/** The rows that hold anything but spaces, ruled lines and Markdown fences. */
export function splitRows(written: string): SheetRow[] {
  const text = written.replace(/\r\n?/g, '\n').replace(/^\ufeff?"?sep=."?\n/i, '');
  const delimiter = separatorOf(text);
  const rows: SheetRow[] = [];
  let number = 0;
  parse<string[]>(delimiter === '\t' ? quotePastedCells(text) : text, {
    delimiter,
    newline: '\n',
    // The fast mode splits the whole text before the first row can be counted against the limit.
    fastMode: false,
    step({ data: cells, errors }) {
      number++;
      if (errors.length > 0) {
        throw new PlanError(
          `Row ${number} has a quotation mark that is not closed at the end of its cell. Remove it, or save the sheet again as CSV.`,
        );
      }
      if (cells.some((cell) => /[^\s:=`-]/.test(cell))) {
        // Between bars, spaces line the columns up and are no indent.
        rows.push({ number, cells: delimiter === '|' ? cells.map((cell) => cell.trim()) : cells });
      }
      checkTaskCount(rows.length - HEADER_REACH);
    },
  });
  return rows;
}
