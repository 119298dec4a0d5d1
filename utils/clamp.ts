export type Range = [min: number, max: number];

export function clamp(value: number, [min, max]: Range): number {
  'worklet';
  return Math.max(min, Math.min(max, value));
}
