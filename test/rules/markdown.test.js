import fc from 'fast-check';
import {writingToMarkdown} from '../../src/rules/markdown/writing';
import {cleanDocument} from '../../src/rules/writing/clean';
import {documentFromText} from '../../src/rules/writing/document';
import {markdownTokens} from '../support/markup';

const PIECES = [
  ...'ab1 *_`~|#+-=<>[]()!&\\.:"',
  '  ',
  '\t',
  '注意：',
  '1.',
  '1)',
  '---',
  '&amp;',
  '__init__',
  '😀',
  'http://a.org/*x*',
];
const text = fc
  .array(fc.constantFrom(...PIECES), {minLength: 1, maxLength: 4})
  .map(it => it.join(''));
const marks = fc.subarray([
  {type: 'link', attrs: {href: 'https://a.org/*b*_(c)&copy;'}},
  {type: 'bold'},
  {type: 'italic'},
  {type: 'strike'},
]);
const node = (type, rest) => fc.record({type: fc.constant(type), ...rest});
const some = (item, minLength = 0) => fc.array(item, {minLength, maxLength: 3});
const run = fc.oneof(node('text', {text}), node('text', {text, marks}));

const {block} = fc.letrec(tie => ({
  items: some(node('listItem', {content: some(tie('block'))}), 1),
  block: fc.oneof(
    {maxDepth: 3},
    {
      weight: 4,
      arbitrary: node('paragraph', {
        content: some(fc.oneof(run, run, node('hardBreak'))),
      }),
    },
    node('heading', {
      attrs: fc.record({level: fc.integer({min: 1, max: 3})}),
      content: some(run),
    }),
    node('bulletList', {content: tie('items')}),
    node('orderedList', {
      attrs: fc.record({start: fc.constantFrom(1, 9, 1984)}),
      content: tie('items'),
    }),
  ),
}));

const spelled = (characters, types) =>
  [...characters].map(it => it + [...types].sort()).join('');

function withoutLastBlanks(lines) {
  return lines.at(-1) === '' ? withoutLastBlanks(lines.slice(0, -1)) : lines;
}

/** Each line with its marks, between entries for where lists and items begin and end. */
function linesOfDocument({type, attrs, content = []}) {
  const inline = content
    .map(it =>
      it.text
        ? spelled(
            it.text,
            (it.marks ?? []).map(mark => mark.attrs?.href ?? mark.type),
          )
        : '\n',
    )
    .join('');
  if (type === 'paragraph' || type === 'heading') {
    return type === 'heading'
      ? [`h${attrs.level} ${inline}`]
      : inline.split('\n');
  }
  const inside = content.flatMap(linesOfDocument);
  return type === 'doc'
    ? inside
    : [`begin ${attrs?.start ?? ''}`, ...inside, 'end'];
}

function textOfTokens(tokens) {
  const active = new Map();
  const MARKS = {strong: 'bold', em: 'italic', s: 'strike'};
  return tokens
    .map(token => {
      const tag = token.tag || token.content.replace(/[</>]/g, '');
      if (token.type === 'text' || token.type.endsWith('break')) {
        return (
          {hardbreak: '\n', softbreak: 'joined'}[token.type] ??
          spelled(token.content, [...active.values()])
        );
      }
      active.delete(tag) ||
        active.set(tag, token.attrGet('href') ?? MARKS[tag]);
      return '';
    })
    .join('');
}

const linesOfMarkdown = markdown =>
  markdownTokens(markdown).flatMap((token, at, all) => {
    if (token.type !== 'inline') {
      const start = token.tag === 'ol' ? (token.attrGet('start') ?? 1) : '';
      return /^(p|h\d)$/.test(token.tag)
        ? []
        : ({1: `begin ${start}`, '-1': 'end'}[token.nesting] ?? token.type);
    }
    const hasText = index =>
      all[index - 1]?.type === 'paragraph_open' &&
      all[index].content !== '&nbsp;';
    const words = textOfTokens(token.children);
    if (all[at - 1].tag !== 'p') {
      return `${all[at - 1].tag} ${words}`;
    }
    return hasText(at)
      ? [...(hasText(at - 3) ? [''] : []), ...words.split('\n')]
      : '';
  });

test('any document reads back the same through a CommonMark parser', () =>
  fc.assert(
    fc.property(fc.array(block, {maxLength: 5}), content => {
      const doc = cleanDocument({content});
      expect(linesOfMarkdown(writingToMarkdown(doc))).toEqual(
        withoutLastBlanks(linesOfDocument(doc)),
      );
    }),
    {numRuns: 1500},
  ));

test('lines stay lines, and a gap stays a gap', () =>
  expect(writingToMarkdown(documentFromText('a\nb\n\nc'))).toBe('a  \nb\n\nc'));
