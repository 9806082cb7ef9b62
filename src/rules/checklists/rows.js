// Rows are what a checklist shows. They are computed from its lines, so no
// total is ever stored.
import {sum} from '../../utils/lists';
import {formatAmount, sumAmounts} from '../ingredients';
import {isBlank} from '../text';
import {dotted} from '../words';
import {hasChildren, mergeKeyOf, purchaseOf} from './lines';

/**
 * Gives `{rows, total, ticked}`. A row has its first `line`, all the `parts`
 * merged into it, and the `total` and `ticked` count of the leaves it covers.
 * It `is_typed` if it is one line of the user's own, and so can be edited in place.
 * The line being typed in stays apart, so it cannot vanish under the cursor.
 */
export function layOut(
  {lines, merges, sources, hides_ticked},
  typingId = null,
) {
  const top = {total: 0, ticked: 0};
  const path = [];
  const rows = [];
  lines.forEach((line, index) => {
    const parent = path[line.depth - 1] ?? top;
    const isGroup = hasChildren(lines, index);
    const key = merges && !isGroup && line.id !== typingId && mergeKeyOf(line);
    const twin = key && parent.merged?.get(key);
    if (twin) {
      twin.parts.push(line);
      twin.is_typed = false;
      return;
    }
    const row = {
      id: line.id,
      line,
      parts: [line],
      parent,
      merges,
      sources,
      is_group: isGroup,
      is_typed: !line.linked_note_id && !line.source_note_id,
      is_hidden: !!(parent.is_hidden || parent.line?.folded),
      checked: false,
      total: 0,
      ticked: 0,
    };
    if (key) {
      (parent.merged ??= new Map()).set(key, row);
    }
    path[line.depth] = row;
    rows.push(row);
  });
  // Children follow their parent, so going backwards counts them first.
  for (let index = rows.length - 1; index >= 0; index--) {
    const row = rows[index];
    if (row.total === 0) {
      row.checked = row.parts.every(part => part.checked);
      row.total = isBlank(row.line.text) ? 0 : 1;
      row.ticked = row.checked ? row.total : 0;
    } else {
      row.checked = row.ticked === row.total;
    }
    row.is_hidden ||= !!hides_ticked && row.checked && row.id !== typingId;
    row.parent.total += row.total;
    row.parent.ticked += row.ticked;
  }
  return {rows, total: top.total, ticked: top.ticked};
}

export const rowWith = (rows, lineId) =>
  rows.find(row => row.parts.some(part => part.id === lineId));

export function progressOf(checklists) {
  const layouts = checklists.map(block => layOut(block));
  return {
    total: sum(layouts.map(layout => layout.total)),
    ticked: sum(layouts.map(layout => layout.ticked)),
  };
}

const scaleOf = (line, sources) =>
  sources.find(it => it.note_id === line.source_note_id)?.scale ?? 1;

function scaledPurchase(line, sources) {
  const purchase = purchaseOf(line);
  return {
    ...purchase,
    quantity: purchase.quantity && purchase.quantity * scaleOf(line, sources),
  };
}

const readsAsTyped = ({line, parts, merges, sources, is_group}) =>
  parts.length === 1 &&
  (is_group ||
    !!line.linked_note_id ||
    (!merges && scaleOf(line, sources) === 1) ||
    (purchaseOf(line).quantity === null &&
      (!purchaseOf(line).has_more || scaleOf(line, sources) === 1)));

/** A row's words, as `[name, amount]`. A line that merges with nothing keeps its unit. */
export function wordsOf(row) {
  if (readsAsTyped(row)) {
    return [row.line.text, ''];
  }
  const parts = row.parts.map(line => scaledPurchase(line, row.sources));
  const [first] = parts;
  // "1 egg" and "2 eggs" read best under the name of the larger.
  const largest = parts.reduce((a, b) => (b.quantity > a.quantity ? b : a));
  return [
    (first.unit ? first : largest).name,
    formatAmount(parts.length > 1 ? sumAmounts(parts) : first),
  ];
}

/** The lines with an amount that the row's total leaves out, to be shown under it. */
export const linesBeyondTotal = row =>
  (readsAsTyped(row) ? [] : row.parts)
    .filter(line => purchaseOf(line).has_more)
    .map(line =>
      dotted(line.text, showScale({scale: scaleOf(line, row.sources)})),
    );

/** "for 6", "×2", or nothing. */
export function showScale({scale = 1, servings}) {
  const rounded = number => Number(number.toFixed(2));
  return servings
    ? `for ${rounded(servings * scale)}`
    : scale === 1
      ? ''
      : `×${rounded(scale)}`;
}

export const textOf = row =>
  [...wordsOf(row), ...linesBeyondTotal(row).map(text => `(${text})`)]
    .filter(Boolean)
    .join(' ');

export const MANUAL = 'manual';

/** "Pancakes, Focaccia, manual", or nothing for a line that is not among a recipe's. */
export function sourceLabel({parts, line, is_group}, sources) {
  const isApart =
    is_group || line.linked_note_id || (line.depth > 0 && !line.source_note_id);
  if (parts.length === 1 && (sources.length === 0 || isApart)) {
    return '';
  }
  return [...sources, {note_id: null, title: MANUAL}]
    .filter(source =>
      parts.some(part => part.source_note_id === source.note_id),
    )
    .map(source => source.title)
    .join(', ');
}
