import {DAY} from './dates';

const LONGEST_BEHIND = 7 * DAY;
const SNOOZE = 30 * DAY;
const NOTES_WORTH_A_NOTICE = 10;

/** failing, no_copy, behind or safe */
export function backupStatus({failure, last_copy_at, changed_since_copy}, now) {
  if (failure) {
    return 'failing';
  }
  if (last_copy_at === null) {
    return 'no_copy';
  }
  return changed_since_copy && Math.abs(now - last_copy_at) > LONGEST_BEHIND
    ? 'behind'
    : 'safe';
}

/** Whether Home should mention the status. */
export function needsNotice(status, {note_count, snoozed_at}, now) {
  const isSnoozed = snoozed_at !== null && Math.abs(now - snoozed_at) < SNOOZE;
  return {
    failing: true,
    behind: !isSnoozed,
    no_copy: !isSnoozed && note_count >= NOTES_WORTH_A_NOTICE,
    safe: false,
  }[status];
}
