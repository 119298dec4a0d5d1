const ACCENTS = /[\u0300-\u036f]/g;
const BEYOND_ASCII = /[^\t-~]/;

/** Text without case or accents, so that "cote" finds "Côte". */
export function foldText(text: string): string {
  const lower = text.toLowerCase();
  // Normalising crosses into Java on Android, so plain text skips it.
  return BEYOND_ASCII.test(lower) ? lower.normalize('NFD').replace(ACCENTS, '') : lower;
}

/** A test of whether folded text holds every word of a query. */
export function matcherFor(query: string): (folded: string) => boolean {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  return (folded) => words.every((word) => folded.includes(word));
}
