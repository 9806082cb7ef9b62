import {observer} from 'mobx-react';
import {Fragment} from 'react';
import {View, useWindowDimensions} from 'react-native';
import {showDay} from '../../rules/dates';
import {liveValues} from '../../rules/placing';
import {dotted} from '../../rules/words';
import layout from '../../theme/layout';
import {themed, useTone} from '../../theme/theme';
import {CORNER} from '../../theme/tokens';
import {useStore} from '../app_context';
import FieldValue from '../fields/field_value';
import Icon from '../parts/icon';
import TickBox from '../parts/tick_box';
import Txt from '../parts/txt';
import NoteTarget from './note_target';
import SwipeToDelete from './swipe_to_delete';

const VALUES_SHOWN = 2;
const BESIDE_TAGS = 150;

/** Whole tags, going by their length, and then a count of the rest. */
function tagsThatFit(tags, room) {
  let used = 0;
  const shown = tags.filter(
    (tag, index) => (used += 30 + tag.length * 6.5) <= room || index === 0,
  );
  const rest = tags.length - shown.length;
  return [...shown.map(tag => `#${tag}`), ...(rest > 0 ? [`+${rest}`] : [])];
}

export function Marker({label, ...icon}) {
  return (
    <View accessible role="img" aria-label={label}>
      <Icon size={14} color="soft" {...icon} />
    </View>
  );
}

function Summary({row, fields}) {
  const values = liveValues(row.values, fields).slice(0, VALUES_SHOWN);
  if (values.length === 0) {
    return row.excerpt ? (
      <Txt face="small" color="soft" lines={2}>
        {row.excerpt}
      </Txt>
    ) : null;
  }
  return (
    <View style={layout.tightRow}>
      {values.map((value, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <Txt face="small" color="soft">
              ·
            </Txt>
          )}
          <FieldValue value={value} face="small" color="soft" standsAlone />
        </Fragment>
      ))}
    </View>
  );
}

function Footer({row, ink, isNarrowed}) {
  const styles = useStyles();
  const store = useStore();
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
      <Txt face="tiny" color="soft">
        {dotted(progress, showDay(row.updated_at, store.now()))}
      </Txt>
    </View>
  );
}

export default observer(function NoteCard({list, row, folder}) {
  const styles = useStyles();
  const {trash} = useStore();
  const {ink, card} = useTone(folder.color);
  return (
    <View style={styles.spacing}>
      <SwipeToDelete
        id={row.id}
        enabled={!list.is_selecting}
        onDelete={() =>
          trash.deleteNotes([row.id], row.label).then(list.refresh)
        }>
        <NoteTarget
          list={list}
          row={row}
          style={[styles.card, {backgroundColor: card}]}>
          {list.is_selecting && (
            <TickBox checked={list.selection.has(row.id)} />
          )}
          <View style={styles.content}>
            <View style={layout.row}>
              <Txt face="name" lines={2} style={layout.fill}>
                {row.label}
              </Txt>
              {row.pinned && (
                <Marker
                  label="Pinned"
                  name="pin"
                  size={16}
                  color={ink}
                  filled
                />
              )}
            </View>
            <Summary row={row} fields={folder.fields} />
            <Footer row={row} ink={ink} isNarrowed={list.is_selecting} />
          </View>
        </NoteTarget>
      </SwipeToDelete>
    </View>
  );
});

const useStyles = themed(colors => ({
  spacing: {paddingBottom: 10},
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: CORNER,
  },
  content: {flex: 1, gap: 3},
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
