import { daysIn, readAmount } from '@/formats/import/sheet/amounts';
import type { LinkType } from '@/types/import.types';

interface LinkText {
  reference: string;
  type: LinkType;
  /** In days, or as a percentage of the predecessor's duration. */
  lag: number;
  isPercent: boolean;
}

/** Microsoft Project's codes in English, Spanish, German, French, Portuguese and Italian. */
const TYPE_CODES: Record<LinkType, RegExp> = {
  FS: /fs|fc|ea|fd|ti|fi/i,
  SS: /ss|cc|aa|dd|ii/i,
  FF: /ff|ee|tt/i,
  SF: /sf|cf|ae|df|it|if/i,
};
const TYPES = Object.keys(TYPE_CODES) as LinkType[];
const LONGEST_LINK = 200;

/** Reads "3FS+2 days", "3SS", "Design +2d" and GanttProject's "3-FS=P2D". */
export function readLinkText(written: string, daysPerWeek: number): LinkText | null {
  if (written.length > LONGEST_LINK) return null;
  const text = written
    .trim()
    .replace(/[=>]P(-?)(\d+)D$/i, (_, sign, days) => `${sign || '+'}${days}d`);
  const [, head = text, sign, lag] = /^(.+?) ?([+-]) ?(\d[\d.]* ?[^\d+-]*)$/.exec(text) ?? [];
  const [, number, code = ''] = /^(.*?(?:\d|(?=[ -])))[ -]?([a-z]{2})$/i.exec(head) ?? [];
  const type = TYPES.find((candidate) => TYPE_CODES[candidate].test(code));
  const link = type ? { reference: number, type } : { reference: head, type: 'FS' as const };
  if (!lag) return { ...link, lag: 0, isPercent: false };
  if (lag.endsWith('%')) return { ...link, lag: parseFloat(sign + lag), isPercent: true };

  const amount = readAmount(lag);
  // Without a type or a unit, "1+2" and "1-3" are not lags.
  const days = amount && (type || amount.unit) ? daysIn(amount, daysPerWeek) : null;
  return days === null ? null : { ...link, lag: sign === '-' ? -days : days, isPercent: false };
}
