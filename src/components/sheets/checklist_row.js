import {useState} from 'react';
import {View} from 'react-native';
import {MANUAL, wordsOf} from '../../rules/checklists/rows';
import layout from '../../theme/layout';
import {themed} from '../../theme/theme';
import {TOUCH} from '../../theme/tokens';
import {ROW_MOVES} from '../checklists/row_moves';
import {Controls} from '../fields/named_line';
import Button from '../parts/button';
import Chip from '../parts/chip';
import {Group, Row} from '../parts/group';
import Input from '../parts/input';
import Txt from '../parts/txt';
import Sheet, {useCloseSheet} from './sheet';

function Parts({note, row, sources}) {
  const styles = useStyles();
  return (
    <Group>
      {row.parts.map(part =>
        part.source_note_id ? (
          <Row
            key={part.id}
            title={part.text}
            value={
              sources.find(it => it.note_id === part.source_note_id)?.title
            }
          />
        ) : (
          <Controls key={part.id}>
            <Input
              label="Your own item"
              defaultValue={part.text}
              onChangeText={text => note.rewordLine(part.id, text)}
              style={styles.own}
            />
            <Txt face="small" color="soft">
              {MANUAL}
            </Txt>
          </Controls>
        ),
      )}
    </Group>
  );
}

/** A merged, linked or copied row: its parts, and its moves. Answers with an action to run. */
export default function ChecklistRowSheet({note, lineId}) {
  const close = useCloseSheet();
  // Held still, since editing a part can take it out of the row.
  const [{row}] = useState(() => note.rowOf(lineId));
  const footer = (
    <View style={layout.row}>
      <Button
        title="Delete item"
        kind="danger_text"
        style={layout.fill}
        onPress={() => close(() => note.removeRow(lineId))}
      />
      <Button title="Done" style={layout.fill} onPress={() => close()} />
    </View>
  );
  return (
    <Sheet title={wordsOf(row)[0]} footer={footer}>
      <View style={layout.stack}>
        {!row.line.linked_note_id && (
          <Parts
            note={note}
            row={row}
            sources={note.checklistWith(lineId).sources}
          />
        )}
        <View style={layout.wrap}>
          {row.is_typed && (
            <Chip
              title="Turn into a note"
              onPress={() => close(() => note.turnIntoNote(lineId))}
            />
          )}
          {ROW_MOVES.map(({direction, label}) => (
            <Chip
              key={direction}
              title={label}
              onPress={() => close(() => note.shiftRow(lineId, direction))}
            />
          ))}
        </View>
      </View>
    </Sheet>
  );
}

const useStyles = themed(colors => ({
  own: {
    flex: 1,
    minHeight: TOUCH,
    marginVertical: 6,
    marginStart: -8,
    marginEnd: 12,
    paddingHorizontal: 8,
    borderRadius: 8,
    backgroundColor: colors.raised,
  },
}));
