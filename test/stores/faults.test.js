import {DAY, MINUTE} from '../../src/rules/dates';
import OpenBackup from '../../src/stores/models/OpenBackup';
import sweepFaults from '../support/fault_sweep';
import {launchedPhone} from '../support/phone';
import {
  addFields,
  attach,
  editFolder,
  editNote,
  fieldCalled,
  fill,
  importFiles,
  listedBackups,
  makeFolder,
  restoreFile,
  savedCopy,
  writeNote,
} from '../support/use';

async function populate() {
  const phone = await launchedPhone();
  const folder = await makeFolder(phone, 'Books', {
    Author: 'text',
    Pages: 'number',
  });
  const withFile = name => note => {
    fill(note, {
      title: name,
      tags: 'a',
      items: ['b'],
      values: {Author: 'Eliot', Pages: '1.125'},
    });
    return attach(phone, note, name, `content of ${name}`);
  };
  const ids = [];
  for (const name of ['kept.png', 'other.pdf', 'trashed.pdf', 'purged.pdf']) {
    ids.push(await writeNote(phone, folder, withFile(name)));
  }
  const copy = await savedCopy(phone);
  await phone.store.archives.backUpNow();
  phone.passTime(6 * MINUTE);
  await editNote(phone, ids[0], {title: 'Edited'});
  await phone.store.trash.deleteNotes(ids.slice(2));
  await phone.store.trash.purge({id: ids[3]});
  phone.passTime(31 * DAY);
  await phone.store.backups.backUp();
  const [snapshot] = await listedBackups(phone);
  await editNote(phone, ids[1], {tags: 'later'});
  phone.passTime(DAY);
  const [version] = await phone.store.versions.list(ids[0]);
  return {phone, folder, ids: ids.slice(0, 2), copy, snapshot, version};
}

const OPERATIONS = {
  Import: phone =>
    importFiles(phone, {
      'a.csv': 'Title,Pages\nEmma,3\nDune,4\nUlysses,?',
      'b.enex':
        '<en-export><note><title>B</title><created>20200101T000000Z</created><resource><data>JVBERg==</data><mime>application/pdf</mime></resource></note></en-export>',
    }),
  Save: (phone, {ids}) =>
    editNote(phone, ids[0], {
      title: 'New',
      text: 'New',
      tags: 'c',
      items: ['d'],
      values: {Pages: '2'},
    }),
  'Folder save': (phone, {folder}) =>
    editFolder(phone, folder, draft => {
      draft.removeField(fieldCalled(draft, 'Author').id);
      draft.putField({
        ...fieldCalled(draft, 'Pages'),
        type: 'currency',
        currency: 'KWD',
      });
      addFields(draft, {Due: 'date'});
    }),
  Move: ({store}, {ids}) =>
    store.moves.move(ids, store.moves.newDestination('Lent')),
  'Delete notes': ({store}, {ids}) => store.trash.deleteNotes(ids),
  'Delete a folder': ({store}, {folder}) => store.trash.deleteFolder(folder),
  'Empty Trash': ({store}) => store.trash.empty().then(store.upkeep.sweep),
  Purge: ({store}) =>
    store.toasts.attempt('Not purged', store.trash.purgeExpired),
  'Restore a version': ({store}, {ids, version}) =>
    store.versions.restore(ids[0], version),
  Attach: (phone, {ids}) =>
    editNote(phone, ids[1], note =>
      attach(phone, note, 'new.png', 'new pixels'),
    ),
  Backup: ({store}) => store.archives.backUpNow(),
  'Daily backup': ({store}) =>
    store.backups.backUp().then(store.backups.rotate),
  'Backup folder': ({store}) => store.backup_folder.choose(),
  async 'Bring back'({store}, {ids, snapshot}) {
    const contents = store.spawn(OpenBackup, {backup: snapshot});
    await contents.fetchPage(null, 1);
    contents.setSelected(ids[1], true);
    await contents.bringBack();
  },
  Restore: (phone, {copy}) =>
    restoreFile(phone, copy).then(phone.store.upkeep.sweep),
};

// Fewer calls than these would mean that the sweep no longer sees the operation.
const FEWEST_CALLS = {
  Save: 25,
  Attach: 20,
  Backup: 40,
  'Daily backup': 40,
  'Backup folder': 80,
  'Bring back': 80,
  Restore: 100,
};
const FEWEST_IN_A_TRANSACTION = 7;

test.each(Object.keys(OPERATIONS))(
  '%s leaves all of the old or all of the new, whichever call fails',
  async name => {
    const library = await populate();
    const {points, changes} = await sweepFaults(library.phone, phone =>
      phone.store.toasts.attempt('Not opened', () =>
        OPERATIONS[name](phone, library),
      ),
    );
    expect(changes).toBe(!/backup/i.test(name));
    expect(points).toBeGreaterThanOrEqual(
      FEWEST_CALLS[name] ?? FEWEST_IN_A_TRANSACTION,
    );
  },
);
