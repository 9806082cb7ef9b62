import {parseISO} from 'date-fns/parseISO';
import {Parser} from 'htmlparser2';
import {newChecklist, newLine} from '../checklists/lines';
import {showCalendarDate, toCalendarDate} from '../dates';
import {toLocalTime} from '../repeats';
import {tidy} from '../text';
import {contentFromHtml} from './html';

const RECORDS = ['note', 'resource', 'task'];

const momentOf = ([text = ''] = []) => parseISO(text).getTime() || undefined;

/**
 * Takes an ENEX file a piece at a time. A note is `{title: [text], resource: [{…}], …}`.
 * A resource's base64 is not kept: it goes to `onData(resource, text)` as it arrives.
 */
export function createEnexParser({onNote, onData}) {
  const open = [];
  let [element, text] = ['', ''];
  const add = (name, value) =>
    open.length > 0 && (open.at(-1)[name] ??= []).push(value);
  const parser = new Parser(
    {
      onopentag(name) {
        [element, text] = [name, ''];
        if (RECORDS.includes(name)) {
          open.push(Object.create(null));
        }
      },
      ontext(piece) {
        if (element === 'data') {
          onData(open.at(-1), piece);
        } else {
          text += piece;
        }
      },
      onclosetag(name) {
        if (name === 'note') {
          onNote(open.pop());
        } else {
          add(name, RECORDS.includes(name) ? open.pop() : text.trim());
        }
        [element, text] = ['', ''];
      },
    },
    {xmlMode: true},
  );
  return {
    write: piece => parser.write(piece),
    isInsideNote: () => open.length > 0,
  };
}

export function readEnexNote(note, files, now) {
  const {body, checklists} = contentFromHtml(note.content?.[0] ?? '', files);
  const weightOf = task => task.sortWeight?.[0] ?? '';
  const lines = (note.task ?? [])
    .sort((a, b) => (weightOf(a) > weightOf(b)) - (weightOf(a) < weightOf(b)))
    .map(task =>
      newLine(
        tidy(
          `${task.title?.[0] ?? ''} ${momentOf(task.dueDate) ? `(due ${showCalendarDate(toCalendarDate(momentOf(task.dueDate)))})` : ''}`,
        ),
        {
          checked: task.taskStatus?.[0] === 'completed',
        },
      ),
    );
  const due =
    !momentOf(note['reminder-done-time']) && momentOf(note['reminder-time']);
  const [source] = note['source-url'] ?? [];
  return {
    title: note.title?.[0] ?? '',
    body,
    checklists:
      lines.length > 0
        ? [...checklists, {...newChecklist(), lines}]
        : checklists,
    tags: note.tag,
    cells: source ? [['Source', source]] : [],
    reminders: [
      due,
      ...(note.task ?? [])
        .filter(task => task.taskStatus?.[0] !== 'completed')
        .map(task => momentOf(task.reminderDate)),
    ]
      .filter(at => at > now)
      .map(at => ({local_at: toLocalTime(at), repeat: 'none'})),
    created_at: momentOf(note.created),
    updated_at: momentOf(note.updated),
  };
}
