import {useRef} from 'react';
import layout from '../../theme/layout';
import {newId} from '../../utils/ids';
import {moved, withItem, without} from '../../utils/lists';
import {IconButton} from '../parts/button';
import {Group, Row} from '../parts/group';
import Input from '../parts/input';
import FieldButton from './field_button';
import {Controls} from './named_line';

export const newOption = () => ({id: newId(), text: '', was: null});

/** A choice field's options: `{id, text, was}`, where `was` is the saved name. */
export default function OptionList({options, onChange}) {
  const inputs = useRef({});
  const add = () => onChange([...options, {...newOption(), is_fresh: true}]);
  return (
    <Group>
      {options.map((option, index) => (
        <Controls key={option.id}>
          <Input
            label={`Option ${index + 1}`}
            placeholder="Option"
            value={option.text}
            autoFocus={option.is_fresh}
            enterKeyHint="next"
            submitBehavior="submit"
            onChangeText={text =>
              onChange(withItem(options, {...option, text}))
            }
            ref={input => {
              inputs.current[option.id] = input;
            }}
            onSubmitEditing={() =>
              options[index + 1]
                ? inputs.current[options[index + 1].id].focus()
                : add()
            }
            style={layout.fill}
          />
          {index > 0 && (
            <IconButton
              label={`Move option ${index + 1} up`}
              icon="arrow_up"
              size={18}
              color="soft"
              onPress={() => onChange(moved(options, index, index - 1))}
            />
          )}
          <FieldButton
            label={`Remove option ${index + 1}`}
            icon="close"
            removesItself
            onPress={() => onChange(without(options, option.id))}
          />
        </Controls>
      ))}
      <Row
        icon="plus"
        title="Add option"
        weight="semibold"
        color="accent"
        trailing={false}
        onPress={add}
      />
    </Group>
  );
}
