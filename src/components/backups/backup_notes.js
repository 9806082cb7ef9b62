import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {dotted} from '../../rules/words';
import layout from '../../theme/layout';
import {TOUCH} from '../../theme/tokens';
import {runsOf} from '../../utils/lists';
import {GroupItem, Row, SectionHeader} from '../parts/group';
import PagedList from '../parts/paged_list';
import TickBox from '../parts/tick_box';
import Touchable from '../parts/touchable';
import {openSheet} from '../sheets/queue';

const SECTIONS = {
  missing: 'Not on this phone',
  different: 'Different now',
  same: 'Same as now',
};

const BackupNote = observer(({contents, row}) => {
  const isSelected = contents.selection.has(row.id);
  const canSelect = row.state !== 'same';

  async function preview() {
    const isWanted = await openSheet('note-preview', {
      title: row.label,
      subtitle: dotted(row.folder_name, 'As it is in this backup'),
      load: () => contents.readNote(row.id),
      action: canSelect && !isSelected && 'Select to bring back',
    });
    if (isWanted) {
      contents.setSelected(row.id, true);
    }
  }

  return (
    <View style={styles.note}>
      {canSelect && (
        <Touchable
          role="checkbox"
          label={row.label}
          aria-checked={isSelected}
          onPress={() => contents.setSelected(row.id, !isSelected)}
          style={styles.tick}>
          <TickBox checked={isSelected} />
        </Touchable>
      )}
      <Row
        title={row.label}
        detail={
          row.state === 'different'
            ? row.detail
            : dotted(row.folder_name, row.detail)
        }
        onPress={preview}
        style={layout.fill}
      />
    </View>
  );
});

const Heading = observer(({contents, rows}) => {
  const [{state}] = rows;
  const hasAll = rows.every(row => contents.selection.has(row.id));
  return (
    <SectionHeader
      title={SECTIONS[state]}
      action={state !== 'same' && (hasAll ? 'Select none' : 'Select all')}
      onPress={() =>
        hasAll ? contents.selectNone() : contents.selectAll(state)
      }
    />
  );
});

export default observer(function BackupNotes({contents}) {
  const items = runsOf(contents.rows, row => row.state).flatMap(rows => [
    {kind: 'heading', id: `above ${rows[0].id}`, rows},
    ...rows.map((row, index) => ({id: row.id, row, index, count: rows.length})),
  ]);
  return (
    <PagedList
      pages={contents}
      data={items}
      contentContainerStyle={layout.content}
      ListEmptyComponent={
        <Row
          title={contents.query ? 'No matches' : 'This backup has no notes'}
          color="soft"
        />
      }
      renderItem={({item: {kind, rows, row, index, count}}) =>
        kind === 'heading' ? (
          <Heading contents={contents} rows={rows} />
        ) : (
          <GroupItem index={index} count={count}>
            <BackupNote contents={contents} row={row} />
          </GroupItem>
        )
      }
    />
  );
});

const styles = StyleSheet.create({
  note: {flexDirection: 'row'},
  tick: {
    width: TOUCH + 4,
    marginStart: -14,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
