import { StyleSheet, View } from 'react-native';

import { Avatars } from '@/components/people/Avatar';
import { Glyph } from '@/components/ui/Glyph';
import { GlyphTile } from '@/components/ui/GlyphTile';
import { Label } from '@/components/ui/Label';
import { fill } from '@/components/ui/Line';
import { Panel } from '@/components/ui/Panel';
import { Tappable } from '@/components/ui/Tappable';
import { SPACE } from '@/constants/theme';
import { useActivePeople } from '@/hooks/people/usePeople';
import { usePeopleWithClashes, useSchedules } from '@/hooks/people/useSchedules';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { inLaneOrder } from '@/planning/people/lanes';
import { countText } from '@/utils/countText';

const MOST_AVATARS = 3;

/** The way from the Project List to People. It appears once a task has a person. */
export function PeopleRow() {
  const navigation = useAppNavigation();
  const people = useActivePeople();
  const schedules = useSchedules();
  const withClashes = usePeopleWithClashes(people, schedules);
  if (people.length === 0) return null;

  const hasClashes = withClashes.length > 0;
  const detail = hasClashes
    ? countText(withClashes.length, 'has a clash', 'have clashes')
    : 'No clashes';
  return (
    <Tappable
      aria-label={`People, ${countText(people.length, 'person', 'people')}, ${detail}`}
      onPress={() => navigation.navigate('People')}
    >
      <Panel style={styles.row}>
        <GlyphTile icon="people" />
        <View style={fill}>
          <Label kind="title" isChrome>
            People
          </Label>
          <Label kind="caption" ink={hasClashes ? 'warning' : 'muted'} isChrome>
            {detail}
          </Label>
        </View>
        <Avatars names={inLaneOrder(people, withClashes, schedules)} most={MOST_AVATARS} />
        <Glyph name="forward" ink="muted" />
      </Panel>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.cards },
});
