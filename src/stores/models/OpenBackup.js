import {observable} from 'mobx';
import {types} from 'mobx-state-tree';
import {
  compareWithLibrary,
  markSame,
  readComparedIds,
  readComparedPage,
  readNoteDates,
  readNotesToBringBack,
} from '../../db/backup_contents';
import {BATCH_SIZE, inBatches} from '../../db/batches';
import {bringBackNotes, undoBringBack} from '../../db/bring_back';
import {readNote, readNotes} from '../../db/note_reads';
import {indexMissingNotes} from '../../db/search_index';
import {placeHeldValues} from '../../db/values';
import {gatherFiles} from '../../files/attachments';
import {loadForReading, openBackup} from '../../files/open_backup';
import {withCleanBody} from '../../rules/writing/clean';
import {SAME, compareNotes, summariseChanges} from '../../rules/differences';
import {limitOf} from '../../rules/limits';
import {salvageNote} from '../../rules/salvage';
import {queryWords} from '../../rules/search';
import {cut} from '../../rules/text';
import {counted, quotedList} from '../../rules/words';
import {byId, chunk, idsOf, unique} from '../../utils/lists';
import {attempt, flow} from '../flow';
import Pages from './Pages';

/** A backup's notes beside the library's, to read and to bring back. */
export default Pages.named('OpenBackup')
  .props({backup: types.frozen(), query: ''})
  .volatile(() => ({selection: observable.set([], {deep: false})}))
  .actions(self => {
    const {jobs, library, undo} = self.root;
    const {files} = self.services;
    let opened = null;

    let isIndexed = self.backup.is_archive;
    let comparedAt = null;

    const open = flow(function* (report) {
      opened ??= yield openBackup(self.services, self.backup, report);
      yield loadForReading(self.services, opened, report);
    });

    /** Says how each note differs. One whose date alone differs counts as the same. */
    const describe = flow(function* (rows) {
      const ids = idsOf(rows.filter(row => row.state !== 'same'));
      const earlier = byId(yield opened.db.read(sql => readNotes(sql, ids)));
      const present = byId(yield library.read(sql => readNotes(sql, ids)));
      for (const row of rows.filter(it => present.has(it.id))) {
        const [then, now] = [
          salvageNote(earlier.get(row.id)),
          present.get(row.id),
        ];
        const {values} = yield library.read(sql =>
          placeHeldValues(sql, then.values, now.folder_id),
        );
        row.detail =
          row.state === 'missing'
            ? 'In Trash'
            : summariseChanges(compareNotes(now, {...then, values}));
      }
      return rows;
    });

    /** Puts the notes' files on the phone. Gives what to call those that are lost. */
    const storeFilesOf = flow(function* (contents) {
      const names = unique(
        contents.flatMap(it => it.attachments).map(it => it.file_name),
      );
      const {lost, store} = yield gatherFiles(files, opened, names);
      yield store();
      return lost.map(name => opened.attachments[name]);
    });

    const bringBack = flow(function* (ids, report) {
      const read = some =>
        opened.db.read(sql => readNotesToBringBack(sql, some));
      const lost = [];
      for (const some of chunk(ids, BATCH_SIZE)) {
        const contents = (yield read(some)).flatMap(it => [
          it.note,
          ...it.versions.map(version => version.content),
        ]);
        lost.push(...(yield storeFilesOf(contents)));
      }
      const readBatches = onBatch =>
        inBatches(ids, some => read(some).then(onBatch), report);
      return {
        lost,
        done: yield library.change((sql, now) =>
          bringBackNotes(sql, readBatches, now),
        ),
      };
    });

    return {
      fetchPage: flow(function* (cursor, limit) {
        if (!opened?.db) {
          yield jobs.run('Opening the backup', open);
        }
        const words = queryWords(self.query);
        if (words.length > 0 && !isIndexed) {
          yield jobs.run('Reading the backup', report =>
            opened.db.write(sql => indexMissingNotes(sql, report)),
          );
          isIndexed = true;
        }
        const {change_count} = self.root.settings;
        if (comparedAt !== change_count) {
          const dates = yield library.read(readNoteDates);
          yield opened.db.write(sql => compareWithLibrary(sql, dates));
          comparedAt = change_count;
        }
        const offset = cursor ?? 0;
        const rows = yield describe(
          yield opened.db.read(sql =>
            readComparedPage(sql, words, offset, limit),
          ),
        );
        const alike = idsOf(rows.filter(row => row.detail === SAME));
        if (alike.length > 0) {
          yield opened.db.write(sql => markSame(sql, alike));
          return yield self.fetchPage(cursor, limit);
        }
        return {rows, cursor: rows.length === limit ? offset + limit : null};
      }),

      setQuery(query) {
        self.query = cut(query, 0, limitOf('query'));
        return self.restart();
      },

      readNote: flow(function* (id) {
        const note = salvageNote(
          yield opened.db.read(sql => readNote(sql, id)),
        );
        yield jobs.run(null, () => storeFilesOf([note]));
        return withCleanBody(note);
      }),

      setSelected(id, isSelected) {
        self.selection[isSelected ? 'add' : 'delete'](id);
      },

      selectAll: attempt(
        self,
        'The notes could not be selected',
        function* (state) {
          const ids = yield opened.db.read(sql =>
            readComparedIds(sql, queryWords(self.query), state),
          );
          self.selection.replace([...self.selection, ...ids]);
        },
      ),

      selectNone: () => self.selection.clear(),

      bringBack: attempt(self, 'Nothing was brought back', function* () {
        const ids = [...self.selection];
        const {done, lost} = yield jobs.run('Bringing notes back', report =>
          bringBack(ids, report),
        );
        self.selection.clear();
        undo.offer(`Brought back ${counted(ids.length, 'note')}`, () =>
          library.change((sql, now) => undoBringBack(sql, done, now), {
            title: 'Undoing',
          }),
        );
        if (lost.length > 0) {
          self.root.toasts.show({
            message: `Missing or altered in this backup: ${quotedList(lost)}`,
            is_error: true,
          });
        }
      }),

      close: () => self.whenLoaded().then(() => opened?.close()),
    };
  });
