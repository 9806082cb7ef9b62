import {runsOf} from '../utils/lists';
import {MINUTE} from './dates';
import {limitOf} from './limits';
import {cut, textEdit, tidy} from './text';
import {plainText} from './writing/document';

export const VERSIONS_KEPT = 50;
export const REMOVALS_KEPT_FROM_A_SITTING = 10;
const VERSION_INTERVAL = 5 * MINUTE;
const ALWAYS_GUARDED = 100;
const NEVER_GUARDED_UNDER = 20;
const WORDS_SAMPLED = 8;
const SAMPLE_LENGTH = 10;

const listText = block => block.lines.map(line => line.text).join('\n');

const wholeText = note =>
  [
    note.title,
    ...note.tags,
    ...note.values.map(it => String(it.data)),
    plainText(note.body),
    ...note.checklists.flatMap(it => [it.title, listText(it)]),
  ]
    .filter(Boolean)
    .join('\n');

/** The runs of words that are in `before` and not in `after`, even somewhere else. */
function lostRuns(before, after) {
  const {start, end, text} = textEdit(before, after);
  const wordsOfText = part => part.split(/\s+/).filter(Boolean);
  const [gone, come] = [before.slice(start, end), text].map(wordsOfText);
  // Two texts in one language share many words, but few pairs of them.
  const pairs = new Set(come.map((word, at) => `${word} ${come[at + 1]}`));
  const isKept = at =>
    pairs.has(`${gone[at - 1]} ${gone[at]}`) ||
    pairs.has(`${gone[at]} ${gone[at + 1]}`);
  return runsOf([...gone.keys()], isKept)
    .filter(([first]) => !isKept(first))
    .map(run => run.map(at => gone[at]).join(' '))
    .filter(run => run.length < NEVER_GUARDED_UNDER || !text.includes(run));
}

const lengthOf = runs => runs.join(' ').length;

function losesMost(before, after) {
  const lost = lengthOf(lostRuns(before, after));
  return lost >= NEVER_GUARDED_UNDER && lost > tidy(before).length / 2;
}

const fileNamesOf = note => note.attachments.map(it => it.file_name);

/** What an edit removes, `{runs, files, size}`, if that is worth a version. */
export function findRemoval(earlier, edited) {
  const files = fileNamesOf(earlier).filter(
    name => !fileNamesOf(edited).includes(name),
  );
  const runs = lostRuns(wholeText(earlier), wholeText(edited));
  const lists = new Map(edited.checklists.map(block => [block.id, block]));
  const isLarge =
    lengthOf(runs) >= ALWAYS_GUARDED ||
    (lengthOf(runs) >= NEVER_GUARDED_UNDER &&
      (losesMost(plainText(earlier.body), plainText(edited.body)) ||
        earlier.checklists.some(it =>
          losesMost(listText(it), listText(lists.get(it.id) ?? {lines: []})),
        )));
  return files.length > 0 || isLarge
    ? {runs, files, size: lengthOf(runs) + files.length * limitOf('short_text')}
    : null;
}

/** A little of what was removed from a note, as it stands in the note's JSON. It may be empty. */
export function sampleOf({runs, files}, note) {
  // An older version is least likely to have the end of the text.
  const longest = (runs.at(-1) ?? '')
    .split(' ')
    .slice(-WORDS_SAMPLED)
    .reduce((a, b) => (b.length > a.length ? b : a));
  const sample = files[0] ?? cut(longest, 0, SAMPLE_LENGTH);
  // Formatting can split a word, and JSON escapes some characters.
  return JSON.stringify(note).includes(sample) ? sample : '';
}

export function holdsRemoval(content, {runs, files}) {
  const text = wholeText(content).replace(/\s+/g, ' ');
  return (
    files.every(name => fileNamesOf(content).includes(name)) &&
    runs.every(run => text.includes(run))
  );
}

/**
 * The stored note, or a longer state that it has had since its last version.
 * Comparing with that catches a note erased a little at each save.
 */
export const longerOf = (stored, earlier) =>
  earlier?.versioned_at === stored.versioned_at &&
  wholeText(earlier).length > wholeText(stored).length
    ? earlier
    : stored;

// A clock that was set back must not pause history.
export const isVersionDue = (stored, now) =>
  Math.abs(now - stored.versioned_at) >= VERSION_INTERVAL;
