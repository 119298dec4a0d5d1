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
