import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import {isBlank} from '../../rules/text';
import {thousands} from '../../rules/words';
import {TOUCH} from '../../theme/tokens';
import Input from '../parts/input';
import Txt from '../parts/txt';
import Toolbar, {Tool} from './toolbar';

export default observer(function FindBar({note}) {
  const {find_query, match_index, matches} = note;
  const count =
    matches.length > 0
      ? `${match_index + 1} of ${thousands(matches.length)}`
      : 'None';
  return (
    <Toolbar label="Find">
      <Input
        label="Find in note"
        placeholder="Find in note"
        autoFocus={find_query === ''}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        submitBehavior="submit"
        blurOnSubmit={false}
        value={find_query}
        onChangeText={note.find}
        onSubmitEditing={() => note.stepMatch(1)}
        style={styles.query}
      />
      {!isBlank(find_query) && (
        <Txt role="status" face="small" color="soft">
          {count}
        </Txt>
      )}
      <Tool
        label="Previous match"
        icon="up"
        disabled={matches.length === 0}
        onPress={() => note.stepMatch(-1)}
      />
      <Tool
        label="Next match"
        icon="down"
        disabled={matches.length === 0}
        onPress={() => note.stepMatch(1)}
      />
      <Tool label="Close Find" icon="close" onPress={() => note.find(null)} />
    </Toolbar>
  );
});

const styles = StyleSheet.create({
  query: {flex: 1, minHeight: TOUCH, paddingHorizontal: 12},
});
