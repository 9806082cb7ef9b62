import {useNavigation} from '@react-navigation/native';
import {reaction} from 'mobx';
import {useEffect, useState} from 'react';
import {isSame} from '../../utils/compare';
import {wait} from '../../utils/tasks';
import createEditorController from './editor_controller';

const SAVE_PATIENCE_MS = 100;

export default function useEditor(note, startsFocused) {
  const [editor] = useState(() => createEditorController(note, startsFocused));
  useEffect(() => {
    const stops = [
      reaction(() => note.writing_revision, editor.writingReplaced),
      reaction(() => [note.matches, note.match_index], editor.showMatches, {
        equals: isSame,
      }),
      reaction(
        () => note.focus_request,
        request =>
          request?.input === 'writing' &&
          editor.focusAt(note.writing_selection),
      ),
    ];
    return () => {
      stops.forEach(stop => stop());
      editor.closed();
    };
  }, [note, editor]);

  // Back waits for keystrokes still on their way from the web view. A swipe back is slow
  // enough as it is, and a failing save holds the screen with its question.
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', async event => {
        const {action} = event.data;
        if (
          action.type === 'GO_BACK' &&
          editor.is_ready &&
          note.status !== 'failed'
        ) {
          event.preventDefault();
          await editor.flush();
          // So that the list behind already shows the edit.
          await Promise.race([note.save(), wait(SAVE_PATIENCE_MS)]);
          if (navigation.isFocused()) {
            navigation.dispatch(action);
          }
        } else {
          note.save();
        }
      }),
    [navigation, note, editor],
  );
  return editor;
}
