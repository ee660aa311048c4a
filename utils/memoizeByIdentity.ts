/** Caches each result for as long as its argument, which must not be mutated, is reachable. */
export function memoizeByIdentity<Key extends object, Value>(
  computeValue: (key: Key) => Value,
): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return (key) => {
    if (!values.has(key)) values.set(key, computeValue(key));
    return values.get(key) as Value;
  };
}
