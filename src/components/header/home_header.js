import {useNavigation} from '@react-navigation/native';
import {IconButton} from '../parts/button';
import TopBar from './top_bar';

export default function HomeHeader() {
  const {navigate} = useNavigation();
  return (
    <TopBar title="Sheaf" face="brand">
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
    </TopBar>
  );
}
