import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {typeOf} from '../../rules/field_types';
import {counted} from '../../rules/words';
import layout from '../../theme/layout';
import {FILTER_INPUTS} from '../fields/filter_inputs';
import Button from '../parts/button';
import {SectionLabel} from '../parts/group';
import Sheet, {useCloseSheet} from './sheet';

export default observer(function FilterSheet({list}) {
  const close = useCloseSheet();
  const {filters, folder, conditions} = list;
  const count = conditions.length > 0 ? list.match_count : folder.note_count;
  const footer = (
    <View style={layout.row}>
      <Button
        title="Clear all"
        kind="plain"
        style={layout.fill}
        onPress={() => list.setFilters({})}
      />
      <Button
        title={`Show ${count === null ? 'notes' : counted(count, 'note')}`}
        style={layout.fill}
        onPress={() => close()}
      />
    </View>
  );
  return (
    <Sheet title="Filter" footer={footer}>
      {folder.fields.map(field => {
        const FilterInput = FILTER_INPUTS[typeOf(field).filter];
        const filter = filters[field.id] ?? {};
        return (
          <View key={field.id}>
            <SectionLabel title={field.name} style={styles.label} />
            <FilterInput
              field={field}
              filter={filter}
              onChange={changes =>
                list.setFilter(field, {
                  ...filter,
                  is_empty: undefined,
                  ...changes,
                })
              }
            />
          </View>
        );
      })}
    </Sheet>
  );
});

const styles = StyleSheet.create({label: {marginTop: 12}});
