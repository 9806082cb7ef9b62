import {useCallback, useState} from 'react';
import {View} from 'react-native';
import {showMoment} from '../../rules/dates';
import layout from '../../theme/layout';
import {useStore} from '../app_context';
import VersionChanges from '../history/version_changes';
import NoteContent from '../notes/note_content';
import {useAsync} from '../hooks/use_async';
import Button from '../parts/button';
import Chip from '../parts/chip';
import {Loaded} from '../parts/empty_state';
import Txt from '../parts/txt';
import Sheet, {useCloseSheet} from './sheet';

/** Answers true to restore the version. */
export default function VersionSheet({noteId, version}) {
  const store = useStore();
  const close = useCloseSheet();
  const [showsWhole, setShowsWhole] = useState(false);
  const {status, data, retry} = useAsync(
    useCallback(
      () => store.versions.preview(noteId, version),
      [store, noteId, version],
    ),
  );
  const footer = (
    <>
      <Button
        title="Restore this version"
        disabled={!data}
        onPress={() => close(true)}
      />
      <Txt face="small" color="soft" style={layout.centred}>
        The current version is saved to History first.
      </Txt>
    </>
  );
  return (
    <Sheet
      title={showMoment(version.written_at, store.now())}
      subtitle={
        showsWhole ? 'The note as it was' : 'What restoring would change'
      }
      footer={footer}>
      <View style={layout.stack}>
        <View style={layout.wrap}>
          <Chip
            role="radio"
            title="Changes"
            selected={!showsWhole}
            onPress={() => setShowsWhole(false)}
          />
          <Chip
            role="radio"
            title="Whole note"
            selected={showsWhole}
            onPress={() => setShowsWhole(true)}
          />
        </View>
        <Loaded status={status} onRetry={retry}>
          {showsWhole ? (
            <NoteContent {...data?.content} />
          ) : (
            <VersionChanges changes={data?.changes} />
          )}
        </Loaded>
      </View>
    </Sheet>
  );
}
