import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';

import { TaskCard } from '@/components/list/TaskCard';
import { ActionButton } from '@/components/ui/ActionButton';
import { Glyph } from '@/components/ui/Glyph';
import { Label } from '@/components/ui/Label';
import { Line, fill } from '@/components/ui/Line';
import { ReorderGrip, useGripGesture } from '@/components/ui/ReorderGrip';
import { Tappable } from '@/components/ui/Tappable';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { SIZE, SPACE } from '@/constants/theme';
import { useDateText } from '@/hooks/useDateText';
import { useEditing } from '@/hooks/useEditing';
import { useRows } from '@/hooks/useProject';
import { useRowActions } from '@/hooks/useRowActions';
import { useTaskStates } from '@/hooks/useTaskStates';
import { stepPhase } from '@/planning/edits/phases';
import { moveRow } from '@/planning/edits/reorder';
import { isPhaseRow, type PhaseRow, type Row } from '@/planning/rows';
import type { TaskState } from '@/planning/taskState';
import type { Project, Task } from '@/types/project.types';

interface TaskListProps {
  project: Project;
}

export function TaskList({ project }: TaskListProps) {
  const rows = useRows(project);
  const stateOf = useTaskStates(project);
  const { edit } = useEditing(project.id);
  const { addTask } = useRowActions(project.id);
  const gripGesture = useGripGesture();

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
      onReorder={({ from, to }) => edit(moveRow(rows[from].id, to - from))}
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

interface PhaseHeadingProps {
  projectId: string;
  row: PhaseRow;
}

function PhaseHeading({ projectId, row }: PhaseHeadingProps) {
  const dates = useDateText();
  const { edit } = useEditing(projectId);
  const { togglePhase, openPhaseMenu } = useRowActions(projectId);
  const { name } = row.phase;

  return (
    <Line gap={0} style={styles.item}>
      <Tappable
        aria-label={name}
        aria-expanded={!row.isCollapsed}
        onPress={() => togglePhase(row.id)}
        style={fill}
      >
        <Line style={styles.heading}>
          <Glyph name={row.isCollapsed ? 'forward' : 'down'} ink="muted" />
          <View style={fill}>
            <Label kind="title" numberOfLines={2}>
              {name}
            </Label>
            <Label kind="small" ink="muted">
              {row.span ? `${dates.span(row.span)} · ${row.progress}% done` : 'No tasks'}
            </Label>
          </View>
        </Line>
      </Tappable>
      <GlyphButton
        icon="more"
        label={`Actions for ${name}`}
        onPress={() => openPhaseMenu(row.id)}
      />
      <ReorderGrip name={name} onStep={(places) => edit(stepPhase(row.id, places))} />
    </Line>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
  item: { paddingBottom: SPACE.sm },
  heading: { minHeight: SIZE.target },
});
