// Each edit takes a checklist and gives a new one, or the same if nothing moves.
import {isSame} from '../../utils/compare';
import {idsOf, spliced} from '../../utils/lists';
import {checkLimit} from '../limits';
import {Refusal} from '../refusal';
import {characterCount, isBlank, splitLines} from '../text';
import {
  MAX_DEPTH,
  amountRose,
  branchEnd,
  hasChildren,
  mergeKeyOf,
  newLine,
  purchaseOf,
  withText,
} from './lines';
import {layOut, rowWith} from './rows';

const LIST_MARKER = /^\s*(?:(?:[-*•◦]|\d\d?[.)])\s+)?(?:\[([ xX])\]\s+)?/;

const indexOf = (block, id) => block.lines.findIndex(line => line.id === id);

const changeLines = (block, ids, changes) => ({
  ...block,
  lines: block.lines.map(line =>
    ids.includes(line.id) ? {...line, ...changes} : line,
  ),
});

const replaceLines = (block, start, end, lines) => ({
  ...block,
  lines: spliced(block.lines, start, end, lines),
});

const deepened = (lines, levels) =>
  lines.map(line => ({...line, depth: line.depth + levels}));

function withSoundNesting(block) {
  let deepest = 0;
  const lines = block.lines.map(line => {
    const depth = Math.min(line.depth, deepest);
    deepest = depth + 1;
    return depth === line.depth ? line : {...line, depth};
  });
  return {...block, lines};
}

export const appendLines = (block, lines) => ({
  ...block,
  lines: [...block.lines, ...lines],
});

/** It goes by the line as it was when typing began, not by each keystroke since. */
function retyped(block, line, text, origin = line) {
  const next = withText(line, text);
  if (!block.merges || !origin.checked) {
    return next;
  }
  const [was, is] = [origin, next].map(purchaseOf);
  const needsMore =
    is.quantity !== null &&
    (mergeKeyOf(next) === mergeKeyOf(origin)
      ? amountRose([origin], [next])
      : is.quantity !== was.quantity || is.unit !== was.unit);
  return {...next, checked: !needsMore};
}

/** The items in a pasted list, each with its `depth`, and no bullets or blank lines. */
export function pastedItems(texts) {
  let indents = [];
  return texts
    .filter(text => !isBlank(text))
    .map(text => {
      const indent = text.match(/^\s*/)[0].replaceAll('\t', '    ').length;
      indents = [...indents.filter(it => it < indent - 1), indent];
      return {
        text: text.replace(LIST_MARKER, '').trimEnd(),
        depth: Math.min(indents.length - 1, MAX_DEPTH),
        ...(/x/i.test(text.match(LIST_MARKER)[1] ?? '') && {checked: true}),
      };
    });
}

/**
 * Sets a line's text. Each line break in it starts a new line, whether it came
 * from Return or a paste. Gives the checklist and the id of the line to type in.
 */
export function typeInLine(block, id, typed, origin) {
  const index = indexOf(block, id);
  const line = block.lines[index];
  const texts = splitLines(typed);
  const pasted = pastedItems(texts);
  checkLimit('checklist_lines', pasted.length);
  texts.forEach(text => checkLimit('short_text', characterCount(text)));
  if (line.text !== '' && typed === `\n${line.text}`) {
    const above = newLine('', {depth: line.depth});
    return [replaceLines(block, index, index, [above]), above.id];
  }
  const below = block.lines[index + 1];
  if (typed === `${line.text}\n` && below?.text === '' && !line.folded) {
    return [block, below.id];
  }
  const [first, ...rest] =
    pasted.length > 1 ? pasted : texts.map(text => ({text}));
  const opensOntoChildren = hasChildren(block.lines, index) && !line.folded;
  const at = opensOntoChildren ? index + 1 : branchEnd(block.lines, index);
  const depth = line.depth + (opensOntoChildren ? 1 : 0);
  const added = rest.map(item =>
    newLine(item.text, {
      ...item,
      depth: Math.min(
        Math.max(depth, line.depth + (item.depth ?? 0)),
        MAX_DEPTH,
      ),
    }),
  );
  const edited = replaceLines(block, index, index + 1, [
    {...retyped(block, line, first.text, origin), ...first, depth: line.depth},
  ]);
  return added.length > 0
    ? [withSoundNesting(replaceLines(edited, at, at, added)), added.at(-1).id]
    : [edited, id];
}

/** Ticks or unticks lines, and everything nested under them. */
export function tickLines(block, ids, checked) {
  const covered = ids.flatMap(id => {
    const index = indexOf(block, id);
    return idsOf(block.lines.slice(index, branchEnd(block.lines, index)));
  });
  // A group's own tick shows again if its children go.
  const above = checked
    ? []
    : block.lines.filter(
        (line, at) =>
          line.checked &&
          block.lines
            .slice(at, branchEnd(block.lines, at))
            .some(it => ids.includes(it.id)),
      );
  return changeLines(block, [...covered, ...idsOf(above)], {checked});
}

export const untickAll = block =>
  changeLines(block, idsOf(block.lines.filter(line => line.checked)), {
    checked: false,
  });

export const foldLine = (block, id, folded) =>
  changeLines(block, [id], {folded});

/** Removes lines. What was nested under them stays, one level up. */
export function removeLines(block, ids) {
  return ids.reduce((current, id) => {
    const index = indexOf(current, id);
    const end = branchEnd(current.lines, index);
    const children = current.lines.slice(index + 1, end);
    return replaceLines(current, index, end, deepened(children, -1));
  }, block);
}

/** Undoes the removal of lines from `before`, keeping edits made since. */
export function withLinesBack(block, before, ids) {
  const depthBefore = new Map(before.lines.map(line => [line.id, line.depth]));
  const lifted = new Map(
    removeLines(before, ids).lines.map(line => [line.id, line.depth]),
  );
  const lines = block.lines.map(line =>
    line.depth === lifted.get(line.id)
      ? {...line, depth: depthBefore.get(line.id)}
      : line,
  );
  // A recipe's line stays out if the recipe has been updated or removed since.
  const copiedFor = ({sources}, line) =>
    sources.find(it => it.note_id === line.source_note_id)?.texts;
  const isWanted = line =>
    ids.includes(line.id) &&
    isSame(copiedFor(block, line), copiedFor(before, line));
  let at = 0;
  for (const line of before.lines) {
    const present = lines.findIndex(other => other.id === line.id);
    if (present >= 0) {
      at = present + 1;
    } else if (isWanted(line)) {
      lines.splice(at++, 0, line);
    }
  }
  return withSoundNesting({...block, lines});
}

/** Adds a line's text to the end of another, and removes it. */
export function joinLines(block, aboveId, id) {
  const [above, line] = [aboveId, id].map(
    it => block.lines[indexOf(block, it)],
  );
  return removeLines(
    changeLines(
      block,
      [aboveId],
      retyped(block, above, above.text + line.text),
    ),
    [id],
  );
}

/**
 * Lifts a row out of a checklist, with its merged parts and children. `place`
 * gets the row and its siblings, and says where the lines go back in.
 */
function relocate(block, id, typingId, place) {
  const {rows} = layOut(block, typingId);
  const row = rowWith(rows, id);
  const siblings = rows.filter(other => other.parent === row.parent);
  const target = place(row, offset => siblings[siblings.indexOf(row) + offset]);
  if (!target?.beside) {
    return block;
  }
  // Merged parts come together first, so that the rows keep their order.
  const gathered = rows.flatMap(other => other.parts);
  const start = gathered.indexOf(row.line);
  const end = branchEnd(gathered, start + row.parts.length - 1);
  const rest = spliced(gathered, start, end);
  const at = target.after
    ? branchEnd(rest, rest.indexOf(target.beside.parts.at(-1)))
    : rest.indexOf(target.beside.line);
  const lifted = deepened(gathered.slice(start, end), target.levels ?? 0);
  if (lifted.some(line => line.depth > MAX_DEPTH)) {
    throw new Refusal('Checklists nest three levels deep at most.');
  }
  const moved = {...block, lines: spliced(rest, at, at, lifted)};
  return target.levels > 0 ? foldLine(moved, target.beside.id, false) : moved;
}

const SHIFTS = {
  up: (row, sibling) => ({beside: sibling(-1)}),
  down: (row, sibling) => ({beside: sibling(1), after: true}),
  out: row => row.parent.line && {beside: row.parent, after: true, levels: -1},
  in(row, sibling) {
    const above = sibling(-1);
    if (row.line.depth === MAX_DEPTH) {
      return {beside: row.parent, levels: 1};
    }
    if (above && (above.parts.length > 1 || above.line.source_note_id)) {
      throw new Refusal(
        'Items cannot nest under a merged or linked ingredient.',
      );
    }
    return {beside: above, after: true, levels: 1};
  },
};

/** Moves a row `up` or `down` among its siblings, or a level `in` or `out`. */
export const shiftRow = (block, id, direction, typingId = null) =>
  relocate(block, id, typingId, SHIFTS[direction]);
