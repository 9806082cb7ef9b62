import {openSheet} from '../sheets/queue';

/** Asks when, then adds a reminder or changes the one given. */
export async function editReminder(note, reminder) {
  const answer = await openSheet('reminder', {reminder});
  if (answer === 'remove') {
    await note.removeReminder(reminder);
  } else if (answer) {
    await note.root.toasts.attempt('The reminder was not set', () =>
      note.setReminder(answer, reminder?.id),
    );
  }
}
