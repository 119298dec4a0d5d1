import { StyleSheet, View } from 'react-native';

import { Label } from '@/components/ui/Label';
import { Line, fill } from '@/components/ui/Line';
import { SPACE } from '@/constants/theme';

interface SideBySideProps {
  label: string;
  /** Each version's text, by what it is called, such as `then` and `now`. */
  versions: Record<string, string>;
}

/** Versions of one value, to be compared. The label stands over both, so they stay in line. */
export function SideBySide({ label, versions }: SideBySideProps) {
  return (
    <View style={styles.value}>
      <Label aria-hidden kind="section" ink="muted">
        {label}
      </Label>
      <Line gap={SPACE.cards} style={styles.versions}>
        {Object.entries(versions).map(([name, text]) => (
          <View key={name} accessible aria-label={`${label}, ${name}: ${text}`} style={fill}>
            <Label kind="small" ink="muted" style={styles.name}>
              {name}
            </Label>
            <Label>{text}</Label>
          </View>
        ))}
      </Line>
    </View>
  );
}

const styles = StyleSheet.create({
  value: { gap: SPACE.xs },
  name: { textTransform: 'capitalize' },
  versions: { alignItems: 'flex-start' },
});
