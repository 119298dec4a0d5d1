import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import { Label } from '@/components/ui/Label';
import { Tappable } from '@/components/ui/Tappable';
import type { IconName } from '@/constants/icons';
import { CHROME_TEXT_SCALE, CORNER, SIZE, SPACE } from '@/constants/theme';
import { useBusyPress } from '@/hooks/feedback/useBusyPress';
import { bordered, themedStyles, usePalette } from '@/hooks/useTheme';

const INKS = {
  main: 'onAction',
  plain: 'text',
  danger: 'danger',
  dashed: 'action',
  text: 'action',
  small: 'text',
} as const;

interface ActionButtonProps {
  label: string;
  /** The button shows that it is working for as long as a returned promise is pending. */
  onPress(): unknown;
  look?: keyof typeof INKS;
  icon?: IconName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  onPress,
  look = 'main',
  icon,
  disabled,
  style,
}: ActionButtonProps) {
  const styles = useStyles();
  const palette = usePalette();
  const { isBusy, press } = useBusyPress(onPress);
  const ink = INKS[look];

  return (
    <Tappable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled && !isBusy}
      onPress={press}
      style={[styles.button, styles[look], style]}
    >
      {isBusy && <ActivityIndicator color={palette[ink]} />}
      {icon && !isBusy && <Glyph name={icon} ink={ink} />}
      <Label
        kind={look === 'small' ? 'control' : 'title'}
        ink={ink}
        maxFontSizeMultiplier={look === 'small' ? CHROME_TEXT_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </Label>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    minHeight: SIZE.button,
    paddingHorizontal: SPACE.md,
    borderRadius: CORNER.card,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
  },
  label: { flexShrink: 1, textAlign: 'center', paddingVertical: SPACE.xs },
  main: { backgroundColor: palette.action },
  plain: bordered(palette),
  danger: { backgroundColor: palette.dangerTint, borderWidth: 1, borderColor: palette.danger },
  dashed: { borderWidth: 1, borderStyle: 'dashed', borderColor: palette.outline },
  text: { minHeight: SIZE.target, paddingHorizontal: SPACE.sm },
  small: {
    ...bordered(palette, CORNER.field),
    minHeight: SIZE.target,
    paddingHorizontal: SPACE.cards,
    gap: SPACE.xs,
  },
}));
