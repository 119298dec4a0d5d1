import { View } from 'react-native';

import { CORNER } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { barBox } from '@/planning/geometry/bars';
import type { Layout, Plan } from '@/planning/geometry/layout';
import { drawnPart, type MountedWindow } from '@/planning/geometry/viewport';
import { DEEPEST_INDENT } from '@/planning/outline/indent';
import { phaseOf } from '@/planning/outline/outline';
import { isPhaseRow, type PhaseRow, type Row } from '@/planning/outline/rows';
import { memoize } from '@/utils/memoize';

interface Block {
  row: PhaseRow;
  depth: number;
  firstRow: number;
  endRow: number;
}

/** Each phase with the run of rows that it and its contents take. */
const blocksOf = memoize((rows: Row[]) => {
  const blocks: Block[] = [];
  const open: Block[] = [];
  rows.forEach((row, index) => {
    while (open.length > 0 && open.at(-1)!.row.id !== row.phaseId) open.pop()!.endRow = index;
    if (!isPhaseRow(row)) return;
    const block = { row, depth: open.length, firstRow: index, endRow: rows.length };
    blocks.push(block);
    open.push(block);
  });
  return blocks.filter(
    ({ depth, firstRow, endRow }) => depth < DEEPEST_INDENT && endRow > firstRow + 1,
  );
});

interface PhaseFramesProps {
  plan: Plan;
  window: MountedWindow;
  layout: Layout;
}

/** With no name column there is nothing to indent, so a tint hangs from each phase's bar instead. */
export function PhaseFrames({ plan, window, layout }: PhaseFramesProps) {
  const styles = useStyles();
  if (layout.nameWidth > 0 || !plan.phases.some((phase) => phaseOf(plan, phase))) return null;

  return blocksOf(plan.rows).map(({ row, firstRow, endRow }) => {
    const top = Math.max(firstRow + 0.5, window.firstRow) * layout.rowHeight;
    const height = Math.min(endRow, window.endRow) * layout.rowHeight - top;
    if (!row.span || height <= 0) return null;
    const { left, width } = barBox(layout, drawnPart(layout, window.days, row.span), 0, false);
    return <View key={row.id} style={[styles.frame, { left, width, top, height }]} />;
  });
}

const useStyles = themedStyles((palette) => ({
  frame: {
    position: 'absolute',
    pointerEvents: 'none',
    borderBottomLeftRadius: CORNER.bar,
    borderBottomRightRadius: CORNER.bar,
    borderWidth: 1,
    borderColor: palette.rule,
    backgroundColor: `${palette.phase}07`,
  },
}));
