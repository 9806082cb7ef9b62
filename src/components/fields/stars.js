import {StyleSheet} from 'react-native';
import {counted} from '../../rules/words';
import {TOUCH} from '../../theme/tokens';
import Icon from '../parts/icon';
import Touchable from '../parts/touchable';
import Txt from '../parts/txt';

const STARS = [1, 2, 3, 4, 5];

const Star = ({isLit}) => (
  <Icon name="star" color={isLit ? 'star' : 'soft'} filled={isLit} />
);

/** Letters of the font, as a list would be slow to draw five icons on each row. */
export function StarRating({value, style}) {
  return (
    <Txt
      role="img"
      aria-label={`${value.data} of 5 stars`}
      face="small"
      color="star"
      style={style}>
      {'★'.repeat(value.data)}
      <Txt face="small" color="track">
        {'☆'.repeat(STARS.length - value.data)}
      </Txt>
    </Txt>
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
      <Star isLit={star <= stars} />
    </Touchable>
  ));
}

const styles = StyleSheet.create({
  choice: {flex: 1, maxWidth: 36, height: TOUCH, justifyContent: 'center'},
});
