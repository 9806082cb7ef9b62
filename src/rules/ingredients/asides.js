import {isIn} from './tokens';
import {DASHES, words} from './words';

const OPENING = words('( [ （');
const CLOSING = words(') ] ）');
const PAUSES = words(', ; ，');

// Parts a line into what is outside brackets and each bracketed run.
export function splitBrackets(tokens) {
  const outside = [];
  const brackets = [];
  let depth = 0;
  for (const token of tokens) {
    if (isIn(OPENING, token) && depth++ === 0) {
      brackets.push([]);
    }
    (depth > 0 ? brackets.at(-1) : outside).push(token);
    if (isIn(CLOSING, token) && depth > 0) {
      depth--;
    }
  }
  return {outside, brackets};
}

// Each clause but the first starts with its comma or dash.
export function splitClauses(tokens) {
  const clauses = [[]];
  for (const token of tokens) {
    if (isIn(PAUSES, token) || (isIn(DASHES, token) && token.is_spaced)) {
      clauses.push([]);
    }
    clauses.at(-1).push(token);
  }
  return clauses;
}

// A clause or a bracketed run without its marks.
export const contentOf = aside =>
  aside.slice(1, isIn(CLOSING, aside.at(-1)) ? -1 : undefined);
