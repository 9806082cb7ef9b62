import {observer} from 'mobx-react';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {typeOf} from '../../rules/field_types';
import {counted} from '../../rules/words';
import layout from '../../theme/layout';
import {FILTER_INPUTS} from '../fields/filter_inputs';
import Button from '../parts/button';
import {SectionLabel} from '../parts/group';
import Sheet, {useCloseSheet} from './sheet';

const FieldFilter = memo(({list, field, filter = {}}) => {
  const FilterInput = FILTER_INPUTS[typeOf(field).filter];
  return (
    <View>
      <SectionLabel title={field.name} style={styles.label} />
      <FilterInput
        field={field}
        filter={filter}
        onChange={changes =>
          list.setFilter(field, {...filter, is_empty: undefined, ...changes})
        }
      />
    </View>
  );
});

const ShowButton = observer(({list}) => {
  const close = useCloseSheet();
  const count =
    list.conditions.length > 0 ? list.match_count : list.folder.note_count;
  return (
    <Button
      title={`Show ${count === null ? 'notes' : counted(count, 'note')}`}
      style={layout.fill}
      onPress={() => close()}
    />
  );
});

export default observer(function FilterSheet({list}) {
  const {filters, folder} = list;
  const footer = (
    <View style={layout.row}>
      <Button
        title="Clear all"
        kind="plain"
        style={layout.fill}
        onPress={() => list.setFilters({})}
      />
      <ShowButton list={list} />
    </View>
  );
  return (
    <Sheet title="Filter" footer={footer}>
      {folder.fields.map(field => (
        <FieldFilter
          key={field.id}
          list={list}
          field={field}
          filter={filters[field.id]}
        />
      ))}
    </Sheet>
  );
});

const styles = StyleSheet.create({label: {marginTop: 12}});
