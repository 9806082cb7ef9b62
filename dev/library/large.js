import {DAY, MINUTE, toCalendarDate} from '../../src/rules/dates';
import {INBOX} from '../../src/rules/templates';
import {newId} from '../../src/utils/ids';
import {unique} from '../../src/utils/lists';
import createProse from './prose';
import {
  checklistFrom,
  folderFrom,
  folderRecords,
  loadRecords,
  noteFrom,
  versionFrom,
  writingFrom,
} from './records';

const NOTES_AT_ONCE = 200;
const MEDIAN_WORDS = 45;
const SPAN_DAYS = 3650;

/** Each folder, once for every twentieth of the notes that it gets. */
const folderShares = () =>
  [
    [folderFrom('blank', INBOX), 5],
    [folderFrom('book'), 4],
    [folderFrom('purchase'), 5],
    [folderFrom('recipe'), 2],
    [folderFrom('meeting'), 3],
    [folderFrom('log'), 1],
  ].flatMap(([folder, share]) => Array(share).fill(folder));

function noteMaker(prose, now, versionsEach) {
  const {random, between, times, favouring, vocabulary, words, phrase} = prose;
  const tags = vocabulary.slice(300, 500);
  const names = times(3000, () => phrase(2));
  const typed = {
    text: () => favouring(names),
    number: () => between(1, 200),
    currency: () =>
      `${between(100, 50000) / 100} ${random() < 0.8 ? 'EUR' : 'GBP'}`,
    date: () => toCalendarDate(now - between(0, SPAN_DAYS) * DAY),
    rating: () => between(1, 5),
    link: () => `example.com/${words(1)}`,
    boolean: () => favouring(['No', 'Yes']),
    choice: field => favouring(field.options),
  };
  const ingredient = () =>
    `${between(1, 20) * 25} ${favouring(['g', 'ml'])} ${favouring(tags)}`;
  const task = () => (random() < 0.5 ? 'x ' : '') + phrase(between(1, 6));

  function checklistsFor(folder) {
    if (folder.starts_with_ingredients) {
      return [checklistFrom('Ingredients', times(between(4, 12), ingredient))];
    }
    return random() < 0.1
      ? [checklistFrom('', times(Math.min(prose.longTailed(5), 300), task))]
      : [];
  }

  return folder => {
    const at = now - between(10, SPAN_DAYS * 24 * 60) * MINUTE;
    const writing = prose.writing(prose.longTailed(MEDIAN_WORDS));
    const due = `${toCalendarDate(now + between(1, 300) * DAY)}T09:00`;
    const note = noteFrom(folder, at, {
      title: phrase(between(2, 6)),
      writing,
      values: folder.fields.map(field =>
        random() < 0.85 ? typed[field.type](field) : '',
      ),
      tags: unique(times(between(0, 3), () => favouring(tags))),
      checklists: checklistsFor(folder),
      reminders:
        random() < 0.005 ? [{id: newId(), local_at: due, repeat: 'none'}] : [],
    });
    const count = versionsEach ?? Math.min(prose.longTailed(0.7) - 1, 50);
    const versions = times(count, (_, index) => {
      const sofar = writing.slice(
        0,
        Math.ceil((writing.length * (index + 1)) / (count + 1)),
      );
      return [
        'version',
        versionFrom(note, at - (count - index) * DAY, {
          body: writingFrom(sofar),
        }),
      ];
    });
    return [['note', note], ...versions];
  };
}

/** Replaces the library with a made-up one. The same seed gives the same notes. */
export function loadLargeLibrary(
  store,
  {notes, seed = 1, versions},
  report = () => {},
) {
  const prose = createProse(seed);
  const shares = folderShares();
  const makeNote = noteMaker(prose, store.now(), versions);
  async function readBatches(take) {
    await take(folderRecords(unique(shares), store.now()), 0);
    for (let made = 0; made < notes; made += NOTES_AT_ONCE) {
      const count = Math.min(NOTES_AT_ONCE, notes - made);
      const batch = prose.times(count, (_, index) =>
        makeNote(shares[index % shares.length]),
      );
      if (made === 0) {
        batch
          .slice(0, shares.length)
          .forEach(([[, note]], index) => (note.pinned = index % 2 === 0));
      }
      await take(batch.flat(), made / notes);
    }
  }
  return loadRecords(store, readBatches, report);
}
