import { graphOf, type GraphEdge, type GraphNode } from '@/planning/dependencies/graph';
import { keepWhere } from '@/planning/records';
import type { Dependency } from '@/types/records.types';

export const LOOP_MESSAGE = 'This would create a loop.';

export function hasLoop(dependencies: readonly Dependency[]): boolean {
  const { nodes, sorted } = graphOf(dependencies);
  return sorted.length < nodes.size;
}

/** The dependencies to leave out so that no loop remains: of each loop, the last in the list. */
export function dependenciesClosingLoops(dependencies: readonly Dependency[]): Set<Dependency> {
  const dropped = new Set<Dependency>();
  if (!hasLoop(dependencies)) return dropped;

  const { nodes, edges } = graphOf(dependencies);
  const places = new Map(edges.map((edge, place) => [edge, place]));
  const later = (a: GraphEdge, b: GraphEdge) => (places.get(a)! > places.get(b)! ? a : b);
  // A depth-first walk that keeps its own stack, so that a long chain cannot overflow.
  const path: GraphEdge[] = [];
  /** For each node on the path, where in the path its edge is. */
  const depths = new Map<GraphNode, number>();
  /** For each node, how many of its outgoing edges are dropped or known to lead to no loop. */
  const edgesChecked = new Int32Array(nodes.size);

  /** Cuts the path back to a depth, and returns the node at which it then ends. */
  function backtrackTo(depth: number): GraphNode {
    const removed = path.splice(depth);
    for (const edge of removed) depths.delete(edge.from);
    return removed[0].from;
  }

  for (let node of nodes.values()) {
    while (path.length > 0 || edgesChecked[node.index] < node.outgoing.length) {
      const edge = node.outgoing[edgesChecked[node.index]];
      if (!edge) {
        node = backtrackTo(path.length - 1);
        edgesChecked[node.index]++;
        continue;
      }
      depths.set(node, path.length);
      path.push(edge);
      node = edge.to;
      if (depths.has(node)) {
        const last = path.slice(depths.get(node)).reduce(later);
        dropped.add(last.dependency);
        node = backtrackTo(depths.get(last.from)!);
        edgesChecked[node.index]++;
      }
    }
  }
  return dropped;
}

/** Keeps the first dependency between each pair of tasks. */
export function withoutRepeats(dependencies: Dependency[]): Dependency[] {
  const pairs = new Set<string>();
  return keepWhere(dependencies, (dependency) => {
    const pair = `${dependency.fromTaskId}\n${dependency.toTaskId}`;
    if (pairs.has(pair)) return false;
    pairs.add(pair);
    return true;
  });
}

/** Of two that repeat each other or form a loop, the later in the list is dropped. */
export function withoutRepeatsOrLoops(dependencies: Dependency[]): Dependency[] {
  const distinct = withoutRepeats(dependencies);
  const closing = dependenciesClosingLoops(distinct);
  return keepWhere(distinct, (dependency) => !closing.has(dependency));
}
