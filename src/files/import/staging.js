import {BATCH_SIZE, inPages} from '../../db/batches';
import {openTemporary} from '../../db/snapshots';
import {tally} from '../../rules/import/columns';
import {draftProblem} from '../../rules/import/drafts';
import {pastLimit} from '../../rules/limits';
import {Cancelled, Refusal} from '../../rules/refusal';
import {nameKey} from '../../rules/text';
import {shortened} from '../../rules/words';
import {groupBy} from '../../utils/lists';
import {discard, importDir} from '../paths';
import readEntries from './readers';
import {entriesOf, isBackup} from './sources';

const CHARACTERS_AT_ONCE = 500000;

/** Home/Archive and Work/Archive become "Archive (Home)" and "Archive (Work)". */
function toldApart(groups) {
  const byName = groupBy(groups, it => nameKey(it.name));
  return groups.map(it =>
    it.parent && byName.get(nameKey(it.name)).length > 1
      ? {...it, name: `${it.name} (${it.parent})`}
      : it,
  );
}

/**
 * Reads picked files into a temporary database, so that memory does not grow with
 * them. Gives their `groups`, what is `left_out`, and `readDrafts`; or `{backup}`.
 */
export default async function stageImport(services, picked, report) {
  const {files, log} = services;
  const db = await openTemporary(
    services,
    sql => sql`CREATE TABLE drafts (batch TEXT)`,
  );
  const groups = new Map();
  const countsByFile = new Map();
  const attached = new Set();
  const staged = {
    left_out: [],
    /** By stored name, where each attachment is waiting. */
    paths: new Map(),
    /** `[key, is_trashed]` for each draft. The same file always gives the same keys. */
    keys: [],
    readDrafts: work =>
      inPages(
        last =>
          db.read(
            sql =>
              sql`SELECT rowid AS at, batch FROM drafts WHERE rowid > ${last?.at ?? 0} LIMIT 1`,
          ),
        ([{batch}]) => work(JSON.parse(batch)),
      ),
    async close() {
      await db.close().catch(log.recorder('Closing an import'));
      for (const path of [
        importDir(files),
        ...picked.map(it => it.path).filter(Boolean),
      ]) {
        await discard(services, path);
      }
    },
  };
  let [waiting, size] = [[], 0];

  async function flush() {
    await db.read(
      sql => sql`INSERT INTO drafts VALUES (${`[${waiting.join()}]`})`,
    );
    [waiting, size] = [[], 0];
  }

  const leaveOut = (name, why) => staged.left_out.push({name, why});

  /** What is wrong with one file leaves it out. Anything else, such as a full disk, stops all. */
  async function unlessOdd(name, work) {
    try {
      return await work();
    } catch (error) {
      const isMalformed = /^(Syntax|Type|Range|Reference)Error$/.test(
        error.name,
      );
      if (
        error instanceof Cancelled ||
        !(error instanceof Refusal || isMalformed)
      ) {
        throw error;
      }
      log.record('Reading a file to import', error);
      leaveOut(
        name,
        isMalformed
          ? 'It is damaged, or not in a form that Sheaf reads.'
          : error.message,
      );
      return [];
    }
  }

  async function add(group, entry, draft) {
    const problem =
      draftProblem(draft) ?? pastLimit('import_notes', staged.keys.length + 1);
    if (problem) {
      leaveOut(
        shortened(draft.title || draft.cells?.[0]?.[1] || entry.name),
        problem,
      );
      return;
    }
    entry.hash ??= (await files.sha256(entry.path)).slice(0, 20);
    countsByFile.set(entry.hash, (countsByFile.get(entry.hash) ?? 0) + 1);
    const key = `${entry.hash}-${String(countsByFile.get(entry.hash)).padStart(6, '0')}`;
    if (!groups.has(group.key)) {
      groups.set(group.key, {
        ...group,
        id: groups.size,
        count: 0,
        tallies: new Map(),
      });
    }
    const own = groups.get(group.key);
    own.count += Number(!draft.is_trashed);
    draft.cells?.forEach(([name, cell]) => tally(own.tallies, name, cell));
    draft.attachments?.forEach(it => attached.add(it.file_name));
    staged.keys.push([key, !!draft.is_trashed]);
    waiting.push(JSON.stringify({...draft, key, group_id: own.id}));
    size += waiting.at(-1).length;
    if (waiting.length >= BATCH_SIZE || size >= CHARACTERS_AT_ONCE) {
      await flush();
    }
  }

  try {
    const entries = [];
    for (const file of picked) {
      entries.push(
        await unlessOdd(file.name, () =>
          file.error
            ? Promise.reject(
                new Refusal('It could not be read.', {cause: file.error}),
              )
            : entriesOf(services, file),
        ),
      );
      if (isBackup(entries.at(-1))) {
        return {...staged, backup: file};
      }
    }
    await readEntries(
      {services, paths: staged.paths, attached, add, leaveOut, unlessOdd},
      entries.flat(),
      report,
    );
    await flush();
    return {...staged, groups: toldApart([...groups.values()])};
  } catch (error) {
    await staged.close();
    throw error;
  }
}
