import {RichText} from '@10play/tentap-editor';

// Every address reaches `isOwnPage`: the web view would hand any that its own
// list left out to the system browser.
const EVERY_ORIGIN = ['*'];
const isOwnPage = ({url}) => url === 'about:blank';

export default function EditorFrame({editor, onDeath}) {
  return (
    <RichText
      editor={editor}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={isOwnPage}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      // The page scales its own text, alike on both platforms.
      textZoom={100}
      onContentProcessDidTerminate={onDeath}
      onRenderProcessGone={onDeath}
    />
  );
}
