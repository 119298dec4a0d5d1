import { cellValue } from '@/formats/import/sheet/cells';
import type { SheetRow } from '@/types/import.types';

/** The fewest spaces that make a level. A tab, and each level of a cell's format, count as many. */
const STEP = 2;
/** A row is looked at once for each lesser indent above it, so this bounds the work. */
const WIDEST_INDENT = 240;

export const leadingSpaces = (text: string) => text.replace(/\t/g, ' '.repeat(STEP)).search(/\S/);

/** In spaces. */
export function typedIndent(source: SheetRow, column: number): number {
  if (!cellValue(source, column)) return 0;
  const spaces = leadingSpaces(source.cells[column]);
  return Math.min(spaces + STEP * (source.looks?.[column]?.indent ?? 0), WIDEST_INDENT);
}

/** Each indent as it was meant. One that is a space away from a commoner one is a typo for it. */
export function meantIndents(typed: number[]): number[] {
  const counts = new Map<number, number>();
  for (const indent of typed) counts.set(indent, (counts.get(indent) ?? 0) + 1);
  const commonestFirst = [...counts.keys()].sort(
    (a, b) => counts.get(b)! - counts.get(a)! || a - b,
  );
  const meant = new Set([0]);
  for (const indent of commonestFirst) {
    if (!meant.has(indent - 1) && !meant.has(indent + 1)) meant.add(indent);
  }
  return typed.map(
    (spaces) => [spaces, spaces - 1].find((indent) => meant.has(indent)) ?? spaces + 1,
  );
}

/** Whether every step inwards is the same, and every step outwards is a whole number of them. */
export function areEven(typed: number[]): boolean {
  const changes = typed.slice(1).map((indent, above) => indent - typed[above]);
  const step = Math.max(STEP, changes.find((change) => change > 0) ?? 0);
  return changes.every((change) => change <= step && change % step === 0);
}
