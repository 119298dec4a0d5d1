import { memo } from 'react';
import { Text, View } from 'react-native';

import { nameAccessibility } from '@/components/chart/rowAccessibility';
import { CheckMark } from '@/components/ui/CheckMark';
import { Glyph } from '@/components/ui/Glyph';
import { IndentGuides } from '@/components/ui/IndentGuides';
import { CHART } from '@/constants/chart';
import { CHROME_TEXT_SCALE, SPACE, TYPE } from '@/constants/theme';
import type { ChartActions } from '@/hooks/chart/useChartActions';
import { useDateText } from '@/hooks/useDateText';
import { themedStyles } from '@/hooks/useTheme';
import { barOf } from '@/planning/geometry/bars';
import type { Layout } from '@/planning/geometry/layout';
import { indentOf } from '@/planning/outline/indent';
import { isPhaseRow, type Row } from '@/planning/outline/rows';
import type { TaskState } from '@/planning/progress/taskState';
import { spanText } from '@/utils/dateText';

const DATES_HEIGHT = 20;
const CHEVRON_SIZE = 18;
const INDENT_TO_COLUMN = 0.08;

export interface NameProps extends TaskState {
  row: Row;
  index: number;
  depth: number;
  /** For screen readers, which cannot see the indent. */
  phaseName: string | undefined;
  /** Undefined while the user is not selecting. */
  isChecked: boolean | undefined;
  layout: Layout;
  actions: ChartActions;
}

/** A row of the name column, with its dates where there is room, and the rule under the row. */
export const NameCell = memo(function NameCell(props: NameProps) {
  const { row, index, depth, isChecked, layout, lateness } = props;
  const styles = useStyles();
  const dates = useDateText();
  const { rowHeight, nameWidth, textScale } = layout;
  const { span } = barOf(row);
  const isPhase = isPhaseRow(row);
  const name = isPhase ? row.phase.name : row.name;
  const step = nameWidth * INDENT_TO_COLUMN;
  const indent = indentOf(depth, step);
  const paddingLeft = indent + (isPhase ? CHEVRON_SIZE : SPACE.inset);
  const linesOverDates = Math.floor(
    (rowHeight - DATES_HEIGHT) / (CHART.nameLineHeight * textScale),
  );

  return (
    <View testID="name-row" style={[styles.row, { top: index * rowHeight, height: rowHeight }]}>
      <View
        {...nameAccessibility(props)}
        style={[
          styles.cell,
          isPhase && !isChecked && styles.phaseCell,
          { width: nameWidth, paddingLeft },
        ]}
      >
        {depth > 0 && <IndentGuides depth={depth} left={CHEVRON_SIZE / 2} step={step} />}
        {isPhase && (
          <View style={[styles.disclosure, { left: indent }]}>
            <Glyph name={row.isCollapsed ? 'forward' : 'down'} size={CHEVRON_SIZE} ink="muted" />
          </View>
        )}
        {isChecked !== undefined && (
          <View style={[styles.check, linesOverDates > 0 && styles.overDates]}>
            <CheckMark isSmall isChecked={isChecked} tone="action" />
          </View>
        )}
        <Text
          numberOfLines={Math.max(1, linesOverDates)}
          style={[
            styles.name,
            linesOverDates < 1 && styles.nameOnLowRow,
            isPhase ? styles.phaseName : row.done && styles.doneName,
            isChecked !== undefined && styles.besideCheck,
          ]}
        >
          {name}
        </Text>
        {linesOverDates > 0 && (
          <Text
            numberOfLines={1}
            maxFontSizeMultiplier={CHROME_TEXT_SCALE}
            style={[styles.dates, lateness === 'overdue' && styles.overdue]}
          >
            {span ? spanText(span, dates.short) : 'No tasks'}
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
    paddingRight: SPACE.xs,
  },
  phaseCell: { backgroundColor: palette.page },
  disclosure: { position: 'absolute' },
  besideCheck: { marginRight: 20 },
  overDates: { marginBottom: SPACE.md },
  check: { position: 'absolute', right: 6 },
  name: {
    ...TYPE.control,
    fontWeight: '600',
    lineHeight: CHART.nameLineHeight,
    color: palette.text,
    textAlign: 'left',
  },
  nameOnLowRow: { ...TYPE.small, fontWeight: '500' },
  phaseName: { fontWeight: '800' },
  doneName: { color: palette.muted },
  dates: { fontSize: 11, color: palette.muted },
  overdue: { color: palette.danger },
}));
