import {StyleSheet, View} from 'react-native';
import {typeOf} from '../../rules/field_types';
import {readBound} from '../../rules/filters';
import layout from '../../theme/layout';
import {toggled} from '../../utils/lists';
import {useStore} from '../app_context';
import Chip from '../parts/chip';
import {Group} from '../parts/group';
import {BoxedInput} from '../parts/input';
import DateButton from './date_button';
import {StarPicker} from './stars';
import {NUMBER_KEYBOARD} from './typed_inputs';
import {Controls, NamedLine} from './named_line';

const BOUNDS = [
  ['min', 'From'],
  ['max', 'To'],
];

const Bounds = ({field, render}) => (
  <View style={styles.bounds}>
    {BOUNDS.map(([bound, word]) => (
      <View key={bound} style={layout.fill}>
        {render(bound, {
          label: `${field.name} ${word.toLowerCase()}`,
          placeholder: word,
        })}
      </View>
    ))}
  </View>
);

const Contains = ({field, filter, onChange}) => (
  <BoxedInput
    label={`${field.name} contains`}
    placeholder="Contains"
    autoCapitalize="none"
    value={filter.contains ?? ''}
    onChangeText={contains => onChange({contains})}
  />
);

function Range({field, filter, onChange}) {
  const {locale} = useStore();
  const render = (bound, names) => (
    <BoxedInput
      {...names}
      keyboardType={NUMBER_KEYBOARD}
      value={filter[bound] ?? ''}
      problem={readBound(field, filter[bound] ?? '', locale).problem}
      onChangeText={text => onChange({[bound]: text})}
    />
  );
  return <Bounds field={field} render={render} />;
}

function Period({field, filter, onChange}) {
  const render = (bound, names) => (
    <Group>
      <DateButton
        {...names}
        date={filter[bound]}
        onChange={date => onChange({[bound]: date})}
      />
    </Group>
  );
  return <Bounds field={field} render={render} />;
}

const AtLeast = ({filter, onChange}) => (
  <Group>
    <NamedLine name="At least">
      <Controls>
        <StarPicker
          stars={Number(filter.min ?? 0)}
          onPick={min => onChange({min})}
        />
      </Controls>
    </NamedLine>
  </Group>
);

const AnyOf = ({field, filter: {any_of = []}, onChange}) => (
  <View style={layout.wrap}>
    {typeOf(field)
      .choices(field)
      .map(choice => (
        <Chip
          key={choice}
          role="checkbox"
          title={choice}
          selected={any_of.includes(choice)}
          onPress={() => onChange({any_of: toggled(any_of, choice)})}
        />
      ))}
  </View>
);

/** The input for each kind of filter that a field type can name. */
export const FILTER_INPUTS = {
  contains: Contains,
  range: Range,
  period: Period,
  at_least: AtLeast,
  any_of: AnyOf,
};

const styles = StyleSheet.create({bounds: {flexDirection: 'row', gap: 8}});
