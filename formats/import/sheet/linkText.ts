import { daysIn, readAmount } from '@/formats/import/sheet/amounts';
import type { LinkType } from '@/types/import.types';

interface LinkText {
  reference: string;
  type: LinkType;
  /** In days, or as a percentage of the predecessor's duration. */
  lag: number;
  isPercent: boolean;
}

/** Microsoft Project's codes in English, Spanish, German and French. */
const TYPE_CODES: Record<string, LinkType> = {
  fs: 'FS',
  fc: 'FS',
  ea: 'FS',
  fd: 'FS',
  ss: 'SS',
  cc: 'SS',
  aa: 'SS',
  dd: 'SS',
  ff: 'FF',
  ee: 'FF',
  sf: 'SF',
  cf: 'SF',
  ae: 'SF',
  df: 'SF',
};
const LONGEST_LINK = 200;

/** Reads "3FS+2 days", "3SS", "Design +2d" and GanttProject's "3-FS=P2D". */
export function readLinkText(written: string, daysPerWeek: number): LinkText | null {
  if (written.length > LONGEST_LINK) return null;
  const text = written
    .trim()
    .replace(/[=>]P(-?)(\d+)D$/i, (_, sign, days) => `${sign || '+'}${days}d`);
  const [, head = text, sign, lag] = /^(.+?) ?([+-]) ?(\d[\d.]* ?[^\d+-]*)$/.exec(text) ?? [];
  const [, number, code = ''] = /^(.*?(?:\d|(?=[ -])))[ -]?([a-z]{2})$/i.exec(head) ?? [];
  const type = TYPE_CODES[code.toLowerCase()];
  const link = type ? { reference: number, type } : { reference: head, type: 'FS' as const };
  if (!lag) return { ...link, lag: 0, isPercent: false };
  if (lag.endsWith('%')) return { ...link, lag: parseFloat(sign + lag), isPercent: true };

  const amount = readAmount(lag);
  // Without a type or a unit, "1+2" and "1-3" are not lags.
  const days = amount && (type || amount.unit) ? daysIn(amount, daysPerWeek) : null;
  return days === null ? null : { ...link, lag: sign === '-' ? -days : days, isPercent: false };
}
