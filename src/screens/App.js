import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useMemo, useState} from 'react';
import {StatusBar} from 'react-native';
import {SheetProvider} from 'react-native-actions-sheet';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import {AppContext, useStore} from '../components/app_context';
import {Loading} from '../components/parts/empty_state';
import '../components/sheets/sheets';
import {
  closeOrphanedSheets,
  navigationRef,
  recoverSheets,
} from '../components/sheets/queue';
import Incoming from '../components/shell/incoming';
import Progress from '../components/shell/progress';
import layout from '../theme/layout';
import {ThemeProvider, useTheme} from '../theme/theme';
import MainStack from './stacks/MainStack';

const navigationTheme = ({is_dark, colors}) => ({
  dark: is_dark,
  fonts: DefaultTheme.fonts,
  colors: {
    primary: colors.accent,
    background: colors.background,
    card: colors.background,
    text: colors.text,
    border: colors.line,
    notification: colors.danger,
  },
});

const Shell = observer(() => {
  const {status} = useStore().library;
  const theme = useTheme();
  const [canNavigate, setCanNavigate] = useState(false);

  return (
    <GestureHandlerRootView
      style={[layout.fill, {backgroundColor: theme.colors.background}]}>
      <StatusBar barStyle={theme.is_dark ? 'light-content' : 'dark-content'} />
      <NavigationContainer
        ref={navigationRef}
        theme={useMemo(() => navigationTheme(theme), [theme])}
        documentTitle={{enabled: false}}
        onStateChange={closeOrphanedSheets}
        onReady={() => {
          recoverSheets();
          setCanNavigate(true);
        }}>
        <SheetProvider>
          <Progress>
            {status === 'opening' ? (
              <Loading />
            ) : (
              <MainStack isReadable={status === 'ready'} />
            )}
          </Progress>
          {status === 'ready' && canNavigate && <Incoming />}
        </SheetProvider>
      </NavigationContainer>
    </GestureHandlerRootView>
  );
});

/** The entry point hands in the store and the platform's own views. */
export default function App({store, views}) {
  const context = useMemo(() => ({store, views}), [store, views]);
  return (
    <AppContext value={context}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          <Shell />
        </ThemeProvider>
      </SafeAreaProvider>
    </AppContext>
  );
}
