/** A flag, or a character with the accents, skin tones and joined characters that belong to it. */
const CHARACTER =
  /(?:[\u{1f1e6}-\u{1f1ff}]{2}|.)(?:\u200d.|[\p{M}\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}])*/gsu;

/** Text as the characters that a reader sees. Hermes has no `Intl.Segmenter` for this. */
export function charactersOf(text: string): string[] {
  return text.match(CHARACTER) ?? [];
}

/** As much of a text as has a `length` within the limit, never ending inside a character. */
export function cutToLength(text: string, limit: number): string {
  if (text.length <= limit) return text;
  let kept = '';
  for (const [character] of text.matchAll(CHARACTER)) {
    if (kept.length + character.length > limit) break;
    kept += character;
  }
  return kept;
}
