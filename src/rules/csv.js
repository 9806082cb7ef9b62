import {formatISO} from 'date-fns/formatISO';
import Papa from 'papaparse';
import {typeOf} from './field_types';
import {liveValue} from './placing';
import {numberRepeats} from './text';

const BYTE_ORDER_MARK = '\ufeff';
const STARTS_LIKE_A_FORMULA = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;

// Papa's own escaping of formulas would turn negative numbers into text too.
const asCell = cell =>
  cell.decimal ?? cell.replace(STARTS_LIKE_A_FORMULA, "'$&");

const csvLines = rows =>
  `${Papa.unparse(rows.map(cells => cells.map(asCell)))}\r\n`;

const headersOf = field => typeOf(field).cellNames(field.name);

export function csvHeader(fields) {
  const names = [
    'Title',
    ...fields.flatMap(headersOf),
    'Retained fields',
    'Tags',
    'Updated',
  ];
  return BYTE_ORDER_MARK + csvLines([names.map(numberRepeats())]);
}

const cellsOf = (row, fields) => [
  row.label,
  ...fields.flatMap(field => {
    const value = liveValue(row.values, field);
    return value ? typeOf(field).cells(value) : headersOf(field).fill('');
  }),
  row.values
    .filter(value => value.retained)
    .map(value => `${value.name}: ${typeOf(value).exported(value)}`)
    .join('\n'),
  row.tags.join(', '),
  formatISO(row.updated_at),
];

export const csvRows = (rows, fields) =>
  csvLines(rows.map(row => cellsOf(row, fields)));
