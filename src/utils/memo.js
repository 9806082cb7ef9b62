/** Remembers a function's result for as long as its first argument lives. No other may vary. */
export function memoised(compute) {
  const results = new WeakMap();
  return (object, ...constants) => {
    if (!results.has(object)) {
      results.set(object, compute(object, ...constants));
    }
    return results.get(object);
  };
}
