import { Glyph } from '@/components/ui/Glyph';
import { Tappable } from '@/components/ui/Tappable';
import type { IconName } from '@/constants/icons';
import { CORNER, SHADOW, SIZE, type Ink } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

interface GlyphButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  ink?: Ink;
  /** The blue, lifted look of a screen's main action. */
  isRaised?: boolean;
  disabled?: boolean;
}

export function GlyphButton({
  icon,
  label,
  onPress,
  ink = 'muted',
  isRaised,
  disabled,
}: GlyphButtonProps) {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, isRaised && styles.raised]}
    >
      <Glyph name={icon} size={isRaised ? 26 : 22} ink={isRaised ? 'onAction' : ink} />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    width: SIZE.target,
    height: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  raised: { backgroundColor: palette.action, borderRadius: CORNER.card, boxShadow: SHADOW.raised },
}));
