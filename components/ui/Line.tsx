import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '@/constants/theme';

interface LineProps extends ViewProps {
  gap?: number;
  wraps?: boolean;
}

/** Sets its children side by side, level at their middles. */
export function Line({ gap = SPACE.sm, wraps, style, ...rest }: LineProps) {
  return <View style={[styles.line, { gap }, wraps && styles.wrapping, style]} {...rest} />;
}

/** For the child that takes up the remaining room. */
export const { fill } = StyleSheet.create({ fill: { flex: 1, minWidth: 0 } });

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
