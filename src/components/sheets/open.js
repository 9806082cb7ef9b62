import {Keyboard} from 'react-native';
import {SheetManager} from 'react-native-actions-sheet';

const showing = new Set();

/** Shows a sheet and, once it has closed, gives its answer: undefined if dismissed. */
export async function openSheet(name, payload) {
  // A double tap must not get the same answer twice.
  if (showing.has(name)) {
    return undefined;
  }
  showing.add(name);
  Keyboard.dismiss();
  const result = await SheetManager.show(name, {payload});
  showing.delete(name);
  return result?.answer;
}

/** `{title, message, quote, action, cancel, isDestructive}` */
export const confirm = question => openSheet('confirm', question);

/** `{title, chosen, options: [{value, title, detail, icon, folder}]}` */
export const choose = question => openSheet('choose', question);

export const chooseFolder = (title, folders, current) =>
  choose({
    title,
    chosen: current,
    options: folders.map(folder => ({
      value: folder,
      title: folder.name,
      folder,
    })),
  });
