import pluralize from 'pluralize';
import {SET_NAMES} from './words';

const SPELLINGS = new Set(
  [...SET_NAMES].flatMap(name => [name, pluralize.plural(name)]),
);

export function startsSetName(tokens) {
  const [first, second, third] = tokens.slice(0, 3).map(token => token.lower);
  return (
    SPELLINGS.has(`${first} ${second}`) ||
    SPELLINGS.has(`${first} ${second} ${third}`)
  );
}
