import {Keyboard, Platform} from 'react-native';
import {SheetManager} from 'react-native-actions-sheet';
import {wait} from '../../utils/tasks';

// A sheet answers before its modal has gone, and until then iOS shows no other.
const SETTLING_MS = Platform.OS === 'ios' ? 100 : 0;

/** By name, the function that ends the wait for each open sheet. */
const showing = new Map();

/** Android can rebuild the screens while JavaScript lives on, and no sheet answers. */
export const abandonSheets = () => showing.forEach(finish => finish());

/** Shows a sheet and, once it has closed, gives its answer: undefined if dismissed. */
export async function openSheet(name, payload) {
  // A double tap must not get the same answer twice.
  if (showing.has(name)) {
    return undefined;
  }
  Keyboard.dismiss();
  const result = await new Promise(finish => {
    showing.set(name, finish);
    SheetManager.show(name, {payload}).then(finish);
  });
  await wait(SETTLING_MS);
  showing.delete(name);
  return result?.answer;
}

/** `{title, message, quote, action, cancel, isDestructive}` */
export const confirm = question => openSheet('confirm', question);

export const confirmDiscard = what =>
  confirm({
    title: 'Discard your changes?',
    message: `Your changes to this ${what} have not been saved.`,
    action: 'Discard',
    cancel: 'Keep editing',
    isDestructive: true,
  });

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
