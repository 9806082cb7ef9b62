import {View} from 'react-native';
import layout from '../../theme/layout';
import {useAsync} from '../hooks/use_async';
import NoteContent from '../notes/note_content';
import Button from '../parts/button';
import {Loaded} from '../parts/empty_state';
import Sheet, {useCloseSheet} from './sheet';

/** Shows the note that `load` gives. Answers true to its one `action`. */
export default function NotePreviewSheet({title, subtitle, load, action}) {
  const close = useCloseSheet();
  const {status, data, retry} = useAsync(load);
  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      footer={action && <Button title={action} onPress={() => close(true)} />}>
      <View style={layout.stack}>
        <Loaded status={status} onRetry={retry}>
          <NoteContent {...data} title="" />
        </Loaded>
      </View>
    </Sheet>
  );
}
