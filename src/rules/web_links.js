import {Refusal} from './refusal';

const WEB_SCHEME = /^https?:\/\//i;
const OTHER_SCHEME = /^[a-z][a-z\d+.-]*:(?!\d+(\/|$))/i;
const BARE_ADDRESS = /^[^/@.:]+(\.[^/@.:]+)*\.\p{L}[^/@.:]+([/:?#]|$)/u;

const HOST = /^([\w-]+\.?)(\.[\w-]+)*\.?$|^\[/;

export const isWebLink = text =>
  WEB_SCHEME.test(text) && !/\s/.test(text) && URL.canParse(text);

/** Links that the writing may hold and the app may open. */
export const isSafeLink = href =>
  typeof href === 'string' &&
  (isWebLink(href) || /^(mailto|tel):\S+$/i.test(href));

/** A link without its "https://", if it would read back the same. */
export function shortLink(link) {
  const rest = link.replace(/^https:\/\//, '');
  return BARE_ADDRESS.test(rest) && !OTHER_SCHEME.test(rest) ? rest : link;
}

/** Text that became a link is stored as it was typed, perhaps with no scheme. */
export const withScheme = text =>
  WEB_SCHEME.test(text) || OTHER_SCHEME.test(text) || !BARE_ADDRESS.test(text)
    ? text
    : `https://${text}`;

/** Reads an address as typed: "example.com/page" becomes an https link. */
export function readWebLink(typed) {
  const text = typed.trim();
  if (OTHER_SCHEME.test(text) && !/^https?:/i.test(text)) {
    throw new Refusal('Use a link that starts with http or https');
  }
  const link = withScheme(text);
  if (!isWebLink(link) || !HOST.test(new URL(link).hostname)) {
    throw new Refusal('Enter a web address, like example.com');
  }
  return link.replace(WEB_SCHEME, scheme => scheme.toLowerCase());
}
