// Builds library records from short descriptions.
import {replaceAllRecords} from '../../src/db/library_restore';
import {newChecklist, newLine} from '../../src/rules/checklists/lines';
import {readValue} from '../../src/rules/field_types';
import {newNote} from '../../src/rules/notes';
import {CONTENT_PARTS} from '../../src/rules/schemas/note';
import {
  BUILT_IN_TEMPLATES,
  newFolder,
  shapeField,
} from '../../src/rules/templates';
import {newId} from '../../src/utils/ids';
import {pick} from '../../src/utils/lists';

export function folderFrom(templateId, details) {
  const template = BUILT_IN_TEMPLATES.find(({id}) => id === templateId);
  const {fields, ...folder} = {
    ...pick(template, ['icon', 'color', 'starts_with_ingredients', 'fields']),
    name: template.folder_name,
    ...details,
  };
  return newFolder({
    ...folder,
    fields: fields.map(field => shapeField(field, 'EUR')),
  });
}

/** The first folder is the default one. */
export const folderRecords = (folders, now) => [
  ...folders.flatMap(({fields, ...folder}, position) => [
    [
      'folder',
      {
        sort_index: position,
        sort_by: 'updated',
        sort_descending: true,
        view: 'cards',
        saved_views: [],
        created_at: now,
        updated_at: now,
        deleted_at: null,
        ...folder,
      },
    ],
    ...fields.map((field, sort_index) => [
      'field',
      {...field, folder_id: folder.id, sort_index, archived: false},
    ]),
  ]),
  ['settings', {default_folder_id: folders[0].id, trashed_default_id: null}],
];

/** Values from text as it would be typed, in the order of the folder's fields. */
export const valuesFrom = (folder, texts) =>
  texts.flatMap((text, index) => {
    const field = folder.fields[index];
    const {content} = readValue(field, String(text), 'en');
    return content
      ? {
          id: newId(),
          field_id: field.id,
          ...pick(field, ['name', 'type']),
          ...content,
          retained: false,
        }
      : [];
  });

const runs = line =>
  line.split('**').flatMap((text, index) =>
    text
      ? {
          type: 'text',
          text,
          ...(index % 2 === 1 && {marks: [{type: 'bold'}]}),
        }
      : [],
  );

/** A line that starts "# " is a heading, and **this** is bold. */
export const writingFrom = text => ({
  type: 'doc',
  content: text
    .split('\n')
    .map(line =>
      line.startsWith('# ')
        ? {type: 'heading', attrs: {level: 2}, content: runs(line.slice(2))}
        : {type: 'paragraph', content: runs(line)},
    ),
});

/** In an item, each leading space is a level, and "x " is a tick. */
export const checklistFrom = (title, items) => ({
  ...newChecklist(title),
  lines: items.map(item => {
    const [, indent, tick, text] = item.match(/^( *)(x )?(.*)$/);
    return newLine(text, {depth: indent.length, checked: !!tick});
  }),
});

export const noteFrom = (
  folder,
  at,
  {writing = '', values = [], ...details},
) => ({
  ...newNote(folder, at),
  checklists: [],
  body: writingFrom(writing),
  values: valuesFrom(folder, values),
  ...details,
});

export const versionFrom = (note, at, changes, reason = 'edit') => ({
  id: newId(),
  note_id: note.id,
  reason,
  written_at: at,
  created_at: at,
  content: {...pick(note, CONTENT_PARTS), ...changes},
});

/** Replaces the library with the records that `readBatches` hands to its callback. */
export const loadRecords = (store, readBatches, report) =>
  store.library.change(
    (sql, now) =>
      replaceAllRecords(sql, {readRecords: readBatches}, now, report),
    {irreversible: true},
  );
