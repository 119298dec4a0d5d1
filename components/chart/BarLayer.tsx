import { View } from 'react-native';

import { Arrows } from '@/components/chart/Arrows';
import { PhaseBar } from '@/components/chart/PhaseBar';
import { TaskBar } from '@/components/chart/TaskBar';
import { CORNER } from '@/constants/theme';
import type { ChartActions } from '@/hooks/chart/useChartActions';
import { useCalendar } from '@/hooks/useCalendar';
import { useToday } from '@/hooks/useDateText';
import { useSlack, useTaskStates } from '@/hooks/useTaskStates';
import { themedStyles } from '@/hooks/useTheme';
import type { Drag, DragPreview } from '@/planning/drag';
import { barBox, middleOf } from '@/planning/geometry/bars';
import { within, type Layout, type MountedWindow, type Range } from '@/planning/geometry/viewport';
import { isPhaseRow, type Row } from '@/planning/rows';
import type { Span } from '@/types/calendar.types';
import type { Project } from '@/types/project.types';

/** How far outside the window a bar is cut off: further than its marks and handles reach. */
const CUT_MARGIN = 144;

interface BarLayerProps {
  project: Project;
  rows: Row[];
  window: MountedWindow;
  layout: Layout;
  selectedId: string | null;
  drag: Drag | null;
  preview: DragPreview | null;
  showsArrows: boolean;
  actions: ChartActions;
}

/** All that has both a date and a row. */
export function BarLayer({
  project,
  rows,
  window,
  layout,
  selectedId,
  drag,
  preview,
  showsArrows,
  actions,
}: BarLayerProps) {
  const styles = useStyles();
  const today = useToday();
  const calendar = useCalendar(project.settings);
  const stateOf = useTaskStates(project);
  const slack = useSlack(project);
  const { firstRow, endRow, days } = window;
  const mounted = rows.slice(firstRow, endRow);

  // No view may be as wide as the plan, but each row keeps its bar for screen readers to find.
  const margin = Math.ceil(CUT_MARGIN / layout.dayWidth);
  const drawable: Range = [days.start - margin, days.end + margin];
  const cut = (span: Span) => ({
    start: within(span.start, drawable),
    end: within(span.end, drawable),
  });

  function drawBar(row: Row, index: number) {
    const shared = { index, layout, actions, isLifted: row.id === drag?.id };
    if (isPhaseRow(row)) {
      return row.span && <PhaseBar key={row.id} row={row} {...cut(row.span)} {...shared} />;
    }
    const isCritical = slack && slack.get(row.id) === 0;
    return (
      <TaskBar
        key={row.id}
        task={row}
        isSelected={row.id === selectedId}
        isCritical={isCritical}
        {...stateOf(row)}
        {...cut(row)}
        {...shared}
      />
    );
  }

  function drawBaseline({ id }: Row, index: number) {
    const planned = project.baselines.at(0)?.spans[id];
    if (!planned) return null;
    const { left, width, top, height } = barBox(layout, cut(planned), index, false);
    return (
      <View
        key={id}
        testID="baseline"
        style={[styles.baseline, { left, width, top: top + height + 3 }]}
      />
    );
  }

  function drawLanding({ id }: Row, index: number) {
    const landing = preview?.landings.get(id);
    if (!landing) return null;
    const box = barBox(layout, cut(landing), index, landing.isMilestone);
    return (
      <View
        key={id}
        testID="landing"
        style={[styles.landing, landing.isMilestone && styles.diamond, box]}
      />
    );
  }

  const todayLine = {
    left: middleOf(layout, today) - 1,
    top: firstRow * layout.rowHeight,
    height: (endRow - firstRow) * layout.rowHeight,
  };
  return (
    <>
      {today >= days.start && today <= days.end && (
        <View testID="today" style={[styles.today, todayLine]} />
      )}
      {showsArrows && (
        <Arrows
          rows={rows}
          links={project.dependencies}
          window={window}
          layout={layout}
          calendar={calendar}
          slack={slack}
          drag={drag}
          preview={preview}
        />
      )}
      {mounted.map((row, offset) => drawBaseline(row, firstRow + offset))}
      {mounted.map((row, offset) => drawBar(row, firstRow + offset))}
      {mounted.map((row, offset) => drawLanding(row, firstRow + offset))}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  today: { position: 'absolute', width: 2, backgroundColor: palette.alert },
  baseline: {
    position: 'absolute',
    height: 4,
    borderRadius: CORNER.pill,
    backgroundColor: palette.muted,
  },
  landing: {
    position: 'absolute',
    borderRadius: CORNER.bar,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: palette.action,
  },
  diamond: { borderRadius: 4, transform: [{ rotate: '45deg' }, { scale: Math.SQRT1_2 }] },
}));
