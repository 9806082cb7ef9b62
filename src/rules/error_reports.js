import {NO_SPACE, causeOf} from './refusal';
import {cut} from './text';

const MOST_FRAMES = 12;
const LONGEST_MESSAGE = 300;
// Engines and libraries put the data that they choked on in quotes or brackets,
// or give its path or address. An engine's name for a property is kept.
const PROPERTY = /(property|reading|setting) '([\w$]{1,40})'/i;
const QUOTED = /["`“”«»‹›„「『[{][^]*|(?<!\w)['‘][^]*/;
const PATH_OR_ADDRESS = /(?<![\w\\])\/[^]*|\b[a-z]+:[^\s:][^]*/i;

// Where a bare file name starts cannot be told, so its whole message goes.
const BARE_FILE_NAME = /^.*\S\.[a-z\d]{1,10}\b.*/i;
const ENGINE_ERROR = /^(Type|Reference|Range|Schema)Error$/;

const beforeData = message =>
  message
    .replace(/^\[([\w-]+)\]/, '$1')
    .replace(PROPERTY, '$1 $2')
    .replace(PATH_OR_ADDRESS, '…')
    .replace(QUOTED, '…')
    .split('\n')[0];

/** What may be kept of an error: nothing that a user wrote or named. */
export function describeError(error) {
  const {
    name,
    code,
    message = '',
    stack = '',
  } = error instanceof Object ? error : {};
  const kind = [
    name ?? typeof error,
    code,
    causeOf(error) === NO_SPACE && '(disk full)',
  ]
    .filter(Boolean)
    .join(' ');
  const text = beforeData(String(message));
  const safe = ENGINE_ERROR.test(name)
    ? text
    : text.replace(BARE_FILE_NAME, '…');
  return {
    message: cut(`${kind}: ${safe}`, 0, LONGEST_MESSAGE),
    frames: (
      String(stack)
        .replace(message, '')
        .match(/^ +at .*$/gm) ?? []
    )
      .slice(0, MOST_FRAMES)
      .map(frame => frame.trim().replace(/[^\s(]*\//, '')),
  };
}

export const errorReport = entries =>
  entries
    .map(({at, count, context, message, frames}) =>
      [
        `${new Date(at).toISOString()} ${context} (×${count})`,
        message,
        ...frames,
      ].join('\n  '),
    )
    .join('\n\n');
