import {readRows} from '../db/note_rows';
import {readDatesAfter, readLatest, readLatestTitles} from '../db/overview';
import {toCalendarDate} from '../rules/dates';
import {listUpcoming} from '../rules/upcoming';
import {isSame} from '../utils/compare';
import {idsOf, pick} from '../utils/lists';
import {coalesced} from '../utils/tasks';
import Store from './Store';
import {flow} from './flow';

const RECENT_NOTES = 6;

/** What Home shows beside its folders. */
export default Store.named('Overview')
  .props({is_loading: true})
  .volatile(() => ({recent: [], titles: {}, dates: []}))
  .views(self => ({
    get upcoming() {
      const {active, isMissed, synced_at} = self.root.reminders;
      return listUpcoming(
        active,
        isMissed,
        self.dates,
        Math.max(self.now(), synced_at),
      );
    },
  }))
  .actions(self => ({
    refresh: coalesced(() =>
      self.root.library
        .read(self.read)
        .catch(self.services.log.recorder('Reading Home'))
        .then(self.finishLoading),
    ),

    finishLoading() {
      self.is_loading = false;
    },

    read: flow(function* (sql) {
      const parts = {
        recent: yield readRows(sql, idsOf(yield readLatest(sql, RECENT_NOTES))),
        titles: yield readLatestTitles(sql),
        dates: yield readDatesAfter(sql, toCalendarDate(self.now())),
      };
      Object.assign(
        self,
        pick(
          parts,
          Object.keys(parts).filter(key => !isSame(parts[key], self[key])),
        ),
      );
      // From its first sync on, that store keeps these up to date itself.
      if (self.root.reminders.synced_at === 0) {
        yield self.root.reminders.readActive(sql);
      }
    }),
  }));
