import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {View, useWindowDimensions} from 'react-native';
import {thousands} from '../../rules/words';
import layout from '../../theme/layout';
import {useTone} from '../../theme/theme';
import {SMALL_PHONE} from '../../theme/tokens';
import {useStore} from '../app_context';
import {saveView} from '../folders/view_heading';
import useImport from '../import/use_import.js';
import {IconButton, TextButton} from '../parts/button';
import Icon from '../parts/icon';
import MoreMenu from '../parts/more_menu';
import Txt from '../parts/txt';
import BackButton from './back';
import Header from './header';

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
      <Txt
        role="heading"
        face="name"
        lines={1}
        maxFontSizeMultiplier={1.4}
        style={layout.shrink}>
        {list.saved_view?.name ?? folder.name}
      </Txt>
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

export default observer(function FolderHeader({list, folder}) {
  if (list.is_selecting) {
    const hasAll =
      list.selection.size >= (list.match_count ?? folder.note_count);
    return (
      <Header
        left={
          <IconButton
            label="Close"
            icon="close"
            size={24}
            onPress={list.stopSelecting}
          />
        }
        title={`${thousands(list.selection.size)} selected`}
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
    <Header
      left={<BackButton />}
      title={<FolderTitle list={list} folder={folder} />}
      right={
        <>
          {folder.note_count > 0 && (
            <TextButton title="Select" onPress={() => list.select([])} />
          )}
          <FolderMenu list={list} folder={folder} />
        </>
      }
    />
  );
});
