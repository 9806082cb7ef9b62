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
  sampleOf,
} from '../rules/versions';
import {newId} from '../utils/ids';
import {idsOf, pick, unique, without} from '../utils/lists';
import {BATCH_SIZE, inPages} from './batches';
import {insertRows, oneOf, raw, upsertRows} from './statements';

const RECENT = VERSIONS_KEPT / 2;

async function insertVersions(sql, versions) {
  await insertRows(sql, 'versions', versions);
  if (versions.some(it => it.content.attachments.length > 0)) {
    const [{first}] =
      await sql`SELECT max(seq) + 1 - ${versions.length} AS first FROM versions`;
    await insertRows(
      sql,
      'version_files',
      versions.flatMap(({content}, at) =>
        content.attachments.map(({file_name}) => ({
          version_seq: first + at,
          file_name,
        })),
      ),
    );
  }
}

/** Adds versions from outside the database, oldest first. */
export function addVersions(sql, versions, {are_checked} = {}) {
  if (!are_checked) {
    checkRecords('version', versions);
  }
  return insertVersions(
    sql,
    versions.map(it => ({...it, content: withCleanBody(it.content)})),
  );
}

/**
 * Keeps each of these stored notes as it is now, and gives the new versions. The oldest
 * make way, unless the caller knows that each history `has_room`.
 */
export async function takeVersions(sql, notes, reason, now, {has_room} = {}) {
  const versions = notes.filter(hasContent).map(note => ({
    id: newId(),
    note_id: note.id,
    reason,
    written_at: note.updated_at,
    created_at: now,
    content: pick(note, CONTENT_PARTS),
  }));
  await insertVersions(sql, versions);
  if (!has_room) {
    await sql`DELETE FROM versions WHERE note_id IN ${oneOf(idsOf(notes))} AND seq <= (
      SELECT seq FROM versions v WHERE v.note_id = versions.note_id
      ORDER BY seq DESC LIMIT 1 OFFSET ${raw(VERSIONS_KEPT)})`;
  }
  return versions;
}

/** A note's latest versions, each with whether it `has_sample` of some text. */
const readRecent = (sql, noteId, sample) => sql`
  SELECT seq, instr(content, ${sample}) AS has_sample
  FROM versions WHERE note_id = ${noteId} ORDER BY seq DESC LIMIT ${raw(RECENT)}`;

async function isAmong(sql, recent, removal) {
  for (const {seq} of recent.filter(it => it.has_sample)) {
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
    const recent =
      removal && (await readRecent(sql, stored.id, sampleOf(removal, earlier)));
    if (removal && !(await isAmong(sql, recent, removal))) {
      if (removals.length >= REMOVALS_KEPT_FROM_A_SITTING) {
        // The first holds the note as it was opened.
        const [smallest] = removals.slice(1).sort((a, b) => a.size - b.size);
        await sql`DELETE FROM versions WHERE note_id = ${stored.id} AND id = ${smallest.id}`;
        removals = without(removals, smallest.id);
      }
      const [{id}] = await takeVersions(sql, [earlier], 'removal', now, {
        has_room: recent.length < RECENT,
      });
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
