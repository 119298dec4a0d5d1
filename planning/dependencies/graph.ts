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
  dependency: Dependency;
  from: GraphNode;
  to: GraphNode;
  gap: number;
}

export interface Graph {
  /** Only tasks that have a dependency, by id. */
  nodes: ReadonlyMap<string, GraphNode>;
  edges: GraphEdge[];
  /** Predecessors first. Nodes in or after a loop are missing. */
  sorted: GraphNode[];
}

/** Built once for each list of dependencies, which most edits leave as it is. */
export const graphOf = memoize((dependencies: readonly Dependency[]): Graph => {
  const nodes = new Map<string, GraphNode>();
  function addNode(taskId: string): GraphNode {
    const node = { taskId, index: nodes.size, incoming: [], outgoing: [] };
    nodes.set(taskId, node);
    return node;
  }

  const edges = dependencies.map((dependency) => {
    const from = nodes.get(dependency.fromTaskId) ?? addNode(dependency.fromTaskId);
    const to = nodes.get(dependency.toTaskId) ?? addNode(dependency.toTaskId);
    const edge = { dependency, from, to, gap: gapOf(dependency) };
    from.outgoing.push(edge);
    to.incoming.push(edge);
    return edge;
  });

  const sorted = [...nodes.values()].filter((node) => node.incoming.length === 0);
  const sortedPredecessors = new Int32Array(nodes.size);
  // The list grows as it is walked: a node joins once all its predecessors have.
  for (const node of sorted) {
    for (const { to } of node.outgoing) {
      if (++sortedPredecessors[to.index] === to.incoming.length) sorted.push(to);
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

/** The task and all that wait for it. A dependency from any of them to the task would be a loop. */
export function downstreamIds(dependencies: readonly Dependency[], taskId: string): Set<string> {
  const { nodes } = graphOf(dependencies);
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
  return incoming?.find(({ from }) => from.taskId === fromTaskId)?.dependency;
}
