import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhaseHeading } from '@/components/list/PhaseHeading';
import { TaskLine } from '@/components/list/TaskLine';
import { TaskRow } from '@/components/list/TaskRow';
import { CheckMark } from '@/components/ui/CheckMark';
import { Glyph } from '@/components/ui/Glyph';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { IndentGuides } from '@/components/ui/IndentGuides';
import { Line } from '@/components/ui/Line';
import { ReorderGrip } from '@/components/ui/ReorderGrip';
import { Tappable } from '@/components/ui/Tappable';
import { SIZE, SPACE } from '@/constants/theme';
import { useEditing } from '@/hooks/project/useEditing';
import { useView } from '@/hooks/project/useProject';
import { useRowActions } from '@/hooks/tasks/useRowActions';
import { useSelecting } from '@/hooks/tasks/useSelection';
import { themedStyles } from '@/hooks/useTheme';
import { moveRow, stepPhase } from '@/planning/edits/reorder';
import { indentOf } from '@/planning/outline/indent';
import { isPhaseRow, type Row } from '@/planning/outline/rows';
import type { TaskState } from '@/planning/progress/taskState';

const INDENT = SPACE.md;

interface OutlineRowProps extends Partial<TaskState> {
  projectId: string;
  row: Row;
  height: number;
  depth: number;
  /** Names the row's phase for screen readers, which cannot see the indent. */
  accessibilityHint: string | undefined;
  /** Undefined while the user is not selecting. */
  isChecked: boolean | undefined;
}

/** A task or a phase in the List. */
export const OutlineRow = memo(function OutlineRow(props: OutlineRowProps) {
  return (
    <View>
      {props.isChecked === undefined ? <EditableRow {...props} /> : <SelectableRow {...props} />}
      <IndentGuides depth={props.depth} left={INDENT} step={INDENT} />
    </View>
  );
});

const frameOf = (height: number, depth: number) => ({
  height,
  paddingLeft: SPACE.xs + indentOf(depth, INDENT),
});

function EditableRow({ projectId, row, height, depth, isChecked: _, ...line }: OutlineRowProps) {
  const styles = useStyles();
  const { edit } = useEditing(projectId);
  const { togglePhase, openPhaseMenu } = useRowActions(projectId);
  const isSelected = useView(projectId, (view) => view.selectedId === row.id);
  const style = [frameOf(height, depth), isSelected && styles.selected];

  if (!isPhaseRow(row)) {
    return (
      <TaskRow projectId={projectId} task={row} {...line} style={style}>
        <ReorderGrip name={row.name} onStep={(places) => edit(moveRow(row.id, places))} />
      </TaskRow>
    );
  }
  const { name } = row.phase;
  const openMenu = () => openPhaseMenu(row.id);
  return (
    <Line gap={0} style={style}>
      <PhaseHeading
        row={row}
        accessibilityHint={line.accessibilityHint}
        aria-expanded={!row.isCollapsed}
        onPress={() => togglePhase(row.id)}
        onLongPress={openMenu}
      >
        <View style={styles.slot}>
          <Glyph name={row.isCollapsed ? 'forward' : 'down'} ink="muted" />
        </View>
      </PhaseHeading>
      <GlyphButton icon="more" label={`Actions for ${name}`} onPress={openMenu} />
      <ReorderGrip name={name} onStep={(direction) => edit(stepPhase(row.id, direction))} />
    </Line>
  );
}

function SelectableRow({ projectId, row, height, depth, isChecked, ...line }: OutlineRowProps) {
  const styles = useStyles();
  const { togglePhase } = useRowActions(projectId);
  const { toggle } = useSelecting(projectId);
  const onPress = () => toggle(row.id);
  const checkbox = { role: 'checkbox', 'aria-checked': isChecked, onPress } as const;

  return (
    <Line
      gap={0}
      style={[
        frameOf(height, depth),
        !isPhaseRow(row) && styles.task,
        isChecked && styles.selected,
      ]}
    >
      {isPhaseRow(row) ? (
        <>
          <GlyphButton
            icon={row.isCollapsed ? 'forward' : 'down'}
            label={`${row.isCollapsed ? 'Expand' : 'Collapse'} ${row.phase.name}`}
            onPress={() => togglePhase(row.id)}
          />
          <PhaseHeading row={row} accessibilityHint={line.accessibilityHint} {...checkbox} />
        </>
      ) : (
        <>
          <View style={styles.slot}>{row.done && <Glyph name="check" ink="success" />}</View>
          <TaskLine task={row} {...line} {...checkbox} hitSlop={{ left: SIZE.target }} />
        </>
      )}
      <Tappable aria-hidden focusable={false} onPress={onPress} style={styles.slot}>
        <CheckMark isChecked={isChecked === true} tone="action" />
      </Tappable>
    </Line>
  );
}

const useStyles = themedStyles((palette) => ({
  task: {
    backgroundColor: palette.card,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.border,
  },
  selected: { backgroundColor: palette.actionTint },
  slot: {
    width: SIZE.target,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
