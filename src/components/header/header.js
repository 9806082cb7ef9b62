import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect} from 'react';
import {Platform, StyleSheet, View} from 'react-native';

/** Makes header options, each a render function, from elements. */
export const headerWith = ({left, title, right}) => ({
  ...(left && {
    headerLeft: () => <View style={[styles.side, styles.left]}>{left}</View>,
  }),
  ...(title !== undefined && {
    headerTitle: typeof title === 'string' ? title : () => title,
  }),
  headerRight: right
    ? () => <View style={[styles.side, styles.right]}>{right}</View>
    : undefined,
});

/** Fills the native header of the screen that renders it. */
export default function Header({left, title, right}) {
  const navigation = useNavigation();
  useLayoutEffect(
    () => navigation.setOptions(headerWith({left, title, right})),
    [navigation, left, title, right],
  );
  return null;
}

// Each phone's bar has a margin of its own, and the buttons have padding.
const OUTER_MARGIN = Platform.select({android: -12, ios: 0, default: 4});

const styles = StyleSheet.create({
  side: {flexDirection: 'row', alignItems: 'center'},
  left: {marginStart: OUTER_MARGIN},
  right: {marginEnd: OUTER_MARGIN},
});
