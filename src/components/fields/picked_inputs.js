import {View} from 'react-native';
import {typeOf} from '../../rules/field_types';
import layout from '../../theme/layout';
import {themed, useTone} from '../../theme/theme';
import Chip from '../parts/chip';
import Icon from '../parts/icon';
import {ActionMenu} from '../parts/more_menu';
import Txt from '../parts/txt';
import DateButton from './date_button';
import {Controls} from './named_line';

export const DateInput = ({note, field, state}) => (
  <DateButton
    label={field.name}
    date={state.text}
    onChange={date => note.setValue(field, date)}
  />
);

/** Tapping the answer that is chosen clears it. */
export const YesNoInput = ({note, field, state}) => (
  <View role="radiogroup" aria-label={field.name} style={layout.wrap}>
    {typeOf(field)
      .choices()
      .map(answer => (
        <Chip
          key={answer}
          role="radio"
          title={answer}
          ground="background"
          selected={answer === state.text}
          onPress={() =>
            note.setValue(field, answer === state.text ? '' : answer)
          }
        />
      ))}
  </View>
);

export function ChoiceInput({note, field, state}) {
  const styles = useStyles();
  const {ink} = useTone(note.folder.color);
  const color = state.value ? ink : 'soft';
  const actions = [
    ...field.options.map(title => ({
      title,
      checked: title === state.text,
      run: () => note.setValue(field, title),
    })),
    state.value && {
      title: 'Clear',
      destructive: true,
      run: () => note.setValue(field, ''),
    },
  ];
  return (
    <ActionMenu label={field.name} value={state.text} actions={actions}>
      <Controls>
        <View style={[layout.tightRow, styles.choice]}>
          <Txt
            face="small"
            weight="medium"
            color={color}
            lines={1}
            style={layout.shrink}>
            {state.text || 'Choose'}
          </Txt>
          <Icon name="down" size={15} color={color} />
        </View>
      </Controls>
    </ActionMenu>
  );
}

const useStyles = themed(colors => ({
  choice: {
    flexShrink: 1,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: 8,
    backgroundColor: colors.background,
  },
}));
