const ACCENTS = /[\u0300-\u036f]/g;
const BEYOND_ASCII = /[^\t-~]/;

/** What people type for the letters and marks that Unicode does not reduce to plainer ones. */
const TYPED_AS = new Map(
  Object.entries({
    "'": '‘’‚ʼ′',
    '"': '“”„«»',
    '-': '‐–—−',
    ae: 'æ',
    d: 'đð',
    h: 'ħ',
    i: 'ı',
    l: 'ł',
    o: 'ø',
    oe: 'œ',
    ss: 'ß',
    th: 'þ',
    σ: 'ς',
  }).flatMap(([typed, forms]) => [...forms].map((form) => [form, typed] as const)),
);
const TYPED_OTHERWISE = new RegExp(`[${[...TYPED_AS.keys()].join('')}]`, 'g');

/** Text without case, accents or curly quotes, so that "lodz" finds "Łódź". */
export function foldText(text: string): string {
  // Normalising crosses into Java on Android, so plain text skips it.
  if (!BEYOND_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(TYPED_OTHERWISE, (form) => TYPED_AS.get(form)!);
}

/** A test of whether folded text holds every word of a query. */
export function matcherFor(query: string): (folded: string) => boolean {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  return (folded) => words.every((word) => folded.includes(word));
}
