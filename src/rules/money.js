import {CURRENCIES, decimalsOf, localCurrency} from './currencies';
import {
  decimalMark,
  decimalToNumber,
  numberFormat,
  readDecimal,
  withPlainDigits,
} from './numbers';
import {Refusal} from './refusal';

// A sign means the current currency where it can, and otherwise its first.
const SIGNS = {
  '€': ['EUR'],
  '£': ['GBP', 'EGP', 'FKP', 'GIP', 'SHP'],
  $: 'USD ARS AUD BRL CAD CLP COP HKD JMD MXN NZD SGD TWD UYU'.split(' '),
  '¥': ['JPY', 'CNY'],
  円: ['JPY'],
  '₹': ['INR'],
  '₩': ['KRW'],
  '₽': ['RUB'],
  '₺': ['TRY'],
  '₪': ['ILS'],
  '₴': ['UAH'],
  '₫': ['VND'],
  '₱': ['PHP'],
  '฿': ['THB'],
  '₦': ['NGN'],
  A$: ['AUD'],
  CA$: ['CAD'],
  HK$: ['HKD'],
  MX$: ['MXN'],
  NZ$: ['NZD'],
  R$: ['BRL'],
  US$: ['USD'],
  'CN¥': ['CNY'],
  'JP¥': ['JPY'],
  KČ: ['CZK'],
  ZŁ: ['PLN'],
  KR: [null, 'DKK', 'ISK', 'NOK', 'SEK'],
  RS: ['INR', 'LKR', 'MUR', 'NPR', 'PKR', 'SCR'],
  RP: ['IDR'],
  RM: ['MYR'],
  FR: ['CHF'],
  FT: [null, 'HUF'],
  LEI: ['RON', 'MDL'],
  TL: ['TRY'],
  LE: [null, 'EGP'],
  R: [null, 'ZAR'],
};
// The label, the amount with its sign, and the label again: only one may be there.
const PARTS =
  /^([-+( ]*)([^\d]*?)([-+( ]*(?:(?<!\p{L})[.,])?\d(?:.*\d)?(?:[.,]-*|-)?)([^\d]*?)(\)?)$/u;

// The French write 3€50.
const SIGN_AS_MARK = /^(-?[\d ]*\d)€(\d\d)$/;

// These have minor units that nobody uses, so "25.000" is never twenty-five.
const COUNTED_IN_THOUSANDS = ['COP', 'HUF', 'IDR'];

const SPOKEN_SIGNS = {EURO: '€', DOLLAR: '$', QUID: '£'};

function keyOf(label) {
  const key = label.normalize('NFKC').replace(/[. ]/g, '').toUpperCase();
  return SPOKEN_SIGNS[key.replace(/S$/, '')] ?? key;
}

export function splitMoney(text) {
  const [, sign, before, amount, after, bracket] =
    withPlainDigits(text).replace(SIGN_AS_MARK, '$1.$2€').match(PARTS) ?? [];
  const labels = [before, after].map(it => keyOf(it ?? '')).filter(Boolean);
  return amount && labels.length < 2
    ? {label: labels.join(), amount: sign + amount + bracket}
    : {};
}

function currencyCalled(label, current, locale) {
  const isShownSo = currency =>
    splitMoney(showMoney({data: 1, currency}, locale)).label === label;
  const meanings = SIGNS[label] ?? [];
  const codes = CURRENCIES.map(it => it.code);
  if (label === '' || isShownSo(current) || meanings.includes(current)) {
    return current;
  }
  return (
    codes.find(code => code === label) ??
    meanings.find(code => code === localCurrency(locale)) ??
    meanings[0] ??
    codes.find(isShownSo)
  );
}

export const moneyMark = locale =>
  decimalMark(locale, {style: 'currency', currency: 'USD'});

/** Reads "€12", "12,50" or "1200 jpy" into minor units and a currency. */
export function readMoney(text, current, locale, mark = moneyMark(locale)) {
  const {label, amount} = splitMoney(text);
  const currency = amount && currencyCalled(label, current, locale);
  if (!currency && SIGNS[label]) {
    throw new Refusal(
      `Say which currency: ${SIGNS[label].filter(Boolean).join(', ')}`,
    );
  }
  if (!currency || /\p{L}|\p{Sc}/u.test(amount)) {
    throw new Refusal('Enter an amount, like 12.50 or 12.50 EUR');
  }
  const decimals = decimalsOf(currency);
  const {sign, whole, fraction} = readDecimal(
    amount,
    decimals === 0 || COUNTED_IN_THOUSANDS.includes(currency) ? null : mark,
  );
  if (fraction.length > decimals) {
    throw new Refusal(`${currency} has ${decimals || 'no'} decimal places`);
  }
  const minorUnits = whole + fraction.padEnd(decimals, '0');
  return {
    data: decimalToNumber({sign, whole: minorUnits, fraction: ''}),
    currency,
  };
}

export const amountOf = ({data, currency}) => data / 10 ** decimalsOf(currency);

/** "12.50" */
export const plainAmount = money =>
  amountOf(money).toFixed(decimalsOf(money.currency));

/** "€12.50" */
export const showMoney = (money, locale) =>
  numberFormat(locale, {
    style: 'currency',
    currency: money.currency,
    minimumFractionDigits: decimalsOf(money.currency),
    maximumFractionDigits: decimalsOf(money.currency),
  }).format(amountOf(money));
