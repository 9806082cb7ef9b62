import {useContext, useImperativeHandle, useRef} from 'react';
import {Platform, TextInput, View} from 'react-native';
import layout from '../../theme/layout';
import {themed, useTheme} from '../../theme/theme';
import {CORNER, TOUCH, TYPE} from '../../theme/tokens';
import useAnnouncement from '../hooks/use_announcement';
import {IconButton} from './button';
import Icon from './icon';
import {ScrollAreaContext} from './scroll_area';
import Txt from './txt';

/** A bare text input that keeps itself in view above the keyboard. */
export default function Input({
  ref,
  label,
  face = 'body',
  style,
  onFocus,
  ...props
}) {
  const {colors} = useTheme();
  const styles = useStyles();
  const area = useContext(ScrollAreaContext);
  const input = useRef(null);
  useImperativeHandle(ref, () => input.current, []);

  // iOS sets a single line off centre if it is given a line height.
  const {lineHeight, ...type} = TYPE[face];
  return (
    <TextInput
      ref={input}
      aria-label={label}
      placeholderTextColor={colors.hint}
      cursorColor={colors.accent}
      selectionColor={Platform.OS === 'ios' ? colors.accent : undefined}
      scrollEnabled={!props.multiline}
      style={[styles.input, type, props.multiline && {lineHeight}, style]}
      onFocus={event => {
        area?.reveal(input);
        onFocus?.(event);
      }}
      {...props}
    />
  );
}

export function Problem({text}) {
  useAnnouncement(text);
  const styles = useStyles();
  return text ? (
    <Txt role="alert" face="tiny" color="danger" style={styles.problem}>
      {text}
    </Txt>
  ) : null;
}

/** An input in a well, with its error under it. */
export function BoxedInput({problem, frameStyle, style, ...props}) {
  const styles = useStyles();
  return (
    <View style={frameStyle}>
      <Input
        placeholder={props.label}
        style={[styles.boxed, style]}
        {...props}
      />
      <Problem text={problem} />
    </View>
  );
}

export function SearchFrame({style, children}) {
  const styles = useStyles();
  return (
    <View style={[layout.row, styles.search, style]}>
      <Icon name="search" size={18} color="soft" />
      {children}
    </View>
  );
}

export function SearchInput({style, ...props}) {
  const styles = useStyles();
  return (
    <SearchFrame style={style}>
      <Input
        label="Search"
        placeholder="Search"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.query}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          label="Clear"
          icon="clear"
          size={18}
          color="soft"
          onPress={() => props.onChangeText('')}
        />
      )}
    </SearchFrame>
  );
}

const useStyles = themed(colors => ({
  input: {minWidth: 0, padding: 0, color: colors.text},
  boxed: {
    minHeight: 48,
    paddingHorizontal: 12,
    borderRadius: CORNER,
    backgroundColor: colors.well,
  },
  problem: {paddingVertical: 4},
  search: {
    minHeight: TOUCH,
    paddingStart: 12,
    borderRadius: CORNER,
    backgroundColor: colors.well,
  },
  query: {flex: 1, minHeight: TOUCH},
}));
