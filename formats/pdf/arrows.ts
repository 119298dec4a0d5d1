import { LIGHT } from '@/constants/theme';
import { boxIn, type Annotations } from '@/formats/pdf/bars';
import { arrowHeads, arrowLines } from '@/formats/pdf/marks';
import type { Page } from '@/formats/pdf/pagination';
import { arrowRoute, type Point } from '@/planning/geometry/arrows';
import type { Box, Scale } from '@/planning/geometry/bars';
import { isPhaseRow } from '@/planning/outline/rows';
import type { Dependency } from '@/types/records.types';
import { groupBy } from '@/utils/groupBy';

/** Arrows that cross whole pages from top to bottom: for each x, the last page that one reaches. */
type Crossings = Map<number, number>;

function addCrossing(crossings: Crossings, x: number, lastPage: number): void {
  crossings.set(x, Math.max(lastPage, crossings.get(x) ?? 0));
}

/** Arrows that only pass through a page share one line for each x, however many they are. */
function drawCrossings(scale: Scale, pages: Page[], entering: Crossings[]): string[] {
  const running: Crossings = new Map();
  return pages.map(({ top, height }, index) => {
    for (const [x, lastPage] of entering[index]) addCrossing(running, x, lastPage);
    const routes: Point[][] = [];
    for (const [x, lastPage] of running) {
      const route = [top, top + height].map((y) => ({ x, y }));
      if (lastPage > index) routes.push(route);
      else running.delete(x);
    }
    return arrowLines(scale, routes, LIGHT.outline);
  });
}

interface Arrow {
  route: Point[];
  colour: string;
  /** The page that has its head. */
  lastPage: number;
}

function drawOnPage(scale: Scale, arrows: Arrow[], page: number): string {
  const routesOf = (some: Arrow[]) => some.map(({ route }) => route);
  let shapes = '';
  for (const [colour, alike] of groupBy(arrows, (arrow) => arrow.colour)) {
    const ending = alike.filter(({ lastPage }) => lastPage === page);
    shapes +=
      arrowLines(scale, routesOf(alike), colour) + arrowHeads(scale, routesOf(ending), colour);
  }
  return shapes;
}

/** Returns what draws a page's arrows. One between pages is drawn on both, and each clips it. */
export function layOutArrows(
  scale: Scale,
  pages: Page[],
  dependencies: Dependency[],
  { overrunDependencies }: Annotations,
): (page: number) => string {
  const bars = new Map<string, { page: number; box: Box; isMilestone: boolean }>();
  pages.forEach(({ rows }, page) => {
    for (const placed of rows) {
      const { row } = placed.entry;
      if (isPhaseRow(row)) continue;
      const { isMilestone } = row;
      bars.set(row.id, { page, box: boxIn(scale, placed, row, isMilestone), isMilestone });
    }
  });

  const arrows = pages.map((): Arrow[] => []);
  const entering = pages.map((): Crossings => new Map());
  for (const dependency of dependencies) {
    const from = bars.get(dependency.fromTaskId);
    const to = bars.get(dependency.toTaskId);
    if (!from || !to) continue;
    const route = arrowRoute(scale, from.box, to.box, to.isMilestone);
    const colour = overrunDependencies.has(dependency) ? LIGHT.danger : LIGHT.muted;
    const arrow = { route, colour, lastPage: to.page };
    arrows[to.page].push(arrow);
    if (from.page === to.page) continue;

    arrows[from.page].push(arrow);
    const longLeg = route.find((corner) => corner.y !== route[0].y)!;
    const crossings = entering[Math.min(from.page, to.page) + 1];
    addCrossing(crossings, Math.round(longLeg.x), Math.max(from.page, to.page));
  }
  const crossingLines = drawCrossings(scale, pages, entering);
  return (page) => crossingLines[page] + drawOnPage(scale, arrows[page], page);
}
