/** Remembers a function's result for each object, for as long as that object lives. */
export function memoised(compute) {
  const results = new WeakMap();
  return object => {
    if (!results.has(object)) {
      results.set(object, compute(object));
    }
    return results.get(object);
  };
}
