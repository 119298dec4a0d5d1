import { Text, View } from 'react-native';

import { themedStyles } from '@/hooks/useTheme';
import { DEEPEST_INDENT, indentOf } from '@/planning/outline/indent';

interface IndentGuidesProps {
  depth: number;
  /** Where the outermost line stands. */
  left: number;
  /** How far the first level is set in. */
  step: number;
}

/** A line down a row for each phase around it. Past the deepest indent, a number tells the level. */
export function IndentGuides({ depth, left, step }: IndentGuidesProps) {
  const styles = useStyles();
  return (
    <>
      {Array.from({ length: Math.min(depth, DEEPEST_INDENT) }, (_, level) => (
        <View key={level} style={[styles.line, { left: left + indentOf(level, step) }]} />
      ))}
      {depth > DEEPEST_INDENT && (
        <View aria-hidden style={[styles.depth, { left }]}>
          <Text allowFontScaling={false} style={styles.number}>
            {depth + 1}
          </Text>
        </View>
      )}
    </>
  );
}

const downTheRow = { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'none' } as const;

const useStyles = themedStyles((palette) => ({
  line: { ...downTheRow, width: 1, backgroundColor: palette.outline, opacity: 0.5 },
  depth: { ...downTheRow, justifyContent: 'center' },
  number: {
    marginLeft: 1,
    paddingHorizontal: 2,
    fontSize: 10,
    fontWeight: '700',
    color: palette.muted,
    backgroundColor: palette.card,
  },
}));
