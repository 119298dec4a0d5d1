import { looksLikeDate } from '@/formats/import/dates/dateCell';
import { folded } from '@/formats/import/text';

export function isYes(cell: string): boolean {
  return /^(y|yes|true|1|1\.0|x|ja|oui|si|sim|wahr|vrai|verdadero|[✓✔✅☑]\ufe0f?)$/.test(
    folded(cell),
  );
}

export function isNo(cell: string): boolean {
  return /^(n|no|false|0|0\.0|nein|non|nao|falsch|faux|falso|☐)$/.test(folded(cell));
}

export function isMilestoneMark(cell: string): boolean {
  return cell !== '' && (/^(milestone|◆)$/i.test(cell) || isYes(cell));
}

export function isPhaseMark(cell: string): boolean {
  return /^(phase|group|summary)$/i.test(cell);
}

/** Such as B, J1 or KAN-27. */
export function isCode(cell: string): boolean {
  return /^([A-Z]|[A-Z]{1,5}[-_]?[\d.]+)$/.test(cell);
}

/** Words, and not a number, a date, an address or a code. */
export function isWording(cell: string): boolean {
  return (
    /[a-z\u00c0-\uffff]/i.test(cell) &&
    !/^https?:/.test(cell) &&
    !isCode(cell) &&
    !looksLikeDate(cell)
  );
}
