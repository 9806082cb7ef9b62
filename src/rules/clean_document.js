// One node that the editor does not know makes it load the note as blank, so
// every document is put into its vocabulary first, keeping all of the text.
import {isStoredFileName} from './file_names';
import {isSafeLink} from './web_links';

const listOf = value => (Array.isArray(value) ? value.filter(Boolean) : []);
const isInline = node => node.type === 'hardBreak' || node.text !== undefined;
const withContent = (node, content) =>
  content.length > 0 ? {...node, content} : node;

function cleanMarks(marks) {
  const find = type => marks.find(mark => mark.type === type);
  const href = find('link')?.attrs?.href;
  return [
    isSafeLink(href) && {type: 'link', attrs: {href}},
    find('bold') && {type: 'bold'},
    find('italic') && {type: 'italic'},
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

function cleanListItem(item) {
  const content = cleanBlock(item);
  if (content[0]?.type !== 'paragraph') {
    content.unshift({type: 'paragraph'});
  }
  return {type: 'listItem', content};
}

function cleanList(list, node) {
  const content = listOf(node.content).map(cleanListItem);
  return content.length > 0 ? [{...list, content}] : [];
}

function cleanBlock(node) {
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
      return cleanList({type}, node);
    case 'orderedList': {
      const start = Number.isSafeInteger(attrs?.start) ? attrs.start : 1;
      return cleanList({type, attrs: {start}}, node);
    }
    case 'image':
      return isStoredFileName(attrs?.src)
        ? [{type, attrs: {src: attrs.src}}]
        : [];
    default: {
      const content = listOf(node.content);
      return content.some(isInline)
        ? cleanBlock({type: 'paragraph', content})
        : content.flatMap(cleanBlock);
    }
  }
}

export function cleanDocument(doc) {
  const content = listOf(doc?.content).flatMap(cleanBlock);
  return {
    type: 'doc',
    content: content.length > 0 ? content : [{type: 'paragraph'}],
  };
}

export const withCleanBody = it => ({...it, body: cleanDocument(it.body)});
