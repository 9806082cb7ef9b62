import {typeOf} from '../../rules/field_types';
import {sortChoices} from '../../rules/sorting';
import {Group, Row} from '../parts/group';
import Icon from '../parts/icon';
import Sheet, {useCloseSheet} from './sheet';

export default function SortSheet({list}) {
  const close = useCloseSheet();
  const {folder} = list;
  return (
    <Sheet
      title="Sort by"
      subtitle="Pinned notes always come first. Choose the same one again to reverse it.">
      <Group>
        {sortChoices(folder).map(choice => (
          <Row
            key={choice.id}
            icon={typeOf(choice).icon}
            title={choice.name}
            value={
              choice.is_current
                ? typeOf(choice).orders[Number(folder.sort_descending)]
                : undefined
            }
            trailing={
              choice.is_current && (
                <Icon name="check" size={20} color="accent" />
              )
            }
            onPress={() => {
              list.sortBy(choice.id, choice.next_descending);
              close();
            }}
          />
        ))}
      </Group>
    </Sheet>
  );
}
