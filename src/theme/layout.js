import {StyleSheet} from 'react-native';
import {MARGIN} from './tokens';

/** Arrangements that many components share. */
export default StyleSheet.create({
  fill: {flex: 1},
  rigid: {flexShrink: 0},
  shrink: {flexShrink: 1, minWidth: 0},
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  tightRow: {flexDirection: 'row', alignItems: 'center', gap: 4},
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  stack: {gap: 12},
  content: {paddingHorizontal: MARGIN, paddingBottom: 2 * MARGIN},
  centred: {textAlign: 'center'},
  struck: {textDecorationLine: 'line-through'},
});
