import {readNote} from '../src/db/note_reads';
import {plainText} from '../src/rules/writing/document';
import {loadLargeLibrary} from './library/large';

/** What the desk's panel, the tests and the benchmarks can do to the phone. */
export default function createControls(store, disk) {
  const {clock, diagnostics, files, links, scheduler, sqlite} = store.services;
  const returnToApp = () =>
    document.dispatchEvent(new Event('visibilitychange'));
  return {
    store,
    events: diagnostics.events,
    openLink: links.open,
    failWrites: sqlite.failWrites,

    /** The running app gets no further answer from it, as if it had been closed. */
    damageDatabase: () =>
      new Promise(damaged =>
        store.library.read(() =>
          sqlite.damage().then(() => new Promise(() => damaged())),
        ),
      ),

    /** Waits for the reads and writes that the app has begun. */
    async idle() {
      await store.locks.take('writes', () => {});
      await (store.library.status === 'ready' && store.library.read(() => {}));
    },

    async storedWriting() {
      await store.notes.saveAll();
      const note = await store.library.read(sql =>
        readNote(sql, store.notes.all.at(-1).id),
      );
      return plainText(note?.body ?? {});
    },

    async reset() {
      clock.reset();
      await sqlite.erase();
      await disk.remove(files.documents_dir);
      window.location.reload();
    },

    loadLargeLibrary: options =>
      store.jobs.run('Writing notes', report =>
        loadLargeLibrary(store, options, report),
      ),

    deleteBackupFolder: () =>
      disk.remove('/outside').then(store.backup_folder.sync),

    permitNotifications(isPermitted) {
      scheduler.setPermission(isPermitted);
      returnToApp();
    },

    moveClock(ms) {
      clock.move(ms);
      scheduler.deliverDue();
      returnToApp();
    },
  };
}
