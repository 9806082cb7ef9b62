import {newChecklist, newLine} from '../checklists/lines';
import {tidy} from '../text';
import {cleanDocument} from '../writing/clean';
import {documentFromText, paragraph} from '../writing/document';
import {imageBlocks} from '../writing/images';
import {contentFromHtml} from './html';

export const isKeepNote = json =>
  typeof json?.userEditedTimestampUsec === 'number';

/** A draft from one JSON file of a Google Keep Takeout. */
export function readKeepNote(json, files) {
  const {
    textContent = '',
    textContentHtml,
    listContent = [],
    labels = [],
    attachments = [],
    annotations = [],
  } = json;
  const {content} = textContentHtml
    ? contentFromHtml(
        textContentHtml.replace(
          /(<p\b[^>]*>)(<span[^>]*><\/span>)?<\/p>/g,
          '<br>',
        ),
        files,
      ).body
    : documentFromText(textContent);
  const links = annotations
    .filter(({url}) => url && !textContent.includes(url))
    .map(({title = '', url}) => paragraph(tidy(`${title} ${url}`)));
  // Takeout names a ".jpg" file ".jpeg" in its note.
  const pictures = attachments
    .map(({filePath}) =>
      files.embed(
        files.has(filePath) ? filePath : filePath.replace(/\.jpeg$/, '.jpg'),
      ),
    )
    .filter(Boolean);
  const lines = listContent.map(({text = '', isChecked}) =>
    newLine(tidy(text), {checked: !!isChecked}),
  );
  return {
    title: json.title ?? '',
    body: cleanDocument({
      content: [
        ...(textContent ? content : []),
        ...links,
        ...(pictures.length > 0 ? imageBlocks(pictures) : []),
      ],
    }),
    checklists: lines.length > 0 ? [{...newChecklist(), lines}] : [],
    tags: labels.map(label => label.name),
    pinned: !!json.isPinned,
    is_trashed: !!json.isTrashed,
    created_at: Math.floor(
      (json.createdTimestampUsec || json.userEditedTimestampUsec) / 1000,
    ),
    updated_at: Math.floor(json.userEditedTimestampUsec / 1000),
  };
}
