// An offer is `{key, icon, title}`, with the `value`, `tag`, `reminder_at` or `items` that it adds.
import {nameBefore} from './cards';
import {fromCalendarDate, showDay, showMoment} from './dates';
import {showValue, typeOf} from './field_types';
import {linesOf} from './notes';
import {placeValues, withValue} from './placing';
import {fromLocalTime} from './repeats';
import {nameKey} from './text';
import {counted, shortened} from './words';

/** Those of a suggestion's values that would change something. */
export const valueOffers = (found, values, fields, {now, locale}) =>
  fields
    .filter(
      field =>
        found[field.id] && withValue(values, field, found[field.id]) !== values,
    )
    .map(field => {
      const content = found[field.id];
      const shown =
        field.type === 'date'
          ? showDay(fromCalendarDate(content.data), now)
          : showValue({...content, type: field.type}, locale);
      return {
        key: field.id,
        icon: typeOf(field).icon,
        title: nameBefore(field, fields) + shortened(shown),
        value: {field, content},
      };
    });

export const withOfferedValues = (values, offers) =>
  offers.reduce(
    (sofar, {value}) =>
      value ? withValue(sofar, value.field, value.content) : sofar,
    values,
  );

/** What a suggestion, and checklist `items`, have that the note does not. */
export function offersFor(
  note,
  {folder, values, tags, reminder_at},
  items,
  context,
) {
  const newItems = items.filter(
    item => !linesOf(note).some(line => line.text === item.text),
  );
  return [
    ...valueOffers(
      values,
      placeValues(note.values, folder.fields),
      folder.fields,
      context,
    ),
    ...tags
      .filter(tag => !note.tags.some(it => nameKey(it) === nameKey(tag)))
      .map(tag => ({key: `#${tag}`, icon: 'hash', title: tag, tag})),
    reminder_at &&
      !note.reminders.some(it => it.local_at === reminder_at) && {
        key: 'reminder',
        icon: 'bell',
        title: showMoment(fromLocalTime(reminder_at), context.now),
        reminder_at,
      },
    newItems.length > 0 && {
      key: 'items',
      icon: 'checklist',
      title: `Checklist of ${counted(newItems.length, 'item')}`,
      items: newItems,
    },
  ].filter(Boolean);
}
