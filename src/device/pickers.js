import {pickFiles, saveCopy} from './document_picker';
import photoPickers from './photo_picker';

export default log => ({
  ...photoPickers(log),
  pickFiles,
  saveCopy,
});
