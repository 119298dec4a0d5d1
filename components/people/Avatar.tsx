import { StyleSheet, Text, View } from 'react-native';

import { TASK_COLOURS } from '@/constants/taskColours';
import { CORNER } from '@/constants/theme';
import { useInitials } from '@/hooks/people/usePeople';
import { usePalette } from '@/hooks/useTheme';
import { personKey } from '@/planning/people/names';
import { blend, shadeFor } from '@/utils/colours';

const SIZES = {
  small: { width: 19, fontSize: 9 },
  medium: { width: 26, fontSize: 11 },
  large: { width: 32, fontSize: 12 },
};

type Size = keyof typeof SIZES;

const GAP = 2;
const MOST_ON_A_TASK = 2;

/** The room that small `Avatars` take, with a gap after them. */
export function smallAvatarsWidth(names: readonly string[]): number {
  return Math.min(names.length, MOST_ON_A_TASK) * (SIZES.small.width + GAP);
}

/** It follows from the name alone, so a person has one colour on every device. */
function colourOf(name: string): string {
  const sum = [...personKey(name)].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return TASK_COLOURS[sum % TASK_COLOURS.length].light;
}

function Disc({ text, colour, size }: { text: string; colour: string; size: Size }) {
  const palette = usePalette();
  const { width, fontSize } = SIZES[size];
  const backgroundColor = blend(colour, palette.card, 0.24);
  return (
    <View aria-hidden style={[styles.disc, { minWidth: width, height: width, backgroundColor }]}>
      <Text allowFontScaling={false} style={[styles.text, { fontSize, color: palette.text }]}>
        {text}
      </Text>
    </View>
  );
}

/** A screen reader skips it, so the name belongs in the label of whatever holds it. */
export function Avatar({ name, size = 'medium' }: { name: string; size?: Size }) {
  const colour = shadeFor(usePalette(), colourOf(name));
  return <Disc text={useInitials(name)} colour={colour} size={size} />;
}

interface AvatarsProps {
  names: readonly string[];
  size?: Size;
  /** With more names than this, the last disc counts those that are left out. */
  most?: number;
}

export function Avatars({ names, size = 'medium', most = MOST_ON_A_TASK }: AvatarsProps) {
  const palette = usePalette();
  if (names.length === 0) return null;
  const shown = names.length > most ? names.slice(0, most - 1) : names;
  return (
    <View style={styles.row}>
      {shown.map((name, index) => (
        <Avatar key={index} name={name} size={size} />
      ))}
      {names.length > most && (
        <Disc text={`+${names.length - shown.length}`} colour={palette.muted} size={size} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: CORNER.pill, alignItems: 'center', justifyContent: 'center' },
  text: { fontWeight: '700' },
  row: { flexDirection: 'row', gap: GAP },
});
