// What an archive is made from: `created_at` and `readLines(onPage)`, and once that has
// run, its `counts` and `attachments`.
import {readAttachmentNames} from '../db/attachments';
import {countRecords, readAllLines} from '../db/library_records';
import {readSettings} from '../db/settings';
import {examine} from '../db/soundness';
import {createTally} from '../rules/backup_audit';
import {FailedCheck, writeRecords} from '../rules/backup_format';
import {DAMAGED_DATABASE, Refusal} from '../rules/refusal';

export function contentsOfBackup(opened) {
  const {counts, attachments, add} = createTally();
  async function readLines(onPage) {
    await opened.readRecords((records, fraction) => {
      records.forEach(add);
      return onPage(writeRecords(records), fraction);
    });
    if (counts.notes !== opened.counts.notes) {
      throw new FailedCheck();
    }
  }
  return {created_at: opened.created_at, readLines, counts, attachments};
}

async function describeLibrary(sql) {
  const {counts, is_sound} = await examine(sql);
  if (!is_sound) {
    throw new Refusal(DAMAGED_DATABASE);
  }
  return {
    counts: {...counts, records: await countRecords(sql)},
    attachments: await readAttachmentNames(sql),
    change_count: (await readSettings(sql)).change_count,
  };
}

/** SQLite's JSON is passed on unread, so a damaged note makes the archive fail its check. */
export function contentsOfLibrary(library, created_at) {
  const contents = {
    created_at,
    readLines: onPage =>
      library.pauseChanges(async () => {
        Object.assign(contents, await library.read(describeLibrary));
        await readAllLines(library, onPage);
      }),
  };
  return contents;
}
