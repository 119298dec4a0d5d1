import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { CORNER } from '@/constants/theme';
import { themedStyles, usePalette } from '@/hooks/useTheme';
import { overallSpan } from '@/planning/dates/days';
import type { Day } from '@/types/calendar.types';
import type { MiniatureBar } from '@/types/project.types';
import { shadeFor } from '@/utils/colours';

const WIDTH = 68;
const HEIGHT = 52;
const FEWEST_ROWS = 6;
const NARROWEST_BAR = 3;

interface PlanThumbnailProps {
  bars: MiniatureBar[];
  /** Marked with a line while it falls within the plan. */
  today?: Day;
}

/** The shape of a plan at a glance. */
export function PlanThumbnail({ bars, today }: PlanThumbnailProps) {
  const styles = useStyles();
  const palette = usePalette();
  const { start, end } = overallSpan(bars) ?? { start: 0, end: 0 };
  const dayWidth = WIDTH / (end - start + 1);
  const rowHeight = HEIGHT / Math.max(bars.length, FEWEST_ROWS);
  const top = (HEIGHT - bars.length * rowHeight) / 2;

  return (
    <View style={styles.tile}>
      <Svg width={WIDTH} height={HEIGHT}>
        {bars.map((bar, row) => (
          <Rect
            key={row}
            x={Math.min((bar.start - start) * dayWidth, WIDTH - NARROWEST_BAR)}
            y={top + (row + 0.1) * rowHeight}
            width={Math.max((bar.end - bar.start + 1) * dayWidth, NARROWEST_BAR)}
            height={rowHeight * 0.8}
            rx={rowHeight * 0.3}
            fill={shadeFor(palette, bar.colour)}
          />
        ))}
        {today !== undefined && today >= start && today <= end && (
          <Rect
            x={(today - start + 0.5) * dayWidth - 0.5}
            width={1}
            height={HEIGHT}
            fill={palette.alert}
          />
        )}
      </Svg>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    alignSelf: 'flex-start',
    padding: 6,
    borderRadius: CORNER.bar,
    backgroundColor: palette.dayOff,
  },
}));
