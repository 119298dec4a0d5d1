import { View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { Headings } from '@/components/chart/Headings';
import { Label } from '@/components/ui/Label';
import { SPACE } from '@/constants/theme';
import { useView } from '@/hooks/project/useProject';
import { useDateText } from '@/hooks/useDateText';
import { themedStyles } from '@/hooks/useTheme';
import { xOf, type DateScale } from '@/planning/geometry/bars';
import { periodsIn, yearLabel, type Unit } from '@/planning/geometry/columns';
import { headerLinesOf } from '@/planning/geometry/headings';
import { isFitted, type Layout } from '@/planning/geometry/layout';
import { daysPerScreen } from '@/planning/geometry/viewport';
import type { Day, Span, Weekday } from '@/types/calendar.types';

/** What one line of headings leaves unsaid, by its unit. */
const CORNER_UNITS: Partial<Record<Unit, Unit>> = { day: 'month', week: 'month', month: 'year' };

interface ChartHeaderProps {
  projectId: string;
  layout: Layout;
  weekStart: Weekday;
  firstDay: Day;
  lastDay: Day;
  shownDates: DerivedValue<DateScale>;
}

/** The headings of the dates, and over the name column their month or year. */
export function ChartHeader({ projectId, ...headings }: ChartHeaderProps) {
  const { layout, firstDay, lastDay, shownDates } = headings;
  const styles = useStyles();
  const { main, above } = headerLinesOf(layout, useDateText());
  const cornerUnit = layout.nameWidth > 0 && !above ? CORNER_UNITS[main] : undefined;
  const firstDayInSight = useView(projectId, ({ middleDay }) =>
    cornerUnit || !isFitted(layout) || middleDay === null
      ? null
      : middleDay - daysPerScreen(layout) / 2,
  );

  return (
    <View aria-hidden style={[styles.header, { height: layout.headerHeight }]}>
      {cornerUnit &&
        periodsIn({ start: firstDay, end: lastDay }, cornerUnit, 0).map((period) => (
          <CornerName
            key={period.start}
            {...period}
            unit={cornerUnit}
            layout={layout}
            shownDates={shownDates}
          />
        ))}
      <View style={[styles.headings, { left: layout.nameWidth }]}>
        <Headings {...headings} firstDayInSight={firstDayInSight} />
      </View>
    </View>
  );
}

interface CornerNameProps extends Span {
  unit: Unit;
  layout: Layout;
  shownDates: DerivedValue<DateScale>;
}

/** Each mounted period has a name ready and the UI thread shows one, so scrolling renders nothing. */
function CornerName({ start, end, unit, layout, shownDates }: CornerNameProps) {
  const styles = useStyles();
  const dates = useDateText();
  // A year is read together with the month that stands next to it.
  const x = unit === 'year' ? 0 : layout.gridWidth / 2;
  const showing = useAnimatedStyle(() => {
    const shown = shownDates.get();
    return { opacity: xOf(shown, start) <= x && x < xOf(shown, end + 1) ? 1 : 0 };
  });

  return (
    <Animated.View style={[styles.corner, { width: layout.nameWidth }, showing]}>
      <Label kind="title" isChrome>
        {unit === 'year' ? yearLabel(start) : dates.monthAndYear(start)}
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
  corner: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    paddingLeft: SPACE.md,
  },
}));
