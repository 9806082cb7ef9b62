// Hands each file to the reader of its format.
import {BATCH_SIZE} from '../../db/batches';
import {readBearDetails, titleOfBundle} from '../../rules/import/bear';
import {isKeepNote, readKeepNote} from '../../rules/import/keep';
import {readMarkdown} from '../../rules/import/markdown';
import {
  pairPages,
  readRowPage,
  withoutNotionId,
} from '../../rules/import/notion';
import {looksLikeTable, readTable} from '../../rules/import/table';
import {shortened} from '../../rules/words';
import {documentFromText} from '../../rules/writing/document';
import readEnex from './enex';
import {APP_FILE, assignFormats, dirOf, stemOf} from './formats';
import {createFinder, readWithFiles} from './linked_files';
import {readTextOf} from './sources';

const BUNDLE = /\.textbundle$/;
const NOT_A_NOTE = 'It is not a note, and no note links to it.';

function groupOf({dirs, source}) {
  const home = dirs.filter(dir => !BUNDLE.test(dir));
  return {
    key: home.join('/'),
    name: withoutNotionId(home.at(-1) ?? 'Imported').replace(
      /^Export-[a-f\d-]{36}.*/,
      'Notion',
    ),
    parent: home.length > 2 && withoutNotionId(home.at(-2)),
    source,
    likely_mark: '.',
  };
}

async function readBundleInfo(run, entry) {
  const {entry: info} = run.find(entry, 'info.json');
  return info && dirOf(info) === dirOf(entry)
    ? readBearDetails(JSON.parse(await readTextOf(run.services.files, info)))
    : null;
}

async function addMarkdown(run, entry, text) {
  const bundle = BUNDLE.test(entry.dirs.at(-1)) && entry.dirs.at(-1);
  const name = bundle
    ? titleOfBundle(bundle.replace(BUNDLE, ''), text)
    : withoutNotionId(stemOf(entry));
  const details =
    bundle &&
    (await run.unlessOdd(`${bundle}/info.json`, () =>
      readBundleInfo(run, entry),
    ));
  const {folder, ...draft} = await run.readLinked(entry, files =>
    readMarkdown(text, name, files),
  );
  await run.add(
    {
      ...groupOf(entry),
      ...(folder && {key: folder, name: folder, is_own_export: true}),
    },
    entry,
    {...draft, ...details},
  );
}

async function addTable(run, entry, text) {
  const {names, rows, outer_rows, separator} = readTable(text);
  const group = {
    key: entry.path,
    name: withoutNotionId(stemOf(entry)),
    source: entry.source,
    needs_title: true,
    title_column: entry.pages && names[0],
    likely_mark: {';': ',', ',': '.'}[separator],
  };
  outer_rows.forEach(row =>
    run.leaveOut(
      shortened(row, 80),
      'It is a heading or a total, not a row of the table.',
    ),
  );
  const pages = [];
  for (const page of entry.pages ?? []) {
    pages.push({
      entry: page,
      ...readRowPage(await readTextOf(run.services.files, page), names),
    });
  }
  for (const [at, {cells, page}] of (pages.length > 0
    ? pairPages(rows, pages)
    : rows.map(row => ({cells: row}))
  ).entries()) {
    const content =
      page &&
      (await run.readLinked(page.entry, files =>
        readMarkdown(page.rest, '', files),
      ));
    await run.add(group, entry, {
      ...content,
      cells: names.map((name, column) => [name, cells[column] ?? '']),
    });
    if (at % BATCH_SIZE === 0) {
      run.report(at / rows.length);
    }
  }
}

const READERS = {
  table: addTable,
  markdown: addMarkdown,
  text(run, entry, text) {
    if (entry.start && looksLikeTable(text)) {
      return addTable(run, entry, text);
    }
    return /^(---\r?\n|# )|\n- \[[ x]\] /.test(text)
      ? addMarkdown(run, entry, text)
      : run.add(groupOf(entry), entry, {
          title: stemOf(entry),
          body: documentFromText(text.trimEnd()),
        });
  },
  async keep(run, entry, text) {
    const json = JSON.parse(text);
    entry.is_note = isKeepNote(json);
    if (entry.is_note) {
      run.keep_dirs.add(dirOf(entry));
      await run.add(
        {key: 'keep', name: 'Google Keep', source: entry.source},
        entry,
        await run.readLinked(entry, files => readKeepNote(json, files)),
      );
    }
  },
};

export default async function readEntries(staging, entries, report) {
  const find = createFinder(entries);
  const run = {
    ...staging,
    find,
    keep_dirs: new Set(),
    readLinked: (entry, read) =>
      readWithFiles(run, reference => find(entry, reference), read),
  };
  // Takeout has a copy of each note as HTML, and its labels as text.
  const isKeepExtra = entry =>
    entry.dirs.length > 0 &&
    run.keep_dirs.has(dirOf(entry)) &&
    /\.(html|txt)$/.test(entry.name);
  assignFormats(entries);

  const turnOf = entry =>
    entry.format === 'keep' ? -1 : Number(entry.may_be_attached);
  const readable = entries
    .filter(it => it.format)
    .sort((a, b) => turnOf(a) - turnOf(b));
  for (const [at, entry] of readable.entries()) {
    run.report = fraction => report((at + fraction) / readable.length);
    run.report(0);
    await run.unlessOdd(entry.name, async () => {
      if (entry.format === 'enex') {
        await readEnex(run, entry, {
          key: entry.path,
          name: stemOf(entry),
          source: entry.source,
        });
      } else if (!isKeepExtra(entry) && !run.attached.has(entry.file_name)) {
        await READERS[entry.format](
          run,
          entry,
          await readTextOf(run.services.files, entry),
        );
      }
    });
  }
  entries
    .filter(
      it =>
        !it.is_note &&
        !it.is_used &&
        !isKeepExtra(it) &&
        !APP_FILE.test(it.name),
    )
    .forEach(it => run.leaveOut(it.name, NOT_A_NOTE));
}
