import { View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { Headings } from '@/components/chart/Headings';
import { Label } from '@/components/ui/Label';
import { SPACE } from '@/constants/theme';
import { useView } from '@/hooks/project/useProject';
import { useDateText } from '@/hooks/useDateText';
import { themedStyles } from '@/hooks/useTheme';
import { xOf, type DateScale } from '@/planning/geometry/bars';
import { periodsIn } from '@/planning/geometry/columns';
import { headerLinesOf } from '@/planning/geometry/headings';
import type { Layout } from '@/planning/geometry/layout';
import { daysInSight } from '@/planning/geometry/viewport';
import type { Day, Span, Weekday } from '@/types/calendar.types';

interface ChartHeaderProps {
  projectId: string;
  layout: Layout;
  weekStart: Weekday;
  firstDay: Day;
  lastDay: Day;
  shownDates: DerivedValue<DateScale>;
}

/** The headings of the dates, and over the name column the month that is in the middle of the grid. */
export function ChartHeader({ projectId, ...headings }: ChartHeaderProps) {
  const { layout, firstDay, lastDay, shownDates } = headings;
  const styles = useStyles();
  const { main, above } = headerLinesOf(layout, useDateText());
  const namesMonth = layout.nameWidth > 0 && !above && ['day', 'week', 'month'].includes(main);
  const firstDayInSight = useView(projectId, ({ middleDay }) =>
    namesMonth || middleDay === null ? null : middleDay - daysInSight(layout) / 2,
  );

  return (
    <View aria-hidden style={[styles.header, { height: layout.headerHeight }]}>
      {namesMonth &&
        periodsIn({ start: firstDay, end: lastDay }, 'month', 0).map((month) => (
          <MonthName key={month.start} {...month} layout={layout} shownDates={shownDates} />
        ))}
      <View style={[styles.headings, { left: layout.nameWidth }]}>
        <Headings {...headings} firstDayInSight={firstDayInSight} />
      </View>
    </View>
  );
}

interface MonthNameProps extends Span {
  layout: Layout;
  shownDates: DerivedValue<DateScale>;
}

/** Every mounted month has a name ready and the UI thread shows one, so scrolling renders nothing. */
function MonthName({ start, end, layout: { nameWidth, gridWidth }, shownDates }: MonthNameProps) {
  const styles = useStyles();
  const dates = useDateText();
  const showing = useAnimatedStyle(() => {
    const shown = shownDates.get();
    const isInMiddle = xOf(shown, start) <= gridWidth / 2 && xOf(shown, end + 1) > gridWidth / 2;
    return { opacity: isInMiddle ? 1 : 0 };
  });

  return (
    <Animated.View style={[styles.month, { width: nameWidth }, showing]}>
      <Label kind="title" isChrome>
        {dates.monthAndYear(start)}
      </Label>
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => ({
  header: {
    position: 'absolute',
    left: 0,
    right: 0,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: palette.border,
    pointerEvents: 'none',
  },
  headings: { position: 'absolute', top: -1, right: 0, bottom: 0 },
  month: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    paddingLeft: SPACE.md,
  },
}));
