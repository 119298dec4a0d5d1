import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { placeOf } from '@/components/people/Track';
import { Label } from '@/components/ui/Label';
import { Tappable } from '@/components/ui/Tappable';
import { LANE } from '@/constants/lanes';
import { CORNER } from '@/constants/theme';
import type { Timeline } from '@/hooks/people/useTimeline';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDateText } from '@/hooks/useDateText';
import { usePalette } from '@/hooks/useTheme';
import type { AgendaEntry } from '@/planning/progress/agenda';
import { describeProgress } from '@/planning/progress/taskState';
import { blend, shadeFor } from '@/utils/colours';

const NARROWEST_WITH_PROJECT = 2 * LANE.dayWidth;
const NARROWEST_WITH_TASK = 5 * LANE.dayWidth;
const REACH = { top: LANE.rowGap, bottom: LANE.rowGap };

interface LaneBarProps extends AgendaEntry {
  top: number;
  timeline: Timeline;
  /** With only one project, a bar names its task instead. */
  isOnlyProject: boolean;
}

/** A task in its project's colour. It names the project, and the task too where there is room. */
export function LaneBar({ project, task, top, timeline, isOnlyProject }: LaneBarProps) {
  const palette = usePalette();
  const dates = useDateText();
  const navigation = useAppNavigation();
  const { name, colour } = project.settings;
  const { leftDay, mounted } = timeline;
  const { left, width } = placeOf(timeline, task);
  const borderColor = shadeFor(palette, colour);
  const backgroundColor = blend(borderColor, palette.card, 0.22);

  const keptInSight = useAnimatedStyle(() => ({
    transform: [
      { translateX: Math.max(0, (leftDay.get() - mounted.start) * LANE.dayWidth - left) },
    ],
  }));

  return (
    <Tappable
      aria-label={describeProgress(`${task.name}, ${name}`, task, task.progress, dates)}
      hitSlop={REACH}
      onPress={() => navigation.navigate('TaskEditor', { projectId: project.id, taskId: task.id })}
      style={[styles.bar, { top, left, width: width - 1, borderColor, backgroundColor }]}
    >
      {width >= NARROWEST_WITH_PROJECT && (
        <Animated.View style={keptInSight}>
          <Label kind="tag" isChrome style={styles.words}>
            {isOnlyProject ? task.name : name}
            {!isOnlyProject && width >= NARROWEST_WITH_TASK && (
              <Label kind="small" style={styles.task}>{` · ${task.name}`}</Label>
            )}
          </Label>
        </Animated.View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    height: LANE.barHeight,
    justifyContent: 'center',
    paddingLeft: 6,
    paddingRight: 2,
    borderWidth: 1,
    borderRadius: CORNER.bar,
    overflow: 'hidden',
  },
  words: { textAlign: 'left' },
  task: { fontWeight: '400' },
});
