import {Refusal} from './refusal';

// A double holds this many decimal digits exactly.
const MAX_DIGITS = 15;
const GROUPED = /^[1-9]\d{0,2}(?:([ '.,])\d{3}(?:\1\d{3})*|(?:,\d\d)+,\d{3})$/;
const COULD_BE_THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const OTHER_DIGIT = /(?![0-9])\p{Nd}/gu;
const NOT_A_NUMBER = 'Enter a number, like 12.5';

const formats = new Map();

/** A shared `Intl.NumberFormat`: making one is slow. */
export function numberFormat(locale, options) {
  const key = locale + JSON.stringify(options);
  if (!formats.has(key)) {
    formats.set(key, new Intl.NumberFormat(locale, options));
  }
  return formats.get(key);
}

const mayBeYear = number =>
  Number.isInteger(number) && number > 1500 && number < 2100;

export const showNumber = (number, locale) =>
  numberFormat(locale, {
    maximumSignificantDigits: MAX_DIGITS,
    ...(mayBeYear(number) && {useGrouping: false}),
  }).format(number);

// Unicode keeps each script's digits in a run from 0 to 9.
function valueOfDigit(digit) {
  let before = 0;
  while (
    /\p{Nd}/u.test(String.fromCodePoint(digit.codePointAt(0) - before - 1))
  ) {
    before += 1;
  }
  return before % 10;
}

export const asciiDigits = text => text.replace(OTHER_DIGIT, valueOfDigit);

/** Text with ASCII digits, signs and spaces, and no marks of direction. */
export const withPlainDigits = text =>
  asciiDigits(text)
    .replace(/\p{Cf}/gu, '')
    .replace(/[，．－＋]/g, wide => wide.normalize('NFKC'))
    .replace(/[−–—]|^ー/g, '-')
    .replaceAll('،', ',')
    .replace(/[’\u066c\u2e41]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();

/** A few locales write money with another mark than other numbers. */
export const decimalMark = (locale, options) =>
  /1,5/.test(withPlainDigits(numberFormat(locale, options).format(1.5)))
    ? ','
    : '.';

/** "1234.5": a point, no grouping and no exponent. */
export const plainDecimal = number =>
  showNumber(number, 'en').replace(/,/g, '');

function splitAtDecimalMark(digits, usualMark) {
  const [, whole, mark, fraction] =
    digits.match(/^(.*)([.,\u066b])(\d*)$/) ?? [];
  const groupsThousands =
    !mark ||
    whole.includes(mark) ||
    (COULD_BE_THOUSANDS.test(digits) && mark !== usualMark);
  return groupsThousands ? [digits, ''] : [whole, fraction];
}

/**
 * Reads a number as people type it into exact digits: `{sign, whole,
 * fraction}`. Only "1,234" and "1.234" depend on the `usualMark` for decimals.
 */
export function readDecimal(text, usualMark) {
  const plain = withPlainDigits(text)
    .replace(/[.,]-+$/, '')
    .replace(/^\( ?(.*?) ?\)$|^([^-]*?) ?-$/, '-$1$2');
  const [, sign, digits = ''] =
    plain.match(/^([+-]?) ?([\d '.,\u066b]+)$/) ?? [];
  const [grouped, decimals] = splitAtDecimalMark(digits, usualMark);
  if (!/\d/.test(digits) || !(/^\d*$/.test(grouped) || GROUPED.test(grouped))) {
    throw new Refusal(NOT_A_NUMBER);
  }
  return {
    sign,
    whole: grouped.replace(/\D/g, '').replace(/^0+/, ''),
    fraction: decimals.replace(/0+$/, ''),
  };
}

export function decimalToNumber({sign, whole, fraction}) {
  if (whole.length + fraction.length > MAX_DIGITS) {
    throw new Refusal(`Use up to ${MAX_DIGITS} digits`);
  }
  // Adding zero turns -0 into 0.
  return Number(`${sign}0${whole}.${fraction}`) + 0;
}
