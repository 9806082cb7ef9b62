import {observer} from 'mobx-react';
import {useState} from 'react';
import {FIELD_INPUTS} from '../fields/field_inputs';
import {FieldLine} from '../fields/field_panel';
import Button from '../parts/button';
import {Group} from '../parts/group';
import Sheet, {focusInSheet, useCloseSheet} from './sheet';

/** One field's input. With `isForMany`, only its button answers. */
export default observer(function ValueSheet({title, draft, field, isForMany}) {
  const close = useCloseSheet();
  const finish = () => !draft.inputFor(field).problem && close(true);
  const [chain] = useState(() => ({
    link: () => ({
      ref: FIELD_INPUTS[field.type].Shown ? undefined : focusInSheet,
      submitBehavior: 'submit',
      blurOnSubmit: true,
      onSubmitEditing: () => (!isForMany || draft.valueIn(field)) && finish(),
    }),
    pick(picked, text) {
      draft.setValue(picked, text);
      return isForMany || finish();
    },
  }));
  const action = draft.valueIn(field) ? 'Set' : 'Clear';
  return (
    <Sheet
      title={title}
      footer={
        <Button
          title={isForMany ? `${action} ${field.name}` : 'Done'}
          disabled={!!draft.inputFor(field).problem}
          onPress={finish}
        />
      }>
      <Group>
        <FieldLine note={draft} field={field} chain={chain} />
      </Group>
    </Sheet>
  );
});
