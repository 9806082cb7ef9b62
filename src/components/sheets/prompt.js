import {useState} from 'react';
import Button from '../parts/button';
import {BoxedInput} from '../parts/input';
import Sheet, {focusInSheet, useCloseSheet} from './sheet';

/**
 * One line of text that `check` must find no problem with. Gives `input`, props
 * for its input, and `submit`. A problem shows only after a first try.
 */
export function useCheckedText(initial, check, accept) {
  const [text, setText] = useState(initial);
  const [wasTried, setTried] = useState(false);
  function submit() {
    setTried(true);
    if (!check(text)) {
      accept(text);
    }
  }
  const problem = wasTried && check(text);
  return {
    submit,
    input: {
      value: text,
      onChangeText: setText,
      onSubmitEditing: submit,
      ref: focusInSheet,
      problem,
    },
  };
}

export default function PromptSheet({
  title,
  label,
  initial = '',
  action,
  check,
}) {
  const {input, submit} = useCheckedText(initial, check, useCloseSheet());
  return (
    <Sheet title={title} footer={<Button title={action} onPress={submit} />}>
      <BoxedInput label={label} {...input} />
    </Sheet>
  );
}
