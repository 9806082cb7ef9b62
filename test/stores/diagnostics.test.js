import {launchedPhone} from '../support/phone';
import {makeFolder, writeNote} from '../support/use';

async function tour(phone) {
  const id = await writeNote(phone, undefined, {
    title: 'SECRET',
    text: 'SECRET',
  });
  await phone.store.moves.move([id], await makeFolder(phone, 'SECRET'));
  await phone.store.archives.backUpNow();
  phone.store.diagnostics.record({name: 'SECRET'});
  phone.store.diagnostics.record({
    name: 'action_failed',
    count: 'SECRET',
    SECRET: 1,
  });
}

test('diagnostics start off, and then there are no events', async () => {
  const phone = await launchedPhone();
  await tour(phone);
  expect(phone.diagnostics.events).toEqual([]);
});

test('when on, events are known names and numbers alone', async () => {
  const phone = await launchedPhone();
  await phone.store.settings.setDiagnosticsEnabled(true);
  await tour(phone);
  expect(phone.diagnostics.events).toEqual([
    {name: 'note_saved'},
    {name: 'notes_moved', count: 1},
    {name: 'backup_made', count: 1},
    {name: 'action_failed'},
  ]);
});
