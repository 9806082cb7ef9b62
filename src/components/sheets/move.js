import {observer} from 'mobx-react';
import {useState} from 'react';
import {View} from 'react-native';
import {nameProblem} from '../../rules/names';
import {counted, dotted} from '../../rules/words';
import MovePreview from '../../stores/models/MovePreview';
import layout from '../../theme/layout';
import {wait} from '../../utils/tasks';
import {useStore} from '../app_context';
import MovePreviewCell from '../cells/move_preview';
import Button from '../parts/button';
import Chip from '../parts/chip';
import {Loaded} from '../parts/empty_state';
import {Group, Row} from '../parts/group';
import {BoxedInput} from '../parts/input';
import {FolderTile} from './choose';
import {useCheckedText} from './prompt';
import Sheet, {useCloseSheet} from './sheet';

const SHORT_MOVE_MS = 250;

/** Asks where to, shows what will become of each value, and calls `onMove(folder, accepted)`. */
export default observer(function MoveSheet({
  noteIds,
  destinations,
  needsPreview,
  onMove,
}) {
  const store = useStore();
  const close = useCloseSheet();
  const [{isNaming, folder, preview}, setStep] = useState({});
  const title = `Move ${counted(noteIds.length, 'note')} to`;
  const back = () => setStep({});

  // A short move ends first, so that the sheet falls to show its result.
  const move = (...choice) =>
    Promise.race([onMove(...choice), wait(SHORT_MOVE_MS)]).then(() => close());

  function showPreview(destination, offers = []) {
    if (!needsPreview) {
      move(destination, {[noteIds[0]]: offers});
      return;
    }
    const pages = store.spawn(MovePreview, {
      note_ids: noteIds,
      fields: destination.fields,
    });
    pages.refresh().then(() => setStep({folder: destination, preview: pages}));
  }
  const naming = useCheckedText(
    '',
    name => nameProblem(name, store.folders.all, 'folder'),
    name => showPreview(store.moves.newDestination(name)),
  );

  if (folder) {
    return (
      <Sheet
        title={`${title} ${folder.name}`}
        subtitle="Writing, checklists, reminders and attachments move as they are. Retained values stay on the note."
        onBack={back}
        isTall={noteIds.length > 2}
        // The sheet rises again here, and a double tap would miss it.
        closeOnTouchBackdrop={false}
        footer={
          <Button
            title="Confirm"
            onPress={() => move(folder, preview.accepted)}
          />
        }
        list={{
          data: preview.rows,
          renderItem: ({item}) => (
            <MovePreviewCell row={item} preview={preview} />
          ),
          onEndReached: () => preview.loadMore(),
          tabIndex: 0,
          ListFooterComponent: (
            <Loaded status={preview.status} onRetry={preview.refresh} />
          ),
        }}
      />
    );
  }
  if (isNaming) {
    return (
      <Sheet
        title={`${title} a new folder`}
        onBack={back}
        footer={<Button title="Continue" onPress={naming.submit} />}>
        <BoxedInput label="Folder name" {...naming.input} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={title}
      subtitle={
        !needsPreview && 'No field values, so everything moves as it is.'
      }>
      <Group>
        <Row
          leading={<FolderTile folder={{icon: 'new_folder', color: 'teal'}} />}
          title="New folder"
          weight="semibold"
          color="accent"
          onPress={() => setStep({isNaming: true})}
        />
        {destinations.map(({folder: other, offers}) => (
          <View key={other.id} style={layout.row}>
            <Row
              leading={<FolderTile folder={other} />}
              title={other.name}
              detail={dotted(...offers.map(it => it.title))}
              trailing={needsPreview ? undefined : false}
              style={layout.fill}
              onPress={() => showPreview(other)}
            />
            {!needsPreview && offers.length > 0 && (
              <Chip
                label={`Move to ${other.name} and use all`}
                title="Use all"
                selected
                onPress={() => showPreview(other, offers)}
              />
            )}
          </View>
        ))}
      </Group>
    </Sheet>
  );
});
