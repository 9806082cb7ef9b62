import {newId} from '../utils/ids';

import {newChecklist} from './checklists/lines';
import {layOut, textOf} from './checklists/rows';
import {INGREDIENTS} from './checklists/sources';
import {cleanDocument} from './writing/clean';
import {EMPTY_DOCUMENT, imagesIn, plainText} from './writing/document';
import {cut, isBlank, tidy} from './text';

const LABEL_LENGTH = 120;
const EXCERPT_LENGTH = 160;
const ROWS_DESCRIBED = 60;

export const startingChecklists = folder =>
  folder?.starts_with_ingredients ? [newChecklist(INGREDIENTS)] : [];

export const newNote = (folder, now) => ({
  id: newId(),
  folder_id: folder?.id ?? null,
  title: '',
  body: EMPTY_DOCUMENT,
  tags: [],
  values: [],
  checklists: startingChecklists(folder),
  attachments: [],
  reminders: [],
  pinned: false,
  created_at: now,
  updated_at: now,
  versioned_at: now,
  deleted_at: null,
  trashed_with_folder: false,
});

export const linesOf = note => note.checklists.flatMap(block => block.lines);

export const isBlankChecklist = ({title, lines}) =>
  (isBlank(title) || title === INGREDIENTS) &&
  lines.every(line => isBlank(line.text));

export const hasContent = note =>
  !isBlank(note.title) ||
  note.tags.length + note.values.length + note.attachments.length > 0 ||
  !note.checklists.every(isBlankChecklist) ||
  !isBlank(plainText(note.body));

/** What a note is called in lists, and the start of the text that follows. */
export function describeNote(note) {
  const writing = plainText(note.body);
  const text = isBlank(writing)
    ? note.checklists
        .flatMap(block =>
          layOut(block).rows.slice(0, ROWS_DESCRIBED).map(textOf),
        )
        .join('\n')
    : writing;
  const lines = cut(text.trimStart(), 0, 1000)
    .split('\n')
    .map(tidy)
    .filter(Boolean);
  // A list keeps its name when more of its first item is added.
  if (isBlank(writing) && isBlank(note.title) && lines.length > 0) {
    lines[0] = tidy(linesOf(note).find(line => !isBlank(line.text)).text);
  }
  const label =
    tidy(note.title) ||
    cut(
      lines.shift() ??
        (note.attachments.some(it => it.inline) ? 'Photo' : 'Untitled'),
      0,
      LABEL_LENGTH,
    );
  const rest =
    lines
      .join('\n')
      .replace(/(\p{P})\n/gu, '$1 ')
      .replaceAll('\n', isBlank(writing) ? ', ' : ' · ') ||
    note.attachments
      .filter(it => !it.inline)
      .map(it => it.name)
      .join(', ');
  return {label, excerpt: cut(rest, 0, EXCERPT_LENGTH)};
}

export const labelOf = note => tidy(note.title) || describeNote(note).label;

/** An open note as it is stored: images taken out of the writing are let go. */
export function storedForm(note) {
  const body = cleanDocument(note.body);
  const shown = imagesIn(body);
  const attachments = note.attachments.filter(
    attachment => !attachment.inline || shown.includes(attachment.file_name),
  );
  return {...note, body, attachments};
}
