const SURROGATE_PAIR = /[\ud800-\udbff][\udc00-\udfff]/g;

// Anything but a single space.
const UNTIDY_SPACE = /[\s\0]{2,}|[^\S ]|\0/g;

/** Length as people count it, where an emoji is one character and not two. */
export const characterCount = text =>
  text.length - (text.match(SURROGATE_PAIR)?.length ?? 0);

/** Like `slice`, but never leaves half of an emoji at either end. */
export const cut = (text, start, end) =>
  text.slice(start, end).replace(/^[\udc00-\udfff]|[\ud800-\udbff]$/g, '');

export const splitLines = text => text.split(/\r\n|[\n\r\u2028\u2029]/);

// NUL counts as a space throughout, since SQLite cannot hold one in text.
export const oneLine = text => splitLines(text).join(' ').replaceAll('\0', ' ');

export const tidy = text => text.replace(UNTIDY_SPACE, ' ').trim();

export const isBlank = text => !/[^\s\0]/.test(text);

/** Two names are the same when their keys are: case and spacing aside. */
export const nameKey = name =>
  tidy(name).toLowerCase().toUpperCase().toLowerCase().normalize('NFC');

/** The first of `nameAt(1)`, `nameAt(2)`… whose key is not yet taken. */
export function freeName(takenKeys, nameAt) {
  let attempt = 1;
  while (takenKeys.has(nameKey(nameAt(attempt)))) {
    attempt += 1;
  }
  return nameAt(attempt);
}

/** Returns a function that numbers repeated names: Soup, Soup (2), Soup (3). */
export function numberRepeats(reserved = []) {
  const uses = new Map(reserved.map(name => [nameKey(name), 1]));
  return name => {
    const earlier = uses.get(nameKey(name)) ?? 0;
    const free = earlier
      ? freeName(uses, n => `${name} (${earlier + n})`)
      : name;
    uses.set(nameKey(free), 1).set(nameKey(name), earlier + 1);
    return free;
  };
}

const isLowSurrogate = unit => unit >= '\udc00' && unit <= '\udfff';

// Comparing slices is native, where a loop over characters is slow on a phone.
function sharedLength(most, isShared) {
  let [low, high] = [0, most];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    [low, high] = isShared(low, middle) ? [middle, high] : [low, middle - 1];
  }
  return low;
}

/** The one edit that turns `before` into `after`: `text` replaces `start` to `end`. */
export function textEdit(before, after) {
  const most = Math.min(before.length, after.length);
  const fromEnd = (text, a, b) => text.slice(text.length - b, text.length - a);
  let start = sharedLength(
    most,
    (a, b) => before.slice(a, b) === after.slice(a, b),
  );
  start -= Number(start > 0 && isLowSurrogate(before[start]));
  let tail = sharedLength(
    most - start,
    (a, b) => fromEnd(before, a, b) === fromEnd(after, a, b),
  );
  tail -= Number(tail > 0 && isLowSurrogate(before[before.length - tail]));
  return {
    start,
    end: before.length - tail,
    text: after.slice(start, after.length - tail),
  };
}
