import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {capitalised} from '../../rules/words';
import layout from '../../theme/layout';
import {useTone} from '../../theme/theme';
import ValueLine from '../fields/value_line';
import Chip from '../parts/chip';
import {Group, Row, SectionLabel} from '../parts/group';
import Txt from '../parts/txt';

const OUTCOME_COLORS = {mapped: 'teal', kept: 'blue', retained: 'amber'};

function Outcome({outcome}) {
  const {ink, tint} = useTone(OUTCOME_COLORS[outcome]);
  return (
    <View
      style={[styles.badge, {backgroundColor: tint, borderColor: `${ink}33`}]}>
      <Txt face="tiny" color={ink}>
        {capitalised(outcome)}
      </Txt>
    </View>
  );
}

/** One note of a move, and what becomes of each of its values. */
export default observer(function MovePreviewCell({row, preview}) {
  return (
    <View role="group" aria-label={row.label}>
      <SectionLabel title={row.label} style={styles.label} />
      <Group>
        {row.values.map(value => (
          <ValueLine key={value.id} value={value}>
            <Outcome outcome={value.outcome} />
          </ValueLine>
        ))}
        {row.values.length === 0 && (
          <Row title="No field values" color="soft" />
        )}
      </Group>
      <View style={layout.wrap}>
        {row.offers.map(offer => (
          <Chip
            key={offer.key}
            role="checkbox"
            label={`Use ${offer.title}`}
            icon="plus"
            title={offer.title}
            selected={!!preview.accepted[row.id]?.includes(offer)}
            onPress={() => preview.toggleOffer(row.id, offer)}
          />
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  label: {marginTop: 12},
  badge: {
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: 8,
  },
});
