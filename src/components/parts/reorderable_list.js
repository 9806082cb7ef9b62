import DraggableFlatList from 'react-native-draggable-flatlist';
import layout from '../../theme/layout';

const STEPS = [
  {name: 'up', label: 'Move up', by: -1},
  {name: 'down', label: 'Move down', by: 1},
];

/**
 * `renderRow` gets `{item, index, drag, isActive, moveActions}`. The last are
 * props that give a screen reader the same moves as dragging.
 */
export default function ReorderableList({items, onMove, renderRow, ...props}) {
  function renderItem({item, drag, isActive}) {
    const index = items.findIndex(({id}) => id === item.id);
    const steps = STEPS.filter(({by}) => items[index + by]);
    const moveActions = {
      accessibilityActions: steps.map(({name, label}) => ({name, label})),
      onAccessibilityAction: ({nativeEvent}) =>
        onMove(
          index,
          index + steps.find(it => it.name === nativeEvent.actionName).by,
        ),
    };
    return renderRow({item, index, drag, isActive, moveActions});
  }
  return (
    <DraggableFlatList
      data={items}
      keyExtractor={item => item.id}
      renderItem={renderItem}
      onDragEnd={({from, to}) => from !== to && onMove(from, to)}
      activationDistance={10}
      initialNumToRender={20}
      keyboardShouldPersistTaps="handled"
      containerStyle={layout.fill}
      style={layout.fill}
      {...props}
    />
  );
}
