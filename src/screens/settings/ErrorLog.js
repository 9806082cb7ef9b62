import {ScrollView, View} from 'react-native';
import {useStore} from '../../components/app_context';
import Header from '../../components/header/header';
import {useAsync} from '../../components/hooks/use_async';
import {TextButton} from '../../components/parts/button';
import EmptyState, {Loaded} from '../../components/parts/empty_state';
import {Introduction} from '../../components/parts/group';
import ErrorList, {ShareLogButton} from '../../components/settings/error_list';
import Screen from '../../components/shell/screen';
import layout from '../../theme/layout';

export default function ErrorLogScreen() {
  const {log} = useStore().services;
  const {status, data: entries = [], retry} = useAsync(log.read);
  const clear = () => log.clear().then(retry);
  return (
    <Screen ruled>
      <Header
        title="Error log"
        right={
          entries.length > 0 && <TextButton title="Clear" onPress={clear} />
        }
      />
      <Loaded status={status} onRetry={retry}>
        {entries.length === 0 ? (
          <EmptyState
            icon="check"
            title="No errors"
            message="If something goes wrong, its details are kept here for you to share."
          />
        ) : (
          <ScrollView contentContainerStyle={layout.content}>
            <Introduction text="The latest errors, with nothing from your notes. They stay on this phone unless you share them." />
            <View style={layout.stack}>
              <ShareLogButton />
              <ErrorList entries={entries} />
            </View>
          </ScrollView>
        )}
      </Loaded>
    </Screen>
  );
}
