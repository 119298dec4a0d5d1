import { PLAN_LIMITS } from '@/constants/limits';
import type { Outline } from '@/formats/import/draft/outline';
import { noteOn } from '@/formats/import/draft/rows';
import { quoted } from '@/formats/import/text';
import { earliestStart } from '@/planning/dependencies/gaps';
import { withoutRepeats } from '@/planning/dependencies/loops';
import { blankDependency } from '@/planning/records';
import type { Span, WorkCalendar } from '@/types/calendar.types';
import type { DraftLink, DraftRow, ImportNote } from '@/types/import.types';
import type { Dependency } from '@/types/records.types';
import { countText } from '@/utils/countText';

type Spans = Map<DraftRow, Span>;

export const BROKEN_BY_DATES = 'its dates are too early for it';
const OTHER_TYPES = { SS: 'start-to-start', FF: 'finish-to-finish', SF: 'start-to-finish' };
/** Links on groups multiply, so all together they get this many for each row, and some to spare. */
const GROUP_LINKS = { perRow: 4, spare: 2000 };

/** Why a link cannot come along, or null when it can. */
export function faultOf(
  link: DraftLink,
  looping: Set<DraftLink>,
  spans: Spans,
  calendar: WorkCalendar,
): string | null {
  if (link.type !== 'FS') return `it is ${OTHER_TYPES[link.type]}`;
  if (looping.has(link)) return 'it would create a loop';
  if (link.lagDays > PLAN_LIMITS.lagDays) {
    return `its lag is over ${countText(PLAN_LIMITS.lagDays, 'day')}`;
  }
  const from = spans.get(link.from);
  const to = spans.get(link.to);
  if (!from || !to) return 'the group has no tasks';
  return earliestStart(calendar, from.end, Math.max(0, link.lagDays)) > to.start
    ? BROKEN_BY_DATES
    : null;
}

/** For each group, the tasks that start on its first day or end on its last. */
function tasksAtEdge({ tasks, parents }: Outline, spans: Spans, edge: keyof Span) {
  const found = new Map<DraftRow, DraftRow[]>();
  for (const task of tasks) {
    const day = spans.get(task)![edge];
    let group = parents.get(task);
    while (group && spans.get(group)![edge] === day) {
      if (!found.has(group)) found.set(group, []);
      found.get(group)!.push(task);
      group = parents.get(group);
    }
  }
  return found;
}

/** Takes links that hold. One on a group goes from its last tasks, or to its first. */
export function dependenciesOf(
  links: DraftLink[],
  outline: Outline,
  spans: Spans,
  notes: ImportNote[],
): Dependency[] {
  const firstTasks = tasksAtEdge(outline, spans, 'start');
  const lastTasks = tasksAtEdge(outline, spans, 'end');
  const dependencies: Dependency[] = [];
  let room = outline.rows.length * GROUP_LINKS.perRow + GROUP_LINKS.spare;

  function add(from: DraftRow, to: DraftRow, lagDays: number) {
    const id = `link-${dependencies.length}`;
    dependencies.push(
      blankDependency(id, outline.ids.get(from)!, outline.ids.get(to)!, Math.max(0, lagDays)),
    );
  }

  // Of two links between the same tasks the first stays, and that must be the stricter.
  for (const { from, to, lagDays } of links.slice().sort((a, b) => b.lagDays - a.lagDays)) {
    if (lagDays < 0) {
      notes.push(noteOn(to, 'shortened', `follows ${quoted(from.name)} without the negative lag`));
    }
    const sources = lastTasks.get(from) ?? [from];
    const targets = firstTasks.get(to) ?? [to];
    const extra = sources.length * targets.length - 1;
    if (extra > room) {
      add(sources[sources.length - 1], targets[0], lagDays);
      notes.push(
        noteOn(
          to,
          'shortened',
          `follows ${quoted(from.name)} by one link, as there are too many tasks to link each`,
        ),
      );
      continue;
    }
    room -= extra;
    for (const source of sources) for (const target of targets) add(source, target, lagDays);
  }
  return withoutRepeats(dependencies);
}
