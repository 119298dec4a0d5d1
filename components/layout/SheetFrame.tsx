import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { DoubleTapShield } from '@/components/layout/DoubleTapShield';
import { SheetHeader } from '@/components/layout/SheetHeader';
import { ToastHost } from '@/components/layout/ToastHost';
import { DockedSaveNotice } from '@/components/project/StorageNotices';
import { fill } from '@/components/ui/Line';
import { CORNER, SIZE, SPACE } from '@/constants/theme';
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
  const { hasTwoPanes: isCentred, isShort } = useWindowLayout();
  const isTyping = useKeyboardState(({ isVisible }) => isVisible);
  // On a phone on its side, the keyboard leaves room for the field and Save but not for a title.
  const isCramped = isTyping && isShort;
  const isFocused = useIsFocused();
  const close = useClose();

  const drop = useSharedValue(RISE);
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  const dimming = useAnimatedStyle(() => ({ opacity: Math.max(0.3, 1 - drop.get() / (2 * RISE)) }));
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

  // Android leaves the keyboard up when another sheet opens over this one.
  useEffect(() => {
    if (!isFocused) Keyboard.dismiss();
  }, [isFocused]);

  // The keyboard covers the home bar, so the room kept for that can slide under it.
  const keyboardOffset = -insets.bottom;

  return (
    <View aria-hidden={!isFocused} style={fill}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={keyboardOffset} style={fill}>
        <Animated.View style={[styles.scrim, dimming]}>
          <Pressable accessible={false} focusable={false} onPress={close} style={fill} />
        </Animated.View>
        <View
          style={[
            styles.stage,
            { marginTop: insets.top + SPACE.sm, marginBottom: isCentred ? insets.bottom : 0 },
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
              { paddingBottom: isCentred ? 0 : insets.bottom },
              isTall && fill,
              isCentred && styles.centredSheet,
              sliding,
            ]}
          >
            {!isCramped && (
              <SheetHeader title={title} subtitle={subtitle} hasGrabber={!isCentred} pull={pull} />
            )}
            {children}
            {!isTyping && <DockedSaveNotice />}
            {footer && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
      <ToastHost onlyNew place={{ top: insets.top + SPACE.md }} />
      <DoubleTapShield />
    </View>
  );
}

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
  footer: {
    flexDirection: 'row',
    gap: SPACE.cards,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.inset,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
}));
