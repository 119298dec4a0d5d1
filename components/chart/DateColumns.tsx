import { memo } from 'react';
import { Text, View } from 'react-native';

import type { Zoom } from '@/constants/chart';
import { CHROME_TEXT_SCALE, CORNER, SPACE, TYPE } from '@/constants/theme';
import { useHolidays } from '@/hooks/useCalendar';
import { useDateText, useToday } from '@/hooks/useDateText';
import { themedStyles } from '@/hooks/useTheme';
import { calendarWithDaysOff } from '@/planning/calendar';
import { partsOf } from '@/planning/days';
import { widthOf, xOf } from '@/planning/geometry/bars';
import { daysOffIn, periodsIn } from '@/planning/geometry/columns';
import type { Layout } from '@/planning/geometry/viewport';
import type { Day } from '@/types/calendar.types';
import type { ProjectSettings } from '@/types/records.types';

interface DateColumnsProps {
  settings: ProjectSettings;
  layout: Layout;
  firstDay: Day;
  lastDay: Day;
}

/** The date header, and under it the shading of days off and the lines between weeks or months. */
export function DateColumns({ settings, layout, firstDay, lastDay }: DateColumnsProps) {
  const { zoom } = layout;
  const today = useToday();
  const holidays = useHolidays(settings);
  const days = { start: firstDay, end: lastDay };
  const top = layout.headerHeight;

  return (
    <>
      {daysOffIn(days, calendarWithDaysOff(settings, [])).map((run) => (
        <Stripe
          key={run.start}
          look="dayOff"
          top={top}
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
      {periodsIn(days, zoom === 'month' ? 'month' : 'week', settings.weekStart).map(({ start }) => (
        <Stripe key={start} look="rule" top={0} left={xOf(layout, start)} width={1} />
      ))}
      {periodsIn(days, zoom, settings.weekStart).map((period) => (
        <Heading
          key={period.start}
          day={period.start}
          zoom={zoom}
          isToday={period.start === today}
          left={xOf(layout, period.start)}
          width={widthOf(layout, period)}
          height={top}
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
}

const Stripe = memo(function Stripe({ look, ...place }: StripeProps) {
  const styles = useStyles();
  return <View testID={look} style={[styles[look], place]} />;
});

interface HeadingProps {
  day: Day;
  zoom: Zoom;
  isToday: boolean;
  left: number;
  width: number;
  height: number;
}

const Heading = memo(function Heading({ day, zoom, isToday, left, width, height }: HeadingProps) {
  const styles = useStyles();
  const dates = useDateText();

  if (zoom !== 'day') {
    return (
      <Text maxFontSizeMultiplier={CHROME_TEXT_SCALE} style={[styles.period, { left, width }]}>
        {zoom === 'week' ? dates.short(day) : dates.month(day)}
      </Text>
    );
  }
  // Any day with the same weekday has the same letter, so seven texts serve the whole chart.
  const letter = dates.weekdayLetter(day % 7);
  return (
    <View style={[styles.day, { left, width, height }]}>
      <Text maxFontSizeMultiplier={CHROME_TEXT_SCALE} style={styles.letter}>
        {letter}
      </Text>
      <Text
        maxFontSizeMultiplier={CHROME_TEXT_SCALE}
        style={[styles.date, isToday && styles.today]}
      >
        {partsOf(day).date}
      </Text>
    </View>
  );
});

const stripe = { position: 'absolute', bottom: 0 } as const;

const useStyles = themedStyles((palette) => ({
  dayOff: { ...stripe, backgroundColor: palette.dayOff },
  holiday: { ...stripe, backgroundColor: palette.holiday },
  rule: { ...stripe, backgroundColor: palette.border },
  period: {
    ...TYPE.tag,
    position: 'absolute',
    top: SPACE.md,
    lineHeight: 20,
    paddingLeft: SPACE.sm,
    color: palette.text,
  },
  day: { position: 'absolute', alignItems: 'center', justifyContent: 'center', gap: 2 },
  letter: { fontSize: 11, color: palette.muted },
  date: { ...TYPE.tag, minWidth: 22, lineHeight: 22, textAlign: 'center', color: palette.text },
  today: {
    color: palette.onAction,
    backgroundColor: palette.danger,
    borderRadius: CORNER.pill,
    overflow: 'hidden',
  },
}));
