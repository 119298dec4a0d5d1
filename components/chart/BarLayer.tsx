import { View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';

import { cornerOf } from '@/components/chart/BarShape';
import { PhaseBar } from '@/components/chart/PhaseBar';
import { PhaseFrames } from '@/components/chart/PhaseFrames';
import { TaskBar } from '@/components/chart/TaskBar';
import { CORNER } from '@/constants/theme';
import type { ChartActions } from '@/hooks/chart/useChartActions';
import { themedStyles } from '@/hooks/useTheme';
import type { MovePreview } from '@/planning/edits/moveBar';
import { barBox, middleOf, type DateScale } from '@/planning/geometry/bars';
import type { Layout, Plan } from '@/planning/geometry/layout';
import {
  drawnPart,
  rowSlots,
  type MountedWindow,
  type RowSlot,
} from '@/planning/geometry/viewport';
import { isPhaseRow } from '@/planning/outline/rows';
import type { TaskState } from '@/planning/progress/taskState';
import type { Span } from '@/types/calendar.types';
import type { Task } from '@/types/records.types';

const BASELINE_TO_BAR = 1 / 7;

interface BarLayerProps {
  plan: Plan;
  /** The dates that were planned, by task id. */
  baseline?: Record<string, Span>;
  window: MountedWindow;
  layout: Layout;
  selectedId: string | null;
  liftedId?: string;
  landings?: MovePreview['landings'];
  slack: ReadonlyMap<string, number> | null;
  stateOf(task: Task): TaskState;
  actions: ChartActions;
  shownDates: DerivedValue<DateScale>;
}

/** The today line, and each row's bar with its baseline and where a drag would land it. */
export function BarLayer({
  plan,
  baseline,
  window,
  layout,
  selectedId,
  liftedId,
  landings,
  slack,
  stateOf,
  actions,
  shownDates,
}: BarLayerProps) {
  const styles = useStyles();
  const { rows, today } = plan;
  const { firstRow, endRow, days } = window;
  const mounted = rowSlots(layout, rows, firstRow, endRow);
  const cut = (span: Span) => drawnPart(layout, days, span);

  function drawBar({ row, index, slot }: RowSlot) {
    const shared = { index, layout, actions, isLifted: row.id === liftedId };
    if (isPhaseRow(row)) {
      return row.span && <PhaseBar key={slot} row={row} {...cut(row.span)} {...shared} />;
    }
    const isCritical = slack && slack.get(row.id) === 0;
    return (
      <TaskBar
        key={slot}
        task={row}
        isSelected={row.id === selectedId}
        isCritical={isCritical}
        shownDates={shownDates}
        {...stateOf(row)}
        {...cut(row)}
        {...shared}
      />
    );
  }

  function drawBaseline({ row, index, slot }: RowSlot) {
    const planned = baseline?.[row.id];
    if (!planned) return null;
    const { left, width, top, height } = barBox(layout, cut(planned), index, false);
    const thickness = Math.round(height * BASELINE_TO_BAR);
    return (
      <View
        key={slot}
        testID="baseline"
        style={[
          styles.baseline,
          { left, width, top: top + height + thickness / 2, height: thickness },
        ]}
      />
    );
  }

  function drawLanding({ row, index, slot }: RowSlot) {
    const landing = landings?.get(row.id);
    if (!landing) return null;
    const box = barBox(layout, cut(landing), index, landing.isMilestone);
    return (
      <View
        key={slot}
        testID="landing"
        style={[
          styles.landing,
          { borderRadius: cornerOf(box.height) },
          landing.isMilestone && styles.diamond,
          box,
        ]}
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
      <PhaseFrames plan={plan} window={window} layout={layout} />
      {today >= days.start && today <= days.end && (
        <View testID="today" style={[styles.today, todayLine]} />
      )}
      {mounted.map(drawBaseline)}
      {mounted.map(drawBar)}
      {mounted.map(drawLanding)}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  today: { position: 'absolute', width: 2, backgroundColor: palette.alert },
  baseline: {
    position: 'absolute',
    borderRadius: CORNER.pill,
    backgroundColor: palette.muted,
  },
  landing: {
    position: 'absolute',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: palette.action,
  },
  diamond: { borderRadius: 3, transform: [{ rotate: '45deg' }, { scale: Math.SQRT1_2 }] },
}));
