/** "1,200". Not `toLocaleString`, which sets up a formatter on every call. */
export function numberText(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "1 task", "1,200 tasks". */
export function countText(count: number, singular: string, plural = `${singular}s`): string {
  return `${numberText(count)} ${count === 1 ? singular : plural}`;
}

/** A length in the project's own unit: "3 days" or "3 working days". */
export function durationText(days: number, workingDaysOnly: boolean): string {
  return countText(days, workingDaysOnly ? 'working day' : 'day');
}

/** "Overlaps 2 days", "No gap" or "2 days’ gap". */
export function gapText(gap: number, workingDaysOnly: boolean): string {
  if (gap === 0) return 'No gap';
  const days = durationText(Math.abs(gap), workingDaysOnly);
  if (gap < 0) return `Overlaps ${days}`;
  return gap === 1 ? `${days}’s gap` : `${days}’ gap`;
}

/** "3 days later" or "1 day earlier". */
export function shiftText(days: number): string {
  return `${countText(Math.abs(days), 'day')} ${days > 0 ? 'later' : 'earlier'}`;
}
