export function chunk(items, size) {
  const chunks = [];
  for (let start = 0; start < items.length; start += size) {
    chunks.push(items.slice(start, start + size));
  }
  return chunks;
}

/** Splits items into runs whose `bytes` stay near a budget. */
export function chunkByBytes(items, budget) {
  const chunks = [];
  let used = Infinity;
  for (const item of items) {
    if (used >= budget) {
      chunks.push([]);
      used = 0;
    }
    chunks.at(-1).push(item);
    used += item.bytes;
  }
  return chunks;
}

export function groupBy(items, keyOf, valueOf = item => item) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(valueOf(item));
  }
  return groups;
}

/** Splits items wherever the key changes. */
export function runsOf(items, keyOf) {
  const runs = [];
  items.forEach((item, index) => {
    if (index === 0 || keyOf(item) !== keyOf(items[index - 1])) {
      runs.push([]);
    }
    runs.at(-1).push(item);
  });
  return runs;
}

export const byId = items => new Map(items.map(item => [item.id, item]));

export const idsOf = items => items.map(item => item.id);

export const unique = items => [...new Set(items)];

export const hasRepeats = items => new Set(items).size < items.length;

export const sum = numbers => numbers.reduce((total, n) => total + n, 0);

export const without = (items, id) => items.filter(item => item.id !== id);

/** Replaces the item that has this one's id, or adds it at the end. */
export const withItem = (items, item) =>
  items.some(other => other.id === item.id)
    ? items.map(other => (other.id === item.id ? item : other))
    : [...items, item];

export const toggled = (items, item) =>
  items.includes(item)
    ? items.filter(other => other !== item)
    : [...items, item];

export const spliced = (items, start, end, added = []) =>
  items.slice(0, start).concat(added, items.slice(end));

export const moved = (items, from, to) =>
  spliced(spliced(items, from, from + 1), to, to, [items[from]]);

export const pick = (object, keys) =>
  Object.fromEntries(keys.map(key => [key, object[key]]));
