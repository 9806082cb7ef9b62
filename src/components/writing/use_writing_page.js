import {useNavigation} from '@react-navigation/native';
import {reaction} from 'mobx';
import {useEffect, useState} from 'react';
import createWritingPage from './writing_page';

export default function useWritingPage(note, startsFocused) {
  const [page] = useState(() => createWritingPage(note, startsFocused));
  useEffect(() => {
    const stop = reaction(() => note.writing_epoch, page.load);
    return () => {
      stop();
      page.closed();
    };
  }, [note, page]);

  // Back waits for keys still on their way from the page. A swipe back is slow
  // enough as it is, and a failing save holds the screen with its question.
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', async event => {
        const {action} = event.data;
        if (
          action.type === 'GO_BACK' &&
          page.is_ready &&
          note.status !== 'failed'
        ) {
          event.preventDefault();
          await page.caughtUp();
          if (navigation.isFocused()) {
            navigation.dispatch(action);
          }
        }
      }),
    [navigation, note, page],
  );
  return page;
}
