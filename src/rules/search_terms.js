import {unique} from '../utils/lists';

// Thai, Lao, Burmese, Khmer, Japanese and Chinese put no spaces between words.
const UNSPACED = '\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u2e80-\\u9fff';
const UNSPACED_RUN = new RegExp(`[${UNSPACED}]+`, 'g');
// As for FTS5's own tokenizer, any ASCII but a letter or a digit ends a word.
const WORD = new RegExp(`[^\\0-/:-\`{-\\x7f${UNSPACED}]+`, 'g');

/** Any stretch of a folded text has only words that are parts of the text's own. */
export const wordsIn = folded => folded.match(WORD) ?? [];

/** Each pair of neighbouring characters in unspaced writing, and each by itself. */
export function gramsIn(folded) {
  const runs = folded.match(UNSPACED_RUN) ?? [];
  const pairs = runs.flatMap(run =>
    [...run.slice(1)].map((second, at) => run[at] + second),
  );
  return unique([...pairs, ...runs.join('')]);
}
