import {isCalendarDate, showCalendarDate} from './dates';
import {naturalKey} from './folding';
import {checkLimit} from './limits';
import {amountOf, moneyMark, plainAmount, readMoney, showMoney} from './money';
import {
  decimalMark,
  decimalToNumber,
  plainDecimal,
  readDecimal,
  showNumber,
  withPlainDigits,
} from './numbers';
import {Refusal} from './refusal';
import {characterCount, isBlank, oneLine} from './text';
import {isWebLink, readWebLink, shortLink, withScheme} from './web_links';

const isRating = data => Number.isInteger(data) && data >= 1 && data <= 5;

/** "1234.5", "1234,5" and "1.234,5". */
function pointAndComma(decimal) {
  const withComma = decimal.replace('.', ',');
  const grouped = withComma.replace(/\d+/, whole =>
    whole.replace(/\B(?=(\d{3})+$)/g, '.'),
  );
  return [decimal, withComma, grouped];
}

function accept(data, isAccepted, problem) {
  if (!isAccepted) {
    throw new Refusal(problem);
  }
  return {data};
}

// A value is `{data, currency}`. Text is the base that other types vary.
const TEXT = {
  column: 'value_text',
  filter: 'contains',
  orders: ['A to Z', 'Z to A'],
  holds: ({data}) => typeof data === 'string' && data !== '',
  read: text => ({data: text.trim()}),
  show: ({data}) => data,
  /** The text to edit, which `read` turns back into the same value. */
  typed: ({data}) => String(data),
  sortKey: ({data}) => naturalKey(data),
  /** The content of a value whose field takes this type, given its plain form and what that reads as. */
  converted: (plain, content) => content,
  /** Ways to search for the value, besides how it is shown. */
  spellings: () => [],
  exported: ({data}) => data,
  cellNames: name => [name],
  /** The plain form, as in CSV: a string is text, and `{decimal}` a number. */
  cells: ({data}) => [data],
};

const NUMBER = {
  ...TEXT,
  column: 'value_number',
  filter: 'range',
  orders: ['Lowest first', 'Highest first'],
  starts_descending: true,
  holds: ({data}) => Number.isFinite(data),
  read: (text, {locale, mark = decimalMark(locale)}) => ({
    data: decimalToNumber(readDecimal(text, mark)),
  }),
  show: ({data}, locale) => showNumber(data, locale),
  typed: ({data}, locale) =>
    plainDecimal(data).replace('.', decimalMark(locale)),
  sortKey: ({data}) => data,
  spellings: ({data}) => pointAndComma(plainDecimal(data)),
  cells: ({data}) => [{decimal: plainDecimal(data)}],
};

/**
 * Everything that depends on a field's type, apart from its input. A value that
 * `needs_name` means nothing alone. One that `reads_alike` could pass for another field's.
 */
export const FIELD_TYPES = {
  text: {
    ...TEXT,
    label: 'Text',
    icon: 'type',
    converts_to: 'link',
    groups: 'value',
  },
  number: {
    ...NUMBER,
    label: 'Number',
    icon: 'hash',
    needs_name: true,
    converts_to: 'currency',
    has_total: true,
    has_average: true,
  },
  currency: {
    ...NUMBER,
    label: 'Currency',
    icon: 'banknote',
    reads_alike: true,
    converts_to: 'number',
    has_total: true,
    has_average: true,
    has_currency: true,
    holds: ({data, currency}) =>
      Number.isSafeInteger(data) && /^[A-Z]{3}$/.test(currency),
    read: (text, {currency, locale, mark}) =>
      readMoney(text, currency, locale, mark),
    show: showMoney,
    typed: (value, locale) =>
      plainAmount(value).replace('.', moneyMark(locale)),
    sortKey: amountOf,
    spellings: value =>
      pointAndComma(`${plainAmount(value)} ${value.currency}`),
    exported: value => `${plainAmount(value)} ${value.currency}`,
    cellNames: name => [name, `${name} currency`],
    cells: value => [{decimal: plainAmount(value)}, value.currency],
  },
  date: {
    ...TEXT,
    label: 'Date',
    icon: 'calendar',
    reads_alike: true,
    column: 'value_date',
    filter: 'period',
    groups: 'month',
    sortKey: ({data}) => data,
    orders: ['Oldest first', 'Newest first'],
    starts_descending: true,
    holds: ({data}) => isCalendarDate(data),
    read: text => accept(text, isCalendarDate(text), 'Choose a real date'),
    show: ({data}) => showCalendarDate(data),
    spellings: ({data}) => [showCalendarDate(data, 'MMMM'), data],
  },
  rating: {
    ...NUMBER,
    label: 'Rating',
    icon: 'star',
    reads_alike: true,
    filter: 'at_least',
    groups: 'value',
    has_average: true,
    holds: ({data}) => isRating(data),
    read(text) {
      const stars = Number(
        withPlainDigits(text).match(/^\+?0?(\d)([.,]0*)?$/)?.[1],
      );
      return accept(stars, isRating(stars), 'Enter a whole number from 1 to 5');
    },
  },
  link: {
    ...TEXT,
    label: 'Link',
    icon: 'link',
    converts_to: 'text',
    holds: ({data}) => typeof data === 'string' && isWebLink(withScheme(data)),
    converted: (data, content) => ({...content, data}),
    exported: ({data}) => withScheme(data),
    cells: ({data}) => [withScheme(data)],
    read: text => ({data: readWebLink(text)}),
    show: ({data}) => shortLink(data),
    typed: ({data}) => shortLink(data),
    sortKey: ({data}) => naturalKey(data.replace(/^https?:\/\//, '')),
    spellings: ({data}) => [data],
  },
  boolean: {
    ...NUMBER,
    label: 'Yes/no',
    icon: 'toggle',
    needs_name: true,
    filter: 'any_of',
    orders: ['No first', 'Yes first'],
    groups: 'value',
    choices: () => ['Yes', 'No'],
    holds: ({data}) => data === 0 || data === 1,
    read: text => ({data: text === 'Yes' ? 1 : 0}),
    show: ({data}) => (data ? 'Yes' : 'No'),
    typed: ({data}) => (data ? 'Yes' : 'No'),
    spellings: () => [],
    exported: ({data}) => data === 1,
    cells: ({data}) => [data ? 'Yes' : 'No'],
  },
  choice: {
    ...TEXT,
    label: 'Choice',
    icon: 'choice',
    filter: 'any_of',
    orders: ['First to last', 'Last to first'],
    has_options: true,
    groups: 'value',
    choices: field => field.options,
    read: (text, {options}) =>
      accept(text, options.includes(text), 'Choose one of the options'),
    sortKey: ({data}) => data,
  },
};

/** The type's entry, for a field or for a value. */
export const typeOf = ({type}) => FIELD_TYPES[type];

export const showValue = (value, locale) => typeOf(value).show(value, locale);

/**
 * Reads typed text for a field. Gives `{content}`, which is null for blank
 * text, or `{problem}` in words to show beside the input.
 */
export function readValue(field, text, locale) {
  if (isBlank(text)) {
    return {content: null};
  }
  try {
    checkLimit('short_text', characterCount(text));
    const read = typeOf(field).read(oneLine(text), {...field, locale});
    return {content: {currency: null, ...read}};
  } catch (error) {
    if (error instanceof Refusal) {
      return {problem: error.message};
    }
    throw error;
  }
}
