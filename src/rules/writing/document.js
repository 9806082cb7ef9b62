// The writing of a note is a ProseMirror document, held as plain JSON.
import {isSame} from '../../utils/compare';
import {spliced, sum} from '../../utils/lists';
import {memoised} from '../../utils/memo';
import {addressesIn} from '../addresses';
import {characterCount, splitLines} from '../text';

const TEXT_BLOCKS = ['paragraph', 'heading'];

function linkedRuns(text) {
  const runs = [];
  let done = 0;
  for (const {start, end, href} of addressesIn(text)) {
    runs.push(
      {type: 'text', text: text.slice(done, start)},
      {
        type: 'text',
        text: text.slice(start, end),
        marks: [{type: 'link', attrs: {href}}],
      },
    );
    done = end;
  }
  return [...runs, {type: 'text', text: text.slice(done)}].filter(
    run => run.text,
  );
}

/** Addresses in the text become links. */
export const paragraph = text =>
  text ? {type: 'paragraph', content: linkedRuns(text)} : {type: 'paragraph'};

const isUnlinkedText = node =>
  !!node.text && !node.marks?.some(mark => mark.type === 'link');

const hasUnlinkedAddress = node =>
  isUnlinkedText(node)
    ? addressesIn(node.text).length > 0
    : !!node.content?.some(hasUnlinkedAddress);

function withAddressesLinked(node) {
  if (isUnlinkedText(node)) {
    return linkedRuns(node.text).map(run =>
      node.marks ? {...run, marks: [...(run.marks ?? []), ...node.marks]} : run,
    );
  }
  return node.content
    ? {...node, content: node.content.flatMap(withAddressesLinked)}
    : node;
}

/** Links the addresses in typed blocks, unless a link was taken off one in those `replaced`. */
export const linkTypedAddresses = (blocks, replaced) =>
  replaced.some(hasUnlinkedAddress) ? blocks : blocks.map(withAddressesLinked);

export const documentFromText = text => ({
  type: 'doc',
  content: splitLines(text).map(paragraph),
});

export const EMPTY_DOCUMENT = documentFromText('');

// A keystroke replaces one block, so the others are read only once.
const blockText = memoised(block => plainText(block));
const blockLength = memoised(block => characterCount(blockText(block)));

/** The text of a document or of any node in it, one line to a block. */
export function plainText(node) {
  if (!node.content) {
    return node.type === 'hardBreak' ? '\n' : (node.text ?? '');
  }
  return node.content
    .map(node.type === 'doc' ? blockText : plainText)
    .join(TEXT_BLOCKS.includes(node.type) ? '' : '\n');
}

/** The `index` of the top-level block that holds a text offset, and where it `starts`. */
export function blockAt({content}, offset) {
  let [index, starts] = [0, 0];
  while (
    index < content.length - 1 &&
    starts + blockText(content[index]).length < offset
  ) {
    starts += blockText(content[index++]).length + 1;
  }
  return {index, starts};
}

/** Whether its plain text says all that there is. */
export const isUnformatted = ({content}) =>
  content.every(
    block =>
      block.type === 'paragraph' &&
      (block.content ?? []).every(
        it => it.text && (!it.marks || isSame([it], linkedRuns(it.text))),
      ),
  );

export const writingLength = ({content}) =>
  sum(content.map(blockLength)) + content.length - 1;

/** The stored file names of the images in a document. */
export const imagesIn = node =>
  node.type === 'image'
    ? [node.attrs.src]
    : (node.content ?? [])
        .filter(it => !TEXT_BLOCKS.includes(it.type))
        .flatMap(imagesIn);

export const replaceBlocks = (doc, start, end, blocks) => ({
  ...doc,
  content: spliced(doc.content, start, end, blocks),
});

/** Adds blocks at the end, in place of an empty last line. */
export function appendBlocks(doc, blocks) {
  const end = doc.content.length;
  const last = doc.content.at(-1);
  const isEmptyLine = last.type === 'paragraph' && !last.content;
  return replaceBlocks(doc, isEmptyLine ? end - 1 : end, end, blocks);
}

export const appendText = (doc, text) =>
  appendBlocks(doc, documentFromText(text).content);

/** As many of the first blocks as hold about this many characters. */
export function openingBlocks({content}, characters) {
  const SHORTEST_LINE = 30;
  let used = 0;
  const end = content.findIndex(
    block => (used += Math.max(blockLength(block), SHORTEST_LINE)) > characters,
  );
  return end < 0 ? content : content.slice(0, end + 1);
}
