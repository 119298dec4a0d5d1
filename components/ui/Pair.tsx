import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fill } from '@/components/ui/Line';
import { SPACE } from '@/constants/theme';
import { useWindowLayout } from '@/hooks/useWindowLayout';

interface PairProps {
  children: [ReactNode, ReactNode];
}

/** Two fields side by side, or one above the other when the text is large. */
export function Pair({ children: [first, second] }: PairProps) {
  const isLevel = !useWindowLayout().hasLargeText;
  return (
    <View style={[styles.pair, isLevel && styles.level]}>
      <View style={isLevel && fill}>{first}</View>
      {second && <View style={isLevel && fill}>{second}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: SPACE.cards },
  level: { flexDirection: 'row', alignItems: 'flex-end' },
});
