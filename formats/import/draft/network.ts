import type { Outline } from '@/formats/import/draft/outline';
import { graphOf } from '@/planning/dependencies/graph';
import { dependenciesClosingLoops } from '@/planning/dependencies/loops';
import { blankDependency, keepWhere } from '@/planning/records';
import type { DraftDependency, DraftRow } from '@/types/import.types';
import type { Dependency } from '@/types/records.types';

export interface Network {
  /** Each row comes after its group, and after all the tasks that it waits for. */
  sorted: DraftRow[];
  /** For each row, the dependencies on its predecessors, less any that would close a loop. */
  incoming: Map<DraftRow, DraftDependency[]>;
  looping: Set<DraftDependency>;
}

/**
 * A group is two nodes, one before its rows and one after them, so that a dependency between two
 * groups is one edge however many tasks they hold.
 */
export function networkOf(
  { rows, groups, parents, ids }: Outline,
  dependencies: DraftDependency[],
): Network {
  const opening = (row: DraftRow) => ids.get(row)!;
  const closing = (row: DraftRow) => (groups.has(row) ? `${opening(row)}-end` : opening(row));
  const edges: Dependency[] = [];
  function addEdge(fromTaskId: string, toTaskId: string): Dependency {
    edges.push(blankDependency('', fromTaskId, toTaskId));
    return edges[edges.length - 1];
  }

  // A loop is broken at the edge that was added last. So the outline's edges are added first, then
  // dependencies between tasks, finish-to-start ones leading, and last those on groups.
  parents.forEach((parent, row) => {
    addEdge(opening(parent), opening(row));
    addEdge(closing(row), closing(parent));
  });
  const dropOrder = ({ from, to, type }: DraftDependency) =>
    2 * Number(groups.has(from) || groups.has(to)) + Number(type !== 'FS');
  const placing = dependencies.slice().sort((a, b) => dropOrder(a) - dropOrder(b));
  const dependencyEdges = placing.map((dependency) =>
    addEdge(closing(dependency.from), opening(dependency.to)),
  );

  const dropped = dependenciesClosingLoops(edges);
  const looping = new Set(placing.filter((_, position) => dropped.has(dependencyEdges[position])));
  const incoming = new Map<DraftRow, DraftDependency[]>();
  const rowsById = new Map<string, DraftRow>();
  for (const row of rows) {
    incoming.set(row, []);
    rowsById.set(opening(row), row);
  }
  for (const dependency of placing) {
    if (!looping.has(dependency)) incoming.get(dependency.to)!.push(dependency);
  }

  const graph = graphOf(keepWhere(edges, (edge) => !dropped.has(edge)));
  const alone = rows.filter((row) => !graph.nodes.has(opening(row)));
  const joined = graph.sorted.flatMap((node) => rowsById.get(node.taskId) ?? []);
  return { sorted: alone.concat(joined), incoming, looping };
}
