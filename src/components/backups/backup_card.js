import {observer} from 'mobx-react';
import {useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import {midSentence, showMoment} from '../../rules/dates';
import {counted} from '../../rules/words';
import layout from '../../theme/layout';
import {useTone} from '../../theme/theme';
import {CORNER} from '../../theme/tokens';
import {useStore} from '../app_context';
import {useLibraryQuery} from '../hooks/use_async';
import Button, {TextButton} from '../parts/button';
import {Row} from '../parts/group';
import Icon from '../parts/icon';
import useBackupActions from './use_backup_actions';

const TONES = {
  failing: 'rust',
  no_copy: 'amber',
  behind: 'amber',
  safe: 'teal',
};

export const STATUS_TITLES = {
  failing: 'Backups are failing',
  no_copy: 'No copy outside Sheaf',
  behind: 'Your copy is over a week old',
  safe: 'Copied outside Sheaf',
};

function detailOf(status, store, changed) {
  const {backup_folder, backups, folders, settings} = store;
  const notes = counted(folders.note_count, 'note');
  if (status === 'failing') {
    return backups.failure ?? backup_folder.failure;
  }
  if (status === 'no_copy') {
    return settings.backup_folder
      ? `Your ${notes} will be copied to ${settings.backup_folder.name} shortly.`
      : `Choose a folder, and your ${folders.note_count > 1 ? notes : 'notes'} are copied there every day.`;
  }
  const when = `The latest is from ${midSentence(showMoment(settings.last_copy_at, store.now()))}.`;
  if (!settings.changed_since_copy) {
    return `${when} It has your ${notes}.`;
  }
  return changed > 0
    ? `${when} You have changed ${counted(changed, 'note')} since.`
    : when;
}

export default observer(function BackupCard() {
  const store = useStore();
  const {backup_folder, backups, settings} = store;
  const actions = useBackupActions();
  const status = backups.status();
  const {ink, card} = useTone(TONES[status]);
  const {last_copy_at} = settings;
  const {data: changed} = useLibraryQuery(
    useCallback(
      () => last_copy_at && backups.countChangedSince(last_copy_at),
      [backups, last_copy_at],
    ),
  );
  const isFolderFailing = !!backup_folder.failure;
  const words = backup_folder.is_copying
    ? {
        title: 'Copying…',
        detail: 'You can carry on. If you leave, Sheaf finishes next time.',
      }
    : {title: STATUS_TITLES[status], detail: detailOf(status, store, changed)};
  return (
    <View
      testID={`Backups ${status}`}
      style={[styles.card, {backgroundColor: card}]}>
      <Row
        leading={
          <Icon
            name={status === 'safe' ? 'shield' : 'shield_alert'}
            size={28}
            color={ink}
          />
        }
        weight="semibold"
        detailLines={6}
        {...words}
      />
      <View style={layout.row}>
        <Button
          style={layout.fill}
          {...(status === 'failing' ? actions.fixFor(status) : actions.folder)}
        />
        <Button kind="inset" style={layout.fill} {...actions.saveCopy} />
      </View>
      {isFolderFailing && <TextButton color={ink} {...actions.folder} />}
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
});
