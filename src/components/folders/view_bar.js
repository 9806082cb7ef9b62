import {observer} from 'mobx-react';
import {View} from 'react-native';
import {sortChoices} from '../../rules/sorting';
import {dotted} from '../../rules/words';
import layout from '../../theme/layout';
import {themed} from '../../theme/theme';
import {MARGIN} from '../../theme/tokens';
import Chip from '../parts/chip';
import {openSheet} from '../sheets/queue';

/** The sort, filter and view of a folder. */
export default observer(function ViewBar({list, folder}) {
  const styles = useStyles();
  const sort = sortChoices(folder).find(choice => choice.is_current);
  const filterCount = list.conditions.length;
  const [otherView, otherTitle] =
    folder.view === 'table' ? ['cards', 'Cards'] : ['table', 'Table'];
  return (
    <View style={[layout.row, styles.bar]}>
      <Chip
        label={`Sort: ${sort.name}`}
        title={sort.name}
        icon={folder.sort_descending ? 'sort_descending' : 'sort_ascending'}
        onPress={() => openSheet('sort', {list})}
      />
      {(folder.fields.length > 0 || folder.view === 'table') && (
        <View style={styles.rest}>
          <Chip
            title={dotted('Filter', filterCount)}
            icon="filter"
            selected={filterCount > 0}
            disabled={folder.fields.length === 0}
            onPress={() => openSheet('filter', {list})}
          />
          <Chip
            title={otherTitle}
            icon={otherView}
            onPress={() => list.showAs(otherView)}
          />
        </View>
      )}
    </View>
  );
});

const useStyles = themed(colors => ({
  bar: {
    paddingHorizontal: MARGIN,
    paddingBottom: 4,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  rest: {
    flexGrow: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: 8,
  },
}));
