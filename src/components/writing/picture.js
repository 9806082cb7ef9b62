import {useCallback} from 'react';
import {Image, View} from 'react-native';
import {themed} from '../../theme/theme';
import {CORNER} from '../../theme/tokens';
import {useStore} from '../app_context';
import {useAsync} from '../hooks/use_async';
import Icon from '../parts/icon';

const withShape = uri =>
  new Promise((resolve, reject) =>
    Image.getSize(
      uri,
      (width, height) => resolve({uri, aspectRatio: width / height}),
      reject,
    ),
  );

/** A stored picture. A grey frame stands in while it loads, or if it is missing. */
export default function Picture({fileName, style}) {
  const styles = useStyles();
  const {notes} = useStore();
  const {data} = useAsync(
    useCallback(() => notes.uriOf(fileName).then(withShape), [notes, fileName]),
  );
  return data ? (
    <Image
      aria-label="Photo"
      source={{uri: data.uri}}
      resizeMethod="resize"
      style={[styles.picture, {aspectRatio: data.aspectRatio}, style]}
    />
  ) : (
    <View style={[styles.picture, styles.absent, style]}>
      <Icon name="image" color="soft" />
    </View>
  );
}

export function Thumbnail({fileName}) {
  const styles = useStyles();
  const {notes} = useStore();
  const {data: uri} = useAsync(
    useCallback(() => notes.uriOf(fileName), [notes, fileName]),
  );
  return (
    <Image
      aria-hidden
      testID="Thumbnail"
      source={uri && {uri}}
      resizeMethod="resize"
      style={[styles.picture, styles.thumbnail]}
    />
  );
}

const useStyles = themed(colors => ({
  picture: {width: '100%', borderRadius: CORNER, backgroundColor: colors.well},
  thumbnail: {width: 44, height: 44, borderRadius: 8},
  absent: {aspectRatio: 4 / 3, alignItems: 'center', justifyContent: 'center'},
}));
