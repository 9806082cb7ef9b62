import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import {useStore} from '../app_context';
import useScreens from '../hooks/use_screens';
import {Row} from '../parts/group';
import Icon from '../parts/icon';
import Txt from '../parts/txt';

export default observer(function SavedViewRow({folder, view}) {
  const screens = useScreens();
  const figure = useStore().saved_views.figures.get(view.id) ?? '';
  const trailing = (
    <>
      <Txt face="small" weight="semibold" lines={2} style={styles.figure}>
        {figure}
      </Txt>
      <Icon name="forward" size={18} color="soft" />
    </>
  );
  return (
    <Row
      leading={<Icon name="filter" size={16} color="soft" />}
      title={view.name}
      trailing={trailing}
      {...screens.toFolder(folder.id, view.id)}
      style={styles.row}
    />
  );
});

const styles = StyleSheet.create({
  row: {marginStart: 52},
  figure: {maxWidth: '45%', textAlign: 'right'},
});
