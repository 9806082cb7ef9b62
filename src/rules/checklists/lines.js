// A checklist is a flat list of lines. The deeper lines that follow a line are
// its children, and make it a nested checklist.
import {newId} from '../../utils/ids';
import {memoised} from '../../utils/memo';
import {parseItem, sumAmounts} from '../ingredients';
import {purchaseKey, readPurchase} from '../purchases';

export const MAX_DEPTH = 2;

export const newChecklist = (title = '') => ({
  id: newId(),
  title,
  merges: false,
  hides_ticked: false,
  sources: [],
  lines: [],
});

export const withText = (line, text) => ({...line, text, ...parseItem(text)});

export const newLine = (text, details) => ({
  id: newId(),
  depth: 0,
  checked: false,
  folded: false,
  linked_note_id: null,
  source_note_id: null,
  ...withText(details, text),
});

export const hasChildren = (lines, index) =>
  lines[index + 1]?.depth > lines[index].depth;

/** The index just past a line and everything nested under it. */
export function branchEnd(lines, index) {
  let end = index + 1;
  while (lines[end]?.depth > lines[index].depth) {
    end += 1;
  }
  return end;
}

export const isWellNested = lines =>
  lines.every(
    ({depth}, index) =>
      depth <= Math.min(MAX_DEPTH, (lines[index - 1]?.depth ?? -1) + 1),
  );

/** Read from the text, once for each state of a line. */
export const purchaseOf = memoised(line => readPurchase(line.text));

export const mergeKeyOf = memoised(line =>
  line.linked_note_id ? null : purchaseKey(purchaseOf(line)),
);

/** Whether lines of one merge key now add up to more than they did. */
export const amountRose = (before, after) =>
  sumAmounts(after.map(purchaseOf)).quantity >
  sumAmounts(before.map(purchaseOf)).quantity;
