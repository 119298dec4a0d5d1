import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/layout/ToastHost';
import { themedStyles } from '@/hooks/useTheme';

/** Enough to clear a project's toolbar. */
const TOAST_CLEARANCE = 76;

interface PageProps {
  children: ReactNode;
}

/** A full screen, clear of the notch. Its content runs under the home bar and pads for it. */
export function Page({ children }: PageProps) {
  const styles = useStyles();
  const { top, left, right, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {children}
      <ToastHost place={{ bottom: bottom + TOAST_CLEARANCE }} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
}));
