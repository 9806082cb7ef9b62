import {MINUTE} from './dates';
import {plainText} from './document';
import {linesOf} from './notes';

export const VERSIONS_KEPT = 50;
const VERSION_INTERVAL = 5 * MINUTE;
const WORTH_GUARDING = 200;

const textOf = note =>
  [
    note.title,
    ...note.values.map(value => String(value.data)),
    plainText(note.body),
    ...linesOf(note).map(line => line.text),
  ]
    .filter(Boolean)
    .join('\n');

// Two texts in one language share many words, but few pairs of them.
const wordPairs = text =>
  text.split(/\s+/).map((word, at, words) => `${words[at - 1]} ${word}`);

/** The parts of two texts between what they share at the start and the end. */
function differingMiddles(a, b) {
  const most = Math.min(a.length, b.length);
  let [start, end] = [0, 0];
  while (start < most && a[start] === b[start]) {
    start += 1;
  }
  while (start + end < most && a.at(-1 - end) === b.at(-1 - end)) {
    end += 1;
  }
  return [a, b].map(text => text.slice(start, text.length - end));
}

/** Whether most of a note has gone, erased or pasted over. */
function losesMost(earlier, edited) {
  const before = textOf(earlier);
  const [gone, come] = differingMiddles(before, textOf(edited));
  if (before.length < WORTH_GUARDING || gone.length <= before.length / 2) {
    return false;
  }
  const [pairs, remaining] = [wordPairs(gone), new Set(wordPairs(come))];
  const keptFraction =
    pairs.filter(pair => remaining.has(pair)).length / pairs.length;
  return (
    gone.length - Math.min(come.length, gone.length * keptFraction) >
    before.length / 2
  );
}

/** The stored note, or a longer state that it has had since its last version. */
export const longerOf = (stored, earlier) =>
  earlier?.versioned_at === stored.versioned_at &&
  textOf(earlier).length > textOf(stored).length
    ? earlier
    : stored;

/**
 * The `[note, reason]` pairs to keep as versions before an edit. Comparing with
 * the `longest` too catches a note erased a little at each save.
 */
export function versionsDue(stored, longest, edited, now) {
  const removed = [...new Set([longest, stored])].filter(it =>
    losesMost(it, edited),
  );
  if (removed.length > 0) {
    return removed.map(note => [note, 'removal']);
  }
  // A clock that was set back must not pause history.
  const isDue = Math.abs(now - stored.versioned_at) >= VERSION_INTERVAL;
  return isDue ? [[stored, 'edit']] : [];
}
