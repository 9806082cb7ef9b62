/** Remembers a function's result for each object, for as long as that object lives. */
export function memoised(compute) {
  const results = new WeakMap();
  return (object, ...constants) => {
    if (!results.has(object)) {
      results.set(object, compute(object, ...constants));
    }
    return results.get(object);
  };
}
