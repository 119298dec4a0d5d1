import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/people/Avatar';
import { Glyph } from '@/components/ui/Glyph';
import { GlyphTile } from '@/components/ui/GlyphTile';
import { Label } from '@/components/ui/Label';
import { Line, fill } from '@/components/ui/Line';
import { Panel } from '@/components/ui/Panel';
import { Tappable } from '@/components/ui/Tappable';
import { SPACE } from '@/constants/theme';
import { useActivePeople } from '@/hooks/people/usePeople';
import { useSchedules } from '@/hooks/people/useSchedules';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { busyFirst } from '@/planning/people/jobs';
import { countText } from '@/utils/countText';

const MOST_AVATARS = 4;

/** The way from the Project List to People. It appears once a task has a person. */
export function PeopleRow() {
  const navigation = useAppNavigation();
  const people = busyFirst(useActivePeople(), useSchedules());
  if (people.length === 0) return null;
  return (
    <Tappable
      aria-label={`People, ${countText(people.length, 'person', 'people')}`}
      onPress={() => navigation.navigate('People')}
    >
      <Panel style={styles.row}>
        <GlyphTile icon="people" />
        <Label kind="title" isChrome style={fill}>
          People
        </Label>
        <Line gap={2}>
          {people.slice(0, MOST_AVATARS).map((name) => (
            <Avatar key={name} name={name} />
          ))}
        </Line>
        <Glyph name="forward" ink="muted" />
      </Panel>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.cards },
});
