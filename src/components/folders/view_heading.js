import {observer} from 'mobx-react';
import {describeFilter} from '../../rules/filters';
import {limitOf} from '../../rules/limits';
import {nameProblem} from '../../rules/names';
import {cut} from '../../rules/text';
import {counted} from '../../rules/words';
import {byId, without} from '../../utils/lists';
import {SectionHeader} from '../parts/group';
import {openSheet} from '../sheets/queue';
import Summary from './summary';

export async function saveView(list) {
  const {fields, saved_views} = list.folder;
  const described = list.conditions.map(({field_id}) =>
    describeFilter(byId(fields).get(field_id), list.filters[field_id], fields),
  );
  const name = await openSheet('prompt', {
    title: 'Save this view on Home',
    label: 'View name',
    initial:
      list.saved_view?.name ?? cut(described.join(', '), 0, limitOf('name')),
    action: 'Save',
    check: text =>
      nameProblem(text, without(saved_views, list.view_id), 'view'),
  });
  if (name) {
    list.saveView(name);
  }
}

/** What stands above the notes of a filtered or summarised folder. */
export default observer(function ViewHeading({list}) {
  return (
    (list.conditions.length > 0 || !!list.summary) && (
      <>
        <Summary list={list} />
        <SectionHeader
          title={counted(list.match_count ?? list.folder.note_count, 'note')}
          action="Save view"
          onPress={() => saveView(list)}
        />
      </>
    )
  );
});
