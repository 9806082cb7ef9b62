import {types} from 'mobx-state-tree';
import {readState} from '../db/library_state';
import {readNotes} from '../db/note_reads';
import {openDatabase} from '../db/open';
import {catchUp, foldStaleTexts, isBehind} from '../db/search_index';
import {countChange} from '../db/settings';
import {openLibrary} from '../files/library';
import {withLibrarySetAside} from '../files/set_aside';
import {Refusal, UNSAVED_NOTE, causeOf} from '../rules/refusal';
import {isSame} from '../utils/compare';
import {idsOf} from '../utils/lists';
import Store from './Store';
import {flow} from './flow';

const notOpen = () => new Refusal('Your notes are not open.');

/** The database, and the only way for a store to read or change it. */
export default Store.named('Library')
  .props({
    status: types.optional(
      types.enumeration(['opening', 'ready', 'unreadable']),
      'opening',
    ),
    /** Why it is unreadable, in words for the user. */
    cause: types.maybeNull(types.string),
    has_fts: false,
    /** Rises as each change begins. A row that was read at the same count is still current. */
    changes_begun: 0,
    /** Rises with each change, so that lists know to read again. */
    revision: 0,
  })
  .actions(self => {
    const {log} = self.services;
    let db = null;

    function applyState({folders, settings, notes}, openNotes = []) {
      if (folders) {
        self.root.folders.applyStored(folders);
      }
      self.root.settings.applyStored(settings);
      self.root.notes.applyStored(openNotes, notes);
    }

    function commit(job, {scope, irreversible}) {
      const {locks, notes} = self.root;
      const transaction = flow(function* (sql) {
        self.countChangeBegun();
        const unsaved = scope || irreversible ? [] : idsOf(notes.failing);
        const readUnsaved = () => unsaved.length > 0 && readNotes(sql, unsaved);
        const before = yield readUnsaved();

        const result = yield job(sql, self.now());
        if (!scope) {
          yield foldStaleTexts(sql);
        }
        if (!isSame(before, yield readUnsaved())) {
          throw new Refusal(UNSAVED_NOTE);
        }
        const settings =
          scope !== 'phone' && (yield countChange(sql, self.now()));
        if (scope === 'note' && result.keeps_folders) {
          return {result, state: {settings}};
        }
        const openNotes = scope ? [] : notes.stored;
        const state = yield readState(sql, idsOf(openNotes));
        return {result, state, openNotes};
      });
      return locks.take('connection', transaction, db.write);
    }

    function refresh({state, openNotes}, {irreversible}) {
      const {reminders, settings, undo, upkeep} = self.root;
      if (
        state.settings.reminder_change_count !== settings.reminder_change_count
      ) {
        reminders.sync();
      }
      applyState(state, openNotes);
      self.revision += 1;
      upkeep.indexSoon();
      if (irreversible) {
        undo.withdrawAll();
        upkeep.sweepSoon();
      }
    }

    function requireReady() {
      if (self.status !== 'ready') {
        throw notOpen();
      }
    }

    const close = () =>
      Promise.resolve(db?.close()).catch(log.recorder('Closing the database'));

    const connect = flow(function* () {
      if (self.status === 'ready') {
        return;
      }
      if (self.status === 'opening') {
        self.root.upkeep.clearSharedFiles();
      }
      const began = self.now();
      try {
        yield close();
        db = yield openLibrary(self.services, work =>
          self.root.jobs.showProgress('Updating your notes', work),
        );
        applyState(
          yield self.root.locks.take('connection', readState, db.read),
        );
        self.has_fts = db.has_fts;
        self.status = 'ready';
        self.root.upkeep.start();
        self.root.diagnostics.record({
          name: 'launched',
          ms: self.now() - began,
        });
      } catch (error) {
        log.record('Opening the library', error);
        self.status = 'unreadable';
        self.cause = causeOf(error);
      }
    });

    return {
      /** Safe to call again, as Try again does. */
      open: () => self.root.locks.take('writes', self.connect),

      connect,

      countChangeBegun() {
        self.changes_begun += 1;
      },

      /** A part to a transaction, so that nothing waits long. It stops unless `mayGoOn()`. */
      updateSearchIndex: flow(function* (mayGoOn = () => true) {
        while (
          self.status === 'ready' &&
          mayGoOn() &&
          (yield self.read(isBehind))
        ) {
          yield self.root.locks.take('writes', () => db.write(catchUp));
        }
      }),

      /** Runs `job(sql)`, which must change nothing. */
      read: job =>
        self.status === 'ready'
          ? self.root.locks.take('connection', job, db.read)
          : Promise.reject(notOpen()),

      /**
       * Saves open notes, runs `job(sql, now, report)` as one transaction, then
       * refreshes folders, settings, open notes, lists and reminders.
       *
       * - `title` shows progress meanwhile.
       * - `prepare(report)` runs first, and no other change comes in between.
       * - `irreversible` withdraws every Undo and sweeps unused files.
       * - `scope` leaves open notes alone: 'note' for a note's own save, and
       *   'phone' for records that are in no backup.
       */
      change: flow(function* (job, options = {}) {
        const {jobs, locks, notes} = self.root;
        locks.checkOrder('writes');
        requireReady();
        if (!options.scope) {
          yield notes.saveAll();
        }
        const write = flow(function* (report) {
          requireReady();
          yield options.prepare?.(report);
          return yield commit((sql, now) => job(sql, now, report), options);
        });
        const committed = yield jobs.showProgress(options.title, report =>
          locks.take('writes', () => write(report)),
        );
        refresh(committed, options);
        return committed.result;
      }),

      /** Saves open notes, then keeps every change waiting during `work`. */
      pauseChanges: flow(function* (work) {
        self.root.locks.checkOrder('writes');
        yield self.root.notes.saveAll();
        return yield self.root.locks.take('writes', work);
      }),

      /** Sets a damaged library aside, and fills a new one with `job(sql, now)`. */
      replaceDamaged: flow(function* (job) {
        let committed = null;
        const fill = flow(function* () {
          db = yield openDatabase(self.services);
          committed = yield commit(job, {irreversible: true});
        });
        self.status = 'unreadable';
        yield close();
        try {
          yield withLibrarySetAside(self.services, () =>
            self.root.locks.take('writes', fill),
          );
        } finally {
          yield self.open();
        }
        refresh(committed, {irreversible: true});
        self.root.reminders.sync();
      }),
    };
  });
