// Every reader gives drafts: any of a note's parts, and `cells`, pairs of a column's
// name and its text. Here they become notes.
import {newId} from '../../utils/ids';
import {groupBy, pick, sum} from '../../utils/lists';
import {FIELD_TYPES} from '../field_types';
import {limitOf, pastLimit} from '../limits';
import {linesOf, newNote} from '../notes';
import {isValid} from '../schemas/records';
import {shapeField} from '../templates';
import {
  cut,
  isBlank,
  nameKey,
  numberRepeats,
  oneLine,
  splitLines,
  tidy,
} from '../text';
import {appendText, writingLength} from '../writing/document';
import {plainCell, readCell, readDate, timeOfDayIn} from './cells';
import {ownColumns} from './columns';

const LONGEST_NAME = limitOf('name') - 5;

export const shortName = name =>
  cut(tidy(name), 0, LONGEST_NAME).trim() || 'Imported';

/** Why no note could hold it, or null. */
export function draftProblem({body, checklists = [], cells = [], title = ''}) {
  const lines = linesOf({checklists});
  return (
    pastLimit(
      'writing',
      (body ? writingLength(body) : 0) +
        title.length +
        sum(cells.map(([name, cell]) => name.length + cell.length + 4)),
    ) ??
    pastLimit('checklist_lines', lines.length) ??
    pastLimit('short_text', Math.max(...lines.map(line => line.text.length)))
  );
}

/** Gives each column that is a field its `field`: the folder's own, or one that is `added`. */
export function planFields(columns, existing) {
  const nameFor = numberRepeats(existing.map(it => it.name));
  const added = [];
  // Cards show the first two fields, so ids go last.
  const planned = ownColumns(columns)
    .sort((a, b) => a.is_id - b.is_id)
    .map(column => {
      let field = existing.find(
        it =>
          it.type === column.role && nameKey(it.name) === nameKey(column.name),
      );
      if (
        !field &&
        FIELD_TYPES[column.role] &&
        existing.length + added.length < limitOf('fields')
      ) {
        field = shapeField({
          ...column,
          name: nameFor(shortName(column.name)),
          type: column.role,
        });
        added.push(field);
      }
      return {
        ...column,
        field: field && {
          ...field,
          ...pick(column, ['mark', 'order']),
          currency: column.has_own_currency ? column.currency : field.currency,
        },
      };
    });
  return {columns: planned, added};
}

const tagsFrom = texts =>
  [
    ...groupBy(
      texts
        .map(text =>
          cut(tidy(text.replace(/^\s*#+|,/g, ' ')), 0, limitOf('name')),
        )
        .filter(Boolean),
      nameKey,
    ).values(),
  ].map(([first]) => first);

const withoutMarkup = text =>
  text
    .replace(/<br ?\/?>|<\/(div|p)>(?=<)/gi, '\n')
    .replace(
      /<\/(div|p|b|i|em|strong)>/i.test(text)
        ? /<\/?(div|p|b|i|em|strong)>/gi
        : '',
      '',
    );

const isMoment = moment => moment > 0 && moment < Date.UTC(9000, 0);

/** Gives `noteFrom(draft)`, and the `archived` fields that its retained values need. */
export function createNoteMaker(folderId, columns, {now, locale}) {
  const archived = new Map();
  const hasSeveralTexts =
    columns.filter(it => it.role === 'writing').length > 1;
  let made = 0;

  function noteFrom(draft) {
    const cells = new Map(draft.cells);
    const details = pick(draft, ['title', 'created_at', 'updated_at']);
    const [values, texts, tags] = [[], [], [...(draft.tags ?? [])]];
    const add = (field, content) =>
      values.push({
        id: newId(),
        field_id: field.id,
        name: field.name,
        type: field.type,
        ...content,
        retained: !!field.archived,
      });

    function keep(name, text) {
      if (pastLimit('short_text', text.length)) {
        texts.push(`${name}: ${text}`);
      } else if (!isBlank(text)) {
        archived.set(
          name,
          archived.get(name) ?? {
            ...shapeField({name: shortName(name), type: 'text'}),
            archived: true,
          },
        );
        add(archived.get(name), {data: oneLine(text), currency: null});
      }
    }

    function place({name, role, field, order, currency_from}, text) {
      const code = plainCell(cells.get(currency_from) ?? '').toUpperCase();
      const moment =
        ['created', 'updated'].includes(role) && readDate(text, order)?.moment;
      const {content, problem} = field
        ? readCell(
            /^[A-Z]{3}$/.test(code) ? {...field, currency: code} : field,
            text,
            locale,
          )
        : {problem: true};
      if (role === 'title') {
        details.title = text;
      } else if (role === 'writing') {
        texts.push((hasSeveralTexts ? `${name}: ` : '') + withoutMarkup(text));
      } else if (role === 'tags') {
        tags.push(...text.split(/[,;|\n]|:::| (?=#)/));
      } else if (isMoment(moment)) {
        details[`${role}_at`] = moment;
      } else if (role === 'retained') {
        splitLines(text).forEach(line =>
          keep(...(line.match(/^(.+?): (.+)/)?.slice(1) ?? [name, line])),
        );
      } else if (problem) {
        keep(name, role === 'currency' ? tidy(`${text} ${code}`) : text);
      } else if (content) {
        add(field, content);
        if (role === 'date') {
          keep(`${name} time`, timeOfDayIn(text, order));
        }
      }
    }

    for (const column of columns) {
      const text = plainCell(cells.get(column.name) ?? '');
      if (text !== '' && column.role !== 'none') {
        place(column, text);
      }
    }
    draft.retained?.forEach(([name, cell]) => keep(name, plainCell(cell)));

    const title = tidy(details.title ?? '');
    const allTags = tagsFrom(tags);
    const overflow = [
      pastLimit('title', title.length) && title,
      ...texts,
      allTags.slice(limitOf('tags')).join(', '),
    ].filter(Boolean);
    // Without dates of their own, the notes show in the file's order.
    const [created_at, updated_at = created_at] = [
      details.created_at,
      details.updated_at,
    ].filter(isMoment);
    const note = newNote({id: folderId}, created_at ?? now - made++);
    return {
      ...note,
      ...pick(
        draft,
        ['id', 'checklists', 'attachments', 'pinned'].filter(key => draft[key]),
      ),
      title: cut(title, 0, limitOf('title')),
      body:
        overflow.length > 0
          ? appendText(draft.body ?? note.body, overflow.join('\n\n'))
          : (draft.body ?? note.body),
      values,
      tags: allTags.slice(0, limitOf('tags')),
      reminders: (draft.reminders ?? [])
        .map(it => ({...it, id: newId()}))
        .filter(it => isValid('note', {reminders: [it]})),
      updated_at: updated_at ?? note.updated_at,
      // So that the first edit leaves the original in History.
      versioned_at: 0,
      deleted_at: draft.is_trashed ? now : null,
    };
  }

  return {noteFrom, archived};
}
