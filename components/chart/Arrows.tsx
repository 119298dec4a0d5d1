import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { Drag } from '@/hooks/chart/useDragging';
import { usePalette } from '@/hooks/useTheme';
import { gapOf, overrunDays, widestGap } from '@/planning/dependencies/gaps';
import type { MovePreview } from '@/planning/edits/moveBar';
import { arrowBandsAt, type ArrowBand, type ArrowTone } from '@/planning/geometry/arrowBands';
import { arrowsInBand, bandsAcross, type Arrow } from '@/planning/geometry/arrowIndex';
import type { Layout } from '@/planning/geometry/layout';
import type { MountedWindow } from '@/planning/geometry/viewport';
import type { Row } from '@/planning/outline/rows';
import type { Day, WorkCalendar } from '@/types/calendar.types';
import type { Dependency, Task } from '@/types/records.types';

const STROKES = {
  plain: { ink: 'muted', width: 1.25 },
  critical: { ink: 'text', width: 2 },
  overrun: { ink: 'danger', width: 2 },
} as const;

interface ArrowsProps {
  rows: Row[];
  dependencies: Dependency[];
  /** The task whose arrows are drawn, or null for those of all tasks. */
  onlyOf: string | null;
  window: MountedWindow;
  layout: Layout;
  calendar: WorkCalendar;
  slack: ReadonlyMap<string, number> | null;
  drag: Drag | null;
  preview: MovePreview | null;
}

export function Arrows({ window: { firstRow, endRow, days }, ...shared }: ArrowsProps) {
  return (
    <>
      {bandsAcross(firstRow, endRow).map((row) => (
        <Band key={row} firstRow={row} firstDay={days.start} lastDay={days.end} {...shared} />
      ))}
    </>
  );
}

interface BandProps extends Omit<ArrowsProps, 'window'> {
  firstRow: number;
  firstDay: Day;
  lastDay: Day;
}

const Band = memo(function Band(props: BandProps) {
  const { rows, dependencies, onlyOf, layout, calendar, slack, drag, preview, firstRow } = props;
  const atRest = arrowsInBand(rows, dependencies, firstRow).filter(
    ({ from, to }) => onlyOf === null || from.id === onlyOf || to.id === onlyOf,
  );

  function whileDragging(task: Task): Task {
    return task.id === drag?.id
      ? { ...task, ...drag.to }
      : (preview?.landings.get(task.id) ?? task);
  }

  function toneOf({ from, to, dependency }: Arrow): ArrowTone {
    const gap = gapOf(dependency);
    if (to.isFixed && overrunDays(calendar, from, to, gap) > 0) return 'overrun';
    const joinsCriticalTasks = slack?.get(from.id) === 0 && slack.get(to.id) === 0;
    return joinsCriticalTasks && widestGap(calendar, from.end, to.start) <= gap
      ? 'critical'
      : 'plain';
  }

  const arrows = drag
    ? atRest.map((arrow) => ({
        ...arrow,
        from: whileDragging(arrow.from),
        to: whileDragging(arrow.to),
      }))
    : atRest;
  const days = { start: props.firstDay, end: props.lastDay };
  const bands = arrowBandsAt(layout, arrows, firstRow, days, toneOf);
  return (
    <>
      {bands.map((band) => (
        <Drawing key={band.tone} {...band} />
      ))}
    </>
  );
});

const Drawing = memo(function Drawing({ left, top, width, height, tone, lines, heads }: ArrowBand) {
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
