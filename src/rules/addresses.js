import {LinkifyIt} from 'linkify-it';
import {isSafeLink} from './web_links';

// With no scheme, only these endings count, so that "notes.md" and "done.It" stay text.
const ENDINGS =
  'com org net edu gov info io app dev uk de fr nl eu ca au nz jp ch se dk br'.split(
    ' ',
  );
const MAY_HAVE_ONE = /\.[a-z]{2}|:\/\//i;

let linkifier = null;

/** The web and mail addresses in a text, as `{start, end, href}`. */
export function addressesIn(text) {
  if (!MAY_HAVE_ONE.test(text)) {
    return [];
  }
  linkifier ??= new LinkifyIt({fuzzyLink: true}).tlds(ENDINGS);
  return (linkifier.match(text) ?? [])
    .map(({index, lastIndex, schema, raw, url}) => ({
      start: index,
      end: lastIndex,
      href: schema ? url : `https://${raw}`,
    }))
    .filter(({href}) => isSafeLink(href));
}
