import { gapOf } from '@/planning/dependencies/gaps';
import type { Dependency } from '@/types/records.types';
import { memoize } from '@/utils/memoize';

export interface GraphNode {
  taskId: string;
  /** Counts from 0, for arrays that hold something about each node. */
  index: number;
  incoming: GraphEdge[];
  outgoing: GraphEdge[];
}

export interface GraphEdge {
  link: Dependency;
  from: GraphNode;
  to: GraphNode;
  /** `to.index` and the dependency's gap, kept at hand because a push reads them for every edge. */
  toIndex: number;
  gap: number;
}

export interface Graph {
  /** Only tasks that have a link, by id. */
  nodes: ReadonlyMap<string, GraphNode>;
  edges: GraphEdge[];
  /** Predecessors first. Nodes in or after a loop are missing. */
  sorted: GraphNode[];
}

/** Built once for each list of links, which most edits leave as it is. */
export const graphOf = memoize((links: readonly Dependency[]): Graph => {
  const nodes = new Map<string, GraphNode>();
  function addNode(taskId: string): GraphNode {
    const node = { taskId, index: nodes.size, incoming: [], outgoing: [] };
    nodes.set(taskId, node);
    return node;
  }

  const edges = links.map((link) => {
    const from = nodes.get(link.fromTaskId) ?? addNode(link.fromTaskId);
    const to = nodes.get(link.toTaskId) ?? addNode(link.toTaskId);
    const edge = { link, from, to, toIndex: to.index, gap: gapOf(link) };
    from.outgoing.push(edge);
    to.incoming.push(edge);
    return edge;
  });

  const sorted = [...nodes.values()].filter((node) => node.incoming.length === 0);
  const arrivals = new Int32Array(nodes.size);
  // The list grows as it is walked: a node joins once all its predecessors have.
  for (const node of sorted) {
    for (const { to } of node.outgoing) {
      if (++arrivals[to.index] === to.incoming.length) sorted.push(to);
    }
  }
  return { nodes, edges, sorted };
});

/** For each node's index, where its task stands in the list, or -1. */
export function taskPositions(graph: Graph, tasks: readonly { id: string }[]): Int32Array {
  const { nodes } = graph;
  const positions = new Int32Array(nodes.size).fill(-1);
  for (let position = 0; position < tasks.length; position++) {
    const node = nodes.get(tasks[position].id);
    if (node) positions[node.index] = position;
  }
  return positions;
}

/** The task and all that wait for it. A link from any of them to the task would be a loop. */
export function downstreamIds(links: readonly Dependency[], taskId: string): Set<string> {
  const { nodes } = graphOf(links);
  const reached = new Set([taskId]);
  for (const id of reached) {
    for (const { to } of nodes.get(id)?.outgoing ?? []) reached.add(to.taskId);
  }
  return reached;
}

export function dependencyBetween(
  dependencies: readonly Dependency[],
  { fromTaskId, toTaskId }: Pick<Dependency, 'fromTaskId' | 'toTaskId'>,
): Dependency | undefined {
  const incoming = graphOf(dependencies).nodes.get(toTaskId)?.incoming;
  return incoming?.find(({ from }) => from.taskId === fromTaskId)?.link;
}
