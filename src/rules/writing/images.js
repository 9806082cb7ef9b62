import {
  EMPTY_DOCUMENT,
  appendBlocks,
  paragraph,
  replaceBlocks,
} from './document';

const image = src => ({type: 'image', attrs: {src}});

/** Images, and a line after them on which to go on writing. */
export const imageBlocks = fileNames => [
  ...fileNames.map(image),
  paragraph(''),
];

export const appendImages = (doc, fileNames) =>
  appendBlocks(doc, imageBlocks(fileNames));

/** Each image as `{src, path}`, where `path` is the child indexes that lead to it. */
const placesOfImages = (node, path = []) =>
  node.type === 'image'
    ? [{src: node.attrs.src, path, node}]
    : (node.content ?? []).flatMap((child, at) =>
        placesOfImages(child, [...path, at]),
      );

function withoutNode(node, [at, ...deeper]) {
  const rest = deeper.length > 0 ? [withoutNode(node.content[at], deeper)] : [];
  return replaceBlocks(node, at, at + 1, rest);
}

/** Removes a document's nth image, and no other copy of it. */
export function withoutImage(doc, index) {
  const rest = withoutNode(doc, placesOfImages(doc)[index].path);
  return rest.content.length > 0 ? rest : EMPTY_DOCUMENT;
}

/** The images that an edit took out. */
export function removedImages(before, after) {
  const [earlier, later] = [before, after].map(doc => placesOfImages(doc));
  const notIn = others => place => !others.some(it => it.node === place.node);
  const rewritten = later.filter(notIn(earlier)).map(it => it.src);
  return earlier
    .filter(notIn(later))
    .filter(
      ({src}) =>
        !rewritten.includes(src) ||
        !rewritten.splice(rewritten.indexOf(src), 1),
    );
}

/** If the list item that held it has gone, the node goes after that list. */
function withNode(parent, [at, itemAt, ...deeper], node) {
  const list = parent.content[at];
  const item = list?.content?.[itemAt];
  if (item?.type === 'listItem') {
    const items = replaceBlocks(list, itemAt, itemAt + 1, [
      withNode(item, deeper, node),
    ]);
    return replaceBlocks(parent, at, at + 1, [items]);
  }
  const index = at + Number(itemAt !== undefined);
  return replaceBlocks(parent, index, index, [node]);
}

export const withImagesBack = (doc, removed) =>
  removed.reduce((sofar, {node, path}) => withNode(sofar, path, node), doc);
