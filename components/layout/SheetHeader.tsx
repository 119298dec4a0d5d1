import { View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { GlyphButton } from '@/components/ui/GlyphButton';
import { Label } from '@/components/ui/Label';
import { fill } from '@/components/ui/Line';
import { CHROME_TEXT_SCALE, CORNER, SPACE } from '@/constants/theme';
import { useClose } from '@/hooks/useAppNavigation';
import { themedStyles } from '@/hooks/useTheme';

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  hasGrabber: boolean;
  /** Pulls the sheet down to close it. */
  pull: PanGesture;
}

export function SheetHeader({ title, subtitle, hasGrabber, pull }: SheetHeaderProps) {
  const styles = useStyles();
  const close = useClose();
  return (
    <GestureDetector gesture={pull}>
      <View collapsable={false} style={styles.header}>
        {hasGrabber && <View style={styles.grabber} />}
        <View style={fill}>
          <Label
            role="heading"
            kind="sheet"
            numberOfLines={2}
            maxFontSizeMultiplier={CHROME_TEXT_SCALE}
          >
            {title}
          </Label>
          {subtitle ? (
            <Label kind="caption" ink="muted" isChrome>
              {subtitle}
            </Label>
          ) : null}
        </View>
        <GlyphButton icon="close" label="Close" onPress={close} />
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((palette) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: SPACE.md,
    paddingBottom: SPACE.xs,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
  },
  grabber: {
    position: 'absolute',
    top: SPACE.sm,
    width: 38,
    height: 4,
    borderRadius: CORNER.pill,
    backgroundColor: palette.outline,
  },
}));
