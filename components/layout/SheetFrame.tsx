import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { SheetFooter } from '@/components/layout/SheetFooter';
import { ToastHost } from '@/components/layout/ToastHost';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { Label } from '@/components/ui/Label';
import { fill } from '@/components/ui/Line';
import { CHROME_TEXT_SCALE, CORNER, SIZE, SPACE } from '@/constants/theme';
import { useClose } from '@/hooks/useAppNavigation';
import { themedStyles } from '@/hooks/useTheme';
import { useWindowLayout } from '@/hooks/useWindowLayout';

const RISE = 120;
const PULL_TO_CLOSE = 80;
const SETTLE = { duration: 220, easing: Easing.out(Easing.cubic) };

export interface SheetFrameProps {
  title: string;
  subtitle?: string;
  /** As high as the window allows, for content whose length changes as the user works. */
  isTall?: boolean;
  /** Buttons that stay in reach above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The shell of every sheet: from the bottom on a phone, and a centred card in a wide window. */
export function SheetFrame({ title, subtitle, isTall, footer, children }: SheetFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { hasTwoPanes: isCentred } = useWindowLayout();
  const isFocused = useIsFocused();
  const close = useClose();

  const drop = useSharedValue(RISE);
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  useEffect(() => drop.set(withTiming(0, SETTLE)), [drop]);
  const pull = Gesture.Pan()
    .activeOffsetY(SPACE.sm)
    .onUpdate(({ translationY }) => {
      'worklet';
      drop.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY }) => {
      'worklet';
      if (translationY > PULL_TO_CLOSE) scheduleOnRN(close);
      drop.set(withTiming(0, SETTLE));
    });

  // The keyboard covers the home bar, so the room kept for that can slide under it.
  const homeBar = isCentred ? 0 : insets.bottom;

  return (
    <View aria-hidden={!isFocused} style={fill}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-homeBar} style={fill}>
        <Pressable accessible={false} focusable={false} onPress={close} style={styles.scrim} />
        <View
          style={[
            styles.stage,
            { marginTop: insets.top + SPACE.sm },
            isCentred && styles.centredStage,
          ]}
        >
          <Animated.View
            role="dialog"
            aria-label={title}
            aria-modal
            onAccessibilityEscape={close}
            style={[
              styles.sheet,
              { paddingBottom: homeBar },
              isTall && fill,
              isCentred && styles.centredSheet,
              sliding,
            ]}
          >
            <GestureDetector gesture={pull}>
              <View collapsable={false} style={styles.header}>
                {!isCentred && <View style={styles.grabber} />}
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
            {children}
            {footer && <SheetFooter>{footer}</SheetFooter>}
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
      <ToastHost place={{ top: insets.top + SPACE.md }} />
    </View>
  );
}

const GRABBER_WIDTH = 38;

const useStyles = themedStyles((palette) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: palette.scrim },

  stage: { flex: 1, pointerEvents: 'box-none', alignItems: 'center', justifyContent: 'flex-end' },
  centredStage: { justifyContent: 'center', paddingVertical: SPACE.lg },
  sheet: {
    width: '100%',
    maxWidth: SIZE.column,
    flexShrink: 1,
    overflow: 'hidden',
    backgroundColor: palette.page,
    borderTopLeftRadius: CORNER.sheet,
    borderTopRightRadius: CORNER.sheet,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
  centredSheet: { maxHeight: 820, borderRadius: CORNER.sheet, borderWidth: 1 },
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
    width: GRABBER_WIDTH,
    height: 4,
    borderRadius: CORNER.pill,
    backgroundColor: palette.outline,
  },
}));
