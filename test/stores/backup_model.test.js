// Random months of use, checked against a plain record of what must survive.
import fc from 'fast-check';
import {openBackup} from '../../src/files/open_backup';
import {DAY} from '../../src/rules/dates';
import {idsOf} from '../../src/utils/lists';
import {flipBitInJson, rotSnapshot} from '../support/damage';
import {launchedPhone} from '../support/phone';
import {recordsOf} from '../support/reference_search';
import {
  elapse,
  everything,
  listedBackups,
  undo,
  upkeep,
  writeNote,
  yes,
} from '../support/use';

const titlesIn = records =>
  recordsOf(records, 'note')
    .map(note => note.title)
    .sort()
    .join();

async function titlesInBackup(phone, backup) {
  const opened = await openBackup(phone.store.services, backup);
  const records = [];
  await opened.readRecords(batch => records.push(...batch));
  await opened.close();
  return titlesIn(records);
}

async function replacing(world, replace) {
  const titles = titlesIn(await everything(world.phone));
  if (await replace()) {
    world.replaced.push({titles, day: world.day});
  }
}

const noteIds = ({sqlite}) =>
  idsOf(sqlite.query('SELECT id FROM notes WHERE deleted_at IS NULL'));
const nth = (items, n) => items[n % items.length];
const soundBackups = async ({phone, rotted}) =>
  (await listedBackups(phone)).filter(
    it => it.kind !== 'damaged' && !rotted.has(it.name),
  );

const STEPS = {
  write: world =>
    writeNote(world.phone, undefined, {title: `N${++world.notes}`}),
  deleteAll: ({phone}) =>
    phone.store.trash.deleteNotes(noteIds(phone)).then(phone.store.trash.empty),
  async shortVisit(world, n) {
    world.day += 1 + (n % 6);
    world.phone.passTime((1 + (n % 6)) * DAY);
    const note = (await world.phone.launch()).notes.create();
    for (let second = 0; second < 5; second++) {
      note.setTitle(`N${++world.notes}`);
      await elapse(1000);
    }
  },
  restore: (world, n) =>
    replacing(world, async () => {
      const backup = nth(await soundBackups(world), n);
      return backup && world.phone.store.restores.fromBackup(backup, yes);
    }),
  undo: world => replacing(world, () => undo(world.phone)),
  async jumpClock(world, n) {
    const wrongBy = world.wrongBy ? 0 : nth([365, -365, 120], n);
    world.phone.passTime((wrongBy - world.wrongBy) * DAY);
    world.wrongBy = wrongBy;
    await world.phone.launch();
  },
  damageNote: ({phone}, n) =>
    flipBitInJson(phone, 'note_bodies', 'body', nth(noteIds(phone), n) ?? ''),
  async rotBackup(world, n) {
    const backup = nth(
      (await soundBackups(world)).filter(it => it.kind === 'automatic'),
      n % 2,
    );
    if (backup) {
      rotSnapshot(world.phone, backup);
      world.rotted.add(backup.name);
    }
  },
};

const step = fc.tuple(
  fc.constantFrom(...Object.keys(STEPS), ...Array(4).fill('shortVisit')),
  fc.nat(50),
);

test('a replaced library stays for 30 days, and no damaged backup displaces a sound one', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(step, {minLength: 60, maxLength: 70}),
      async steps => {
        const phone = await launchedPhone();
        const world = {
          phone,
          day: 0,
          notes: 0,
          wrongBy: 0,
          replaced: [],
          contents: {},
          rotted: new Set(),
        };
        const dailies = async () =>
          (await soundBackups(world)).filter(it => it.kind === 'automatic');
        for (const [name, n] of steps) {
          const before = await dailies();
          await STEPS[name](world, n);
          await upkeep(phone);
          const after = await dailies();
          for (const gone of before.filter(
            it =>
              !world.rotted.has(it.name) &&
              !after.some(other => other.name === it.name),
          )) {
            expect(
              after.filter(it => it.serial > gone.serial).length,
            ).toBeGreaterThanOrEqual(7);
          }
          const promised = world.replaced.filter(it => world.day - it.day < 30);
          const safety = (await listedBackups(phone)).filter(
            it => it.kind === 'safety',
          );
          for (const backup of safety) {
            world.contents[backup.name] ??= await titlesInBackup(phone, backup);
          }
          expect(safety.map(it => world.contents[it.name])).toEqual(
            expect.arrayContaining(promised.map(it => it.titles)),
          );
        }
        phone.discard();
      },
    ),
    {numRuns: 5, endOnFailure: true},
  ));
