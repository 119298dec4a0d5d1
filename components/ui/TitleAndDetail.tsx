import { StyleSheet, View } from 'react-native';

import { Label } from '@/components/ui/Label';
import { fill } from '@/components/ui/Line';
import type { Ink } from '@/constants/theme';

interface TitleAndDetailProps {
  title: string;
  detail?: string;
  kind?: 'title' | 'strong';
  ink?: Ink;
}

/** The words of a row, which take the room that its icons and controls leave. */
export function TitleAndDetail({ title, detail, kind = 'strong', ink }: TitleAndDetailProps) {
  return (
    <View style={fill}>
      <Label kind={kind} ink={ink} style={styles.title}>
        {title}
      </Label>
      {detail ? (
        <Label kind="caption" ink="muted">
          {detail}
        </Label>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  // A name in Arabic or Hebrew stays beside its icon.
  title: { textAlign: 'left' },
});
