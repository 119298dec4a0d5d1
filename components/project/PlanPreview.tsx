import { useState } from 'react';
import { View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { BarLayer } from '@/components/chart/BarLayer';
import { DateColumns } from '@/components/chart/DateColumns';
import { Headings } from '@/components/chart/Headings';
import { NameLayer } from '@/components/chart/NameLayer';
import { ActionButton } from '@/components/ui/ActionButton';
import { SPACE } from '@/constants/theme';
import type { ChartActions } from '@/hooks/chart/useChartActions';
import { useCalendar } from '@/hooks/project/useCalendar';
import { useDateText, useToday } from '@/hooks/useDateText';
import { bordered, themedStyles } from '@/hooks/useTheme';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { fittedDates, layoutOf, middleDayOf, planOf, type Plan } from '@/planning/geometry/layout';
import { windowInSight } from '@/planning/geometry/viewport';
import { taskStateOf } from '@/planning/progress/taskState';
import type { Project } from '@/types/project.types';
import type { Task } from '@/types/records.types';
import { countText } from '@/utils/countText';

/** Every row that is shown has views, so a long plan shows its top, and more when asked. */
const ROWS_AT_A_TIME = 36;
const FIT = { zoom: 'fit', pinchedWidth: null } as const;

const ignore = () => {};
const NO_ACTIONS: ChartActions = {
  onTap: ignore,
  onMenu: ignore,
  onLift: ignore,
  onDrop: ignore,
  onNudge: ignore,
};

interface PlanPreviewProps {
  /** It need not be in the store. */
  project: Project;
  /** How many rows are shown at first. */
  mostRows?: number;
}

/** A still picture of a plan in Fit, as wide as its parent and as high as its rows. */
export function PlanPreview({ project, mostRows = ROWS_AT_A_TIME }: PlanPreviewProps) {
  const styles = useStyles();
  const dates = useDateText();
  const [width, setWidth] = useState(0);
  const plan = planOf(project, useToday());
  const [rowCount, setRowCount] = useState(mostRows);
  const rows = plan.rows.slice(0, rowCount);
  const hiddenCount = plan.rows.length - rows.length;

  return (
    <View style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={`Chart of ${countText(project.tasks.length, 'task')}, ${dates.span(plan.span)}`}
      >
        <View
          testID="plan-preview"
          aria-hidden
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.still}
        >
          {width > 0 && <FittedPlan project={project} plan={{ ...plan, rows }} width={width} />}
        </View>
      </View>
      {hiddenCount > 0 && (
        <View style={styles.rest}>
          <ActionButton
            look="text"
            label={`and ${countText(hiddenCount, 'more row')}`}
            onPress={() => setRowCount(rowCount + ROWS_AT_A_TIME)}
          />
        </View>
      )}
    </View>
  );
}

function FittedPlan({ project, plan, width }: { project: Project; plan: Plan; width: number }) {
  const styles = useStyles();
  const calendar = useCalendar(project.settings);
  // Late warnings on an old plan would read as errors in its import.
  const stateOf = (task: Task) => taskStateOf(project, task, null, calendar);
  const textScale = Math.max(1, useWindowLayout().fontScale);
  // With no height to fill, Fit takes its lowest rows.
  const fitted = layoutOf({ width, height: 0, textScale, origin: plan.span.start }, FIT, plan);
  const { origin, dayWidth } = fittedDates(plan.span, fitted.gridWidth);
  const layout = { ...fitted, origin, gridHeight: plan.rows.length * fitted.rowHeight };
  const window = windowInSight(layout, { middleDay: middleDayOf(plan.span), topRow: 0 });
  const shownDates = useDerivedValue(() => ({ origin, dayWidth }));

  const columns = { layout, firstDay: window.days.start, lastDay: window.days.end, shownDates };
  const rows = { plan, layout, stateOf, selectedId: null, actions: NO_ACTIONS };
  const grid = [styles.grid, { left: layout.nameWidth }];
  return (
    <>
      <View style={grid}>
        <DateColumns {...columns} settings={project.settings} />
        <Headings {...columns} weekStart={project.settings.weekStart} firstDayInSight={origin} />
      </View>
      <View style={[styles.header, { height: layout.headerHeight }]} />
      <View style={[styles.rows, { height: layout.gridHeight }]}>
        <View style={grid}>
          <BarLayer {...rows} window={window} slack={null} shownDates={shownDates} />
        </View>
        <NameLayer {...rows} firstRow={0} endRow={plan.rows.length} shownDates={shownDates} />
      </View>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { ...bordered(palette), overflow: 'hidden' },
  still: { pointerEvents: 'none' },
  header: { borderBottomWidth: 1, borderColor: palette.border },
  rows: { marginVertical: SPACE.xs },
  grid: { position: 'absolute', top: 0, right: 0, bottom: 0, overflow: 'hidden' },
  rest: { alignItems: 'center', borderTopWidth: 1, borderColor: palette.border },
}));
