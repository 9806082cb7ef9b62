// Edits made to a document's plain text, which leave its formatting alone.
import {Slice} from 'prosemirror-model';
import {Transform} from 'prosemirror-transform';
import {splitLines, textEdit} from '../text';
import {cleanDocument} from './clean';
import {
  blockAt,
  documentFromText,
  isUnformatted,
  plainText,
  replaceBlocks,
} from './document';
import {positionAt} from './offsets';
import {documentSchema} from './schema';

function editFormatted(part, start, end, text) {
  const doc = documentSchema.nodeFromJSON(cleanDocument(part));
  const [from, to] = [start, end].map(offset => positionAt(doc, offset));
  const marks = doc.resolve(from).marks();
  const lines = splitLines(text).map(line =>
    documentSchema.node(
      'paragraph',
      null,
      line ? documentSchema.text(line, marks) : null,
    ),
  );
  const slice = new Slice(
    documentSchema.node('doc', null, lines).content,
    1,
    1,
  );
  return new Transform(doc).replace(from, to, slice).doc.toJSON();
}

/** Applies a `textEdit`. The blocks that it does not touch keep their identity. */
export function applyTextEdit(doc, {start, end, text}) {
  const [first, last] = [blockAt(doc, start), blockAt(doc, end)];
  const part = {
    type: 'doc',
    content: doc.content.slice(first.index, last.index + 1),
  };
  const [from, to] = [start - first.starts, end - first.starts];
  const before = plainText(part);
  const edited = isUnformatted(part)
    ? documentFromText(before.slice(0, from) + text + before.slice(to))
    : editFormatted(part, from, to, text);
  return replaceBlocks(doc, first.index, last.index + 1, edited.content);
}

/**
 * Repeats on `current` the typing that turned `before` into `after`. It happens
 * at `caret` if the writing's replacement put that somewhere, and otherwise in place.
 */
export function rebaseTyping(before, after, current, caret) {
  const edit = textEdit(plainText(before), plainText(after));
  const end = Math.min(caret ?? edit.end, plainText(current).length);
  const start = Math.max(0, end - (edit.end - edit.start));
  return {
    body: applyTextEdit(current, {start, end, text: edit.text}),
    caret: start + edit.text.length,
  };
}
