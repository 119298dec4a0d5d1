import { cutToLength } from '@/utils/characters';
import { numberText } from '@/utils/countText';

/** What is wrong with a name as typed, or null. */
export function nameProblem(name: string, limit: number): string | null {
  return name.trim() === '' ? 'Enter a name.' : lengthProblem(name.trim(), limit);
}

export function lengthProblem({ length }: string, limit: number): string | null {
  if (length <= limit) return null;
  return `Up to ${numberText(limit)} characters. This has ${numberText(length)}.`;
}

/** "Kitchen copy" if that is free, or else "Kitchen copy 2", "Kitchen copy 3" and so on. */
export function nameForCopy(name: string, takenNames: string[], limit: number): string {
  const taken = new Set(takenNames.map((each) => each.toLowerCase()));
  const original = name.replace(/ copy( \d+)?$/, '');
  for (let number = 1; ; number++) {
    const suffix = number === 1 ? ' copy' : ` copy ${number}`;
    const candidate = cutToLength(original, limit - suffix.length).trimEnd() + suffix;
    if (!taken.has(candidate.toLowerCase())) return candidate;
  }
}
