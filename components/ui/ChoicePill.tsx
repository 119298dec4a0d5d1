import type { ReactNode } from 'react';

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
    maxWidth: '100%',
    minWidth: SIZE.target,
    flexGrow: 1,
    paddingHorizontal: SPACE.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  chosen: { backgroundColor: palette.action, borderColor: palette.action },
  label: { flexShrink: 1 },
}));
