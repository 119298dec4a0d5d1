import { StyleSheet, View } from 'react-native';

import { Label } from '@/components/ui/Label';
import { Line, fill } from '@/components/ui/Line';
import { SPACE } from '@/constants/theme';

interface SideBySideProps {
  label: string;
  /** Each version's text, by what it is called, such as `then` and `now`. */
  versions: Record<string, string>;
}

/** Versions of one value, to be compared. */
export function SideBySide({ label, versions }: SideBySideProps) {
  return (
    <Line gap={SPACE.cards} style={styles.versions}>
      {Object.entries(versions).map(([name, text]) => (
        <View key={name} accessible style={fill}>
          <Label kind="section" ink="muted">{`${label} · ${name}`}</Label>
          <Label>{text}</Label>
        </View>
      ))}
    </Line>
  );
}

const styles = StyleSheet.create({
  versions: { alignItems: 'flex-start' },
});
