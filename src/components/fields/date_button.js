import {useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {
  fromCalendarDate,
  showCalendarDate,
  toCalendarDate,
} from '../../rules/dates';
import layout from '../../theme/layout';
import {TOUCH} from '../../theme/tokens';
import {useStore, useViews} from '../app_context';
import Icon from '../parts/icon';
import Touchable from '../parts/touchable';
import Txt from '../parts/txt';
import FieldButton from './field_button';
import {Controls} from './named_line';

/** A calendar date that opens the platform's picker. Blank is no date. `shortcuts` take its text's place. */
export default function DateButton({
  label,
  placeholder = 'Add',
  date,
  onChange,
  shortcuts,
  children,
}) {
  const {DatePicker} = useViews();
  const store = useStore();
  const [isPicking, setPicking] = useState(false);
  const shown = date ? showCalendarDate(date) : placeholder;
  return (
    <Controls>
      {shortcuts}
      <Touchable
        role="combobox"
        label={label}
        aria-expanded={isPicking}
        accessibilityValue={{text: date ? shown : ''}}
        style={[layout.row, shortcuts ? styles.beside : styles.button]}
        onPress={() => {
          Keyboard.dismiss();
          setPicking(true);
        }}>
        {!shortcuts && (
          <Txt color={date ? 'text' : 'hint'} style={layout.fill}>
            {shown}
          </Txt>
        )}
        {!date && <Icon name="calendar" size={18} color="soft" />}
      </Touchable>
      {children}
      {!!date && (
        <FieldButton
          label={`Clear ${label}`}
          icon="clear"
          onPress={() => onChange('')}
        />
      )}
      {isPicking && (
        <DatePicker
          mode="date"
          value={fromCalendarDate(date || toCalendarDate(store.now()))}
          onCancel={() => setPicking(false)}
          onPick={picked => {
            setPicking(false);
            onChange(toCalendarDate(picked));
          }}
        />
      )}
    </Controls>
  );
}

const styles = StyleSheet.create({
  button: {flex: 1, minHeight: TOUCH},
  beside: {
    width: TOUCH,
    height: TOUCH,
    marginEnd: -12,
    justifyContent: 'center',
  },
});
