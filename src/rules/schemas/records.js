// What a library is made of. The database and backups both check against these.
import * as v from 'valibot';
import {PERIODS} from '../periods';
import {
  checkSchema,
  count,
  currency,
  fieldType,
  id,
  moment,
  name,
} from './checks';
import {CONTENT, NOTE} from './note';

const FIELD = {name, type: fieldType, options: v.array(name), currency};
const LOOK = {
  id,
  name,
  icon: v.string(),
  color: v.string(),
  starts_with_ingredients: v.boolean(),
};

const text = v.optional(v.string());

const filter = v.strictObject({
  any_of: v.optional(v.array(v.string())),
  min: text,
  max: text,
  contains: text,
  period: v.optional(v.picklist(Object.keys(PERIODS))),
  currency: v.optional(currency),
  is_empty: v.optional(v.literal(true)),
});

const SORT = {sort_by: v.string(), sort_descending: v.boolean()};

const savedView = v.strictObject({
  id,
  name,
  ...SORT,
  filters: v.record(id, filter),
  summary: v.nullable(v.strictObject({measure: text, by: text})),
});

const RECORDS = {
  folder: v.strictObject({
    ...LOOK,
    ...SORT,
    sort_index: count,
    saved_views: v.array(savedView),
    view: v.picklist(['cards', 'table']),
    created_at: moment,
    updated_at: moment,
    deleted_at: v.nullable(moment),
  }),
  field: v.strictObject({
    ...FIELD,
    id,
    folder_id: v.nullable(id),
    sort_index: count,
    archived: v.boolean(),
  }),
  template: v.strictObject({...LOOK, fields: v.array(v.strictObject(FIELD))}),
  settings: v.strictObject({
    default_folder_id: v.nullable(id),
    /** A folder in Trash that becomes the default again if it is restored. */
    trashed_default_id: v.nullable(id),
  }),
  note: v.strictObject(NOTE),
  version: v.strictObject({
    id,
    note_id: id,
    reason: v.picklist(['edit', 'removal', 'move', 'restore']),
    written_at: moment,
    created_at: moment,
    content: v.strictObject(CONTENT),
  }),
};

export const RECORD_KINDS = Object.keys(RECORDS);

const PARTIAL = Object.fromEntries(
  RECORD_KINDS.map(kind => [kind, v.partial(RECORDS[kind])]),
);

export const propertiesOf = kind => Object.keys(RECORDS[kind].entries);

export const checkRecords = (kind, records) =>
  records.forEach(record => checkSchema(RECORDS[kind], record));

/** Checks only the properties that are given. */
export const checkChanges = (kind, changes) =>
  checkSchema(PARTIAL[kind], changes);

export const isValid = (kind, changes) => v.is(PARTIAL[kind], changes);
