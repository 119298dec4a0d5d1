/** Computes once for each immutable object, and forgets the answer along with the object. */
export function memoize<Key extends object, Value>(compute: (key: Key) => Value) {
  const answers = new WeakMap<Key, Value>();
  return (key: Key): Value => {
    if (!answers.has(key)) answers.set(key, compute(key));
    return answers.get(key) as Value;
  };
}
