import { numberText } from '@/utils/countText';

/** What is wrong with a name as typed, or null. */
export function nameProblem(name: string, limit: number): string | null {
  return name.trim() === '' ? 'Enter a name.' : lengthProblem(name.trim(), limit);
}

export function lengthProblem({ length }: string, limit: number): string | null {
  if (length <= limit) return null;
  return `Up to ${numberText(limit)} characters. This has ${numberText(length)}.`;
}
