import {editInBulk, undoBulkEdit} from '../db/bulk_edits';
import {addingTags, settingValue} from '../rules/bulk_edits';
import {counted, shortened} from '../rules/words';
import {pick} from '../utils/lists';
import Store from './Store';
import {attempt} from './flow';

/** Edits of notes that are not open: one cell of the table, or a whole selection. */
export default Store.named('BulkEdits').actions(self => {
  const run = attempt(
    self,
    'The notes were not changed',
    function* (ids, edit, what, label) {
      const {library, undo} = self.root;
      const progress = {title: 'Changing notes'};
      const done = yield library.change(
        (sql, now, report) => editInBulk(sql, ids, edit, now, report),
        progress,
      );
      if (done.edited.length > 0) {
        const whom = label
          ? `“${shortened(label)}”`
          : counted(done.edited.length, 'note');
        undo.offer(`${what} on ${whom}`, () =>
          library.change(
            (sql, now, report) => undoBulkEdit(sql, edit, done, report),
            progress,
          ),
        );
      }
    },
  );

  return {
    /** `label` names a single note in the message. */
    setValue: (ids, field, content, label) =>
      run(
        ids,
        settingValue(field, content && pick(content, ['data', 'currency'])),
        `${content ? 'Set' : 'Cleared'} ${field.name}`,
        label,
      ),
    addTags: (ids, typed) => run(ids, addingTags(typed), 'Added a tag'),
  };
});
