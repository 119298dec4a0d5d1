import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/hooks/useTheme';
import type { Drag, DragPreview } from '@/planning/drag';
import {
  arrowBands,
  arrowsAcross,
  type Arrow,
  type ArrowBand,
  type ArrowTone,
} from '@/planning/geometry/arrowBands';
import type { Layout, MountedWindow } from '@/planning/geometry/viewport';
import { overrunDays } from '@/planning/pushing';
import type { Row } from '@/planning/rows';
import { linkGap } from '@/planning/slack';
import type { WorkCalendar } from '@/types/calendar.types';
import type { Dependency, Task } from '@/types/records.types';

const STROKES = {
  plain: { ink: 'muted', width: 1.25 },
  critical: { ink: 'text', width: 2 },
  overrun: { ink: 'danger', width: 2 },
} as const;

interface ArrowsProps {
  rows: Row[];
  links: Dependency[];
  window: MountedWindow;
  layout: Layout;
  calendar: WorkCalendar;
  slack: ReadonlyMap<string, number> | null;
  drag: Drag | null;
  preview: DragPreview | null;
}

export function Arrows({
  rows,
  links,
  window,
  layout,
  calendar,
  slack,
  drag,
  preview,
}: ArrowsProps) {
  const atRest = arrowsAcross(rows, links, window.firstRow, window.endRow);

  function whileDragging(task: Task): Task {
    return task.id === drag?.id
      ? { ...task, ...drag.to }
      : (preview?.landings.get(task.id) ?? task);
  }

  function toneOf({ from, to, lagDays }: Arrow): ArrowTone {
    if (to.isFixed && overrunDays(calendar, from, to, lagDays) > 0) return 'overrun';
    const joinsCriticalTasks = slack?.get(from.id) === 0 && slack.get(to.id) === 0;
    return joinsCriticalTasks && linkGap(calendar, from, to, lagDays) === 0 ? 'critical' : 'plain';
  }

  const arrows = drag
    ? atRest.map((arrow) => ({
        ...arrow,
        from: whileDragging(arrow.from),
        to: whileDragging(arrow.to),
      }))
    : atRest;
  return arrowBands(layout, arrows, window, toneOf).map((band) => (
    <Band key={`${band.top} ${band.tone}`} {...band} />
  ));
}

const Band = memo(function Band({ left, top, width, height, tone, lines, heads }: ArrowBand) {
  const stroke = STROKES[tone];
  const colour = usePalette()[stroke.ink];
  return (
    <Svg
      testID={`${tone}-arrows`}
      width={width}
      height={height}
      viewBox={`${left} ${top} ${width} ${height}`}
      style={{ position: 'absolute', left, top }}
    >
      <Path d={lines} fill="none" stroke={colour} strokeWidth={stroke.width} />
      <Path d={heads} fill={colour} />
    </Svg>
  );
});
