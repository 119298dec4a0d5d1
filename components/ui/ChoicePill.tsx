import type { ReactNode } from 'react';

import { Glyph } from '@/components/ui/Glyph';
import { Label } from '@/components/ui/Label';
import { Line } from '@/components/ui/Line';
import { Tappable } from '@/components/ui/Tappable';
import { CORNER, SIZE, SPACE } from '@/constants/theme';
import { bordered, themedStyles } from '@/hooks/useTheme';

interface ChoicePillProps {
  label: string;
  isChosen: boolean;
  onPress(): void;
  role?: 'checkbox' | 'radio';
  children?: ReactNode;
}

export function ChoicePill({
  label,
  isChosen,
  onPress,
  role = 'checkbox',
  children,
}: ChoicePillProps) {
  const styles = useStyles();
  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.pill, isChosen && styles.chosen]}
    >
      <Line gap={SPACE.xs}>
        {isChosen && <Glyph name="check" size={16} ink="action" />}
        <Label
          kind="control"
          ink={isChosen ? 'action' : 'muted'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Label>
        {children}
      </Line>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: {
    ...bordered(palette, CORNER.pill),
    minHeight: SIZE.target,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    justifyContent: 'center',
  },
  chosen: {
    backgroundColor: palette.actionTint,
    borderColor: palette.action,
    paddingHorizontal: SPACE.cards,
  },
  label: { flexShrink: 1 },
}));
