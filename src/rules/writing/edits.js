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

/** As `textEdit`, but text that could have gone in at several places goes in at `caret`. */
export function typingEdit(before, after, caret) {
  const text = after.slice(caret, caret + after.length - before.length);
  return text && before.slice(0, caret) + text + before.slice(caret) === after
    ? {start: caret, end: caret, text}
    : textEdit(before, after);
}

/** Where `edit` falls once `other` has been made. It removes nothing that `other` changed. */
function rangeAfter(other, {start, end}) {
  const shift = other.text.length - (other.end - other.start);
  if (end <= other.start) {
    return {start, end};
  }
  return start >= other.end
    ? {start: start + shift, end: end + shift}
    : {start: other.end + shift, end: other.end + shift};
}

/**
 * Repeats on `current` the typing that turned `before` into `after`. New text goes
 * in at `caret`, if the writing's replacement put that somewhere.
 */
export function rebaseTyping(before, after, current, caret) {
  const [was, typed, is] = [before, after, current].map(doc => plainText(doc));
  const edit = textEdit(was, typed);
  const range =
    edit.start === edit.end && caret <= is.length
      ? {start: caret, end: caret}
      : rangeAfter(textEdit(was, is), edit);
  return {
    body: applyTextEdit(current, {...range, text: edit.text}),
    caret: range.start + edit.text.length,
  };
}

/** Repeats a replacement of blocks on `current`. Null unless it still has them all. */
export function rebaseBlocks(before, {start, end, blocks}, current) {
  const at = current.content.indexOf(before.content[start]);
  const isIntact =
    at >= 0 &&
    before.content
      .slice(start, end)
      .every((block, n) => block === current.content[at + n]);
  return isIntact
    ? {body: replaceBlocks(current, at, at + end - start, blocks)}
    : null;
}
