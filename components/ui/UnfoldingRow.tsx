import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { Line, fill } from '@/components/ui/Line';
import { Tappable } from '@/components/ui/Tappable';
import { TitleAndDetail } from '@/components/ui/TitleAndDetail';
import type { IconName } from '@/constants/icons';
import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

interface UnfoldingRowProps {
  icon: IconName;
  title: string;
  detail: string;
  isOpen: boolean;
  onToggle(): void;
  onRemove(): void;
  children: ReactNode;
}

/** A removable line of a panel that opens to show its own fields. */
export function UnfoldingRow({
  icon,
  title,
  detail,
  isOpen,
  onToggle,
  onRemove,
  children,
}: UnfoldingRowProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Line gap={0}>
        <Tappable
          aria-label={`${title}, ${detail}`}
          aria-expanded={isOpen}
          onPress={onToggle}
          style={fill}
        >
          <Line gap={SPACE.inset} style={styles.summary}>
            <Glyph name={icon} ink="muted" />
            <TitleAndDetail title={title} detail={detail} />
            <Glyph name={isOpen ? 'down' : 'forward'} ink="muted" />
          </Line>
        </Tappable>
        <GlyphButton icon="close" label={`Remove ${title}`} onPress={onRemove} />
      </Line>
      {isOpen && <View style={styles.fields}>{children}</View>}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { borderBottomWidth: 1, borderBottomColor: palette.rule },
  summary: { paddingLeft: SPACE.inset, paddingVertical: SPACE.cards },
  fields: { padding: SPACE.inset, paddingTop: 0, gap: SPACE.cards },
}));
