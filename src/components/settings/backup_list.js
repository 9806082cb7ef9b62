import {observer} from 'mobx-react';
import {showMoment} from '../../rules/dates';
import {counted, dotted, fileSize} from '../../rules/words';
import {useStore} from '../app_context';
import {Group, Row} from '../parts/group';
import {choose} from '../sheets/questions';
import {openSheet} from '../sheets/queue';
import {contentsOf} from './backup_card';

const KINDS = {
  automatic: 'Daily',
  manual: 'Made by you',
  safety: 'Before a restore',
};

export const confirmRestore = summary => openSheet('restore', summary);

export default observer(function BackupList() {
  const store = useStore();
  const {backups, restores} = store;

  async function offer(backup, title) {
    const act = await choose({
      title,
      subtitle: contentsOf(backup),
      options: [
        {
          title: 'Restore this backup',
          icon: 'restore',
          value: () => restores.fromBackup(backup, confirmRestore),
        },
        {
          title: 'Save a copy',
          icon: 'share',
          value: () => backups.saveCopy(backup),
        },
      ],
    });
    act?.();
  }

  return (
    backups.all?.length > 0 && (
      <Group>
        {backups.all.map(backup => {
          const title = showMoment(backup.created_at, store.now());
          return (
            <Row
              key={backup.name}
              icon="archive"
              title={title}
              weight="semibold"
              detail={dotted(
                KINDS[backup.kind],
                counted(backup.notes, 'note'),
                fileSize(backup.bytes),
              )}
              onPress={() => offer(backup, title)}
            />
          );
        })}
      </Group>
    )
  );
});
