import {useState} from 'react';
import {fold} from '../../rules/folding';
import {GroupItem, Row} from '../parts/group';
import Icon from '../parts/icon';
import {SearchInput} from '../parts/input';
import Tile from '../parts/tile';
import Sheet, {useCloseSheet} from './sheet';

const LONG_LIST = 9;

export const FolderTile = ({folder}) => (
  <Tile icon={folder.icon} color={folder.color} size={32} />
);

export const NoMatches = ({title = 'No matches'}) => (
  <Row title={title} color="soft" />
);

export default function ChooseSheet({title, subtitle, options, chosen, none}) {
  const close = useCloseSheet();
  const [query, setQuery] = useState('');
  const isLong = options.length > LONG_LIST;
  const shown = options.filter(it =>
    fold(`${it.title} ${it.detail ?? ''}`).includes(fold(query.trim())),
  );

  const renderItem = ({item: {value, folder, ...words}, index}) => (
    <GroupItem index={index} count={shown.length}>
      <Row
        leading={folder && <FolderTile folder={folder} />}
        accessibilityState={{selected: value === chosen}}
        trailing={
          value === chosen && <Icon name="check" size={20} color="accent" />
        }
        onPress={() => close(value)}
        {...words}
      />
    </GroupItem>
  );
  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      isTall={isLong}
      list={{
        data: shown,
        renderItem,
        initialNumToRender: 15,
        ListEmptyComponent: <NoMatches title={query ? undefined : none} />,
      }}>
      {isLong && <SearchInput value={query} onChangeText={setQuery} />}
    </Sheet>
  );
}
