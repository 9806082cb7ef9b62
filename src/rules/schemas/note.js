// The one declaration of a note's shape. An undeclared property is an error.
import * as v from 'valibot';
import {hasRepeats, sum} from '../../utils/lists';
import {isWellNested} from '../checklists/lines';
import {isCalendarDate} from '../dates';
import {typeOf} from '../field_types';
import {REPEATS} from '../repeats';
import {characterCount} from '../text';
import {
  count,
  currency,
  distinct,
  fieldType,
  fileName,
  id,
  limited,
  moment,
  name,
  sha256,
} from './checks';

const value = v.pipe(
  v.strictObject({
    id,
    field_id: id,
    name,
    type: fieldType,
    data: v.custom(it => typeof it === 'number' || v.is(name, it)),
    currency,
    retained: v.boolean(),
  }),
  v.check(it => typeOf(it).holds(it)),
);

const line = v.strictObject({
  id,
  depth: count,
  text: limited(v.string(), 'short_text'),
  quantity: v.nullable(v.number()),
  unit: v.nullable(v.string()),
  name: v.string(),
  checked: v.boolean(),
  folded: v.boolean(),
  linked_note_id: v.nullable(id),
  source_note_id: v.nullable(id),
});

const positive = v.pipe(v.number(), v.finite(), v.gtValue(0));

const source = v.strictObject({
  note_id: id,
  title: v.string(),
  texts: v.array(v.string()),
  cleared: v.optional(v.array(v.string())),
  scale: v.optional(positive),
  servings: v.nullish(positive),
});

const checklist = v.strictObject({
  id,
  title: limited(v.string(), 'title'),
  merges: v.boolean(),
  hides_ticked: v.optional(v.boolean()),
  sources: v.array(source),
  lines: v.pipe(distinct(line), v.check(isWellNested)),
});

const attachment = v.strictObject({
  id,
  file_name: fileName,
  name: v.string(),
  mime_type: v.string(),
  bytes: limited(count, 'attachment', Number),
  sha256,
  inline: v.boolean(),
});

const reminder = v.strictObject({
  id,
  local_at: v.pipe(
    v.string(),
    v.regex(/^.{10}T([01]\d|2[0-3]):[0-5]\d$/),
    v.check(text => isCalendarDate(text.slice(0, 10))),
  ),
  repeat: v.picklist(Object.keys(REPEATS)),
});

const typedLength = it =>
  typeof it.data === 'string' ? characterCount(typeOf(it).typed(it)) : 0;

const textLength = node =>
  Array.isArray(node?.content)
    ? sum(node.content.map(textLength))
    : characterCount(String(node?.text ?? ''));

const hasOneLiveEach = values =>
  !hasRepeats(values.filter(it => !it.retained).map(it => it.field_id));

/** What a version holds. */
export const CONTENT = {
  title: limited(v.string(), 'title'),
  body: limited(
    v.object({type: v.literal('doc'), content: v.custom(Array.isArray)}),
    'writing',
    textLength,
  ),
  tags: v.array(limited(name, 'name')),
  values: v.pipe(
    distinct(limited(value, 'short_text', typedLength)),
    v.check(hasOneLiveEach),
  ),
  checklists: distinct(checklist),
  attachments: distinct(attachment),
};

/** What can change while a note is open. */
const EDITABLE = {
  ...CONTENT,
  folder_id: v.nullable(id),
  pinned: v.boolean(),
  reminders: distinct(reminder),
};

export const NOTE = {
  ...EDITABLE,
  id,
  created_at: moment,
  updated_at: moment,
  versioned_at: moment,
  deleted_at: v.nullable(moment),
  trashed_with_folder: v.boolean(),
};

export const CONTENT_PARTS = Object.keys(CONTENT);
export const EDITABLE_PARTS = Object.keys(EDITABLE);

export const PART_PROPERTIES = Object.fromEntries(
  Object.entries({attachment, checklist, line, reminder}).map(
    ([part, schema]) => [part, Object.keys(schema.entries)],
  ),
);
