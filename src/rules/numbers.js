import {Refusal} from './refusal';

// A double holds this many decimal digits exactly.
const MAX_DIGITS = 15;
const GROUPED = /^[1-9]\d{0,2}(?:([ '.,])\d{3}(?:\1\d{3})*|(?:,\d\d)+,\d{3})$/;
const COULD_BE_THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const ARABIC_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;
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

export const showNumber = (number, locale) =>
  numberFormat(locale, {maximumSignificantDigits: MAX_DIGITS}).format(number);

const decimalMark = locale =>
  showNumber(1.5, locale).includes(',') ? ',' : '.';

/** A plain decimal as this locale would type it. */
export const asTyped = (decimal, locale) =>
  decimal.replace('.', decimalMark(locale));

/** "1234.5": a point, no grouping and no exponent. */
export const plainDecimal = number =>
  showNumber(number, 'en').replace(/,/g, '');

function splitAtDecimalMark(digits, locale) {
  const [, whole, mark, fraction] = digits.match(/^(.*)([.,])(\d*)$/) ?? [];
  const groupsThousands =
    !mark ||
    whole.includes(mark) ||
    (COULD_BE_THOUSANDS.test(digits) && mark !== decimalMark(locale));
  return groupsThousands ? [digits, ''] : [whole, fraction];
}

/**
 * Reads a number as people type it into exact digits: `{sign, whole,
 * fraction}`. Only "1,234" and "1.234" depend on the locale.
 */
export function readDecimal(text, locale) {
  const plain = text
    .replace(/[０-９，．－]/g, wide => wide.normalize('NFKC'))
    .replace(ARABIC_DIGIT, digit => digit.charCodeAt(0) % 16)
    .replace(/\u066b/g, '.')
    .replace(/[−–]/g, '-')
    .replace(/’/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
  const [, sign, digits = ''] = plain.match(/^([+-]?) ?([\d '.,]+)$/) ?? [];
  const [grouped, decimals] = splitAtDecimalMark(digits, locale);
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
