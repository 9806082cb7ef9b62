// A source is a recipe whose lines were copied into a checklist.
import {groupBy, idsOf, spliced, unique} from '../../utils/lists';
import {fold} from '../folding';
import {isBlank} from '../text';
import {removeLines, withLinesBack} from './editing';
import {
  amountRose,
  hasChildren,
  mergeKeyOf,
  newLine,
  purchaseOf,
} from './lines';

export const INGREDIENTS = 'Ingredients';

/** The lines that linking a note copies: its Ingredients, else all its items. */
export function ingredientsOf({checklists}) {
  const itemsIn = (blocks, withLinks) =>
    blocks.flatMap(({lines}) =>
      lines
        .filter(
          (line, index) =>
            (withLinks || !line.linked_note_id) && !hasChildren(lines, index),
        )
        .map(line => line.text)
        .filter(text => !isBlank(text)),
    );
  const named = itemsIn(
    checklists.filter(block => fold(block.title).includes('ingredient')),
    true,
  );
  return named.length > 0 ? named : itemsIn(checklists);
}

const linesFrom = (block, noteId) =>
  block.lines.filter(line => line.source_note_id === noteId);

export const unlinkSource = (block, noteId) => ({
  ...removeLines(block, idsOf(linesFrom(block, noteId))),
  sources: block.sources.filter(source => source.note_id !== noteId),
});

/** Undoes the unlinking of a source from `before`. */
export function withSourceBack(block, before, noteId) {
  const rest = unlinkSource(block, noteId);
  const at = before.sources.findIndex(source => source.note_id === noteId);
  const sources = spliced(rest.sources, at, at, [before.sources[at]]);
  return withLinesBack(
    {...rest, sources},
    before,
    idsOf(linesFrom(before, noteId)),
  );
}

/** Fresh copies stay ticked where the old ones were and no more is needed. */
function carryTicks(block, oldLines, freshLines) {
  const before = groupBy(oldLines, mergeKeyOf);
  const inList = groupBy(
    block.lines.filter(line => line.depth === 0),
    mergeKeyOf,
  );
  const after = groupBy(freshLines, mergeKeyOf);
  return freshLines.map(line => {
    const old =
      before.get(mergeKeyOf(line)) ??
      (purchaseOf(line).quantity === null
        ? inList.get(mergeKeyOf(line))
        : null);
    const stillDone =
      old?.every(part => part.checked) &&
      !amountRose(old, after.get(mergeKeyOf(line)));
    return stillDone ? {...line, checked: true} : line;
  });
}

/** "For 6" stays for 6 when the recipe's own servings change. */
const scaleAfter = ({scale = 1, servings}, source) =>
  servings && source.servings ? (scale * servings) / source.servings : scale;

/** A line of which more is now needed becomes unticked, or comes back if it was cleared. */
export function scaleSource(block, noteId, scale) {
  const source = block.sources.find(it => it.note_id === noteId);
  const rises = scale > (source.scale ?? 1);
  const cleared = (rises ? (source.cleared ?? []) : [])
    .filter(
      text =>
        source.texts.includes(text) &&
        !linesFrom(block, noteId).some(line => line.text === text),
    )
    .map(text => newLine(text, {source_note_id: noteId}))
    .filter(line => purchaseOf(line).quantity);
  return {
    ...block,
    sources: block.sources.map(it => (it === source ? {...it, scale} : it)),
    lines: [...block.lines, ...cleared].map(line =>
      rises && line.source_note_id === noteId && purchaseOf(line).quantity
        ? {...line, checked: false}
        : line,
    ),
  };
}

/** Removes lines that have been bought. Their recipes remember them. */
export const clearLines = (block, ids) => ({
  ...removeLines(block, ids),
  sources: block.sources.map(source => ({
    ...source,
    cleared: unique([
      ...(source.cleared ?? []),
      ...linesFrom(block, source.note_id)
        .filter(line => ids.includes(line.id))
        .map(line => line.text),
    ]),
  })),
});

export const servingsOf = ({values}) =>
  values.find(
    it =>
      it.type === 'number' &&
      it.data > 0 &&
      /^(serv(ings?|es)|portions)$/i.test(it.name),
  )?.data ?? null;

/** Links `{note_id, title, texts, servings}`, or brings an existing link up to date. */
export function linkSource(block, source) {
  const stale = linesFrom(block, source.note_id);
  const at = block.sources.findIndex(old => old.note_id === source.note_id);
  const wasDeleted = text =>
    block.sources[at]?.texts.includes(text) &&
    !stale.some(line => line.text === text);
  const fresh = carryTicks(
    block,
    stale,
    source.texts
      .filter(text => !wasDeleted(text))
      .map(text => newLine(text, {source_note_id: source.note_id})),
  );
  // An ingredient that is still needed keeps its place in the list.
  const lines = [...block.lines];
  for (const line of fresh) {
    const twin = stale.findIndex(old => mergeKeyOf(old) === mergeKeyOf(line));
    if (twin < 0) {
      lines.push(line);
    } else {
      const [old] = stale.splice(twin, 1);
      lines[lines.indexOf(old)] = {...line, id: old.id, depth: old.depth};
    }
  }
  return {
    ...removeLines({...block, lines}, idsOf(stale)),
    merges: block.merges || at < 0,
    sources:
      at < 0
        ? [...block.sources, source]
        : spliced(block.sources, at, at + 1, [
            {
              ...block.sources[at],
              ...source,
              scale: scaleAfter(block.sources[at], source),
            },
          ]),
  };
}

/** Every note that these checklists link to or copy from. */
export const linkedNoteIds = checklists =>
  unique(
    checklists.flatMap(block => [
      ...block.sources.map(source => source.note_id),
      ...block.lines.map(line => line.linked_note_id).filter(Boolean),
    ]),
  );

/** Turns links to the given notes into plain lines, keeping their text. */
export function cutLinks(checklists, noteIds) {
  const idUnlessCut = id => (noteIds.includes(id) ? null : id);
  return checklists.map(block => ({
    ...block,
    sources: block.sources.filter(source => idUnlessCut(source.note_id)),
    lines: block.lines.map(line => ({
      ...line,
      linked_note_id: idUnlessCut(line.linked_note_id),
      source_note_id: idUnlessCut(line.source_note_id),
    })),
  }));
}

/** Gives links and sources the present labels of their notes, from a map. */
export function withLinkLabels(block, targets) {
  const renamed = (item, key, noteId) =>
    targets.has(noteId) ? {...item, [key]: targets.get(noteId).label} : item;
  const withServings = source => {
    const servings = source.servings ?? targets.get(source.note_id)?.servings;
    return servings ? {...source, servings} : source;
  };
  return {
    ...block,
    sources: block.sources.map(it =>
      withServings(renamed(it, 'title', it.note_id)),
    ),
    lines: block.lines.map(it => renamed(it, 'text', it.linked_note_id)),
  };
}
