import { memo } from 'react';
import { Text, View } from 'react-native';

import { rowAccess } from '@/components/chart/rowAccess';
import { Glyph } from '@/components/ui/Glyph';
import { CHART } from '@/constants/chart';
import { CHROME_TEXT_SCALE, SPACE, TYPE } from '@/constants/theme';
import type { ChartActions } from '@/hooks/chart/useChartActions';
import { useDateText } from '@/hooks/useDateText';
import { themedStyles } from '@/hooks/useTheme';
import { targetOf } from '@/planning/geometry/hitTest';
import type { Layout } from '@/planning/geometry/layout';
import { isPhaseRow, type Row } from '@/planning/rows';
import type { TaskState } from '@/planning/taskState';
import { spanText } from '@/utils/dateText';

const DATES_HEIGHT = 20;

export interface NameProps extends TaskState {
  row: Row;
  index: number;
  layout: Layout;
  actions: ChartActions;
}

/** A row of the name column, with its dates where there is room, and the rule under the row. */
export const NameCell = memo(function NameCell({
  row,
  index,
  layout,
  lateness,
  actions,
}: NameProps) {
  const styles = useStyles();
  const dates = useDateText();
  const { rowHeight, nameWidth, textScale } = layout;
  const target = targetOf(row);
  const isPhase = isPhaseRow(row);
  const name = isPhase ? row.phase.name : row.name;
  const linesOverDates = Math.floor(
    (rowHeight - DATES_HEIGHT) / (CHART.nameLineHeight * textScale),
  );

  return (
    <View testID="name-row" style={[styles.row, { top: index * rowHeight, height: rowHeight }]}>
      <View
        {...rowAccess(name, target, actions)}
        aria-expanded={isPhase ? !row.isCollapsed : undefined}
        style={[styles.cell, isPhase && styles.phaseCell, { width: nameWidth }]}
      >
        {isPhase && (
          <View style={styles.disclosure}>
            <Glyph name={row.isCollapsed ? 'forward' : 'down'} size={18} ink="muted" />
          </View>
        )}
        <Text
          numberOfLines={Math.max(1, linesOverDates)}
          style={[styles.name, isPhase ? styles.phaseName : row.done && styles.doneName]}
        >
          {name}
        </Text>
        {linesOverDates > 0 && (
          <Text
            numberOfLines={1}
            maxFontSizeMultiplier={CHROME_TEXT_SCALE}
            style={[styles.dates, lateness === 'overdue' && styles.overdue]}
          >
            {target.span ? spanText(target.span, dates.short) : 'No tasks'}
          </Text>
        )}
      </View>
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    borderBottomWidth: 1,
    borderBottomColor: palette.rule,
    pointerEvents: 'box-none',
  },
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
    lineHeight: CHART.nameLineHeight,
    color: palette.text,
    textAlign: 'left',
  },
  phaseName: { fontWeight: '800' },
  doneName: { color: palette.muted },
  dates: { fontSize: 11, color: palette.muted },
  overdue: { color: palette.danger },
}));
