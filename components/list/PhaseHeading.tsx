import type { ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';

import { Label } from '@/components/ui/Label';
import { fill } from '@/components/ui/Line';
import { Tappable } from '@/components/ui/Tappable';
import { useDateText } from '@/hooks/useDateText';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { PhaseRow } from '@/planning/outline/rows';

interface PhaseHeadingProps extends Omit<PressableProps, 'style'> {
  row: PhaseRow;
  /** Stands before the name. */
  children?: ReactNode;
}

/** A phase in words, as the List shows it. */
export function PhaseHeading({ row, children, ...pressable }: PhaseHeadingProps) {
  const dates = useDateText();
  const lineCount = useWindowLayout().hasLargeText ? 2 : 1;

  return (
    <Tappable aria-label={row.phase.name} style={[fill, styles.heading]} {...pressable}>
      {children}
      <View style={fill}>
        <Label kind="title" ink="phase" numberOfLines={lineCount}>
          {row.phase.name}
        </Label>
        <Label kind="small" ink="muted" numberOfLines={lineCount} adjustsFontSizeToFit>
          {row.span ? `${dates.span(row.span)} · ${row.progress}% done` : 'No tasks'}
        </Label>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch' },
});
