import {reaction} from 'mobx';
import {observer} from 'mobx-react';
import {useCallback, useContext, useEffect, useRef, useState} from 'react';
import {View, useWindowDimensions} from 'react-native';
import {
  linesBeyondTotal,
  sourceLabel,
  wordsOf,
} from '../../rules/checklists/rows';
import {idsOf} from '../../utils/lists';
import {ScrollAreaContext} from '../parts/scroll_area';
import ChecklistRow, {ROW_HEIGHT} from './checklist_row';

const DRAWN_WHOLE = 40;
const STEP = 4 * ROW_HEIGHT;

/**
 * A checklist's rows. The note is one scroll view, so a long list draws only the
 * rows near the screen, with blank space of the right height for the rest.
 */
export default observer(function NearbyRows({note, rows, sources}) {
  const area = useContext(ScrollAreaContext);
  const {height: screen} = useWindowDimensions();
  const frame = useRef(null);
  const [heights] = useState(() => new Map());
  const [scrolled, setScrolled] = useState(0);
  const isLong = rows.length > DRAWN_WHOLE;

  const trackScroll = useCallback(
    () =>
      isLong &&
      area.locate(frame, top =>
        setScrolled(Math.round((area.offset.get() - top) / STEP) * STEP),
      ),
    [area, isLong],
  );
  useEffect(
    () => reaction(() => area.offset.get(), trackScroll),
    [area, trackScroll],
  );

  const isEditing = rows.some(row => row.id === note.typing_line_id);
  const drawn = [];
  let top = 0;
  let gap = 0;
  for (const row of rows) {
    const height = heights.get(row.id) ?? ROW_HEIGHT;
    const isTyping = row.id === note.typing_line_id;
    const isNear =
      top + height > scrolled - screen / 2 && top < scrolled + screen * 1.5;
    top += height;
    if (
      isLong &&
      !isNear &&
      !isTyping &&
      note.markOf(...idsOf(row.parts)) !== 'current'
    ) {
      gap += height;
      continue;
    }
    const [name, amount] = wordsOf(row);
    drawn.push(
      <ChecklistRow
        key={row.id}
        note={note}
        line={row.line}
        name={name}
        amount={amount}
        label={[...linesBeyondTotal(row), sourceLabel(row, sources)]
          .filter(Boolean)
          .join('\n')}
        ticksAnywhere={row.merges}
        checked={row.checked}
        progress={row.is_group ? `${row.ticked}/${row.total}` : null}
        isTyped={row.is_typed && (isEditing || row.is_group || !row.merges)}
        typingAt={isTyping ? rows.indexOf(row) : null}
        gapAbove={gap}
        partIds={idsOf(row.parts).join(' ')}
        heights={heights}
      />,
    );
    gap = 0;
  }
  return (
    <View
      ref={frame}
      collapsable={false}
      onLayout={trackScroll}
      style={{paddingBottom: gap}}>
      {drawn}
    </View>
  );
});
