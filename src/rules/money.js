import {CURRENCIES, decimalsOf} from './currencies';
import {decimalToNumber, numberFormat, readDecimal} from './numbers';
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
};
const CURRENCY_LABEL = /[\p{L}\p{Sc}]+/u;

function currencyCalled(label, current) {
  const key = label.normalize('NFKC').toUpperCase();
  const meanings = SIGNS[key];
  if (!meanings) {
    return CURRENCIES.find(({code}) => code === key)?.code;
  }
  return meanings.includes(current) ? current : meanings[0];
}

/** Reads "€12", "12,50" or "1200 jpy" into minor units and a currency. */
export function readMoney(text, current, locale) {
  const found = text.match(CURRENCY_LABEL);
  const sides = found ? text.split(found[0]) : [text];
  const currency = found ? currencyCalled(found[0], current) : current;
  if (!currency || sides.filter(side => /\d/.test(side)).length > 1) {
    throw new Refusal('Enter an amount, like 12.50 or 12.50 EUR');
  }
  const {sign, whole, fraction} = readDecimal(sides.join(''), locale);
  const decimals = decimalsOf(currency);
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
