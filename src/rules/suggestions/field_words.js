import {memoised} from '../../utils/memo';
import {fold} from '../folding';
import {TAKEN} from './line';

const SMALL_WORDS =
  'a an and at by date for in no of on or per the to with'.split(' ');
const SHORT_FORMS = new Map(
  Object.entries({
    cal: 'calories',
    cals: 'calories',
    kcal: 'calories',
    h: 'hours',
    hr: 'hours',
    hrs: 'hours',
    kilo: 'kg',
    kilos: 'kg',
    l: 'litres',
    liters: 'litres',
    mi: 'miles',
    min: 'minutes',
    mins: 'minutes',
    pp: 'pages',
    qty: 'quantity',
  }),
);

const stemOf = word =>
  (SHORT_FORMS.get(word) ?? word).replace(
    /(?<=...)(ings?|e[ds]?|al|[sy])$/,
    '',
  );

const stemsIn = text =>
  (fold(text).match(/\p{L}+/gu) ?? [])
    .filter(it => !SMALL_WORDS.includes(it))
    .map(stemOf);

const stemsOf = memoised(field => stemsIn(field.name));

/** The field with a word of its name in the text. Later words count first. */
export const fieldNamedIn = (text, fields) =>
  stemsIn(text)
    .reverse()
    .map(stem => fields.find(field => stemsOf(field).includes(stem)))
    .find(Boolean);

/** The field named by the few words before a span, or else by the one after it. */
export function fieldNear({rest}, {start, end}, fields) {
  const before = rest
    .slice(0, start)
    .split(new RegExp(`[,;\\n${TAKEN}]`))
    .at(-1)
    .trim()
    .split(' ')
    .slice(-4)
    .join(' ');
  return (
    fieldNamedIn(before, fields) ??
    fieldNamedIn(
      rest.slice(end).match(/^ \p{L}+(?= *($|[,;.\n]))/u)?.[0] ?? '',
      fields,
    )
  );
}

/** The field of a type that a span is meant for: one named nearby, otherwise the first. */
export const fieldFor = (line, span, type) =>
  fieldNear(line, span, line.emptyFields(type)) ?? line.emptyFields(type)[0];
