import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ReorderableList, { type ReorderableListReorderEvent } from 'react-native-reorderable-list';

import { PhaseHeading } from '@/components/list/PhaseHeading';
import { useTaskLineHeight } from '@/components/list/TaskLine';
import { TaskRow } from '@/components/list/TaskRow';
import { ActionButton } from '@/components/ui/ActionButton';
import { IndentGuides } from '@/components/ui/IndentGuides';
import { ReorderGrip, useGripGesture } from '@/components/ui/ReorderGrip';
import { SPACE } from '@/constants/theme';
import { useEditing } from '@/hooks/useEditing';
import { useListScroll } from '@/hooks/useListScroll';
import { useRows, useView } from '@/hooks/useProject';
import { useRowActions } from '@/hooks/useRowActions';
import { useTaskStates } from '@/hooks/useTaskStates';
import { themedStyles } from '@/hooks/useTheme';
import { moveRow } from '@/planning/edits/reorder';
import { indentOf } from '@/planning/indent';
import { depthOf, phaseOf } from '@/planning/outline';
import { isPhaseRow, type PhaseRow, type Row } from '@/planning/rows';
import type { TaskState } from '@/planning/taskState';
import type { Project } from '@/types/project.types';
import type { Task } from '@/types/records.types';

const INDENT = SPACE.md;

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
    const shared = {
      projectId: project.id,
      height,
      depth: depthOf(project, item),
      phaseName: phaseOf(project, item)?.name,
    };
    return (
      <View>
        {isPhaseRow(item) ? (
          <PhaseItem row={item} {...shared} />
        ) : (
          <TaskItem task={item} {...shared} {...stateOf(item)} />
        )}
        <IndentGuides depth={shared.depth} left={INDENT} step={INDENT} />
      </View>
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
      windowSize={5}
      ListFooterComponent={
        <ActionButton look="dashed" icon="add" label="New task" onPress={() => addTask()} />
      }
      ListFooterComponentStyle={styles.footer}
      style={styles.list}
    />
  );
}

interface ItemProps {
  projectId: string;
  height: number;
  depth: number;
  phaseName: string | undefined;
}

/** A row's indent, and the words that stand for it with a screen reader. */
function nestingOf({ height, depth, phaseName }: ItemProps) {
  return {
    style: { height, paddingLeft: SPACE.xs + indentOf(depth, INDENT) },
    accessibilityHint: phaseName && `In ${phaseName}`,
  };
}

const PhaseItem = memo(function PhaseItem({ row, ...item }: ItemProps & { row: PhaseRow }) {
  return <PhaseHeading projectId={item.projectId} row={row} {...nestingOf(item)} />;
});

const TaskItem = memo(function TaskItem(item: ItemProps & TaskState & { task: Task }) {
  const { projectId, task, lateness, overrun } = item;
  const { style, accessibilityHint } = nestingOf(item);
  const styles = useStyles();
  const { edit } = useEditing(projectId);
  const isSelected = useView(projectId, (view) => view.selectedId === task.id);
  return (
    <TaskRow
      projectId={projectId}
      task={task}
      lateness={lateness}
      overrun={overrun}
      accessibilityHint={accessibilityHint}
      style={[style, isSelected && styles.selected]}
    >
      <ReorderGrip name={task.name} onStep={(places) => edit(moveRow(task.id, places))} />
    </TaskRow>
  );
});

const useStyles = themedStyles((palette) => ({
  list: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: palette.border },
  footer: { padding: SPACE.md },
  selected: { backgroundColor: palette.actionTint },
}));
