import {readNumber} from './numbers';
import {startsSetName} from './set_names';
import {isIn, skip} from './tokens';
import {baseOf, LENGTHS, MEASURES, readUnit, ROUGH_UNITS} from './units';
import {
  ARTICLES,
  DASHES,
  MEASURE_SIZES,
  OF,
  PLUS,
  RANGE_MARKS,
  ROUGHLY,
  SEPARATORS,
  SOME,
  TIMES,
  words,
} from './words';

const OUNCES_IN_A_POUND = 16;
const SMALLER_UNITS = {lb: 'oz', kg: 'g', l: 'ml'};
const LITTLE = words('little bit lot');
const PERCENT = words('% percent');
const BEFORE_UNIT = new Set([...MEASURE_SIZES, ...ARTICLES, ...OF, ',']);
const BEFORE_NUMBER = new Set([...ROUGHLY, ...MEASURE_SIZES, '.']);

// A number and its unit, if it has one: "3", "200g", "1 heaped tsp", "8-oz".
function readPlain(tokens) {
  const number = readNumber(tokens);
  if (!number) {
    return null;
  }
  const unit = readUnit(skip(BEFORE_UNIT, skip(DASHES, number.rest)));
  const [next, afterNext] = number.rest;
  // A "6-pack" is not six packs.
  if (unit && (MEASURES.has(unit.unit) || !isIn(DASHES, next))) {
    return {...number, ...unit};
  }
  const isPause = isIn(SEPARATORS, next) && afterNext?.is_spaced !== false;
  const runsOn = next?.is_spaced === false && !isPause && !isIn(TIMES, next);
  return runsOn || isIn(PERCENT, next) ? null : {...number, unit: null};
}

function readMeasure(tokens) {
  const amount = readPlain(tokens);
  return MEASURES.has(amount?.unit) ? amount : null;
}

// How many of the second unit make one of the first, or null.
function ratioOf(unit, other) {
  if (unit === 'lb' && other === 'oz') {
    return OUNCES_IN_A_POUND;
  }
  const [base, otherBase] = [baseOf(unit), baseOf(other)];
  return base.unit === otherBase.unit ? base.factor / otherBase.factor : null;
}

// A second measure ends a range ("500 g - 1 kg"), adds to the first
// ("1 lb 2 oz") or says it again ("200g/7oz").
function withFurtherMeasures(amount) {
  const [mark] = amount.rest;
  const isRange = isIn(RANGE_MARKS, mark);
  const isRepeat = mark?.text === '/';
  const isMarked = isRange || isRepeat || isIn(PLUS, mark);
  const next = readMeasure(amount.rest.slice(isMarked ? 1 : 0));
  if (!next) {
    return amount;
  }
  const ratio = ratioOf(amount.unit, next.unit);
  if (ratio && isRange) {
    return withFurtherMeasures(next);
  }
  const isRemainder =
    !isMarked &&
    SMALLER_UNITS[amount.unit] === next.unit &&
    next.quantity < ratio;
  const adds = isRemainder || (ratio && isIn(PLUS, mark));
  const quantity = amount.quantity + (adds ? next.quantity / ratio : 0);
  return withFurtherMeasures({...amount, quantity, rest: next.rest});
}

// As in "tin of peas", but not "gram flour" or "rolls" alone.
function readContainer(tokens) {
  const container = readUnit(skip(MEASURE_SIZES, tokens));
  const holdsSomething = container?.rest[0]?.is_word;
  return holdsSomething && !MEASURES.has(container.unit) ? container : null;
}

// "400 g tin of peas" is 400 g, but "2 cm piece of ginger" is just a piece.
function withContainer(measure) {
  const container = readContainer(measure.rest);
  if (!container) {
    return measure;
  }
  return LENGTHS.has(measure.unit)
    ? {quantity: null, ...container}
    : {...measure, rest: container.rest};
}

// "2 x 400 g tins" is 2 cans, "2 x 400 g" is 800 g and "4 6-oz steaks" is 4.
function withSizeOfEach(count) {
  const rest = skip(TIMES, count.rest);
  const size = readMeasure(rest);
  if (!size) {
    return {...count, rest, ...readContainer(rest)};
  }
  const each = withFurtherMeasures(size);
  const container = readUnit(each.rest);
  const multiplies = isIn(TIMES, count.rest[0]) && !LENGTHS.has(each.unit);
  return multiplies && !container
    ? {...each, quantity: count.quantity * each.quantity}
    : {...count, rest: each.rest, ...container};
}

// An amount that is written with a number.
export function readAmount(tokens) {
  const amount = readPlain(skip(TIMES, skip(BEFORE_NUMBER, tokens)));
  if (!amount) {
    return null;
  }
  if (!amount.unit) {
    return withSizeOfEach(amount);
  }
  const whole = withFurtherMeasures(amount);
  const found = MEASURES.has(whole.unit) ? withContainer(whole) : whole;
  // "8-inch tortillas" says which, not how much.
  const isHyphenated = isIn(DASHES, tokens[1]) && tokens[2]?.is_word;
  return isHyphenated && LENGTHS.has(found.unit) ? null : found;
}

// "a lemon" and "a tin of peas" are one each. "a few", "a pinch" and "bag of"
// give no number, and none is invented.
export function readWordedAmount(tokens) {
  const hasArticle = isIn(ARTICLES, tokens[0]) && tokens[1]?.is_spaced;
  const start = hasArticle ? tokens.slice(1) : tokens;
  const isLittle =
    hasArticle && isIn(LITTLE, start[0]) && !startsSetName(start);
  const isVague = isLittle || isIn(SOME, start[0]);
  const rest = isVague ? start.slice(1) : start;
  const found = readUnit(skip(BEFORE_UNIT, rest));
  const isRough = ROUGH_UNITS.has(found?.unit);
  const isIntroduced = hasArticle || isVague;
  const quantity = hasArticle && !isVague && !isRough ? 1 : null;
  // With nothing to mark it, the word is part of a name: "pound cake".
  const isUnit =
    found?.rest.length > 0 &&
    (isIntroduced ||
      isRough ||
      found.unit === 'bunch' ||
      isIn(OF, found.rest[0]) ||
      isIn(MEASURE_SIZES, rest[0]));
  if (isUnit) {
    return {quantity, ...found};
  }
  return isIntroduced
    ? (readAmount(rest) ?? {quantity, unit: null, rest})
    : null;
}
