import {StyleSheet, View} from 'react-native';
import {showMoment} from '../../rules/dates';
import {counted, dotted} from '../../rules/words';
import {useStore} from '../app_context';
import Button from '../parts/button';
import {Group} from '../parts/group';
import Txt from '../parts/txt';

export default function ErrorList({entries}) {
  const store = useStore();
  return (
    <Group>
      {entries.map(({at, count, context, message}) => (
        <View key={context + message} style={styles.entry}>
          <Txt weight="semibold">{context}</Txt>
          <Txt face="small" selectable>
            {message}
          </Txt>
          <Txt face="tiny" color="soft">
            {dotted(
              showMoment(at, store.now()),
              count > 1 && counted(count, 'time'),
            )}
          </Txt>
        </View>
      ))}
    </Group>
  );
}

export function ShareLogButton({kind}) {
  const {exports} = useStore();
  return (
    <Button
      title="Share error log"
      kind={kind}
      onPress={() => exports.errorLog()}
    />
  );
}

const styles = StyleSheet.create({entry: {gap: 2, paddingVertical: 12}});
