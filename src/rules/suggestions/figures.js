// Money, ratings and numbers.
import {readValue} from '../field_types';
import {asciiDigits, showNumber} from '../numbers';
import {fieldFor, fieldNamedIn} from './field_words';
import {TAKEN, spanOf} from './line';

const NUMBER = String.raw`\d+(?:[.,'’\u060c\u066b\u066c]\d+)*`;
const STARTS = String.raw`(?<![\p{L}\d.,/:#-])`;
const ENDS = String.raw`(?![\p{L}\d%]|[.,/:-]\d)`;
const CODE = '[A-Z]{3}|gbp|eur|usd|chf|jpy';

const pattern = source => new RegExp(`${STARTS}(?:${source})`, 'gu');

const SPACED = String.raw`\d{1,3}(?: \d{3})+(?:[.,]\d\d)?`;
const NO_MAGNITUDE = '(?! (?:thousand|grand|[mb]illion))';

const moneyPatterns = afterSign => [
  pattern(
    String.raw`-?[A-Z]{0,2}\p{Sc} ?-?(?:${afterSign})${ENDS}${NO_MAGNITUDE}(?! \d{3}[.,]\d)`,
  ),
  pattern(String.raw`-?(?:${SPACED}|\d+)€\d\d${ENDS}`),
  pattern(
    String.raw`-?(?:${SPACED}|${NUMBER})(?:,-)? ?(?:\p{Sc}|${CODE}|kr|zł|Kč|円|euros?|Euro(?! \p{Ll})|quid|dollars?)(?![\p{L}\d])`,
  ),
  pattern(String.raw`(?:${CODE}|Rs\.?|Rp|RM) ?-?${NUMBER}${ENDS}`),
  pattern(String.raw`\d\dp(?![\p{L}.])`),
];
const MONEY = moneyPatterns(NUMBER);
// "€1 200" is one amount only where spaces group thousands.
const SPACED_MONEY = moneyPatterns(`${SPACED}|${NUMBER}`);
// Japanese and Chinese have no spaces. These few characters belong to an amount.
const UNSPACED_LETTER = /(?![円十百千万萬億亿])[\u3040-\u30ff\u3400-\u9fff]/g;

/** Each character is replaced by one, so that spans hold. */
const forAmounts = text =>
  text
    .replace(UNSPACED_LETTER, TAKEN)
    .replace(/[\u0660-\u0e59０-９]+/g, asciiDigits)
    .replace(/(?<=\d)．(?=\d)/g, '.');

// Currency codes that are also words.
const NOT_A_CURRENCY = /ALL|AMD|BOB|CUP|GEL|MAD|MOP|PEN|PHP|SOS|TOP|TRY/;
const LOOKS_LIKE_A_PRICE = pattern(
  String.raw`-?\d+(?:[.,]\d{3})*[.,]\d\d${ENDS}(?! ?(?:[ap]m|[kcm]?[mgl]|mi|miles|litres|hours)\b)`,
);
const NUMBERS_SOMETHING =
  /\b(room|flat|version|v|model|chapter|section|page|platform|gate|no|at|by|python|ios|size|lens)\.? $/i;

const RATING =
  /(?<![\d.,/]|\b(?:on|by|due|until) )(?:([1-5])(?: ?\/ ?5(?![\d/])| out of 5\b)(?: stars?\b)?|([1-5]|\b(?:one|two|three|four|five))(?:[ -]?stars?\b(?! hotel| anise)| ?[*★⭐](?! ?\d)))|((?:[★⭐]\ufe0f?){2,}|★(?=☆))☆*/giu;
const RATING_WORDS = ['one', 'two', 'three', 'four', 'five'];

const BESIDE_WORDS = pattern(String.raw`-?${NUMBER}(?![\d]|[.,/:-]\d)`);

const contentOf = (line, field, text) =>
  field && readValue(field, text, line.locale).content;

export function readMoney(line) {
  const isSpaced = /\s/.test(showNumber(10000, line.locale));

  for (const [at, money] of (isSpaced ? SPACED_MONEY : MONEY).entries()) {
    for (const match of forAmounts(line.rest).matchAll(money)) {
      const text = match[0].replace(/^(\d\d)p$/, '£0.$1');
      const span = spanOf(match);
      // In "12 € 3 May", the sign belongs to the number before it.
      const isTrailingSign =
        at === 0 &&
        /^\S /.test(text) &&
        /\d $/.test(line.rest.slice(0, span.start));
      if (!isTrailingSign && !NOT_A_CURRENCY.test(text)) {
        const field = fieldFor(line, span, 'currency');
        line.offer(field, contentOf(line, field, text), span, 2.5);
        if (at === 0) {
          line.skip(span);
        }
      }
    }
  }
}

/** A number with two decimals, if there is only one and nothing else explains it. */
export function readBarePrice(line) {
  const prices = [...line.rest.matchAll(LOOKS_LIKE_A_PRICE)].filter(
    it => !NUMBERS_SOMETHING.test(line.rest.slice(0, it.index)),
  );
  const field = line.fields.find(it => it.type === 'currency');
  if (prices.length === 1) {
    line.offer(
      field,
      contentOf(line, field, prices[0][0]),
      spanOf(prices[0]),
      1,
    );
  }
}

export function readRatings(line) {
  for (const match of line.rest.matchAll(RATING)) {
    const [, outOfFive, counted = outOfFive, drawn] = match;
    const stars =
      drawn?.match(/[★⭐]/g).length ??
      (RATING_WORDS.indexOf(counted.toLowerCase()) + 1 || counted);
    const field = fieldFor(line, spanOf(match), 'rating');
    line.offer(
      field,
      contentOf(line, field, String(stars)),
      spanOf(match),
      2.5,
    );
  }
}

/** "5 km" or "serves 4". Going from the left settles "sets 3 reps 10". */
export function readNamedNumbers(line) {
  for (const match of line.rest.matchAll(BESIDE_WORDS)) {
    const {start, end} = spanOf(match);
    const [before = ''] =
      line.rest.slice(Math.max(0, start - 30), start).match(/\p{L}+ (= )?$/u) ??
      [];
    const [after = ''] = line.rest.slice(end).match(/^ ?\p{L}+/u) ?? [];
    const unit = fieldNamedIn(after, line.emptyFields('number'));
    const named = fieldNamedIn(
      before,
      ['number', 'currency', 'rating'].flatMap(line.emptyFields),
    );
    const field = named ?? unit;
    line.offer(
      field,
      contentOf(line, field, match[0]),
      {
        start: start - (named ? before.length : 0),
        end: end + (unit === field ? after.length : 0),
      },
      1.5,
    );
  }
}
