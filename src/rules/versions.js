import {MINUTE} from './dates';
import {contentLength} from './notes';

export const VERSIONS_KEPT = 50;
const VERSION_INTERVAL = 5 * MINUTE;
const WORTH_GUARDING = 200;

/** Why the stored note should become a version before an edit, or null. */
export function versionReason(stored, edited, now) {
  const length = contentLength(stored);
  if (length >= WORTH_GUARDING && contentLength(edited) < length / 2) {
    return 'removal';
  }
  // A clock that was set back must not pause history.
  return Math.abs(now - stored.versioned_at) >= VERSION_INTERVAL
    ? 'edit'
    : null;
}
