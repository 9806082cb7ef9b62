import {observable, runInAction} from 'mobx';
import {Keyboard, Platform} from 'react-native';
import {imageBlocks, replaceBlocks} from '../../rules/document';
import {isSame} from '../../utils/compare';
import {noop} from '../../utils/tasks';
import offerPicture from './offer_picture';

const DOCUMENT_MESSAGES = ['loaded', 'changed', 'caretMoved'];
const KEYBOARD_RISE_MS = 300;
const FLUSH_TIMEOUT_MS = 1000;

/** The app's side of the conversation with the editor's web view. */
export default function createEditorController(note, startsFocused) {
  const set = changes => runInAction(() => Object.assign(editor, changes));
  const call = (name, ...args) =>
    editor.webView.bridge.injectJS(
      `sheaf.${name}(...${JSON.stringify(args)}); true;`,
    );
  let waiting = [];
  let hasStarted = false;
  let onFlushed = noop;

  function takeFocus() {
    call('focus');
    // This also gives the web view itself the focus, which Android needs.
    editor.webView.bridge.focus(null);
  }

  const focusIfWanted = () =>
    editor.wants_focus && editor.is_ready && takeFocus();

  const listeners = {
    loaded({height}) {
      set({is_ready: true, height});
      focusIfWanted();
      waiting.forEach(run => run());
      waiting = [];
    },
    changed: ({start, end, blocks}) =>
      note.setWriting(replaceBlocks(note.body, start, end, blocks)),
    caretMoved({caret, formats}) {
      set({
        caret,
        wants_focus: false,
        ...(!isSame(formats, editor.formats) && {formats}),
      });
    },
    failed: ({error}) => note.services.log.record('The editor', error),
    flushed: () => onFlushed(),
    blurred: () => set({caret: null}),
    pictureTapped: ({file_name}) => offerPicture(note, file_name),
    linkTapped: ({href}) => note.openLink(href),
    needsPicture: ({file_name}) =>
      note
        .readPicture(file_name)
        .then(
          uri => call('showPicture', file_name, uri),
          note.services.log.recorder('Reading a picture'),
        ),
  };

  const editor = observable(
    {
      /** Set by the component that draws the web view: `{bridge, variables}`. */
      webView: {},
      /** Rises when the web view has died, so that a new one is made. */
      generation: 0,
      is_ready: false,
      wants_focus: startsFocused,
      height: 0,
      caret: null,
      formats: {},

      applyTheme: () =>
        hasStarted && call('applyTheme', editor.webView.variables),

      load: () => hasStarted && call('load', note.body, note.writing_revision),

      /** iOS starts the web view twice, so this is not only a first step. */
      started() {
        hasStarted = true;
        editor.applyTheme();
        editor.load();
      },

      died() {
        hasStarted = false;
        set({is_ready: false, caret: null, generation: editor.generation + 1});
      },

      resized: height => editor.is_ready && set({height}),

      /** A message about writing that has since been replaced is out of date. */
      onMessage: message =>
        (message.revision === note.writing_revision ||
          !DOCUMENT_MESSAGES.includes(message.name)) &&
        listeners[message.name](message),

      /** A web view cannot raise Android's keyboard, so the keystroke catcher goes first. */
      focus() {
        if (
          editor.is_ready &&
          (Platform.OS !== 'android' || Keyboard.isVisible())
        ) {
          takeFocus();
        } else {
          set({wants_focus: true});
          setTimeout(focusIfWanted, KEYBOARD_RISE_MS);
        }
      },

      stopWantingFocus: () => set({wants_focus: false}),

      whenReady(run) {
        if (editor.is_ready) {
          run();
        } else {
          waiting.push(run);
          editor.focus();
        }
      },

      /** With the cursor elsewhere, a format starts a new line and alters no old one. */
      command(name, ...args) {
        const startsLine = !editor.caret && !editor.wants_focus;
        editor.whenReady(() => {
          if (startsLine) {
            call('startLine');
            takeFocus();
          }
          editor.webView.bridge[name](...args);
        });
      },

      setLink: href =>
        editor.whenReady(() => {
          call('setLink', href);
          editor.webView.bridge.focus(null);
        }),

      placeImages(fileNames) {
        if (editor.is_ready) {
          call('insert', imageBlocks(fileNames));
        }
        return editor.is_ready;
      },

      /** Messages keep their order, so the reply comes after every keystroke so far. */
      flush: () =>
        new Promise(resolve => {
          onFlushed = resolve;
          setTimeout(resolve, FLUSH_TIMEOUT_MS);
          call('flush');
        }),

      closed: () => set({is_ready: false}),
    },
    {},
    {deep: false},
  );
  return editor;
}
