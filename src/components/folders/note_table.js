import {observer} from 'mobx-react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {showValue, typeOf} from '../../rules/field_types';
import {liveValue} from '../../rules/placing';
import layout from '../../theme/layout';
import {FLOATING_CLEARANCE} from '../../theme/tokens';
import {
  CELL_PADDING,
  Headings,
  NoteLine,
  ROW_HEIGHT,
  Totals,
} from '../cells/table_lines';
import {FIELD_INPUTS} from '../fields/field_inputs';
import PagedList from '../parts/paged_list';

const TITLE_WIDTH = 136;
const DIGIT_WIDTH = 9.5;

/** A column of figures grows to its longest, since a cut number reads as another. */
function columnWidth({rows, totals, root}, field) {
  const figures = typeOf(field).has_total
    ? [...rows.map(row => liveValue(row.values, field)), ...totals].filter(
        it => it?.field_id === field.id,
      )
    : [];
  return figures.reduce(
    (widest, value) =>
      Math.max(
        widest,
        showValue(value, root.locale).length * DIGIT_WIDTH + 2 * CELL_PADDING,
      ),
    FIELD_INPUTS[field.type].column_width,
  );
}

export default observer(function NoteTable({list, folder}) {
  const {fontScale, width: windowWidth} = useWindowDimensions();
  const scrolled = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(
    event => {
      scrolled.value = event.contentOffset.x;
    },
    [scrolled],
  );
  const stickyStyle = useAnimatedStyle(
    () => ({transform: [{translateX: scrolled.value}]}),
    [scrolled],
  );
  const scale = Math.max(1, fontScale);
  const widths = new Map(
    folder.fields.map(field => [field, columnWidth(list, field)]),
  );
  const table = {
    fields: folder.fields,
    rowHeight: ROW_HEIGHT * scale,
    titleWidth: Math.min(TITLE_WIDTH * scale, windowWidth / 2),
    widthOf: field => widths.get(field) * scale,
    stickyStyle,
  };
  const width = folder.fields.reduce(
    (all, field) => all + table.widthOf(field),
    table.titleWidth,
  );
  return (
    <Animated.ScrollView
      horizontal
      bounces={false}
      onScroll={onScroll}
      scrollEventThrottle={16}
      style={!list.is_selecting && styles.clearOfButton}>
      <View style={{width: Math.max(width, windowWidth)}}>
        <Headings table={table} list={list} folder={folder} />
        <View
          style={[
            layout.shrink,
            {flexBasis: list.rows.length * table.rowHeight},
          ]}>
          <PagedList
            pages={list}
            data={list.rows}
            renderItem={({item}) => (
              <NoteLine table={table} list={list} row={item} />
            )}
          />
        </View>
        <Totals table={table} list={list} />
      </View>
    </Animated.ScrollView>
  );
});

const styles = StyleSheet.create({
  clearOfButton: {marginBottom: FLOATING_CLEARANCE - 8},
});
