import {memo} from 'react';
import {Text} from 'react-native';
import {describeMatch} from '../../rules/search';
import {themed, useTone} from '../../theme/theme';
import {CORNER, FONTS} from '../../theme/tokens';
import {isSame} from '../../utils/compare';
import {useStore} from '../app_context';
import useScreens from '../hooks/use_screens';
import Touchable from '../parts/touchable';
import Txt from '../parts/txt';

export function Marked({runs}) {
  const styles = useStyles();
  return runs.map(({text, marked}, index) =>
    marked ? (
      <Text key={index} testID="match" style={styles.mark}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

// A keystroke leaves most lines as they were.
const Line = memo(
  ({place, runs, ...text}) => {
    const styles = useStyles();
    return (
      <Txt lines={2} {...text}>
        {place && <Text style={styles.place}>{`${place} · `}</Text>}
        <Marked runs={runs} />
      </Txt>
    );
  },
  (before, after) => isSame(before, after),
);

export default memo(function SearchResult({note, words, color, due}) {
  const styles = useStyles();
  const screens = useScreens();
  const {card} = useTone(color);
  const {title, place, snippet} = describeMatch(note, words, useStore().locale);
  return (
    <Touchable
      {...screens.toNote(note.id, {query: words.join(' ')})}
      style={[styles.card, {backgroundColor: card}]}>
      <Line face="name" runs={title} />
      {!!due && (
        <Txt face="small" weight="medium" color="accent">
          {due}
        </Txt>
      )}
      {snippet.length > 0 && (
        <Line face="small" color="soft" place={place} runs={snippet} />
      )}
    </Touchable>
  );
});

const useStyles = themed(colors => ({
  card: {
    gap: 3,
    marginBottom: 10,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: CORNER,
  },
  mark: {borderRadius: 3, color: colors.text, backgroundColor: colors.mark},
  place: {fontFamily: FONTS.semibold},
}));
