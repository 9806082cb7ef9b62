import {reaction} from 'mobx';
import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import layout from '../../theme/layout';
import {useTone} from '../../theme/theme';
import {CORNER, TOUCH} from '../../theme/tokens';
import Chip from '../parts/chip';
import Icon from '../parts/icon';
import Txt from '../parts/txt';

// Reading the line waits for a pause, so that it adds nothing to a keystroke.
const PAUSE_MS = 180;

export default observer(function SuggestionCard({note}) {
  useEffect(() => {
    let timer = null;
    const stop = reaction(
      () => [note.body, note.title, note.folder_id],
      () => {
        clearTimeout(timer);
        timer = setTimeout(note.suggestAgain, PAUSE_MS);
      },
      {fireImmediately: note.is_worth_keeping},
    );
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [note]);
  const {folder = note.folder, offers, is_elsewhere} = note.suggestion ?? {};
  const {ink, card} = useTone(folder.color);
  return (
    !!offers && (
      <View
        role="group"
        aria-label="Suggestions"
        style={[styles.card, {backgroundColor: card}]}>
        <View style={layout.row}>
          <Icon name={folder.icon} size={18} color={ink} />
          <Txt face="small" weight="semibold" lines={1} style={layout.fill}>
            {is_elsewhere ? `Save in ${folder.name}` : 'Add to this note'}
          </Txt>
          <Chip
            title="Use all"
            selected
            onPress={() => note.acceptSuggestion()}
          />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="always"
          style={styles.offers}
          contentContainerStyle={layout.wrap}>
          {offers.map(({key, icon, title}) => (
            <Chip
              key={key}
              label={`Use ${title}`}
              icon={icon}
              title={title}
              color={ink}
              ground="background"
              removesItself
              onPress={() => note.acceptSuggestion(key)}
            />
          ))}
        </ScrollView>
      </View>
    )
  );
});

const styles = StyleSheet.create({
  card: {
    margin: 8,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: CORNER,
  },
  offers: {maxHeight: 2.4 * TOUCH},
});
