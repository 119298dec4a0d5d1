import { View } from 'react-native';

import { Label } from '@/components/ui/Label';
import { Line, fill } from '@/components/ui/Line';
import { CORNER, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

interface MeterProps {
  percent: number;
  colour: string;
  /** A short bar for a row of a list. Otherwise it takes the whole width. */
  isSmall?: boolean;
}

export function Meter({ percent, colour, isSmall }: MeterProps) {
  const styles = useStyles();
  return (
    <Line gap={isSmall ? 0 : SPACE.sm}>
      <View style={[styles.track, isSmall ? styles.short : fill]}>
        <View style={[styles.level, { width: `${percent}%`, backgroundColor: colour }]} />
      </View>
      <Label
        kind={isSmall ? 'small' : 'tag'}
        ink={isSmall ? 'muted' : 'text'}
        isChrome={isSmall}
        style={styles.figure}
      >{`${percent}%`}</Label>
    </Line>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { height: 6, borderRadius: CORNER.pill, backgroundColor: palette.border },
  short: { width: 40, height: 4 },
  level: { height: '100%', borderRadius: CORNER.pill },
  figure: { minWidth: 36, textAlign: 'right' },
}));
