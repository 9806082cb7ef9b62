import {observer} from 'mobx-react';
import {Fragment} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {INBOX} from '../../rules/templates';
import {FLOATING_CLEARANCE, MARGIN} from '../../theme/tokens';
import NoteCard, {StillCard} from '../cells/note_card';
import Deferred from '../parts/deferred';
import {SectionLabel} from '../parts/group';
import PagedList from '../parts/paged_list';
import ViewHeading from './view_heading';

const USUAL_CARD_HEIGHT = 84;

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
  const {height} = useWindowDimensions();
  const items = withLabels(list.rows);
  const draw = (item, Card) =>
    item.kind === 'label' ? (
      <SectionLabel title={item.id} style={styles.label} />
    ) : (
      <Card
        list={list}
        row={item}
        folder={
          list.card_folder ?? list.root.folders.get(item.folder_id) ?? INBOX
        }
      />
    );
  // The list measures itself in several passes, which the screen need not wait for.
  const firstScreen = (
    <View style={[styles.list, styles.clipped]}>
      {heading}
      {items.slice(0, height / USUAL_CARD_HEIGHT).map(item => (
        <Fragment key={item.id}>{draw(item, StillCard)}</Fragment>
      ))}
    </View>
  );
  return (
    <Deferred meanwhile={firstScreen}>
      <PagedList
        pages={list}
        data={items}
        contentContainerStyle={styles.list}
        ListHeaderComponent={heading}
        renderItem={({item}) => draw(item, NoteCard)}
      />
    </Deferred>
  );
});

const styles = StyleSheet.create({
  list: {
    paddingHorizontal: MARGIN,
    paddingTop: 12,
    paddingBottom: FLOATING_CLEARANCE,
  },
  clipped: {flex: 1, overflow: 'hidden'},
  label: {marginTop: 2},
});
