/**
 * How each format's records become the next format's, starting from format 1.
 * An upgrade has a function for each kind of record that changed. The one named
 * `content` applies to notes and to their versions.
 */
export const UPGRADES = [
  {
    folder: folder => ({...folder, saved_views: []}),
    settings: settings => ({...settings, trashed_default_id: null}),
  },
];

export const FORMAT_VERSION = UPGRADES.length + 1;

const unchanged = record => record;

function upgradeOnce(kind, record, upgrade) {
  const {content = unchanged, [kind]: own = unchanged} = upgrade;
  if (kind === 'version') {
    return own({...record, content: content(record.content)});
  }
  return own(kind === 'note' ? content(record) : record);
}

export const upgradeRecord = (kind, record, format) =>
  UPGRADES.slice(format - 1).reduce(
    (older, upgrade) => upgradeOnce(kind, older, upgrade),
    record,
  );
