import { personKey, tidyName } from '@/planning/people/names';
import { charactersOf } from '@/utils/characters';
import { groupBy } from '@/utils/groupBy';

const PUNCTUATION = /[\p{P}\p{Sm}\p{Bidi_Control}]/gu;
const VOWEL = /^[aeiou]$/i;
/** East Asian characters and emoji, which are so wide that one fills an avatar. */
const WIDE = /^[\u2600-\u{10ffff}]/u;

/** The capital of "ß" is two letters, of which an initial needs one. */
function capital(character: string): string {
  return charactersOf(character.toUpperCase())[0];
}

/** The initials that a name could have, the most natural first. */
function candidatesFor(name: string): string[] {
  const letters = tidyName(name.replace(PUNCTUATION, '')) || tidyName(name) || '?';
  const words = letters.split(' ').map(charactersOf);
  const [first, ...restOfFirstWord] = words[0];
  const lastWord = words.length > 1 ? words[words.length - 1] : [];
  const [second, ...others] = [...lastWord, ...restOfFirstWord];
  const seconds = second ? [second, ...others.filter((other) => !VOWEL.test(other))] : [];
  const pairs = seconds.map((character) => capital(first) + capital(character));
  return WIDE.test(first) ? [first, ...pairs] : [...pairs, capital(first)];
}

/** "SJ" for Sam Jones, "EL" for Electrician and "田" for 田中. */
export function initialsOf(name: string): string {
  return candidatesFor(name)[0];
}

/**
 * Initials that tell people apart, by `personKey`. Plumber and Plasterer become PM and PS.
 * Neither keeps PL, since a user who knew PL as the plumber could otherwise find it on the plasterer.
 */
export function initialsAmong(names: readonly string[]): Map<string, string> {
  const byNatural = groupBy(names, initialsOf);
  const taken = new Set(byNatural.keys());
  const chosen = new Map<string, string>();
  for (const [natural, sharers] of byNatural) {
    for (const name of sharers) {
      const candidates = sharers.length > 1 ? candidatesFor(name) : [];
      const initials = candidates.find((each) => !taken.has(each)) ?? natural;
      taken.add(initials);
      chosen.set(personKey(name), initials);
    }
  }
  return chosen;
}
