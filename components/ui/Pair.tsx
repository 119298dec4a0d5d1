import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { useWindowLayout } from '@/hooks/useWindowLayout';

interface PairProps {
  /** The width that each needs at the usual text size. */
  narrowest?: number;
  children: [ReactNode, ReactNode];
}

/** Two fields side by side, or one above the other where they would not fit. */
export function Pair({ narrowest = 130, children: [first, second] }: PairProps) {
  const { fontScale } = useWindowLayout();
  const half = [styles.half, { flexBasis: narrowest * fontScale }];
  return (
    <View style={styles.pair}>
      <View style={half}>{first}</View>
      {second && <View style={half}>{second}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: SPACE.cards },
  half: { flexGrow: 1, flexShrink: 1 },
});
