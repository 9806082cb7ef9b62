import {computed} from 'mobx';
import {observer} from 'mobx-react';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTone} from '../../theme/theme';
import {isSame} from '../../utils/compare';
import FindMark from '../notes/find_mark';
import {Group} from '../parts/group';
import {Problem} from '../parts/input';
import {FIELD_INPUTS} from './field_inputs';
import {NamedLine} from './named_line';

const FieldLine = observer(({note, field, chain}) => {
  // Compared by content, so that a keystroke in one field redraws no other.
  const state = useMemo(
    () => computed(() => note.inputFor(field), {equals: isSame}),
    [note, field],
  ).get();
  const {Input} = FIELD_INPUTS[field.type];
  return (
    <NamedLine name={field.name}>
      <FindMark note={note} inputs={[field.id]} />
      <Input note={note} field={field} state={state} chain={chain} />
      {!!state.problem && (
        <View style={styles.problem}>
          <Problem text={state.problem} />
        </View>
      )}
    </NamedLine>
  );
});

export default observer(function FieldPanel({note, chain}) {
  const {fields, color} = note.folder;
  const {card} = useTone(color);
  return (
    fields.length > 0 && (
      <Group style={[styles.panel, {backgroundColor: card}]}>
        {fields.map(field => (
          <FieldLine key={field.id} note={note} field={field} chain={chain} />
        ))}
      </Group>
    )
  );
});

const styles = StyleSheet.create({
  panel: {marginVertical: 6},
  problem: {marginTop: -8, marginBottom: 4},
});
