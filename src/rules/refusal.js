/** An error whose message is written for the person using the app. */
export class Refusal extends Error {}

/** The user stopped long work. */
export class Cancelled extends Refusal {}

const FULL_DISK = /ENOSPC|no space|disk is full|out of space|enough space/i;

export const NO_SPACE = 'There is not enough space on this phone.';

export const DAMAGED_DATABASE =
  'The database on this phone is damaged. Restoring a backup repairs it.';

export const isDamage = error =>
  /disk image is malformed|not a database|malformed database|fts5: corrupt/i.test(
    error?.message,
  );

/** The cause of a failure in plain words, where it is known. */
export function causeOf(error) {
  if (error instanceof Refusal) {
    return error.message;
  }
  if (isDamage(error)) {
    return DAMAGED_DATABASE;
  }
  return FULL_DISK.test(error?.message) ? NO_SPACE : null;
}

export const UNSAVED_NOTE = 'A note that you were editing is not saved yet.';

export const FOLDER_UNREACHABLE =
  'The backup folder has gone, or Sheaf is no longer allowed to use it.';
