// A document as a Markdown syntax tree, for the library that escapes and lays it out.
import {toMarkdown} from 'mdast-util-to-markdown';
import {runsOf} from '../../utils/lists';
import {cleanDocument} from '../writing/clean';
import {plainText} from '../writing/document';
import {joinRuns} from '../writing/from_html';

const MARKS = {
  bold: ['**', 'strong'],
  italic: ['*', 'em'],
  strike: ['~~', 's'],
};
const WORD_AT_EACH_END = /^[\p{L}\p{N}](.*[\p{L}\p{N}])?$/u;
const NO_SPACE_AT_EITHER_END = /^\S(.*\S)?$/;

const markup = value => ({type: 'markup', value});
// Escaping is slow, and most text needs none.
export const NEEDS_NO_ESCAPE =
  /^(?!\d+\.( |$))[\p{L}\d]([\p{L}\d ,.'’/]*[\p{L}\d.])?$/u;

export const literal = value =>
  NEEDS_NO_ESCAPE.test(value) ? markup(value) : {type: 'text', value};
export const inParagraph = children => ({type: 'paragraph', children});

const BLANK_LINE = inParagraph([markup('&nbsp;')]);

const LINE_BREAK = '  \n';

const byLibrary = children =>
  toMarkdown(
    {type: 'root', children},
    {
      bullet: '-',
      listItemIndent: 'one',
      resourceLink: true,
      handlers: {break: () => LINE_BREAK, markup: node => node.value},
      // These mean something to the common extensions: struck-out text and tables.
      unsafe: ['~', '|'].map(character => ({
        character,
        inConstruct: 'phrasing',
      })),
    },
  ).replace(/\n$/, '');

const isWrittenOut = ({type, children}) =>
  type === 'paragraph' &&
  children.every(it => it.type === 'markup' || it.type === 'break');

/** The library is slow to start, and has nothing to add to paragraphs that need no escape. */
export const serialise = nodes =>
  nodes.every(isWrittenOut)
    ? nodes
        .map(({children}) =>
          children.map(it => it.value ?? LINE_BREAK).join(''),
        )
        .join('\n\n')
    : byLibrary(nodes);

/** Markdown's own signs count only at the edge of a word. Elsewhere HTML's are sure. */
function delimiters(type, run, before, after) {
  const [sign, tag] = MARKS[type];
  const text = run.map(plainText).join('');
  const isPlain = (node, edge) =>
    !node?.text || (!node.marks?.length && edge.test(node.text));
  const standsApart =
    isPlain(before, / $/) &&
    (WORD_AT_EACH_END.test(text)
      ? isPlain(after, /^[ .,;:!?)]/)
      : isPlain(after, /^ /));
  const isSimple =
    run.every(node => node.marks.length === 1) &&
    NO_SPACE_AT_EITHER_END.test(text);
  return standsApart && isSimple ? [sign, sign] : [`<${tag}>`, `</${tag}>`];
}

// The library leaves these bare, though they can start emphasis.
const UNDERSCORES_BY_EMOJI = /((?<=[\udc00-\udfff])_+|_+(?=[\ud800-\udbff]))/;

const asEntities = text =>
  markup(text.replace(/./g, it => `&#${it.charCodeAt(0)};`));

/** A space that ends a line would be read as part of the break after it. */
function textBefore(next, text) {
  const ending = next && !next.text && /[ \t]$/.test(text) ? text.at(-1) : '';
  return [
    ...text.slice(0, text.length - ending.length).split(UNDERSCORES_BY_EMOJI),
    ending,
  ]
    .map((part, at) => (at % 2 ? asEntities(part) : literal(part)))
    .filter(it => it.value);
}

function phrasing(nodes, lineBreak) {
  const runs = runsOf(nodes, node => JSON.stringify(node.marks?.[0]));
  return runs.flatMap((run, index) => {
    const [mark] = run[0].marks ?? [];
    if (!mark) {
      return run.flatMap((node, at) =>
        node.text ? textBefore(run[at + 1], node.text) : lineBreak,
      );
    }
    const children = phrasing(
      run.map(node => ({...node, marks: node.marks.slice(1)})),
    );
    if (mark.type === 'link') {
      return {type: 'link', url: mark.attrs.href, children};
    }
    const [open, close] = delimiters(
      mark.type,
      run,
      runs[index - 1]?.at(-1),
      runs[index + 1]?.[0],
    );
    return [markup(open), ...children, markup(close)];
  });
}

/** A paragraph for each line of one. */
function linesOfParagraph(block) {
  const lines = [[]];
  for (const node of block.content ?? []) {
    node.text ? lines.at(-1).push(node) : lines.push([]);
  }
  return lines.map(content => ({
    type: content.length > 0 ? 'line' : 'blank',
    content,
  }));
}

function otherBlock(node, imageFor) {
  if (node.type === 'heading') {
    return {
      type: 'heading',
      depth: node.attrs.level,
      children: phrasing(node.content ?? [], markup('<br>')),
    };
  }
  if (node.type === 'image') {
    return inParagraph([imageFor(node.attrs.src)]);
  }
  const children = node.content.map(item => {
    const inside = blocks(item.content, imageFor);
    const isTight = inside
      .slice(1)
      .every(it => it.type === 'list' && [1, undefined].includes(it.start));
    return {type: 'listItem', spread: !isTight, children: inside};
  });
  return {
    type: 'list',
    ordered: node.type === 'orderedList',
    start: node.attrs?.start,
    spread: false,
    children,
  };
}

/** Lines that follow each other share a paragraph, and a blank line parts two. */
function blocks(nodes, imageFor) {
  const lines = nodes.flatMap(node =>
    node.type === 'paragraph' ? linesOfParagraph(node) : node,
  );
  const runs = runsOf(lines, node => node.type);
  return runs.flatMap((run, index) => {
    if (run[0].type === 'line') {
      return inParagraph(
        phrasing(run.flatMap(it => [{}, ...it.content]).slice(1), {
          type: 'break',
        }),
      );
    }
    if (run[0].type === 'blank') {
      const partsLines = [-1, 1].every(
        side => runs[index + side]?.[0].type === 'line',
      );
      return partsLines && run.length === 1 ? [] : run.map(() => BLANK_LINE);
    }
    return run.map(node => otherBlock(node, imageFor));
  });
}

export function writingToMarkdown(doc, imageFor) {
  const tree = blocks(joinRuns(cleanDocument(doc)).content, imageFor);
  return serialise(
    tree.slice(0, tree.findLastIndex(it => it !== BLANK_LINE) + 1),
  );
}
