// Runs inside the editor's web view, beside tentap.
//
// It starts empty and reports nothing until `load` has given it the note, so an
// editor that failed to start can never blank one. Each change is sent as it
// happens, as only the blocks that differ. Images hold their stored name, and
// get their pixels from a style rule, which keeps those out of every message.
const BLANK =
  'data:image/svg+xml,%3Csvg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 4 3"/%3E';
const pictures = new Set();
let editor = null;
let reported = null;
let revision = null;

const post = (name, details) =>
  window.ReactNativeWebView.postMessage(
    JSON.stringify({type: 'sheaf', payload: {name, revision, ...details}}),
  );

const mapImages = (node, change) =>
  node.type === 'image'
    ? {...node, attrs: change(node.attrs)}
    : {...node, content: node.content?.map(child => mapImages(child, change))};

const toStored = node => mapImages(node, ({title}) => ({src: title}));

const toShown = node =>
  mapImages(node, ({src}) => {
    if (!pictures.has(src)) {
      pictures.add(src);
      post('needsPicture', {file_name: src});
    }
    return {src: BLANK, title: src, alt: 'Photo'};
  });

function reportChange() {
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
  post('changed', {start, end, blocks});
}

function reportCaret() {
  if (!editor.isFocused) return;
  const {top, bottom} = editor.view.coordsAtPos(editor.state.selection.head);
  const origin = editor.view.dom.getBoundingClientRect().top;
  const formats = {
    heading: editor.getAttributes('heading').level,
    link: editor.getAttributes('link').href,
  };
  for (const name of ['bold', 'italic', 'bulletList', 'orderedList']) {
    formats[name] = editor.isActive(name);
  }
  post('caretMoved', {
    caret: {top: top - origin, bottom: bottom - origin},
    formats,
  });
}

function withoutForeignImages(html) {
  const template = document.createElement('template');
  template.innerHTML = html;
  for (const image of template.content.querySelectorAll('img')) {
    if (!pictures.has(image.title)) image.remove();
  }
  return template.innerHTML;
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
      transformPastedHTML: withoutForeignImages,
      // The app scrolls the whole note to the caret.
      handleScrollToSelection: () => true,
    },
  });
  editor.on('transaction', () => {
    if (reported) {
      reportChange();
      reportCaret();
    }
  });
  editor.on('blur', () => post('blurred'));
  // While reading, a tap follows a link. While writing, it places the caret.
  // It never selects a picture, which the next key would then replace.
  editor.view.dom.addEventListener(
    'mousedown',
    event => {
      const link = !editor.isFocused && event.target.closest('a');
      const picture = event.target.closest('img[title]');
      if (link || picture) {
        event.preventDefault();
        event.stopImmediatePropagation();
      }
      if (link) post('linkTapped', {href: link.getAttribute('href')});
      if (picture) post('pictureTapped', {file_name: picture.title});
    },
    true,
  );
}

window.sheaf = {
  applyTheme(variables) {
    for (const name in variables)
      document.documentElement.style.setProperty(name, variables[name]);
  },

  load(doc, newRevision) {
    if (!editor) connect();
    const {from} = editor.state.selection;
    const wasAtEnd = from >= editor.state.doc.content.size - 1;
    reported = null;
    revision = newRevision;
    editor
      .chain()
      .setMeta('addToHistory', false)
      .setMeta('preventAutolink', true)
      .setContent(toShown(doc), {errorOnInvalidContent: true})
      .run();
    editor.commands.setTextSelection(
      wasAtEnd ? editor.state.doc.content.size : from,
    );
    reported = editor.state.doc;
    post('loaded', {height: editor.view.dom.getBoundingClientRect().height});
  },

  flush: () => post('flushed'),

  focus() {
    editor.commands.focus('end');
    editor.view.focus();
  },

  startLine() {
    const {doc} = editor.state;
    if (
      doc.lastChild.type.name !== 'paragraph' ||
      doc.lastChild.childCount > 0
    ) {
      editor.commands.insertContentAt(doc.content.size, {type: 'paragraph'});
    }
  },

  insert(blocks) {
    editor
      .chain()
      .focus()
      .insertContentAt(editor.state.selection.to, blocks.map(toShown))
      .run();
  },

  setLink(href) {
    const chain = editor.chain().focus().extendMarkRange('link');
    if (!href) chain.unsetLink();
    else if (editor.state.selection.empty && !editor.isActive('link')) {
      chain.insertContent({
        type: 'text',
        text: href,
        marks: [{type: 'link', attrs: {href}}],
      });
      chain.unsetMark('link');
    } else chain.setLink({href});
    chain.run();
  },

  async showPicture(fileName, uri) {
    const image = new Image();
    image.src = uri;
    await image.decode();
    const scale = Math.min(1, (screen.width * devicePixelRatio) / image.width);
    const canvas = document.createElement('canvas');
    canvas.width = Math.ceil(image.width * scale);
    canvas.height = Math.ceil(image.height * scale);
    canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
    canvas.toBlob(
      blob =>
        document
          .getElementById('pictures')
          .sheet.insertRule(
            'img[title="' +
              fileName +
              '"]{content:url(' +
              URL.createObjectURL(blob) +
              ')}',
          ),
      uri.startsWith('data:image/jpeg') ? 'image/jpeg' : 'image/png',
    );
  },
};

const reportError = error =>
  post('failed', {
    error: {name: error?.name, stack: error?.stack?.replace(error.message, '')},
  });
window.addEventListener('error', event => reportError(event.error));
window.addEventListener('unhandledrejection', event =>
  reportError(event.reason),
);
