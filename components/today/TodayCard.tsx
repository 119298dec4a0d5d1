import { View } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import { Label } from '@/components/ui/Label';
import { fill } from '@/components/ui/Line';
import { Tappable } from '@/components/ui/Tappable';
import { CORNER, SIZE, SPACE } from '@/constants/theme';
import { useAgenda } from '@/hooks/tasks/useAgenda';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { themedStyles } from '@/hooks/useTheme';
import type { Agenda } from '@/planning/progress/agenda';

function summaryOf({ underWay, due, overdue, starting }: Agenda): string {
  const counts = [
    underWay.length > 0 && `${underWay.length} under way`,
    due.length > 0 && `${due.length} due`,
    overdue.length > 0 && `${overdue.length} overdue`,
  ].filter(Boolean);
  if (counts.length > 0) return counts.join(' · ');
  return starting.length > 0 ? `${starting.length} starting this week` : 'Nothing due this week';
}

export function TodayCard() {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const agenda = useAgenda();
  const summary = agenda ? summaryOf(agenda) : 'Across all your projects';

  return (
    <Tappable
      aria-label={`Today, ${summary}`}
      onPress={() => navigation.navigate('Today')}
      style={styles.card}
    >
      <View style={styles.tile}>
        <Glyph name="calendar" ink="onNavy" />
      </View>
      <View style={fill}>
        <Label kind="title" ink="onNavy">
          Today
        </Label>
        <Label kind="caption" ink="onNavyMuted">
          {summary}
        </Label>
      </View>
      <Glyph name="forward" ink="onNavy" />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.cards,
    padding: SPACE.md,
    borderRadius: CORNER.card,
    backgroundColor: palette.navy,
  },
  tile: {
    width: SIZE.target,
    height: SIZE.target,
    borderRadius: CORNER.field,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.navyTint,
  },
}));
