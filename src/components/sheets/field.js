import {useState} from 'react';
import {View} from 'react-native';
import {fieldProblems, retypeProblem} from '../../rules/field_changes';
import {FIELD_TYPES, typeOf} from '../../rules/field_types';
import {tidy} from '../../rules/text';
import layout from '../../theme/layout';
import {chooseCurrency} from '../fields/choose_currency';
import OptionList, {newOption} from '../fields/option_list';
import Button from '../parts/button';
import Chip from '../parts/chip';
import {Group, Row, SectionLabel} from '../parts/group';
import {BoxedInput, Problem} from '../parts/input';
import {confirmDiscard} from './questions';
import Sheet, {focusInSheet, useCloseSheet} from './sheet';

const BLANK = {name: '', type: 'text', options: []};

const toForm = (field, saved, defaultCurrency) => ({
  ...field,
  currency: field.currency ?? defaultCurrency,
  options: (field.options.length > 0 ? field.options : ['']).map(text => {
    const renamed = field.renamed_options ?? [];
    // A name that was renamed away now belongs to a new option.
    const [old] =
      renamed.find(([, name]) => name === text) ??
      (renamed.some(([name]) => name === text) ? [] : [text]);
    return {
      ...newOption(),
      text,
      is_fresh: text === '',
      was: saved?.options.includes(old) ? old : null,
    };
  }),
});

function fromForm(form) {
  const options = form.options
    .map(option => ({...option, text: tidy(option.text)}))
    .filter(option => option.text !== '');
  return {
    ...form,
    options: options.map(option => option.text),
    renamed_options: options
      .filter(({was, text}) => was && was !== text)
      .map(({was, text}) => [was, text]),
  };
}

/**
 * Answers with the edited field, or 'remove'. `saved` is the field as stored.
 * If a link takes the user elsewhere, `onLeft` gets what they had typed.
 */
export default function FieldSheet({
  field,
  saved,
  others,
  defaultCurrency,
  onLeft,
}) {
  const close = useCloseSheet();
  const [first] = useState(() =>
    toForm(field ?? BLANK, saved, defaultCurrency),
  );
  const [form, setForm] = useState(first);
  const [wasTried, setTried] = useState(false);
  const [typeProblem, setTypeProblem] = useState(null);
  const change = changes => setForm(current => ({...current, ...changes}));
  const problems = fieldProblems(fromForm(form), others);
  const shown = (wasTried && problems) || {};

  function chooseType(type) {
    const problem = saved && retypeProblem(saved, type);
    setTypeProblem(problem);
    if (!problem) {
      change({type});
    }
  }

  const finish = () => (problems ? setTried(true) : close(fromForm(form)));

  const footer = (
    <>
      <Problem text={shown.options} />
      <View style={layout.row}>
        {field && (
          <Button
            title="Remove field"
            kind="danger_text"
            style={layout.fill}
            onPress={() => close('remove')}
          />
        )}
        <Button title="Done" style={layout.fill} onPress={finish} />
      </View>
    </>
  );
  return (
    <Sheet
      title={field ? 'Edit field' : 'New field'}
      footer={footer}
      mayClose={() => form === first || confirmDiscard('field', {nested: true})}
      closeOnTouchBackdrop={form === first}
      closeOnPressBack={form === first}
      onBeforeClose={result =>
        result?.has_lost_screen && !problems && onLeft(fromForm(form))
      }
      gestureEnabled={form === first}>
      <BoxedInput
        label="Field name"
        ref={field ? undefined : focusInSheet}
        value={form.name}
        problem={shown.name}
        onChangeText={name => change({name})}
      />
      <SectionLabel title="Type" />
      <View role="radiogroup" aria-label="Type" style={layout.wrap}>
        {Object.entries(FIELD_TYPES).map(([type, {label, icon}]) => (
          <Chip
            key={type}
            role="radio"
            title={label}
            icon={icon}
            color={saved && retypeProblem(saved, type) ? 'soft' : 'text'}
            selected={type === form.type}
            onPress={() => chooseType(type)}
          />
        ))}
      </View>
      <Problem text={typeProblem} />
      {typeOf(form).has_options && (
        <>
          <SectionLabel title="Options" />
          <OptionList
            options={form.options}
            onChange={options => change({options})}
          />
        </>
      )}
      {typeOf(form).has_currency && (
        <>
          <SectionLabel title="Each value can have a currency of its own" />
          <Group>
            <Row
              title="Default currency"
              value={form.currency}
              onPress={async () =>
                change({
                  currency:
                    (await chooseCurrency(form.currency)) ?? form.currency,
                })
              }
            />
          </Group>
        </>
      )}
    </Sheet>
  );
}
