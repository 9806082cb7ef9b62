import {readTrashPage} from '../../db/trash';
import Pages from './Pages';

export default Pages.named('TrashList').views(() => ({
  readPage: readTrashPage,
}));
