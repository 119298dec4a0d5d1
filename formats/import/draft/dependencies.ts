import { PLAN_LIMITS } from '@/constants/limits';
import type { Outline } from '@/formats/import/draft/outline';
import { startAllowedBy } from '@/formats/import/draft/placing';
import { noteOn } from '@/formats/import/draft/rows';
import { quoted } from '@/formats/import/text';
import { durationOf } from '@/planning/dates/calendar';
import { gapFields, gapOf, widestGap } from '@/planning/dependencies/gaps';
import { withoutRepeats } from '@/planning/dependencies/loops';
import { blankDependency } from '@/planning/records';
import type { Span, WorkCalendar } from '@/types/calendar.types';
import type { DraftDependency, DraftRow, ImportNote } from '@/types/import.types';
import type { Dependency } from '@/types/records.types';
import { countText } from '@/utils/countText';

type Spans = Map<DraftRow, Span>;

const OTHER_TYPES = { SS: 'start-to-start', FF: 'finish-to-finish', SF: 'start-to-finish' };
/** A dependency between two groups becomes one for each pair of tasks, so their total is capped. */
const GROUP_DEPENDENCIES = { perRow: 4, spare: 2000 };

export function lossOf({ from, to }: DraftDependency, cause: string): ImportNote {
  return noteOn(to, 'leftOut', `loses its dependency on ${quoted(from.name)}: ${cause}`);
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

/** The finish-to-start gap that allows the same earliest start, narrowed until the dates hold. */
function gapBetween(dependency: DraftDependency, spans: Spans, calendar: WorkCalendar): number {
  const from = spans.get(dependency.from)!;
  const to = spans.get(dependency.to)!;
  const gapUntil = (start: number) => widestGap(calendar, from.end, start);
  const gap =
    dependency.type === 'FS'
      ? dependency.lagDays
      : gapUntil(startAllowedBy(dependency, from, durationOf(calendar, to), calendar));
  return dependency.mayBeOverrun ? gap : Math.min(gap, gapUntil(to.start));
}

/**
 * Turns the file's dependencies, which must hold no loop, into the project's. Only tasks can have
 * one, so one on a group is given to the tasks that start or finish that group.
 */
export function dependenciesOf(
  written: DraftDependency[],
  outline: Outline,
  spans: Spans,
  calendar: WorkCalendar,
  notes: ImportNote[],
): Dependency[] {
  const firstTasks = tasksAtEdge(outline, spans, 'start');
  const lastTasks = tasksAtEdge(outline, spans, 'end');
  const tasksAt = (row: DraftRow, edge: string) =>
    (edge === 'S' ? firstTasks : lastTasks).get(row) ?? [row];
  const dependencies: Dependency[] = [];
  let room = outline.rows.length * GROUP_DEPENDENCIES.perRow + GROUP_DEPENDENCIES.spare;

  function add(dependency: DraftDependency) {
    const { from, to, type, lagDays } = dependency;
    const gap = gapBetween(dependency, spans, calendar);
    if (Math.abs(gap) > PLAN_LIMITS.lagDays) {
      notes.push(
        lossOf(dependency, `its lag or overlap is over ${countText(PLAN_LIMITS.lagDays, 'day')}`),
      );
      return;
    }
    if (type !== 'FS') {
      const change = `has its ${OTHER_TYPES[type]} dependency on ${quoted(from.name)} made finish-to-start, with no date moved`;
      notes.push(noteOn(to, 'assumed', change));
    } else if (lagDays > 0 && gap < lagDays) {
      notes.push(
        noteOn(to, 'shortened', `has its lag after ${quoted(from.name)} cut to fit its dates`),
      );
    }
    const id = `dependency-${dependencies.length}`;
    dependencies.push({
      ...blankDependency(id, outline.ids.get(from)!, outline.ids.get(to)!),
      ...gapFields(gap),
    });
  }

  for (const dependency of written) {
    const sources = tasksAt(dependency.from, dependency.type[0]);
    const targets = tasksAt(dependency.to, dependency.type[1]);
    const extra = sources.length * targets.length - 1;
    if (extra > room) {
      add({ ...dependency, from: sources[sources.length - 1], to: targets[0] });
      const change = `follows ${quoted(dependency.from.name)} by one dependency, as there are too many tasks to join each`;
      notes.push(noteOn(dependency.to, 'shortened', change));
      continue;
    }
    room -= extra;
    for (const from of sources) for (const to of targets) add({ ...dependency, from, to });
  }
  // Of two between the same tasks the first stays, and that must be the stricter.
  return withoutRepeats(dependencies.sort((a, b) => gapOf(b) - gapOf(a)));
}
