import { memo } from 'react';
import { Text, View } from 'react-native';

import { nameAccessibility, type NameProps } from '@/components/chart/rowAccessibility';
import { RULE } from '@/components/chart/RowRules';
import { CheckMark } from '@/components/ui/CheckMark';
import { Glyph } from '@/components/ui/Glyph';
import { IndentGuides } from '@/components/ui/IndentGuides';
import { CHART } from '@/constants/chart';
import { CHROME_TEXT_SCALE, SPACE, TYPE } from '@/constants/theme';
import { useDateText } from '@/hooks/useDateText';
import { themedStyles } from '@/hooks/useTheme';
import { barOf } from '@/planning/geometry/bars';
import { indentOf } from '@/planning/outline/indent';
import { isPhaseRow } from '@/planning/outline/rows';
import { spanText } from '@/utils/dateText';

const DATES_HEIGHT = 20;
const CHEVRON_SIZE = 18;
const INDENT_TO_COLUMN = 0.08;

/** A row of the name column, with its dates where there is room. */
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
    <View
      testID="name-row"
      {...nameAccessibility(props)}
      style={[
        styles.cell,
        isPhase && !isChecked && styles.phaseCell,
        { top: index * rowHeight, width: nameWidth, height: rowHeight - RULE, paddingLeft },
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
  );
});

const useStyles = themedStyles((palette) => ({
  cell: {
    position: 'absolute',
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
