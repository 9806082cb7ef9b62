import {DAY} from './dates';

export const TRASH_DAYS = 30;

/** Items deleted at or before this moment have had their time. */
export const purgeCutoff = now => now - TRASH_DAYS * DAY;

export const daysLeft = (deletedAt, now) =>
  Math.max(0, Math.ceil((Math.min(deletedAt, now) - purgeCutoff(now)) / DAY));

/** A longer gap between two visits may be a wrong clock. */
export const LONGEST_TRUSTED_GAP = 90 * DAY;
