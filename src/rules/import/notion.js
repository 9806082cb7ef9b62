// Notion exports a database as a CSV file, and again as a page for each row.
import {groupBy} from '../../utils/lists';
import {splitLines, tidy} from '../text';

const ID = / [a-f\d]{32}(_all)?$/;

export const hasNotionId = stem => ID.test(stem);
export const withoutNotionId = stem => stem.replace(ID, '');

/** A row's page as `cells`, in the order of `names`, and the `rest` of its Markdown. */
export function readRowPage(text, names) {
  const [heading, ...lines] = splitLines(text.trimStart());
  const cells = names.map((name, at) =>
    at === 0 ? heading.replace(/^# /, '') : '',
  );
  let read = lines.findIndex(line => line !== '');
  for (; read >= 0 && read < lines.length; read++) {
    const line = lines[read];
    const at = names.findIndex(name => line.startsWith(`${name}: `));
    if (at < 1) {
      break;
    }
    cells[at] = line.slice(names[at].length + 2);
  }
  return {cells, rest: lines.slice(read).join('\n')};
}

// A title such as "@Yesterday" is written differently in the two.
const PAIRINGS = [
  cells => cells,
  cells => cells.slice(1),
  cells => cells.slice(0, 1),
];

/** Each row with its `page`, followed by the pages that have no row. */
export function pairPages(rows, pages) {
  const paired = rows.map(cells => ({cells}));
  let unpaired = pages;
  for (const part of PAIRINGS) {
    const keyOf = ({cells}) => part(cells).map(tidy).join('\n');
    const byKey = groupBy(unpaired, keyOf);
    paired.forEach(row => (row.page ??= byKey.get(keyOf(row))?.shift()));
    unpaired = [...byKey.values()].flat();
  }
  return [...paired, ...unpaired.map(page => ({cells: page.cells, page}))];
}
