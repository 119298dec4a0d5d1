import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import ReorderableList, { type ReorderableListReorderEvent } from 'react-native-reorderable-list';

import { PhaseHeading } from '@/components/list/PhaseHeading';
import { useTaskLineHeight } from '@/components/list/TaskLine';
import { TaskRow } from '@/components/list/TaskRow';
import { ActionButton } from '@/components/ui/ActionButton';
import { ReorderGrip, useGripGesture } from '@/components/ui/ReorderGrip';
import { SPACE } from '@/constants/theme';
import { useEditing } from '@/hooks/useEditing';
import { useListScroll } from '@/hooks/useListScroll';
import { useRows, useView } from '@/hooks/useProject';
import { useRowActions } from '@/hooks/useRowActions';
import { useTaskStates } from '@/hooks/useTaskStates';
import { themedStyles } from '@/hooks/useTheme';
import { moveRow } from '@/planning/edits/reorder';
import { isPhaseRow, type Row } from '@/planning/rows';
import type { TaskState } from '@/planning/taskState';
import type { Project } from '@/types/project.types';
import type { Task } from '@/types/records.types';

interface TaskListProps {
  project: Project;
}

export function TaskList({ project }: TaskListProps) {
  const styles = useStyles();
  const rows = useRows(project);
  const stateOf = useTaskStates(project);
  const { edit } = useEditing(project.id);
  const { addTask } = useRowActions(project.id);
  const gripGesture = useGripGesture();
  const height = useTaskLineHeight();
  const scrolling = useListScroll(project.id, rows, height);

  const [dropCount, setDropCount] = useState(0);

  // Rows stay where the drag left them until the list renders, also when the drop changed nothing.
  function drop({ from, to }: ReorderableListReorderEvent) {
    edit(moveRow(rows[from].id, to - from));
    setDropCount(dropCount + 1);
  }

  function renderRow({ item }: { item: Row }) {
    const indent = SPACE.xs;
    if (isPhaseRow(item)) {
      return (
        <PhaseHeading projectId={project.id} row={item} style={{ height, paddingLeft: indent }} />
      );
    }
    return (
      <TaskItem
        projectId={project.id}
        task={item}
        height={height}
        indent={indent}
        {...stateOf(item)}
      />
    );
  }

  return (
    <ReorderableList
      testID="task-list"
      {...scrolling}
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={renderRow}
      panGesture={gripGesture}
      onReorder={drop}
      extraData={dropCount}
      initialNumToRender={16}
      windowSize={3}
      ListFooterComponent={
        <ActionButton look="dashed" icon="add" label="New task" onPress={() => addTask()} />
      }
      ListFooterComponentStyle={styles.footer}
      style={styles.list}
    />
  );
}

interface TaskItemProps extends TaskState {
  projectId: string;
  task: Task;
  height: number;
  indent: number;
}

const TaskItem = memo(function TaskItem({ height, indent, ...row }: TaskItemProps) {
  const { projectId, task } = row;
  const styles = useStyles();
  const { edit } = useEditing(projectId);
  const isSelected = useView(projectId, (view) => view.selectedId === task.id);
  return (
    <TaskRow {...row} style={[{ height, paddingLeft: indent }, isSelected && styles.selected]}>
      <ReorderGrip name={task.name} onStep={(places) => edit(moveRow(task.id, places))} />
    </TaskRow>
  );
});

const useStyles = themedStyles((palette) => ({
  list: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: palette.border },
  footer: { padding: SPACE.md },
  selected: { backgroundColor: palette.actionTint },
}));
