import {isSame} from '../../utils/compare';
import {byId} from '../../utils/lists';
import {coalesced, createTaskQueue} from '../../utils/tasks';
import Store from '../Store';

/**
 * The base of a list that is read a page at a time. A model built on it gives
 * `readPage(sql, cursor, limit)`, which returns `{rows, cursor}`.
 */
export default Store.named('Pages')
  .volatile(() => ({
    rows: [],
    cursor: null,
    page_size: 40,
    restarts: 0,
    /** loading, ready or failed */
    status: 'loading',
  }))
  .actions(self => {
    // Reads run in turn, so an older answer can never replace a newer one.
    const enqueue = createTaskQueue();
    let startsAgain = false;

    async function load(cursor, limit, merge) {
      try {
        const page = await self.root.db.read(sql =>
          self.readPage(sql, cursor, limit),
        );
        self.set({...page, rows: merge(page.rows), status: 'ready'});
      } catch {
        self.set({status: 'failed'});
      }
    }

    // Rows that have not changed keep their identity, and are not drawn again.
    function reusing(rows) {
      const known = byId(self.rows);
      return rows.map(row =>
        isSame(row, known.get(row.id)) ? known.get(row.id) : row,
      );
    }

    return {
      /** Reads again as much as has been read so far. */
      refresh: coalesced(() =>
        enqueue(() => {
          const limit = Math.max(
            self.page_size,
            startsAgain ? 0 : self.rows.length + 1,
          );
          startsAgain = false;
          return load(null, limit, reusing);
        }),
      ),

      /** Reads the first page, after a change to what the list is of. */
      restart() {
        startsAgain = true;
        self.restarts += 1;
        return self.refresh();
      },

      loadMore: coalesced(() =>
        enqueue(
          () =>
            self.cursor &&
            !startsAgain &&
            load(self.cursor, self.page_size, rows => [
              ...byId([...self.rows, ...rows]).values(),
            ]),
        ),
      ),
    };
  });
