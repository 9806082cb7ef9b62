// What an ingredient line asks the shopper to buy. It keeps what `parseItem` leaves
// to the cook but the shop needs: a second amount, "tinned", "minced".
import {unique} from '../utils/lists';
import {fold} from './folding';
import {mergeKey, parseItem, sumAmounts} from './ingredients';
import {MEASURES} from './ingredients/units';
import {
  KINDS,
  PREPARATIONS,
  PROCESSES,
  REMARK_OPENERS,
  words,
} from './ingredients/words';
import {tidy} from './text';

const NUMBER_WORD =
  'one|two|three|four|five|six|seven|eight|nine|ten|twelve|half';
const FIGURE = new RegExp(
  String.raw`\p{N}+(?:(?:[.,/⁄]| ?[-–] ?| to | (?=\d\/|\p{No}))\p{N}+)*|\b(?:${NUMBER_WORD})\b`,
  'giu',
);
const FURTHER_AMOUNT = new RegExp(
  String.raw`[,;( ]+(?:plus|and|\+|&) ?(?:an extra |an additional |a further |another |extra )?(?=\p{N}|(?:about|${NUMBER_WORD}) )`,
  'iu',
);
const CLOSING_PERCENTAGE = / \(?(\d+ ?%(?: fat)?)\)?$/i;
const SIZE =
  /(\d[\d.,]*[ -]?(?:fl oz|\p{L}+))\.?\)? (?:tin|can|jar|pack|bag|bottle|carton|tub|box)|\((\d[\d.,]* ?\p{L}+) each\)/iu;
const PACKS = words('can jar pack bag bottle carton tub box');

const TINNED = /\b(tinned|canned|tins?|cans?)\b/;
const AMOUNT_IN_TINS = /\d ?(g|ml|oz)? (tin|can)s?\b/;
const PULSES = /bean|chickpea|lentil/i;
const DRINK = /\b(beer|cider|coke|cola|lager|soda|tonic)\b/i;

const SOLD_SO = words(
  'candied condensed cooked crystallised desiccated evaporated flaked powdered roasted',
);
/** Cuts that the shop makes, for the foods that are sold so. */
const CUTS = [
  [
    /\b(beef|chicken|ham|lamb|meat|mutton|pork|steak|turkey|veal|venison)\b/i,
    words('cubed diced minced'),
  ],
  [/\b(almonds?|bread|ham)\b/i, words('sliced slivered')],
];
const CUT_BEFORE_NAME =
  /\b(chopped|crushed|diced)(?= tomatoes)|\bcrushed(?= chill?i)/;
const CUTS_IN_TINS = words('chopped crushed diced peeled sliced');
const SOLE_ASIDE = /[,(] ?([a-z]+)(?: only)?(?=[,)]|$)/g;
const PARTS = words('leaves pods seeds stalks sticks');
const ALTERNATIVE = /\b(for|such as|like|if|with|plus)\b.*/;

const countFigures = text => text.match(FIGURE)?.length ?? 0;

/** The item's name, with the words from its line that say which product is meant. */
function productName(line, item) {
  const text = line.toLowerCase().replace(ALTERNATIVE, '');
  const asides = [...text.matchAll(SOLE_ASIDE)].map(match => match[1]);
  // Further on, a word that is not an aside by itself is the cook's: "washed and dried".
  const before = text.slice(
    0,
    Math.max(0, text.indexOf(item.name.toLowerCase().split(' ').at(-1))),
  );
  const said = [before, ...asides].join(' ');
  const isInTins =
    TINNED.test(said) ||
    AMOUNT_IN_TINS.test(text) ||
    (PULSES.test(item.name) &&
      text.includes('drained') &&
      !/soak|dried/.test(text));
  const isTinned =
    isInTins && !DRINK.test(item.name) && !/\b(tin|can)s?\b/i.test(item.name);
  const name = isTinned
    ? item.name.replace(/\b(tinned|canned) /i, '')
    : item.name;
  const isNew = word => !name.toLowerCase().includes(word);
  const saysWhich = word =>
    SOLD_SO.has(word) ||
    (KINDS.has(word) && !/^(whole|ground)$/.test(word)) ||
    (isTinned && CUTS_IN_TINS.has(word)) ||
    CUTS.some(([food, cuts]) => food.test(name) && cuts.has(word)) ||
    (MEASURES.has(item.unit) && word === text.match(CUT_BEFORE_NAME)?.[0]) ||
    (asides.includes(word) &&
      /..ed$/.test(word) &&
      !PREPARATIONS.has(word) &&
      !PROCESSES.has(word) &&
      !REMARK_OPENERS.has(word));
  return tidy(
    [
      isTinned ? 'tinned' : '',
      ...unique(said.match(/[a-z-]+/g)).filter(
        word => saysWhich(word) && isNew(word) && !/tinned|canned/.test(word),
      ),
      name,
      ...asides.filter(word => PARTS.has(word) && isNew(word)),
    ].join(' '),
  );
}

/** "2 x 400 g tins" is 800 g, so that it adds to "400 g tin". */
function amountInPacks(text, {quantity, unit}) {
  const [, before, size = before] =
    (PACKS.has(unit) && quantity && text.match(SIZE)) || [];
  const each = size && parseItem(`${size} of it`);
  return (
    MEASURES.has(each?.unit) && {
      quantity: quantity * each.quantity,
      unit: each.unit,
    }
  );
}

function readPart(part) {
  const [, percentage] = part.match(CLOSING_PERCENTAGE) ?? [];
  const text = part.replace(CLOSING_PERCENTAGE, '');
  const item = parseItem(text);
  const packs = amountInPacks(text, item);
  const name = productName(text, item);
  return {
    ...item,
    ...packs,
    name: percentage ? `${percentage} ${name}` : name,
    has_more:
      countFigures(text) - countFigures(name) >
        Number(item.quantity !== null) + Number(!!packs) ||
      /\bplus\b/i.test(text),
  };
}

export const purchaseKey = purchase =>
  mergeKey({...purchase, name: fold(purchase.name)});

/** `{quantity, unit, name}`. It `has_more` if the line gives an amount that is not in there. */
export function readPurchase(line) {
  const text = tidy(line);
  const asWritten = {quantity: null, unit: null, name: text, has_more: true};
  if (/\d \w+ each .* and /i.test(text)) {
    return asWritten;
  }
  const [first, ...further] = text.split(FURTHER_AMOUNT);
  const main = readPart(first);
  if (further.length === 0) {
    return main;
  }
  const others = further.map(part =>
    readPart(
      part.replace(/\)$/, '').replace(/ (more|extra)\b|,? (for|to) \D*$/gi, ''),
    ),
  );
  const isMoreOfIt = it =>
    it.quantity !== null &&
    purchaseKey({...it, name: it.name || main.name}) === purchaseKey(main);
  const whole = readPart(text);
  if (countFigures(whole.name) > 0 && !others.every(isMoreOfIt)) {
    return asWritten;
  }
  return main.name && others.every(isMoreOfIt)
    ? {
        ...main,
        ...sumAmounts([main, ...others]),
        has_more: [main, ...others].some(it => it.has_more),
      }
    : {...whole, has_more: true};
}
