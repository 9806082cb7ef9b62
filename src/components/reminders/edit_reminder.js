import {openSheet} from '../sheets/queue';

export const saveReminder = (note, ...details) =>
  note.root.toasts.attempt('The reminder was not set', () =>
    note.setReminder(...details),
  );

/** Asks when, then adds a reminder or changes the one given. */
export async function editReminder(note, reminder) {
  const answer = await openSheet('reminder', {reminder});
  if (answer === 'remove') {
    await note.removeReminder(reminder);
  } else if (answer) {
    await saveReminder(note, answer, reminder?.id);
  }
}
