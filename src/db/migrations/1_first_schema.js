// Times are milliseconds since 1970. Columns marked "derived" can be worked out
// again from the others, and are not in backups.
export default [
  `CREATE TABLE folders (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    icon TEXT NOT NULL,
    color TEXT NOT NULL,
    starts_with_ingredients INTEGER NOT NULL,
    sort_index INTEGER NOT NULL,
    sort_by TEXT NOT NULL DEFAULT 'updated',
    sort_descending INTEGER NOT NULL DEFAULT 1,
    view TEXT NOT NULL DEFAULT 'cards',
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    deleted_at INTEGER,
    name_key TEXT NOT NULL, -- derived
    note_count INTEGER NOT NULL DEFAULT 0 -- derived
  ) STRICT`,
  'CREATE UNIQUE INDEX folders_by_name ON folders (name_key) WHERE deleted_at IS NULL',

  `CREATE TABLE fields (
    id TEXT PRIMARY KEY,
    folder_id TEXT REFERENCES folders ON DELETE SET NULL,
    name TEXT NOT NULL,
    type TEXT NOT NULL,
    options TEXT NOT NULL,
    currency TEXT,
    sort_index INTEGER NOT NULL,
    archived INTEGER NOT NULL
  ) STRICT`,

  `CREATE TABLE notes (
    id TEXT PRIMARY KEY,
    folder_id TEXT REFERENCES folders ON DELETE SET NULL,
    title TEXT NOT NULL,
    tags TEXT NOT NULL,
    pinned INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    versioned_at INTEGER NOT NULL,
    deleted_at INTEGER,
    trashed_with_folder INTEGER NOT NULL,
    label TEXT NOT NULL, -- derived
    label_key TEXT NOT NULL, -- derived
    excerpt TEXT NOT NULL, -- derived
    item_count INTEGER NOT NULL, -- derived
    ticked_count INTEGER NOT NULL, -- derived
    CHECK (folder_id IS NOT NULL OR deleted_at IS NOT NULL)
  ) STRICT`,
  'CREATE INDEX notes_by_update ON notes (folder_id, deleted_at, pinned, updated_at, id)',
  'CREATE INDEX notes_by_label ON notes (folder_id, deleted_at, pinned, label_key, id)',
  'CREATE INDEX notes_in_trash ON notes (trashed_with_folder, deleted_at, id) WHERE deleted_at IS NOT NULL',
  'CREATE INDEX notes_with_items ON notes (id, item_count, ticked_count) WHERE item_count > 0',

  `CREATE TRIGGER count_added_note AFTER INSERT ON notes
  WHEN new.deleted_at IS NULL BEGIN
    UPDATE folders SET note_count = note_count + 1 WHERE id = new.folder_id;
  END`,
  `CREATE TRIGGER count_removed_note AFTER DELETE ON notes
  WHEN old.deleted_at IS NULL BEGIN
    UPDATE folders SET note_count = note_count - 1 WHERE id = old.folder_id;
  END`,
  `CREATE TRIGGER follow_moved_note AFTER UPDATE OF folder_id, deleted_at ON notes
  WHEN old.folder_id IS NOT new.folder_id OR old.deleted_at IS NOT new.deleted_at BEGIN
    UPDATE folders SET note_count = note_count - 1
      WHERE id = old.folder_id AND old.deleted_at IS NULL;
    UPDATE folders SET note_count = note_count + 1
      WHERE id = new.folder_id AND new.deleted_at IS NULL;
    UPDATE search_notes SET folder_id = iif(new.deleted_at IS NULL, new.folder_id, NULL)
      WHERE note_id = new.id;
  END`,

  // Apart from notes, so that lists and moves never touch long writing.
  `CREATE TABLE note_bodies (
    note_id TEXT PRIMARY KEY REFERENCES notes ON DELETE CASCADE,
    plain_text TEXT NOT NULL, -- derived
    body TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE field_values (
    note_id TEXT NOT NULL REFERENCES notes ON DELETE CASCADE,
    id TEXT NOT NULL,
    field_id TEXT NOT NULL REFERENCES fields,
    value_text TEXT,
    value_number REAL,
    value_date TEXT,
    currency TEXT,
    retained INTEGER NOT NULL,
    sort_key ANY NOT NULL, -- derived
    PRIMARY KEY (note_id, field_id, retained, id)
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX values_by_field ON field_values (field_id, retained, sort_key, note_id, currency, value_number)',

  `CREATE TABLE checklists (
    note_id TEXT NOT NULL REFERENCES notes ON DELETE CASCADE,
    id TEXT NOT NULL,
    title TEXT NOT NULL,
    merges INTEGER NOT NULL,
    sources TEXT NOT NULL,
    sort_index INTEGER NOT NULL,
    PRIMARY KEY (note_id, sort_index)
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE checklist_lines (
    note_id TEXT NOT NULL REFERENCES notes ON DELETE CASCADE,
    checklist_id TEXT NOT NULL,
    id TEXT NOT NULL,
    depth INTEGER NOT NULL CHECK (depth BETWEEN 0 AND 2),
    text TEXT NOT NULL,
    quantity REAL,
    unit TEXT,
    name TEXT NOT NULL,
    checked INTEGER NOT NULL,
    folded INTEGER NOT NULL,
    linked_note_id TEXT,
    source_note_id TEXT,
    sort_index INTEGER NOT NULL,
    PRIMARY KEY (note_id, sort_index)
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE attachments (
    note_id TEXT NOT NULL REFERENCES notes ON DELETE CASCADE,
    id TEXT NOT NULL,
    file_name TEXT NOT NULL,
    name TEXT NOT NULL,
    mime_type TEXT NOT NULL,
    bytes INTEGER NOT NULL,
    sha256 TEXT NOT NULL,
    inline INTEGER NOT NULL,
    sort_index INTEGER NOT NULL,
    PRIMARY KEY (note_id, sort_index)
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX attachments_by_file ON attachments (file_name)',

  `CREATE TABLE reminders (
    note_id TEXT NOT NULL REFERENCES notes ON DELETE CASCADE,
    id TEXT NOT NULL,
    local_at TEXT NOT NULL,
    repeat TEXT NOT NULL,
    sort_index INTEGER NOT NULL,
    state TEXT NOT NULL, -- derived
    PRIMARY KEY (note_id, sort_index)
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE versions (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL,
    note_id TEXT NOT NULL REFERENCES notes ON DELETE CASCADE,
    reason TEXT NOT NULL,
    written_at INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    content TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX versions_by_note ON versions (note_id)',

  `CREATE TABLE templates (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    icon TEXT NOT NULL,
    color TEXT NOT NULL,
    starts_with_ingredients INTEGER NOT NULL,
    fields TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE move_batches (
    id TEXT PRIMARY KEY,
    to_folder_id TEXT NOT NULL,
    created_folder_id TEXT,
    created_at INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE moved_notes (
    batch_id TEXT NOT NULL REFERENCES move_batches ON DELETE CASCADE,
    note_id TEXT NOT NULL,
    from_folder_id TEXT NOT NULL,
    places TEXT NOT NULL,
    PRIMARY KEY (batch_id, note_id)
  ) STRICT`,

  `CREATE TABLE handled_links (
    id TEXT PRIMARY KEY,
    handled_at INTEGER NOT NULL
  ) STRICT`,

  `CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    default_folder_id TEXT REFERENCES folders ON DELETE SET NULL,
    voice_enabled INTEGER NOT NULL DEFAULT 1,
    diagnostics_enabled INTEGER NOT NULL DEFAULT 0,
    last_backup_at INTEGER,
    last_copy_at INTEGER,
    change_count INTEGER NOT NULL DEFAULT 0,
    backed_up_change_count INTEGER NOT NULL DEFAULT 0
  ) STRICT`,
  'INSERT INTO settings (id) VALUES (1)',

  // All tables from here on are derived.
  `CREATE TABLE note_tags (
    note_id TEXT NOT NULL REFERENCES notes ON DELETE CASCADE,
    tag_key TEXT NOT NULL,
    tag TEXT NOT NULL,
    PRIMARY KEY (note_id, tag_key) ON CONFLICT IGNORE
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX notes_by_tag ON note_tags (tag_key)',

  `CREATE TABLE note_links (
    note_id TEXT NOT NULL REFERENCES notes ON DELETE CASCADE,
    target_id TEXT NOT NULL,
    PRIMARY KEY (note_id, target_id)
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE version_files (
    version_seq INTEGER NOT NULL REFERENCES versions ON DELETE CASCADE,
    file_name TEXT NOT NULL,
    PRIMARY KEY (version_seq, file_name) ON CONFLICT IGNORE
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX versions_by_file ON version_files (file_name)',

  // seq rises with each edit. folder_id is null while the note is in Trash.
  `CREATE TABLE search_notes (
    seq INTEGER PRIMARY KEY,
    note_id TEXT NOT NULL UNIQUE REFERENCES notes ON DELETE CASCADE,
    folder_id TEXT
  ) STRICT`,
  'CREATE INDEX search_by_folder ON search_notes (folder_id)',
  `CREATE TABLE search_titles (
    seq INTEGER PRIMARY KEY REFERENCES search_notes ON DELETE CASCADE,
    folded_text TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE search_texts (
    seq INTEGER PRIMARY KEY REFERENCES search_notes ON DELETE CASCADE,
    folded_text TEXT NOT NULL
  ) STRICT`,
];
