import {newId} from '../utils/ids';
import {byId, hasRepeats} from '../utils/lists';
import {FIELD_TYPES, readValue, typeOf} from './field_types';
import {nameProblem} from './names';
import {canHold, retain, settle} from './placing';
import {nameKey} from './text';

/** Why a saved field cannot take another type, or null if it can. */
export function retypeProblem(saved, type) {
  const {label, converts_to} = typeOf(saved);
  if (type === saved.type || type === converts_to) {
    return null;
  }
  return `${label} cannot become ${FIELD_TYPES[type].label}. Add a new field instead.`;
}

/** What is wrong with a field being edited: `{name, options}`, or null. */
export function fieldProblems(field, otherFields) {
  const name = nameProblem(field.name, otherFields, 'field');
  let options = null;
  if (typeOf(field).has_options) {
    if (field.options.length === 0) {
      options = 'Add at least one option.';
    } else if (hasRepeats(field.options.map(nameKey))) {
      options = 'Two options have the same name.';
    } else {
      options = field.options.map(it => nameProblem(it)).find(Boolean) ?? null;
    }
  }
  return name || options ? {name, options} : null;
}

/** The value's content under the field's new type, if that holds it exactly. */
function convert(value, before, after) {
  if (value.currency !== null && value.currency !== before.currency) {
    return null;
  }
  const plain = typeOf(before).cells(value)[0].decimal ?? value.data;
  const {content} = readValue(after, plain, 'en');
  return content && typeOf(after).converted(plain, content);
}

/** What a retained value would be in another field. Nothing if it does not fit. */
export function contentFor(value, field, locale) {
  if (canHold(field, value)) {
    return settle(value, field);
  }
  const text = String(
    typeOf(value).has_currency
      ? `${typeOf(value).typed(value, locale)} ${value.currency}`
      : typeOf(value).typed(value, locale),
  );
  const choices = typeOf(field).choices?.(field);
  return readValue(
    field,
    choices ? (choices.find(it => nameKey(it) === nameKey(text)) ?? '') : text,
    locale,
  ).content;
}

const affectsValues = (before, after) =>
  !after ||
  after.type !== before.type ||
  after.name !== before.name ||
  after.renamed_options?.length > 0 ||
  before.options.some(option => !after.options.includes(option));

const mayReviveValues = (before, after) =>
  !before ||
  after.type !== before.type ||
  nameKey(after.name) !== nameKey(before.name) ||
  after.options.some(option => !before.options.includes(option));

/**
 * What an edit of a folder's fields means for stored values. An edited field
 * may carry `renamed_options`, pairs of old and new names.
 *
 * - `altered`: saved fields whose values may change.
 * - `reviving`: edited fields that retained values may now join.
 * - `change(value, isHere)`: the value afterwards, before it is placed again.
 * - `archived`: definitions for values that no longer match their own field. It
 *   grows as `change` is used.
 */
export function planFieldChanges(savedFields, editedFields) {
  const saved = byId(savedFields);
  const edited = byId(editedFields);
  const archived = [];

  function setAside(value, name = value.name) {
    const {type, currency} = value;
    const fits = field => field.name === name && field.type === type;
    if (!archived.some(fits)) {
      archived.push({
        id: newId(),
        name,
        type,
        currency,
        options: [],
        archived: true,
      });
    }
    return retain({...value, name, field_id: archived.find(fits).id});
  }

  /** A value that a change of type left behind follows its field's name. */
  function followRename(value) {
    const origin = savedFields.find(
      it => it.name === value.name && typeOf(it).converts_to === value.type,
    );
    const name = edited.get(origin?.id)?.name ?? value.name;
    return name === value.name ? value : setAside(value, name);
  }

  function change(value, isHere) {
    const [before, after] = [saved, edited].map(it => it.get(value.field_id));
    if (!before) {
      return isHere ? followRename(value) : value;
    }
    if (!after) {
      return retain(value);
    }
    if (!isHere) {
      return after.type === before.type && after.name === before.name
        ? value
        : setAside(value);
    }
    if (after.type !== value.type) {
      const content =
        !value.retained &&
        value.type === before.type &&
        convert(value, before, after);
      return content
        ? {...value, ...content, type: after.type}
        : setAside(value, after.name);
    }
    const data = value.retained ? value.data : optionAfter(after, value.data);
    return data === value.data ? value : {...value, data};
  }

  return {
    altered: savedFields.filter(it => affectsValues(it, edited.get(it.id))),
    reviving: editedFields.filter(it => mayReviveValues(saved.get(it.id), it)),
    archived,
    change,
  };
}

export const optionAfter = (field, option) =>
  field?.renamed_options?.find(([old]) => old === option)?.[1] ?? option;

/** The saved fields, as the edit that would lead back to them. */
export const reversedEdit = (savedFields, editedFields) =>
  savedFields.map(field => ({
    ...field,
    renamed_options: byId(editedFields)
      .get(field.id)
      ?.renamed_options?.map(([old, name]) => [name, old]),
  }));
