// Converts between offsets in a document's plain text and ProseMirror positions.

/** Calls `visit(position, offset, length)` for each line until one returns a number. */
function findInLines(doc, visit) {
  let [offset, found] = [0, undefined];
  doc.descendants((node, position) => {
    if (found === undefined && (node.isTextblock || node.isAtom)) {
      found = visit(position + 1, offset, node.content.size);
      offset += node.content.size + 1;
    }
    return found === undefined && !node.isTextblock;
  });
  return found;
}

export const positionAt = (doc, wanted) =>
  findInLines(doc, (position, offset, length) =>
    wanted <= offset + length ? position + wanted - offset : undefined,
  ) ?? doc.content.size;

export const offsetAt = (doc, wanted) =>
  findInLines(doc, (position, offset, length) =>
    wanted <= position + length
      ? offset + Math.max(0, wanted - position)
      : undefined,
  ) ?? Number.MAX_SAFE_INTEGER;
