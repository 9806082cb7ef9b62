import * as v from 'valibot';
import {hasRepeats, idsOf} from '../utils/lists';
import {isWellNested} from './checklists/lines';
import {isCalendarDate} from './dates';
import {FIELD_TYPES, typeOf} from './field_types';
import {isStoredFileName} from './file_names';
import {checkLimit, pastLimit} from './limits';
import {Refusal} from './refusal';
import {REPEATS} from './repeats';

export const FORMAT = {app: 'sheaf', format_version: 1};

export const notABackup = () => new Refusal('This file is not a Sheaf backup.');
export const damaged = why => new Refusal(`This backup is damaged: ${why}.`);

const UNSAFE_NAME = 'a file name in it is not allowed';
const LAST_MOMENT = Date.UTC(9999, 0);

const id = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));
const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const moment = v.pipe(count, v.maxValue(LAST_MOMENT));
const name = v.pipe(v.string(), v.nonEmpty());
const sha256 = v.pipe(v.string(), v.regex(/^[a-f\d]{64}$/));
const fileName = v.custom(isStoredFileName, UNSAFE_NAME);
const fieldType = v.picklist(Object.keys(FIELD_TYPES));
const currency = v.nullable(v.pipe(v.string(), v.regex(/^[A-Z]{3}$/)));
const distinct = item =>
  v.pipe(
    v.array(item),
    v.check(items => !hasRepeats(idsOf(items))),
  );

const FIELD = {name, type: fieldType, options: v.array(name), currency};
const LOOK = {
  id,
  name,
  icon: v.string(),
  color: v.string(),
  starts_with_ingredients: v.boolean(),
};

const value = v.pipe(
  v.object({
    id,
    field_id: id,
    name,
    type: fieldType,
    data: v.union([v.string(), v.number()]),
    currency,
    retained: v.boolean(),
  }),
  v.check(it => typeOf(it).holds(it)),
);

const line = v.object({
  id,
  depth: count,
  text: v.string(),
  quantity: v.nullable(v.number()),
  unit: v.nullable(v.string()),
  name: v.string(),
  checked: v.boolean(),
  folded: v.boolean(),
  linked_note_id: v.nullable(id),
  source_note_id: v.nullable(id),
});

const checklist = v.object({
  id,
  title: v.string(),
  merges: v.boolean(),
  sources: v.array(
    v.object({note_id: id, title: v.string(), texts: v.array(v.string())}),
  ),
  lines: v.pipe(distinct(line), v.check(isWellNested)),
});

const attachment = v.object({
  id,
  file_name: fileName,
  name: v.string(),
  mime_type: v.string(),
  bytes: count,
  sha256,
  inline: v.boolean(),
});

const reminder = v.object({
  id,
  local_at: v.pipe(
    v.string(),
    v.regex(/^.{10}T([01]\d|2[0-3]):[0-5]\d$/),
    v.check(text => isCalendarDate(text.slice(0, 10))),
  ),
  repeat: v.picklist(Object.keys(REPEATS)),
});

const CONTENT = {
  title: v.string(),
  body: v.object({type: v.literal('doc'), content: v.custom(Array.isArray)}),
  tags: v.array(name),
  values: distinct(value),
  checklists: distinct(checklist),
  attachments: distinct(attachment),
};

const RECORDS = {
  folder: v.object({
    ...LOOK,
    sort_index: count,
    sort_by: v.string(),
    sort_descending: v.boolean(),
    view: v.picklist(['cards', 'table']),
    created_at: moment,
    updated_at: moment,
    deleted_at: v.nullable(moment),
  }),
  field: v.object({
    ...FIELD,
    id,
    folder_id: v.nullable(id),
    sort_index: count,
    archived: v.boolean(),
  }),
  template: v.object({...LOOK, fields: v.array(v.object(FIELD))}),
  settings: v.object({default_folder_id: v.nullable(id)}),
  note: v.object({
    ...CONTENT,
    id,
    folder_id: v.nullable(id),
    reminders: distinct(reminder),
    pinned: v.boolean(),
    created_at: moment,
    updated_at: moment,
    versioned_at: moment,
    deleted_at: v.nullable(moment),
    trashed_with_folder: v.boolean(),
  }),
  version: v.object({
    id,
    note_id: id,
    reason: v.picklist(['edit', 'removal', 'move', 'restore']),
    written_at: moment,
    created_at: moment,
    content: v.object(CONTENT),
  }),
};

const MANIFEST = v.object({
  format_version: v.literal(FORMAT.format_version),
  created_at: moment,
  counts: v.object({
    records: count,
    folders: count,
    notes: count,
    trashed_notes: count,
    versions: count,
    attachments: count,
  }),
  data_sha256: sha256,
  attachments: v.array(v.object({file_name: fileName, sha256})),
  missing_attachments: v.array(fileName),
});

function checked(schema, input, what) {
  const {success, output, issues} = v.safeParse(schema, input, {
    abortEarly: true,
  });
  if (success) {
    return output;
  }
  throw damaged(
    issues[0].message === UNSAFE_NAME ? UNSAFE_NAME : `${what} cannot be read`,
  );
}

function parsed(json, what) {
  try {
    return JSON.parse(json);
  } catch {
    throw damaged(`${what} cannot be read`);
  }
}

export function readManifest(json) {
  const manifest = parsed(json, 'its manifest');
  if (manifest?.app !== FORMAT.app) {
    throw notABackup();
  }
  if (manifest.format_version > FORMAT.format_version) {
    throw new Refusal(
      'This backup was made by a newer version of Sheaf. Update the app to restore it.',
    );
  }
  return checked(MANIFEST, manifest, 'its manifest');
}

/** Reads one line of data.json, `{"note": {…}}`, into `[kind, record]`. */
export function readRecord(json) {
  const [[kind, record] = []] = Object.entries(parsed(json, 'a record') ?? {});
  if (!Object.keys(RECORDS).includes(kind)) {
    throw damaged('a record cannot be read');
  }
  return [kind, checked(RECORDS[kind], record, `a ${kind} record`)];
}

const escapeUnit = unit =>
  `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;

/** Refuses a note that no backup could hold. An escape is six characters long. */
export function checkFitsInBackup(note) {
  if (pastLimit('backup_record', JSON.stringify(note).length * 6)) {
    checkLimit('backup_record', writeRecord(['note', note]).length + 1024);
  }
}

/** ASCII only, so that the file can be read in pages cut at any byte. */
export const writeRecord = ([kind, record]) =>
  JSON.stringify({[kind]: record}).replace(/[\u007f-\uffff]/g, escapeUnit);
