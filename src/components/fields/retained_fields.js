import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import FindMark from '../notes/find_mark';
import {Group, SectionLabel} from '../parts/group';
import MoreMenu from '../parts/more_menu';
import FieldButton from './field_button';
import ValueLine from './value_line';

/** Values that match no field of the note's folder. */
export default observer(function RetainedFields({note}) {
  const values = note.retained_values;
  return (
    values.length > 0 && (
      <View role="group" aria-label="Retained fields" style={styles.section}>
        <SectionLabel title="Retained fields" style={styles.label} />
        <Group>
          {values.map(value => (
            <ValueLine key={value.id} value={value}>
              <FindMark note={note} inputs={[value.id]} />
              {note.fieldsFitting(value).length > 0 && (
                <MoreMenu
                  label={`Put ${value.name} into a field`}
                  icon="arrow_up"
                  size={18}
                  color="soft"
                  actions={note.fieldsFitting(value).map(field => ({
                    title: `Put into ${field.name}`,
                    run: () => note.placeRetained(value, field),
                  }))}
                />
              )}
              <FieldButton
                label={`Remove ${value.name}`}
                icon="close"
                removesItself
                onPress={() => note.removeRetained(value)}
              />
            </ValueLine>
          ))}
        </Group>
      </View>
    )
  );
});

const styles = StyleSheet.create({
  section: {marginBottom: 6},
  label: {marginTop: 8},
});
