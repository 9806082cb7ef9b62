// A note as it would be typed into a message.
import {layOut, textOf} from './checklists/rows';
import {showValue} from './field_types';
import {liveValues} from './placing';
import {isBlank, tidy} from './text';
import {plainText} from './writing/document';

function blockLines(node) {
  if (!node.type.endsWith('List')) {
    return node.type === 'image' ? [] : [plainText(node)];
  }
  return node.content.flatMap((item, index) => {
    const marker =
      node.type === 'orderedList' ? `${node.attrs.start + index}.` : '•';
    return item.content
      .flatMap(blockLines)
      .map((line, at) => `${at === 0 ? marker : ' '} ${line}`);
  });
}

const checklistLines = block => [
  ...(isBlank(block.title) ? [] : [block.title]),
  ...layOut(block)
    .rows.filter(row => row.total > 0)
    .map(
      row =>
        `${'  '.repeat(row.line.depth)}${row.checked ? '☑' : '☐'} ${textOf(row)}`,
    ),
];

export function noteToText(note, fields, locale) {
  const values = [
    ...liveValues(note.values, fields),
    ...note.values.filter(it => it.retained),
  ];
  const heading = [
    tidy(note.title),
    ...values.map(it => `${it.name}: ${showValue(it, locale)}`),
  ];
  return [
    heading.filter(Boolean),
    note.body.content.flatMap(blockLines),
    ...note.checklists.map(checklistLines),
  ]
    .map(lines => lines.join('\n').trimEnd())
    .filter(Boolean)
    .join('\n\n');
}
