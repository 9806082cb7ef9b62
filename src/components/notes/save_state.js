import {usePreventRemove, useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import layout from '../../theme/layout';
import {MARGIN} from '../../theme/tokens';
import Banner from '../parts/banner';
import Icon from '../parts/icon';
import Txt from '../parts/txt';
import {confirm} from '../sheets/questions';

const WORDS = {saving: 'Saving…', saved: 'Saved', failed: 'Not saved'};

export const SaveMark = observer(({note, follows}) => {
  const {status} = note;
  return (
    status !== 'blank' && (
      <View style={layout.tightRow}>
        {follows && (
          <Txt face="tiny" color="soft">
            ·
          </Txt>
        )}
        {!follows && status === 'saved' && (
          <Icon name="check" size={14} color="soft" />
        )}
        <Txt face="tiny" color={status === 'failed' ? 'danger' : 'soft'}>
          {WORDS[status]}
        </Txt>
      </View>
    )
  );
});

/** Says that saving is failing, and asks before the text leaves the screen. */
export const SaveFailure = observer(({note}) => {
  const navigation = useNavigation();
  const hasFailed = note.status === 'failed';
  usePreventRemove(hasFailed, async ({data}) => {
    // Quick note replaces itself with the editor, which shows the same note.
    const leaves =
      data.action.type === 'REPLACE' ||
      (await note.save()) ||
      (await confirm({
        title: 'This note is not saved yet',
        message:
          'Sheaf keeps trying while it is open. If it closes first, your latest changes will be lost.',
        action: 'Leave anyway',
        cancel: 'Stay',
        isDestructive: true,
      }));
    if (leaves) {
      navigation.dispatch(data.action);
    }
  });
  return (
    hasFailed && (
      <View style={styles.banner}>
        <Banner
          icon="warning"
          color="rust"
          message={[
            'Could not save.',
            note.failure.cause,
            'Your text is still here.',
          ]
            .filter(Boolean)
            .join(' ')}
          action="Try again"
          onPress={note.save}
        />
      </View>
    )
  );
});

const styles = StyleSheet.create({banner: {paddingHorizontal: MARGIN}});
