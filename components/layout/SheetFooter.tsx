import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

interface SheetFooterProps {
  children: ReactNode;
}

export function SheetFooter({ children }: SheetFooterProps) {
  const styles = useStyles();
  return <View style={styles.footer}>{children}</View>;
}

const useStyles = themedStyles((palette) => ({
  footer: {
    flexDirection: 'row',
    gap: SPACE.cards,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.inset,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
}));
