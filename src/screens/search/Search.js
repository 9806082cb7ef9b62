import {observer} from 'mobx-react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import BackButton from '../../components/header/back';
import useLibraryRefresh from '../../components/hooks/use_library_refresh';
import useModel from '../../components/hooks/use_model';
import {SearchInput} from '../../components/parts/input';
import SearchFilters from '../../components/search/search_filters';
import SearchResults from '../../components/search/search_results';
import Screen from '../../components/shell/screen';
import Search from '../../stores/models/Search';
import layout from '../../theme/layout';
import {themed} from '../../theme/theme';
import {MARGIN} from '../../theme/tokens';

const Query = observer(({search}) => (
  <SearchInput
    autoFocus={!search.tag}
    value={search.query}
    onChangeText={query => search.setQuery(query)}
    style={layout.fill}
  />
));

/** Takes `folder_id` or `tag` as parameters, to open with that filter on. */
export default function SearchScreen({route}) {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const search = useModel(Search, route.params);
  useLibraryRefresh(search.refresh);
  return (
    <Screen>
      <View style={[styles.top, {paddingTop: top}]}>
        <View style={styles.bar}>
          <BackButton />
          <Query search={search} />
        </View>
        <SearchFilters search={search} />
      </View>
      <SearchResults search={search} />
    </Screen>
  );
}

const useStyles = themed(colors => ({
  top: {
    paddingHorizontal: MARGIN,
    paddingBottom: 4,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginStart: -12,
    marginTop: 10,
    marginBottom: 2,
  },
}));
