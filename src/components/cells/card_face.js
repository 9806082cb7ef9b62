import {observer} from 'mobx-react';
import {View, useWindowDimensions} from 'react-native';
import {midSentence, showDay} from '../../rules/dates';
import {typeOf} from '../../rules/field_types';
import {shortened} from '../../rules/words';
import layout from '../../theme/layout';
import {themed, useTone} from '../../theme/theme';
import {CORNER, TOUCH} from '../../theme/tokens';
import Icon from '../parts/icon';
import TickBox from '../parts/tick_box';
import Txt from '../parts/txt';
import {Thumbnail} from '../writing/picture';
import ValueSummary from './value_summary';

const BESIDE_TAGS = 100;

/** Whole tags, going by their length, and then a count of the rest. */
function tagsThatFit(tags, room) {
  let used = 0;
  const shown = tags.filter(
    (tag, index) => (used += 30 + tag.length * 6.5) <= room || index === 0,
  );
  const rest = tags.length - shown.length;
  return [...shown.map(tag => `#${tag}`), ...(rest > 0 ? [`+${rest}`] : [])];
}

/** Beside a date field, the note's own date says what it is. */
function dayOf(row, folder, now) {
  const isByCreation = folder.sort_by === 'created';
  const day = showDay(isByCreation ? row.created_at : row.updated_at, now);
  return isByCreation ||
    folder.fields.some(it => typeOf(it).filter === 'period')
    ? `${isByCreation ? 'Created' : 'Edited'} ${midSentence(day)}`
    : day;
}

export function Marker({label, ...icon}) {
  return (
    <View accessible role="img" aria-label={label}>
      <Icon size={14} color="soft" {...icon} />
    </View>
  );
}

function Footer({row, ink, isNarrowed}) {
  const styles = useStyles();
  const {width, fontScale} = useWindowDimensions();
  const beside =
    BESIDE_TAGS + (row.item_count > 0 ? 50 : 0) + (isNarrowed ? 34 : 0);
  const tags = tagsThatFit(row.tags, width / fontScale - beside);
  const progress =
    row.item_count > 0 && `${row.ticked_count}/${row.item_count}`;
  return (
    <View style={[layout.tightRow, styles.footer]}>
      <View style={styles.tags}>
        {tags.map((tag, index) => (
          <Txt key={index} face="tiny" color={ink} lines={1} style={styles.tag}>
            {tag}
          </Txt>
        ))}
      </View>
      {row.has_reminder && <Marker label="Has a reminder" name="bell" />}
      {progress && <Marker label="Checklist" name="checklist" />}
      {progress && (
        <Txt face="tiny" color="soft">
          {progress}
        </Txt>
      )}
    </View>
  );
}

/** In the default folder, a card has a button that files it. */
export const canFile = list =>
  !!list.folder_id &&
  !list.is_selecting &&
  list.folder_id === list.root.folders.default?.id;

/** What a note's card looks like. `Frame` is the view that holds it. */
export default observer(function CardFace({
  list,
  row,
  folder,
  Frame = View,
  style,
  frameProps,
}) {
  const styles = useStyles();
  const {ink, card} = useTone(folder.color);
  return (
    <Frame
      {...frameProps}
      style={[
        styles.card,
        canFile(list) && styles.beforeButton,
        {backgroundColor: card},
        style,
      ]}>
      {list.is_selecting && <TickBox checked={list.selection.has(row.id)} />}
      {!!row.photo && <Thumbnail key={row.photo} fileName={row.photo} />}
      <View style={styles.content}>
        <View style={layout.row}>
          <Txt face="name" lines={2} style={layout.fill}>
            {row.label}
          </Txt>
          {row.pinned && (
            <Marker label="Pinned" name="pin" size={16} color={ink} filled />
          )}
          <Txt face="tiny" color="soft">
            {list.folder_id
              ? dayOf(row, folder, list.now())
              : shortened(folder.name, 16)}
          </Txt>
        </View>
        <ValueSummary row={row} folder={folder} otherwise={row.excerpt} />
        {(row.tags.length > 0 || row.has_reminder || row.item_count > 0) && (
          <Footer row={row} ink={ink} isNarrowed={list.is_selecting} />
        )}
      </View>
    </Frame>
  );
});

const useStyles = themed(colors => ({
  card: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: CORNER,
  },
  beforeButton: {paddingEnd: TOUCH},
  content: {flex: 1, gap: 2},
  footer: {marginTop: 3},
  tags: {flex: 1, flexDirection: 'row', gap: 6, marginEnd: 4},
  tag: {
    flexShrink: 1,
    minWidth: 32,
    overflow: 'hidden',
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 8,
    backgroundColor: colors.background,
  },
}));
