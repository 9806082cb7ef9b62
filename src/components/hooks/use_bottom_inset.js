import {useEffect, useState} from 'react';
import {Keyboard, Platform} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

const IS_IOS = Platform.OS === 'ios';

/** How much of the window's bottom the keyboard or the home bar covers. */
export default function useBottomInset() {
  const {bottom} = useSafeAreaInsets();
  const [keyboard, setKeyboard] = useState(() =>
    Keyboard.isVisible() ? Keyboard.metrics().height : 0,
  );
  useEffect(() => {
    const tense = IS_IOS ? 'Will' : 'Did';
    const listeners = [
      Keyboard.addListener(`keyboard${tense}Show`, event =>
        setKeyboard(event.endCoordinates.height),
      ),
      Keyboard.addListener(`keyboard${tense}Hide`, () => setKeyboard(0)),
      // A screen that opens while the keyboard is going has missed the first word.
      Keyboard.addListener('keyboardDidHide', () => setKeyboard(0)),
    ];
    return () => listeners.forEach(listener => listener.remove());
  }, []);
  // Android's keyboard height leaves out the navigation bar under it.
  return IS_IOS ? Math.max(keyboard, bottom) : keyboard + bottom;
}
