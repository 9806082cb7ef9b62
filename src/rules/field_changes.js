import {newId} from '../utils/ids';
import {byId, hasRepeats} from '../utils/lists';
import {FIELD_TYPES, readValue, typeOf} from './field_types';
import {nameProblem} from './names';
import {retain} from './placing';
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
  const [plain] = typeOf(before).cells(value);
  return readValue(after, plain.decimal ?? plain, 'en').content;
}

const affectsValues = (before, after) =>
  !after ||
  after.type !== before.type ||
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
 * - `added`: new fields, and an archived twin of each retyped one, which keeps
 *   the values that do not fit.
 * - `change(value)`: the value afterwards, before it is placed again.
 */
export function planFieldChanges(savedFields, editedFields) {
  const saved = byId(savedFields);
  const edited = byId(editedFields);
  const altered = savedFields.filter(it =>
    affectsValues(it, edited.get(it.id)),
  );
  const archivedCopies = new Map(
    altered
      .filter(it => edited.has(it.id) && edited.get(it.id).type !== it.type)
      .map(it => [it.id, {...it, id: newId(), archived: true}]),
  );

  function change(value) {
    const before = saved.get(value.field_id);
    const after = edited.get(value.field_id);
    if (!before) {
      return value;
    }
    if (!after) {
      return retain(value);
    }
    if (after.type !== before.type) {
      // A retained value, perhaps in another folder, is left exactly as it is.
      const content = !value.retained && convert(value, before, after);
      return content
        ? {...value, ...content, type: after.type}
        : retain({...value, field_id: archivedCopies.get(before.id).id});
    }
    const renamed = after.renamed_options?.find(([old]) => old === value.data);
    return renamed ? {...value, data: renamed[1]} : value;
  }

  return {
    altered,
    reviving: editedFields.filter(it => mayReviveValues(saved.get(it.id), it)),
    added: [
      ...editedFields.filter(it => !saved.has(it.id)),
      ...archivedCopies.values(),
    ],
    change,
  };
}
