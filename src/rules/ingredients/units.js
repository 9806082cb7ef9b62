import {unitsOfMeasure} from 'parse-ingredient';
import pluralize from 'pluralize';
import {startsSetName} from './set_names';
import {words} from './words';

// The library's cup is 236.6 ml; ours is 240.
const BASES = new Map([
  ['kg', {unit: 'g', factor: 1000}],
  ['l', {unit: 'ml', factor: 1000}],
  ['tsp', {unit: 'ml', factor: 5}],
  ['tbsp', {unit: 'ml', factor: 15}],
  ['cup', {unit: 'ml', factor: 240}],
]);

const SYMBOLS = words('mg g kg oz lb ml cl dl l tsp tbsp mm cm m').add('fl oz');
export const LENGTHS = words('mm cm m inch foot yard');
export const MEASURES = new Set([
  ...SYMBOLS,
  ...LENGTHS,
  ...words('cup pint quart gallon dessertspoon'),
]);
export const ROUGH_UNITS = words(`
  dash dollop drizzle drop glug handful knob pinch splash sprig squeeze
`);
const PORTIONS = words(`
  ball bar block bottle bulb cube envelope glass jar leaf loaf pot punnet rasher
  rib roll sachet scoop sheet slice stalk strip tub tube wedge
`);

// Spellings that the library lacks, or counts as units of their own.
const MORE_SPELLINGS = {
  g: 'gr gm gms grm gramme grammes gramm г гр 克',
  kg: 'kgs kilo kilos kilogramme kilogrammes кг 公斤',
  ml: 'mls millilitre millilitres мл 毫升',
  cl: 'cl centilitre centilitres centiliter centiliters',
  dl: 'decilitre decilitres',
  l: 'litre litres lt ltr ltrs л 升',
  tsp: 'tsps teaspoonfuls',
  tbsp: 'tbsps tbs tbl tbls tblsp tablespoonfuls',
  dessertspoon: 'dessertspoon dessertspoons dsp',
  mm: 'millimetre millimetres',
  cm: 'centimetre centimetres',
  m: 'metre metres',
  inch: '" ”',
  can: 'tin tins',
  pack: 'packet packets package packages pk pkt pkts pkg pkgs',
  piece: 'шт',
};

// The food that each of these follows when it is a unit: "2 garlic cloves",
// but not "2 whole cloves" or "2 light bulbs".
const FOODS_BY_UNIT = new Map(
  Object.entries({
    bulb: words('garlic fennel'),
    clove: words('garlic'),
    head: words('garlic broccoli cauliflower lettuce'),
    rasher: words('bacon pancetta'),
    rib: words('celery'),
    sheet: words('gelatine gelatin filo phyllo pastry lasagne nori'),
    slice: words('bacon bread ham prosciutto lemon lime orange'),
    sprig: words(`
      basil chervil cilantro coriander dill marjoram mint oregano parsley
      rosemary sage tarragon thyme
    `),
    stalk: words('celery lemongrass rhubarb'),
    stick: words('celery lemongrass rhubarb cinnamon'),
  }),
);

const spelledAs = (unit, spellings) => [...spellings].map(it => [it, unit]);

const UNITS_BY_SPELLING = new Map([
  ...Object.entries(unitsOfMeasure)
    .filter(([id, {type}]) => type !== 'other' && id !== 'dozen')
    .flatMap(([id, {short, plural, alternates}]) =>
      spelledAs(SYMBOLS.has(short) ? short : id, [
        id,
        short,
        plural,
        ...alternates,
      ]),
    ),
  ...[...ROUGH_UNITS, ...PORTIONS].flatMap(unit =>
    spelledAs(unit, [unit, pluralize.plural(unit)]),
  ),
  ...Object.entries(MORE_SPELLINGS).flatMap(([unit, spellings]) =>
    spelledAs(unit, words(spellings)),
  ),
]);

// The exact letters come first, since T is a tablespoon and t a teaspoon.
const unitSpelled = text =>
  UNITS_BY_SPELLING.get(text) ?? UNITS_BY_SPELLING.get(text?.toLowerCase());

const afterAbbreviation = tokens =>
  tokens.slice(tokens[1]?.text === '.' ? 2 : 1);

export function readUnit(tokens) {
  const rest = afterAbbreviation(tokens);
  const pair = unitSpelled(`${tokens[0]?.text} ${rest[0]?.text}`);
  if (pair) {
    return {unit: pair, rest: afterAbbreviation(rest)};
  }
  const unit = unitSpelled(tokens[0]?.text);
  return unit && !startsSetName(tokens) ? {unit, rest} : null;
}

export function unitEndingName(name) {
  const unit = unitSpelled(name.at(-1)?.text);
  return FOODS_BY_UNIT.get(unit)?.has(name.at(-2)?.lower) ? unit : null;
}

export const baseOf = unit => BASES.get(unit) ?? {unit, factor: 1};

export const unitLabel = (unit, quantity) =>
  SYMBOLS.has(unit) || (quantity > 0 && quantity <= 1)
    ? unit
    : pluralize.plural(unit);
