import { memo } from 'react';
import { View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';

import { DayHeadings } from '@/components/chart/DayHeadings';
import { useHolidays } from '@/hooks/project/useCalendar';
import { useDateText } from '@/hooks/useDateText';
import { themedStyles } from '@/hooks/useTheme';
import { calendarWithDaysOff } from '@/planning/dates/calendar';
import { widthOf, xOf, type DateScale } from '@/planning/geometry/bars';
import { daysOffIn, periodsIn, type Unit } from '@/planning/geometry/columns';
import { headerLinesOf, isDaysAlone } from '@/planning/geometry/headings';
import type { Layout } from '@/planning/geometry/layout';
import type { Day } from '@/types/calendar.types';
import type { ProjectSettings } from '@/types/records.types';

interface DateColumnsProps {
  settings: ProjectSettings;
  layout: Layout;
  firstDay: Day;
  lastDay: Day;
  shownDates: DerivedValue<DateScale>;
}

/** All that only moves sideways: shaded days off, the rules between periods, and Day's dates. */
export function DateColumns(props: DateColumnsProps) {
  const { settings, layout, firstDay, lastDay } = props;
  const { main, above } = headerLinesOf(layout, useDateText());
  const days = { start: firstDay, end: lastDay };
  const half = layout.headerHeight / 2;
  const drawRules = (unit: Unit, top: number, height?: number) =>
    periodsIn(days, unit, settings.weekStart).map(({ start }) => (
      <Stripe
        key={start}
        look="rule"
        top={top}
        left={xOf(layout, start)}
        width={1}
        height={height}
      />
    ));
  // Only one of a header's two lines is ruled down the grid: weeks or months, or else years.
  const rulesYears = main === 'quarter';

  return (
    <>
      {layout.shadesDaysOff && <DaysOff {...props} />}
      {above && drawRules(above, 0, rulesYears ? undefined : half)}
      {drawRules(main === 'day' ? 'week' : main, above ? half : 0, rulesYears ? half : undefined)}
      {isDaysAlone({ main, above }) && <DayHeadings {...props} />}
    </>
  );
}

function DaysOff({ settings, layout, firstDay, lastDay }: DateColumnsProps) {
  const holidays = useHolidays(settings);
  const days = { start: firstDay, end: lastDay };

  return (
    <>
      {daysOffIn(days, calendarWithDaysOff(settings, [])).map((run) => (
        <Stripe
          key={run.start}
          look="dayOff"
          top={layout.headerHeight}
          left={xOf(layout, run.start)}
          width={widthOf(layout, run)}
        />
      ))}
      {holidays
        .filter(({ day }) => day >= firstDay && day <= lastDay)
        .map(({ day }) => (
          <Stripe
            key={day}
            look="holiday"
            top={0}
            left={xOf(layout, day)}
            width={layout.dayWidth}
          />
        ))}
    </>
  );
}

interface StripeProps {
  look: 'dayOff' | 'holiday' | 'rule';
  top: number;
  left: number;
  width: number;
  /** Without one, it reaches the bottom. */
  height?: number;
}

const Stripe = memo(function Stripe({ look, ...place }: StripeProps) {
  const styles = useStyles();
  return <View testID={look} style={[styles[look], place]} />;
});

const stripe = { position: 'absolute', bottom: 0 } as const;

const useStyles = themedStyles((palette) => ({
  dayOff: { ...stripe, backgroundColor: palette.dayOff },
  holiday: { ...stripe, backgroundColor: palette.holiday },
  rule: { ...stripe, backgroundColor: palette.border },
}));
