import {observer} from 'mobx-react';
import {View} from 'react-native';
import Animated from 'react-native-reanimated';
import {liveValue} from '../../rules/placing';
import {sortChoices} from '../../rules/sorting';
import layout from '../../theme/layout';
import {themed, useTheme, useTone} from '../../theme/theme';
import {MARGIN, TOUCH} from '../../theme/tokens';
import FieldValue from '../fields/field_value';
import {editCell} from '../folders/edit_values';
import Icon from '../parts/icon';
import TickBox from '../parts/tick_box';
import Touchable from '../parts/touchable';
import Txt from '../parts/txt';
import {Marker} from './card_face';
import NoteTarget from './note_target';

export const ROW_HEIGHT = 46;
export const CELL_PADDING = 12;
const MOST_TOTALS = 2;

const inCell = draw => (field, style) => (
  <View key={field.id} style={style}>
    {draw(field)}
  </View>
);

/** One line of the table. Its first cell stays put as the rest scroll under it. */
function Line({table, ground, first, cellFor}) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.line,
        {backgroundColor: ground, minHeight: table.rowHeight},
      ]}>
      <Animated.View
        style={[
          styles.first,
          {backgroundColor: ground, width: table.titleWidth},
          table.stickyStyle,
        ]}>
        {first}
      </Animated.View>
      {table.fields.map((field, at) => cellFor(field, table.cellStyles[at]))}
    </View>
  );
}

export function Headings({table, list, folder}) {
  const styles = useStyles();
  const {ink, card} = useTone(folder.color);
  const choices = sortChoices({...folder, fields: table.fields});
  const heading = ({id}) => {
    const {name, is_current, next_descending} = choices.find(
      it => it.id === id,
    );
    return (
      <Touchable
        label={`Sort by ${name}`}
        onPress={() => list.sortBy(id, next_descending)}
        style={[layout.tightRow, styles.heading]}>
        <Txt
          face="small"
          weight="semibold"
          color={ink}
          lines={2}
          style={layout.shrink}>
          {name}
        </Txt>
        {is_current && (
          <Icon
            name={folder.sort_descending ? 'arrow_down' : 'arrow_up'}
            size={14}
            color={ink}
          />
        )}
      </Touchable>
    );
  };
  return (
    <Line
      table={table}
      ground={card}
      first={heading({id: 'title'})}
      cellFor={inCell(heading)}
    />
  );
}

export const NoteLine = observer(({table, list, row}) => {
  const {colors} = useTheme();
  const first = (
    <>
      {list.is_selecting && <TickBox checked={list.selection.has(row.id)} />}
      <Txt face="small" weight="semibold" lines={2} style={layout.shrink}>
        {row.label}
      </Txt>
      {row.pinned && <Marker label="Pinned" name="pin" filled />}
    </>
  );
  function editTappedCell({nativeEvent}) {
    const field = table.fieldAt(nativeEvent.pageX);
    return field && editCell(list, row, field);
  }
  return (
    <NoteTarget list={list} row={row} intercept={editTappedCell}>
      <Line
        table={table}
        ground={colors.background}
        first={first}
        cellFor={(field, style) =>
          liveValue(row.values, field) ? (
            <FieldValue
              key={field.id}
              value={liveValue(row.values, field)}
              face="small"
              style={style}
            />
          ) : (
            <View key={field.id} style={style} />
          )
        }
      />
    </NoteTarget>
  );
});

export const Totals = observer(({table, list}) => {
  const {colors} = useTheme();
  const {totals} = list;
  const styles = useStyles();
  function totalsOf(field) {
    const all = totals[field.id] ?? [];
    const shown =
      all.length > MOST_TOTALS ? [all[0], `+${all.length - 1} more`] : all;
    return (
      all.length > 0 && (
        <Touchable
          onPress={() => list.setSummary({measure: `total ${field.id}`})}
          style={styles.sums}>
          {shown.map(text => (
            <Txt key={text} face="small" weight="semibold">
              {text}
            </Txt>
          ))}
        </Touchable>
      )
    );
  }
  const first = (
    <Txt face="small" weight="semibold">
      Total
    </Txt>
  );
  return (
    Object.values(totals).flat().length > 0 && (
      <Line
        table={table}
        ground={colors.well}
        first={first}
        cellFor={inCell(totalsOf)}
      />
    )
  );
});

const useStyles = themed(colors => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  first: {
    zIndex: 1,
    alignSelf: 'stretch',

    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingStart: MARGIN,
    paddingEnd: 8,
    borderEndWidth: 1,
    borderEndColor: colors.line,
  },

  sums: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minWidth: TOUCH,
    minHeight: TOUCH,
  },
  heading: {minHeight: ROW_HEIGHT - 1, maxWidth: '100%'},
}));
