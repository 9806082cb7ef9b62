import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {memo} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {showDay} from '../../rules/dates';
import layout from '../../theme/layout';
import {useTone} from '../../theme/theme';
import {CORNER, MARGIN} from '../../theme/tokens';
import {useStore} from '../app_context';
import {Marker} from '../cells/card_face';
import ValueSummary from '../cells/value_summary';
import useScreens from '../hooks/use_screens';
import {SectionHeader} from '../parts/group';
import Touchable from '../parts/touchable';
import Txt from '../parts/txt';

const RecentCard = memo(({row, folder}) => {
  const screens = useScreens();
  const {ink, card} = useTone(folder.color);
  return (
    <Touchable
      {...screens.toNote(row.id)}
      style={[styles.card, {backgroundColor: card}]}>
      <View style={layout.tightRow}>
        <Marker label="Recent" name={folder.icon} color={ink} />
        <Txt face="tiny" color={ink} lines={1} style={layout.shrink}>
          {folder.name}
        </Txt>
      </View>
      <Txt face="small" weight="semibold" lines={2}>
        {row.label}
      </Txt>
      <ValueSummary
        row={row}
        folder={folder}
        otherwise={showDay(row.updated_at, useStore().now())}
        face="tiny"
        lines={2}
      />
    </Touchable>
  );
});

export default observer(function RecentNotes() {
  const {folders, overview} = useStore();
  const {navigate} = useNavigation();
  return (
    folders.note_count > 0 && (
      <>
        <SectionHeader
          title="Recent"
          action="All notes"
          onPress={() => navigate('AllNotes')}
        />
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.cards}>
          {overview.recent
            .filter(row => folders.get(row.folder_id))
            .map(row => (
              <RecentCard
                key={row.id}
                row={row}
                folder={folders.get(row.folder_id)}
              />
            ))}
        </ScrollView>
      </>
    )
  );
});

const styles = StyleSheet.create({
  strip: {marginHorizontal: -MARGIN},
  // The room is kept while the notes are read, so that the folders do not jump.
  cards: {minHeight: 104, gap: 8, paddingHorizontal: MARGIN},
  card: {
    width: 150,
    gap: 2,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: CORNER,
  },
});
