import {observable, runInAction} from 'mobx';
import {Keyboard, Platform} from 'react-native';
import {
  linkTypedAddresses,
  plainText,
  replaceBlocks,
} from '../../rules/writing/document';
import {rebaseBlocks, rebaseTyping} from '../../rules/writing/edits';
import {imageBlocks} from '../../rules/writing/images';
import {isSame} from '../../utils/compare';
import {noop} from '../../utils/tasks';
import offerPicture from './offer_picture';

// Long enough for the keyboard to rise, and for a burst of typing to have ended.
const HAND_OVER_MS = 400;
const FLUSH_TIMEOUT_MS = 1000;
const MARKS_EACH_SIDE = 50;

/**
 * The app's side of the editor's web view. Until that can take the cursor, and the
 * typing pauses, a native input `stands_in` for it.
 */
export default function createEditorController(note, startsFocused) {
  const set = changes => runInAction(() => Object.assign(editor, changes));
  const call = (name, ...args) =>
    hasStarted &&
    editor.webView.bridge.injectJS(
      `sheaf.${name}(...${JSON.stringify(args)}); true;`,
    );
  /** By revision, each document that was sent, as the web view has since edited it. */
  const copies = new Map();
  const waiting = [];
  let hasStarted = false;
  let isPaused = true;
  let pauseTimer = null;
  let onFlushed = noop;

  function takeFocus(selection) {
    call('focus', selection);
    // This also gives the web view itself the focus, which Android needs.
    editor.webView.bridge.focus(null);
  }

  function proceed() {
    if (editor.is_ready && (isPaused || !editor.stands_in)) {
      if (editor.stands_in) {
        takeFocus(note.writing_selection);
      }
      waiting.splice(0).forEach(run => run());
    }
  }

  function awaitPause() {
    isPaused = false;
    clearTimeout(pauseTimer);
    pauseTimer = setTimeout(() => {
      isPaused = true;
      proceed();
    }, HAND_OVER_MS);
  }

  function onChanged({revision, start, end, blocks, is_step}) {
    const before = copies.get(revision);
    // The editor links an address only when a space comes straight after it.
    const after = replaceBlocks(
      before,
      start,
      end,
      is_step
        ? blocks
        : linkTypedAddresses(blocks, before.content.slice(start, end)),
    );
    copies.set(revision, after);
    if (revision === note.writing_revision) {
      is_step
        ? note.asOneStep(() => note.setWriting(after))
        : note.setWriting(after);
      return;
    }
    // It was typed just as the app replaced the writing.
    const {body, caret} =
      (is_step && rebaseBlocks(before, {start, end, blocks}, note.body)) ||
      rebaseTyping(before, after, note.body, note.writing_selection?.end);
    note.root.toasts.unlessRefused(() => note.replaceWriting(body, {caret}));
  }

  const listeners = {
    loaded({revision, height}) {
      [...copies.keys()]
        .filter(it => it < revision)
        .forEach(it => copies.delete(it));
      const isFirst = !editor.is_ready;
      set({is_ready: true, height});
      if (isFirst) {
        editor.showMatches();
        proceed();
      }
    },
    changed: onChanged,
    caretMoved({caret, formats}) {
      note.enterInput('writing');
      set({
        caret,
        stands_in: false,
        ...(!isSame(formats, editor.formats) && {formats}),
      });
    },
    matchShown: ({place}) => set({match: place}),
    undo: () => note.undo(),
    redo: () => note.redo(),
    failed: ({error}) => note.services.log.record('The editor', error),
    flushed: () => onFlushed(),
    blurred: () => set({caret: null}),
    pictureTapped: ({index}) => offerPicture(note, index),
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
      stands_in: startsFocused,
      height: 0,
      /** `{top, bottom}` of the caret, and of Find's current match. */
      caret: null,
      match: null,
      formats: {},

      get is_writing() {
        return editor.stands_in || !!editor.caret;
      },

      applyTheme: () => call('applyTheme', editor.webView.variables),

      load() {
        if (hasStarted && !copies.has(note.writing_revision)) {
          copies.set(note.writing_revision, note.body);
          call(
            'load',
            note.body,
            note.writing_revision,
            note.writing_selection,
          );
        }
      },

      writingReplaced() {
        if (editor.stands_in) {
          awaitPause();
        }
        editor.load();
      },

      /** iOS starts the web view twice, so this is not only a first step. */
      started() {
        hasStarted = true;
        copies.clear();
        editor.applyTheme();
        editor.load();
      },

      died() {
        const wasWriting = !!editor.caret;
        hasStarted = false;
        set({is_ready: false, caret: null, generation: editor.generation + 1});
        if (wasWriting) {
          editor.focus();
        }
      },

      resized: height => editor.is_ready && set({height}),

      onMessage: message => listeners[message.name](message),

      /** With no `selection` the caret stays where the editor last had it. */
      focusAt(selection) {
        // A web view cannot raise Android's keyboard, so the native input goes first.
        if (
          editor.is_ready &&
          !editor.stands_in &&
          (Platform.OS !== 'android' || Keyboard.isVisible())
        ) {
          takeFocus(selection);
        } else if (!editor.stands_in) {
          note.selectWriting(selection);
          set({stands_in: true});
          awaitPause();
        }
      },

      focus() {
        const end = plainText(note.body).length;
        editor.focusAt({start: end, end});
      },

      /** Runs once the web view has the cursor. */
      whenWriting(run) {
        waiting.push(run);
        isPaused = true;
        editor.focusAt(null);
        proceed();
      },

      command: (name, ...args) =>
        editor.whenWriting(() => editor.webView.bridge[name](...args)),

      setLink: href => editor.whenWriting(() => call('setLink', href)),

      /** Says whether it put them at the caret. */
      placeImages(fileNames) {
        const hasCaret =
          editor.is_ready &&
          note.focused_input === 'writing' &&
          !editor.stands_in;
        if (hasCaret) {
          call('insert', imageBlocks(fileNames));
        }
        return hasCaret;
      },

      showMatches() {
        const {matches, current_match, match_index} = note;
        const near = matches.slice(
          Math.max(0, match_index - MARKS_EACH_SIDE),
          match_index + MARKS_EACH_SIDE,
        );
        if (editor.is_ready) {
          call(
            'showMatches',
            near
              .filter(it => it.input === 'writing')
              .map(it => ({...it, is_current: it === current_match})),
          );
        }
      },

      stopStandingIn: () => set({stands_in: false}),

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
