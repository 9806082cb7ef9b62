import {observer} from 'mobx-react';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {layOut} from '../../rules/checklists/rows';
import {idsOf} from '../../utils/lists';
import {Row} from '../parts/group';
import ChecklistHeader from './checklist_header';
import {addLinkedIngredients} from './linking';
import NearbyRows from './nearby_rows';
import Sources from './sources';

const Ending = memo(({note, blockId, merges}) => (
  <>
    <Row
      icon="plus"
      title="Add item"
      color="soft"
      trailing={false}
      style={styles.action}
      onPress={() => note.addLine(blockId)}
    />
    <Row
      icon="linked"
      title="Add linked ingredients"
      color={merges ? 'accent' : 'soft'}
      weight={merges ? 'semibold' : 'regular'}
      trailing={false}
      style={styles.action}
      onPress={() => addLinkedIngredients(note, blockId)}
    />
  </>
));

const Checklist = observer(({note, block}) => {
  const {rows, total, ticked} = layOut(block, note.typing_line_id);
  return (
    <View
      role="group"
      aria-label={block.title || 'Checklist'}
      style={styles.block}>
      <ChecklistHeader
        note={note}
        blockId={block.id}
        title={block.title}
        merges={block.merges}
        total={total}
        ticked={ticked}
      />
      <Sources note={note} blockId={block.id} sources={block.sources} />
      <NearbyRows
        note={note}
        rows={rows.filter(
          row => !row.is_hidden || note.markOf(...idsOf(row.parts)),
        )}
        sources={block.sources}
      />
      <Ending note={note} blockId={block.id} merges={block.merges} />
    </View>
  );
});

export default observer(function Checklists({note}) {
  return note.checklists.map(block => (
    <Checklist key={block.id} note={note} block={block} />
  ));
});

const styles = StyleSheet.create({
  block: {marginBottom: 8},
  action: {gap: 13, paddingStart: 1},
});
