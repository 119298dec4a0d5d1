import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CatchUpPill } from '@/components/catchUp/CatchUpPill';
import { Page } from '@/components/layout/Page';
import { AgendaList } from '@/components/today/AgendaList';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { Label } from '@/components/ui/Label';
import { Line, fill } from '@/components/ui/Line';
import { Working } from '@/components/ui/Working';
import { SIZE, SPACE } from '@/constants/theme';
import { useAgenda } from '@/hooks/useAgenda';
import { useClose } from '@/hooks/useAppNavigation';
import { useDateText, useToday } from '@/hooks/useDateText';

export function TodayScreen() {
  // A ticked task keeps its place, so that the next row does not slide under the finger.
  const [tickedIds, setTickedIds] = useState<string[]>([]);
  const agenda = useAgenda(tickedIds);
  const dates = useDateText();
  const today = useToday();
  const close = useClose();

  return (
    <Page>
      <View style={styles.column}>
        <Line gap={0} style={styles.header}>
          <GlyphButton icon="back" label="Back" onPress={close} />
          <View style={fill}>
            <Label role="heading" kind="page" isChrome>
              Today
            </Label>
            <Label kind="control" ink="muted" isChrome>
              {dates.headline(today)}
            </Label>
          </View>
          {agenda && <CatchUpPill style={styles.pill} />}
        </Line>
        {agenda ? (
          <AgendaList agenda={agenda} onTick={(id) => setTickedIds([...tickedIds, id])} />
        ) : (
          <Working label="Reading your projects…" />
        )}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: SIZE.column, alignSelf: 'center' },
  pill: { marginRight: SPACE.inset },
  header: { paddingHorizontal: SPACE.xs, paddingVertical: SPACE.sm },
});
