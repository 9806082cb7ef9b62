import {parseIngredient} from 'parse-ingredient';
import {startsSetName} from './set_names';
import {isIn, skip} from './tokens';
import {readUnit} from './units';
import {
  ARTICLES,
  DASHES,
  NUMBER_WORDS,
  PLUS,
  RANGE_MARKS,
  words,
} from './words';

// Beyond this, digits are a bar code or a phone number.
const LARGEST = 1000000;
const PLAIN = /^[1-9]\d{0,5}$/;
const CODE = /^0\d|[/⁄].*[/⁄]/;
const MAYBE_THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const SMALL_UNITS = words('mg g ml');
const LARGE_UNITS = words('kg l');
const DOZEN = words('dozen doz dz');
const FRACTION_JOINERS = new Set([...PLUS, ...DASHES, ...ARTICLES]);

// "1,250" and "1.250" are each a thousand and more in g, but not in kg.
function decimalSeparatorOf(numeral, unit) {
  const [written, other] = numeral.includes(',') ? [',', '.'] : ['.', ','];
  const countsThousands =
    written === ',' ? !LARGE_UNITS.has(unit) : SMALL_UNITS.has(unit);
  return countsThousands && MAYBE_THOUSANDS.test(numeral) ? other : written;
}

function valueOf(numeral, unit) {
  // The library compiles its patterns on each call, which is slow on a phone.
  if (PLAIN.test(numeral)) {
    return Number(numeral);
  }
  const [{quantity, description}] = parseIngredient(numeral, {
    decimalSeparator: decimalSeparatorOf(numeral, unit),
    round: false,
  });
  return description || CODE.test(numeral) || quantity > LARGEST
    ? null
    : quantity;
}

// "1 000" and "1 / 2" are each one numeral in several tokens.
function numeralLength([, second, third]) {
  if (second?.text === '/' && third?.is_numeral) {
    return 3;
  }
  return second?.text === '000' ? 2 : 1;
}

function readNumberWord(tokens) {
  const pair = NUMBER_WORDS.get(`${tokens[0]?.lower}-${tokens[1]?.lower}`);
  const quantity = pair ?? NUMBER_WORDS.get(tokens[0]?.lower);
  return quantity ? {quantity, rest: tokens.slice(pair ? 2 : 1)} : null;
}

function readSimple(tokens) {
  if (!tokens[0]?.is_numeral) {
    return readNumberWord(tokens);
  }
  const parts = tokens.slice(0, numeralLength(tokens)).map(token => token.text);
  const rest = tokens.slice(parts.length);
  const quantity = valueOf(parts.join(''), readUnit(rest)?.unit);
  return quantity === null ? null : {quantity, rest};
}

// "1 1/2", "1-1/2" and "one and a half".
function readMixed(tokens) {
  const whole = readSimple(tokens);
  if (!Number.isInteger(whole?.quantity)) {
    return whole;
  }
  const next = skip(FRACTION_JOINERS, whole.rest);
  const part = readSimple(next);
  const isFraction = part && part.quantity < 1 && !/[.,]/.test(next[0].text);
  return isFraction
    ? {...part, quantity: whole.quantity + part.quantity}
    : whole;
}

// A range counts as its upper end.
function readRange(tokens) {
  const from = readMixed(tokens);
  const to =
    isIn(RANGE_MARKS, from?.rest[0]) && readMixed(skip(RANGE_MARKS, from.rest));
  return to ? {...to, quantity: Math.max(from.quantity, to.quantity)} : from;
}

export function readNumber(tokens) {
  if (startsSetName(tokens)) {
    return null;
  }
  const number = readRange(tokens);
  const [next, ...rest] = skip(ARTICLES, number?.rest ?? tokens);
  return isIn(DOZEN, next)
    ? {quantity: 12 * (number?.quantity ?? 1), rest}
    : number;
}
