import {observer} from 'mobx-react';
import {useState} from 'react';
import {View} from 'react-native';
import {groupingsOf, measuresOf} from '../../rules/summaries';
import {dotted, thousands} from '../../rules/words';
import layout from '../../theme/layout';
import {themed, useTone} from '../../theme/theme';
import {CORNER, TOUCH} from '../../theme/tokens';
import {TextButton} from '../parts/button';
import Icon from '../parts/icon';
import {ActionMenu} from '../parts/more_menu';
import Touchable from '../parts/touchable';
import Txt from '../parts/txt';

const FIRST_BARS = 6;
const FURTHER_BARS = 24;

function Chooser({label, title, options, chosen, onChoose, color, style}) {
  const actions = options.map(({id, name}) => ({
    title: name,
    checked: id === chosen.id,
    run: () => onChoose(id),
  }));
  return (
    <ActionMenu
      label={label}
      value={chosen.name}
      actions={actions}
      style={layout.shrink}>
      <View style={useStyles().chooser}>
        <View style={[layout.tightRow, style]}>
          <Txt
            face="small"
            weight="medium"
            color={color}
            lines={1}
            style={layout.shrink}>
            {title}
          </Txt>
          <Icon name="down" size={14} color={color} />
        </View>
      </View>
    </ActionMenu>
  );
}

function Bar({group, ink, showsCount, onPress}) {
  const styles = useStyles();
  const figures = group.figures.map(it => it.text);
  return (
    <Touchable onPress={onPress} style={styles.group}>
      <View style={[layout.row, styles.apart]}>
        <Txt lines={2} style={layout.shrink}>
          {group.name}
          {showsCount && (
            <Txt face="tiny" color="soft">{`  ${thousands(group.notes)}`}</Txt>
          )}
        </Txt>
        <Txt weight="semibold" style={styles.amounts}>
          {figures.join('\n')}
        </Txt>
      </View>
      <View
        style={[
          styles.bar,
          {width: `${100 * group.share}%`, backgroundColor: ink},
        ]}
      />
    </Touchable>
  );
}

/** A figure for the notes in view, and a bar for each group of them. */
export default observer(function Summary({list}) {
  const styles = useStyles();
  const {ink} = useTone(list.folder.color);
  const [barsShown, setBarsShown] = useState(FIRST_BARS);
  if (!list.summary) {
    return null;
  }
  const {measure, by, figures, groups} = list.summary;
  const {fields} = list.folder;
  return (
    <View role="group" aria-label="Summary" style={styles.card}>
      <View style={[layout.row, styles.apart]}>
        <Chooser
          label="Measure"
          title={measure.name}
          color="soft"
          options={measuresOf(fields)}
          chosen={measure}
          onChoose={id => list.setSummary({measure: id})}
        />
        {by && (
          <Chooser
            label="Group by"
            title={`By ${by.name}`}
            color={ink}
            style={styles.pill}
            options={groupingsOf(fields)}
            chosen={by}
            onChoose={id => list.setSummary({by: id})}
          />
        )}
      </View>
      <Txt face={figures.length > 2 ? 'name' : 'title'} style={styles.figure}>
        {dotted(...figures.map(it => it.text)) || 'None'}
      </Txt>
      {groups.slice(0, barsShown).map(group => (
        <Bar
          key={group.key}
          group={group}
          ink={ink}
          showsCount={!!measure.field}
          onPress={() => list.narrowTo(by, group.filter)}
        />
      ))}
      {groups.length > barsShown && (
        <TextButton
          title={`${thousands(groups.length - barsShown)} more`}
          face="small"
          onPress={() => setBarsShown(barsShown + FURTHER_BARS)}
        />
      )}
    </View>
  );
});

const useStyles = themed(colors => ({
  card: {
    paddingHorizontal: 14,
    paddingTop: 2,
    paddingBottom: 8,
    borderRadius: CORNER,
    backgroundColor: colors.well,
  },
  apart: {justifyContent: 'space-between'},
  chooser: {minHeight: TOUCH, justifyContent: 'center'},
  pill: {
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: TOUCH,
    backgroundColor: colors.background,
  },
  figure: {marginTop: -6, marginBottom: 2},
  group: {minHeight: 48, justifyContent: 'center', gap: 5, paddingVertical: 6},
  amounts: {textAlign: 'right'},
  bar: {height: 6, minWidth: 6, borderRadius: 3},
}));
