import {pickFiles, saveCopy} from './document_picker';
import {pickPhotos} from './photo_picker';

export default {pickPhotos, pickFiles, saveCopy};
