import {observer} from 'mobx-react';
import {View} from 'react-native';
import {showScale} from '../../rules/checklists/rows';
import {dotted} from '../../rules/words';
import layout from '../../theme/layout';
import useScreens from '../hooks/use_screens';
import Banner from '../parts/banner';
import Chip from '../parts/chip';
import {openSheet} from '../sheets/queue';

export const LINK_STATES = {live: '', trashed: 'In Trash', gone: 'Deleted'};

/** The recipes that a checklist draws on. */
export default observer(function Sources({note, blockId, sources}) {
  const screens = useScreens();
  async function adjust(source) {
    if (
      (await openSheet('recipe', {note, blockId, noteId: source.note_id})) ===
      'open'
    ) {
      screens.showNote(source.note_id);
    }
  }
  return (
    <>
      <View style={layout.wrap}>
        {sources.map(source => (
          <Chip
            key={source.note_id}
            icon="chef"
            title={dotted(
              source.title,
              showScale(source),
              LINK_STATES[note.linkState(source.note_id)],
            )}
            removeLabel={`Remove ${source.title}`}
            onPress={() => adjust(source)}
            onRemove={() => note.unlinkRecipe(blockId, source)}
          />
        ))}
      </View>
      {sources.filter(note.isOutOfDate).map(source => (
        <Banner
          key={source.note_id}
          icon="refresh"
          color="teal"
          message={`${source.title} has changed.`}
          action="Update"
          onPress={() => note.linkRecipes(blockId, [source.note_id])}
        />
      ))}
    </>
  );
});
