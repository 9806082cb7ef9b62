// An edit of one `part` of many notes. `apply(note)` gives the new part, and
// `revert(note, before, after)` takes it back, given what `recall(note)` kept of each.
import {withItem, without} from '../utils/lists';
import {hasSameContent, liveValue, withValue} from './placing';
import {withTags} from './tags';

/** `content` is null to clear the field. */
export const settingValue = (field, content) => ({
  part: 'values',
  apply: note => withValue(note.values, field, content),
  recall: note => liveValue(note.values, field),
  revert({values}, had, set) {
    // By id, since a move gives the value another field.
    const current = values.find(it => it.id === set?.id);
    if (!set) {
      return liveValue(values, field) ? values : [...values, had];
    }
    if (!hasSameContent(current, set)) {
      return values;
    }
    return had
      ? withItem(values, {...current, data: had.data, currency: had.currency})
      : without(values, set.id);
  },
});

export const addingTags = typed => ({
  part: 'tags',
  apply: note => withTags(note.tags, typed),
  recall: note => withTags(note.tags, typed).slice(note.tags.length),
  revert: (note, added) => note.tags.filter(tag => !added.includes(tag)),
});
