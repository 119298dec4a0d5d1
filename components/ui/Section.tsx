import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Label } from '@/components/ui/Label';
import { Line, fill } from '@/components/ui/Line';
import { TierTag } from '@/components/ui/TierTag';
import type { Feature } from '@/constants/features';
import { SPACE } from '@/constants/theme';

interface SectionProps {
  title: string;
  /** Its tier is named beside the title while it is locked. */
  feature?: Feature;
  children: ReactNode;
}

export function Section({ title, feature, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <Line>
        <Label role="heading" kind="section" ink="muted" style={fill}>
          {title}
        </Label>
        {feature && <TierTag feature={feature} />}
      </Line>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm },
});
