import { graphOf } from '@/planning/graph';
import { hasLoop, withoutRepeatedLinks, withoutRepeatsOrLoops } from '@/planning/loops';
import { compareStamps, compareText } from '@/planning/merge/versions';
import { keepWhere } from '@/planning/records';
import type { Project } from '@/types/project.types';
import type { Dependency } from '@/types/records.types';

/** Of two links between the same tasks, and of each loop, the newest that is not favoured goes. */
export function withoutClashes(links: Dependency[], favoured: Dependency[] = []): Dependency[] {
  if (withoutRepeatedLinks(links) === links && !hasLoop(links)) return links;
  const oldestFirst = links.slice().sort((a, b) => compareStamps(a, b) || compareText(a.id, b.id));
  const kept = new Set(withoutRepeatsOrLoops(favoured.concat(oldestFirst)));
  return keepWhere(links, (link) => kept.has(link));
}

/** The project's link between the same two tasks. */
export function linkLike(project: Project, link: Dependency): Dependency | undefined {
  const incoming = graphOf(project.dependencies).nodes.get(link.toTaskId)?.incoming;
  return incoming?.find(({ from }) => from.taskId === link.fromTaskId)?.link;
}
