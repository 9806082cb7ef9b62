import {StyleSheet, View} from 'react-native';
import {counted} from '../../rules/words';
import {TOUCH} from '../../theme/tokens';
import Icon from '../parts/icon';
import Touchable from '../parts/touchable';

const STARS = [1, 2, 3, 4, 5];

const Star = ({isLit, size}) => (
  <View style={!isLit && styles.unlit}>
    <Icon
      name="star"
      size={size}
      color={isLit ? 'star' : 'soft'}
      filled={isLit}
    />
  </View>
);

export function StarRating({value}) {
  return (
    <View
      accessible
      role="img"
      aria-label={`${value.data} of 5 stars`}
      style={styles.shown}>
      {STARS.map(star => (
        <Star key={star} isLit={star <= value.data} size={14} />
      ))}
    </View>
  );
}

/** Tapping the star that is chosen clears the rating. */
export function StarPicker({stars = 0, onPick}) {
  return STARS.map(star => (
    <Touchable
      key={star}
      role="radio"
      label={counted(star, 'star')}
      aria-checked={star === stars}
      onPress={() => onPick(star === stars ? '' : String(star))}
      style={styles.choice}>
      <Star isLit={star <= stars} size={22} />
    </Touchable>
  ));
}

const styles = StyleSheet.create({
  shown: {flexDirection: 'row', gap: 1},
  unlit: {opacity: 0.7},
  choice: {flex: 1, maxWidth: 36, height: TOUCH, justifyContent: 'center'},
});
