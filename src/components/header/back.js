import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {IconButton} from '../parts/button';

// The stack draws every screen's header again whenever one is pushed.
const BackButton = memo(function BackButton({label = 'Back', icon = 'back'}) {
  const navigation = useNavigation();
  return (
    <IconButton
      label={label}
      icon={icon}
      size={24}
      onPress={() => navigation.goBack()}
    />
  );
});

export default BackButton;

export const CloseButton = () => <BackButton label="Close" icon="close" />;
