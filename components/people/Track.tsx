import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { LANE } from '@/constants/lanes';
import { SPACE } from '@/constants/theme';
import type { Timeline } from '@/hooks/people/useTimeline';
import type { Span } from '@/types/calendar.types';

/** Where the mounted part of a span lies in a track. */
export function placeOf({ mounted }: Timeline, span: Span) {
  const start = Math.max(span.start, mounted.start);
  const end = Math.min(span.end, mounted.end);
  return {
    left: (start - mounted.start) * LANE.dayWidth,
    width: (end - start + 1) * LANE.dayWidth,
  };
}

interface TrackProps {
  timeline: Timeline;
  height: number;
  children: ReactNode;
}

/** A strip whose children slide sideways with the dates. */
export function Track({ timeline: { leftDay, origin, mounted }, height, children }: TrackProps) {
  const slid = useAnimatedStyle(() => ({
    transform: [{ translateX: SPACE.inset + (origin - leftDay.get()) * LANE.dayWidth }],
  }));
  // TalkBack finds a bar under a finger only if it lies inside its parent's bounds.
  const left = (mounted.start - origin) * LANE.dayWidth;
  const width = (mounted.end - mounted.start + 1) * LANE.dayWidth;
  return (
    <View style={styles.clip}>
      <Animated.View style={[{ left, width, height }, slid]}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
});
