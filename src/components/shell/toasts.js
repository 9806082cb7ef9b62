import {useIsFocused, useRoute} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {View} from 'react-native';
import layout from '../../theme/layout';
import {themed} from '../../theme/theme';
import {CORNER} from '../../theme/tokens';
import {useStore} from '../app_context';
import useAnnouncement from '../hooks/use_announcement';
import useScreens from '../hooks/use_screens';
import {IconButton, TextButton} from '../parts/button';
import Icon from '../parts/icon';
import Txt from '../parts/txt';

function Toast({message, detail, is_error, action, onAct, onDismiss, style}) {
  const styles = useStyles();
  useAnnouncement([message, detail].filter(Boolean).join('. '));
  return (
    <View
      role={is_error ? 'alert' : 'status'}
      style={[layout.row, styles.toast, style]}>
      {is_error && <Icon name="warning" size={18} color="toast_danger" />}
      <View style={styles.words}>
        <Txt
          face="small"
          weight="medium"
          color="on_toast"
          lines={is_error ? 4 : 2}>
          {message}
        </Txt>
        {!!detail && (
          <Txt face="small" color="on_toast">
            {detail}
          </Txt>
        )}
      </View>
      {action && (
        <TextButton
          title={action.label}
          color="toast_action"
          removesItself
          onPress={onAct}
        />
      )}
      {onDismiss && (
        <IconButton
          label="Dismiss"
          icon="close"
          size={18}
          color="on_toast"
          removesItself
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

export default observer(function Toasts({style}) {
  const {notes, toasts, undo} = useStore();
  const {params} = useRoute();
  const screens = useScreens();
  if (!useIsFocused()) {
    return null;
  }
  const unsaved = notes.failing.find(note => note.id !== params?.id);
  return (
    <>
      {unsaved && (
        <Toast
          message={`“${unsaved.label}” is not saved yet`}
          detail="Sheaf keeps trying while it is open."
          is_error
          style={style}
          action={{label: 'Open'}}
          onAct={() => screens.showNote(unsaved.id)}
        />
      )}
      {undo.offers.map(offer => (
        <Toast
          key={offer.id}
          message={offer.message}
          action={offer}
          style={style}
          onAct={() => undo.accept(offer)}
          onDismiss={() => undo.withdraw(offer.id)}
        />
      ))}
      {toasts.current && (
        <Toast
          {...toasts.current}
          style={style}
          onAct={toasts.runAction}
          onDismiss={toasts.dismiss}
        />
      )}
    </>
  );
});

const useStyles = themed(colors => ({
  toast: {
    minHeight: 52,
    paddingStart: 16,
    paddingEnd: 4,
    borderRadius: CORNER,
    backgroundColor: colors.toast,
  },
  words: {flex: 1, paddingVertical: 10},
}));
