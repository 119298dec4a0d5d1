import { View } from 'react-native';

import { Label } from '@/components/ui/Label';
import { Line } from '@/components/ui/Line';
import { CORNER } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

interface MeterProps {
  percent: number;
  colour: string;
}

export function Meter({ percent, colour }: MeterProps) {
  const styles = useStyles();
  return (
    <Line>
      <View style={styles.track}>
        <View style={[styles.level, { width: `${percent}%`, backgroundColor: colour }]} />
      </View>
      <Label kind="tag" style={styles.figure}>{`${percent}%`}</Label>
    </Line>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { flex: 1, borderRadius: CORNER.pill, backgroundColor: palette.border },
  level: { height: 6, borderRadius: CORNER.pill },
  figure: { minWidth: 36, textAlign: 'right' },
}));
