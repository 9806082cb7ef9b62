// An offer is `{key, icon, title}`, with the `value`, `tag`, `reminder_at` or `items` that it adds.
import {nameBefore} from './cards';
import {fromCalendarDate, showDay, showMoment} from './dates';
import {showValue, typeOf} from './field_types';
import {linesOf} from './notes';
import {liveValue, placeValues, withValue} from './placing';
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

/** What a suggestion has that the note does not. What the user has set by hand stands. */
export function offersFor(
  note,
  {folder, values, tags, reminder_at, items},
  accepted,
  context,
) {
  const had =
    linesOf(note).length > 0
      ? [...linesOf(note), ...accepted.flatMap(it => it.items ?? [])]
      : [];
  const newItems = items.filter(
    item => !had.some(line => line.text === item.text),
  );
  const placed = placeValues(note.values, folder.fields);
  const isFree = ({key, value}) =>
    !liveValue(placed, value.field) ||
    accepted.some(
      it => it.key === key && withOfferedValues(placed, [it]) === placed,
    );
  return [
    ...valueOffers(values, placed, folder.fields, context).filter(isFree),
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
