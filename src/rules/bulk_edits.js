// An edit of one `part` of many notes. `apply(note)` gives the new part, and
// `revert(note, had)` takes it back, given what `recall(note)` kept beforehand.
import {liveValue, withValue} from './placing';
import {withTags} from './tags';

/** `content` is null to clear the field. */
export const settingValue = (field, content) => ({
  part: 'values',
  apply: note => withValue(note.values, field, content),
  recall: note => liveValue(note.values, field),
  revert: ({values}, had) =>
    withValue(values, field, content) === values
      ? withValue(values, field, had)
      : values,
});

export const addingTags = typed => ({
  part: 'tags',
  apply: note => withTags(note.tags, typed),
  recall: note => withTags(note.tags, typed).slice(note.tags.length),
  revert: (note, added) => note.tags.filter(tag => !added.includes(tag)),
});
