import {computed, reaction} from 'mobx';
import {observer} from 'mobx-react';
import {useContext, useEffect, useMemo, useRef} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useTheme, useTone} from '../../theme/theme';
import {isSame} from '../../utils/compare';
import FindMark from '../notes/find_mark';
import {Group} from '../parts/group';
import {Problem} from '../parts/input';
import {ScrollAreaContext} from '../parts/scroll_area';
import {FIELD_INPUTS} from './field_inputs';
import {NamedLine} from './named_line';

/** Stands in for the cursor on a field that has none. */
const Reached = observer(({note, field}) => {
  const area = useContext(ScrollAreaContext);
  const mark = useRef(null);
  const {colors} = useTheme();
  useEffect(
    () =>
      reaction(
        () => note.focus_request,
        request => {
          if (request?.input === field.id) {
            Keyboard.dismiss();
            note.enterInput(field.id);
            area.reveal(mark);
          }
        },
      ),
    [area, note, field.id],
  );
  return (
    <View
      ref={mark}
      collapsable={false}
      style={[
        styles.reached,
        note.focused_input === field.id && {backgroundColor: colors.accent},
      ]}
    />
  );
});

export const FieldLine = observer(({note, field, chain}) => {
  // Compared by content, so that a keystroke in one field redraws no other.
  const state = useMemo(
    () => computed(() => note.inputFor(field), {equals: isSame}),
    [note, field],
  ).get();
  const {Input, is_picked} = FIELD_INPUTS[field.type];
  return (
    <NamedLine name={field.name}>
      {is_picked && <Reached note={note} field={field} />}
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
  reached: {position: 'absolute', start: -7, top: 11, bottom: 11, width: 2},
  problem: {marginTop: -8, marginBottom: 4},
});
