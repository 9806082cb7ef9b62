import {isPicture, splitExtension} from '../../rules/file_names';
import {shortened} from '../../rules/words';
import {newId} from '../../utils/ids';
import {describeAttachment} from '../attachments';

const MIME_TYPES = {
  '.gif': 'image/gif',
  '.jpeg': 'image/jpeg',
  '.jpg': 'image/jpeg',
  '.pdf': 'application/pdf',
  '.png': 'image/png',
  '.txt': 'text/plain',
  '.webp': 'image/webp',
};
const A_NOTE = /\.(md|markdown)$|^[^.]*$/i;

const unescaped = text =>
  text
    .replace(/(%[a-f\d]{2})+/gi, run =>
      new URLSearchParams(`_=${run}`).get('_'),
    )
    .normalize();

const pathOf = ({dirs, name}) => [...dirs, name].join('/');

/** Finds the `entry` that a note links to, among the import's own files and nowhere else. */
export function createFinder(entries) {
  const byPath = new Map(entries.map(it => [pathOf(it), it]));
  const byName = new Map(entries.map(it => [it.name.toLowerCase(), it]));
  return (note, reference) => {
    const steps = unescaped(reference)
      .split('/')
      .filter(step => step !== '.');
    const path = steps.reduce(
      (sofar, step) => (step === '..' ? sofar.slice(0, -1) : [...sofar, step]),
      note.dirs,
    );
    const exact = byPath.get(path.join('/'));
    const entry = exact ?? byName.get(steps.at(-1).toLowerCase());
    // Obsidian links by the end of a path. A file that only has the same name stays a note.
    const isMeant =
      !!exact || (!!entry && pathOf(entry).endsWith(`/${steps.join('/')}`));
    const is_attachable =
      entry?.is_note === false ||
      (isMeant && entry.may_be_attached && !note.may_be_attached);
    return {entry, is_attachable};
  };
}

/**
 * Runs `read(files)`, a reader from `rules/import`, and gives its draft with the
 * attachments that it asked for. Readers cannot wait, so one with files runs twice.
 * `find(reference)` gives `{entry, is_attachable}`.
 */
export async function readWithFiles(run, find, read) {
  const described = new Map();
  let attachments, missing;

  function link(reference, wantsInline) {
    const {entry, is_attachable} = find(reference);
    const name = unescaped(reference).split('/').at(-1).replace(/#.*/, '');
    if (!is_attachable) {
      if (!entry && (wantsInline || !A_NOTE.test(name))) {
        missing.add(
          reference.startsWith('data:')
            ? 'An embedded picture'
            : shortened(name, 80),
        );
      }
      return null;
    }
    described.set(entry, described.get(entry));
    const attachment = described.get(entry);
    const inline = wantsInline && !!attachment && isPicture(attachment);
    if (attachment) {
      attachments.set(attachment.file_name + inline, {
        ...attachment,
        id: newId(),
        inline,
      });
    }
    return inline ? attachment.file_name : null;
  }

  function readOnce() {
    [attachments, missing] = [new Map(), new Set()];
    return read({
      has: reference => find(reference).is_attachable,
      embed: reference => link(reference, true),
      attach: reference => link(reference, false),
    });
  }

  let draft = readOnce();
  for (const entry of described.keys()) {
    entry.is_used = true;
    await run.unlessOdd(entry.name, async () => {
      const mime_type =
        entry.mime_type ??
        MIME_TYPES[splitExtension(entry.name)[1]] ??
        'application/octet-stream';
      described.set(
        entry,
        await describeAttachment(
          run.services.files,
          {...entry, mime_type},
          false,
        ),
      );
      entry.file_name = described.get(entry).file_name;
      run.paths.set(entry.file_name, entry.path);
    });
  }
  draft = described.size > 0 ? readOnce() : draft;
  missing.forEach(name =>
    run.leaveOut(
      name,
      `“${shortened(draft.title || 'Untitled')}” links to it, but it is not in the file.`,
    ),
  );
  return {...draft, attachments: [...attachments.values()]};
}
