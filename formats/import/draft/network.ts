import type { Outline } from '@/formats/import/draft/outline';
import { graphOf } from '@/planning/dependencies/graph';
import { dependenciesClosingLoops } from '@/planning/dependencies/loops';
import { blankDependency, keepWhere } from '@/planning/records';
import type { DraftLink, DraftRow } from '@/types/import.types';
import type { Dependency } from '@/types/records.types';

export interface Network {
  /** Each row comes after its group, and after all the tasks that it waits for. */
  sorted: DraftRow[];
  /** The links that have a say in where a row goes. */
  incoming: Map<DraftRow, DraftLink[]>;
  looping: Set<DraftLink>;
}

/**
 * A group is two nodes, one before its rows and one after them, so that a link between two groups
 * is one edge however many tasks they hold.
 */
export function networkOf({ rows, groups, parents, ids }: Outline, links: DraftLink[]): Network {
  const opening = (row: DraftRow) => ids.get(row)!;
  const closing = (row: DraftRow) => (groups.has(row) ? `${opening(row)}-end` : opening(row));
  const edges: Dependency[] = [];
  function addEdge(fromTaskId: string, toTaskId: string): Dependency {
    edges.push(blankDependency('', fromTaskId, toTaskId));
    return edges[edges.length - 1];
  }

  // A loop loses its last edge, so the outline's own edges go first, then the plainest links.
  parents.forEach((parent, row) => {
    addEdge(opening(parent), opening(row));
    addEdge(closing(row), closing(parent));
  });
  const looseness = ({ from, to, type }: DraftLink) =>
    2 * Number(groups.has(from) || groups.has(to)) + Number(type !== 'FS');
  const placing = links.slice().sort((a, b) => looseness(a) - looseness(b));
  const linkEdges = placing.map((link) => addEdge(closing(link.from), opening(link.to)));

  const dropped = dependenciesClosingLoops(edges);
  const looping = new Set(placing.filter((_, place) => dropped.has(linkEdges[place])));
  const incoming = new Map<DraftRow, DraftLink[]>();
  const rowsById = new Map<string, DraftRow>();
  for (const row of rows) {
    incoming.set(row, []);
    rowsById.set(opening(row), row);
  }
  for (const link of placing) if (!looping.has(link)) incoming.get(link.to)!.push(link);

  const graph = graphOf(keepWhere(edges, (edge) => !dropped.has(edge)));
  const alone = rows.filter((row) => !graph.nodes.has(opening(row)));
  const joined = graph.sorted.flatMap((node) => rowsById.get(node.taskId) ?? []);
  return { sorted: alone.concat(joined), incoming, looping };
}
