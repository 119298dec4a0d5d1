import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DoubleTapShield } from '@/components/layout/DoubleTapShield';
import { ToastHost } from '@/components/layout/ToastHost';
import { DockedSaveNotice } from '@/components/project/StorageNotices';
import { fill } from '@/components/ui/Line';
import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

interface PageProps {
  /** A project shows toasts and a failed save itself, clear of its toolbar. */
  showsProject?: boolean;
  children: ReactNode;
}

/** A full screen, clear of the notch. Its content runs under the home bar and pads for it. */
export function Page({ showsProject, children }: PageProps) {
  const styles = useStyles();
  const { top, left, right, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={fill}>
        {children}
        {!showsProject && <ToastHost place={{ bottom: bottom + SPACE.xxl }} />}
      </View>
      {!showsProject && <DockedSaveNotice bottomInset={bottom} />}
      <DoubleTapShield />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
}));
