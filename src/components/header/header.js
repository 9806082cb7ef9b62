import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect} from 'react';
import {Platform, StyleSheet, View} from 'react-native';

/** Makes header options, each a render function, from elements. */
export const headerWith = ({left, title, right}) => ({
  ...(left && {headerLeft: () => <View style={styles.side}>{left}</View>}),
  ...(title && {headerTitle: typeof title === 'string' ? title : () => title}),
  headerRight: right
    ? () => <View style={styles.side}>{right}</View>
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

const styles = StyleSheet.create({
  // Android's toolbar has a margin of its own, and the buttons have padding.
  side: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: Platform.OS === 'android' ? -12 : 4,
  },
});
