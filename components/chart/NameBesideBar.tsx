import { memo } from 'react';
import { Text } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { PeopleBesideBar } from '@/components/chart/PeopleBesideBar';
import { nameAccessibility, type NameProps } from '@/components/chart/rowAccessibility';
import { TaskMarks } from '@/components/chart/TaskMarks';
import { CheckMark } from '@/components/ui/CheckMark';
import { Glyph } from '@/components/ui/Glyph';
import { CHART } from '@/constants/chart';
import { SPACE, TYPE } from '@/constants/theme';
import { useMeasuredWidth } from '@/hooks/chart/useMeasuredWidth';
import { themedStyles } from '@/hooks/useTheme';
import { barOf, type DateScale } from '@/planning/geometry/bars';
import { boxToClear, nameLeft } from '@/planning/geometry/names';
import { isPhaseRow } from '@/planning/outline/rows';
import type { Span } from '@/types/calendar.types';

interface NameBesideBarProps extends NameProps {
  /** Where a drag would take the bar. The name hides neither that place nor the bar. */
  landing?: Span;
  maxWidth: number;
  isSelected: boolean;
  shownDates: DerivedValue<DateScale>;
}

/** A row's name where there is no name column. The UI thread keeps it by its bar and in sight. */
export const NameBesideBar = memo(function NameBesideBar(props: NameBesideBarProps) {
  const { row, index, isChecked, layout, lateness } = props;
  const { landing, maxWidth, isSelected, shownDates } = props;
  const styles = useStyles();
  const { width, onLayout } = useMeasuredWidth();
  const { rowHeight, barHeight, narrowestBar, gridWidth, textScale } = layout;
  const { span, shape } = barOf(row);
  const landingSpan = landing && { start: landing.start, end: landing.end };
  const isMilestone = shape === 'milestone';
  const isPhase = isPhaseRow(row);
  const name = isPhase ? row.phase.name : row.name;
  const accessibility = nameAccessibility(props);

  const placed = useAnimatedStyle(() => {
    const scale = { ...shownDates.get(), rowHeight, barHeight, narrowestBar };
    const bar = span && boxToClear(scale, span, landingSpan ?? span, isMilestone);
    return {
      opacity: width.get() > 0 ? 1 : 0,
      transform: [{ translateX: nameLeft(bar, width.get(), gridWidth, isSelected) }],
    };
  });

  return (
    <>
      <Animated.View
        // In Select the name becomes a wider checkbox, which has to be measured afresh.
        key={accessibility.role}
        {...accessibility}
        onLayout={onLayout}
        style={[styles.place, { top: index * rowHeight, height: rowHeight, maxWidth }, placed]}
      >
        {isChecked !== undefined && <CheckMark isSmall isChecked={isChecked} tone="action" />}
        {!isPhase && <TaskMarks {...props} task={row} />}
        <Text
          numberOfLines={rowHeight > 2.4 * CHART.nameLineHeight * textScale ? 2 : 1}
          style={[
            styles.name,
            isPhase ? styles.phaseName : row.done && styles.doneName,
            lateness && styles.lateName,
          ]}
        >
          {lateness === 'late' ? `${name} · late` : name}
        </Text>
        {isPhase && row.isCollapsed && <Glyph name="forward" size={16} ink="muted" />}
      </Animated.View>
      {!isPhase && row.people.length > 0 && (
        <PeopleBesideBar {...props} task={row} leavesGap={isSelected} nameWidth={width} />
      )}
    </>
  );
});

const useStyles = themedStyles((palette) => ({
  place: { position: 'absolute', flexDirection: 'row', alignItems: 'center' },
  name: {
    ...TYPE.small,
    flexShrink: 1,
    fontWeight: '500',
    lineHeight: CHART.nameLineHeight,
    color: palette.text,
    textAlign: 'left',
    paddingHorizontal: 3,
    borderRadius: SPACE.xs,
    // Nearly opaque, so that the today line does not strike through the letters.
    backgroundColor: `${palette.card}D0`,
  },
  phaseName: { fontWeight: '800' },
  doneName: { color: palette.muted },
  lateName: { color: palette.danger },
}));
