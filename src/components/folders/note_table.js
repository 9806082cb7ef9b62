import {reaction} from 'mobx';
import {observer} from 'mobx-react';
import {useEffect, useMemo, useRef} from 'react';
import {
  FlatList,
  ScrollView,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {showValue, typeOf} from '../../rules/field_types';
import {liveValues} from '../../rules/placing';
import layout from '../../theme/layout';
import {useTone} from '../../theme/theme';
import {FLOATING_CLEARANCE, MARGIN, SMALL_PHONE} from '../../theme/tokens';
import {sum} from '../../utils/lists';
import {
  CELL_PADDING,
  Headings,
  NoteLine,
  ROW_HEIGHT,
  Totals,
} from '../cells/table_lines';
import {FIELD_INPUTS} from '../fields/field_inputs';
import Icon from '../parts/icon';
import ViewHeading from './view_heading';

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

/** The table's measures. They keep their identity, so that its lines are not drawn again. */
function useTable(list, scrolled) {
  const {fontScale, width: windowWidth} = useWindowDimensions();
  const stickyStyle = useAnimatedStyle(
    () => ({transform: [{translateX: scrolled.value}]}),
    [scrolled],
  );
  const {fields} = list.card_folder;
  const measured = fields.map(field => columnWidth(list, field)).join();
  return useMemo(() => {
    const scale = Math.max(1, fontScale);
    const titleWidth = Math.min(TITLE_WIDTH * scale, windowWidth / 2);
    const widths = measured.split(',').map(it => it * scale);
    const endOf = index => titleWidth + sum(widths.slice(0, index + 1));
    return {
      fields,
      titleWidth,
      stickyStyle,
      rowHeight: ROW_HEIGHT * scale,
      width: endOf(fields.length),
      cellStyles: fields.map((field, at) => ({
        width: widths[at],
        paddingHorizontal: CELL_PADDING,
        ...(typeOf(field).has_total && {
          alignItems: 'flex-end',
          textAlign: 'right',
        }),
      })),
      /** The field whose column is under a point of the screen. */
      fieldAt: x =>
        x > titleWidth &&
        fields.find((field, at) => endOf(at) - scrolled.value > x),
    };
  }, [fields, measured, fontScale, windowWidth, stickyStyle, scrolled]);
}

/** Its lines are of one height, so they need no measuring. */
const Lines = observer(({list, table}) => {
  const scroller = useRef(null);
  const {height} = useWindowDimensions();
  const {rowHeight} = table;
  useEffect(
    () =>
      reaction(
        () => list.restarts,
        () => scroller.current?.scrollToOffset({offset: 0, animated: false}),
      ),
    [list],
  );
  return (
    <FlatList
      ref={scroller}
      data={list.rows}
      style={styles.lines}
      initialNumToRender={Math.ceil((0.65 * height) / rowHeight)}
      windowSize={3}
      getItemLayout={(rows, index) => ({
        index,
        length: rowHeight,
        offset: index * rowHeight,
      })}
      onEndReached={() => list.loadMore()}
      onEndReachedThreshold={1}
      renderItem={({item}) => <NoteLine table={table} list={list} row={item} />}
    />
  );
});

export default observer(function NoteTable({list, folder}) {
  const {width, height} = useWindowDimensions();
  const isSummaryAlone = !!list.summary && height < SMALL_PHONE.height;
  const {ink, card} = useTone(folder.color);
  const scrolled = useSharedValue(0);
  const table = useTable(list, scrolled);
  const onScroll = useAnimatedScrollHandler(
    event => {
      scrolled.value = event.contentOffset.x;
    },
    [scrolled],
  );
  const hidden = table.width - width;
  const hintStyle = useAnimatedStyle(
    () => ({opacity: scrolled.value < hidden - CELL_PADDING ? 1 : 0}),
    [scrolled, hidden],
  );
  return (
    <>
      {(list.conditions.length > 0 || !!list.summary) && (
        <ScrollView
          style={!isSummaryAlone && styles.heading}
          contentContainerStyle={styles.inset}>
          <ViewHeading list={list} />
        </ScrollView>
      )}
      <View style={isSummaryAlone ? styles.hidden : layout.fill}>
        <Animated.ScrollView
          horizontal
          bounces={false}
          onScroll={onScroll}
          scrollEventThrottle={16}
          style={!list.is_selecting && styles.clearOfButton}>
          <View style={{width: Math.max(table.width, width)}}>
            <Headings table={table} list={list} folder={folder} />
            <Lines table={table} list={list} />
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
  lines: {flexGrow: 0},
  hidden: {display: 'none'},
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
