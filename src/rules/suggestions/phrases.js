// Options, texts already in use, and "Field: value".
import {memoised} from '../../utils/memo';
import {readValue, typeOf} from '../field_types';
import {fold, matchRanges} from '../folding';
import {dateContent, parseDates} from './dates';
import {TAKEN, spanOf} from './line';

const WORD = /[\p{L}\p{M}\d]+(?:['’&]\p{L}+)*|[^\s\p{L}\d.-]|\n/gu;
const LONGEST_PHRASE = 8;
const NEGATED = /\b(not|never|no|non|isn.t|haven.t)[ -]$/i;
const ANSWERS = new Map(
  Object.entries({y: 'yes', true: 'yes', n: 'no', false: 'no'}),
);

const keyOf = text =>
  (fold(text).match(WORD) ?? []).join(' ').replaceAll("'", '');

const byKey = memoised(
  texts =>
    new Map(
      texts
        .map(text => [keyOf(text), text])
        .filter(([key]) => key.length > 1 && /\p{L}/u.test(key)),
    ),
);

let last = {};

/** Every short run of words in a text, the longest first. */
function phrasesIn(text) {
  if (last.text !== text) {
    const words = [...text.matchAll(WORD)].map(match => ({
      ...spanOf(match),
      key: keyOf(match[0]),
    }));
    const phrases = words.flatMap(({start}, from) =>
      words.slice(from, from + LONGEST_PHRASE).map(({end}, more, run) => ({
        start,
        end,
        key: run
          .slice(0, more + 1)
          .map(it => it.key)
          .join(' '),
      })),
    );
    last = {text, phrases: phrases.sort((a, b) => b.key.length - a.key.length)};
  }
  return last.phrases;
}

const overlaps = (a, b) => a.start < b.end && b.start < a.end;

export function readKnownPhrases(line) {
  const vocabularies = [
    ...line.emptyFields('choice').map(field => [field, byKey(field.options)]),
    ...line
      .emptyFields('text')
      .map(field => [field, byKey(line.known[field.id] ?? [])]),
  ];
  const found = [];
  for (const phrase of vocabularies.length > 0 ? phrasesIn(line.text) : []) {
    const [field, texts] =
      vocabularies.find(([, known]) => known.has(phrase.key)) ?? [];
    if (
      field &&
      !line.rest.slice(phrase.start, phrase.end).includes(TAKEN) &&
      !found.some(it => overlaps(it, phrase)) &&
      !NEGATED.test(line.text.slice(0, phrase.start))
    ) {
      found.push({...phrase, field, data: texts.get(phrase.key)});
    }
  }
  for (const {field, data, ...span} of found) {
    if (!found.some(other => other.field === field && other.data !== data)) {
      line.offer(
        field,
        {data, currency: null},
        span,
        field.type === 'text' && data.includes(' ') ? 2.5 : 1.5,
      );
    }
  }
}

/** The value that a text starts with, and its `length`. */
function leadingValue(line, field, text) {
  if (field.type === 'date') {
    const [found] = parseDates(text, line);
    return (
      found?.index === 0 && {
        content: dateContent(found.start),
        length: found.start.isCertain('hour') ? 0 : found.text.length,
      }
    );
  }
  const choices = typeOf(field).choices?.(field);
  return [...text.matchAll(/\S+?(?=[,;.]?(\s|$))/g)]
    .slice(0, LONGEST_PHRASE)
    .map(match => {
      const typed = text.slice(0, spanOf(match).end);
      const wanted = choices
        ? choices.find(it =>
            [keyOf(typed), ANSWERS.get(keyOf(typed))].includes(keyOf(it)),
          )
        : typed.replace(field.type === 'rating' ? /\/5$| stars?$/ : '', '');
      return {
        ...readValue(field, wanted ?? '', line.locale),
        length: typed.length,
      };
    })
    .findLast(it => it.content);
}

/** Gives a function to call once other readers have shown where each text value ends. */
export function readLabelled(line) {
  const labels = (line.rest.includes(':') ? line.fields : [])
    .flatMap(field =>
      matchRanges(line.rest, [
        `${fold(field.name)}:`,
        `${fold(field.name)} :`,
      ]).map(([start, end]) => ({
        field,
        start,
        end: end + line.text.slice(end).match(/^ */)[0].length,
      })),
    )
    .filter(
      (label, at, all) =>
        !/[\p{L}\d]/u.test(line.rest[label.start - 1] ?? '') &&
        !all.some(it => it.start < label.start && overlaps(it, label)),
    );
  labels.forEach(line.skip);
  const texts = [];
  for (const {field, start, end} of labels) {
    const next = Math.min(
      ...labels.map(it => it.start).filter(at => at >= end),
    );
    const [after] = line.text.slice(end, next).split('\n');
    if (field.type === 'text') {
      // The first word is the value's, whatever else it looks like.
      const span = {start, end: end + after.match(/^[^\s,;]*/)[0].length};
      line.skip(span);
      texts.push({field, span, from: end});
    } else {
      const {content, length} = leadingValue(line, field, after) || {};
      line.offer(field, content, {start, end: end + length}, 3);
    }
  }
  return () =>
    texts.forEach(({field, span, from}) => {
      const end =
        span.end +
        line.rest
          .slice(span.end)
          .split(new RegExp(`[,;\\n]|( (on|at|for))? *${TAKEN}`))[0].length;
      line.offer(
        field,
        readValue(field, line.text.slice(from, end), line.locale).content,
        {...span, end},
        3,
      );
    });
}
