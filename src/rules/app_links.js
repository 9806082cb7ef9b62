import {checkLimit, limitOf} from './limits';
import {Refusal} from './refusal';
import {characterCount, cut, isBlank} from './text';

/** The parts that each link takes, and those of which it needs at least one. */
const ACTIONS = new Map([
  ['create-note', {takes: ['folder', 'title', 'text'], needs: []}],
  ['append', {takes: ['note', 'text'], needs: ['text']}],
  ['open-folder', {takes: ['name'], needs: ['name']}],
  ['open-note', {takes: ['note'], needs: ['note']}],
  ['create-folder', {takes: ['name'], needs: ['name']}],
  ['quick-note', {takes: ['text'], needs: []}],
]);

const LINK = /^sheaf:\/{0,3}([^/?]*)\/?(?:\?([^]*))?$/i;
// One character can take twelve once encoded.
const LONGEST_LINK = 13 * limitOf('link_text');

/** The action that a link names, which may be one that Sheaf does not have. */
export const actionOf = url => url.trim().match(LINK)?.[1].toLowerCase();

export const isVoiceAction = action =>
  ACTIONS.has(action) && action !== 'quick-note';

/** Reads a `sheaf://` link into `{action, id, ...its parts}`, or refuses it. */
export function readAppLink(url) {
  if (url.length > LONGEST_LINK) {
    checkLimit('link_text', Infinity);
  }
  const action = actionOf(url);
  if (!ACTIONS.has(action)) {
    throw new Refusal('Sheaf does not know this link.');
  }
  const {takes, needs} = ACTIONS.get(action);
  const query = url.trim().match(LINK)[2] ?? '';
  const given = new Map();
  for (const [part, text] of new URLSearchParams(query)) {
    if (![...takes, 'id'].includes(part) || given.has(part)) {
      throw new Refusal(
        `This link has an extra part, “${cut(part, 0, 30)}”. Write & in text as %26.`,
      );
    }
    if (text.includes('\ufffd') && !/\ufffd|%EF%BF%BD/i.test(query)) {
      throw new Refusal('The text in this link is not encoded as UTF-8.');
    }
    checkLimit(part === 'title' ? 'title' : 'link_text', characterCount(text));
    given.set(part, text);
  }
  const link = {action, id: given.get('id') || null};
  takes.forEach(part => (link[part] = given.get(part) ?? ''));
  const missing = needs.find(part => isBlank(link[part]));
  if (missing) {
    throw new Refusal(`This link is missing its “${missing}”.`);
  }
  return link;
}
