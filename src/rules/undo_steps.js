// A step of a note's Undo is `{before, after, typing}`: the parts that it changed,
// and where the typing ended if the next keystroke may join it.
import {inputTexts} from './note_inputs';
import {textEdit} from './text';

/** The `input` that differs between two sets of parts, with its `textEdit`. */
function locateChange(before, after, locale) {
  const [earlier, later] = [before, after].map(parts =>
    inputTexts(parts, locale),
  );
  const differs = key => earlier.get(key) !== later.get(key);
  const input =
    [...later.keys()].findLast(differs) ?? [...earlier.keys()].find(differs);
  const text = earlier.get(input) ?? '';
  const edit = textEdit(text, later.get(input) ?? '');
  return (
    input && {
      input,
      ...edit,
      follows_space: /\s/.test(text[edit.start - 1] ?? ''),
    }
  );
}

// Keyboards that compose or correct replace the whole word at each keystroke.
const LONGEST_KEYSTROKE = 12;

const isKeystroke = ({start, end, text}) =>
  end - start <= LONGEST_KEYSTROKE &&
  text.length <= LONGEST_KEYSTROKE &&
  !/\S\s+\S|\n/.test(text);

const KANA_OR_HAN = /[\u3040-\u30ff\u3400-\u9fff]/;
const HAN = /[\u3400-\u9fff]/;

/** A Japanese or Chinese keyboard replaces the sounds that were typed with the word. */
const convertsWord = (last, next) =>
  next.end > next.start &&
  next.text.length <= next.end - next.start + 1 &&
  next.start >= last.word_start &&
  next.start < last.start + last.text.length &&
  KANA_OR_HAN.test(next.text);

function continuesWord(last, next) {
  if (last.text === '' || next.text === '') {
    return (
      last.text === next.text &&
      Math.abs(next.end - last.start) <= 1 &&
      !last.follows_space
    );
  }
  const caret = last.start + last.text.length;
  const startsWord =
    HAN.test(last.text) ||
    /^\s\S/.test(next.text) ||
    (next.follows_space && /^\S/.test(next.text) && next.start >= caret);
  return !startsWord && next.start >= last.start && next.start <= caret + 1;
}

/** The steps with one more change, which joins the last if it carries on a word. */
export function withStep(steps, before, after, locale) {
  const change = locateChange(before, after, locale);
  const last = steps.at(-1);
  const isSameInput = !!change && last?.typing?.input === change.input;
  const converts = isSameInput && convertsWord(last.typing, change);
  const typing =
    converts || (change && isKeystroke(change))
      ? {...change, word_start: change.start}
      : null;
  // A number is shown with signs and separators, so its digits do not arrive in order.
  const isNumber = after.values?.some(
    it => it.field_id === change?.input && typeof it.data === 'number',
  );
  const joins =
    typing &&
    isSameInput &&
    (isNumber || converts || continuesWord(last.typing, typing));
  return joins
    ? [
        ...steps.slice(0, -1),
        {
          before: {...before, ...last.before},
          after: {...last.after, ...after},
          typing: {...typing, word_start: last.typing.word_start},
        },
      ]
    : [...steps, {before, after, typing}];
}

/** The steps, with the last closed to further typing. */
export const sealed = steps =>
  steps.at(-1)?.typing
    ? [...steps.slice(0, -1), {...steps.at(-1), typing: null}]
    : steps;

/** The `input` that takes the cursor after an Undo or Redo, and its `caret`. */
export function focusAfter(before, after, locale) {
  const change = locateChange(before, after, locale);
  if (!change) {
    return null;
  }
  const [earlier, later] = [before, after].map(it => inputTexts(it, locale));
  const [was, is] = [earlier, later].map(it => it.get(change.input) ?? '');
  // A word that begins like the next one only looks as if it was removed from inside it.
  const word = is.slice(0, change.start).match(/\S{0,40}$/).index;
  const isWholeWord =
    /\S/.test(is[change.start] ?? '') &&
    was.slice(0, word) + was.slice(word + change.end - change.start) === is;
  const joinsLines = later.size < earlier.size;
  return {
    input: change.input,
    caret: isWholeWord
      ? word
      : change.start + (joinsLines ? 0 : change.text.length),
  };
}
