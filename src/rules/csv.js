import {formatISO} from 'date-fns/formatISO';
import Papa from 'papaparse';
import {typeOf} from './field_types';
import {liveValue} from './placing';
import {numberRepeats} from './text';

const BYTE_ORDER_MARK = '\ufeff';
const STARTS_LIKE_A_FORMULA = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;

// Papa escapes strings only, so a decimal wrapped in an object stays a number.
const asCell = cell =>
  typeof cell === 'string' ? cell : {toString: () => cell.decimal};

const csvLines = rows =>
  Papa.unparse(
    rows.map(cells => cells.map(asCell)),
    {escapeFormulae: STARTS_LIKE_A_FORMULA, newline: '\r\n'},
  ) + '\r\n';

const headersOf = field => typeOf(field).csvHeaders(field.name);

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
    return value ? typeOf(field).csvCells(value) : headersOf(field).fill('');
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
