/** A whole number from 0 up to, but not including, `below`. */
export type Random = (below: number) => number;

export function randomFrom(seed: number): Random {
  let state = Math.imul(seed, 0x9e3779b1);
  return (below) => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return Math.floor((state / 2 ** 32) * below);
  };
}

export function oneOf<T>(random: Random, list: readonly T[]): T | undefined {
  return list[random(list.length)];
}
