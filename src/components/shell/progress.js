import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {
  ActivityIndicator,
  BackHandler,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import layout from '../../theme/layout';
import {themed, useTheme} from '../../theme/theme';
import {MARGIN, SHEET_CORNER} from '../../theme/tokens';
import {useStore} from '../app_context';
import useDelay from '../hooks/use_delay';
import useAnnouncement from '../hooks/use_announcement';
import useBottomInset from '../hooks/use_bottom_inset';
import Button from '../parts/button';
import Txt from '../parts/txt';

const ProgressSheet = observer(({jobs}) => {
  const styles = useStyles();
  const {colors} = useTheme();
  const paddingBottom = useBottomInset() + 2 * MARGIN;
  const isSlow = useDelay(250);
  const percent = Math.round(jobs.fraction * 100);
  useAnnouncement(isSlow && jobs.title);
  useEffect(() => {
    if (Platform.OS === 'android') {
      const listener = BackHandler.addEventListener(
        'hardwareBackPress',
        () => true,
      );
      return () => listener.remove();
    }
  }, []);
  return (
    <View collapsable={false} style={[styles.cover, isSlow && styles.scrim]}>
      {isSlow && (
        <View
          role="dialog"
          aria-label={jobs.title}
          style={[styles.sheet, {paddingBottom}]}>
          <View style={layout.row}>
            <Txt face="heading" style={layout.fill}>{`${jobs.title}…`}</Txt>
            <ActivityIndicator aria-hidden color={colors.accent} />
          </View>
          <View
            role="progressbar"
            aria-label={jobs.title}
            aria-valuenow={percent}
            style={styles.track}>
            <View style={[styles.done, {width: `${percent}%`}]} />
          </View>
          {jobs.can_cancel && (
            <Button
              title="Cancel"
              kind="plain"
              disabled={jobs.is_cancelled}
              onPress={jobs.cancel}
            />
          )}
        </View>
      )}
    </View>
  );
});

/** Covers its children during long work. It is no modal, so pickers can open over it. */
export default observer(function Progress({children}) {
  const {jobs} = useStore();
  const isCovered = jobs.title !== null;
  return (
    <>
      <View
        collapsable={false}
        accessibilityElementsHidden={isCovered}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        style={layout.fill}>
        {children}
      </View>
      {isCovered && <ProgressSheet jobs={jobs} />}
    </>
  );
});

const useStyles = themed(colors => ({
  cover: {...StyleSheet.absoluteFill, justifyContent: 'flex-end'},
  scrim: {backgroundColor: colors.scrim},
  sheet: {
    gap: MARGIN,
    paddingHorizontal: MARGIN,
    paddingTop: 24,
    borderTopLeftRadius: SHEET_CORNER,
    borderTopRightRadius: SHEET_CORNER,
    backgroundColor: colors.raised,
  },
  track: {
    height: 8,
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: colors.line,
  },
  done: {height: 8, backgroundColor: colors.accent},
}));
