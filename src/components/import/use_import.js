import {useNavigation} from '@react-navigation/native';
import {useStore} from '../app_context';
import {confirmRestore} from '../sheets/questions';

/** `start()` opens the file picker, and `preview(files)` takes files already picked. */
export default function useImport(folder) {
  const {imports} = useStore();
  const {navigate} = useNavigation();

  async function preview(picked) {
    if (await imports.read(picked, {folder, confirmRestore})) {
      navigate('Import');
    }
  }

  return {preview, start: async () => preview(await imports.pick())};
}
