import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import ReorderableList, { type ReorderableListReorderEvent } from 'react-native-reorderable-list';

import { PhaseHeading } from '@/components/list/PhaseHeading';
import { TaskCard } from '@/components/list/TaskCard';
import { ActionButton } from '@/components/ui/ActionButton';
import { ReorderGrip, useGripGesture } from '@/components/ui/ReorderGrip';
import { SPACE } from '@/constants/theme';
import { useEditing } from '@/hooks/useEditing';
import { useRows } from '@/hooks/useProject';
import { useRowActions } from '@/hooks/useRowActions';
import { useTaskStates } from '@/hooks/useTaskStates';
import { moveRow } from '@/planning/edits/reorder';
import { isPhaseRow, type Row } from '@/planning/rows';
import type { TaskState } from '@/planning/taskState';
import type { Project } from '@/types/project.types';
import type { Task } from '@/types/records.types';

interface TaskListProps {
  project: Project;
}

export function TaskList({ project }: TaskListProps) {
  const rows = useRows(project);
  const stateOf = useTaskStates(project);
  const { edit } = useEditing(project.id);
  const { addTask } = useRowActions(project.id);
  const gripGesture = useGripGesture();

  const [dropCount, setDropCount] = useState(0);

  // Rows stay where the drag left them until the list renders, also when the drop changed nothing.
  function drop({ from, to }: ReorderableListReorderEvent) {
    edit(moveRow(rows[from].id, to - from));
    setDropCount(dropCount + 1);
  }

  function renderRow({ item }: { item: Row }) {
    if (isPhaseRow(item)) return <PhaseHeading projectId={project.id} row={item} />;
    return <TaskItem projectId={project.id} task={item} {...stateOf(item)} />;
  }

  return (
    <ReorderableList
      testID="task-list"
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={renderRow}
      panGesture={gripGesture}
      onReorder={drop}
      extraData={dropCount}
      initialNumToRender={8}
      windowSize={5}
      ListFooterComponent={
        <ActionButton look="dashed" icon="add" label="New task" onPress={() => addTask()} />
      }
      contentContainerStyle={styles.content}
    />
  );
}

interface TaskItemProps extends TaskState {
  projectId: string;
  task: Task;
}

const TaskItem = memo(function TaskItem(props: TaskItemProps) {
  const { edit } = useEditing(props.projectId);
  return (
    <TaskCard {...props}>
      <ReorderGrip
        name={props.task.name}
        onStep={(places) => edit(moveRow(props.task.id, places))}
      />
    </TaskCard>
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
});
