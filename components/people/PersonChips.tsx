import { ScrollView, StyleSheet } from 'react-native';

import { ChoicePill } from '@/components/ui/ChoicePill';
import { SPACE } from '@/constants/theme';
import { isSamePerson } from '@/planning/people/names';

interface PersonChipsProps {
  people: string[];
  /** Undefined for everyone. */
  chosen: string | undefined;
  onChoose(person: string | undefined): void;
}

/** Chooses whose tasks are shown. It stands in a page's gutters and scrolls out to the edges. */
export function PersonChips({ people, chosen, onChoose }: PersonChipsProps) {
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
      {people.map((name) => (
        <ChoicePill
          key={name}
          role="radio"
          label={name}
          isChosen={chosen !== undefined && isSamePerson(name, chosen)}
          onPress={() => onChoose(name)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.md },
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.md },
});
