import { View, type ViewProps } from 'react-native';

import { SPACE } from '@/constants/theme';
import { bordered, themedStyles } from '@/hooks/useTheme';

interface PanelProps extends ViewProps {
  /** For rows that bring their own padding. */
  isFlush?: boolean;
}

export function Panel({ isFlush, style, ...rest }: PanelProps) {
  const styles = useStyles();
  return <View style={[styles.panel, !isFlush && styles.padded, style]} {...rest} />;
}

const useStyles = themedStyles((palette) => ({
  panel: bordered(palette),
  padded: { padding: SPACE.md, gap: SPACE.cards },
}));
