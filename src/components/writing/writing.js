import {
  BridgeExtension,
  CoreEditorActionType,
  useEditorBridge,
} from '@10play/tentap-editor';
import {reaction} from 'mobx';
import {observer} from 'mobx-react';
import {
  memo,
  useContext,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
} from 'react';
import {Pressable, StyleSheet, View, useWindowDimensions} from 'react-native';
import {
  EMPTY_DOCUMENT,
  isUnformatted,
  openingBlocks,
} from '../../rules/writing/document';
import {useTheme} from '../../theme/theme';
import {isSame} from '../../utils/compare';
import {useViews} from '../app_context';
import Deferred from '../parts/deferred';
import {ScrollAreaContext} from '../parts/scroll_area';
import Txt from '../parts/txt';
import DocumentView from './document_view';

import {BRIDGES, EDITOR_HTML, themeVariables} from './editor_html';
import PlainWriting from './plain_writing';
import {PLACEHOLDER, SMALLEST_HEIGHT, WRITING_PADDING} from './writing_style';

const FIRST_CHARACTERS = 1500;
const TRANSPARENT = {webview: {backgroundColor: 'transparent'}};

const Editor = memo(({editor}) => {
  const {EditorFrame} = useViews();
  const {colors} = useTheme();
  const {fontScale} = useWindowDimensions();
  const bridgeExtensions = useMemo(() => {
    const listeners = {
      [CoreEditorActionType.EditorReady]: editor.started,
      [CoreEditorActionType.DocumentHeight]: editor.resized,
      sheaf: editor.onMessage,
    };
    const onEditorMessage = ({type, payload}) => listeners[type]?.(payload);
    return [
      ...BRIDGES,
      new BridgeExtension({forceName: 'sheaf', onEditorMessage}),
    ];
  }, [editor]);
  const bridge = useEditorBridge({
    bridgeExtensions,
    customSource: EDITOR_HTML,
    dynamicHeight: true,
    disableColorHighlight: true,
    theme: TRANSPARENT,
  });
  useLayoutEffect(() => {
    Object.assign(editor.webView, {
      bridge,
      variables: themeVariables(colors, fontScale),
    });
    editor.applyTheme();
  });
  return <EditorFrame editor={bridge} onDeath={editor.died} />;
});

const NativePreview = observer(({note, editor}) => (
  <Pressable onPress={editor.focus} tabIndex={-1} style={styles.preview}>
    {isSame(note.body, EMPTY_DOCUMENT) ? (
      <Txt face="writing" color="hint">
        {PLACEHOLDER}
      </Txt>
    ) : (
      <DocumentView blocks={openingBlocks(note.body, FIRST_CHARACTERS)} />
    )}
  </Pressable>
));

/** A note's writing: drawn natively at once, then by the editor when it is ready. */
export default observer(function Writing({note, editor}) {
  const scroller = useContext(ScrollAreaContext);
  const frame = useRef(null);
  const revealCaret = useRef(
    () =>
      (editor.match ?? editor.caret) &&
      scroller.reveal(frame, editor.match ?? editor.caret),
  ).current;
  useEffect(
    () => reaction(() => editor.match ?? editor.caret, revealCaret),
    [editor, revealCaret],
  );
  // A native input cannot show formatting, so over any it takes keystrokes unseen.
  const showsInput = editor.stands_in && isUnformatted(note.body);
  const showsEditor = editor.is_ready && !showsInput;
  return (
    <View ref={frame} collapsable={false} onLayout={revealCaret}>
      {!showsInput && !showsEditor && (
        <NativePreview note={note} editor={editor} />
      )}
      {editor.stands_in && (
        <PlainWriting
          note={note}
          onBlur={editor.stopStandingIn}
          style={!showsInput && styles.unseen}
        />
      )}
      <View
        collapsable={false}
        style={showsEditor ? {height: editor.height} : styles.unseen}>
        <Deferred>
          <Editor key={editor.generation} editor={editor} />
        </Deferred>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  preview: {minHeight: SMALLEST_HEIGHT, paddingVertical: WRITING_PADDING},
  unseen: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    overflow: 'hidden',
    opacity: 0,
    pointerEvents: 'none',
  },
});
