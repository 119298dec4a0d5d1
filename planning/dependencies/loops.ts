import { graphOf, type GraphEdge, type GraphNode } from '@/planning/dependencies/graph';
import { keepWhere } from '@/planning/records';
import type { Dependency } from '@/types/records.types';

export const LOOP_MESSAGE = 'This would create a loop.';

export function hasLoop(links: readonly Dependency[]): boolean {
  const { nodes, sorted } = graphOf(links);
  return sorted.length < nodes.size;
}

/** The links to leave out so that no loop remains: of each loop, the last in the list. */
export function dependenciesClosingLoops(links: readonly Dependency[]): Set<Dependency> {
  const dropped = new Set<Dependency>();
  if (!hasLoop(links)) return dropped;

  const { nodes, edges } = graphOf(links);
  const places = new Map(edges.map((edge, place) => [edge, place]));
  const later = (a: GraphEdge, b: GraphEdge) => (places.get(a)! > places.get(b)! ? a : b);
  // A depth-first walk that keeps its own stack, so that a long chain cannot overflow.
  const edgesCleared = new Int32Array(nodes.size);
  const path: GraphEdge[] = [];
  const depths = new Map<GraphNode, number>();

  function retreatTo(depth: number): GraphNode {
    const abandoned = path.splice(depth);
    for (const edge of abandoned) depths.delete(edge.from);
    return abandoned[0].from;
  }

  for (let node of nodes.values()) {
    while (path.length > 0 || edgesCleared[node.index] < node.outgoing.length) {
      const edge = node.outgoing[edgesCleared[node.index]];
      if (!edge) {
        node = retreatTo(path.length - 1);
        edgesCleared[node.index]++;
        continue;
      }
      depths.set(node, path.length);
      path.push(edge);
      node = edge.to;
      if (depths.has(node)) {
        const last = path.slice(depths.get(node)).reduce(later);
        dropped.add(last.link);
        node = retreatTo(depths.get(last.from)!);
        edgesCleared[node.index]++;
      }
    }
  }
  return dropped;
}

/** Keeps the first link between each pair of tasks. */
export function withoutRepeats(links: Dependency[]): Dependency[] {
  const pairs = new Set<string>();
  return keepWhere(links, (link) => {
    const pair = `${link.fromTaskId}\n${link.toTaskId}`;
    if (pairs.has(pair)) return false;
    pairs.add(pair);
    return true;
  });
}

/** Later links give way to earlier ones. */
export function withoutRepeatsOrLoops(links: Dependency[]): Dependency[] {
  const distinct = withoutRepeats(links);
  const closing = dependenciesClosingLoops(distinct);
  return keepWhere(distinct, (link) => !closing.has(link));
}
