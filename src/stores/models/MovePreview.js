import {types} from 'mobx-state-tree';
import {readRows} from '../../db/note_rows';
import {liveValues, previewPlaces} from '../../rules/placing';
import Pages from './Pages';

/** The notes of a move, each value with its `outcome`. */
export default Pages.named('MovePreview')
  .props({note_ids: types.frozen(), fields: types.frozen()})
  .views(self => ({
    async readPage(sql, cursor, limit) {
      const end = (cursor ?? 0) + limit;
      const rows = await readRows(sql, self.note_ids.slice(end - limit, end));
      const asShown = ({values, folder_id}) => [
        ...liveValues(values, self.root.folders.get(folder_id)?.fields ?? []),
        ...values.filter(value => value.retained),
      ];
      return {
        rows: rows.map(row => ({
          ...row,
          values: asShown({
            ...row,
            values: previewPlaces(row.values, self.fields),
          }),
        })),
        cursor: end < self.note_ids.length ? end : null,
      };
    },
  }));
