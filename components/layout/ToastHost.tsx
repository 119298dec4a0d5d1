import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { Label } from '@/components/ui/Label';
import { Tappable } from '@/components/ui/Tappable';
import { CHROME_TEXT_SCALE, CORNER, SHADOW, SIZE, SPACE } from '@/constants/theme';
import { ProjectContext } from '@/hooks/project/useProject';
import { useActions, useStores } from '@/hooks/useApp';
import { themedStyles } from '@/hooks/useTheme';

interface ToastHostProps {
  place: { top: number } | { bottom: number };
  /** Leaves out a toast that was already showing when this host appeared. */
  onlyNew?: boolean;
}

/** iOS draws a sheet above all else, so each route has a host and only the top one shows toasts. */
export function ToastHost({ place, onlyNew }: ToastHostProps) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const { messages } = useStores();
  const { currentToast } = useActions();
  const [old] = useState(() => onlyNew && currentToast());
  const shownProjectId = useContext(ProjectContext)?.id;
  const toast = useStore(messages, (state) => {
    const ownerId = state.toast?.projectId;
    const isOfAnotherProject = ownerId && shownProjectId && ownerId !== shownProjectId;
    return isFocused && state.toast !== old && !isOfAnotherProject ? state.toast : null;
  });

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.text);
  }, [toast]);

  if (!toast) return null;
  return (
    <View style={[styles.host, place]}>
      <Animated.View entering={FadeIn.duration(150)} style={styles.toast}>
        <View style={styles.message}>
          <Label
            role="alert"
            kind="strong"
            ink="onNavy"
            numberOfLines={4}
            maxFontSizeMultiplier={CHROME_TEXT_SCALE}
          >
            {toast.text}
          </Label>
        </View>
        {toast.offer && <ToastAction text={toast.offer.label} onPress={toast.offer.accept} />}
        {toast.undo && <ToastAction text="Undo" label="Undo this change" onPress={toast.undo} />}
      </Animated.View>
    </View>
  );
}

interface ToastActionProps {
  text: string;
  label?: string;
  onPress(): void;
}

function ToastAction({ text, label = text, onPress }: ToastActionProps) {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} onPress={onPress} style={styles.action}>
      <Label kind="title" ink="onNavy" isChrome>
        {'· '}
        <Label kind="title" ink="onNavy" style={styles.underlined}>
          {text}
        </Label>
      </Label>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  host: {
    position: 'absolute',
    left: SPACE.md,
    right: SPACE.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    paddingHorizontal: SPACE.md,
    borderRadius: CORNER.card,
    backgroundColor: palette.navy,
    boxShadow: SHADOW.floating,
  },
  message: { flexShrink: 1, paddingVertical: SPACE.inset, justifyContent: 'center' },
  // Beside the last line, so that it does not break into a message of several lines.
  action: {
    minHeight: SIZE.target,
    paddingLeft: SPACE.xs,
    paddingBottom: SPACE.inset,
    justifyContent: 'flex-end',
  },
  underlined: { textDecorationLine: 'underline' },
}));
