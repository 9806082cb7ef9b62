import {readLine} from './ingredients/lines';
import {nameKey} from './ingredients/names';
import {tokenise} from './ingredients/tokens';
import {baseOf, unitLabel} from './ingredients/units';

// Past either limit a line is prose or a table, and is not searched for an amount.
const LONGEST_ITEM = 500;
const MOST_NUMERALS = 20;
const DECIMALS = 3;
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u2060]/g;
const BULLET = /^(?:[-–—*] |[•·▢☐] ?|\d\d?[.)] )/;

const round = quantity => Number(quantity.toFixed(DECIMALS));

function tidy(line) {
  return String(line ?? '')
    .replace(INVISIBLE, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(BULLET, '');
}

// "200g/7oz butter, softened" gives {quantity: 200, unit: 'g', name: 'butter'}.
// "pinch of salt" has a unit but no quantity, and counts as having no amount.
export function parseItem(line) {
  const text = tidy(line);
  const tokens = tokenise(text.slice(0, LONGEST_ITEM));
  const numerals = tokens.filter(token => token.is_numeral);
  if (text.length > LONGEST_ITEM || numerals.length > MOST_NUMERALS) {
    return {quantity: null, unit: null, name: text};
  }
  return readLine(tokens);
}

// Equal for two parsed lines exactly when they merge.
export function mergeKey({quantity, unit, name}) {
  const product = nameKey(name);
  const measure = quantity === null ? 'none' : (baseOf(unit).unit ?? 'count');
  return product ? `${measure}:${product}` : null;
}

// Totals parsed lines that share a merge key.
export function sumAmounts(items) {
  const measured = items.filter(item => item.quantity !== null);
  if (measured.length === 0) {
    return {quantity: null, unit: null};
  }
  const total = measured
    .map(item => item.quantity * baseOf(item.unit).factor)
    .sort((a, b) => a - b) // Floating-point addition depends on the order.
    .reduce((sum, quantity) => sum + quantity);
  return {quantity: round(total), unit: baseOf(measured[0].unit).unit};
}

export function formatAmount({quantity, unit}) {
  if (quantity === null) {
    return '';
  }
  const shown = round(quantity);
  return unit ? `${shown} ${unitLabel(unit, shown)}` : `${shown}`;
}
