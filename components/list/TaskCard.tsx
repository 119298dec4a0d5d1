import type { ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { TaskLine } from '@/components/list/TaskLine';
import { CheckCircle } from '@/components/ui/CheckCircle';
import { Glyph } from '@/components/ui/Glyph';
import { Label } from '@/components/ui/Label';
import { Tappable } from '@/components/ui/Tappable';
import { CORNER, SIZE, SPACE } from '@/constants/theme';
import { useEditing } from '@/hooks/useEditing';
import { useRowActions } from '@/hooks/useRowActions';
import { bordered, themedStyles, usePalette } from '@/hooks/useTheme';
import { setDone } from '@/planning/edits/saveDraft';
import { shiftTasks } from '@/planning/edits/shift';
import type { TaskState } from '@/planning/taskState';
import type { Task } from '@/types/records.types';

interface TaskCardProps extends Partial<TaskState> {
  projectId: string;
  projectName?: string;
  task: Task;
  onTick?(taskId: string): void;
  /** Stands at the card's right edge. */
  children?: ReactNode;
}

/** A task to tick off, open, hold for its menu, or swipe for a day's delay or Delete. */
export function TaskCard({ projectId, task, onTick, children, ...line }: TaskCardProps) {
  const styles = useStyles();
  const palette = usePalette();
  const { edit } = useEditing(projectId);
  const { openTask, openTaskMenu, deleteTask } = useRowActions(projectId);

  function tick(done: boolean) {
    onTick?.(task.id);
    edit(setDone(task.id, done));
  }

  const delay = () =>
    edit(
      shiftTasks(({ id }) => id === task.id, 1),
      'Moved a day later',
    );
  const swipeActions = [
    { label: 'Delete', icon: 'delete', tone: 'danger', run: () => deleteTask(task) },
    { label: '+1 day', icon: 'shift', tone: 'action', run: delay },
  ] as const;

  function renderActions(_progress: unknown, _offset: unknown, swipeable: SwipeableMethods) {
    // Screen readers reach the same through the editor, so these are not read out on every row.
    return swipeActions.map(({ label, icon, tone, run }) => (
      <Tappable
        key={label}
        aria-hidden
        focusable={false}
        onPress={() => {
          swipeable.close();
          void run();
        }}
        style={[styles.action, { backgroundColor: palette[`${tone}Tint`] }]}
      >
        <Glyph name={icon} ink={tone} />
        <Label kind="tag" ink={tone} isChrome>
          {label}
        </Label>
      </Tappable>
    ));
  }

  return (
    <Swipeable
      renderRightActions={renderActions}
      overshootRight={false}
      hitSlop={{ right: -SIZE.target }}
      containerStyle={styles.spaced}
    >
      <View style={[styles.card, !children && styles.padded]}>
        <CheckCircle label={`${task.name} done`} isChecked={task.done} onChange={tick} />
        <TaskLine
          task={task}
          {...line}
          onPress={() => openTask(task.id)}
          onLongPress={() => openTaskMenu(task.id)}
        />
        {children}
      </View>
    </Swipeable>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { ...bordered(palette), flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.xs },
  spaced: { marginBottom: SPACE.sm },
  padded: { paddingRight: SPACE.md },
  action: {
    width: 72,
    marginLeft: SPACE.xs,
    borderRadius: CORNER.card,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
}));
