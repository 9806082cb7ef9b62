import {observer} from 'mobx-react';
import {ScrollView, StyleSheet, View, useWindowDimensions} from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {showValue, typeOf} from '../../rules/field_types';
import {liveValues} from '../../rules/placing';
import layout from '../../theme/layout';
import {useTone} from '../../theme/theme';
import {FLOATING_CLEARANCE, MARGIN} from '../../theme/tokens';
import {
  CELL_PADDING,
  Headings,
  NoteLine,
  ROW_HEIGHT,
  Totals,
} from '../cells/table_lines';
import {FIELD_INPUTS} from '../fields/field_inputs';
import Icon from '../parts/icon';
import PagedList from '../parts/paged_list';
import ViewHeading from './view_heading.js';

const TITLE_WIDTH = 136;
const DIGIT_WIDTH = 9.5;

/** A column of figures grows to its longest, since a cut number reads as another. */
function columnWidth({rows, totals, root}, field) {
  const figures = typeOf(field).has_total
    ? [
        ...rows
          .flatMap(row => liveValues(row.values, [field]))
          .map(value => showValue(value, root.locale)),
        ...(totals[field.id] ?? []),
      ]
    : [];
  // A heading has two lines.
  const heading = Math.min(
    field.name.length,
    Math.max(
      field.name.length / 2 + 3,
      ...field.name.split(' ').map(word => word.length),
    ),
  );
  return figures.reduce(
    (widest, text) =>
      Math.max(widest, text.length * DIGIT_WIDTH + 2 * CELL_PADDING),
    Math.max(
      FIELD_INPUTS[field.type].column_width,
      heading * DIGIT_WIDTH + 3 * CELL_PADDING,
    ),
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
    /** The field whose column is under a point of the screen. */
    fieldAt(x) {
      let end = table.titleWidth - scrolled.value;
      return (
        x > table.titleWidth &&
        folder.fields.find(field => (end += table.widthOf(field)) > x)
      );
    },
  };
  const width = folder.fields.reduce(
    (all, field) => all + table.widthOf(field),
    table.titleWidth,
  );
  const hidden = width - windowWidth;
  const hintStyle = useAnimatedStyle(
    () => ({opacity: scrolled.value < hidden - CELL_PADDING ? 1 : 0}),
    [scrolled, hidden],
  );
  const {ink, card} = useTone(folder.color);
  return (
    <>
      {(list.conditions.length > 0 || !!list.summary) && (
        <ScrollView style={styles.heading} contentContainerStyle={styles.inset}>
          <ViewHeading list={list} />
        </ScrollView>
      )}
      <View style={layout.fill}>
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
        {hidden > 0 && (
          <Animated.View
            testID="More columns"
            style={[
              styles.hint,
              {height: table.rowHeight - 1, backgroundColor: card},
              hintStyle,
            ]}>
            <Icon name="forward" size={16} color={ink} />
          </Animated.View>
        )}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  heading: {flexGrow: 0, maxHeight: '40%'},
  inset: {paddingHorizontal: MARGIN, paddingTop: 12},
  hint: {
    position: 'absolute',
    end: 0,
    paddingHorizontal: 4,
    justifyContent: 'center',
    pointerEvents: 'none',
    boxShadow: '-4px 0 6px -2px rgba(0, 0, 0, 0.2)',
  },
  clearOfButton: {marginBottom: FLOATING_CLEARANCE - 8},
});
