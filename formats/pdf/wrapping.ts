import { TEXT_SIZE } from '@/formats/pdf/paper';
import { charactersOf } from '@/utils/characters';

// SVG does not wrap text, and nothing can measure it before the page is laid out. So widths are
// estimates, in ems, a little over those of Helvetica and Roboto.
const WIDTHS: [RegExp, number][] = [
  [/[ijl'’|]/, 0.25],
  [/[ .,:;!·I]/, 0.29],
  [/[frt()/-]/, 0.35],
  [/[mwMW%@жмфшщыюЖМФШЩЫЮ]/, 0.9],
  [/[a-z\d–ß-ÿ]/, 0.56],
  [/[а-яά-ώ\u0590-\u06ff]/, 0.6],
  [/[\u0000-\u1fff]/, 0.72],
  [/[\u3000-\ud7af\uff00-\uffef]/, 1],
];
const EMOJI_WIDTH = 1.3;
const BOLD_FACTOR = 1.08;

const knownWidths = new Map<string, number>();

function estimateWidth(character: string): number {
  const width = WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? EMOJI_WIDTH;
  knownWidths.set(character, width);
  return width;
}

export function textWidth(content: string, size = TEXT_SIZE): number {
  let ems = 0;
  for (const character of content) ems += knownWidths.get(character) ?? estimateWidth(character);
  return ems * size;
}

/** The size at which to measure bold text. */
export function boldSize(size = TEXT_SIZE): number {
  return size * BOLD_FACTOR;
}

/** Breaks between words, and within one only when it is wider than a line. Nothing is cut off. */
export function wrapText(content: string, width: number, size = TEXT_SIZE): string[] {
  if (content.length * EMOJI_WIDTH * size <= width || textWidth(content, size) <= width) {
    return [content];
  }
  const pieces = (content.match(/\S+\s?/g) ?? []).flatMap((word): string[] =>
    textWidth(word.trimEnd(), size) > width ? charactersOf(word) : [word],
  );
  const lines = [''];
  let used = 0;
  for (const piece of pieces) {
    if (used > 0 && used + textWidth(piece.trimEnd(), size) > width) {
      lines.push('');
      used = 0;
    }
    lines[lines.length - 1] += piece;
    used += textWidth(piece, size);
  }
  return lines.map((line) => line.trimEnd());
}
