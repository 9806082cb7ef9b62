import {useFocusEffect} from '@react-navigation/native';
import {reaction} from 'mobx';
import {useCallback} from 'react';
import {useStore} from '../app_context';

/** Calls `refresh` when the screen shows, and when the library changes under it. */
export default function useLibraryRefresh(refresh) {
  const store = useStore();
  useFocusEffect(
    useCallback(
      () =>
        reaction(
          () => store.library.revision,
          () => refresh(),
          {fireImmediately: true},
        ),
      [store, refresh],
    ),
  );
}
