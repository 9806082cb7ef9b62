import {useNavigation} from '@react-navigation/native';
import {IconButton} from '../parts/button';

export default function HomeButtons() {
  const {navigate} = useNavigation();
  return (
    <>
      <IconButton
        label="Settings"
        icon="settings"
        onPress={() => navigate('Settings')}
      />
      <IconButton
        label="New folder"
        icon="plus"
        size={24}
        onPress={() => navigate('FolderEditor')}
      />
    </>
  );
}
