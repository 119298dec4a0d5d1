import { TEXT_LIMITS } from '@/constants/limits';
import { noteOn } from '@/formats/import/draft/rows';
import { shorten } from '@/formats/import/text';
import { orderAt } from '@/planning/outline/ordering';
import { blankPhase } from '@/planning/records';
import type { DraftRow, ImportNote } from '@/types/import.types';
import type { Phase } from '@/types/records.types';

export interface Outline {
  rows: DraftRow[];
  /** The rows that are not groups. */
  tasks: DraftRow[];
  groups: Set<DraftRow>;
  /** As the rows give them, less any that would nest without end. */
  parents: Map<DraftRow, DraftRow>;
  ids: Map<DraftRow, string>;
}

const DEEPEST_LEVEL = 30;
const PATH_MARK = ' › ';

export function outlineOf(rows: DraftRow[], notes: ImportNote[]): Outline {
  const parents = new Map<DraftRow, DraftRow>();
  const ids = new Map<DraftRow, string>();
  for (const row of rows) {
    ids.set(row, `row-${ids.size}`);
    if (row.parent) parents.set(row, row.parent);
  }
  for (const row of rows) {
    let above = parents.get(row);
    for (let level = 0; above && level < DEEPEST_LEVEL; level++) above = parents.get(above);
    if (!above) continue;
    parents.delete(row);
    notes.push(
      noteOn(row, 'leftOut', 'is nested in a circle or too deeply, so it leaves its group'),
    );
  }
  const groups = new Set([...parents.values(), ...rows.filter((row) => row.isHeading)]);
  return { rows, tasks: rows.filter((row) => !groups.has(row)), groups, parents, ids };
}

/** A lone group that holds all the other groups stands for the project itself. */
export function projectRowOf({ rows, groups, parents }: Outline): DraftRow | null {
  const roots = rows.filter((row) => !parents.has(row));
  return roots.length === 1 && groups.size > 1 ? roots[0] : null;
}

/** A path that is too long loses its beginning, since its end is what tells phases apart. */
function shortenPath(path: string[]): string {
  for (let dropped = 1; dropped < path.length; dropped++) {
    const name = ['…', ...path.slice(dropped)].join(PATH_MARK);
    if (name.length <= TEXT_LIMITS.phaseName) return name;
  }
  return shorten(path[path.length - 1], TEXT_LIMITS.phaseName);
}

/** A group that holds only other groups lives on in their names. */
export function phasesOf(outline: Outline, notes: ImportNote[]): Phase[] {
  const { rows, tasks, groups, parents, ids } = outline;
  const projectRow = projectRowOf(outline);
  const withTasks = new Set(tasks.map((task) => parents.get(task)));
  const withAnything = new Set(parents.values());

  return rows
    .filter((row) => withTasks.has(row) || (groups.has(row) && !withAnything.has(row)))
    .map((row, place) => {
      const path = [row.name];
      for (
        let above = parents.get(row);
        above && above !== projectRow;
        above = parents.get(above)
      ) {
        path.unshift(shorten(above.name, TEXT_LIMITS.phaseName));
      }
      let name = path.join(PATH_MARK);
      if (name.length > TEXT_LIMITS.phaseName) {
        name = shortenPath(path);
        notes.push(
          noteOn(row, 'shortened', `has its phase name cut to ${TEXT_LIMITS.phaseName} characters`),
        );
      }
      return blankPhase({ id: ids.get(row)!, name, order: orderAt(place) });
    });
}
