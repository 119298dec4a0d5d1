import { memo } from 'react';
import { Text, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';

import { CHROME_TEXT_SCALE, CORNER, TYPE } from '@/constants/theme';
import { useDateText, useToday } from '@/hooks/useDateText';
import { themedStyles } from '@/hooks/useTheme';
import { middleOf, xOf, type DateScale } from '@/planning/geometry/bars';
import { dateLabel } from '@/planning/geometry/columns';
import { firstDayPast } from '@/planning/geometry/headings';
import type { Layout } from '@/planning/geometry/layout';
import { daySlots } from '@/planning/geometry/viewport';
import type { Day } from '@/types/calendar.types';

/** The text is scaled here and not by the system, so that today's disc stays behind its date. */
function sizesOf({ textScale }: Layout) {
  const scale = Math.min(textScale, CHROME_TEXT_SCALE);
  return {
    width: 22 * scale,
    lineHeight: 20 * scale,
    letterSize: 11 * scale,
    dateSize: TYPE.tag.fontSize * scale,
  };
}

interface DayHeadingsProps {
  layout: Layout;
  firstDay: Day;
  lastDay: Day;
  shownDates: DerivedValue<DateScale>;
}

/**
 * Each date under its weekday's letter. There are dozens of them, so the UI thread does not place
 * each one as it does other headings: they are plain texts that move with the columns.
 */
export function DayHeadings({ layout, firstDay, lastDay, shownDates }: DayHeadingsProps) {
  const dates = useDateText();
  const today = useToday();

  return (
    <>
      {daySlots(layout, { start: firstDay, end: lastDay }).map(({ day, slot }) => (
        <DayHeading
          key={slot}
          day={day}
          // Formatting a date is slow, and any day with the same weekday has the same letter.
          letter={dates.weekdayLetter(day % 7)}
          isToday={day === today}
          layout={layout}
        />
      ))}
      <EdgeCover side={-1} layout={layout} shownDates={shownDates} />
      <EdgeCover side={1} layout={layout} shownDates={shownDates} />
    </>
  );
}

interface DayHeadingProps {
  day: Day;
  letter: string;
  isToday: boolean;
  layout: Layout;
}

const DayHeading = memo(function DayHeading({ day, letter, isToday, layout }: DayHeadingProps) {
  const styles = useStyles();
  const { width, lineHeight, letterSize, dateSize } = sizesOf(layout);
  const left = middleOf(layout, day) - width / 2;
  const middle = layout.headerHeight / 2 - 1;
  const disc = { left, top: middle + (lineHeight - width) / 2, width, height: width };
  const lines = { left, top: middle - lineHeight, width, lineHeight, fontSize: dateSize };

  return (
    <>
      {isToday && <View style={[styles.disc, disc]} />}
      <Text allowFontScaling={false} style={[styles.date, isToday && styles.onDisc, lines]}>
        <Text style={[styles.letter, { fontSize: letterSize }]}>{letter}</Text>
        {`\n${dateLabel(day)}`}
      </Text>
    </>
  );
});

interface EdgeCoverProps {
  side: -1 | 1;
  layout: Layout;
  shownDates: DerivedValue<DateScale>;
}

/** Hides the date that an edge of the grid cuts through, since "25" would read as "5". */
function EdgeCover({ side, layout, shownDates }: EdgeCoverProps) {
  const styles = useStyles();
  const { width } = sizesOf(layout);
  const { gridWidth } = layout;
  // Derived first, so that the view is updated when the day changes and not on every frame.
  const day = useDerivedValue(() => firstDayPast(shownDates.get(), side, gridWidth, width));
  const placed = useAnimatedStyle(() => ({ transform: [{ translateX: xOf(layout, day.get()) }] }));
  return (
    <Animated.View
      style={[styles.cover, { width: layout.dayWidth - 1, height: layout.headerHeight }, placed]}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  date: { ...TYPE.tag, position: 'absolute', textAlign: 'center', color: palette.text },
  letter: { fontWeight: '400', color: palette.muted },
  disc: { position: 'absolute', borderRadius: CORNER.pill, backgroundColor: palette.danger },
  onDisc: { color: palette.onAction },
  // A point in, which leaves a week's rule in sight.
  cover: { position: 'absolute', left: 1, backgroundColor: palette.card },
}));
