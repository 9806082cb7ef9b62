import {usePreventRemove} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useEffect, useState} from 'react';
import FolderForm from '../../components/folders/folder_form';
import Header from '../../components/header/header';
import useModel from '../../components/hooks/use_model';
import {TextButton} from '../../components/parts/button';
import {confirm, confirmDiscard} from '../../components/sheets/questions';
import Screen from '../../components/shell/screen';
import {counted} from '../../rules/words';
import FolderDraft from '../../stores/models/FolderDraft';

const confirmImpact = ({converted, retained}) =>
  confirm({
    title: 'Save these field changes?',
    message: [
      converted > 0 && `${counted(converted, 'value')} will change type.`,
      retained > 0 &&
        `${counted(retained, 'value')} will move to Retained fields.`,
      'Nothing is deleted.',
    ]
      .filter(Boolean)
      .join(' '),
    action: 'Save changes',
  });

export default observer(function FolderEditorScreen({route, navigation}) {
  const {id, template} = route.params ?? {};
  const draft = useModel(FolderDraft, {folder_id: id, template_id: template});
  const [stage, setStage] = useState('editing');

  usePreventRemove(draft.is_changed, async ({data}) => {
    if (await confirmDiscard('folder')) {
      navigation.dispatch(data.action);
    }
  });
  // Leaving waits for a render, in which the question above is switched off.
  useEffect(() => {
    if (stage === 'saved' && id) {
      navigation.goBack();
    } else if (stage === 'saved') {
      navigation.replace('Folder', {id: draft.id});
    }
  }, [stage, id, draft, navigation]);

  async function save() {
    setStage('saving');
    setStage((await draft.save(confirmImpact)) ? 'saved' : 'editing');
  }

  return (
    <Screen ruled>
      <Header
        title={id ? 'Edit folder' : 'New folder'}
        right={
          <TextButton
            title="Save"
            disabled={stage !== 'editing'}
            onPress={save}
          />
        }
      />
      <FolderForm draft={draft} />
    </Screen>
  );
});
