import { View } from 'react-native';

import { CHART } from '@/constants/chart';
import { CORNER } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { endInset } from '@/planning/geometry/hitTest';

interface HandlesProps {
  barWidth: number;
}

/** They straddle a bar's ends, and stand clear of a bar too narrow for that. */
export function Handles({ barWidth }: HandlesProps) {
  const styles = useStyles();
  const offset = Math.min(endInset({ width: barWidth }), CHART.handleWidth / 2) - CHART.handleWidth;
  return (
    <>
      <View testID="start-handle" style={[styles.handle, { left: offset }]} />
      <View testID="end-handle" style={[styles.handle, { right: offset }]} />
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  handle: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    width: CHART.handleWidth,
    borderRadius: CORNER.pill,
    borderWidth: 2,
    borderColor: palette.action,
    backgroundColor: palette.card,
  },
}));
