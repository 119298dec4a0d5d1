import { memo } from 'react';
import { Text } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';

import { CHROME_TEXT_SCALE, CORNER, TYPE } from '@/constants/theme';
import { useMeasuredWidth } from '@/hooks/chart/useMeasuredWidth';
import { useDateText, useToday } from '@/hooks/useDateText';
import { themedStyles } from '@/hooks/useTheme';
import { xOf, type DateScale } from '@/planning/geometry/bars';
import { periodsIn, type Unit } from '@/planning/geometry/columns';
import {
  headerLinesOf,
  headingLeft,
  headingText,
  isDaysAlone,
  namesItsYear,
  type HeaderLines,
} from '@/planning/geometry/headings';
import type { Layout } from '@/planning/geometry/layout';
import type { Day, Span, Weekday } from '@/types/calendar.types';

interface HeadingsProps {
  layout: Layout;
  weekStart: Weekday;
  firstDay: Day;
  lastDay: Day;
  /** Where the chart rests. Null when the year is named over the name column. */
  firstDayInSight: Day | null;
  shownDates: DerivedValue<DateScale>;
}

/** One or two lines of days, weeks, months, quarters or years. `DateColumns` draws days alone. */
export function Headings(props: HeadingsProps) {
  const lines = headerLinesOf(props.layout, useDateText());
  return isDaysAlone(lines) ? null : <SlidingHeadings {...props} {...lines} />;
}

function SlidingHeadings({
  main,
  above,
  layout,
  weekStart,
  firstDay,
  lastDay,
  firstDayInSight,
  shownDates,
}: HeadingsProps & HeaderLines) {
  const dates = useDateText();
  const today = useToday();
  const units = above ? [above, main] : [main];
  const height = layout.headerHeight / units.length;
  const { origin } = layout;
  const sliding = useAnimatedStyle(() => ({
    transform: [{ translateX: xOf(shownDates.get(), origin) }],
  }));

  function textOf(unit: Unit, period: Span) {
    const hasYear = above ? unit === above : namesItsYear(period, firstDayInSight, layout, dates);
    if (unit === 'month' && hasYear) return dates.monthAndYear(period.start);
    return headingText(unit, period.start, dates);
  }

  const headings = units.flatMap((unit, line) =>
    periodsIn({ start: firstDay, end: lastDay }, unit, weekStart).map((period) => (
      <Heading
        key={`${unit} ${period.start}`}
        {...period}
        unit={unit}
        text={textOf(unit, period)}
        isLower={line > 0}
        isToday={unit === 'day' && period.start === today}
        height={height}
        origin={origin}
        gridWidth={layout.gridWidth}
        shownDates={shownDates}
      />
    )),
  );
  return <Animated.View style={sliding}>{headings}</Animated.View>;
}

interface HeadingProps extends Span {
  unit: Unit;
  text: string;
  isLower: boolean;
  isToday: boolean;
  height: number;
  origin: Day;
  gridWidth: number;
  shownDates: DerivedValue<DateScale>;
}

/** The UI thread places each heading, so that a pinch does not stretch it and no edge cuts it. */
const Heading = memo(function Heading(props: HeadingProps) {
  const { start, end, unit, text, isLower, isToday, height } = props;
  const { origin, gridWidth, shownDates } = props;
  const styles = useStyles();
  const { width, onLayout } = useMeasuredWidth();
  // The whole header slides, so this changes only in a pinch or when the heading meets an edge.
  const left = useDerivedValue(() => {
    const shown = shownDates.get();
    const inGrid = headingLeft(shown, unit, { start, end }, width.get(), gridWidth);
    if (inGrid === null || width.get() === 0) return null;
    return Math.round((inGrid - xOf(shown, origin)) * 100) / 100;
  });
  const placed = useAnimatedStyle(() => ({
    opacity: left.get() === null ? 0 : 1,
    transform: [{ translateX: left.get() ?? 0 }],
  }));

  return (
    <Animated.View
      onLayout={onLayout}
      style={[styles.heading, { top: isLower ? height - 1 : 1, height }, placed]}
    >
      <Text
        maxFontSizeMultiplier={CHROME_TEXT_SCALE}
        style={[
          styles.text,
          unit === 'day' && styles.date,
          isLower && styles.lower,
          isToday && styles.today,
        ]}
      >
        {text}
      </Text>
    </Animated.View>
  );
});

const useStyles = themedStyles((palette) => ({
  heading: { position: 'absolute', justifyContent: 'center' },
  text: { ...TYPE.tag, color: palette.text },
  lower: { fontSize: 11, fontWeight: '500', color: palette.muted },
  date: { minWidth: 22, textAlign: 'center' },
  today: {
    color: palette.onAction,
    backgroundColor: palette.danger,
    borderRadius: CORNER.pill,
    overflow: 'hidden',
  },
}));
