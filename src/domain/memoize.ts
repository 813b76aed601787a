type Cache<Key, Value> = { get(key: Key): Value | undefined; set(key: Key, value: Value): unknown };

/** Returns the value of `key` in a Map or WeakMap, storing `createValue()` first if it is absent. */
export function getOrCreate<Key, Value>(
  cache: Cache<Key, Value>,
  key: Key,
  createValue: () => NoInfer<Value>,
): Value {
  const cachedValue = cache.get(key);
  if (cachedValue !== undefined) return cachedValue;
  const value = createValue();
  cache.set(key, value);
  return value;
}

/** Caches the pure function `calculateValue` for as long as the returned function lives. */
export function memoize<Key, Value>(calculateValue: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => cache.get(key) ?? getOrCreate(cache, key, () => calculateValue(key));
}

/**
 * Creates a cache that keeps one value per `key` until an element of `inputs` changes identity.
 * An entry lives as long as its `key`, so choose the input that leaves memory first.
 */
export function createInputCache<Value>() {
  const entries = new WeakMap<object, { inputs: readonly unknown[]; value: Value }>();
  return function getValue(
    key: object,
    inputs: readonly unknown[],
    calculateValue: () => Value,
  ): Value {
    const entry = entries.get(key);
    if (entry?.inputs.every((input, index) => input === inputs[index])) return entry.value;
    const value = calculateValue();
    entries.set(key, { inputs, value });
    return value;
  };
}
