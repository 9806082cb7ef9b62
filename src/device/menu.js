import {MenuView} from '@react-native-menu/menu';
import {Children, cloneElement} from 'react';
import {Platform} from 'react-native';
import {noop} from '../utils/tasks';

// Shorter than either platform's own long press.
const LONG_PRESS_MS = 300;

function nativeAction({id, title, symbol, destructive = false, checked}) {
  return {
    id: String(id),
    title,
    attributes: {destructive},
    ...(Platform.OS === 'ios' && {image: symbol}),
    ...(checked !== undefined && {state: checked ? 'on' : 'off'}),
  };
}

// A card with no onLongPress would also be pressed when the finger lifts from
// the open menu. Screen readers get the menu as the card's own actions.
function asLongPressCard(card, actions, choose) {
  return cloneElement(card, {
    onLongPress: noop,
    delayLongPress: LONG_PRESS_MS,
    accessibilityActions: actions.map(({id, title}) => ({
      name: String(id),
      label: title,
    })),
    onAccessibilityAction: ({nativeEvent}) => choose(nativeEvent.actionName),
    ...card.props,
  });
}

export default function Menu({
  title,
  label,
  value,
  actions,
  onSelect,
  opensOnLongPress = false,
  style,
  children,
}) {
  // Ids come back as text, and the actions can change while the menu is open.
  function choose(chosen) {
    const action = actions.find(({id}) => String(id) === chosen);
    if (action) {
      onSelect(action.id);
    }
  }

  const isButton = Boolean(label) && !opensOnLongPress;

  return (
    <MenuView
      title={title}
      actions={actions.map(nativeAction)}
      onPressAction={({nativeEvent}) => choose(nativeEvent.event)}
      shouldOpenOnLongPress={opensOnLongPress}
      style={style}
      {...(isButton && {
        accessible: true,
        accessibilityRole: 'button',
        accessibilityLabel: label,
        accessibilityValue: {text: value},
      })}>
      {opensOnLongPress
        ? Children.toArray(children).map(card =>
            asLongPressCard(card, actions, choose),
          )
        : children}
    </MenuView>
  );
}
