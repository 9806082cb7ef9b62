import {observer} from 'mobx-react';
import {useContext, useEffect, useRef} from 'react';
import {View} from 'react-native';
import {themed} from '../../theme/theme';
import {ScrollAreaContext} from '../parts/scroll_area';

function Mark({isCurrent}) {
  const styles = useStyles();
  const area = useContext(ScrollAreaContext);
  const view = useRef(null);
  useEffect(() => {
    if (isCurrent) {
      area.reveal(view);
    }
  }, [area, isCurrent]);
  return (
    <View
      ref={view}
      testID="match"
      style={[styles.mark, isCurrent && styles.current]}
    />
  );
}

/** As its parent's first child, marks that while Find has a match in one of the `inputs`. */
export default observer(function FindMark({note, inputs}) {
  const mark = note.find_query && note.markOf(...inputs);
  return mark ? <Mark isCurrent={mark === 'current'} /> : null;
});

const useStyles = themed(colors => ({
  mark: {
    position: 'absolute',
    top: 4,
    bottom: 4,
    left: -6,
    right: -6,
    borderRadius: 8,
    backgroundColor: colors.mark_wash,
    pointerEvents: 'none',
  },
  current: {borderWidth: 2, borderColor: colors.star},
}));
