// Runs inside the editor's web view, beside tentap.
//
// It starts empty and reports nothing until `load` has given it the note, so an
// editor that failed to start can never blank one. Each change is sent as it
// happens, as only the blocks that differ. The app keeps the history for Undo.
import './known_warning';
import {offsetAt, positionAt} from '../rules/writing/offsets';
import drawMatches from './matches';
import {post, shown} from './messages';
import pasteProps from './paste';
import {showPicture, toShown, toStored} from './pictures';

const SHORTCUTS = new Map([
  ['- ', chain => chain.toggleBulletList()],
  ['1. ', chain => chain.toggleOrderedList()],
  ['# ', chain => chain.setHeading({level: 2})],
]);
const HISTORY_INPUTS = {historyUndo: 'undo', historyRedo: 'redo'};

let editor = null;
let reported = null;

function reportChange(is_step) {
  const before = reported;
  const after = editor.state.doc;
  if (before === after) return;
  reported = after;
  let start = 0;
  let end = before.childCount;
  let newEnd = after.childCount;
  while (
    start < end &&
    start < newEnd &&
    before.child(start) === after.child(start)
  )
    start++;
  while (
    start < end &&
    start < newEnd &&
    before.child(end - 1) === after.child(newEnd - 1)
  ) {
    end--;
    newEnd--;
  }
  const blocks = [];
  for (let at = start; at < newEnd; at++)
    blocks.push(toStored(after.child(at).toJSON()));
  post('changed', {start, end, blocks, is_step});
}

function reportCaret() {
  if (!editor.isFocused) return;
  const {top, bottom} = editor.view.coordsAtPos(editor.state.selection.head);
  const origin = editor.view.dom.getBoundingClientRect().top;
  const formats = {
    heading: editor.getAttributes('heading').level,
    link: editor.getAttributes('link').href,
  };
  for (const name of [
    'bold',
    'italic',
    'strike',
    'bulletList',
    'orderedList',
  ]) {
    formats[name] = editor.isActive(name);
  }
  post('caretMoved', {
    caret: {top: top - origin, bottom: bottom - origin},
    formats,
  });
}

/** The characters are typed first, so that Undo turns the formatting back into them. */
function formatShortcut(view, from, to, text) {
  const place = view.state.doc.resolve(from);
  const isPlainLine =
    place.depth === 1 && place.parent.type.name === 'paragraph';
  const format =
    isPlainLine &&
    place.parentOffset < 3 &&
    SHORTCUTS.get(
      place.parent.textBetween(0, place.parentOffset, '', '\n') + text,
    );
  if (!format) {
    return false;
  }
  view.dispatch(view.state.tr.insertText(text, from, to));
  format(
    editor
      .chain()
      .setMeta('uiEvent', 'format')
      .deleteRange({from: place.start(), to: from + text.length}),
  ).run();
  return true;
}

function forwardHistory(event, name) {
  if (name) {
    event.preventDefault();
    post(name);
  }
  return !!name;
}

// On a busy phone, a cut can come before the editor has heard of the selection.
// The browser would then do the cutting, and leave pictures off the clipboard.
for (const type of ['cut', 'copy']) {
  document.addEventListener(
    type,
    () => document.dispatchEvent(new Event('selectionchange')),
    true,
  );
}

// While reading, a tap follows a link. While writing, it places the caret.
// It never selects a picture, which the next keystroke would then replace.
function onMouseDown(event) {
  const link = !editor.isFocused && event.target.closest('a');
  const picture = event.target.closest('img[title]');
  if (link || picture) {
    event.preventDefault();
    event.stopImmediatePropagation();
  }
  if (link) {
    post('linkTapped', {href: link.getAttribute('href')});
  } else if (picture) {
    post('pictureTapped', {
      index: [...editor.view.dom.querySelectorAll('img[title]')].indexOf(
        picture,
      ),
    });
  }
}

function connect() {
  editor = document.querySelector('.ProseMirror').editor;
  editor.setOptions({
    editorProps: {
      attributes: {
        role: 'textbox',
        'aria-label': 'Note text',
        'aria-multiline': 'true',
      },
      ...pasteProps(),
      handleTextInput: formatShortcut,
      handleKeyDown: (view, event) =>
        (event.ctrlKey || event.metaKey) &&
        forwardHistory(
          event,
          {z: event.shiftKey ? 'redo' : 'undo', y: 'redo'}[
            event.key.toLowerCase()
          ],
        ),
      handleDOMEvents: {
        beforeinput: (view, event) =>
          forwardHistory(event, HISTORY_INPUTS[event.inputType]),
      },
      // The app scrolls the whole note to the caret.
      handleScrollToSelection: () => true,
    },
  });
  // At each keystroke, tentap's listeners work out a toolbar state that Sheaf never reads.
  ['transaction', 'update', 'selectionUpdate'].forEach(name =>
    editor.off(name),
  );
  editor.on('transaction', ({transaction}) => {
    if (reported) {
      reportChange(!!transaction.getMeta('uiEvent'));
      reportCaret();
    }
  });
  editor.on('blur', () => post('blurred'));
  editor.view.dom.addEventListener('mousedown', onMouseDown, true);
}

function select({start, end}) {
  const [from, to] = [start, end].map(offset =>
    positionAt(editor.state.doc, offset),
  );
  const {doc, selection} = editor.state;
  // The nearest place that can hold the caret.
  const near = position =>
    [-1, 1]
      .map(way =>
        selection.constructor.findFrom(doc.resolve(position), way, true),
      )
      .find(Boolean)?.to;
  if (near(from)) {
    editor.commands.setTextSelection({from: near(from), to: near(to)});
  }
}

window.sheaf = {
  applyTheme(variables) {
    Object.entries(variables).forEach(entry =>
      document.documentElement.style.setProperty(...entry),
    );
  },

  load(doc, revision, selection) {
    if (!editor) {
      connect();
    }
    const {from, to} = editor.state.selection;
    const [start, end] = [from, to].map(position =>
      offsetAt(editor.state.doc, position),
    );
    const own = reported ? {start, end} : {start: Infinity, end: Infinity};
    reported = null;
    shown.revision = revision;
    editor
      .chain()
      .setMeta('preventAutolink', true)
      .setContent(toShown(doc), {errorOnInvalidContent: true})
      .run();
    select(selection ?? own);
    reported = editor.state.doc;
    post('loaded', {height: editor.view.dom.getBoundingClientRect().height});
    reportCaret();
  },

  flush: () => post('flushed'),

  focus(selection) {
    if (selection) {
      select(selection);
    }
    editor.view.focus();
  },

  insert(blocks) {
    editor
      .chain()
      .focus()
      .insertContentAt(editor.state.selection.to, blocks.map(toShown))
      .run();
  },

  setLink(href) {
    const {empty, $from, from, to} = editor.state.selection;
    const chain = editor.chain().focus().setMeta('uiEvent', 'format');
    // With the whole link left selected, the next keystroke would replace its words.
    if (!href) {
      chain.extendMarkRange('link').unsetLink().setTextSelection({from, to});
    } else if (empty && !editor.isActive('link')) {
      const gap = /\S$/.test($from.nodeBefore?.text ?? '')
        ? [{type: 'text', text: ' '}]
        : [];
      chain.insertContent([
        ...gap,
        {type: 'text', text: href, marks: [{type: 'link', attrs: {href}}]},
      ]);
    } else {
      chain
        .extendMarkRange('link')
        .setLink({href})
        .setTextSelection({from, to});
    }
    chain.run();
  },

  showMatches: matches =>
    post('matchShown', {place: drawMatches(editor, matches)}),

  showPicture,
};
