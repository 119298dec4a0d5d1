import { useRef, useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type NativeScrollEvent,
} from 'react-native';

import { ChoicePill } from '@/components/ui/ChoicePill';
import { Glyph } from '@/components/ui/Glyph';
import { SPACE } from '@/constants/theme';
import { isSamePerson } from '@/planning/people/names';

/** Undefined stands for everyone. */
type Choice = string | undefined;

interface PersonChipsProps {
  people: string[];
  chosen: Choice;
  onChoose(person: Choice): void;
  /** These get a bell. */
  toTell?: Choice[];
}

/** Leaves part of the chips before the chosen one in sight, to show that the strip scrolls. */
const ROOM_BEFORE_CHOSEN = 140;

/** An imported plan can name hundreds of people, so chips are drawn as the strip nears them. */
const CHIPS_AT_A_TIME = 25;

const isSame = (a: Choice, b: Choice) => isSamePerson(a ?? '', b ?? '');

/** Chooses whose tasks are shown. It scrolls past the page's gutters to the screen's edges. */
export function PersonChips({ people, chosen, onChoose, toTell = [] }: PersonChipsProps) {
  const strip = useRef<ScrollView>(null);
  const [chosenAtFirst] = useState(chosen);
  const choices = [undefined, ...people];
  const [drawnCount, setDrawnCount] = useState(
    () => choices.findIndex((person) => isSame(person, chosen)) + CHIPS_AT_A_TIME,
  );

  function drawMoreNearEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    const isNearEnd = contentOffset.x + 2 * layoutMeasurement.width >= contentSize.width;
    if (isNearEnd && drawnCount < choices.length) setDrawnCount(drawnCount + CHIPS_AT_A_TIME);
  }

  function scrollIntoSight({ nativeEvent: { layout } }: LayoutChangeEvent) {
    strip.current?.scrollTo({ x: Math.max(0, layout.x - ROOM_BEFORE_CHOSEN), animated: false });
  }

  return (
    <ScrollView
      ref={strip}
      horizontal
      role="radiogroup"
      aria-label="Whose tasks"
      showsHorizontalScrollIndicator={false}
      onScroll={({ nativeEvent }) => drawMoreNearEnd(nativeEvent)}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {choices.slice(0, drawnCount).map((person) => {
        const label = person ?? 'Everyone';
        const isChosen = isSame(person, chosen);
        const hasBell = toTell.some((other) => isSame(person, other));
        return (
          <View
            key={person ?? ''}
            onLayout={isSame(person, chosenAtFirst) ? scrollIntoSight : undefined}
          >
            <ChoicePill
              role="radio"
              label={label}
              spokenLabel={hasBell ? `${label}, needs telling` : label}
              isChosen={isChosen}
              onPress={() => onChoose(person)}
            >
              {hasBell && <Glyph name="bell" size={16} ink={isChosen ? 'onAction' : 'warning'} />}
            </ChoicePill>
          </View>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.md },
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.md },
});
