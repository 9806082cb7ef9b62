import {StyleSheet, View} from 'react-native';
import {typeOf} from '../../rules/field_types';
import {readBound, readRange} from '../../rules/filters';
import {PERIODS} from '../../rules/periods';
import layout from '../../theme/layout';
import {toggled} from '../../utils/lists';
import {useStore} from '../app_context';
import Chip, {ChipScroller} from '../parts/chip';
import {Group} from '../parts/group';
import {BoxedInput, Problem} from '../parts/input';
import {chooseCurrency} from './choose_currency';
import DateButton from './date_button';
import {StarPicker} from './stars';
import {NUMBER_KEYBOARD} from './typed_inputs';
import {Controls, NamedLine} from './named_line';

const BOUNDS = [
  ['min', 'From'],
  ['max', 'To'],
];

const Bounds = ({field, filter, render}) => (
  <>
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
    <Problem text={readRange(field, filter, useStore().locale).problem} />
  </>
);

const Contains = ({field, filter, onChange}) => (
  <BoxedInput
    label={`${field.name} contains`}
    placeholder="Contains"
    autoCapitalize="none"
    value={filter.contains ?? filter.any_of?.[0] ?? ''}
    onChangeText={contains => onChange({contains, any_of: undefined})}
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
  async function changeCurrency() {
    onChange({
      currency:
        (await chooseCurrency(filter.currency ?? field.currency)) ??
        filter.currency,
    });
  }
  return (
    <>
      <Bounds field={field} filter={filter} render={render} />
      {typeOf(field).has_currency && (
        <View style={layout.wrap}>
          <Chip
            title={filter.currency ?? 'Any currency'}
            opens={!filter.currency}
            selected={!!filter.currency}
            onPress={changeCurrency}
            onRemove={
              filter.currency && (() => onChange({currency: undefined}))
            }
          />
        </View>
      )}
    </>
  );
}

function Period({field, filter, onChange}) {
  const render = (bound, names) => (
    <Group>
      <DateButton
        {...names}
        date={filter[bound]}
        onChange={date => onChange({[bound]: date, period: undefined})}
      />
    </Group>
  );
  return (
    <>
      <ChipScroller>
        {Object.keys(PERIODS).map(period => (
          <Chip
            key={period}
            role="checkbox"
            title={period}
            selected={period === filter.period}
            onPress={() =>
              onChange({
                min: '',
                max: '',
                period: period === filter.period ? undefined : period,
              })
            }
          />
        ))}
      </ChipScroller>
      <Bounds field={field} filter={filter} render={render} />
    </>
  );
}

const AtLeast = ({filter, onChange}) => (
  <Group>
    <NamedLine name="At least">
      <Controls>
        <StarPicker
          stars={Number(filter.min ?? 0)}
          onPick={min => onChange({min, any_of: undefined})}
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
