import { cutToLength } from '@/utils/characters';

const QUOTED_LENGTH = 40;

export function oneLine(text: string): string {
  return text
    .replace(/[\t\n\r\u00a0]+/g, ' ')
    .replace(/^[\s\u200b]+|\ufeff/g, '')
    .trim();
}

/** Ends in an ellipsis when it is cut, and is never cut inside an emoji. */
export function shorten(text: string, limit: number): string {
  if (text.length <= limit) return text;
  return `${cutToLength(text, limit - 1)}…`;
}

/** A piece of the user's file, fit to stand in a message. */
export function quoted(text: string): string {
  return `“${shorten(oneLine(text), QUOTED_LENGTH)}”`;
}

/** For comparing: lower case, single spaces, Western digits, and no accents or invisible marks. */
export function folded(text: string): string {
  const lower = text.toLowerCase().replace(/\s+/g, ' ').trim();
  // Normalizing crosses into Java on Android, and most text has no need of it.
  if (/^[ -~]*$/.test(lower)) return lower;
  return lower
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\u200b]/g, '')
    .replace(/[\u0660-\u0669]/g, (arabicDigit) => String(arabicDigit.charCodeAt(0) - 0x660))
    .normalize('NFC');
}
