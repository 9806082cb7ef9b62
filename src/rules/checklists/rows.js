// Rows are what a checklist shows. They are computed from its lines, so no
// total is ever stored.
import {sum} from '../../utils/lists';
import {formatAmount, sumAmounts} from '../ingredients';
import {isBlank} from '../text';
import {hasChildren, mergeKeyOf} from './lines';

/**
 * Gives `{rows, total, ticked}`. A row has its first `line`, all the `parts`
 * merged into it, and the `total` and `ticked` count of the leaves it covers.
 * It `is_typed` if it is one line of the user's own, and so can be edited in place.
 * The line being typed in stays apart, so it cannot vanish under the cursor.
 */
export function layOut({lines, merges}, typingId = null) {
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

/** A row's words, as `[name, amount]`. A single line reads as it was typed. */
export function wordsOf({parts}) {
  const [first] = parts;
  if (parts.length === 1) {
    const amount = formatAmount(first);
    return amount && first.text.endsWith(` ${amount}`)
      ? [first.text.slice(0, -amount.length - 1), amount]
      : [first.text, ''];
  }
  // "1 egg" and "2 eggs" read best under the name of the larger.
  const largest = parts.reduce((a, b) => (b.quantity > a.quantity ? b : a));
  return [(first.unit ? first : largest).name, formatAmount(sumAmounts(parts))];
}

export const textOf = row => wordsOf(row).filter(Boolean).join(' ');

export const MANUAL = 'manual';

/** "Pancakes, Focaccia, manual", or nothing for a line that stands alone. */
export function sourceLabel({parts}, sources) {
  if (parts.length === 1 && !parts[0].source_note_id) {
    return '';
  }
  return [...sources, {note_id: null, title: MANUAL}]
    .filter(source =>
      parts.some(part => part.source_note_id === source.note_id),
    )
    .map(source => source.title)
    .join(', ');
}
