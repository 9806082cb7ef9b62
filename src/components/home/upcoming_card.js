import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import {describeUpcoming} from '../../rules/upcoming';
import {useStore} from '../app_context';
import {Group, Row} from '../parts/group';
import Icon from '../parts/icon';

export default observer(function UpcomingCard() {
  const {upcoming} = useStore().overview;
  const {navigate} = useNavigation();
  return (
    upcoming.length > 0 && (
      <Group style={styles.card}>
        <Row
          leading={<Icon name="calendar_clock" size={20} color="accent" />}
          title="Upcoming"
          detail={describeUpcoming(upcoming[0])}
          detailLines={1}
          value={upcoming.length}
          onPress={() => navigate('Upcoming')}
        />
      </Group>
    )
  );
});

const styles = StyleSheet.create({card: {marginTop: 12}});
