import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {midSentence, showLongDay, showMoment} from '../../rules/dates';
import {counted} from '../../rules/words';
import layout from '../../theme/layout';
import {useTone} from '../../theme/theme';
import {CORNER} from '../../theme/tokens';
import {useStore} from '../app_context';
import Button from '../parts/button';
import {Row} from '../parts/group';
import Icon from '../parts/icon';
import Txt from '../parts/txt';

export const contentsOf = backup =>
  counted(backup.notes, 'note') +
  (backup.attachments > 0
    ? ` and ${counted(backup.attachments, 'attachment')}`
    : '');

export default observer(function BackupCard() {
  const store = useStore();
  const {backups, settings} = store;
  const latest = backups.all?.[0];
  const hasNone = backups.all?.length === 0;
  const {ink, card} = useTone(hasNone ? 'amber' : 'teal');
  const words = latest
    ? {
        title: `Backed up ${midSentence(showMoment(latest.created_at, store.now()))}`,
        detail: `${contentsOf(latest)}, checked`,
      }
    : {
        title: hasNone ? 'Not backed up yet' : 'Backups',
        detail: 'Sheaf backs up by itself once a day',
      };
  const lastCopy = settings.last_copy_at
    ? `Last copy saved outside Sheaf: ${midSentence(showLongDay(settings.last_copy_at, store.now()))}.`
    : 'No copy saved outside Sheaf yet. Uninstalling Sheaf deletes its backups.';
  return (
    <View style={[styles.card, {backgroundColor: card}]}>
      <Row
        leading={
          <Icon
            name={hasNone ? 'shield_alert' : 'shield'}
            size={28}
            color={ink}
          />
        }
        weight="semibold"
        {...words}
      />
      <View style={layout.row}>
        <Button
          title="Backup now"
          style={layout.fill}
          onPress={() => backups.backUpNow()}
        />
        <Button
          title="Save a copy"
          kind="inset"
          style={layout.fill}
          onPress={() => backups.saveCopy()}
        />
      </View>
      <Txt
        face="tiny"
        color="soft"
        style={
          styles.smallPrint
        }>{`${lastCopy}\nBackups are not encrypted.`}</Txt>
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    gap: 4,
    marginBottom: 10,
    paddingHorizontal: 14,
    paddingTop: 6,
    paddingBottom: 14,
    borderRadius: CORNER,
  },
  smallPrint: {marginTop: 8},
});
