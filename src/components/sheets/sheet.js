import {Platform, View} from 'react-native';
import ActionSheet, {
  FlatList,
  ScrollView,
  useSheetRef,
} from 'react-native-actions-sheet';
import layout from '../../theme/layout';
import {themed, useTheme} from '../../theme/theme';
import {MARGIN, SHEET_CORNER} from '../../theme/tokens';
import {IconButton} from '../parts/button';
import ScrollArea from '../parts/scroll_area';
import Txt from '../parts/txt';
import usePresentation from './use_presentation';

const FALL = {duration: 130};
const RISE = {damping: 60, mass: 1, stiffness: 900, overshootClamping: true};

// Until a sheet's window has the focus, Android gives a cursor but no keyboard.
const FOCUS_DELAY_MS = Platform.OS === 'android' ? 250 : 0;

/** The `ref` for an input that takes the cursor when its sheet opens. */
export function focusInSheet(input) {
  const timer = setTimeout(() => input?.focus(), FOCUS_DELAY_MS);
  return () => clearTimeout(timer);
}

/** Returns a function that closes the sheet with an answer. */
export function useCloseSheet() {
  const sheet = useSheetRef();
  return answer => sheet.current?.hide({answer});
}

/**
 * A bottom sheet. Its children scroll between the title and the `footer`, unless
 * `list` gives props for a list to scroll there, below them.
 */
export default function Sheet({
  title,
  subtitle,
  onBack,
  footer,
  list,
  isTall,
  mayClose = () => true,
  children,
  ...props
}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const close = useCloseSheet();
  const {tries, ...presentation} = usePresentation();
  const scrolling = {
    keyboardShouldPersistTaps: 'handled',
    style: isTall ? layout.fill : styles.scroller,
    contentContainerStyle: styles.inset,
  };
  return (
    <ActionSheet
      key={tries}
      gestureEnabled
      drawUnderStatusBar={false}
      headerAlwaysVisible
      disableElevation
      overlayColor={colors.scrim}
      defaultOverlayOpacity={1}
      openAnimationConfig={RISE}
      closeAnimationConfig={FALL}
      backdropProps={{accessible: false, tabIndex: -1}}
      containerStyle={[styles.sheet, isTall && styles.tall]}
      indicatorStyle={styles.handle}
      {...presentation}
      {...props}>
      <View style={styles.top}>
        {onBack && (
          <IconButton
            label="Back"
            icon="back"
            onPress={onBack}
            style={styles.back}
          />
        )}
        <Txt role="heading" face="heading" lines={3} style={layout.fill}>
          {title}
        </Txt>
        <IconButton
          label="Close"
          icon="close"
          size={20}
          color="soft"
          onPress={async () => (await mayClose()) && close()}
        />
      </View>
      {!!subtitle && (
        <Txt face="small" color="soft" style={[styles.inset, styles.subtitle]}>
          {subtitle}
        </Txt>
      )}
      {list ? (
        <>
          {!!children && <View style={styles.inset}>{children}</View>}
          <FlatList {...scrolling} {...list} />
        </>
      ) : (
        <ScrollArea Scroller={ScrollView} {...scrolling}>
          {children}
        </ScrollArea>
      )}
      <View style={[styles.inset, styles.footer]}>{footer}</View>
    </ActionSheet>
  );
}

const useStyles = themed(colors => ({
  sheet: {
    borderTopLeftRadius: SHEET_CORNER,
    borderTopRightRadius: SHEET_CORNER,
    backgroundColor: colors.raised,
  },
  tall: {height: '85%'},
  handle: {
    width: 36,
    height: 5,
    marginTop: 8,
    marginBottom: 0,
    backgroundColor: colors.line,
  },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: MARGIN,
    paddingEnd: 4,
    paddingBottom: 4,
  },
  back: {marginStart: -12},
  subtitle: {marginTop: -8},
  inset: {paddingHorizontal: MARGIN, paddingBottom: 8},
  scroller: {flexGrow: 0, flexShrink: 1},
  footer: {gap: 8, paddingTop: 8, paddingBottom: MARGIN},
}));
