import {checkLimit} from './limits';
import {characterCount, nameKey, tidy} from './text';

/** Adds the tags in typed text, such as "#classic, book club", once each. */
export function withTags(tags, typed) {
  const all = new Map(tags.map(tag => [nameKey(tag), tag]));
  const {size} = all;
  for (const part of typed.split(/[,，\n]|(?:^|\s)#/)) {
    const tag = tidy(part).replace(/^#+\s*/, '');
    checkLimit('name', characterCount(tag));
    if (tag && !all.has(nameKey(tag))) {
      all.set(nameKey(tag), tag);
      checkLimit('tags', all.size);
    }
  }
  return all.size > size ? [...all.values()] : tags;
}
