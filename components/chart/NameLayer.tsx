import { Fragment } from 'react';
import { View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';

import { NameBesideBar } from '@/components/chart/NameBesideBar';
import { NameCell } from '@/components/chart/NameCell';
import { PeopleBesideBar } from '@/components/chart/PeopleBesideBar';
import { rowAccessibility } from '@/components/chart/rowAccessibility';
import { RowRules } from '@/components/chart/RowRules';
import { Glyph } from '@/components/ui/Glyph';
import { Label } from '@/components/ui/Label';
import { CHART } from '@/constants/chart';
import { SPACE } from '@/constants/theme';
import { NEW_ROW } from '@/hooks/chart/hitTest';
import type { ChartActions } from '@/hooks/chart/useChartActions';
import type { Drag } from '@/hooks/chart/useDragging';
import { themedStyles } from '@/hooks/useTheme';
import type { MovePreview } from '@/planning/edits/moveBar';
import type { DateScale } from '@/planning/geometry/bars';
import type { Layout, Plan } from '@/planning/geometry/layout';
import { roomForName } from '@/planning/geometry/names';
import { rowSlots, type RowSlot } from '@/planning/geometry/viewport';
import { depthOf, phaseOf } from '@/planning/outline/outline';
import { isPhaseRow, type Row } from '@/planning/outline/rows';
import type { TaskState } from '@/planning/progress/taskState';
import type { Task } from '@/types/records.types';

/** The hint on the empty row is for someone's first few tasks. */
const MOST_ROWS_WITH_HINT = 2;
const ON_TIME: TaskState = { lateness: null, overrun: 0 };

interface NameLayerProps {
  plan: Plan;
  firstRow: number;
  endRow: number;
  layout: Layout;
  selectedId: string | null;
  /** By id, the rows ticked in Select. */
  selection?: ReadonlyMap<string, unknown> | null;
  drag?: Drag | null;
  landings?: MovePreview['landings'];
  shownDates: DerivedValue<DateScale>;
  stateOf(task: Task): TaskState;
  actions: ChartActions;
}

/** What stays in sight in each row, however the dates scroll: its name and its people. */
export function NameLayer({
  plan: { rows, span, phases },
  firstRow,
  endRow,
  layout,
  selectedId,
  selection,
  drag,
  landings,
  shownDates,
  stateOf,
  actions,
}: NameLayerProps) {
  const styles = useStyles();
  const mounted = rowSlots(layout, rows, firstRow, endRow);
  const isTinted = ({ id }: Row) => selection?.has(id) ?? id === selectedId;
  const placeOf = (index: number) => ({ top: index * layout.rowHeight, height: layout.rowHeight });

  function drawName({ row, index, slot }: RowSlot) {
    const shared = {
      row,
      index,
      depth: depthOf({ phases }, row),
      phaseName: phaseOf({ phases }, row)?.name,
      isChecked: selection?.has(row.id),
      layout,
      actions,
      ...(isPhaseRow(row) ? ON_TIME : stateOf(row)),
    };
    const landing = row.id === drag?.id ? drag.to : landings?.get(row.id);
    if (layout.nameWidth > 0) {
      return (
        <Fragment key={slot}>
          <NameCell {...shared} />
          {!isPhaseRow(row) && row.people.length > 0 && (
            <PeopleBesideBar
              task={row}
              index={index}
              layout={layout}
              landing={landing}
              leavesGap
              shownDates={shownDates}
            />
          )}
        </Fragment>
      );
    }
    return (
      <NameBesideBar
        key={row.id}
        {...shared}
        landing={landing}
        maxWidth={roomForName(layout, span, row, row.id === selectedId)}
        isSelected={row.id === selectedId}
        shownDates={shownDates}
      />
    );
  }

  return (
    <>
      {mounted.map(
        ({ row, index }) =>
          isTinted(row) && <View key={row.id} style={[styles.selected, placeOf(index)]} />,
      )}
      {layout.nameWidth > 0 && (
        <RowRules firstRow={firstRow} rowCount={mounted.length} rowHeight={layout.rowHeight} />
      )}
      {mounted.map(drawName)}
      {!selection && firstRow <= rows.length && rows.length < endRow && (
        <View style={[styles.newRow, placeOf(rows.length)]}>
          <View {...rowAccessibility('New task', NEW_ROW, actions)} style={styles.newName}>
            <Glyph name="add" size={16} ink="action" />
            <Label kind="control" ink="action" isChrome style={styles.overTodayLine}>
              New task
            </Label>
          </View>
          {rows.length <= MOST_ROWS_WITH_HINT && (
            <Label kind="small" ink="muted" isChrome style={styles.hint}>
              Hold to draw a bar
            </Label>
          )}
        </View>
      )}
    </>
  );
}

const fullWidth = { position: 'absolute', left: 0, right: 0 } as const;

const useStyles = themedStyles((palette) => ({
  selected: { ...fullWidth, backgroundColor: palette.selection, pointerEvents: 'none' },
  newRow: { ...fullWidth, flexDirection: 'row', alignItems: 'center' },
  newName: {
    minWidth: CHART.nameWidth,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingLeft: SPACE.inset,
  },
  overTodayLine: { backgroundColor: palette.card },
  hint: { flex: 1, textAlign: 'right', paddingRight: SPACE.md },
}));
