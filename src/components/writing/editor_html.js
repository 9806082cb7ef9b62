import {
  BoldBridge,
  BulletListBridge,
  CoreBridge,
  HardBreakBridge,
  HeadingBridge,
  HistoryBridge,
  ImageBridge,
  ItalicBridge,
  LinkBridge,
  ListItemBridge,
  OrderedListBridge,
  PlaceholderBridge,
  editorHtml,
} from '@10play/tentap-editor';
import fonts from '../../../assets/fonts/editor_fonts.json';
import script from '../../../build/web_view.json';
import {CORNER, TYPE} from '../../theme/tokens';

import {
  HEADING_GAP,
  IMAGE_GAP,
  LIST_INDENT,
  SMALLEST_HEIGHT,
  WRITING_PADDING,
  headingFace,
} from './writing_style';

export const PLACEHOLDER = 'Start writing';

const AUTO_DIRECTION = {HTMLAttributes: {dir: 'auto'}};

/** Only what Sheaf stores is switched on. */
export const BRIDGES = [
  CoreBridge,
  HistoryBridge,
  BoldBridge,
  ItalicBridge,
  HeadingBridge,
  BulletListBridge.configureExtension(AUTO_DIRECTION),
  OrderedListBridge.configureExtension(AUTO_DIRECTION),
  ListItemBridge,
  LinkBridge,
  HardBreakBridge,
  // Typed "![a](b)" stays text: images come only from attachments.
  ImageBridge.extendExtension({addInputRules: null}),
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
  padding: ${WRITING_PADDING}px 0; font-family: Inter, sans-serif; ${sized(TYPE.writing)}
  color: var(--text); caret-color: var(--accent);
}
#root :is(p, h1, h2, h3, h4, h5, h6) { margin: 0; unicode-bidi: plaintext; }
#root :is(h2, h3, h4, h5, h6) { ${sized(headingFace(2))} }
#root h1 { ${sized(headingFace(1))} }
#root :is(h1, h2, h3, h4, h5, h6):not(:first-child) { margin-top: ${HEADING_GAP}px; }
#root :is(ul, ol) { margin: 0; padding-inline-start: ${LIST_INDENT}px; }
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
    ['background', 'text', 'accent', 'hint', 'well'].map(name => [
      `--${name}`,
      colors[name],
    ]),
  ),
});
