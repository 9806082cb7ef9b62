// Tells the format of each file of an import.
import {splitExtension} from '../../rules/file_names';
import {hasNotionId, withoutNotionId} from '../../rules/import/notion';
import {groupBy} from '../../utils/lists';

const BY_EXTENSION = {
  '.csv': 'table',
  '.tsv': 'table',
  '.md': 'markdown',
  '.markdown': 'markdown',
  '.txt': 'text',
  '.json': 'keep',
  '.enex': 'enex',
};
const HOLDS_ATTACHMENTS = /^(attachments|_resources|assets)$/;
export const APP_FILE = /^(index\.html|archive_browser\.html|info\.json)$/;

export const stemOf = entry => splitExtension(entry.name)[0];
export const dirOf = entry => entry.dirs.join('/');

function formatOf({name, dirs, start}) {
  const named = BY_EXTENSION[splitExtension(name)[1]];
  if (start === undefined) {
    return HOLDS_ATTACHMENTS.test(dirs.at(-1)) || APP_FILE.test(name)
      ? null
      : named;
  }
  if (
    /^\W*(<\?xml|<!DOCTYPE en-|<en-export)/.test(start) &&
    start.includes('en-export')
  ) {
    return 'enex';
  }
  if (/^\W*\{\s*"/.test(start)) {
    return 'keep';
  }
  const isBinary =
    start.includes('\0\0') ||
    /^(%PDF|\xFF\xD8|GIF8|\s*<(!doctype html|html))/i.test(start);
  return isBinary
    ? null
    : ['table', 'markdown'].includes(named)
      ? named
      : 'text';
}

/** A table or text file in a zip is imported as notes only if no note links to it. */
const mayBeAttached = entry =>
  ['table', 'text'].includes(entry.format) &&
  entry.dirs.length > 0 &&
  !hasNotionId(stemOf(entry));

/** A Notion database takes the pages of its rows, and its fuller CSV file stands for both. */
function claimNotionPages(entries) {
  const byDir = groupBy(entries, dirOf);
  for (const table of entries.filter(
    it => it.format === 'table' && hasNotionId(stemOf(it)),
  )) {
    const stem = stemOf(table).replace(/_all$/, '');
    if (
      byDir
        .get(dirOf(table))
        .some(it => it !== table && it.name === `${stem}_all.csv`)
    ) {
      table.format = null;
    } else {
      const home = [stem, withoutNotionId(stem)]
        .map(name => byDir.get([...table.dirs, name].join('/')))
        .find(Boolean);
      table.pages = (home ?? []).filter(it => it.format === 'markdown');
      table.pages.forEach(page => (page.format = null));
    }
  }
}

/** Sets each entry's `format`, `is_note` and `may_be_attached`. */
export function assignFormats(entries) {
  entries.forEach(entry =>
    Object.assign(entry, {format: formatOf(entry), is_note: !!formatOf(entry)}),
  );
  claimNotionPages(entries);
  entries.forEach(entry => (entry.may_be_attached = mayBeAttached(entry)));
}
