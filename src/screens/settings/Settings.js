import {observer} from 'mobx-react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {version} from '../../../package.json';
import {useStore} from '../../components/app_context';
import useBackupActions from '../../components/backups/use_backup_actions';
import {useLibraryQuery} from '../../components/hooks/use_async';
import useImport from '../../components/import/use_import';
import {
  Group,
  Row,
  SectionLabel,
  SwitchRow,
} from '../../components/parts/group';
import Txt from '../../components/parts/txt';
import BackupCard from '../../components/backups/backup_card';
import chooseExport from '../../components/settings/choose_export';
import {chooseFolder} from '../../components/sheets/questions';
import Screen from '../../components/shell/screen';
import {midSentence, showMoment} from '../../rules/dates';
import {INBOX} from '../../rules/templates';
import {dotted, fileSize} from '../../rules/words';
import layout from '../../theme/layout';
import {sum} from '../../utils/lists';

export default observer(function SettingsScreen({navigation}) {
  const store = useStore();
  const {archives, backups, folders, settings, trash} = store;
  const {restoreFromFile} = useBackupActions();
  const importing = useImport();
  const latest = backups.all?.find(it =>
    ['automatic', 'manual'].includes(it.kind),
  );
  const {data: trashCount} = useLibraryQuery(trash.count);
  useLibraryQuery(backups.list);

  async function chooseDefault() {
    const folder = await chooseFolder(
      'Quick notes land in',
      folders.destinations,
      folders.default ?? INBOX,
    );
    if (folder?.id) {
      settings.setDefaultFolder(folder.id);
    }
  }

  return (
    <Screen ruled>
      <ScrollView contentContainerStyle={layout.content}>
        <SectionLabel title="Your data" />
        <BackupCard />
        <Group>
          <View>
            <Row
              icon="shield"

              title="Backup now"

              trailing={false}
              onPress={() => archives.backUpNow()}
            />
            <Txt face="small" color="soft" style={styles.lastBackup}>
              {latest
                ? `Last backup ${midSentence(showMoment(latest.created_at, store.now()))}, checked`
                : 'No backup yet'}
            </Txt>
          </View>
          <Row
            icon="archive"
            title="Backups on this phone"

            value={
              backups.all?.length &&
              dotted(
                backups.all.length,
                fileSize(sum(backups.all.map(it => it.bytes))),
              )
            }
            onPress={() => navigation.navigate('Backups')}
          />
          <Row
            icon="restore"
            title="Restore from file"
            onPress={restoreFromFile}
          />
          <Row icon="download" title="Import" onPress={importing.start} />
          <Row
            icon="share"
            title="Export"
            onPress={() => chooseExport(store)}
          />
          <Row
            icon="trash"
            title="Trash"
            value={trashCount}
            onPress={() => navigation.navigate('Trash')}
          />
        </Group>
        <Txt face="tiny" color="soft" style={styles.smallPrint}>
          Backups are not encrypted. A folder on the phone itself does not
          outlive the phone.
        </Txt>
        <SectionLabel title="Capture" />
        <Group>
          <Row
            icon="inbox"
            title="Default folder"
            value={(folders.default ?? INBOX).name}
            onPress={chooseDefault}
          />
          <SwitchRow
            icon="mic"
            title="Voice assistant"
            detail="Create, add to and open notes"
            isOn={settings.voice_enabled}
            onChange={settings.setVoiceEnabled}
          />
        </Group>
        <SectionLabel title="Privacy" />
        <Group>
          <Row
            icon="lock"
            title="How Sheaf treats your data"
            onPress={() => navigation.navigate('Privacy')}
          />
          <SwitchRow
            icon="activity"
            title="Anonymous diagnostics"
            detail="Never includes what you write"
            isOn={settings.diagnostics_enabled}
            onChange={settings.setDiagnosticsEnabled}
          />
          <Row
            icon="warning"
            title="Error log"
            onPress={() => navigation.navigate('ErrorLog')}
          />
        </Group>
        <Txt face="small" color="soft" style={[layout.centred, styles.version]}>
          {`Sheaf ${version.replace(/\.0$/, '')}`}
        </Txt>
      </ScrollView>
    </Screen>
  );
});

const styles = StyleSheet.create({
  // Outside the button, so that its name stays short.
  lastBackup: {
    marginTop: -13,
    marginBottom: 9,
    marginStart: 30,
    pointerEvents: 'none',
  },
  smallPrint: {marginTop: 8},
  version: {marginTop: 24},
});
