import {
  BoldBridge,
  BulletListBridge,
  CoreBridge,
  HardBreakBridge,
  HeadingBridge,
  ImageBridge,
  ItalicBridge,
  LinkBridge,
  ListItemBridge,
  OrderedListBridge,
  PlaceholderBridge,
  StrikeBridge,
  editorHtml,
} from '@10play/tentap-editor';
import fonts from '../../../assets/fonts/editor_fonts.json';
import script from '../../../build/web_view.json';
import {CORNER, TYPE} from '../../theme/tokens';

import {
  HEADING_GAP,
  IMAGE_GAP,
  LIST_INDENT,
  MARKER_GAP,
  PLACEHOLDER,
  SMALLEST_HEIGHT,
  WRITING_PADDING,
  headingFace,
} from './writing_style';

const AUTO_DIRECTION = {HTMLAttributes: {dir: 'auto'}};

// Typed characters stay. The few that do format are handled in src/web_view/.
const LEAVES_TEXT_ALONE = {addInputRules: null, addPasteRules: null};

/** Only what Sheaf stores is switched on. */
export const BRIDGES = [
  CoreBridge,
  ...[
    BoldBridge,
    ItalicBridge,
    StrikeBridge,
    HeadingBridge,
    BulletListBridge.configureExtension(AUTO_DIRECTION),
    OrderedListBridge.configureExtension(AUTO_DIRECTION),
    ImageBridge,
  ].map(bridge => bridge.extendExtension(LEAVES_TEXT_ALONE)),
  LinkBridge.configureExtension({defaultProtocol: 'https'}).extendExtension({
    inclusive: false,
  }),
  ListItemBridge,
  HardBreakBridge,
  PlaceholderBridge.configureExtension({placeholder: PLACEHOLDER}),
];

const POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline'",
  "style-src 'unsafe-inline'",
  'img-src data: blob:',
  'font-src data:',
].join('; ');

const fontFace = ([name, data]) => `@font-face {
  font-family: Inter;
  font-weight: ${name.includes('bold') ? 700 : 400};
  font-style: ${name.includes('italic') ? 'italic' : 'normal'};
  src: url(data:font/woff2;base64,${data});
}`;

const sized = ({fontSize, lineHeight}) =>
  `font-size: calc(${fontSize}px * var(--scale)); line-height: calc(${lineHeight}px * var(--scale));`;

const STYLE = `
${Object.entries(fonts).map(fontFace).join('')}
html { overflow: hidden; background: var(--background); -webkit-text-size-adjust: none; }
#root div.dynamic-height .ProseMirror {
  display: flow-root; box-sizing: border-box; min-height: ${SMALLEST_HEIGHT}px;
  padding: ${WRITING_PADDING}px 0 !important; font-family: Inter, sans-serif; ${sized(TYPE.writing)}
  color: var(--text); caret-color: var(--accent);
}
#root :is(p, h1, h2, h3, h4, h5, h6) { margin: 0; unicode-bidi: plaintext; }
#root :is(h1, h2) { ${sized(headingFace(2))} }
#root :is(h3, h4, h5, h6) { ${sized(headingFace(3))} }
#root :is(h1, h2, h3, h4, h5, h6):not(:first-child) { margin-top: ${HEADING_GAP}px; }
#root :is(ul, ol) { margin: 0; padding-inline-start: ${LIST_INDENT}px; }
#root ol { padding: 0; }
#root ol > li { display: grid; grid-template-columns: auto minmax(0, 1fr); counter-increment: list-item; }
#root ol > li::before { content: counter(list-item) '.'; min-width: ${LIST_INDENT - MARKER_GAP}px; padding-inline-end: ${MARKER_GAP}px; text-align: end; }
#root ol > li > * { grid-column: 2; }
#matches mark { position: absolute; z-index: -1; border-radius: 3px; background: var(--mark); }
#matches mark.current { outline: 2px solid var(--star); }
#root a { color: var(--accent); }
#root img[title] {
  display: block; width: 100%; margin: ${IMAGE_GAP}px 0;
  border-radius: ${CORNER}px; background: var(--well);
}
#root img.ProseMirror-selectednode { outline: 3px solid var(--accent); outline-offset: -3px; }
#root .is-editor-empty:first-child::before { color: var(--hint); }`;

export const EDITOR_HTML = editorHtml.replace(
  '<head>',
  () => `<head><meta charset="UTF-8">
    <meta http-equiv="Content-Security-Policy" content="${POLICY}">
    <style>${STYLE}</style><style id="pictures"></style><script>${script}</script>`,
);

export const themeVariables = (colors, fontScale) => ({
  '--scale': fontScale,
  ...Object.fromEntries(
    ['background', 'text', 'accent', 'hint', 'well', 'mark', 'star'].map(
      name => [`--${name}`, colors[name]],
    ),
  ),
});
