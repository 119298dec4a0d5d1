// Everything is in points.

export interface Paper {
  width: number;
  height: number;
}

const A4: Paper = { width: 842, height: 595 };
const LETTER: Paper = { width: 792, height: 612 };
const LETTER_COUNTRIES = /^(BZ|CA|CL|CO|CR|GT|MX|NI|PA|PH|PR|SV|US|VE)$/;

export const TEXT_SIZE = 8.2;
export const LARGE_SIZE = 10;
export const LONG_TITLE_SIZE = 13;
export const TITLE_SIZE = 17;
export const LINE_HEIGHT = 10;

/** The column titles and dates take two lines. */
export const HEADER_LINE = 15;
export const HEADER_HEIGHT = HEADER_LINE * 2;

/** Always landscape. */
export function paperFor(country: string | null): Paper {
  return LETTER_COUNTRIES.test(country ?? '') ? LETTER : A4;
}
