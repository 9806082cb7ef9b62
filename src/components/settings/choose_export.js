import {chooseAction, chooseFolder} from '../sheets/questions';

export default function chooseExport({exports, folders}) {
  const ofFolder = exportIt => async () => {
    const folder = await chooseFolder('Export which folder?', folders.all);
    return folder && exportIt(folder);
  };
  return chooseAction(
    'Export',
    'For reading in other apps. To move to a new phone, save a copy of a backup.',
    [
      {
        title: 'All notes as Markdown',
        icon: 'folders',
        value: exports.everything,
      },
      {
        title: 'A folder as Markdown',
        icon: 'folder',
        value: ofFolder(exports.folder),
      },
      {
        title: 'A folder’s fields as CSV',
        icon: 'table',
        value: ofFolder(exports.fields),
      },
    ],
  );
}
