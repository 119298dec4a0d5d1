import { folded } from '@/formats/import/text';
import type { DurationUnit } from '@/types/import.types';

const UNITS: Record<DurationUnit, RegExp> = {
  minute: /^min(ute)?s?$/,
  hour: /^(h|hrs?|hours?|heures?|horas?|ore|std|stunden?)$/,
  day: /^(d|dys?|days?|j|jours?|dias?|t|tage?n?|giorn[oi]|dag(en|e)?|日|天|일)$/,
  workingDay: /^(wd|(work|working|business|week) ?days?|arbeitstag(en?)?|jours ouvres)$/,
  calendarDay: /^(ed|edays?|calendar days?)$/,
  week: /^(w|wks?|weeks?|sem|semaines?|semanas?|wochen?|settiman[ae]|weken)$/,
  month: /^(mo|mons?|months?|mois|mes(es|e|i)?|monat(en?)?|maand(en)?)$/,
  year: /^(yrs?|years?|ans|annees?|anos?|ann[oi]|jahr(en?)?|jaar|jaren)$/,
};
const HOURS_PER_DAY = 8;

/** A duration or a lag, as written. */
export interface Amount {
  count: number;
  unit: DurationUnit | null;
}

function unitNamed(words: string): DurationUnit | null {
  return (Object.keys(UNITS) as DurationUnit[]).find((unit) => UNITS[unit].test(words)) ?? null;
}

/** The unit in a header's words, as in "duration working days". */
export function unitInHeader(words: string[]): DurationUnit | null {
  const pairs = words.slice(1).map((word, position) => `${words[position]} ${word}`);
  return [...pairs, ...words].map(unitNamed).find((unit) => unit !== null) ?? null;
}

export function readAmount(cell: string): Amount | null {
  const parts = /^~?(\d{1,6}(?:[.,]\d+)?|[.,]\d+) ?([^\d.?]*)[.?]?$/.exec(folded(cell));
  // 1,250 is over a thousand in one country and just over one in the next.
  if (!parts || /^[1-9]\d*[.,]\d{3}$/.test(parts[1])) return null;
  const unit = parts[2] ? unitNamed(parts[2].replace('(s)', '').trim()) : null;
  return parts[2] && !unit ? null : { count: Number(parts[1].replace(',', '.')), unit };
}

/** Null for calendar days in a plan with a weekend: their working days depend on when they start. */
export function amountInDays({ count, unit }: Amount, daysPerWeek: number): number | null {
  if (unit === 'minute') return count / 60 / HOURS_PER_DAY;
  if (unit === 'hour') return count / HOURS_PER_DAY;
  if (unit === 'week') return count * daysPerWeek;
  if (unit === 'month') return count * (daysPerWeek === 7 ? 30 : 4 * daysPerWeek);
  if (unit === 'year') return count * (daysPerWeek === 7 ? 365 : 52 * daysPerWeek);
  return unit === 'calendarDay' && daysPerWeek < 7 ? null : count;
}
