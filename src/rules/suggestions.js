// What a typed line could fill in. A wrong offer is worse than none.
import {addressesIn} from './addresses';
import {readValue} from './field_types';
import {fold} from './folding';
import {limitOf} from './limits';
import {readDates} from './suggestions/dates';
import {fieldFor} from './suggestions/field_words';
import {
  readBarePrice,
  readMoney,
  readNamedNumbers,
  readRatings,
} from './suggestions/figures';
import createLine, {spanOf} from './suggestions/line';
import {readKnownPhrases, readLabelled} from './suggestions/phrases';
import {HASHTAG, withTags} from './tags';
import {cut} from './text';

export const CHARACTERS_READ = 1000;
/** A date or a link alone says nothing about the folder. */
export const LIKELY_FIT = 1;
const CLEAR_FIT = 2.5;

const ITEM = /^[ \t]*(?:[-*] )?\[([ x]?)\] *([^\s(].*)$/gim;

function readAddresses(line) {
  for (const address of addressesIn(line.rest)) {
    const before = fold(line.text.slice(0, address.start)).trimEnd();
    if (
      line.emptyFields('text').some(it => before.endsWith(`${fold(it.name)}:`))
    ) {
      continue;
    }
    const field = fieldFor(line, address, 'link');
    line.offer(
      field,
      field && readValue(field, address.href, line.locale).content,
      address,
      0.5,
    );
    line.skip(address);
  }
}

function readTags(line) {
  for (const match of line.rest.matchAll(HASHTAG)) {
    if (
      match[1].length <= limitOf('name') &&
      line.tags.length < limitOf('tags')
    ) {
      line.tags = withTags(line.tags, match[1]);
      line.take(spanOf(match));
    }
  }
}

/** The lines that are written as a checklist, as `{text, checked}`. */
export const itemsIn = text =>
  [...text.matchAll(ITEM)].map(([, tick, words]) => ({
    text: words.trim(),
    checked: /x/i.test(tick),
  }));

/**
 * `known` holds, by field id, the texts already in use. Gives `values` by field id,
 * `tags`, `reminder_at`, the remaining words as a `title`, and the folder's `fit`.
 */
export function suggest(text, {fields, known = {}, now, locale}) {
  // Half of a figure would read as another figure.
  const opening =
    text.length > CHARACTERS_READ
      ? text.slice(0, CHARACTERS_READ).replace(/\S{0,100}$/, '')
      : text;
  const line = createLine(opening.replace(/[^\S\n]/g, ' '), {
    fields,
    known,
    now,
    locale,
  });
  readAddresses(line);
  const finishLabelled = readLabelled(line);
  [
    readTags,
    readMoney,
    readRatings,
    readNamedNumbers,
    readDates,
    finishLabelled,
    readKnownPhrases,
    readBarePrice,
  ].forEach(read => read(line));
  const {values, tags, reminder_at, fit} = line;
  return {
    values,
    tags,
    reminder_at,
    fit,
    title: cut(line.remainingWords().replace(ITEM, ''), 0, limitOf('title')),
  };
}

/** What `suggest` gives for each `folder`, the best fit first. */
export function suggestForFolders(text, folders, context) {
  const words = ` ${fold(text.slice(0, CHARACTERS_READ)).replace(/[\s\p{P}]+/gu, ' ')} `;
  return folders
    .map(folder => {
      const found = suggest(text, {...context, fields: folder.fields});
      return {
        ...found,
        folder,
        fit: found.fit + (words.includes(` ${fold(folder.name)} `) ? 1.5 : 0),
      };
    })
    .sort((a, b) => b.fit - a.fit);
}

/**
 * Of `suggestForFolders`, the current folder's, unless another clearly fits better.
 * Each of `tieBreakers` is a list of folder ids, to choose among equals.
 */
export function bestSuggestion(all, current, tieBreakers) {
  const own = all.find(it => it.folder.id === current.id);
  const best = all.filter(
    it => it.fit - own.fit >= CLEAR_FIT && all[0].fit - it.fit < 1,
  );
  const narrowed = tieBreakers.map(ids =>
    best.filter(it => ids.includes(it.folder.id)),
  );
  return [best, ...narrowed].find(it => it.length === 1)?.[0] ?? own;
}
