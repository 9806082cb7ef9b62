import {useCallback, useState} from 'react';
import {Platform, View} from 'react-native';
import {withScheme} from '../../rules/web_links';
import layout from '../../theme/layout';
import {themed} from '../../theme/theme';
import {TOUCH} from '../../theme/tokens';
import {useAsync} from '../hooks/use_async';
import NoteInput from '../notes/note_input';
import Chip from '../parts/chip';
import {chooseCurrency} from './choose_currency';
import FieldButton from './field_button';
import {StarPicker} from './stars';
import {Controls} from './named_line';

// Each has digits, both decimal marks and a minus sign.
export const NUMBER_KEYBOARD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

function ValueInput({note, field, state, chain, style, onBlur, ...props}) {
  const styles = useStyles();
  return (
    <NoteInput
      note={note}
      input={field.id}
      label={field.name}
      placeholder="Add"
      value={state.text}
      onChangeText={text => note.typeValue(field, text)}
      onBlur={() => {
        note.finishValue(field);
        onBlur?.();
      }}
      style={style ?? styles.input}
      {...chain.link(field.id)}
      {...props}
    />
  );
}

export const NumberInput = props => (
  <ValueInput keyboardType={NUMBER_KEYBOARD} autoCorrect={false} {...props} />
);

function Suggestions({note, field, text}) {
  const {data = []} = useAsync(
    useCallback(() => note.suggestionsFor(field, text), [note, field, text]),
  );
  return (
    <View style={layout.wrap}>
      {data.map(suggestion => (
        <Chip
          key={suggestion}
          title={suggestion}
          removesItself
          ground="background"
          onPress={() => note.setValue(field, suggestion)}
        />
      ))}
    </View>
  );
}

export function WordsInput(props) {
  const [isFocused, setFocused] = useState(false);
  return (
    <>
      <ValueInput
        multiline
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        {...props}
      />
      {isFocused && (
        <Suggestions
          note={props.note}
          field={props.field}
          text={props.state.text}
        />
      )}
    </>
  );
}

export function CurrencyInput(props) {
  const {note, field, state} = props;
  async function change() {
    const currency = await chooseCurrency(state.currency);
    if (currency) {
      note.setCurrency(field, currency);
    }
  }
  return (
    <Controls>
      <NumberInput {...props} />
      <View>
        <Chip
          label={`Currency: ${state.currency}`}
          title={state.currency}
          ground="background"
          opens
          onPress={change}
        />
      </View>
    </Controls>
  );
}

export function RatingInput(props) {
  const styles = useStyles();
  const {field, state} = props;
  return (
    <Controls>
      <StarPicker
        stars={state.value?.data}
        onPick={text => props.chain.pick(field, text)}
      />
      <ValueInput
        keyboardType="number-pad"
        placeholder="–"
        selectTextOnFocus
        style={styles.ratingBox}
        {...props}
      />
    </Controls>
  );
}

export function LinkInput(props) {
  const {note, field, state} = props;
  return (
    <Controls>
      <ValueInput
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...props}
      />
      {state.value && !state.problem && (
        <FieldButton
          label={`Open ${field.name}`}
          icon="open"
          onPress={() => note.openLink(withScheme(state.value.data))}
        />
      )}
    </Controls>
  );
}

const useStyles = themed(colors => ({
  input: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH,
    paddingTop: 11,
    paddingBottom: 11,
  },
  ratingBox: {
    width: TOUCH,
    minHeight: 34,
    marginStart: 'auto',
    borderRadius: 8,
    textAlign: 'center',
    backgroundColor: colors.background,
  },
}));
