import { memo } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { BarShape } from '@/components/chart/BarShape';
import { Handles } from '@/components/chart/Handles';
import { rowAccessibility } from '@/components/chart/rowAccessibility';
import { TaskMarks, hasCheckInBar, hasMarks, markSizeOf } from '@/components/chart/TaskMarks';
import { smallAvatarsWidth } from '@/components/people/Avatar';
import { Glyph } from '@/components/ui/Glyph';
import { CORNER, SPACE } from '@/constants/theme';
import type { ChartActions } from '@/hooks/chart/useChartActions';
import { useDateText } from '@/hooks/useDateText';
import { themedStyles, usePalette } from '@/hooks/useTheme';
import { barBox, barOf, offScreenSide, type DateScale } from '@/planning/geometry/bars';
import type { Layout } from '@/planning/geometry/layout';
import { describeTask, type TaskState } from '@/planning/progress/taskState';
import type { Span } from '@/types/calendar.types';
import type { Task } from '@/types/records.types';
import { shadeFor } from '@/utils/colours';

/** `start` and `end` are the part of the bar that is drawn. */
export interface BarProps extends Span {
  index: number;
  layout: Layout;
  isLifted: boolean;
  actions: ChartActions;
}

interface TaskBarProps extends BarProps, TaskState {
  task: Task;
  isSelected: boolean;
  /** Null while the critical path is not shown. */
  isCritical: boolean | null;
  shownDates: DerivedValue<DateScale>;
}

export const TaskBar = memo(function TaskBar(props: TaskBarProps) {
  const { task, start, end, index, layout, isCritical, isSelected, isLifted, actions } = props;
  const styles = useStyles();
  const palette = usePalette();
  const dates = useDateText();
  const bar = barOf(task);
  const box = barBox(layout, { start, end }, index, task.isMilestone);
  const label = describeTask(task, props, isCritical === true, dates);
  // Where there is no name column, the name beside the bar carries the marks.
  const showsMarks = layout.nameWidth > 0 && hasMarks(props);
  const showsHandles = isSelected && !isLifted && !task.isMilestone;

  const marksAndHandles = (showsMarks || showsHandles) && (
    <>
      {showsMarks && <MarksAfterBar {...props} barWidth={box.width} />}
      {showsHandles && <Handles bar={box} />}
    </>
  );
  return (
    <BarShape
      {...rowAccessibility(label, bar, actions)}
      shape={bar.shape}
      box={box}
      colour={props.lateness ? palette.alert : shadeFor(palette, task.colour)}
      progress={task.progress}
      isOutlined={isCritical === true}
      outside={marksAndHandles}
      style={(isLifted || isCritical === false) && styles.faint}
    >
      {hasCheckInBar(task, layout) && (
        <Glyph name="check" size={Math.min(markSizeOf(layout), box.width - 2)} ink="onAction" />
      )}
    </BarShape>
  );
});

/** They go out of sight with their bar, whose edge marker then stands where they would. */
function MarksAfterBar(props: TaskBarProps & { barWidth: number }) {
  const { task, layout, barWidth, shownDates } = props;
  const { start, end, isMilestone, people } = task;
  const styles = useStyles();
  const avatarsRoom = people.length > 0 ? smallAvatarsWidth(people) + SPACE.xs : 0;
  const whileInSight = useAnimatedStyle(() => {
    const bar = barBox({ ...layout, ...shownDates.get() }, { start, end }, 0, isMilestone);
    return { opacity: offScreenSide(bar, 0, layout.gridWidth) === 0 ? 1 : 0 };
  });

  return (
    <Animated.View
      testID="marks"
      style={[styles.afterBar, { left: barWidth + avatarsRoom }, whileInSight]}
    >
      <View style={styles.marks}>
        <TaskMarks {...props} />
      </View>
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => ({
  faint: { opacity: 0.4 },
  afterBar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 140,
    paddingLeft: SPACE.inset,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  marks: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    padding: 2,
    borderRadius: CORNER.pill,
    backgroundColor: palette.card,
  },
}));
