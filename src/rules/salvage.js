// What can still be had from stored JSON that has been damaged.
import {documentFromText} from './writing/document';
import {isValid} from './schemas/records';

const unescaped = text => text.replace(/\\(["\\])/g, '$1');

const captured = (json, pattern) =>
  Array.from(json.matchAll(pattern), match => unescaped(match[1]));

export const salvageTexts = json =>
  captured(json, /"((?:[^"\\,]|\\.){1,60})"/g);

/** The words of a document, a line for each paragraph. One damaged key loses none. */
export const salvageWriting = json =>
  documentFromText(
    json
      .split(/"(?:paragraph|heading|hardBreak)"/)
      .map(block =>
        captured(block, /(?:"text",.{8}|.{7}"text":")((?:[^"\\]|\\.)*)/g).join(
          '',
        ),
      )
      .filter(Boolean)
      .join('\n'),
  );

/** The note without whatever its schema refuses. */
export function salvageNote(note) {
  if (isValid('note', note)) {
    return note;
  }
  const salvaged = {...note, tags: []};
  for (const [part, value] of Object.entries(note)) {
    if (part === 'body' && !isValid('note', {body: value})) {
      salvaged.body = salvageWriting(JSON.stringify(value));
    } else if (Array.isArray(value)) {
      salvaged[part] = value.filter(item => isValid('note', {[part]: [item]}));
    }
  }
  return salvaged;
}
