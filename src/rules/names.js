import {limitOf, pastLimit} from './limits';
import {characterCount, freeName, isBlank, nameKey, tidy} from './text';

/** Why a folder, field or template cannot have this name, or null. */
export function nameProblem(name, others = [], kind = '') {
  if (isBlank(name)) {
    return 'Enter a name.';
  }
  const clash = others.find(other => nameKey(other.name) === nameKey(name));
  return clash
    ? `A ${kind} called “${clash.name}” already exists.`
    : pastLimit('name', characterCount(tidy(name)));
}

/** The name that a folder comes out of Trash with. */
export function restoredName(name, liveFolders) {
  const taken = new Set(liveFolders.map(folder => nameKey(folder.name)));
  return freeName(taken, attempt => {
    const suffix =
      ['', ' (restored)'][attempt - 1] ?? ` (restored ${attempt - 1})`;
    const room = limitOf('name') - suffix.length;
    return tidy([...name].slice(0, room).join('') + suffix);
  });
}
