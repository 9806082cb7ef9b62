/** The room left between sequence numbers, for older notes to be put in later. */
export const SEQUENCE_GAP = 16;

/**
 * Plans rising sequence numbers for positions 1 to `total`, given the
 * `[position, number]` pairs in use. A number changes only where the new ones
 * do not fit below it. Gives runs of `{first, last, start, step}`.
 */
export function planSequenceNumbers(inUse, total) {
  const runs = [];
  let [first, below] = [1, null];
  for (const [position, above] of [...inUse, [total + 1, null]]) {
    const count = position - first;
    const step =
      below === null || above === null
        ? SEQUENCE_GAP
        : Math.floor((above - below) / (count + 1));
    if (step >= 1) {
      const start =
        below === null && above !== null
          ? above - count * step
          : (below ?? 0) + step;
      if (count > 0) {
        runs.push({first, last: position - 1, start, step});
      }
      [first, below] = [position + 1, above];
    }
  }
  return runs;
}
