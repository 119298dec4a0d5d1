import { noteOn } from '@/formats/import/draft/rows';
import type { DraftRow, ImportChoices, ImportNote } from '@/types/import.types';

export interface Outline {
  rows: DraftRow[];
  /** The rows that are not groups. */
  tasks: DraftRow[];
  groups: Set<DraftRow>;
  /** Each row's parent, unless that would nest it in a circle or too deeply. */
  parents: Map<DraftRow, DraftRow>;
  ids: Map<DraftRow, string>;
}

const DEEPEST_LEVEL = 30;

function outlineWith(rows: DraftRow[], parents: Outline['parents']): Outline {
  const groups = new Set([...parents.values(), ...rows.filter((row) => row.isHeading)]);
  const ids = new Map(rows.map((row, position) => [row, `row-${position}`]));
  return { rows, tasks: rows.filter((row) => !groups.has(row)), groups, parents, ids };
}

export function outlineOf(rows: DraftRow[], notes: ImportNote[]): Outline {
  const parents = new Map<DraftRow, DraftRow>();
  for (const row of rows) if (row.parent) parents.set(row, row.parent);
  for (const row of rows) {
    let above = parents.get(row);
    for (let level = 0; above && level < DEEPEST_LEVEL; level++) above = parents.get(above);
    if (!above) continue;
    parents.delete(row);
    notes.push(
      noteOn(row, 'leftOut', 'is nested in a circle or too deeply, so it leaves its group'),
    );
  }
  return outlineWith(rows, parents);
}

/** The nearest first. */
export function groupsAround({ parents }: Outline, row: DraftRow): DraftRow[] {
  const groups: DraftRow[] = [];
  for (let group = parents.get(row); group; group = parents.get(group)) groups.push(group);
  return groups;
}

/** The tasks, and the groups that hold nothing. */
export function leavesOf({ rows, parents }: Outline): DraftRow[] {
  const holders = new Set(parents.values());
  return rows.filter((row) => !holders.has(row));
}

/** Without the tasks that are switched off, and the groups that held nothing else. */
export function includedPart(whole: Outline, choices: ImportChoices, notes: ImportNote[]): Outline {
  const included = new Set<DraftRow>();
  for (const row of leavesOf(whole)) {
    if (choices.rows?.[row.number] ?? !row.leftOutBecause) {
      included.add(row);
      for (const group of groupsAround(whole, row)) included.add(group);
    } else if (row.leftOutBecause) {
      notes.push(noteOn(row, 'leftOut', `${row.leftOutBecause}, so it is left out`));
    }
  }
  if (included.size === whole.rows.length) return whole;
  return outlineWith(
    whole.rows.filter((row) => included.has(row)),
    new Map([...whole.parents].filter(([row]) => included.has(row))),
  );
}

/** A lone group that holds all the other groups has the name of the project itself. */
export function projectRowOf({ rows, groups, parents }: Outline): DraftRow | null {
  const roots = rows.filter((row) => !parents.has(row));
  return roots.length === 1 && groups.size > 1 ? roots[0] : null;
}
