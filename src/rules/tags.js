import {fold} from './folding';
import {checkLimit} from './limits';
import {characterCount, tidy} from './text';

/** Adds the tags in typed text, such as "#classic, book club", once each. */
export function withTags(tags, typed) {
  const all = [...tags];
  for (const part of typed.split(/[,，\n]|(?:^|\s)#/)) {
    const tag = tidy(part).replace(/^#+\s*/, '');
    checkLimit('name', characterCount(tag));
    if (tag && !all.some(other => fold(other) === fold(tag))) {
      all.push(tag);
    }
  }
  return all.length > tags.length ? all : tags;
}
