// The writing of a note is a ProseMirror document, held as plain JSON.
import {spliced, sum} from '../utils/lists';
import {characterCount, splitLines} from './text';

const TEXT_BLOCKS = ['paragraph', 'heading'];

const paragraph = text =>
  text
    ? {type: 'paragraph', content: [{type: 'text', text}]}
    : {type: 'paragraph'};

const image = src => ({type: 'image', attrs: {src}});

export const documentFromText = text => ({
  type: 'doc',
  content: splitLines(text).map(paragraph),
});

export const EMPTY_DOCUMENT = documentFromText('');

/** The text of a document or of any node in it, one line to a block. */
export function plainText(node) {
  if (!node.content) {
    return node.type === 'hardBreak' ? '\n' : (node.text ?? '');
  }
  return node.content
    .map(plainText)
    .join(TEXT_BLOCKS.includes(node.type) ? '' : '\n');
}

// A keystroke replaces one block, so the others are counted only once.
const blockLengths = new WeakMap();

function blockLength(block) {
  if (!blockLengths.has(block)) {
    blockLengths.set(block, characterCount(plainText(block)));
  }
  return blockLengths.get(block);
}

export const writingLength = ({content}) =>
  sum(content.map(blockLength)) + content.length - 1;

/** The stored file names of the images in a document. */
export const imagesIn = node =>
  node.type === 'image'
    ? [node.attrs.src]
    : (node.content ?? []).flatMap(imagesIn);

export const replaceBlocks = (doc, start, end, blocks) => ({
  ...doc,
  content: spliced(doc.content, start, end, blocks),
});

/** Adds blocks at the end, in place of an empty last line. */
function appendBlocks(doc, blocks) {
  const end = doc.content.length;
  const last = doc.content.at(-1);
  const isEmptyLine = last.type === 'paragraph' && !last.content;
  return replaceBlocks(doc, isEmptyLine ? end - 1 : end, end, blocks);
}

export const appendText = (doc, text) =>
  appendBlocks(doc, documentFromText(text).content);

/** Adds text as if it were typed at the very end. */
export function continueWriting(doc, text) {
  const end = doc.content.length;
  const last = doc.content.at(-1);
  const [first, ...rest] = documentFromText(text).content;
  if (last.type !== 'paragraph' || !last.content) {
    return appendBlocks(doc, [first, ...rest]);
  }
  const joined = {
    ...last,
    content: [...last.content, ...(first.content ?? [])],
  };
  return replaceBlocks(doc, end - 1, end, [joined, ...rest]);
}

/** As many of the first blocks as hold about this many characters. */
export function openingBlocks({content}, characters) {
  const SHORTEST_LINE = 30;
  let used = 0;
  const end = content.findIndex(
    block => (used += Math.max(blockLength(block), SHORTEST_LINE)) > characters,
  );
  return end < 0 ? content : content.slice(0, end + 1);
}

/** Images, and a line after them on which to go on writing. */
export const imageBlocks = fileNames => [
  ...fileNames.map(image),
  paragraph(''),
];

export const withoutImage = (node, fileName) =>
  node.content
    ? {
        ...node,
        content: node.content
          .filter(child => child.attrs?.src !== fileName)
          .map(child => withoutImage(child, fileName)),
      }
    : node;

/** The images that an edit took out, each with the block that it was `at`. */
export function removedImages(before, after) {
  const untouched = new Set(after.content);
  return before.content
    .flatMap((block, at) =>
      untouched.has(block) ? [] : imagesIn(block).map(src => ({src, at})),
    )
    .filter(({src}) => !imagesIn(after).includes(src));
}

export const withImagesBack = (doc, removed) =>
  removed
    .filter(({src}) => !imagesIn(doc).includes(src))
    .reduce(
      (sofar, {src, at}) => replaceBlocks(sofar, at, at, [image(src)]),
      doc,
    );

export const appendImages = (doc, fileNames) =>
  appendBlocks(doc, imageBlocks(fileNames));
