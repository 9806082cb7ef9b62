import {checkLimit} from './limits';
import {characterCount, nameKey, tidy} from './text';

/** The tags in typed text, such as "#classic, book club". */
export const tagsIn = typed =>
  typed
    .split(/[,，、،\n]|(?:^|\s)[#＃]/)
    .map(part => tidy(part).replace(/^[#＃]+\s*/, ''))
    .filter(Boolean);

/** Adds the typed tags, once each. */
export function withTags(tags, typed) {
  const all = new Map(tags.map(tag => [nameKey(tag), tag]));
  const {size} = all;
  for (const tag of tagsIn(typed)) {
    checkLimit('name', characterCount(tag));
    if (!all.has(nameKey(tag))) {
      all.set(nameKey(tag), tag);
      checkLimit('tags', all.size);
    }
  }
  return all.size > size ? [...all.values()] : tags;
}

/** A tag within text. "C#", "#1" and a colour such as "#ff8800" are none. */
export const HASHTAG =
  /(?<=^|[\s(])#(?!(?=\w*\d)[a-f\d]{6}\b|(?:fff|ffffff)\b)(\p{L}(?:[\p{L}\p{M}\d_/-]*[\p{L}\p{M}\d])?)/giu;

export const hashtagsIn = text =>
  [...text.matchAll(HASHTAG)].map(match => match[1]);
