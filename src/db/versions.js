import {withCleanBody} from '../rules/writing/clean';
import {hasContent} from '../rules/notes';
import {CONTENT_PARTS} from '../rules/schemas/note';
import {checkRecords, isValid} from '../rules/schemas/records';
import {UPGRADES, upgradeRecord} from '../rules/upgrades';
import {
  REMOVALS_KEPT_FROM_A_SITTING,
  VERSIONS_KEPT,
  findRemoval,
  holdsRemoval,
  isVersionDue,
  longerOf,
} from '../rules/versions';
import {newId} from '../utils/ids';
import {idsOf, pick, unique, without} from '../utils/lists';
import {BATCH_SIZE, inPages} from './batches';
import {insertRows, oneOf, upsertRows} from './statements';

async function insertVersions(sql, versions) {
  const [{last}] =
    await sql`SELECT coalesce(max(seq), 0) AS last FROM versions`;
  const rows = versions.map((version, index) => ({
    seq: last + index + 1,
    ...version,
  }));
  await insertRows(sql, 'versions', rows);
  await insertRows(
    sql,
    'version_files',
    rows.flatMap(({seq, content}) =>
      content.attachments.map(({file_name}) => ({version_seq: seq, file_name})),
    ),
  );
}

/** Adds versions from outside the database, oldest first. */
export function addVersions(sql, versions) {
  checkRecords('version', versions);
  return insertVersions(
    sql,
    versions.map(it => ({...it, content: withCleanBody(it.content)})),
  );
}

/** Keeps each of these stored notes as it is now. */
export async function takeVersions(sql, notes, reason, now) {
  const ids = oneOf(idsOf(notes));
  await insertVersions(
    sql,
    notes.filter(hasContent).map(note => ({
      id: newId(),
      note_id: note.id,
      reason,
      written_at: note.updated_at,
      created_at: now,
      content: pick(note, CONTENT_PARTS),
    })),
  );
  await sql`DELETE FROM versions WHERE seq IN (
    SELECT seq FROM (
      SELECT seq, row_number() OVER (PARTITION BY note_id ORDER BY seq DESC) AS age
      FROM versions WHERE note_id IN ${ids}
    ) WHERE age > ${VERSIONS_KEPT})`;
}

async function isInHistory(sql, noteId, removal) {
  for (const {seq} of (await listVersions(sql, noteId)).slice(
    0,
    VERSIONS_KEPT / 2,
  )) {
    const [{content}] = await readVersions(sql, [seq]);
    if (isValid('version', {content}) && holdsRemoval(content, removal)) {
      return true;
    }
  }
  return false;
}

/**
 * Takes the versions that are due before an edit, and says if it `took_any`.
 * `sitting` carries on from one save to the next: the `longest` that the note has
 * been since its last version, and the versions taken for `removals`.
 */
export async function takeVersionsBefore(sql, stored, edited, sitting, now) {
  const longest = longerOf(stored, sitting.longest);
  let {removals = []} = sitting;
  let took_any = false;
  let isLongestKept = false;
  for (const earlier of unique([longest, stored])) {
    const removal = findRemoval(earlier, edited);
    isLongestKept ||= !!removal;
    if (removal && !(await isInHistory(sql, stored.id, removal))) {
      if (removals.length >= REMOVALS_KEPT_FROM_A_SITTING) {
        // The first holds the note as it was opened.
        const [smallest] = removals.slice(1).sort((a, b) => a.size - b.size);
        await sql`DELETE FROM versions WHERE note_id = ${stored.id} AND id = ${smallest.id}`;
        removals = without(removals, smallest.id);
      }
      await takeVersions(sql, [earlier], 'removal', now);
      const [{id}] = await listVersions(sql, stored.id);
      removals = [...removals, {id, size: removal.size}];
      took_any = true;
    }
  }
  if (!took_any && isVersionDue(stored, now)) {
    await takeVersions(sql, [stored], 'edit', now);
    took_any = true;
  }
  return {
    took_any,
    sitting: {
      longest: took_any || isLongestKept ? undefined : longest,
      removals,
    },
  };
}

/** A note's versions, newest first, without their content. */
export const listVersions = (sql, noteId) => sql`
  SELECT seq, id, reason, written_at FROM versions
  WHERE note_id = ${noteId} ORDER BY seq DESC`;

export const readVersions = (sql, seqs) =>
  sql`SELECT * FROM versions WHERE seq IN ${oneOf(seqs)}`;

/** Versions hold their content as JSON, which no change to a table reaches. */
export async function upgradeVersions(sql, format) {
  if (!UPGRADES.slice(format - 1).some(it => it.content || it.version)) {
    return;
  }
  await inPages(
    last =>
      sql`SELECT * FROM versions WHERE seq > ${last?.seq ?? 0} ORDER BY seq LIMIT ${BATCH_SIZE}`,
    versions =>
      upsertRows(
        sql,
        'versions',
        versions.map(it => upgradeRecord('version', it, format)),
        'seq',
      ),
  );
}
