// A token is a numeral, a word or one other character. Each reader takes a list
// of tokens and gives what it found at the start, with the `rest`, or null.
const NUMERAL = '(?:\\B\\.)?\\p{N}+(?:[.,/⁄]\\p{N}+)*';
const WORD = "[\\p{L}\\p{M}]+(?:['’-][\\p{L}\\p{M}]+)*";
const TOKEN = new RegExp(`( ?)(?:(${NUMERAL})|(${WORD})|(\\S))`, 'gu');

export function tokenise(text) {
  return Array.from(text.matchAll(TOKEN), ([, space, numeral, word, mark]) => ({
    text: numeral ?? word ?? mark,
    lower: (numeral ?? word ?? mark).toLowerCase(),
    is_numeral: numeral !== undefined,
    is_word: word !== undefined,
    is_spaced: space !== '',
  }));
}

export function textOf(tokens) {
  return tokens
    .map(token => (token.is_spaced ? ` ${token.text}` : token.text))
    .join('')
    .trim();
}

export const isIn = (words, token) => words.has(token?.lower);

export function skip(words, tokens) {
  const start = tokens.findIndex(token => !isIn(words, token));
  return start < 0 ? [] : tokens.slice(start);
}
