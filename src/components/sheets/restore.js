import {View} from 'react-native';
import {showMoment} from '../../rules/dates';
import {counted, quotedList, thousands} from '../../rules/words';
import layout from '../../theme/layout';
import {useStore} from '../app_context';
import {Group, Row} from '../parts/group';
import Txt from '../parts/txt';
import {YesOrNo} from './confirm';
import Sheet from './sheet';

/** What a checked backup holds. `newer` is null when the present notes cannot be read. */
export default function RestoreSheet({created_at, counts, missing, newer}) {
  const store = useStore();
  return (
    <Sheet
      title="Restore this backup?"
      footer={
        <YesOrNo
          action={
            missing.length > 0
              ? `Restore without ${missing.length > 1 ? 'them' : 'it'}`
              : 'Restore'
          }
        />
      }>
      <View style={layout.stack}>
        <Group>
          <Row title="Made" value={showMoment(created_at, store.now())} />
          <Row title="Notes" value={thousands(counts.notes)} />
          <Row title="Folders" value={thousands(counts.folders)} />
          <Row title="Attachments" value={thousands(counts.attachments)} />
          {counts.trashed_notes > 0 && (
            <Row
              title="Notes in Trash"
              value={thousands(counts.trashed_notes)}
            />
          )}
        </Group>
        {missing.length > 0 && (
          <Txt
            weight="semibold"
            color="danger">{`Missing or altered in this backup: ${quotedList(missing, 10)}.`}</Txt>
        )}
        {newer > 0 && (
          <Txt weight="semibold" color="danger">
            {`${counted(newer, 'note')} on this phone ${newer === 1 ? 'is' : 'are'} newer than this backup.`}
          </Txt>
        )}
        <Txt face="small" color="soft">
          {newer === null
            ? 'The data that cannot be read is set aside on this phone, not deleted.'
            : 'It replaces everything in Sheaf. A safety backup is taken first, so you can undo this.'}
        </Txt>
      </View>
    </Sheet>
  );
}
