import {createContext, useContext} from 'react';
import {StyleSheet, useColorScheme} from 'react-native';
import {
  DARK_COLORS,
  DARK_SHEET_COLORS,
  FOLDER_COLORS,
  LIGHT_COLORS,
} from './tokens';

function makeTheme(is_dark, colors) {
  const tones = new Map(
    Object.entries(FOLDER_COLORS).map(([name, shades]) => {
      const [ink, tint] = shades.slice(is_dark ? 2 : 0);
      return [name, {ink, tint, card: is_dark ? colors.raised : tint}];
    }),
  );
  return {
    is_dark,
    colors,
    toneOf: name => tones.get(name) ?? tones.get('slate'),
  };
}

const LIGHT = makeTheme(false, LIGHT_COLORS);
const DARK = makeTheme(true, DARK_COLORS);
const DARK_SHEET = makeTheme(true, DARK_SHEET_COLORS);

const ThemeContext = createContext(LIGHT);

export function ThemeProvider({isSheet, children}) {
  const dark = isSheet ? DARK_SHEET : DARK;
  const theme = useColorScheme() === 'dark' ? dark : LIGHT;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export const useTheme = () => useContext(ThemeContext);

/** A folder colour's `ink`, its `tint` for tiles, and its `card` colour. */
export const useTone = name => useTheme().toneOf(name);

/** Returns a hook that gives the styles for the current theme's colours. */
export function themed(stylesFor) {
  const sheets = new Map();
  return function useStyles() {
    const {colors} = useTheme();
    if (!sheets.has(colors)) {
      sheets.set(colors, StyleSheet.create(stylesFor(colors)));
    }
    return sheets.get(colors);
  };
}
