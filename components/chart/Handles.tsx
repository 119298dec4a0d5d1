import { View } from 'react-native';

import { CHART } from '@/constants/chart';
import { CORNER } from '@/constants/theme';
import { endInset } from '@/hooks/chart/hitTest';
import { themedStyles } from '@/hooks/useTheme';
import type { Box } from '@/planning/geometry/bars';

interface HandlesProps {
  bar: Box;
}

/** A handle on each end of the parent view, or just outside it when the bar is very narrow. */
export function Handles({ bar }: HandlesProps) {
  const styles = useStyles();
  const width = Math.min(CHART.handleWidth, bar.height / 2);
  const offset = Math.min(endInset(bar), width / 2) - width;
  return (
    <>
      <View testID="start-handle" style={[styles.handle, { width, left: offset }]} />
      <View testID="end-handle" style={[styles.handle, { width, right: offset }]} />
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  handle: {
    position: 'absolute',
    top: '10%',
    bottom: '10%',
    borderRadius: CORNER.pill,
    borderWidth: 2,
    borderColor: palette.action,
    backgroundColor: palette.card,
  },
}));
