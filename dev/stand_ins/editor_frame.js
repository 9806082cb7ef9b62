import {editorHtml} from '@10play/tentap-editor';
import {useEffect, useImperativeHandle, useRef, useState} from 'react';

const FILLS = {border: 0, width: '100%', height: '100%'};

/** The editor's own page, with what tentap's web view would inject into it. */
function pageFor(editor) {
  const bridges = editor.bridgeExtensions;
  const settings = bridges.map(({name, config, extendConfig}) => [
    name,
    {optionsConfig: config, extendConfig},
  ]);
  const injected = JSON.stringify({
    bridgeExtensionConfigMap: JSON.stringify(Object.fromEntries(settings)),
    whiteListBridgeExtensions: bridges.map(bridge => bridge.name),
    initialContent: editor.initialContent,
    editable: editor.editable,
    disableColorHighlight: editor.disableColorHighlight,
    dynamicHeight: editor.dynamicHeight,
    contentInjected: true,
    platform: 'web',
  }).replaceAll('<', '\\u003c');
  return (editor.customSource ?? editorHtml).replace(
    '<head>',
    () => `<head><script>
      Object.assign(window, ${injected});
      window.ReactNativeWebView = {postMessage: data => parent.postMessage(data, origin)};
    </script><style>${bridges.map(bridge => bridge.extendCSS ?? '').join('')}</style>`,
  );
}

function runIn(page, code) {
  const script = Object.assign(page.createElement('script'), {
    textContent: code,
  });
  page.head.append(script);
  script.remove();
}

export default function EditorFrame({editor, onDeath}) {
  const frame = useRef(null);
  const hasLoaded = useRef(false);
  const [page] = useState(() => pageFor(editor));

  useImperativeHandle(
    editor.webviewRef,
    () => ({
      postMessage: data =>
        frame.current?.contentWindow.postMessage(data, window.origin),
      injectJavaScript: code =>
        frame.current && runIn(frame.current.contentDocument, code),
      requestFocus: () => frame.current?.contentWindow.focus(),
    }),
    [],
  );

  useEffect(() => {
    function hear({source, data}) {
      if (source === frame.current?.contentWindow) {
        const message = JSON.parse(data);
        editor.bridgeExtensions.forEach(bridge =>
          bridge.onEditorMessage?.(message, editor),
        );
      }
    }
    window.addEventListener('message', hear);
    return () => window.removeEventListener('message', hear);
  }, [editor]);

  // A second load means that the page has gone, as when a web view's process dies.
  const onLoad = () =>
    hasLoaded.current ? onDeath() : (hasLoaded.current = true);

  return (
    <iframe
      ref={frame}
      title="Editor"
      srcDoc={page}
      style={FILLS}
      onLoad={onLoad}
    />
  );
}
