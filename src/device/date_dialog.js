/* global ErrorUtils */
import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useRef} from 'react';

// Android's own dialog. The library's component would reopen it, and lose the
// user's choice, whenever a parent drew again with a new value or callback.
export default function DateDialog({mode, ...props}) {
  const latest = useRef(props);
  useEffect(() => {
    latest.current = props;
  });

  useEffect(() => {
    let isOpen = true;
    const cancel = () => isOpen && latest.current.onCancel();
    DateTimePickerAndroid.open({
      mode,
      value: latest.current.value,
      onValueChange: (event, date) => isOpen && latest.current.onPick(date),
      onDismiss: cancel,
      onError: error => {
        cancel();
        ErrorUtils.reportError(error);
      },
    });
    return () => {
      isOpen = false;
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
