import { leadingSpaces, meantIndents } from '@/formats/import/sheet/indentWidths';
import { folded } from '@/formats/import/text';
import { localeDatesOf, type LocaleDates } from '@/formats/quickAdd/localeDates';
import { readTask, type ReadingContext, type TypedTask } from '@/formats/quickAdd/readTask';
import type { ListedLine } from '@/planning/creating/listedPlan';
import { memoize } from '@/utils/memoize';

/** What may stand before an item. A sign that could begin a name needs a space after it. */
const MARKERS = Object.values({
  bullet: /^[•◦▪▫‣⁃●○■□・]\ufe0f? ?/,
  typedBullet: /^(?:[-*+–—·>]|#{1,6})(?: |$)/,
  dashBeforeWord: /^-(?=[a-zA-Z])/,
  tickBox: /^(?:[☐☑☒✓✔✅⬜]\ufe0f?|\[[ xX✓]?\]) ?/,
  numberInBrackets: /^\(?(?:\d{1,3}|[a-z])\)(?: |$)/,
  numberWithDot: /^(?:(?:\d{1,3}\.)+|[a-h]\.)(?: |$)/,
});

/** An item can have several, as in "- [ ] 1. Paint". */
const MOST_MARKERS = 4;

const MARKDOWN_HEADING = /^#{1,6}(?=\s)/;
const MARKDOWN_LEVELS = 6;

/** Single spaces and no Markdown bold. A dash stands for a tab, which parts a spreadsheet's cells. */
function plainText(line: string): string {
  return line
    .replace(/\*\*(.+?)\*\*/g, '$1')
    .split('\t')
    .map((cell) => cell.replace(/[\s\u200b]+/g, ' ').trim())
    .filter(Boolean)
    .join(' - ');
}

/** Where dates are written with dots, "3. Mai" is a date and not the third item. */
function beginsWithDate(text: string, { separator, months }: LocaleDates): boolean {
  const word = /^\d\d?\. ([^\s.,:]+)/.exec(text)?.[1];
  return separator === '.' && word !== undefined && months.has(folded(word));
}

function withoutMarkers(item: string, locale: LocaleDates): string {
  let text = item;
  for (let count = 0; count < MOST_MARKERS; count++) {
    const marker = MARKERS.find((pattern) => pattern.test(text));
    if (!marker || beginsWithDate(text, locale)) break;
    text = text.replace(marker, '');
  }
  return text;
}

/** Markdown headings nest as if they stood left of the margin, "#" further out than "##". */
function typedIndent(line: string): number {
  const level = MARKDOWN_HEADING.exec(line)?.[0].length;
  return level ? level - MARKDOWN_LEVELS - 1 : leadingSpaces(line);
}

/** A single space is a slip, unless the list goes in by one space at a time to a second level. */
function withoutStraySpaces(lines: ListedLine[]): ListedLine[] {
  const spaces = lines.map(({ indent }) => Math.max(indent, 0));
  const hasWiderStep = spaces.slice(1).some((count, above) => count > spaces[above] + 1);
  if (spaces.includes(1) && spaces.includes(2) && !hasWiderStep) return lines;
  const meant = meantIndents(spaces);
  return lines.map((line, index) => (line.indent > 0 ? { ...line, indent: meant[index] } : line));
}

/** By the text of a line. The list is read again at every keystroke, which changes only one. */
const cacheFor = memoize((_context: ReadingContext) => new Map<string, TypedTask>());

/** One task a line. A line that ends in a colon is a phase, and so is a Markdown heading. */
export function readList(list: string, context: ReadingContext): ListedLine[] {
  const cache = cacheFor(context);
  const locale = localeDatesOf(context.dates);
  const lines = list.split(/\r\n|[\n\r\u2028\u2029]/).flatMap((line, index): ListedLine | [] => {
    const text = withoutMarkers(plainText(line), locale);
    const isEmptyOrRule = /^[-_=*:： ]*$/.test(text);
    if (isEmptyOrRule) return [];
    const place = { lineNumber: index + 1, indent: typedIndent(line) };
    if (/[:：]$/.test(text) || MARKDOWN_HEADING.test(line)) {
      return { kind: 'phase', name: text.replace(/ ?[:：]$/, ''), ...place };
    }
    const task = cache.get(text) ?? readTask(text, context);
    cache.set(text, task);
    return { kind: 'task', ...task, ...place };
  });
  return withoutStraySpaces(lines);
}
