import { memo } from 'react';
import { Text, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { EdgeMarker } from '@/components/chart/EdgeMarker';
import { rowAccess } from '@/components/chart/rowAccess';
import { Glyph } from '@/components/ui/Glyph';
import { Label } from '@/components/ui/Label';
import { CHROME_TEXT_SCALE, SPACE, TYPE } from '@/constants/theme';
import type { ChartActions } from '@/hooks/chart/useChartActions';
import { useDateText } from '@/hooks/useDateText';
import { useTaskStates } from '@/hooks/useTaskStates';
import { themedStyles } from '@/hooks/useTheme';
import { NEW_ROW, targetOf } from '@/planning/geometry/hitTest';
import type { Layout } from '@/planning/geometry/viewport';
import { isPhaseRow, type Row } from '@/planning/rows';
import type { Project } from '@/types/project.types';
import { spanText } from '@/utils/dateText';

/** The hint on the empty row is for someone's first few tasks. */
const MOST_ROWS_WITH_HINT = 2;

const rowSize = ({ nameWidth, gridWidth, rowHeight }: Layout) => ({
  width: nameWidth + gridWidth,
  height: rowHeight,
});

interface SharedProps {
  layout: Layout;
  /** Null until edge markers are wanted. */
  shownX: SharedValue<number> | null;
  actions: ChartActions;
}

interface NameLayerProps extends SharedProps {
  project: Project;
  rows: Row[];
  firstRow: number;
  endRow: number;
  selectedId: string | null;
}

/** What stays pinned in each row: the name and dates, the rule under it, and the edge marker. */
export function NameLayer({
  project,
  rows,
  firstRow,
  endRow,
  selectedId,
  layout,
  shownX,
  actions,
}: NameLayerProps) {
  const styles = useStyles();
  const stateOf = useTaskStates(project);
  return (
    <>
      {rows.slice(firstRow, endRow).map((row) => (
        <NameRow
          key={row.id}
          row={row}
          isSelected={row.id === selectedId}
          isOverdue={!isPhaseRow(row) && stateOf(row).lateness === 'overdue'}
          layout={layout}
          shownX={shownX}
          actions={actions}
        />
      ))}
      {firstRow <= rows.length && rows.length < endRow && (
        <View style={[styles.newRow, rowSize(layout)]}>
          <View
            {...rowAccess('New task', NEW_ROW, actions)}
            style={[styles.newName, { width: layout.nameWidth }]}
          >
            <Glyph name="add" size={16} ink="action" />
            <Label kind="control" ink="action" isChrome>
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

interface NameRowProps extends SharedProps {
  row: Row;
  isSelected: boolean;
  isOverdue: boolean;
}

const NameRow = memo(function NameRow({
  row,
  isSelected,
  isOverdue,
  layout,
  shownX,
  actions,
}: NameRowProps) {
  const styles = useStyles();
  const dates = useDateText();
  const target = targetOf(row);
  const isPhase = isPhaseRow(row);
  const name = isPhase ? row.phase.name : row.name;

  return (
    <View testID="name-row" style={[styles.row, isSelected && styles.selected, rowSize(layout)]}>
      <View
        {...rowAccess(name, target, actions)}
        aria-expanded={isPhase ? !row.isCollapsed : undefined}
        style={[styles.cell, isPhase && styles.phaseCell, { width: layout.nameWidth }]}
      >
        {isPhase && (
          <View style={styles.disclosure}>
            <Glyph name={row.isCollapsed ? 'forward' : 'down'} size={18} ink="muted" />
          </View>
        )}
        <Text
          numberOfLines={2}
          style={[styles.name, isPhase ? styles.phaseName : row.done && styles.doneName]}
        >
          {name}
        </Text>
        <Text
          numberOfLines={1}
          maxFontSizeMultiplier={CHROME_TEXT_SCALE}
          style={[styles.dates, isOverdue && styles.overdue]}
        >
          {target.span ? spanText(target.span, dates.short) : 'No tasks'}
        </Text>
      </View>
      {shownX && <EdgeMarker row={row} layout={layout} shownX={shownX} />}
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  row: {
    justifyContent: 'center',
    borderBottomWidth: 1,
    borderBottomColor: palette.rule,
    pointerEvents: 'box-none',
  },
  selected: { backgroundColor: palette.selection },
  cell: {
    flex: 1,
    justifyContent: 'center',
    gap: 2,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
  },
  phaseCell: { paddingLeft: SPACE.lg, backgroundColor: palette.page },
  disclosure: { position: 'absolute', left: SPACE.xs },
  name: {
    ...TYPE.control,
    fontWeight: '600',
    lineHeight: 15,
    color: palette.text,
    textAlign: 'left',
  },
  phaseName: { fontWeight: '800' },
  doneName: { color: palette.muted },
  dates: { fontSize: 11, color: palette.muted },
  overdue: { color: palette.danger },
  newRow: { flexDirection: 'row', alignItems: 'center' },
  newName: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingLeft: SPACE.inset,
  },
  hint: { flex: 1, textAlign: 'right', paddingRight: SPACE.md },
}));
