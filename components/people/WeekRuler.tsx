import { StyleSheet, View } from 'react-native';

import { Track, placeOf } from '@/components/people/Track';
import { Label } from '@/components/ui/Label';
import { Line } from '@/components/ui/Line';
import { LANE } from '@/constants/lanes';
import { SPACE } from '@/constants/theme';
import type { Timeline } from '@/hooks/people/useTimeline';
import { useDateText, useToday } from '@/hooks/useDateText';

const HEIGHT = 44;
const PLACES_IN_WEEK = [0, 1, 2, 3, 4, 5, 6];

/** The dates above the lanes. */
export function WeekRuler({ timeline }: { timeline: Timeline }) {
  const dates = useDateText();
  const today = useToday();
  const { start, end } = timeline.mounted;
  const weeks = Array.from({ length: Math.ceil((end - start) / 7) }, (_, at) => start + 7 * at);

  return (
    <View
      accessible
      aria-label={`Week of ${dates.spoken(timeline.weekInSight)}`}
      aria-live="polite"
      style={styles.ruler}
    >
      <Track timeline={timeline} height={HEIGHT}>
        {weeks.map((week) => (
          <View key={week} style={[styles.week, placeOf(timeline, { start: week, end: week + 6 })]}>
            <Label kind="tag" isChrome>
              {dates.span({ start: week, end: week })}
            </Label>
            <Line gap={0}>
              {PLACES_IN_WEEK.map((place) => (
                <Label
                  key={place}
                  kind={week + place === today ? 'tag' : 'small'}
                  ink={week + place === today ? 'danger' : 'muted'}
                  isChrome
                  style={styles.letter}
                >
                  {dates.weekdayLetter(timeline.origin + place)}
                </Label>
              ))}
            </Line>
          </View>
        ))}
      </Track>
    </View>
  );
}

const styles = StyleSheet.create({
  // A point more than the page's gutter, for the border of the cards below.
  ruler: { marginHorizontal: SPACE.md + 1 },
  week: { position: 'absolute', bottom: SPACE.xs, gap: SPACE.xs },
  letter: { width: LANE.dayWidth, textAlign: 'center' },
});
