import { StyleSheet, View } from 'react-native';

import { Avatars } from '@/components/people/Avatar';
import { Glyph } from '@/components/ui/Glyph';
import { GlyphTile } from '@/components/ui/GlyphTile';
import { Label } from '@/components/ui/Label';
import { fill } from '@/components/ui/Line';
import { Panel } from '@/components/ui/Panel';
import { Tappable } from '@/components/ui/Tappable';
import { SPACE } from '@/constants/theme';
import { useLanes, useSchedules } from '@/hooks/people/useSchedules';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useHeldWhileCovered } from '@/hooks/useHeldWhileCovered';
import { countText } from '@/utils/countText';

const MOST_AVATARS = 3;

function clashesText(people: string[]): string {
  if (people.length === 0) return 'No clashes';
  return people.length === 1 ? `${people[0]} has a clash` : `${people.length} have clashes`;
}

/** The way from the Project List to People. It appears once a task has a person. */
export function PeopleRow() {
  const navigation = useAppNavigation();
  const lanes = useLanes(useHeldWhileCovered(useSchedules()));
  if (lanes.length === 0) return null;

  const people = lanes.map(({ person }) => person);
  const clashing = lanes.filter(({ hasClash }) => hasClash).map(({ person }) => person);
  const detail = clashesText(clashing);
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
          <Label kind="caption" ink={clashing.length > 0 ? 'warning' : 'muted'} isChrome>
            {detail}
          </Label>
        </View>
        <Avatars names={people} most={MOST_AVATARS} />
        <Glyph name="forward" ink="muted" />
      </Panel>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.cards },
});
