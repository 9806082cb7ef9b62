import {TextDecoder} from '@exodus/bytes/encoding.js';
import {createEnexParser, readEnexNote} from '../../rules/import/evernote';
import {Refusal} from '../../rules/refusal';
import {tidy} from '../../rules/text';
import {newId} from '../../utils/ids';
import {importDir} from '../paths';
import {readWithFiles} from './linked_files';

const BYTES_AT_ONCE = 768 * 1024;

function nameOf(resource) {
  const name = tidy(resource['file-name']?.[0] ?? '') || 'Attachment';
  const [, extension] =
    resource.mime?.[0].match(/\/(png|jpeg|gif|webp|pdf)$/) ?? [];
  return extension && !/\.(png|jpe?g|gif|webp|pdf)$/i.test(name)
    ? `${name}.${extension}`
    : name;
}

/** Reads an ENEX file in pieces. Its attachments go to disk as they come. */
export default async function readEnex(run, entry, group) {
  const {files, clock} = run.services;
  const unwritten = new Map();
  const notes = [];
  const parser = createEnexParser({
    onNote: note => notes.push(note),
    onData: (resource, text) =>
      unwritten.set(resource, (unwritten.get(resource) ?? '') + text),
  });

  async function writeData() {
    for (const [resource, text] of unwritten) {
      const base64 = (resource.remainder ?? '') + text.replace(/\s+/g, '');
      const whole = base64.length - (base64.length % 4);
      resource.path ??= `${importDir(files)}/${newId()}`;
      resource.remainder = base64.slice(whole);
      await files.appendBase64(resource.path, base64.slice(0, whole));
    }
    unwritten.clear();
  }

  async function addNote(note) {
    const resources = new Map();
    for (const resource of (note.resource ?? []).filter(it => it.path)) {
      const {path} = resource;
      resources.set(await files.md5(path), {
        path,
        name: nameOf(resource),
        mime_type: resource.mime?.[0],
        bytes: await files.size(path),
      });
    }
    const draft = await readWithFiles(
      run,
      hash => ({
        entry: resources.get(hash.toLowerCase()),
        is_attachable: resources.has(hash.toLowerCase()),
      }),
      linked => {
        [...resources.keys()]
          .filter(hash => !note.content?.[0].includes(hash))
          .forEach(linked.attach);
        return readEnexNote(note, linked, clock.now());
      },
    );
    await run.add(group, entry, draft);
  }

  await files.makeDir(importDir(files));
  const decoder = new TextDecoder();
  for (let at = 0; at < entry.bytes; at += BYTES_AT_ONCE) {
    parser.write(
      decoder.decode(
        await files.readBytes(
          entry.path,
          at,
          Math.min(BYTES_AT_ONCE, entry.bytes - at),
        ),
        {stream: true},
      ),
    );
    await writeData();
    for (const note of notes.splice(0)) {
      await run.unlessOdd(note.title?.[0] ?? 'Untitled', () => addNote(note));
    }
    run.report(at / entry.bytes);
  }
  if (parser.isInsideNote()) {
    throw new Refusal('It is cut short, so its last note is missing.');
  }
}
