// Builds a document from HTML. What the writing cannot hold keeps its words.
import {splitLines, tidy} from '../text';
import {MAX_LIST_DEPTH, cleanDocument} from './clean';
import {plainText} from './document';
import {marksOf, scripted, styleInside} from './html_marks';

const tags = names => new Set(names.split(' '));
const BLOCKS = tags(
  'address article aside blockquote caption center dd details div dl dt fieldset figcaption figure footer form h1 h2 h3 h4 h5 h6 header hr legend li main nav ol p pre section summary table tr ul',
);
const UNSEEN = tags('head script style template title');
const SET_APART = tags('button label option rt select textarea');
const LISTS = {ul: 'bulletList', ol: 'orderedList'};
const CELL_SEPARATOR = ' | ';
// Emails are laid out in tables, so a cell with this much text is given lines.
const LONG_ROW = 200;

/**
 * Gives `open(tag, attributes)`, `text(characters)` and `close()`, to call for each
 * part of the HTML in order, and `finish()`. `imageFor(attributes)` gives the stored
 * file that an image shows, if it is one of Sheaf's.
 */
export default function createDocumentBuilder(imageFor) {
  const root = {tag: '', style: {}, blocks: [], depth: 0};
  const stack = [root];
  let line = null;
  let gap = '';

  function ensureLine() {
    const {blocks, level} = stack.at(-1);
    if (!line) {
      line = level
        ? {type: 'heading', attrs: {level}, content: []}
        : {type: 'paragraph', content: []};
      blocks.push(line);
    }
    return line;
  }

  function endLine() {
    [line, gap] = [null, ''];
  }

  function breakLine({keepsBlank} = {}) {
    if (stack.at(-1).is_in_cell && plainText(line ?? {}).length < LONG_ROW) {
      gap ||= ' ';
      return;
    }
    if (keepsBlank) {
      ensureLine();
    }
    endLine();
  }

  function write(text) {
    const {style} = stack.at(-1);
    const {content} = ensureLine();
    const marks = marksOf(style);
    if (gap && content.length > 0) {
      const shared =
        JSON.stringify(content.at(-1).marks) === JSON.stringify(marks);
      content.push({type: 'text', text: gap, marks: shared ? marks : []});
    } else if (gap.trim()) {
      content.push({type: 'text', text: gap.trimStart()});
    }
    gap = '';
    content.push({
      type: 'text',
      text: style.script ? scripted(text, style.script) : text,
      marks,
    });
  }

  function writeApart(text) {
    gap ||= ' ';
    write(text);
    gap = ' ';
  }

  const OPENERS = {
    br: () => breakLine({keepsBlank: true}),
    img(element, attributes) {
      const src = imageFor(attributes);
      if (src) {
        endLine();
        element.blocks.push({type: 'image', attrs: {src}});
      } else if (attributes.alt?.trim()) {
        writeApart(tidy(attributes.alt));
      }
    },
    input(element, {type, checked, value}) {
      if (type === 'checkbox') {
        writeApart(checked === undefined ? '[ ]' : '[x]');
      } else if (value && !['hidden', 'password', 'radio'].includes(type)) {
        writeApart(tidy(value));
      }
    },
    li(element) {
      if (element.list) {
        endLine();
        element.blocks = [];
        element.list.content.push({type: 'listItem', content: element.blocks});
      }
    },
    tr(element) {
      endLine();
      Object.assign(element, {row: {cells: 0}, is_in_cell: false});
    },
    td(element) {
      element.is_in_cell = true;
      if (element.row?.cells) {
        gap = gap.trimEnd() + CELL_SEPARATOR;
      }
      (element.row ??= stack.at(-2).row = {cells: 0}).cells += 1;
    },
  };

  function openList(element, parent, {start}) {
    endLine();
    if (element.depth < MAX_LIST_DEPTH) {
      // A list straight inside another belongs to the item before it.
      const home =
        (LISTS[parent.tag] && parent.list.content.at(-1)?.content) ||
        parent.blocks;
      element.list = {
        type: LISTS[element.tag],
        attrs: {start: Number(start ?? 1)},
        content: [],
      };
      element.depth += 1;
      home.push(element.list);
    }
  }

  return {
    open(tag, attributes) {
      const parent = stack.at(-1);
      if (BLOCKS.has(tag)) {
        breakLine();
      }
      const element = {
        ...parent,
        tag,
        style: styleInside(parent.style, tag, attributes),
        level: Number(tag.match(/^h([1-6])$/)?.[1] ?? parent.level),
        is_unseen: parent.is_unseen || UNSEEN.has(tag),
      };
      stack.push(element);
      gap ||= SET_APART.has(tag) ? ' ' : '';
      if (LISTS[tag]) {
        openList(element, parent, attributes);
      } else if (!element.is_unseen) {
        OPENERS[tag === 'th' ? 'td' : tag]?.(element, attributes);
      }
    },

    text(characters) {
      const {style, is_unseen} = stack.at(-1);
      if (is_unseen) {
        return;
      }
      if (style.keeps_spaces) {
        splitLines(characters).forEach((text, index) => {
          if (index > 0) {
            breakLine({keepsBlank: true});
          }
          if (text) {
            write(text);
          }
        });
        return;
      }
      const [, before, text, after] = characters
        .replace(/[ \t\r\n\f]+/g, ' ')
        .match(/^( ?)([^]*?)( ?)$/);
      gap ||= before;
      if (text) {
        write(text);
        gap = after;
      }
    },

    close() {
      const {tag} = stack.pop();
      if (['tr', 'li', 'ul', 'ol'].includes(tag)) {
        endLine();
      } else if (BLOCKS.has(tag)) {
        breakLine();
      }
      gap ||= SET_APART.has(tag) ? ' ' : '';
    },

    finish: () => joinRuns(cleanDocument({content: root.blocks})),
  };
}

/** Joins neighbouring text of one style. A lone no-break space stands for a blank line. */
export function joinRuns(node) {
  const content = [];
  for (const child of (node.content ?? []).map(joinRuns)) {
    const last = content.at(-1);
    if (
      child.text &&
      last?.text &&
      JSON.stringify(last.marks) === JSON.stringify(child.marks)
    ) {
      content[content.length - 1] = {...last, text: last.text + child.text};
    } else {
      content.push(child);
    }
  }
  if (content.length === 1 && content[0].text === '\u00a0') {
    return {type: node.type, ...(node.attrs && {attrs: node.attrs})};
  }
  return content.length > 0 ? {...node, content} : node;
}
