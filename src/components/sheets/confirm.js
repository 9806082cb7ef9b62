import {StyleSheet, View} from 'react-native';
import layout from '../../theme/layout';
import Button from '../parts/button';
import {Group} from '../parts/group';
import Txt from '../parts/txt';
import Sheet, {useCloseSheet} from './sheet';

export function YesOrNo({action, cancel = 'Cancel', isDestructive}) {
  const close = useCloseSheet();
  return (
    <>
      <Button
        title={action}
        kind={isDestructive ? 'danger' : 'main'}
        onPress={() => close(true)}
      />
      <Button title={cancel} kind="plain" onPress={() => close(false)} />
    </>
  );
}

export default function ConfirmSheet({title, message, quote, ...buttons}) {
  return (
    <Sheet title={title} footer={<YesOrNo {...buttons} />}>
      <View style={layout.stack}>
        {!!message && <Txt color="soft">{message}</Txt>}
        {!!quote && (
          <Group>
            <Txt style={styles.quote}>{quote}</Txt>
          </Group>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({quote: {paddingVertical: 12}});
