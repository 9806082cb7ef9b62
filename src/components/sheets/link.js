import {View} from 'react-native';
import {readValue} from '../../rules/field_types';
import {isSafeLink} from '../../rules/web_links';
import layout from '../../theme/layout';
import Button from '../parts/button';
import {BoxedInput} from '../parts/input';
import {useCheckedText} from './prompt';
import Sheet, {useCloseSheet} from './sheet';

const read = text =>
  isSafeLink(text) ? {content: {data: text}} : readValue({type: 'link'}, text);

/** Answers `{href}`, with none to take the link away. */
export default function LinkSheet({href = '', onOpen}) {
  const close = useCloseSheet();
  const {input, submit} = useCheckedText(
    href,
    text => read(text).problem,
    text => close({href: read(text).content?.data}),
  );
  const footer = (
    <>
      <Button title="Save link" onPress={submit} />
      {href !== '' && (
        <View style={layout.row}>
          <Button
            title="Open link"
            kind="plain"
            style={layout.fill}
            onPress={() => onOpen(href)}
          />
          <Button
            title="Remove link"
            kind="danger_text"
            style={layout.fill}
            onPress={() => close({})}
          />
        </View>
      )}
    </>
  );
  return (
    <Sheet title={href ? 'Edit link' : 'Add link'} footer={footer}>
      <BoxedInput
        label="Web address"
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...input}
      />
    </Sheet>
  );
}
