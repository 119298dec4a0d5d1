import { StyleSheet } from 'react-native';

import { Label } from '@/components/ui/Label';
import { Line } from '@/components/ui/Line';
import { Meter } from '@/components/ui/Meter';
import { Tag } from '@/components/ui/Tag';
import { Tappable } from '@/components/ui/Tappable';
import { TOUCH } from '@/constants/chart';
import { SPACE } from '@/constants/theme';
import { useDateText } from '@/hooks/useDateText';
import { usePalette } from '@/hooks/useTheme';
import { LATENESS_WORDS, describeTask, overrunText, type TaskState } from '@/planning/taskState';
import type { Task } from '@/types/records.types';
import { shadeFor } from '@/utils/colours';

interface TaskLineProps extends Partial<TaskState> {
  task: Task;
  /** Said before the dates, where tasks of several projects stand together. */
  projectName?: string;
  onPress(): void;
  onLongPress?(): void;
}

/** A task in words, as the List view, Today and Find show it. */
export function TaskLine({
  task,
  lateness = null,
  overrun = 0,
  projectName,
  onPress,
  onLongPress,
}: TaskLineProps) {
  const palette = usePalette();
  const dates = useDateText();
  const facts = [
    projectName,
    dates.span(task),
    task.isMilestone && 'Milestone',
    task.isFixed && 'Fixed',
  ];

  return (
    <Tappable
      aria-label={describeTask(task, { lateness, overrun }, false, dates)}
      accessibilityHint={projectName}
      delayLongPress={TOUCH.holdMs}
      onPress={onPress}
      onLongPress={onLongPress}
      style={styles.line}
    >
      <Label kind="title" ink={task.done ? 'muted' : 'text'} numberOfLines={2} style={styles.name}>
        {task.name}
      </Label>
      <Line wraps>
        <Label kind="caption" ink="muted" style={styles.facts}>
          {facts.filter(Boolean).join(' · ')}
        </Label>
        {lateness && <Tag label={LATENESS_WORDS[lateness]} tone="danger" />}
        {overrun > 0 && <Tag label={overrunText(overrun)} tone="danger" />}
      </Line>
      {!task.isMilestone && (
        <Meter
          percent={task.progress}
          colour={lateness ? palette.alert : shadeFor(palette, task.colour)}
        />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACE.cards, gap: 2 },
  name: { textAlign: 'left' },
  facts: { flexShrink: 1 },
});
