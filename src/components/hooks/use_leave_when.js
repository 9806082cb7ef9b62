import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

/** Goes back from a screen whose subject is gone, as soon as it is in front. */
export default function useLeaveWhen(isGone) {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      if (isGone) {
        navigation.goBack();
      }
    }, [isGone, navigation]),
  );
}
