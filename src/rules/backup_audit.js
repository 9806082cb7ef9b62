import {checkBackupRecord, damaged} from './backup_format';
import {labelOf} from './notes';
import {nameKey} from './text';

function ensure(condition, why) {
  if (!condition) {
    throw damaged(why);
  }
}

/** Counts records as they pass, for the manifest and for checking against it. */
export function createTally() {
  const counts = {
    records: 0,
    folders: 0,
    notes: 0,
    trashed_notes: 0,
    versions: 0,
  };
  /** By file name, what to call each attachment in a message. */
  const attachments = {};
  return {
    counts,
    attachments,
    add([kind, record]) {
      const isLive = record.deleted_at === null;
      counts.records += 1;
      counts.folders += Number(kind === 'folder' && isLive);
      counts.notes += Number(kind === 'note' && isLive);
      counts.trashed_notes += Number(kind === 'note' && !isLive);
      counts.versions += Number(kind === 'version');
      const content = record.content ?? record;
      for (const {file_name, name} of content.attachments ?? []) {
        attachments[file_name] ??= `${name} in ${labelOf(content)}`;
      }
    },
  };
}

/**
 * Checks that a backup's records agree with each other and with its manifest.
 * Notes come in order of id, each before its versions, so only one is held.
 */
export function createAudit(manifest) {
  const tally = createTally();
  const folders = new Map();
  const fields = new Map();
  const liveNames = new Set();
  let noteId = '';

  const checks = {
    folder(folder) {
      ensure(!folders.has(folder.id), 'a folder is in it twice');
      folders.set(folder.id, folder);
      if (folder.deleted_at === null) {
        ensure(
          !liveNames.has(nameKey(folder.name)),
          'two folders share a name',
        );
        liveNames.add(nameKey(folder.name));
      }
    },
    field(field) {
      ensure(!fields.has(field.id), 'a field is in it twice');
      ensure(
        field.folder_id === null || folders.has(field.folder_id),
        'a field’s folder is missing',
      );
      fields.set(field.id, field);
    },
    settings({default_folder_id: id}) {
      ensure(
        id === null || folders.get(id)?.deleted_at === null,
        'the default folder is missing',
      );
    },
    note(note) {
      ensure(note.id > noteId, 'a note is in it twice or out of order');
      noteId = note.id;
      const folder = folders.get(note.folder_id);
      ensure(
        note.deleted_at === null
          ? folder?.deleted_at === null
          : folder || note.folder_id === null,
        'a note’s folder is missing',
      );
      ensure(
        !note.trashed_with_folder || (folder && folder.deleted_at !== null),
        'a note’s folder is missing from Trash',
      );
      for (const value of note.values) {
        const field = fields.get(value.field_id);
        ensure(field?.type === value.type, 'a value’s field is missing');
      }
    },
    version(version) {
      ensure(version.note_id === noteId, 'a version’s note is missing');
    },
  };

  return {
    add([kind, record]) {
      checkBackupRecord([kind, record]);
      checks[kind]?.(record);
      tally.add([kind, record]);
    },
    /** Gives what to call each attachment, by file name. */
    finish() {
      for (const [kind, count] of Object.entries(tally.counts)) {
        ensure(
          manifest.counts[kind] === count,
          'some of its records are missing',
        );
      }
      const listed = new Set([
        ...manifest.attachments.map(file => file.file_name),
        ...manifest.missing_attachments,
      ]);
      for (const name of Object.keys(tally.attachments)) {
        ensure(listed.has(name), 'an attachment is missing');
      }
      return tally.attachments;
    },
  };
}
