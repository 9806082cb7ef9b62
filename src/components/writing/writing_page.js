import {observable, runInAction} from 'mobx';
import {Keyboard, Platform} from 'react-native';
import {imageBlocks, replaceBlocks} from '../../rules/document';
import {isSame} from '../../utils/compare';
import {ignore} from '../../utils/tasks';
import offerPicture from './offer_picture';

const ABOUT_THE_WRITING = ['loaded', 'changed', 'caretMoved'];
const KEYBOARD_RISE_MS = 300;
const LONGEST_ECHO_MS = 1000;

/** The app's side of the conversation with the editor's web page. */
export default function createWritingPage(note, startsFocused) {
  const set = changes => runInAction(() => Object.assign(page, changes));
  const call = (name, ...args) =>
    page.link.bridge.injectJS(
      `sheaf.${name}(...${JSON.stringify(args)}); true;`,
    );
  let waiting = [];
  let hasStarted = false;
  let onEcho = ignore;

  function takeFocus() {
    call('focus');
    // This also gives the web view itself the focus, which Android needs.
    page.link.bridge.focus(null);
  }

  const handOver = () => page.wants_focus && page.is_ready && takeFocus();

  const listeners = {
    loaded({height}) {
      set({is_ready: true, height});
      handOver();
      waiting.forEach(run => run());
      waiting = [];
    },
    changed: ({start, end, blocks}) =>
      note.setWriting(replaceBlocks(note.body, start, end, blocks)),
    caretMoved({caret, formats}) {
      set({
        caret,
        wants_focus: false,
        ...(!isSame(formats, page.formats) && {formats}),
      });
    },
    echoed: () => onEcho(),
    blurred: () => set({caret: null}),
    pictureTapped: ({file_name}) => offerPicture(note, file_name),
    linkTapped: ({href}) => note.openLink(href),
    needsPicture: ({file_name}) =>
      note
        .readPicture(file_name)
        .then(uri => call('showPicture', file_name, uri), ignore),
  };

  const page = observable(
    {
      /** Set by the component that draws the page: `{bridge, variables}`. */
      link: {},
      /** Rises when the page has died, so that a new one is made. */
      generation: 0,
      is_ready: false,
      wants_focus: startsFocused,
      height: 0,
      caret: null,
      formats: {},

      dress: () => hasStarted && call('dress', page.link.variables),

      load: () => hasStarted && call('load', note.body, note.writing_epoch),

      /** iOS starts the page twice, so this is not only a first step. */
      started() {
        hasStarted = true;
        page.dress();
        page.load();
      },

      died() {
        hasStarted = false;
        set({is_ready: false, caret: null, generation: page.generation + 1});
      },

      resized: height => page.is_ready && set({height}),

      /** A message about writing that has since been replaced is out of date. */
      heard: message =>
        (message.epoch === note.writing_epoch ||
          !ABOUT_THE_WRITING.includes(message.name)) &&
        listeners[message.name](message),

      /** A web view cannot raise Android's keyboard, so the key catcher goes first. */
      focus() {
        if (
          page.is_ready &&
          (Platform.OS !== 'android' || Keyboard.isVisible())
        ) {
          takeFocus();
        } else {
          set({wants_focus: true});
          setTimeout(handOver, KEYBOARD_RISE_MS);
        }
      },

      stopWantingFocus: () => set({wants_focus: false}),

      whenReady(run) {
        if (page.is_ready) {
          run();
        } else {
          waiting.push(run);
          page.focus();
        }
      },

      /** With the cursor elsewhere, a format starts a new line and alters no old one. */
      command(name, ...args) {
        const startsLine = !page.caret && !page.wants_focus;
        page.whenReady(() => {
          if (startsLine) {
            call('startLine');
            takeFocus();
          }
          page.link.bridge[name](...args);
        });
      },

      setLink: href =>
        page.whenReady(() => {
          call('setLink', href);
          page.link.bridge.focus(null);
        }),

      placeImages(fileNames) {
        if (page.is_ready) {
          call('insert', imageBlocks(fileNames));
        }
        return page.is_ready;
      },

      /** Messages keep their order, so an echo follows every key typed so far. */
      caughtUp: () =>
        new Promise(resolve => {
          onEcho = resolve;
          setTimeout(resolve, LONGEST_ECHO_MS);
          call('echo');
        }),

      closed: () => set({is_ready: false}),
    },
    {},
    {deep: false},
  );
  return page;
}
