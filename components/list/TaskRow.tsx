import { useRef, type ReactNode, type RefObject } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { TaskLine } from '@/components/list/TaskLine';
import { CheckCircle } from '@/components/ui/CheckCircle';
import { Label } from '@/components/ui/Label';
import { Tappable } from '@/components/ui/Tappable';
import { useEditing } from '@/hooks/project/useEditing';
import { useRowActions } from '@/hooks/tasks/useRowActions';
import { themedStyles, usePalette } from '@/hooks/useTheme';
import { setDone } from '@/planning/edits/saveDraft';
import { shiftTasks } from '@/planning/edits/shift';
import type { TaskState } from '@/planning/progress/taskState';
import type { Task } from '@/types/records.types';

interface TaskRowProps extends Partial<TaskState> {
  projectId: string;
  projectName?: string;
  task: Task;
  accessibilityHint?: string;
  onTick?(taskId: string): void;
  style?: StyleProp<ViewStyle>;
  /** Stands at the row's right edge. */
  children?: ReactNode;
}

type RowRef = RefObject<SwipeableMethods | null>;

let lastSwiped: RowRef | undefined;

/** A swipe slides the task's name out of sight, so two open rows could not be told apart. */
function closeOtherRow(swiped: RowRef) {
  if (lastSwiped !== swiped) lastSwiped?.current?.close();
  lastSwiped = swiped;
}

/** A task to tick off, open, hold for its menu, or swipe for a day's delay or Delete. */
export function TaskRow({ projectId, task, onTick, style, children, ...line }: TaskRowProps) {
  const styles = useStyles();
  const palette = usePalette();
  const { edit } = useEditing(projectId);
  const { openTask, openTaskMenu, deleteTask } = useRowActions(projectId);
  const row = useRef<SwipeableMethods>(null);

  function tick(done: boolean) {
    onTick?.(task.id);
    edit(setDone(task.id, done));
  }

  const delay = () =>
    edit(
      shiftTasks(({ id }) => id === task.id, 1),
      'Moved a day later',
    );
  const actions = [
    { name: 'delete', label: 'Delete', tone: 'danger', run: () => deleteTask(task) },
    { name: 'delay', label: '+1 day', tone: 'action', run: delay },
  ] as const;

  function renderActions(_progress: unknown, _offset: unknown, swipeable: SwipeableMethods) {
    // Screen readers get these as the row's own actions, so the buttons are not read out.
    return actions.map(({ name, label, tone, run }) => (
      <Tappable
        key={name}
        aria-hidden
        focusable={false}
        onPress={() => {
          swipeable.close();
          void run();
        }}
        style={[styles.action, { backgroundColor: palette[`${tone}Tint`] }]}
      >
        <Label kind="control" ink={tone} isChrome>
          {label}
        </Label>
      </Tappable>
    ));
  }

  return (
    <Swipeable
      ref={row}
      renderRightActions={renderActions}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => closeOtherRow(row)}
    >
      <View style={[styles.row, style]}>
        <CheckCircle label={`${task.name} done`} isChecked={task.done} onChange={tick} />
        <TaskLine
          task={task}
          {...line}
          onPress={() => openTask(task.id)}
          onLongPress={() => openTaskMenu(task.id)}
          accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find(({ name }) => name === nativeEvent.actionName)?.run()
          }
        />
        {children}
        <View style={styles.rule} />
      </View>
    </Swipeable>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: palette.card },
  // Drawn over the row and not as its border, which would take height from the targets.
  rule: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 1,
    pointerEvents: 'none',
    backgroundColor: palette.rule,
  },
  action: { width: 76, alignItems: 'center', justifyContent: 'center' },
}));
