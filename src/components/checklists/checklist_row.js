import {observer} from 'mobx-react';
import {memo} from 'react';
import {Pressable, Text, View} from 'react-native';
import layout from '../../theme/layout';
import {themed} from '../../theme/theme';
import {FONTS, TOUCH} from '../../theme/tokens';
import FieldButton from '../fields/field_button';
import useScreens from '../hooks/use_screens';
import FindMark from '../notes/find_mark';
import Icon from '../parts/icon';
import TickBox from '../parts/tick_box';
import Touchable from '../parts/touchable';
import Txt from '../parts/txt';
import {openSheet} from '../sheets/queue';
import LineInput from './line_input';
import {LINK_STATES} from './sources';

export const ROW_HEIGHT = 48;
export const INDENT = 28;

async function showDetails(note, line) {
  const act = await openSheet('checklist-row', {note, lineId: line.id});
  act?.();
  note.dropBlankLines();
}

const NoteLink = observer(({note, line, style}) => {
  const styles = useStyles();
  const screens = useScreens();
  const state = LINK_STATES[note.linkState(line.linked_note_id)];
  const color = state ? 'soft' : 'accent';
  return (
    <>
      <Touchable
        role="link"
        onPress={() => screens.showNote(line.linked_note_id)}
        style={styles.words}>
        <View style={styles.link}>
          <Icon name="note" size={17} color={color} />
          <Txt
            weight="medium"
            color={color}
            lines={2}
            style={[layout.shrink, style]}>
            {line.text}
          </Txt>
        </View>
        {state !== '' && (
          <Txt face="tiny" color="soft">
            {state}
          </Txt>
        )}
      </Touchable>
      <FieldButton
        label={`Options for ${line.text}`}
        icon="more"
        onPress={() => showDetails(note, line)}
      />
    </>
  );
});

function Words({
  note,
  line,
  name,
  amount,
  label,
  isTyped,
  ticksAnywhere,
  typingAt,
  style,
}) {
  const styles = useStyles();
  if (isTyped) {
    return (
      <LineInput note={note} line={line} typingAt={typingAt} style={style} />
    );
  }
  if (line.linked_note_id) {
    return <NoteLink note={note} line={line} style={style} />;
  }
  const open = () => showDetails(note, line);
  // The tick box and the button beside it say the same to a screen reader.
  return (
    <>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={ticksAnywhere ? () => note.toggleRow(line.id) : open}
        onLongPress={open}
        style={styles.words}>
        <Txt style={style}>
          {name}
          {amount !== '' && <Text style={styles.strong}>{` ${amount}`}</Text>}
        </Txt>
        {label !== '' && (
          <Txt face="tiny" color="soft">
            {label}
          </Txt>
        )}
      </Pressable>
      <FieldButton
        label={`Options for ${name} ${amount}`.trim()}
        icon="more"
        onPress={open}
      />
    </>
  );
}

/** Its props are plain values, so that only a row that changes is drawn again. */
export default memo(function ChecklistRow({
  checked,
  progress,
  gapAbove,
  heights,
  partIds,
  ...words
}) {
  const styles = useStyles();
  const {note, line, name, amount} = words;
  const text = `${name} ${amount}`.trim() || 'Empty item';
  return (
    <View
      onLayout={({nativeEvent}) =>
        nativeEvent.layout.height &&
        heights.set(line.id, nativeEvent.layout.height)
      }
      style={[
        styles.row,
        {marginTop: gapAbove, paddingStart: line.depth * INDENT},
      ]}>
      <FindMark note={note} inputs={partIds.split(' ')} />
      <Touchable
        role="checkbox"
        label={text}
        aria-checked={checked}
        onPress={() => note.toggleRow(line.id)}
        style={styles.tick}>
        <TickBox checked={checked} />
      </Touchable>
      <Words
        {...words}
        style={[
          progress && styles.strong,
          checked && [layout.struck, styles.done],
        ]}
      />
      {progress && (
        <>
          <Txt face="tiny" color="soft">
            {progress}
          </Txt>
          <FieldButton
            label={`${line.folded ? 'Unfold' : 'Fold'} ${text}`}
            icon={line.folded ? 'forward' : 'down'}
            onPress={() => note.foldRow(line.id, !line.folded)}
          />
        </>
      )}
    </View>
  );
});

const useStyles = themed(colors => ({
  row: {flexDirection: 'row', alignItems: 'center', minHeight: ROW_HEIGHT},
  tick: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH + 2,
    height: ROW_HEIGHT,
    marginStart: -12,
  },
  words: {
    flex: 1,
    justifyContent: 'center',
    minHeight: ROW_HEIGHT,
    paddingVertical: 5,
  },
  link: {flexDirection: 'row', alignItems: 'center', gap: 6},
  strong: {fontFamily: FONTS.semibold},
  done: {color: colors.soft},
}));
