import {typeOf} from '../../rules/field_types';
import {newNote} from '../../rules/notes';
import {tagsIn} from '../../rules/tags';
import {counted} from '../../rules/words';
import ValueDraft from '../../stores/models/ValueDraft';
import {coalesced} from '../../utils/tasks';
import {chooseAction} from '../sheets/questions';
import {openSheet} from '../sheets/queue';

function draftOf(list, values) {
  const record = {...newNote(list.folder, list.now()), values};
  const draft = list.root.spawn(ValueDraft, {id: record.id});
  draft.load(record);
  return draft;
}

/** As in the editor, what was typed is kept however the sheet is closed, and on leaving the app. */
export async function editCell(list, row, field) {
  const draft = draftOf(list, row.values);
  let saved = row.values;
  const save = coalesced(async () => {
    const {values} = draft;
    if (
      values !== saved &&
      (await list.root.bulk_edits.setValue(
        [row.id],
        field,
        draft.valueIn(field),
        row.label,
      ))
    ) {
      saved = values;
    }
  });
  const stopWatching = list.services.system.onActiveChange(save);
  await openSheet('value', {title: row.label, draft, field}).finally(
    stopWatching,
  );
  draft.reportInvalidInput();
  await save();
}

export function editSelection(list) {
  const ids = [...list.selection];
  const title = `Edit ${counted(ids.length, 'note')}`;
  const {bulk_edits} = list.root;
  const finish = wasDone => wasDone && list.stopSelecting();

  async function setValue(field) {
    const draft = draftOf(list, []);
    finish(
      (await openSheet('value', {title, draft, field, isForMany: true})) &&
        (await bulk_edits.setValue(ids, field, draft.valueIn(field))),
    );
  }

  async function addTag() {
    const typed = await openSheet('prompt', {
      title,
      label: 'Tag',
      action: 'Add tag',
      check: text => (tagsIn(text).length > 0 ? null : 'Enter a tag.'),
    });
    finish(typed && (await bulk_edits.addTags(ids, typed)));
  }

  return chooseAction(title, '', [
    {title: 'Add a tag', icon: 'hash', value: addTag},
    ...list.folder.fields.map(field => ({
      title: `Set ${field.name}`,
      icon: typeOf(field).icon,
      value: () => setValue(field),
    })),
  ]);
}
