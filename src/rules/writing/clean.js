// One node that the editor does not know makes it load the note as blank, so
// every document is put into its vocabulary first, keeping all of the text.
import {isStoredFileName} from '../file_names';
import {isSafeLink} from '../web_links';

export const MAX_LIST_DEPTH = 8;

const listOf = value => (Array.isArray(value) ? value.filter(Boolean) : []);
const isInline = node => node.type === 'hardBreak' || node.text !== undefined;
const withContent = (node, content) =>
  content.length > 0 ? {...node, content} : node;

function cleanMarks(marks) {
  const find = type => marks.find(mark => mark.type === type);
  const href = find('link')?.attrs?.href;
  return [
    isSafeLink(href) && {type: 'link', attrs: {href}},
    ...['bold', 'italic', 'strike'].map(type => find(type) && {type}),
  ].filter(Boolean);
}

function cleanInline(node) {
  if (node.type === 'hardBreak') {
    return [{type: 'hardBreak'}];
  }
  if (typeof node.text !== 'string' || node.text === '') {
    return listOf(node.content).flatMap(cleanInline);
  }
  const text = {type: 'text', text: node.text};
  const marks = node.marks ? cleanMarks(listOf(node.marks)) : [];
  return [marks.length > 0 ? {...text, marks} : text];
}

function cleanListItem(item, depth) {
  const content = cleanBlock(item, depth);
  if (content[0]?.type !== 'paragraph') {
    content.unshift({type: 'paragraph'});
  }
  return {type: 'listItem', content};
}

/** Past the deepest level, items go on as lines of the item that holds them. */
function cleanList(list, node, depth) {
  if (depth >= MAX_LIST_DEPTH) {
    return listOf(node.content).flatMap(item => cleanBlock(item, depth));
  }
  const content = listOf(node.content).map(item =>
    cleanListItem(item, depth + 1),
  );
  return content.length > 0 ? [{...list, content}] : [];
}

function cleanBlock(node, depth) {
  const {type, attrs} = node;
  if (type === 'paragraph' || isInline(node)) {
    return [withContent({type: 'paragraph'}, cleanInline(node))];
  }
  switch (type) {
    case 'heading': {
      const level = [1, 2, 3, 4, 5, 6].includes(attrs?.level) ? attrs.level : 2;
      return [withContent({type, attrs: {level}}, cleanInline(node))];
    }
    case 'bulletList':
      return cleanList({type}, node, depth);
    case 'orderedList': {
      const start = Number.isSafeInteger(attrs?.start) ? attrs.start : 1;
      return cleanList({type, attrs: {start}}, node, depth);
    }
    case 'image':
      return isStoredFileName(attrs?.src)
        ? [{type, attrs: {src: attrs.src}}]
        : [];
    default: {
      const content = listOf(node.content);
      return content.some(isInline)
        ? cleanBlock({type: 'paragraph', content})
        : content.flatMap(child => cleanBlock(child, depth));
    }
  }
}

export function cleanDocument(doc) {
  const content = listOf(doc?.content).flatMap(block => cleanBlock(block, 0));
  return {
    type: 'doc',
    content: content.length > 0 ? content : [{type: 'paragraph'}],
  };
}

export const withCleanBody = it => ({...it, body: cleanDocument(it.body)});
