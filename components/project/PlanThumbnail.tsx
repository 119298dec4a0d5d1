import Svg, { Rect } from 'react-native-svg';

import { usePalette } from '@/hooks/useTheme';
import { overallSpan } from '@/planning/days';
import { barBox } from '@/planning/geometry/bars';
import type { Task } from '@/types/records.types';
import { shadeFor } from '@/utils/colours';

const WIDTH = 88;
const HEIGHT = 64;
const FEWEST_ROWS = 8;
const MOST_ROWS = 32;
const NARROWEST_BAR = 3;

interface PlanThumbnailProps {
  tasks: Task[];
}

/** The shape of a plan at a glance. A long one is sampled. */
export function PlanThumbnail({ tasks }: PlanThumbnailProps) {
  const palette = usePalette();
  const stride = Math.ceil(tasks.length / MOST_ROWS);
  const shown = tasks.filter((_, index) => index % stride === 0);
  const span = overallSpan(shown);
  if (!span) return null;

  const rowHeight = HEIGHT / Math.max(shown.length, FEWEST_ROWS);
  const dayWidth = (WIDTH - NARROWEST_BAR) / (span.end - span.start + 1);
  const scale = { origin: span.start, dayWidth, rowHeight, barHeight: rowHeight * 0.8 };
  return (
    <Svg width={WIDTH} height={shown.length * rowHeight}>
      {shown.map((task, row) => {
        const { left, top, width, height } = barBox(scale, task, row, false);
        return (
          <Rect
            key={row}
            x={left}
            y={top}
            width={Math.max(width, NARROWEST_BAR)}
            height={height}
            rx={1}
            fill={shadeFor(palette, task.colour)}
          />
        );
      })}
    </Svg>
  );
}
