import type { ReactNode } from 'react';

import { Label } from '@/components/ui/Label';
import { Line } from '@/components/ui/Line';
import { Tappable } from '@/components/ui/Tappable';
import { CORNER, SIZE, SPACE } from '@/constants/theme';
import { bordered, themedStyles } from '@/hooks/useTheme';

interface ChoicePillProps {
  label: string;
  /** For a screen reader, when the children say something too. */
  spokenLabel?: string;
  isChosen: boolean;
  onPress(): void;
  /** For a short label, so that a week's days fit on one line. */
  isRound?: boolean;
  role?: 'checkbox' | 'radio';
  children?: ReactNode;
}

export function ChoicePill({
  label,
  spokenLabel = label,
  isChosen,
  onPress,
  isRound,
  role = 'checkbox',
  children,
}: ChoicePillProps) {
  const styles = useStyles();
  return (
    <Tappable
      role={role}
      aria-label={spokenLabel}
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.pill, isRound && styles.round, isChosen && styles.chosen]}
    >
      <Line gap={SPACE.xs}>
        <Label
          kind="control"
          ink={isChosen ? 'onAction' : 'muted'}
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

    minWidth: SIZE.target,

    paddingHorizontal: SPACE.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: { paddingHorizontal: SPACE.xs },
  chosen: { backgroundColor: palette.action, borderColor: palette.action },
  label: { flexShrink: 1 },
}));
