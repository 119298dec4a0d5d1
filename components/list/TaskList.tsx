import { useState } from 'react';
import { StyleSheet } from 'react-native';
import ReorderableList, { type ReorderableListReorderEvent } from 'react-native-reorderable-list';

import { OutlineRow } from '@/components/list/OutlineRow';
import { useTaskLineHeight } from '@/components/list/TaskLine';
import { ActionButton } from '@/components/ui/ActionButton';
import { useGripGesture } from '@/components/ui/ReorderGrip';
import { SPACE } from '@/constants/theme';
import { useEditing } from '@/hooks/project/useEditing';
import { useListScroll } from '@/hooks/tasks/useListScroll';
import { useRowActions } from '@/hooks/tasks/useRowActions';
import { useSelection } from '@/hooks/tasks/useSelection';
import { useTaskStates } from '@/hooks/tasks/useTaskStates';
import { themedStyles } from '@/hooks/useTheme';
import { moveRow } from '@/planning/edits/reorder';
import { depthOf, phaseOf } from '@/planning/outline/outline';
import { isPhaseRow, rowsInSight, type Row } from '@/planning/outline/rows';
import { byId } from '@/planning/records';
import type { Project } from '@/types/project.types';

/** Left to itself, the list lets the row under a dragged one show through. */
const OPAQUE = { opacity: 1 };

interface TaskListProps {
  project: Project;
}

export function TaskList({ project }: TaskListProps) {
  const styles = useStyles();
  const rows = rowsInSight(project);
  const selection = useSelection(project);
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
    const phase = phaseOf(project, item);
    return (
      <OutlineRow
        projectId={project.id}
        row={item}
        height={height}
        depth={depthOf(project, item)}
        accessibilityHint={phase && `In ${phase.name}`}
        isChecked={selection ? byId(selection).has(item.id) : undefined}
        {...(!isPhaseRow(item) && stateOf(item))}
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
      cellAnimations={OPAQUE}
      onReorder={drop}
      extraData={dropCount}
      initialNumToRender={16}
      ListFooterComponent={
        selection ? null : (
          <ActionButton look="dashed" icon="add" label="New task" onPress={() => addTask()} />
        )
      }
      ListFooterComponentStyle={styles.footer}
      style={styles.list}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  list: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: palette.border },
  footer: { padding: SPACE.md },
}));
