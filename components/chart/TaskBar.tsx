import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { BarFill } from '@/components/chart/BarFill';
import { Handles } from '@/components/chart/Handles';
import { rowAccess } from '@/components/chart/rowAccess';
import { Glyph } from '@/components/ui/Glyph';
import { Tag } from '@/components/ui/Tag';
import { CORNER, SPACE } from '@/constants/theme';
import type { ChartActions } from '@/hooks/chart/useChartActions';
import { useDateText } from '@/hooks/useDateText';
import { usePalette } from '@/hooks/useTheme';
import { barBox } from '@/planning/geometry/bars';
import { targetOf } from '@/planning/geometry/hitTest';
import type { Layout } from '@/planning/geometry/viewport';
import { describeTask, overrunText, type TaskState } from '@/planning/taskState';
import type { Span } from '@/types/calendar.types';
import type { Task } from '@/types/records.types';
import { shadeFor } from '@/utils/colours';

const MARK_SIZE = 16;
const SMALLEST_CHECK = 14;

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
}

export const TaskBar = memo(function TaskBar(props: TaskBarProps) {
  const {
    task,
    start,
    end,
    index,
    layout,
    lateness,
    overrun,
    isCritical,
    isSelected,
    isLifted,
    actions,
  } = props;
  const palette = usePalette();
  const dates = useDateText();
  const target = targetOf(task);
  const box = barBox(layout, { start, end }, index, task.isMilestone);
  const label = describeTask(task, { lateness, overrun }, isCritical === true, dates);
  const colour = lateness ? palette.alert : shadeFor(palette, task.colour);
  const hasCheckInside = task.done && box.width >= SMALLEST_CHECK;

  const marks = [
    task.done && !hasCheckInside && (
      <Glyph key="done" name="check" size={MARK_SIZE} colour={colour} />
    ),
    lateness === 'overdue' && <Glyph key="overdue" name="warning" size={MARK_SIZE} ink="danger" />,
    task.isFixed && <Glyph key="fixed" name="fixed" size={MARK_SIZE} ink="muted" />,
    overrun > 0 && <Tag key="overrun" label={overrunText(overrun)} tone="danger" />,
  ].filter(Boolean);

  return (
    <View
      {...rowAccess(label, target, actions)}
      style={[styles.bar, box, (isLifted || isCritical === false) && styles.faint]}
    >
      <BarFill
        shape={target.shape}
        colour={colour}
        progress={task.progress}
        isOutlined={isCritical === true}
      />
      {hasCheckInside && (
        <View style={[StyleSheet.absoluteFill, styles.check]}>
          <Glyph name="check" size={Math.min(MARK_SIZE, box.width)} ink="onAction" />
        </View>
      )}
      {marks.length > 0 && (
        <View style={styles.afterBar}>
          <View style={[styles.marks, { backgroundColor: palette.card }]}>{marks}</View>
        </View>
      )}
      {isSelected && !isLifted && !task.isMilestone && <Handles barWidth={box.width} />}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { position: 'absolute' },
  faint: { opacity: 0.4 },
  check: { alignItems: 'center', justifyContent: 'center' },
  afterBar: {
    position: 'absolute',
    left: '100%',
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
  },
});
