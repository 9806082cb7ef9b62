import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

/** Goes back from a screen whose subject is gone, as soon as it is in front. */
export default function useLeaveWhen(isGone) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isGone && isFocused) {
      navigation.goBack();
    }
  }, [isGone, isFocused, navigation]);
}
