import { inOrder, orderAt } from '@/planning/outline/ordering';
import { byId } from '@/planning/records';
import type { Project } from '@/types/project.types';
import type { Phase, Task } from '@/types/records.types';
import { countText } from '@/utils/countText';
import { memoize } from '@/utils/memoize';

// Phases nest without limit, so nothing here recurses.

/** Tasks and phases share one outline, in which those of the same phase sort by `order`. */
export type Outline = Pick<Project, 'tasks' | 'phases'>;

export type OutlineItem = Task | Phase;

/** As much of a task, a phase or a row as tells where it stands. */
export type Member = Pick<OutlineItem, 'id' | 'phaseId'>;

export function isTask(item: OutlineItem): item is Task {
  return 'start' in item;
}

export function isPhase(item: OutlineItem): item is Phase {
  return !isTask(item);
}

export function itemById({ tasks, phases }: Outline, id: string): OutlineItem | undefined {
  return byId(phases).get(id) ?? byId(tasks).get(id);
}

/** An item whose phase is missing stands at the top level. */
export function phaseOf({ phases }: Pick<Outline, 'phases'>, item: Member): Phase | undefined {
  return item.phaseId === null ? undefined : byId(phases).get(item.phaseId);
}

/** The phases around an item, from the nearest outwards. */
export function ancestorsOf(outline: Pick<Outline, 'phases'>, item: Member): Phase[] {
  const ancestors: Phase[] = [];
  for (let phase = phaseOf(outline, item); phase; phase = phaseOf(outline, phase)) {
    ancestors.push(phase);
  }
  return ancestors;
}

/** The ids of some items and of every phase around them. */
export function idsWithAncestors(outline: Outline, items: readonly Member[]): Set<string> {
  const ids = new Set<string>();
  for (const item of items) {
    let next: Member | undefined = item;
    while (next && !ids.has(next.id)) {
      ids.add(next.id);
      next = phaseOf(outline, next);
    }
  }
  return ids;
}

/** Of some phases, the first that is not inside another of them. */
export function outermostPhase(phases: Phase[]): Phase | undefined {
  return phases.find((phase) => !phaseOf({ phases }, phase));
}

/** Computes once for each pair of lists. */
export function perOutline<Value>(compute: (outline: Outline) => Value) {
  const answers = memoize((phases: Phase[]) =>
    memoize((tasks: Task[]) => compute({ tasks, phases })),
  );
  return ({ tasks, phases }: Outline) => answers(phases)(tasks);
}

const childrenByPhase = perOutline(({ tasks, phases }) => {
  const topLevel: OutlineItem[] = [];
  const children = new Map<string | null, OutlineItem[]>([[null, topLevel]]);
  for (const { id } of phases) children.set(id, []);
  for (const item of [...tasks, ...phases]) (children.get(item.phaseId) ?? topLevel).push(item);
  for (const [phaseId, siblings] of children) children.set(phaseId, inOrder(siblings));
  return children;
});

/** What stands directly in a phase, or at the top level for `null`. */
export function childrenOf(outline: Outline, phaseId: string | null): OutlineItem[] {
  return childrenByPhase(outline).get(phaseId) ?? [];
}

/** What stands directly in the same phase as an item, the item included. */
export function siblingsOf(outline: Outline, item: Member): OutlineItem[] {
  return childrenOf(outline, phaseOf(outline, item)?.id ?? null);
}

/** The given items, each followed by all that is inside it at any depth. */
export function withContents(
  outline: Outline,
  items: readonly OutlineItem[],
  isEntered: (phase: Phase) => boolean = () => true,
): OutlineItem[] {
  const listed: OutlineItem[] = [];
  const waiting = items.slice().reverse();
  for (let item = waiting.pop(); item; item = waiting.pop()) {
    listed.push(item);
    if (isTask(item) || !isEntered(item)) continue;
    const children = childrenOf(outline, item.id);
    for (let index = children.length - 1; index >= 0; index--) waiting.push(children[index]);
  }
  return listed;
}

/** Every task and phase, from the top of the plan to its bottom. */
export const itemsInOrder = perOutline((outline) =>
  withContents(outline, childrenOf(outline, null)),
);

export const tasksInOrder = perOutline((outline) =>
  outline.phases.length === 0 ? outline.tasks : itemsInOrder(outline).filter(isTask),
);

/** All that is inside a phase, at any depth. */
export function contentsOf(outline: Outline, phaseId: string): OutlineItem[] {
  return withContents(outline, childrenOf(outline, phaseId));
}

export function tasksIn(outline: Outline, phaseId: string): Task[] {
  return contentsOf(outline, phaseId).filter(isTask);
}

/** The items with some ids from top to bottom, less any that stands inside another of them. */
export function outermostOf(outline: Outline, ids: Iterable<string>): OutlineItem[] {
  const wanted = new Set(ids);
  const reached = withContents(outline, childrenOf(outline, null), ({ id }) => !wanted.has(id));
  return reached.filter(({ id }) => wanted.has(id));
}

const NO_TASKS: Task[] = [];

export const phasesInOrder = (phases: Phase[]) => itemsInOrder({ phases, tasks: NO_TASKS });

const depthsByPhase = memoize((phases: Phase[]) => {
  const depths = new Map<string | null, number>();
  for (const { id, phaseId } of phasesInOrder(phases)) {
    depths.set(id, (depths.get(phaseId) ?? 0) + 1);
  }
  return depths;
});

/** How many phases are around an item. */
export function depthOf({ phases }: Pick<Outline, 'phases'>, item: Member): number {
  return depthsByPhase(phases).get(item.phaseId) ?? 0;
}

/** The two lists of a new plan whose rows stand as given. */
export function numberedOutline(items: readonly OutlineItem[]): Outline {
  const numbered = items.map((item, place) => ({ ...item, order: orderAt(place) }));
  return { tasks: numbered.filter(isTask), phases: numbered.filter(isPhase) };
}

/** The two nearest phases around an item, such as "Upstairs › Snagging". */
export function pathText(outline: Pick<Outline, 'phases'>, item: Member): string | undefined {
  const phase = phaseOf(outline, item);
  const outer = phase && phaseOf(outline, phase);
  return outer ? `${outer.name} › ${phase.name}` : phase?.name;
}

/** Such as "5 tasks and 2 phases". */
export function itemsText(items: readonly OutlineItem[]): string {
  const phases = items.filter(isPhase).length;
  const tasks = items.length - phases;
  const counts = [tasks > 0 && countText(tasks, 'task'), phases > 0 && countText(phases, 'phase')];
  return counts.filter(Boolean).join(' and ');
}
