import {addDays} from 'date-fns/addDays';
import {View} from 'react-native';
import {showCalendarDate, toCalendarDate} from '../../rules/dates';
import {typeOf} from '../../rules/field_types';
import layout from '../../theme/layout';
import {themed, useTone} from '../../theme/theme';
import {unique} from '../../utils/lists';
import Chip from '../parts/chip';
import Icon from '../parts/icon';
import {ActionMenu} from '../parts/more_menu';
import Txt from '../parts/txt';
import RemindMe from '../reminders/remind_me';
import DateButton from './date_button';
import {Controls} from './named_line';

// More than this and a menu is quicker to read.
const MOST_CHIPS = 5;
const MOST_LETTERS = 40;
const TIGHT = {columnGap: 4};

export function DateInput({note, field, state, chain}) {
  const now = note.now();
  const near = {
    [toCalendarDate(now)]: 'Today',
    [toCalendarDate(addDays(now, -1))]: 'Yesterday',
  };
  const dates = unique([
    ...Object.keys(near),
    note.root.notes.last_picked[field.id],
  ]).filter(Boolean);
  const shortcuts = !state.text && (
    <View style={[layout.wrap, layout.fill, TIGHT]}>
      {dates.map(date => (
        <Chip
          key={date}
          title={near[date] ?? showCalendarDate(date)}
          ground="background"
          onPress={() => chain.pick(field, date)}
        />
      ))}
    </View>
  );
  return (
    <DateButton
      label={field.name}
      date={state.text}
      shortcuts={shortcuts}
      onChange={date => chain.pick(field, date)}>
      {!!state.text && note.holders > 0 && (
        <RemindMe note={note} date={state.text} />
      )}
    </DateButton>
  );
}

/** Tapping the answer that is chosen clears it. */
export const ChipsInput = ({field, state, chain}) => (
  <View role="radiogroup" aria-label={field.name} style={[layout.wrap, TIGHT]}>
    {typeOf(field)
      .choices(field)
      .map(answer => (
        <Chip
          key={answer}
          role="radio"
          title={answer}
          ground="background"
          selected={answer === state.text}
          onPress={() => chain.pick(field, answer === state.text ? '' : answer)}
        />
      ))}
  </View>
);

export function ChoiceInput(props) {
  const {options} = props.field;
  return options.length <= MOST_CHIPS &&
    options.join('').length <= MOST_LETTERS ? (
    <ChipsInput {...props} />
  ) : (
    <MenuInput {...props} />
  );
}

function MenuInput({note, field, state, chain}) {
  const styles = useStyles();
  const {ink} = useTone(note.folder.color);
  const color = state.value ? ink : 'soft';
  const actions = [
    ...field.options.map(title => ({
      title,
      checked: title === state.text,
      run: () => chain.pick(field, title),
    })),
    state.value && {
      title: 'Clear',
      destructive: true,
      run: () => chain.pick(field, ''),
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
