import {readAmount, readWordedAmount} from './amounts';
import {contentOf, splitBrackets} from './asides';
import {endsName, readName} from './names';
import {startsSetName} from './set_names';
import {isIn, skip, textOf} from './tokens';
import {MEASURES, unitEndingName} from './units';
import {ARTICLES, LABELS, OF, SEPARATORS, TIMES, words} from './words';

const NO_AMOUNT = {quantity: null, unit: null};
const BEFORE_NAME = new Set([...OF, ...SEPARATORS, ...words('or so')]);
const FRUIT_PARTS = words(
  'juice zest rind peel seeds and finely grated freshly squeezed',
);
const METRIC = words('g kg ml l');
const BEFORE_AMOUNT = words(': , =');

// One can in "flour300g", but not in "B12", "12:30", "size 4" or "omega 3".
function canStartAmount(tokens, at) {
  const previous = tokens[tokens[at - 1].text === '.' ? at - 2 : at - 1];
  const standsApart =
    tokens[at].is_spaced ||
    tokens[at].text === '×' ||
    (previous?.is_word && METRIC.has(tokens[at + 1]?.lower)) ||
    (isIn(BEFORE_AMOUNT, previous) && tokens[at - 2]?.is_word);
  return (
    standsApart &&
    !isIn(LABELS, previous) &&
    !startsSetName(tokens.slice(at - 1))
  );
}

// "flour 300 g", "eggs x6" and "butter 50 g, melted".
function findAmountAfterName(tokens) {
  for (let at = 1; at < tokens.length; at++) {
    const amount = canStartAmount(tokens, at) && readAmount(tokens.slice(at));
    if (amount && endsName(amount.rest)) {
      return {
        ...amount,
        rest: [...tokens.slice(0, at), ...amount.rest],
      };
    }
  }
  return null;
}

// "juice of 2 lemons" means buying two lemons.
function dropFruitParts(tokens) {
  const [first, ...rest] = skip(FRUIT_PARTS, tokens);
  return isIn(OF, first) ? rest : tokens;
}

function findAmountBeforeName(line) {
  const tokens = dropFruitParts(line);
  const amount = readAmount(tokens) ?? readWordedAmount(tokens);
  if (!amount) {
    return null;
  }
  // In "3 cloves" and "6 rolls, warmed" the unit is the thing to buy.
  if (amount.unit && !MEASURES.has(amount.unit) && endsName(amount.rest)) {
    return {...amount, unit: null, rest: tokens.slice(-amount.rest.length - 1)};
  }
  const start = skip(BEFORE_NAME, amount.rest);
  const rest = start[1]?.is_spaced ? skip(ARTICLES, start) : start;
  // "1 tsp salt 5 ml" gives its amount twice.
  const repeat = amount.unit && findAmountAfterName(rest);
  return {...amount, rest: repeat?.unit ? repeat.rest : rest};
}

// "milk (2 l)".
function findAmountInBrackets(tokens, brackets) {
  const amount = brackets
    .map(aside => readAmount(contentOf(aside)))
    .find(found => found?.rest.length === 0);
  return amount && {...amount, rest: tokens};
}

function findAmount(tokens, brackets) {
  return (
    findAmountBeforeName(tokens) ??
    findAmountAfterName(tokens) ??
    findAmountInBrackets(tokens, brackets) ?? {...NO_AMOUNT, rest: tokens}
  );
}

// A closing "x2" doubles whatever amount comes before it: "milk 1 l x2".
function findMultipliedAmount(tokens, brackets) {
  const [mark] = tokens.slice(-2);
  const times =
    isIn(TIMES, mark) && mark.is_spaced && readAmount(tokens.slice(-2));
  if (!times) {
    return findAmount(tokens, brackets);
  }
  const each = findAmount(tokens.slice(0, -2), brackets);
  return {...each, quantity: (each.quantity ?? 1) * times.quantity};
}

export function readLine(tokens) {
  const {outside, brackets} = splitBrackets(tokens);
  const {quantity, unit, rest} = findMultipliedAmount(outside, brackets);
  const name = readName(rest, brackets);
  if (quantity === null && name.length === 0) {
    return {...NO_AMOUNT, name: textOf(tokens)};
  }
  const lastUnit = unit ? null : unitEndingName(name);
  return {
    quantity,
    unit: unit ?? lastUnit,
    name: textOf(lastUnit ? name.slice(0, -1) : name),
  };
}
