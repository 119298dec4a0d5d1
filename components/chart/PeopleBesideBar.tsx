import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { Avatars, smallAvatarsWidth } from '@/components/people/Avatar';
import type { DateScale } from '@/planning/geometry/bars';
import type { Layout } from '@/planning/geometry/layout';
import { avatarsLeft, boxToClear } from '@/planning/geometry/names';
import type { Span } from '@/types/calendar.types';
import type { Task } from '@/types/records.types';

interface PeopleBesideBarProps {
  task: Task;
  index: number;
  layout: Layout;
  /** Where a drag would take the bar. */
  landing?: Span;
  /** Whether to leave room for a handle or an arrow at the bar's ends. */
  leavesGap: boolean;
  /** The width of the task's name, where that stands beside the bar too. */
  nameWidth?: SharedValue<number>;
  shownDates: DerivedValue<DateScale>;
}

/** The initials of a task's people, which stay in sight for as long as any of its bar is. */
export const PeopleBesideBar = memo(function PeopleBesideBar(props: PeopleBesideBarProps) {
  const { task, index, layout, landing, leavesGap, nameWidth, shownDates } = props;
  const { rowHeight, barHeight, narrowestBar, gridWidth } = layout;
  const { isMilestone, people } = task;
  const span = { start: task.start, end: task.end };
  const landingSpan = landing ? { start: landing.start, end: landing.end } : span;
  const width = smallAvatarsWidth(people);

  const placed = useAnimatedStyle(() => {
    const scale = { ...shownDates.get(), rowHeight, barHeight, narrowestBar };
    const bar = boxToClear(scale, span, landingSpan, isMilestone);
    const left = avatarsLeft(bar, nameWidth?.get() ?? 0, width, gridWidth, leavesGap);
    return { opacity: left === null ? 0 : 1, transform: [{ translateX: left ?? 0 }] };
  });

  const row = { left: layout.nameWidth, top: index * rowHeight, height: rowHeight };
  return (
    <Animated.View style={[styles.place, row, placed]}>
      <Avatars names={people} size="small" />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  place: { position: 'absolute', justifyContent: 'center', pointerEvents: 'none' },
});
