// Each folder here holds one library as a release stored it. They are never edited.
import fs from 'node:fs';
import {gunzipSync} from 'node:zlib';
import {entriesOf, readArchive} from '../support/archives';
import {createPhone, launchedPhone} from '../support/phone';
import {recordsOf} from '../support/reference_search';
import {
  editNote,
  everything,
  labelsOf,
  restoreFile,
  rowsOf,
  search,
  storedText,
  storedValues,
  trashItems,
} from '../support/use';

const VERSIONS = fs.readdirSync(__dirname).filter(name => /^\d+$/.test(name));
const read = (version, name) =>
  fs.readFileSync(`${__dirname}/${version}/${name}`);

const OPENERS = {
  async backup(version) {
    const phone = await launchedPhone();
    await restoreFile(phone, read(version, 'backup.zip'));
    return phone;
  },

  async database(version) {
    const phone = createPhone();
    phone.sqlite.load(gunzipSync(read(version, 'database.sqlite.gz')));
    fs.mkdirSync(`${phone.home}/documents/attachments`, {recursive: true});
    Object.entries(entriesOf(read(version, 'backup.zip')))
      .filter(([path]) => path.startsWith('attachments/'))
      .forEach(([path, bytes]) =>
        fs.writeFileSync(`${phone.home}/documents/${path}`, bytes),
      );
    expect((await phone.launch()).settings).toMatchObject({
      voice_enabled: false,
      diagnostics_enabled: true,
    });
    return phone;
  },
};

describe.each(VERSIONS)('format %s', version => {
  test.each(Object.keys(OPENERS))('its %s opens whole', async kind => {
    const phone = await OPENERS[kind](version);
    const records = await everything(phone);
    const released = readArchive(read(version, 'backup.zip')).records.flatMap(
      Object.entries,
    );
    expect(records).toMatchObject(
      released.map(([type, {deleted_at, ...record}]) => [type, record]),
    );

    const [anvil, shop] = ['Anvil', 'Shop'].map(title =>
      recordsOf(records, 'note').find(it => it.title === title),
    );
    expect(await storedValues(phone, anvil.id)).toEqual([
      'Bought: 2024-02-29',
      'Colour: Black (retained)',
      'Keep: true',
      'Maker: Åsa',
      'Price: 1.234 KWD',
      'Score: 4',
      'Site: https://example.com/a',
      'Size: Large',
      'Weight: 12.5',
    ]);
    expect(rowsOf(shop.checklists[0])).toEqual([
      'flour 600 g [Bread, manual]',
      'x Chemist',
      ' x First aid',
      '  x plasters',
      'salt [Bread]',
      'Crème 🍮 שלום 世界 </script>',
    ]);
    expect((await trashItems(phone)).map(item => item.name).sort()).toEqual([
      'Orphan',
      'Trip',
    ]);
    expect(
      labelsOf(
        await search(phone, {
          query: 'asa oil',
          tag: 'iron',
          has_reminder: true,
        }),
      ),
    ).toEqual(['Anvil']);

    const {archives, backups, versions} = phone.store;
    await versions.restore(anvil.id, (await versions.list(anvil.id))[0]);
    await editNote(phone, anvil.id, note =>
      note.openAttachment(note.attachments[0]),
    );
    expect([
      (await storedText(phone, anvil.id)).trim(),
      phone.sent[0].name,
    ]).toEqual(['First draft', 'old.png']);
    await archives.backUpNow();
    expect(backups.all.find(it => it.kind === 'manual')).toMatchObject({
      notes: 5,
      attachments: 3,
    });
  });
});

test('the upgrade rebuilds damaged writing from the plain copy that format 1 kept', async () => {
  const phone = createPhone();
  const text = 'C:\\new "one"\n\nlast';
  phone.sqlite.load(gunzipSync(read('1', 'database.sqlite.gz')));
  await phone.sqlite.open();
  const [{note_id}] = phone.sqlite.query(
    "UPDATE note_bodies SET body = '{\"ty', plain_text = ? RETURNING note_id",
    text,
  );
  await phone.launch();
  expect(await storedText(phone, note_id)).toBe(text);
});
