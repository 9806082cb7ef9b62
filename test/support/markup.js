import {Parser} from 'htmlparser2';
import MarkdownIt from 'markdown-it';
import {isStoredFileName} from '../../src/rules/file_names';
import createDocumentBuilder from '../../src/rules/writing/from_html';

export function documentFromHtml(html) {
  const builder = createDocumentBuilder(
    ({src}) => isStoredFileName(src) && src,
  );
  new Parser({
    onopentag: builder.open,
    ontext: builder.text,
    onclosetag: builder.close,
  }).end(html);
  return builder.finish();
}

const commonMark = new MarkdownIt({html: true});
commonMark.normalizeLink = link => link;

/** Markdown as a parser that shares no code with the export reads it. */

export const markdownTokens = markdown => commonMark.parse(markdown, {});
