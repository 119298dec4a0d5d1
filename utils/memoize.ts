/** Computes once for each immutable object, and forgets the answer along with the object. */
export function memoize<Key extends object, Value>(compute: (key: Key) => Value) {
  const answers = new WeakMap<Key, Value>();
  return (key: Key): Value => {
    const known = answers.get(key);
    if (known !== undefined) return known;
    const answer = compute(key);
    answers.set(key, answer);
    return answer;
  };
}
