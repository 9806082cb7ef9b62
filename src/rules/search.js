import {unique} from '../utils/lists';
import {showValue, typeOf} from './field_types';
import {fold, markWords} from './folding';
import {labelOf} from './notes';
import {cut} from './text';
import {plainText} from './writing/document';

const BEFORE_MATCH = 30;
const AFTER_MATCH = 110;
const STRIDE = 1000;

export const queryWords = query =>
  unique(
    fold(query)
      .split(/[\s\0]+/)
      .filter(Boolean),
  );

const spellingsOf = (value, locale) =>
  unique([
    ...unique([locale, 'en']).map(it => showValue(value, it)),
    ...typeOf(value).spellings(value),
  ]);

/**
 * Every text that search reads besides the title, with the name of its place.
 * A searchable note is `{label, excerpt, tags, values, checklist_text, writing()}`.
 */
function* placesIn(note, locale) {
  for (const value of note.values) {
    yield {place: value.name, text: spellingsOf(value, locale).join('\n')};
  }
  yield {place: 'Tag', text: note.tags.map(tag => `#${tag}`).join(' ')};
  yield {place: 'Checklist', text: note.checklist_text};
  yield {place: null, text: note.writing()};
}

/**
 * The folded title and text to index. No word that is searched for holds a space,
 * so each is needed only once. Two line ends close each, so that every
 * character starts a trigram.
 */
export function indexEntry(note) {
  const label = labelOf(note);
  const places = placesIn(
    {
      ...note,
      checklist_text: note.checklists
        .flatMap(it => [it.title, ...it.lines.map(line => line.text)])
        .join('\n'),
      writing: () => plainText(note.body),
    },
    'en',
  );
  const texts = [label, ...Array.from(places, it => it.text)];
  return {
    title: `${fold(label)}\n\n`,
    text: `${unique(texts.map(fold).join(' ').split(/\s+/)).join(' ')}\n\n`,
  };
}

const countIn = (folded, words) =>
  words.filter(word => folded.includes(word)).length;

/** The first line that holds a word, without folding more than it must. */
function matchingLine(text, words) {
  const overlap = Math.max(...words.map(word => word.length)) * 2 + AFTER_MATCH;
  for (let start = 0; start < text.length; start += STRIDE) {
    const from = Math.max(0, start - 2 * BEFORE_MATCH);
    const stretch = cut(text, from, start + STRIDE + overlap);
    const index = fold(stretch)
      .split('\n')
      .findIndex(line => countIn(line, words) > 0);
    if (index >= 0) {
      const longer = cut(text, from, from + stretch.length + AFTER_MATCH);
      return longer.split('\n', index + 1)[index];
    }
  }
  return null;
}

/** Marked runs of a line, trimmed to the words around its first match. */
function aroundMatch(line, words) {
  const runs = markWords(line.trim(), words);
  if (!runs[0].marked && runs[0].text.length > BEFORE_MATCH) {
    const lead = cut(runs[0].text, -BEFORE_MATCH).replace(/^\S{0,15}\s+/, '');
    runs[0] = {text: `…${lead}`, marked: false};
  }
  const kept = [];
  let room = BEFORE_MATCH + AFTER_MATCH;
  for (const run of runs) {
    if (!run.marked && run.text.length > room) {
      const tail = cut(run.text, 0, Math.max(room, 0)).replace(
        /\s+\S{0,15}$/,
        '',
      );
      return [...kept, {text: `${tail}…`, marked: false}];
    }
    kept.push(run);
    room -= run.text.length;
  }
  return kept;
}

/** How a found note is shown: its marked title, and a snippet with its place. */
export function describeMatch(note, words, locale) {
  const title = markWords(note.label, words);
  const label = fold(note.label);
  const beyondTitle = words.filter(word => !label.includes(word));
  if (beyondTitle.length > 0) {
    for (const {place, text} of placesIn(note, locale)) {
      const line = matchingLine(text, beyondTitle);
      if (line) {
        return {title, place, snippet: aroundMatch(line, words)};
      }
    }
  }
  return {title, place: null, snippet: markWords(note.excerpt, words)};
}

/** The words that a note must hold itself, given its folder's name. */
export function wordsBeyond(folder, words) {
  const name = fold(folder.name);
  return words.filter(word => !name.includes(word));
}
