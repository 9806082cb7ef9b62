import {readRows} from '../../db/note_rows';
import {readLatest, readPinned} from '../../db/overview';
import {suggestTags} from '../../db/suggestions';
import {idsOf} from '../../utils/lists';
import {flow} from '../flow';
import Pages from './Pages';

/** Every live note: the pinned ones, and then the latest edited first. */
export default Pages.named('AllNotes').actions(self => ({
  readPage: flow(function* (sql, cursor, limit) {
    const pinned = cursor
      ? []
      : yield readRows(sql, idsOf(yield readPinned(sql)));
    const latest = yield readLatest(
      sql,
      limit + pinned.length,
      cursor ?? undefined,
    );
    const rest = (yield readRows(sql, idsOf(latest))).filter(
      row => !row.pinned,
    );
    return {
      rows: [...pinned, ...rest],
      cursor: latest.length < limit ? null : latest.at(-1).seq,
    };
  }),

  readTags: () => self.root.library.read(sql => suggestTags(sql, '', 40)),
}));
