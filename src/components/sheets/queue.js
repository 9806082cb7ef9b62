import {createNavigationContainerRef} from '@react-navigation/native';
import {Keyboard, Platform} from 'react-native';
import {SheetManager} from 'react-native-actions-sheet';
import {DOUBLE_TAP_MS} from '../../theme/tokens';
import {createTaskQueue, wait} from '../../utils/tasks';

// A sheet answers before its modal has gone, and until then iOS shows no other.
const CLOSING_MS = Platform.OS === 'ios' ? 100 : 0;

export const navigationRef = createNavigationContainerRef();

const enqueue = createTaskQueue();
/** Sheets that are showing or waiting, oldest first. */
const requests = new Set();

const frontScreen = () => navigationRef.current?.getCurrentRoute()?.key;
const hasLostScreen = ({screen}) => !!screen && screen !== frontScreen();

/** Closes the top sheet whose screen is no longer in front, and so on down. */
export function closeOrphanedSheets() {
  const top = [...requests].findLast(it => it.finish && hasLostScreen(it));
  if (top) {
    SheetManager.hide(top.name, {payload: {has_lost_screen: true}});
  }
}

const present = ({name, payload, finish}) =>
  SheetManager.show(name, {payload}).then(finish);

/** Android can rebuild the screens while JavaScript lives on, without their sheets. */
export function recoverSheets() {
  for (const request of [...requests].filter(it => it.finish)) {
    request.screen ? request.finish() : present(request);
  }
}

async function show(request) {
  if (request.has_waited) {
    // A double tap on the last sheet must not answer this one.
    await wait(DOUBLE_TAP_MS);
  }
  if (hasLostScreen(request)) {
    return undefined;
  }
  Keyboard.dismiss();
  const result = await new Promise(finish =>
    present(Object.assign(request, {finish})),
  );
  request.finish = null;
  await wait(CLOSING_MS);
  closeOrphanedSheets();
  return hasLostScreen(request) ? undefined : result?.answer;
}

/**
 * Shows a sheet when its turn comes, and gives its answer: undefined if it was
 * dismissed, or its screen was left. A `nested` one opens over the sheet that
 * asks for it. An `appWide` one belongs to no screen.
 */
export async function openSheet(name, payload, {nested, appWide} = {}) {
  const request = {name, payload, screen: appWide ? null : frontScreen()};
  const isDoubleTap = [...requests].some(
    it =>
      it.screen &&
      it.screen === request.screen &&
      it.name === name &&
      it.payload.title === payload.title,
  );
  if (isDoubleTap) {
    return undefined;
  }
  request.has_waited = !nested && requests.size > 0;
  requests.add(request);
  try {
    return await (nested ? show(request) : enqueue(() => show(request)));
  } finally {
    requests.delete(request);
  }
}
