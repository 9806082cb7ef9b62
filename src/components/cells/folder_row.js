import {observer} from 'mobx-react';
import {Fragment} from 'react';
import {View} from 'react-native';
import {counted, thousands} from '../../rules/words';
import {themed} from '../../theme/theme';
import {MARGIN} from '../../theme/tokens';
import {useStore} from '../app_context';
import useComputed from '../hooks/use_computed';
import useScreens from '../hooks/use_screens';
import {Row} from '../parts/group';
import Tile from '../parts/tile';
import SavedViewRow from './saved_view_row';

export default observer(function FolderRow({id, isLifted, ...props}) {
  const styles = useStyles();
  const {folders, overview} = useStore();
  const screens = useScreens();
  const folder = useComputed(() => folders.get(id));
  if (!folder) {
    return null;
  }
  const detail =
    id === folders.default?.id
      ? 'Quick notes land here'
      : folder.note_count > 0
        ? (overview.titles[id] ?? ' ')
        : 'No notes yet';
  return (
    <View style={[styles.frame, isLifted && styles.lifted]}>
      <Row
        label={`${folder.name}, ${detail}, ${counted(folder.note_count, 'note')}`}
        leading={<Tile icon={folder.icon} color={folder.color} />}
        title={folder.name}
        weight="semibold"
        detail={detail}
        detailLines={1}
        value={thousands(folder.note_count)}
        style={styles.row}
        {...screens.toFolder(id)}
        {...props}
      />
      <View style={styles.rule} />
      {folder.saved_views.map(view => (
        <Fragment key={view.id}>
          <SavedViewRow folder={folder} view={view} />
          <View style={styles.rule} />
        </Fragment>
      ))}
    </View>
  );
});

const useStyles = themed(colors => ({
  frame: {paddingHorizontal: MARGIN, backgroundColor: colors.background},
  lifted: {
    backgroundColor: colors.raised,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.2)',
  },
  row: {minHeight: 63, gap: 12},
  rule: {height: 1, marginStart: 52, backgroundColor: colors.line},
}));
