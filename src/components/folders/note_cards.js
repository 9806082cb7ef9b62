import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import {INBOX} from '../../rules/templates';
import {FLOATING_CLEARANCE, MARGIN} from '../../theme/tokens';
import NoteCard from '../cells/note_card';
import {SectionLabel} from '../parts/group';
import PagedList from '../parts/paged_list';
import ViewHeading from './view_heading.js';

const label = id => ({id, kind: 'label'});

function withLabels(rows) {
  const pinned = rows.filter(row => row.pinned);
  const rest = rows.slice(pinned.length);
  return pinned.length > 0
    ? [
        label('Pinned'),
        ...pinned,
        ...(rest.length > 0 ? [label('Notes')] : []),
        ...rest,
      ]
    : rows;
}

export default observer(function NoteCards({
  list,
  heading = <ViewHeading list={list} />,
}) {
  return (
    <PagedList
      pages={list}
      data={withLabels(list.rows)}
      contentContainerStyle={styles.list}
      ListHeaderComponent={heading}
      renderItem={({item}) =>
        item.kind === 'label' ? (
          <SectionLabel title={item.id} style={styles.label} />
        ) : (
          <NoteCard
            list={list}
            row={item}
            folder={
              list.card_folder ?? list.root.folders.get(item.folder_id) ?? INBOX
            }
          />
        )
      }
    />
  );
});

const styles = StyleSheet.create({
  list: {
    paddingHorizontal: MARGIN,
    paddingTop: 12,
    paddingBottom: FLOATING_CLEARANCE,
  },
  label: {marginTop: 2},
});
