// What restoring a version would change.
import {diffArrays, diffLines, diffWordsWithSpace} from 'diff';
import {isSame} from '../utils/compare';
import {unique} from '../utils/lists';
import {plainText} from './writing/document';
import {capitalised, counted, listed} from './words';

// Past this many edits a diff is slow to find and no help to read.
const EFFORT = {maxEditLength: 400};

const isChange = part => part.added || part.removed;
const replacement = (from, to) => [
  {value: from, removed: true},
  {value: to, added: true},
];

/** Joins changes that only a space or a tiny word divides, so a phrase reads as one. */
function joinPhrases(parts) {
  const joined = [];
  let [from, to] = ['', ''];
  const flush = () => {
    joined.push(...replacement(from, to).filter(part => part.value));
    [from, to] = ['', ''];
  };
  parts.forEach((part, index) => {
    const bridges =
      /^.{1,4}$/.test(part.value) && (from || to) && parts[index + 1];
    if (isChange(part) || bridges) {
      from += part.added ? '' : part.value;
      to += part.removed ? '' : part.value;
    } else {
      flush();
      joined.push({value: part.value});
    }
  });
  flush();
  return joined;
}

/** Runs of `{value, added, removed}` that turn one text into the other. */
export const wordChanges = (from, to) =>
  joinPhrases(
    diffWordsWithSpace(from, to, EFFORT) ??
      diffLines(from, to, EFFORT) ??
      replacement(from, to),
  );

/** The items that would go or come, each with `added` set or not. */
function itemChanges(from, to) {
  const parts =
    diffArrays(from, to, {...EFFORT, comparator: isSame}) ??
    replacement(from, to);
  return parts
    .filter(isChange)
    .flatMap(part => part.value.map(item => ({...item, added: !!part.added})));
}

function valueChanges(current, restored) {
  const sameField = (a, b) =>
    a.field_id === b.field_id && a.retained === b.retained;
  const sameValue = (a, b) =>
    sameField(a, b) && a.data === b.data && a.currency === b.currency;
  const onlyIn = (these, those) =>
    these.filter(value => !those.some(other => sameValue(value, other)));
  const coming = new Set(onlyIn(restored, current));
  const replaced = onlyIn(current, restored).map(from => {
    const to = [...coming].find(value => sameField(value, from));
    coming.delete(to);
    return {name: from.name, from, to};
  });
  return [...replaced, ...[...coming].map(to => ({name: to.name, to}))];
}

const checklistItems = note =>
  note.checklists.flatMap(block => [
    ...(block.title ? [{text: block.title}] : []),
    ...block.lines
      .filter(line => line.text)
      .map(({text, depth, checked}) => ({text, depth, checked})),
  ]);

export function compareNotes(current, restored) {
  const changesIn = itemsOf => itemChanges(itemsOf(current), itemsOf(restored));
  return {
    title:
      current.title === restored.title ? null : [current.title, restored.title],
    writing: isSame(current.body, restored.body)
      ? null
      : [plainText(current.body), plainText(restored.body)],
    values: valueChanges(current.values, restored.values),
    tags: changesIn(note => note.tags.map(tag => ({text: `#${tag}`}))),
    items: changesIn(checklistItems),
    files: changesIn(note =>
      note.attachments.map(({name, file_name}) => ({text: name, file_name})),
    ),
  };
}

export const SAME = 'Same as now';

/** "Rating and writing differ" */
export function summariseChanges({title, writing, values, tags, items, files}) {
  const itemCount = unique(items.map(item => item.text)).length;
  const single = words => ({words, count: 1});
  const several = (count, noun) =>
    count && {words: counted(count, noun), count};
  const parts = [
    ...(values.length > 2
      ? [several(values.length, 'field')]
      : values.map(({name}) => single(name))),
    title && single('title'),
    writing && single('writing'),
    several(tags.length, 'tag'),
    several(itemCount, 'checklist item'),
    several(files.length, 'attachment'),
  ].filter(Boolean);
  if (parts.length === 0) {
    return SAME;
  }
  const verb = parts.length > 1 || parts[0].count > 1 ? 'differ' : 'differs';
  return capitalised(`${listed(parts.map(part => part.words))} ${verb}`);
}
