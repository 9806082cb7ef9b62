import {observer} from 'mobx-react';
import {View} from 'react-native';
import {describeFilter} from '../../rules/filters';
import {sortChoices} from '../../rules/sorting';
import layout from '../../theme/layout';
import {themed} from '../../theme/theme';
import {MARGIN, TOUCH} from '../../theme/tokens';
import Chip from '../parts/chip';
import {openSheet} from '../sheets/queue';

export const VIEW_BAR_HEIGHT = TOUCH + 5;

/** The sort, filter and view of a folder. */
export default observer(function ViewBar({list, folder}) {
  const styles = useStyles();
  const sort = sortChoices(folder).find(choice => choice.is_current);
  const {fields} = folder;
  const filtered = fields.filter(it =>
    list.conditions.some(({field_id}) => field_id === it.id),
  );
  const [otherView, otherTitle] =
    folder.view === 'table' ? ['cards', 'Cards'] : ['table', 'Table'];
  return (
    <View style={styles.bar}>
      <View style={layout.tightRow}>
        <View style={[layout.tightRow, layout.fill]}>
          <Chip
            label={`Sort: ${sort.name}`}
            title={sort.name}
            icon={folder.sort_descending ? 'sort_descending' : 'sort_ascending'}
            onPress={() => openSheet('sort', {list})}
          />
          {fields.length > 0 && (
            // Keeps its width, so that a long sort name is what gets cut.
            <View>
              <Chip
                label="Filter"
                title={filtered.length === 0 && 'Filter'}
                icon="filter"
                onPress={() => openSheet('filter', {list})}
              />
            </View>
          )}
        </View>
        {fields.length > 0 && (
          <Chip
            label="Summary"
            aria-expanded={!!list.summary_settings}
            icon="chart"
            selected={!!list.summary_settings}
            onPress={() => list.setSummary(list.summary_settings ? null : {})}
          />
        )}
        {(fields.length > 0 || folder.view === 'table') && (
          <Chip
            label={otherTitle}
            icon={otherView}
            onPress={() => list.showAs(otherView)}
          />
        )}
      </View>
      <View style={layout.wrap}>
        {filtered.map(field => (
          <Chip
            key={field.id}
            selected
            title={describeFilter(field, list.filters[field.id], fields)}
            onPress={() => openSheet('filter', {list})}
            onRemove={() => list.setFilter(field, {})}
          />
        ))}
      </View>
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
}));
