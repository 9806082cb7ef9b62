import {tidy} from '../text';

/** Stands in for each character that a reader has taken. */
export const TAKEN = '¦';

const LEADS_TO_A_VALUE = new RegExp(
  `(\\b(at|by|for|from|in|on|until|with|remind me)|@) *(?=${TAKEN})`,
  'gi',
);
const LOOSE_PUNCTUATION = /^[\s,;:.·–—-]+|[\s,;:·–—-]+$/g;

const masked = (text, {start, end}) =>
  text.slice(0, start) + TAKEN.repeat(end - start) + text.slice(end);

export const spanOf = match => ({
  start: match.index,
  end: match.index + match[0].length,
});

/** Text that readers go through in turn. Each sees only the `rest` that earlier ones left. */
export default function createLine(text, context) {
  let unused = text;
  const line = {
    ...context,
    text,
    rest: text,
    values: {},
    tags: [],
    reminder_at: null,
    /** How strongly what was found speaks for this folder. */
    fit: 0,

    emptyFields: type =>
      line.fields.filter(it => it.type === type && !line.values[it.id]),

    /** Keeps other readers off, but leaves the words in the title. */
    skip(span) {
      line.rest = masked(line.rest, span);
    },

    take(span) {
      line.skip(span);
      unused = masked(unused, span);
    },

    offer(field, content, span, weight) {
      if (field && content && !line.values[field.id]) {
        line.values[field.id] = content;
        line.fit += weight;
        line.take(span);
      }
    },

    remainingWords: () =>
      tidy(
        unused
          .trimStart()
          .split('\n')[0]
          .replace(LEADS_TO_A_VALUE, '')
          .split(TAKEN)
          .map(part => part.replace(LOOSE_PUNCTUATION, ''))
          .join(' ')
          .replace(/\( *\)/g, ''),
      ),
  };
  return line;
}
