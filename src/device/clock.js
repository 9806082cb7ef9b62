import {DAY} from '../rules/dates';

const CHECK_EVERY_MS = 1000;

let checkedAt = 0;
let checks = 0;

// Hermes keeps the time zone that it started in, until it is asked about a distant
// date that it has not seen lately (facebook/hermes issue 1751).
function refreshTimeZone(now) {
  checkedAt = now;
  new Date(now + (1 + (checks++ % 50)) * 70 * DAY).getHours();
}

export default {
  now() {
    const now = Date.now();
    if (Math.abs(now - checkedAt) >= CHECK_EVERY_MS) {
      refreshTimeZone(now);
    }
    return now;
  },
};
