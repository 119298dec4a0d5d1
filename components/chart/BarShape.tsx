import { StyleSheet, View, type DimensionValue, type ViewProps } from 'react-native';

import { CHART } from '@/constants/chart';
import { CORNER } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';
import type { Box, RowBar } from '@/planning/geometry/bars';
import { blend } from '@/utils/colours';

const PHASE_TO_BAR = 0.4;

export const cornerOf = (barHeight: number) => (barHeight * CORNER.bar) / CHART.barHeight;

interface BarShapeProps extends ViewProps {
  shape: RowBar['shape'];
  box: Omit<Box, 'width'> & { width: DimensionValue };
  colour: string;
  progress: number;
  isOutlined?: boolean;
}

/** A diamond, or a tint of a colour that is solid up to the progress. */
export function BarShape(props: BarShapeProps) {
  const { shape, box, colour, progress, isOutlined, style, children, ...rest } = props;
  const palette = usePalette();
  const outline = isOutlined && { borderWidth: 2, borderColor: palette.text };
  if (shape === 'milestone') {
    const paint = { backgroundColor: colour, borderRadius: box.height / 6 };
    return <View {...rest} style={[styles.diamond, box, paint, outline, style]} />;
  }

  const isPhase = shape === 'phase';
  const height = isPhase ? Math.round(box.height * PHASE_TO_BAR) : box.height;
  const look = {
    left: box.left,
    top: box.top + (box.height - height) / 2,
    width: box.width,
    height,
    borderRadius: cornerOf(box.height),
    borderWidth: isPhase ? 0 : 1,
    borderColor: colour,
    backgroundColor: blend(colour, palette.card, isPhase ? 0.6 : 0.32),
  };
  return (
    <View {...rest} style={[styles.bar, look, outline, style]}>
      {progress > 0 && (
        <View style={[styles.progress, { width: `${progress}%`, backgroundColor: colour }]} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
  progress: { position: 'absolute', left: 0, top: 0, bottom: 0 },
  diamond: { position: 'absolute', transform: [{ rotate: '45deg' }, { scale: 0.8 }] },
});
