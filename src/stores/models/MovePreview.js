import {types} from 'mobx-state-tree';
import {readRows} from '../../db/note_rows';
import {readNotes} from '../../db/note_reads';
import {liveValues, previewPlaces} from '../../rules/placing';
import {idsOf, toggled} from '../../utils/lists';
import {flow} from '../flow';
import Pages from './Pages';

/** The notes of a move, each value with its `outcome`. */
export default Pages.named('MovePreview')
  .props({
    note_ids: types.frozen(),
    fields: types.frozen(),
    /** By note id, the offers that have been ticked. */
    accepted: types.frozen({}),
  })
  .actions(self => ({
    readPage: flow(function* (sql, cursor, limit) {
      const end = (cursor ?? 0) + limit;
      const rows = yield readRows(sql, self.note_ids.slice(end - limit, end));
      const offers = {};
      for (const note of yield readNotes(sql, idsOf(rows))) {
        [{offers: offers[note.id]}] = yield self.root.suggestions.forMove(
          sql,
          note,
          [{name: '', fields: self.fields}],
        );
      }
      const asShown = ({values, folder_id}) => [
        ...liveValues(values, self.root.folders.get(folder_id)?.fields ?? []),
        ...values.filter(value => value.retained),
      ];
      return {
        rows: rows.map(row => ({
          ...row,
          offers: offers[row.id],
          values: asShown({
            ...row,
            values: previewPlaces(row.values, self.fields),
          }),
        })),
        cursor: end < self.note_ids.length ? end : null,
      };
    }),

    toggleOffer(noteId, offer) {
      self.accepted = {
        ...self.accepted,
        [noteId]: toggled(self.accepted[noteId] ?? [], offer),
      };
    },
  }));
