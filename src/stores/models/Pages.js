import {compareShallow} from 'mobx';
import {types} from 'mobx-state-tree';
import {causeOf} from '../../rules/refusal';
import {isSame} from '../../utils/compare';
import {byId} from '../../utils/lists';
import {coalesced, createTaskQueue, noop} from '../../utils/tasks';
import Store from '../Store';
import {flow} from '../flow';

/**
 * The base of a list that is read a page at a time. A model built on it gives
 * `readPage(sql, cursor, limit)`, which returns `{rows, cursor}`.
 */
export default Store.named('Pages')
  .props({
    status: types.optional(
      types.enumeration(['loading', 'ready', 'failed']),
      'loading',
    ),
    cause: types.maybeNull(types.string),
    page_size: 40,
    restarts: 0,
  })
  .volatile(() => ({rows: [], cursor: null}))
  .actions(self => {
    // Reads run in turn, so an older result can never replace a newer one.
    const enqueue = createTaskQueue();
    let startsAgain = false;

    // Rows that have not changed keep their identity, and are not drawn again.
    function reusing(rows) {
      const known = byId(self.rows);
      const next = rows.map(row =>
        isSame(row, known.get(row.id)) ? known.get(row.id) : row,
      );
      return compareShallow(next, self.rows) ? self.rows : next;
    }

    return {
      fetchPage: (cursor, limit) =>
        self.root.library.read(sql => self.readPage(sql, cursor, limit)),

      whenLoaded: () => enqueue(noop),

      load: flow(function* (cursor, limit, merge) {
        try {
          const page = yield self.fetchPage(cursor, limit);
          self.rows = merge(page.rows);
          self.cursor = page.cursor;
          self.status = 'ready';
          self.afterLoad?.(page);
        } catch (error) {
          self.fail(error);
        }
      }),

      fail(error) {
        self.services.log.record('Reading a list', error);
        self.status = 'failed';
        self.cause = causeOf(error);
      },

      /** Reads again as much as has been read so far. */
      refresh: coalesced(() =>
        enqueue(() => {
          const limit = Math.max(
            self.page_size,
            startsAgain ? 0 : self.rows.length + 1,
          );
          startsAgain = false;
          return self.load(null, limit, reusing);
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
            self.load(self.cursor, self.page_size, rows => [
              ...byId([...self.rows, ...rows]).values(),
            ]),
        ),
      ),
    };
  });
