import { View } from 'react-native';

import { themedStyles } from '@/hooks/useTheme';

/** The thickness of a rule, which lies inside the row above it. */
export const RULE = 1;

interface RowRulesProps {
  firstRow: number;
  rowCount: number;
  rowHeight: number;
}

/** The rule under each mounted row. One view draws two of them, as its top and bottom borders. */
export function RowRules({ firstRow, rowCount, rowHeight }: RowRulesProps) {
  const styles = useStyles();
  const size = { marginTop: rowHeight - RULE, height: rowHeight + RULE };
  const pairs = Array.from({ length: Math.ceil(rowCount / 2) }, (_, at) => (
    <View key={at} style={[styles.pair, size]} />
  ));
  return (
    <View style={[styles.rules, { top: firstRow * rowHeight, height: rowCount * rowHeight }]}>
      {pairs}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  rules: { position: 'absolute', left: 0, right: 0, overflow: 'hidden', pointerEvents: 'none' },
  pair: { borderTopWidth: RULE, borderBottomWidth: RULE, borderColor: palette.rule },
}));
