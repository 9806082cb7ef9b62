import {pickFiles, saveCopy} from './document_picker';
import {pickPhotos} from './photo_picker';

export default log => ({
  pickPhotos: () => pickPhotos(log),
  pickFiles,
  saveCopy,
});
