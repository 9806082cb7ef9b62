import {observer} from 'mobx-react';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {layOut} from '../../rules/checklists/rows';
import layout from '../../theme/layout';
import {idsOf} from '../../utils/lists';
import {TextButton} from '../parts/button';
import {Row} from '../parts/group';
import ChecklistHeader from './checklist_header';
import {addLinkedIngredients} from './linking';
import NearbyRows from './nearby_rows';
import Sources from './sources';

const Ending = memo(({note, blockId, merges, isEmpty, ticked, hidesTicked}) => (
  <>
    <Row
      icon="plus"
      title="Add item"
      color="soft"
      trailing={false}
      style={styles.action}
      onPress={() => note.addLine(blockId)}
    />
    {(merges || isEmpty) && (
      <Row
        icon="linked"
        title="Add linked ingredients"
        color={merges ? 'accent' : 'soft'}
        weight={merges ? 'semibold' : 'regular'}
        trailing={false}
        style={styles.action}
        onPress={() => addLinkedIngredients(note, blockId)}
      />
    )}
    {ticked > 0 && (
      <View style={[layout.row, styles.ticked]}>
        <Row
          icon={hidesTicked ? 'forward' : 'up'}
          title={
            hidesTicked ? `${ticked} ticked` : `Fold away ${ticked} ticked`
          }
          color="soft"
          trailing={false}
          aria-expanded={!hidesTicked}
          style={[styles.action, layout.fill]}
          onPress={() => note.setHidesTicked(blockId, !hidesTicked)}
        />
        <TextButton
          title="Clear"
          label="Clear ticked items"
          face="small"
          removesItself
          onPress={() => note.clearTicked(blockId)}
        />
      </View>
    )}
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
      <Ending
        note={note}
        blockId={block.id}
        merges={block.merges}
        isEmpty={total === 0}
        ticked={ticked}
        hidesTicked={!!block.hides_ticked}
      />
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
  ticked: {marginEnd: -12},
  action: {gap: 13, paddingStart: 1},
});
