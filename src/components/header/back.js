import {useNavigation} from '@react-navigation/native';
import {IconButton} from '../parts/button';

export default function BackButton({label = 'Back', icon = 'back'}) {
  const navigation = useNavigation();
  return (
    <IconButton
      label={label}
      icon={icon}
      size={24}
      onPress={() => navigation.goBack()}
    />
  );
}

export const CloseButton = () => <BackButton label="Close" icon="close" />;
