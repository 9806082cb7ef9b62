import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {needsNotice} from '../../rules/backup_status';
import {useStore} from '../app_context';
import Banner from '../parts/banner';
import {confirm} from '../sheets/questions';
import {STATUS_TITLES} from './backup_card';
import useBackupActions from './use_backup_actions';

/** Home's one line about backups, when they need the user. */
export const BackupNotice = observer(() => {
  const store = useStore();
  const {backup_folder, backups, folders, settings} = store;
  const {fixFor} = useBackupActions();
  const status = backups.status();
  const facts = {
    note_count: folders.note_count,
    snoozed_at: settings.notice_snoozed_at,
  };
  // The clock cannot be observed, but each visit is.
  if (
    backup_folder.is_copying ||
    !needsNotice(status, facts, settings.last_seen_at ?? store.now())
  ) {
    return null;
  }
  const {title, onPress} = fixFor(status);
  return (
    <Banner
      icon="shield_alert"
      color={status === 'failing' ? 'rust' : 'slate'}
      message={STATUS_TITLES[status]}
      action={title}
      onPress={onPress}
      dismiss={
        status !== 'failing' && {
          label: 'Remind me in a month',
          onPress: () => settings.snoozeNotice(),
        }
      }
    />
  );
});

export const DamageNotice = observer(() => {
  const {repairs, settings} = useStore();
  const {navigate} = useNavigation();

  async function explain() {
    const wantsBackups = await confirm({
      title: 'Sheaf found damage',
      message: settings.damage.join('\n\n'),
      action: 'See backups',
      cancel: 'Dismiss',
    });
    if (wantsBackups) {
      navigate('Backups');
    } else if (wantsBackups === false) {
      repairs.dismiss();
    }
  }

  return (
    settings.damage.length > 0 && (
      <Banner
        icon="warning"
        color="amber"
        message="Sheaf found damage"
        action="Details"
        onPress={explain}
      />
    )
  );
});
