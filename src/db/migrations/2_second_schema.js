import {refreshDerived} from '../notes';

const COUNT_REMINDER_CHANGE =
  'BEGIN UPDATE settings SET reminder_change_count = reminder_change_count + 1; END';

export default [
  // Folded text is brought up to date apart from its note: see search_index.js.
  ...['search_titles', 'search_texts'].flatMap(table => [
    `DROP TABLE ${table}`,
    `CREATE TABLE ${table} (seq INTEGER PRIMARY KEY, folded_text TEXT NOT NULL) STRICT`,
  ]),
  'CREATE TABLE search_stale (seq INTEGER PRIMARY KEY) STRICT',
  ...Object.entries({
    added: ['INSERT', '(new.seq)'],
    moved: ['UPDATE OF seq', '(old.seq), (new.seq)'],
    removed: ['DELETE', '(old.seq)'],
  }).map(
    ([
      name,
      [event, seqs],
    ]) => `CREATE TRIGGER search_note_${name} AFTER ${event} ON search_notes
      BEGIN INSERT INTO search_stale VALUES ${seqs} ON CONFLICT DO NOTHING; END`,
  ),

  ...[
    'trashed_default_id TEXT REFERENCES folders ON DELETE SET NULL',
    'blank_note_id TEXT',
    'last_daily_on TEXT',
    'backed_up_note_count INTEGER NOT NULL DEFAULT 0',
    'last_checked_on TEXT',
    'copied_change_count INTEGER',
    'backup_folder TEXT',
    "damage TEXT NOT NULL DEFAULT '[]'",
    "lost_files TEXT NOT NULL DEFAULT '[]'",
    "undelivered_reminders TEXT NOT NULL DEFAULT '[]'",
    'notice_snoozed_at INTEGER',
    'last_seen_at INTEGER',
    'clock_jumped_at INTEGER',
  ].map(column => `ALTER TABLE settings ADD ${column}`),
  `UPDATE settings SET last_seen_at = (SELECT max(at) FROM (
    SELECT last_backup_at AS at
    UNION ALL SELECT deleted_at FROM notes WHERE deleted_at IS NOT NULL
    UNION ALL SELECT deleted_at FROM folders))`,

  // Rises with any change that the phone's notifications must follow.
  'ALTER TABLE settings ADD reminder_change_count INTEGER NOT NULL DEFAULT 0',
  `CREATE TRIGGER reminder_added AFTER INSERT ON reminders ${COUNT_REMINDER_CHANGE}`,
  `CREATE TRIGGER reminder_removed AFTER DELETE ON reminders ${COUNT_REMINDER_CHANGE}`,
  `CREATE TRIGGER reminded_note_changed AFTER UPDATE OF label, deleted_at ON notes
  WHEN (old.label != new.label OR old.deleted_at IS NOT new.deleted_at)
    AND EXISTS (SELECT 1 FROM reminders WHERE note_id = new.id)
  ${COUNT_REMINDER_CHANGE}`,

  // A backup would refuse either of these states.
  `CREATE TRIGGER check_trashed_folder AFTER UPDATE ON folders
  WHEN new.deleted_at IS NOT NULL
    AND (new.note_count > 0 OR new.id IN (SELECT default_folder_id FROM settings))
  BEGIN SELECT RAISE(ABORT, 'A folder in Trash is in use'); END`,
  `CREATE TRIGGER check_default_folder AFTER UPDATE OF default_folder_id ON settings
  WHEN new.default_folder_id IN (SELECT id FROM folders WHERE deleted_at IS NOT NULL)
  BEGIN SELECT RAISE(ABORT, 'A folder in Trash is in use'); END`,

  "ALTER TABLE folders ADD saved_views TEXT NOT NULL DEFAULT '[]'",
  'CREATE INDEX notes_by_creation ON notes (folder_id, deleted_at, pinned, created_at)',
  'ALTER TABLE checklists ADD hides_ticked INTEGER NOT NULL DEFAULT 0',
  'ALTER TABLE notes ADD has_bullets INTEGER NOT NULL DEFAULT 0',
  'DROP INDEX notes_with_items',
  'CREATE INDEX notes_with_lists ON notes (item_count, ticked_count) WHERE item_count + has_bullets > 0',
  'CREATE INDEX links_by_target ON note_links (target_id)',
  // Before the plain copy of the writing goes, it takes the place of any that is damaged.
  `UPDATE note_bodies SET body = json_object('type', 'doc', 'content', (
    SELECT json_group_array(json(iif(value = '', '{"type":"paragraph"}',
      json_object('type', 'paragraph', 'content', json_array(json_object('type', 'text', 'text', value))))))
    FROM json_each('[' || replace(json_quote(replace(plain_text, char(10), char(65535))), char(65535), '","') || ']')))
  WHERE NOT json_valid(body) OR body NOT GLOB '{"type":"doc","content":[[]*'`,
  'ALTER TABLE note_bodies DROP plain_text',
  'DROP INDEX notes_by_label',
  'CREATE INDEX notes_by_label ON notes (folder_id, deleted_at, pinned, label_key)',
  // Counts the notes deleted for good whose words FTS5 may still hold.
  'ALTER TABLE settings ADD purged_count INTEGER NOT NULL DEFAULT 0',
  `CREATE TRIGGER count_purged_note AFTER DELETE ON notes WHEN old.deleted_at IS NOT NULL
  BEGIN UPDATE settings SET purged_count = purged_count + 1; END`,
  // The texts that FTS5 does not have yet.
  'CREATE TABLE search_backlog (seq INTEGER PRIMARY KEY) STRICT',
  refreshDerived,
];
