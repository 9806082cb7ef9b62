/** An error whose message is written for the person using the app. */
export class Refusal extends Error {}

const FULL_DISK = /ENOSPC|no space|disk is full|out of space|enough space/i;

export const NO_SPACE = 'There is not enough space on this phone.';

/** The cause of a failure in plain words, where it is known. */
export function causeOf(error) {
  if (error instanceof Refusal) {
    return error.message;
  }
  return FULL_DISK.test(error?.message) ? NO_SPACE : null;
}

export const UNSAVED_NOTE = 'A note that you were editing is not saved yet.';
