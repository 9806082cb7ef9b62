import {unique} from '../utils/lists';
import {memoised} from '../utils/memo';
import {showValue, typeOf} from './field_types';
import {fold, markWords, needsFolding} from './folding';
import {cut} from './text';
import {plainText} from './writing/document';

const BEFORE_MATCH = 30;
const AFTER_MATCH = 110;
// A byte-order mark is not one, since folding removes it.
const SPACE = /[^\S\ufeff]+|\0/;
const STRIDE = 300;

/** Ends what is indexed by trigram, so that every character starts one. */
export const TRIGRAM_PADDING = '\n\n';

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

/** The texts that search reads besides the title and the writing, each with its `place`. */
const detailsOf = ({values, tags, checklist_text}, locale) => [
  ...values.map(value => ({
    place: value.name,
    text: spellingsOf(value, locale).join('\n'),
  })),
  {place: 'Tag', text: tags.map(tag => `#${tag}`).join(' ')},
  {place: 'Checklist', text: checklist_text},
];

/**
 * The folded title and text to index. No word that is searched for holds a space,
 * so each is needed only once.
 */
export function indexEntry(note, label) {
  const checklist_text = note.checklists
    .flatMap(it => [
      it.title,
      ...it.sources.map(source => source.title),
      ...it.lines.map(line => line.text),
    ])
    .join('\n');
  const details = detailsOf({...note, checklist_text}, 'en');
  const texts = [label, ...details.map(it => it.text), plainText(note.body)];
  const words = unique(texts.join(' ').toLowerCase().split(SPACE));
  // Folding is slow, and most words need none.
  const others = words.filter(needsFolding).join(' ');
  return {
    title: fold(label) + TRIGRAM_PADDING,
    text: [...words.filter(word => !needsFolding(word)), fold(others)].join(
      ' ',
    ),
  };
}

const countIn = (folded, words) =>
  words.filter(word => folded.includes(word)).length;

/** Where a word stands with no accent on it, or else 0. That is found without folding. */
function firstPlainMatch(text, words) {
  const lowered = text.toLowerCase();
  const places = words.map(word => lowered.indexOf(word)).filter(at => at >= 0);
  return places.length > 0 && lowered.length === text.length
    ? Math.min(...places)
    : 0;
}

/** A line that holds a word, without folding more than it must. */
function matchingLine(text, words) {
  const overlap = Math.max(...words.map(word => word.length)) * 2 + AFTER_MATCH;
  for (
    let start = firstPlainMatch(text, words);
    start < text.length;
    start += STRIDE
  ) {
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

// Successive keystrokes describe the same notes.
const foldedDetails = memoised((note, locale) =>
  detailsOf(note, locale).map(it => ({...it, folded: fold(it.text)})),
);

/**
 * How a found note is shown: its marked title, and a snippet with its place. The note
 * is `{label, excerpt, tags, values, checklist_text, writing()}`.
 */
export function describeMatch(note, words, locale) {
  const title = markWords(note.label, words);
  const label = fold(note.label);
  const beyondTitle = words.filter(word => !label.includes(word));
  if (beyondTitle.length > 0) {
    const {place = null, text = note.writing()} =
      foldedDetails(note, locale).find(
        it => countIn(it.folded, beyondTitle) > 0,
      ) ?? {};
    const line = matchingLine(text, beyondTitle);
    if (line) {
      return {title, place, snippet: aroundMatch(line, words)};
    }
  }
  return {title, place: null, snippet: markWords(note.excerpt, words)};
}

/** The words that a note must hold itself, given its folder's name. */
export function wordsBeyond(folder, words) {
  const name = fold(folder.name);
  return words.filter(word => !name.includes(word));
}
