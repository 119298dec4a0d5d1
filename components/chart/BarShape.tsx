import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue, type ViewProps } from 'react-native';

import { CHART } from '@/constants/chart';
import { CORNER, type Palette } from '@/constants/theme';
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
  /** What stands outside the shape, which would cut it off if it were among the children. */
  outside?: ReactNode;
}

function lookOf({ shape, box, colour }: BarShapeProps, palette: Palette) {
  if (shape === 'milestone') {
    return [styles.diamond, { ...box, backgroundColor: colour, borderRadius: box.height / 6 }];
  }
  const isPhase = shape === 'phase';
  const height = isPhase ? Math.round(box.height * PHASE_TO_BAR) : box.height;
  const look = {
    left: box.left,
    top: box.top + (box.height - height) / 2,
    width: box.width,
    height,
    borderRadius: cornerOf(box.height),
    borderColor: colour,
    backgroundColor: blend(colour, palette.card, isPhase ? 0.6 : 0.32),
  };
  return [styles.bar, !isPhase && styles.bordered, look];
}

/** A diamond, or a tint of a colour that is solid up to the progress. */
export function BarShape(props: BarShapeProps) {
  const { shape, box, colour, progress, isOutlined, outside, style, children, ...rest } = props;
  const palette = usePalette();
  const look = [
    lookOf(props, palette),
    isOutlined && { borderWidth: 2, borderColor: palette.text },
  ];
  const inside = (
    <>
      {shape !== 'milestone' && progress > 0 && (
        <View style={[styles.progress, { width: `${progress}%`, backgroundColor: colour }]} />
      )}
      {children}
    </>
  );

  if (!outside) {
    return (
      <View {...rest} style={[look, style]}>
        {inside}
      </View>
    );
  }
  return (
    <View {...rest} style={[styles.holder, box, style]}>
      <View style={[look, styles.inHolder]}>{inside}</View>
      {outside}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
  bordered: { borderWidth: 1 },
  holder: { position: 'absolute' },
  inHolder: { left: 0, top: 0 },
  progress: { position: 'absolute', left: 0, top: 0, bottom: 0 },
  diamond: { position: 'absolute', transform: [{ rotate: '45deg' }, { scale: 0.8 }] },
});
