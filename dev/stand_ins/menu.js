import {cloneElement, useRef, useState} from 'react';
import {Modal, Pressable, View} from 'react-native';

const WIDTH = 240;
const ROW = 44;
const EDGE = 8;

const within = (wanted, size, room) =>
  Math.max(EDGE, Math.min(wanted, room - size - EDGE));

export default function Menu({
  label,
  value,
  actions,
  onSelect,
  opensOnLongPress,
  style,
  children,
}) {
  const anchor = useRef(null);
  const wasPressed = useRef(false);
  const [place, setPlace] = useState(null);
  const close = () => setPlace(null);

  function open() {
    wasPressed.current = false;
    const {left, bottom} = anchor.current.getBoundingClientRect();
    setPlace({
      left: within(left, WIDTH, window.innerWidth),
      top: within(bottom, actions.length * ROW, window.innerHeight),
    });
  }

  return (
    <View ref={anchor} style={style}>
      {opensOnLongPress ? (
        cloneElement(children, {onLongPress: open})
      ) : (
        <Pressable
          role={value === undefined ? 'button' : 'combobox'}
          aria-label={label}
          aria-haspopup="dialog"
          aria-expanded={!!place}
          onPress={open}>
          {children}
        </Pressable>
      )}
      {place && (
        <Modal transparent aria-label="Menu" onRequestClose={close}>
          <div className="veil" onPointerDown={close} />
          <div role="menu" className="system menu" style={place}>
            {actions.map(({id, title, destructive, checked}) => (
              <button
                key={id}
                role={checked === undefined ? 'menuitem' : 'menuitemcheckbox'}
                aria-checked={checked}
                className={destructive ? 'destructive' : ''}
                onPointerDown={() => (wasPressed.current = true)}
                onClick={event => {
                  // Lifting the finger that opened the menu chooses nothing.
                  if (event.detail > 0 && !wasPressed.current) {
                    return;
                  }
                  close();
                  // As on a phone, the menu has gone before its action runs.
                  setTimeout(() => onSelect(id));
                }}>
                {title}
              </button>
            ))}
          </div>
        </Modal>
      )}
    </View>
  );
}
