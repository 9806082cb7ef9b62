import {version} from '../../package.json';
import {BATCH_SIZE, inBatches} from '../db/batches';
import {readFolderPage, readMatchingIds} from '../db/folder_pages';
import {withCurrentLinkLabels} from '../db/note_links';
import {readNotes} from '../db/note_reads';
import {csvHeader, csvRows} from '../rules/csv';
import {errorReport} from '../rules/error_reports';
import {safeFileName, splitExtension} from '../rules/file_names';
import {noteToMarkdown} from '../rules/markdown/note';
import {labelOf} from '../rules/notes';
import {numberRepeats} from '../rules/text';
import {sum} from '../utils/lists';
import {
  attachmentPath,
  attachmentsDir,
  exportsDir,
  listIfPresent,
  newScratchPath,
  removeIfPresent,
} from './paths';

/** Other apps read a shared file late, so it stays until the next export or launch. */
async function outputPath(files, name, extension) {
  await removeIfPresent(files, exportsDir(files));
  await files.makeDir(exportsDir(files));
  return `${exportsDir(files)}/${safeFileName(name)}${extension}`;
}

async function forEachPage(db, folder, work) {
  let cursor = null;
  do {
    const page = await db.read(sql =>
      readFolderPage(sql, folder, folder.conditions ?? [], cursor, BATCH_SIZE),
    );
    if (page.rows.length > 0) {
      await work(page.rows);
    }
    cursor = page.cursor;
  } while (cursor);
}

const readForExport = async (sql, ids) =>
  withCurrentLinkLabels(sql, await readNotes(sql, ids));

/** Returns a function that writes notes into `dir`, each under a name of its own. */
function markdownWriter(files, dir, folder, missing) {
  const noteName = numberRepeats();
  const fileName = numberRepeats();
  const paths = new Map();

  async function copyAttachment({file_name, name}) {
    const source = attachmentPath(files, file_name);
    if (!paths.has(file_name) && (await files.exists(source))) {
      const [stem, extension] = splitExtension(name);
      const path = `attachments/${fileName(safeFileName(stem))}${extension}`;
      await files.makeDir(`${dir}/attachments`);
      await files.copy(source, `${dir}/${path}`);
      paths.set(file_name, path);
    }
  }

  return async note => {
    for (const attachment of note.attachments) {
      await copyAttachment(attachment);
      if (!paths.has(attachment.file_name)) {
        missing.push(`${attachment.name} in ${labelOf(note)}`);
      }
    }
    const path = `${dir}/${noteName(safeFileName(labelOf(note)))}.md`;
    await files.writeText(path, noteToMarkdown(note, folder, paths));
  };
}

/** Deleting many files is slow, so the staged ones are left for the next sweep. */
async function zipped({files, zip}, name, fill) {
  const dir = newScratchPath(files);
  await files.makeDir(dir);
  const missing = [];
  await fill(dir, missing);
  const path = await outputPath(files, name, '.zip');
  await zip.pack(dir, path);
  // iOS does not report a failed write, but an archive cut short will not open.
  await zip.unpackedSize(path);
  return {path, mime_type: 'application/zip', missing};
}

/** One Markdown file, or a zip of it with its attachments. */
export async function exportNote(services, db, id, folder) {
  const {files} = services;
  const [note] = await db.read(sql => readForExport(sql, [id]));
  if (note.attachments.length > 0) {
    return zipped(services, labelOf(note), (dir, missing) =>
      markdownWriter(files, dir, folder, missing)(note),
    );
  }
  const path = await outputPath(files, labelOf(note), '.md');
  await files.writeText(path, noteToMarkdown(note, folder, new Map()));
  return {path, mime_type: 'text/markdown'};
}

/** A zip with a directory for each folder and a Markdown file for each note. */
export function exportFolders(services, db, name, folders, onProgress) {
  const total = sum(folders.map(folder => folder.note_count));
  const dirName = numberRepeats();
  let done = 0;
  return zipped(services, name, async (root, missing) => {
    for (const folder of folders) {
      const dir = `${root}/${dirName(safeFileName(folder.name))}`;
      const write = markdownWriter(services.files, dir, folder, missing);
      await services.files.makeDir(dir);
      // In order of id, neighbours are stored together.
      const ids = (
        await db.read(sql => readMatchingIds(sql, folder, []))
      ).sort();
      await inBatches(ids, async some => {
        for (const note of await db.read(sql => readForExport(sql, some))) {
          await write(note);
        }
        onProgress((done += some.length) / total);
      });
    }
  });
}

export async function exportCsv({files}, db, folder, onProgress) {
  const path = await outputPath(files, folder.name, '.csv');
  let done = 0;
  await files.writeText(path, csvHeader(folder.fields));
  await forEachPage(db, folder, async rows => {
    await files.appendText(path, csvRows(rows, folder.fields));
    onProgress((done += rows.length) / folder.note_count);
  });
  return {path, mime_type: 'text/csv'};
}

export async function exportErrorLog({files, log}) {
  const path = await outputPath(files, 'Sheaf error log', '.txt');
  await files.writeText(
    path,
    `Sheaf ${version}\n\n${errorReport(await log.read())}\n`,
  );
  return path;
}

/** A zip of a database that will not open, and its attachments, as they are. */
export const exportDamagedLibrary = services =>
  zipped(services, 'Sheaf damaged library', async dir => {
    const {files, sqlite} = services;
    await sqlite.copyTo(dir);
    await files.makeDir(`${dir}/attachments`);
    for (const {name} of await listIfPresent(files, attachmentsDir(files))) {
      await files.copy(
        attachmentPath(files, name),
        `${dir}/attachments/${name}`,
      );
    }
  });
