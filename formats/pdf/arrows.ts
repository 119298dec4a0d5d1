import { LIGHT } from '@/constants/theme';
import { boxIn, type Remarks } from '@/formats/pdf/bars';
import { arrowHead, arrowLine } from '@/formats/pdf/marks';
import type { Page } from '@/formats/pdf/pagination';
import { arrowRoute } from '@/planning/geometry/arrows';
import type { Box, Scale } from '@/planning/geometry/bars';
import { isPhaseRow } from '@/planning/rows';
import type { Dependency } from '@/types/records.types';

/** For each x at which arrows run down whole pages, the page on which the longest ends. */
type Crossings = Map<number, number>;

function addCrossing(crossings: Crossings, x: number, lastPage: number): void {
  crossings.set(x, Math.max(lastPage, crossings.get(x) ?? 0));
}

/** Arrows that only pass through a page share one line for each x, however many they are. */
function drawCrossings(scale: Scale, pages: Page[], entering: Crossings[]): string[] {
  const running: Crossings = new Map();
  return pages.map(({ top, height }, index) => {
    for (const [x, lastPage] of entering[index]) addCrossing(running, x, lastPage);
    let shapes = '';
    for (const [x, lastPage] of running) {
      const route = [top, top + height].map((y) => ({ x, y }));
      if (lastPage > index) shapes += arrowLine(scale, route, LIGHT.outline);
      else running.delete(x);
    }
    return shapes;
  });
}

/** The arrows of each page. One between pages is drawn on both, and each clips it at its edge. */
export function drawArrows(
  scale: Scale,
  pages: Page[],
  links: Dependency[],
  { overrunLinks }: Remarks,
): string[] {
  const bars = new Map<string, { page: number; box: Box; isMilestone: boolean }>();
  pages.forEach(({ rows }, page) => {
    for (const placed of rows) {
      const { row } = placed.entry;
      if (isPhaseRow(row)) continue;
      const { isMilestone } = row;
      bars.set(row.id, { page, box: boxIn(scale, placed, row, isMilestone), isMilestone });
    }
  });

  const arrows = pages.map(() => '');
  const entering = pages.map((): Crossings => new Map());
  for (const link of links) {
    const from = bars.get(link.fromTaskId)!;
    const to = bars.get(link.toTaskId)!;
    const route = arrowRoute(scale, from.box, to.box, to.isMilestone);
    const colour = overrunLinks.has(link) ? LIGHT.danger : LIGHT.muted;
    const line = arrowLine(scale, route, colour);
    arrows[to.page] += line + arrowHead(scale, route, colour);
    if (from.page === to.page) continue;

    arrows[from.page] += line;
    const longLeg = route.find((corner) => corner.y !== route[0].y)!;
    const crossings = entering[Math.min(from.page, to.page) + 1];
    addCrossing(crossings, Math.round(longLeg.x), Math.max(from.page, to.page));
  }
  return drawCrossings(scale, pages, entering).map((lines, page) => lines + arrows[page]);
}
