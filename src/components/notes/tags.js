import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useCallback, useLayoutEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import layout from '../../theme/layout';
import {TOUCH} from '../../theme/tokens';
import {useAsync} from '../hooks/use_async';
import Chip, {ChipScroller} from '../parts/chip';
import Icon from '../parts/icon';
import Touchable from '../parts/touchable';
import Txt from '../parts/txt';
import FindMark from './find_mark';
import NoteInput from './note_input';

const TagInput = observer(({note, onDone}) => {
  const tags = note.finished_tags;
  const text = note.tag_entry?.text ?? '';
  const {data: suggestions = []} = useAsync(
    useCallback(() => note.tagSuggestions(text, tags), [note, text, tags]),
  );
  const add = note.addTags;
  useLayoutEffect(() => note.finishTag, [note]);
  return (
    <>
      <NoteInput
        note={note}
        input="tags"
        label="Tag"
        placeholder="Add tag"
        face="small"
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        // A wide comma may be in text that a keyboard is still composing.
        onChangeText={next =>
          next.includes(',') ? add(next) : note.typeTag(next)
        }
        submitBehavior="submit"
        blurOnSubmit={false}
        onSubmitEditing={() => (text ? add(text) : onDone())}
        onBlur={onDone}
        style={styles.input}
      />
      <View style={styles.suggestions}>
        <ChipScroller>
          {suggestions.map(tag => (
            <Chip
              key={tag}
              label={`Add #${tag}`}
              title={tag}
              icon="plus"
              color="accent"
              removesItself
              onPress={() => add(tag)}
            />
          ))}
        </ChipScroller>
      </View>
    </>
  );
});

export default observer(function Tags({note, startsEditing}) {
  const {push} = useNavigation();
  const [isEditing, setEditing] = useState(startsEditing);
  return (
    <View style={layout.wrap}>
      <FindMark note={note} inputs={['tags']} />
      {note.finished_tags.map(tag => (
        <Chip
          key={tag}
          title={`#${tag}`}
          onPress={() => push('Search', {tag})}
          onLongPress={() => setEditing(true)}
          onRemove={isEditing ? () => note.removeTag(tag) : undefined}
        />
      ))}
      {isEditing ? (
        <TagInput note={note} onDone={() => setEditing(false)} />
      ) : (
        <Touchable
          onPress={() => setEditing(true)}
          style={[layout.tightRow, styles.add]}>
          <Icon name="plus" size={15} color="soft" />
          <Txt face="small" color="soft">
            Add tag
          </Txt>
        </Touchable>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  add: {minHeight: TOUCH},
  input: {flexGrow: 1, width: 100, minHeight: TOUCH},
  suggestions: {width: '100%'},
});
