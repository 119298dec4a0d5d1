import { memo } from 'react';

import { BarShape } from '@/components/chart/BarShape';
import { rowAccessibility } from '@/components/chart/rowAccessibility';
import type { BarProps } from '@/components/chart/TaskBar';
import { useDateText } from '@/hooks/useDateText';
import { usePalette } from '@/hooks/useTheme';
import { barBox, barOf } from '@/planning/geometry/bars';
import type { PhaseRow } from '@/planning/outline/rows';
import { describeProgress } from '@/planning/progress/taskState';

interface PhaseBarProps extends BarProps {
  row: PhaseRow;
}

export const PhaseBar = memo(function PhaseBar({
  row,
  start,
  end,
  index,
  layout,
  isLifted,
  actions,
}: PhaseBarProps) {
  const palette = usePalette();
  const dates = useDateText();
  const drawn = { start, end };
  const label = describeProgress(`${row.phase.name} phase`, row.span ?? drawn, row.progress, dates);
  return (
    <BarShape
      {...rowAccessibility(label, barOf(row), actions)}
      shape="phase"
      box={barBox(layout, drawn, index, false)}
      colour={isLifted ? palette.outline : palette.phase}
      progress={row.progress}
    />
  );
});
