import { ScrollView, StyleSheet } from 'react-native';

import { ChoicePill } from '@/components/ui/ChoicePill';
import { Glyph } from '@/components/ui/Glyph';
import { SPACE } from '@/constants/theme';
import { includesPerson, isSamePerson } from '@/planning/people/names';

interface PersonChipsProps {
  people: string[];
  /** Undefined for everyone. */
  chosen: string | undefined;
  onChoose(person: string | undefined): void;
  /** Those who are marked as needing to be told of a change. */
  untold?: string[];
}

/** Chooses whose tasks are shown. It stands in a page's gutters and scrolls out to the edges. */
export function PersonChips({ people, chosen, onChoose, untold = [] }: PersonChipsProps) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Whose tasks"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      <ChoicePill
        role="radio"
        label="Everyone"
        isChosen={chosen === undefined}
        onPress={() => onChoose(undefined)}
      />
      {people.map((name) => {
        const isChosen = chosen !== undefined && isSamePerson(name, chosen);
        const isUntold = includesPerson(untold, name);
        return (
          <ChoicePill
            key={name}
            role="radio"
            label={name}
            spokenLabel={isUntold ? `${name}, needs telling` : name}
            isChosen={isChosen}
            onPress={() => onChoose(name)}
          >
            {isUntold && <Glyph name="bell" size={16} ink={isChosen ? 'onAction' : 'warning'} />}
          </ChoicePill>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.md },
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.md },
});
