import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {View, useWindowDimensions} from 'react-native';
import {thousands} from '../../rules/words';
import layout from '../../theme/layout';
import {useTone} from '../../theme/theme';
import {SMALL_PHONE} from '../../theme/tokens';
import {useStore} from '../app_context';
import {saveView} from '../folders/view_heading';
import useImport from '../import/use_import';
import {IconButton, TextButton} from '../parts/button';
import Deferred from '../parts/deferred';
import Icon from '../parts/icon';
import MoreMenu from '../parts/more_menu';
import Txt from '../parts/txt';
import HeaderTitle from './header_title';
import LiveHeader from './live_header';

// A native header does not narrow its title to fit between the buttons.
const BUTTONS_WIDTH = 190;

const FolderTitle = observer(({list, folder}) => {
  const {ink} = useTone(folder.color);
  const {width} = useWindowDimensions();
  const maxWidth = width - BUTTONS_WIDTH;
  const count = [list.match_count, folder.note_count].filter(it => it !== null);
  return (
    <View style={[layout.row, {maxWidth}]}>
      <Icon name={folder.icon} size={20} color={ink} />
      <HeaderTitle style={layout.shrink}>
        {list.saved_view?.name ?? folder.name}
      </HeaderTitle>
      <Txt
        face="small"
        color="soft"
        maxFontSizeMultiplier={1.4}
        style={layout.rigid}>
        {count
          .slice(0, width < SMALL_PHONE.width ? 1 : 2)
          .map(thousands)
          .join(' of ')}
      </Txt>
    </View>
  );
});

function FolderMenu({list, folder}) {
  const view = list.saved_view;
  const {exports, saved_views, trash} = useStore();
  const {navigate, push} = useNavigation();
  const importing = useImport(folder);
  const actions = [
    {
      title: 'Edit folder',
      symbol: 'pencil',
      run: () => navigate('FolderEditor', {id: folder.id}),
    },
    {
      title: 'Search in folder',
      symbol: 'magnifyingglass',
      run: () => push('Search', {folder_id: folder.id}),
    },
    {title: 'Import', symbol: 'square.and.arrow.down', run: importing.start},
    {
      title: 'Export as Markdown',
      symbol: 'square.and.arrow.up',
      run: () => exports.folder(folder),
    },
    {
      title: 'Export fields as CSV',
      symbol: 'tablecells',
      run: () => exports.fields({...folder, conditions: list.conditions}),
    },
    {title: 'Save view', symbol: 'bookmark', run: () => saveView(list)},
    view && {
      title: 'Delete this view',
      symbol: 'bookmark.slash',
      run: () => saved_views.remove(folder.id, view),
    },
    {
      title: 'Delete folder',
      symbol: 'trash',
      destructive: true,
      run: () => trash.deleteFolder(folder),
    },
  ];
  return <MoreMenu actions={actions} />;
}

export default observer(function FolderHeader({list}) {
  const {folder} = list;
  if (list.is_selecting) {
    const hasAll =
      list.selection.size >= (list.match_count ?? folder.note_count);
    return (
      <LiveHeader
        left={
          <IconButton
            label="Close"
            icon="close"
            size={24}
            onPress={list.stopSelecting}
          />
        }
        title={
          <HeaderTitle>{`${thousands(list.selection.size)} selected`}</HeaderTitle>
        }
        right={
          <TextButton
            title={hasAll ? 'Select none' : 'Select all'}
            onPress={() => (hasAll ? list.select([]) : list.selectAll())}
          />
        }
      />
    );
  }
  return (
    <LiveHeader
      title={<FolderTitle list={list} folder={folder} />}
      right={
        <Deferred>
          {folder.note_count > 0 && (
            <TextButton title="Select" onPress={() => list.select([])} />
          )}
          <FolderMenu list={list} folder={folder} />
        </Deferred>
      }
    />
  );
});
