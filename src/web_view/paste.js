import {isStoredFileName} from '../rules/file_names';
import {documentFromText, plainText} from '../rules/writing/document';
import createDocumentBuilder from '../rules/writing/from_html';
import {toShown} from './pictures';

function feed(builder, node) {
  for (const child of node.childNodes) {
    if (child.nodeType === Node.TEXT_NODE) {
      builder.text(child.data);
    } else if (child.nodeType === Node.ELEMENT_NODE) {
      builder.open(
        child.localName,
        Object.fromEntries(
          [...child.attributes].map(it => [it.name, it.value]),
        ),
      );
      feed(builder, child);
      builder.close();
    }
  }
}

/** HTML drops the spaces around a line, but a part of a line needs them. */
function withEdgeSpaces(doc, text) {
  const [line] = doc.content;
  const copied = text.replace(/^\s*\n\s*|\s*\n\s*$/g, '');
  const space = edge =>
    edge.test(copied) && !edge.test(plainText(doc))
      ? [{type: 'text', text: ' '}]
      : [];
  return doc.content.length === 1 && line.type === 'paragraph' && line.content
    ? {
        ...doc,
        content: [
          {...line, content: [...space(/^ /), ...line.content, ...space(/ $/)]},
        ],
      }
    : doc;
}

function documentFromHtml(html) {
  const template = Object.assign(document.createElement('template'), {
    innerHTML: html,
  });
  const builder = createDocumentBuilder(
    ({title}) => isStoredFileName(title) && title,
  );
  // The editor's own copies mean every space and blank line that they hold.
  const isOwn = template.content.querySelector('[data-pm-slice]');
  if (isOwn) {
    template.content
      .querySelectorAll('p:empty')
      .forEach(it => (it.innerHTML = '<br>'));
  }
  builder.open('span', {style: isOwn ? 'white-space: pre' : ''});
  feed(builder, template.content);
  return isOwn
    ? builder.finish()
    : withEdgeSpaces(builder.finish(), template.content.textContent);
}

/** Editor props that read a paste or a drop with Sheaf's own rules. */
export default function pasteProps() {
  let pasted = null;
  const read = convert => content => {
    pasted = convert(content);
    // ProseMirror need not parse what `transformPasted` replaces.
    return '.';
  };
  return {
    transformPastedHTML: read(documentFromHtml),
    transformPastedText: read(documentFromText),
    transformPasted(slice, view) {
      if (!pasted) {
        return slice;
      }
      const {content} = view.state.schema.nodeFromJSON(toShown(pasted));
      // Words copied from a heading join a line that has text.
      const joinsLine =
        content.childCount === 1 &&
        view.state.selection.$from.parent.content.size > 0;
      const opening = node =>
        Number(joinsLine ? node.isTextblock : node.type.name === 'paragraph');
      pasted = null;
      return new slice.constructor(
        content,
        opening(content.firstChild),
        opening(content.lastChild),
      );
    },
    clipboardTextSerializer: ({content}) =>
      content.textBetween(0, content.size, '\n', leaf =>
        leaf.isInline ? '\n' : '',
      ),
  };
}
