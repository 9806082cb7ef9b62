// An input is a place in a note where text is typed. Its key is 'title', 'tags',
// 'writing', or the id of a field, a retained value, a checklist or a line.
import {showValue} from './field_types';
import {fold, matchRanges} from './folding';
import {queryWords} from './search';
import {tidy} from './text';
import {plainText} from './writing/document';

const INPUTS = {
  title: title => [['title', title]],
  values: (values, locale) =>
    values.map(it => [
      it.retained ? it.id : it.field_id,
      showValue(it, locale),
    ]),
  tags: tags => [['tags', tags.join(' ')]],
  body: body => [['writing', plainText(body)]],
  checklists: blocks =>
    blocks.flatMap(block => [
      [block.id, block.title],
      ...block.lines.map(it => [it.id, it.text]),
    ]),
};

/** The text of each input of these parts of a note, by key, from top to bottom. */
export const inputTexts = (parts, locale) =>
  new Map(
    Object.entries(INPUTS).flatMap(([part, read]) =>
      part in parts ? read(parts[part], locale) : [],
    ),
  );

/** `{input, start, end}` for the query as a phrase or, failing that, for each word. */
export function findMatches(note, query, locale) {
  const words = queryWords(query);
  const texts = [...inputTexts(note, locale)];
  const matchesOf = wanted =>
    texts.flatMap(([input, text]) =>
      matchRanges(text, wanted).map(([start, end]) => ({input, start, end})),
    );
  const asPhrase = words.length > 1 ? matchesOf([fold(tidy(query))]) : [];
  return asPhrase.length > 0 ? asPhrase : matchesOf(words);
}
