// Find's marks are drawn behind the text, so the document itself is untouched.
import {positionAt} from '../rules/writing/offsets';

/** Marks `{start, end, is_current}` ranges, and gives the current one's `{top, bottom}`. */
export default function drawMatches({state, view}, matches) {
  const layer =
    document.getElementById('matches') ??
    document.body.appendChild(document.createElement('div'));
  const origin = view.dom.getBoundingClientRect();
  let current = null;
  Object.assign(layer, {id: 'matches', textContent: ''});
  for (const {start, end, is_current} of matches) {
    const [from, to] = [start, end].map(offset =>
      view.domAtPos(positionAt(state.doc, offset)),
    );
    const range = document.createRange();
    range.setStart(from.node, from.offset);
    range.setEnd(to.node, to.offset);
    for (const {left, top, width, height} of range.getClientRects()) {
      const mark = layer.appendChild(document.createElement('mark'));
      mark.className = is_current ? 'current' : '';
      mark.style.cssText = `left:${left}px;top:${top - origin.top}px;width:${width}px;height:${height}px`;
      current ??= is_current
        ? {top: top - origin.top, bottom: top - origin.top + height}
        : null;
    }
  }
  return current;
}
