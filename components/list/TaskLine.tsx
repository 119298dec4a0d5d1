import { StyleSheet, View, type PressableProps } from 'react-native';

import { Avatars } from '@/components/people/Avatar';
import { Label } from '@/components/ui/Label';
import { Line, fill } from '@/components/ui/Line';
import { Meter } from '@/components/ui/Meter';
import { Tappable } from '@/components/ui/Tappable';
import { TOUCH } from '@/constants/chart';
import { SIZE, SPACE } from '@/constants/theme';
import { useDateText } from '@/hooks/useDateText';
import { usePalette } from '@/hooks/useTheme';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import {
  LATENESS_WORDS,
  describeTask,
  overrunText,
  type TaskState,
} from '@/planning/progress/taskState';
import type { Task } from '@/types/records.types';
import { shadeFor } from '@/utils/colours';

const NAME_HEIGHT = 19;
const DETAIL_HEIGHT = 16;

/** The most height that a `TaskLine` needs at the system's text size. */
export function useTaskLineHeight(): number {
  const { fontScale, hasLargeText } = useWindowLayout();
  const textHeight = (NAME_HEIGHT + DETAIL_HEIGHT) * (hasLargeText ? 2 : 1) * fontScale;
  return Math.max(SIZE.target, Math.ceil(textHeight) + SPACE.sm);
}

interface TaskLineProps extends Partial<TaskState>, Omit<PressableProps, 'style'> {
  task: Task;
  /** Said after the dates, where tasks of several projects stand together. */
  projectName?: string;
}

/** A task in words, as the List view, Today and Find show it. */
export function TaskLine({
  task,
  lateness = null,
  overrun = 0,
  projectName,
  ...pressable
}: TaskLineProps) {
  const palette = usePalette();
  const dates = useDateText();
  const { hasLargeText } = useWindowLayout();
  const warnings = [
    lateness && LATENESS_WORDS[lateness],
    overrun > 0 && overrunText(overrun),
  ].filter(Boolean);

  const warning = warnings.length > 0 && (
    <Label kind="tag" ink="danger" numberOfLines={1} style={styles.detail}>
      {warnings.join(' · ')}
    </Label>
  );
  const progress = task.isMilestone ? (
    <Label kind="small" ink="muted" isChrome>
      Milestone
    </Label>
  ) : (
    <Meter
      isSmall
      percent={task.progress}
      colour={lateness ? palette.alert : shadeFor(palette, task.colour)}
    />
  );

  return (
    <Tappable
      aria-label={describeTask(task, { lateness, overrun }, false, dates)}
      accessibilityHint={projectName}
      delayLongPress={TOUCH.holdMs}
      style={[styles.line, hasLargeText && styles.large]}
      {...pressable}
    >
      <Line>
        <Label
          kind="strong"
          ink={task.done ? 'muted' : 'text'}
          numberOfLines={hasLargeText ? 2 : 1}
          style={[fill, styles.name]}
        >
          {task.name}
        </Label>
        {!hasLargeText && warning}
        <Avatars names={task.people} size="small" />
      </Line>
      <Line>
        <View style={[fill, styles.facts]}>
          <Label
            kind="small"
            ink="muted"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.detail}
          >
            {task.isFixed ? `${dates.span(task)} · Fixed` : dates.span(task)}
          </Label>
          {projectName && (
            <Label kind="small" ink="muted" numberOfLines={1} style={[fill, styles.detail]}>
              {`\u00a0· ${projectName}`}
            </Label>
          )}
        </View>
        {!hasLargeText && progress}
      </Line>
      {hasLargeText && (
        <Line>
          {progress}
          {warning}
        </Line>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexGrow: 1,
    flexShrink: 1,
    alignSelf: 'stretch',
    minHeight: SIZE.target,
    justifyContent: 'center',
  },
  large: { paddingVertical: SPACE.xs },
  name: { lineHeight: NAME_HEIGHT, textAlign: 'left' },
  facts: { flexDirection: 'row' },
  detail: { flexShrink: 1, lineHeight: DETAIL_HEIGHT, textAlign: 'left' },
});
