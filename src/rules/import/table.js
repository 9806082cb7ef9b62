import Papa from 'papaparse';
import {groupBy} from '../../utils/lists';
import {checkLimit, limitOf} from '../limits';
import {Refusal} from '../refusal';
import {isBlank, numberRepeats, tidy} from '../text';
import {plainCell, readDate} from './cells';

const SEPARATORS = ['\t', ';', ',', '|'];
const ROWS_EXAMINED = 60;

const parse = (text, delimiter, preview) =>
  Papa.parse(text, {delimiter, preview, skipEmptyLines: 'greedy'});
const filledIn = row => row.filter(cell => !isBlank(cell));

/** The separator that gives most rows one width. Papa's own guess is thrown by title rows. */
function measure(text) {
  const [best] = SEPARATORS.map(separator => {
    const {data} = parse(text.slice(0, 200000), separator, ROWS_EXAMINED);
    const alike = Math.max(
      0,
      ...[
        ...groupBy(
          data.filter(row => row.length > 1),
          row => row.length,
        ).values(),
      ].map(it => it.length),
    );
    return {separator, alike, share: alike / data.length || 0};
  }).sort((a, b) => b.share - a.share);
  return best;
}

/** For a file whose name does not say. */
export function looksLikeTable(text) {
  const {separator, alike, share} = measure(text);
  const isProse =
    /^(---|# |[-*] |\|)/.test(text) || (separator === ',' && !/,\S/.test(text));
  return !isProse && alike >= 2 && share >= 0.75;
}

const isData = cell =>
  !!readDate(cell.trim()) ||
  /^[-+(]?\p{Sc}? ?\d[\d.,' ]*\)? ?\p{Sc}?$/u.test(cell.trim());
const isYear = cell => /^(19|20)\d\d$/.test(cell);

/** A cell such as `"Weird Al" Yankovic` is not a quoted one. Tabs and bars are seldom quoted. */
const withStrayQuotesEscaped = (text, separator) =>
  /[\t|]/.test(separator)
    ? text.replace(
        /(?<=^|[\t|])"[^"\t|\n]+" *[^"\s|][^\t|\n]*/gm,
        cell => `"${cell.replaceAll('"', '""')}"`,
      )
    : text;

/** `{names, rows, outer_rows, separator}` */
export function readTable(source) {
  const text = source
    .replace(/\r\n?/g, '\n')
    .replace(/^(sep=.|```\w*)\n|\n```\s*$/gi, '');
  const {separator} = measure(text);
  const {data, errors} = parse(
    withStrayQuotesEscaped(text, separator),
    separator,
    limitOf('import_notes') + ROWS_EXAMINED,
  );
  const unclosed = errors.find(it => it.type === 'Quotes');
  if (unclosed) {
    throw new Refusal(
      `A quotation mark in row ${unclosed.row + 1} is never closed.`,
    );
  }
  checkLimit('import_notes', data.length - 1);
  const width = data.reduce((most, row) => Math.max(most, row.length), 0);
  checkLimit('import_columns', width);

  const fills = data.slice(0, ROWS_EXAMINED).map(row => filledIn(row).length);
  const start = fills.findIndex(count => count > 0.6 * Math.max(...fills));
  const [first = [], second = []] = data.slice(start, start + 2);
  const hasHeader = !first.some(
    (cell, at) => isData(cell) && (!isYear(cell) || isYear(second[at])),
  );
  const numbered = numberRepeats();
  const last = filledIn(data.at(-1) ?? []);
  const hasTotal =
    /^((grand |sub)?totals?|summe?|gesamt):?$/i.test(last[0]?.trim()) &&
    last.length < filledIn(first).length;
  const end = data.length - Number(hasTotal);
  return {
    separator,
    names: Array.from({length: width}, (_, at) =>
      numbered(
        (hasHeader && tidy(plainCell(first[at] ?? ''))) || `Column ${at + 1}`,
      ),
    ),
    rows: data.slice(start + Number(hasHeader), end),
    outer_rows: [...data.slice(0, Math.max(0, start)), ...data.slice(end)].map(
      row => tidy(row.join(' ')),
    ),
  };
}
