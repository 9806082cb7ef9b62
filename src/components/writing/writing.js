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
import {EMPTY_DOCUMENT, openingBlocks} from '../../rules/document';
import {useTheme} from '../../theme/theme';
import {isSame} from '../../utils/compare';
import {useViews} from '../app_context';
import useAfter from '../hooks/use_after';
import {PageContext} from '../parts/scrolling_page';
import Txt from '../parts/txt';
import DocumentView from './document_view';
import KeyCatcher from './key_catcher';
import {BRIDGES, PAGE_SOURCE, PLACEHOLDER, pageVariables} from './page_source';
import {SMALLEST_HEIGHT, WRITING_PADDING} from './writing_look';

const FIRST_CHARACTERS = 1500;
const SEE_THROUGH = {webview: {backgroundColor: 'transparent'}};

const Editor = memo(({page}) => {
  const {EditorFrame} = useViews();
  const {colors} = useTheme();
  const {fontScale} = useWindowDimensions();
  const bridgeExtensions = useMemo(() => {
    const listeners = {
      [CoreEditorActionType.EditorReady]: page.started,
      [CoreEditorActionType.DocumentHeight]: page.resized,
      sheaf: page.heard,
    };
    const onEditorMessage = ({type, payload}) => listeners[type]?.(payload);
    return [
      ...BRIDGES,
      new BridgeExtension({forceName: 'sheaf', onEditorMessage}),
    ];
  }, [page]);
  const bridge = useEditorBridge({
    bridgeExtensions,
    customSource: PAGE_SOURCE,
    dynamicHeight: true,
    disableColorHighlight: true,
    theme: SEE_THROUGH,
  });
  useLayoutEffect(() => {
    Object.assign(page.link, {
      bridge,
      variables: pageVariables(colors, fontScale),
    });
    page.dress();
  });
  return <EditorFrame editor={bridge} onDeath={page.died} />;
});

const FirstLook = observer(({note, page}) => (
  <Pressable onPress={page.focus} tabIndex={-1} style={styles.firstLook}>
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
export default observer(function Writing({note, page}) {
  const scroller = useContext(PageContext);
  const frame = useRef(null);
  // Starting the editor is slow, and must not hold up the first drawing.
  const mayStart = useAfter(50);
  const revealCaret = useRef(
    () => page.caret && scroller.reveal(frame, page.caret),
  ).current;
  useEffect(() => reaction(() => page.caret, revealCaret), [page, revealCaret]);
  return (
    <View ref={frame} collapsable={false} onLayout={revealCaret}>
      {!page.is_ready && <FirstLook note={note} page={page} />}
      {page.wants_focus && (
        <KeyCatcher note={note} onBlur={page.stopWantingFocus} />
      )}
      <View
        collapsable={false}
        style={page.is_ready ? {height: page.height} : styles.unseen}>
        {mayStart && <Editor key={page.generation} page={page} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  firstLook: {minHeight: SMALLEST_HEIGHT, paddingVertical: WRITING_PADDING},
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
