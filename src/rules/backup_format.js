import * as v from 'valibot';
import {checkLimit, pastLimit} from './limits';
import {Refusal} from './refusal';
import {
  UNSAFE_NAME,
  checkSchema,
  count,
  fileName,
  moment,
  sha256,
} from './schemas/checks';
import {RECORD_KINDS, checkRecords} from './schemas/records';
import {FORMAT_VERSION, upgradeRecord} from './upgrades';

export const FORMAT = {app: 'sheaf', format_version: FORMAT_VERSION};

export class DamagedBackup extends Refusal {}

export class FailedCheck extends Refusal {
  constructor(cause) {
    super('The new backup did not pass its check.', {cause});
  }
}

export const notABackup = () => new Refusal('This file is not a Sheaf backup.');
export class ImportableFile extends Refusal {}

export const anExport = () =>
  new ImportableFile(
    'This is an export, not a backup. A backup is made with Save a copy.',
  );
export const damaged = (why, cause) =>
  new DamagedBackup(`This backup is damaged: ${why}.`, {cause});

const manifestWith = (counts, entries) =>
  v.object({
    format_version: v.pipe(count, v.minValue(1)),
    created_at: moment,
    counts: v.object({
      folders: count,
      notes: count,
      trashed_notes: count,
      versions: count,
      attachments: count,
      ...counts,
    }),
    ...entries,
  });

const MANIFESTS = {
  archive: manifestWith(
    {records: count},
    {
      data_sha256: sha256,
      attachments: v.array(v.object({file_name: fileName, sha256})),
      missing_attachments: v.array(fileName),
    },
  ),
  snapshot: manifestWith({}, {attachments: v.record(fileName, v.string())}),
};

function orDamaged(what, read) {
  try {
    return read();
  } catch (error) {
    const why =
      error.message === UNSAFE_NAME ? UNSAFE_NAME : `${what} cannot be read`;
    throw error instanceof Refusal ? error : damaged(why, error);
  }
}

export const readManifest = (json, type) =>
  orDamaged('its manifest', () => {
    const manifest = JSON.parse(json);
    if (manifest?.app !== FORMAT.app) {
      throw notABackup();
    }
    if (manifest.format_version > FORMAT_VERSION) {
      throw new Refusal(
        'This backup was made by a newer version of Sheaf. Update the app to restore it.',
      );
    }
    checkSchema(MANIFESTS[type], manifest);
    return manifest;
  });

/** Reads one line of data.json, `{"note": {…}}`, into today's `[kind, record]`. */
export const readRecord = (json, format) =>
  orDamaged('a record', () => {
    const [[kind, record] = []] = Object.entries(JSON.parse(json) ?? {});
    if (!RECORD_KINDS.includes(kind)) {
      throw damaged('a record cannot be read');
    }
    return [kind, upgradeRecord(kind, record, format)];
  });

export const checkBackupRecord = ([kind, record]) =>
  orDamaged(`a ${kind} record`, () => checkRecords(kind, [record]));

export const RECORD_SEPARATOR = ',\n';

const escapes = {};
const escapeUnit = unit =>
  (escapes[unit] ??= `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);

/** A backup's JSON is ASCII only, so that it can be read in pages cut at any byte. */
export const asAscii = json => json.replace(/[\u007f-\uffff]/g, escapeUnit);

export const writeRecords = records =>
  records
    .map(([kind, record]) => JSON.stringify({[kind]: record}))
    .join(RECORD_SEPARATOR);

/** Refuses a note that no backup could hold. An escape is six characters long. */
export function checkFitsInBackup(note) {
  const json = JSON.stringify(note);
  if (pastLimit('backup_record', json.length * 6)) {
    checkLimit('backup_record', asAscii(json).length + 1024);
  }
}
