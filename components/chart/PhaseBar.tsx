import { memo } from 'react';
import { View } from 'react-native';

import { BarFill } from '@/components/chart/BarFill';
import type { BarProps } from '@/components/chart/TaskBar';
import { rowAccess } from '@/components/chart/rowAccess';
import { useDateText } from '@/hooks/useDateText';
import { usePalette } from '@/hooks/useTheme';
import { barBox } from '@/planning/geometry/bars';
import { targetOf } from '@/planning/geometry/hitTest';
import type { PhaseRow } from '@/planning/rows';
import { describeProgress } from '@/planning/taskState';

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
    <View
      {...rowAccess(label, targetOf(row), actions)}
      style={{ position: 'absolute', ...barBox(layout, drawn, index, false) }}
    >
      <BarFill
        shape="phase"
        colour={isLifted ? palette.outline : palette.phase}
        progress={row.progress}
      />
    </View>
  );
});
