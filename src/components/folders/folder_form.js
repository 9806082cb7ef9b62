import {observer} from 'mobx-react';
import {Pressable, StyleSheet, View} from 'react-native';
import {typeOf} from '../../rules/field_types';
import {nameProblem} from '../../rules/names';
import {dotted} from '../../rules/words';
import layout from '../../theme/layout';
import {MARGIN} from '../../theme/tokens';
import {without} from '../../utils/lists';
import Button from '../parts/button';
import {Group, GroupItem, Row, SectionLabel, SwitchRow} from '../parts/group';
import Icon from '../parts/icon';
import {BoxedInput} from '../parts/input';
import ReorderableList from '../parts/reorderable_list';
import Tile from '../parts/tile';
import Txt from '../parts/txt';
import {openSheet} from '../sheets/queue';
import LookPicker from './look_picker';
import TemplatePicker from './template_picker';

async function editField(draft, field) {
  const answer = await openSheet('field', {
    field,
    saved: draft.savedField(field?.id),
    others: without(draft.fields, field?.id),
    defaultCurrency: draft.default_currency,
    onLeft: draft.putField,
  });
  if (answer === 'remove') {
    draft.removeField(field.id);
  } else if (answer) {
    draft.putField(answer);
  }
}

async function saveAsTemplate(draft) {
  const name = await openSheet('prompt', {
    title: 'Save as template',
    label: 'Template name',
    initial: draft.name,
    action: 'Save template',
    check: text => nameProblem(text, draft.templates, 'template'),
  });
  if (name) {
    draft.saveAsTemplate(name);
  }
}

const Details = observer(({draft}) => (
  <>
    {!draft.folder_id && <TemplatePicker draft={draft} />}
    <View style={styles.naming}>
      <Tile icon={draft.icon} color={draft.color} size={52} />
      <BoxedInput
        label="Folder name"
        face="name"
        value={draft.name}
        onChangeText={draft.setName}
        autoFocus={draft.original.name === '' && !draft.template}
        problem={(draft.was_refused || draft.name !== '') && draft.name_problem}
        frameStyle={layout.fill}
        style={styles.name}
      />
    </View>
    <LookPicker draft={draft} />
    {!!draft.folder_id && <TemplatePicker draft={draft} />}
    <SectionLabel title="Fields" />
  </>
));

function FieldLine({field, drag, ...props}) {
  const {icon, label, has_currency} = typeOf(field);
  return (
    <View style={styles.fieldLine}>
      <Pressable
        testID={`Drag ${field.name}`}
        accessible={false}
        tabIndex={-1}
        onPressIn={drag}
        style={styles.grip}>
        <Icon name="grip" size={18} color="soft" />
      </Pressable>
      <Row
        title={field.name}
        onLongPress={drag}
        style={layout.fill}
        trailing={
          <View style={layout.tightRow}>
            <Icon name={icon} size={15} color="soft" />
            <Txt face="small" color="soft">
              {dotted(
                label,
                field.options.length,
                has_currency && field.currency,
              )}
            </Txt>
            <Icon name="forward" size={18} color="soft" />
          </View>
        }
        {...props}
      />
    </View>
  );
}

const IngredientsSwitch = observer(
  ({draft}) =>
    [draft, draft.original, draft.template].some(
      it => it?.starts_with_ingredients,
    ) && (
      <Group style={styles.ingredients}>
        <SwitchRow
          title="Start notes with an Ingredients list"
          isOn={draft.starts_with_ingredients}
          onChange={draft.setStartsWithIngredients}
        />
      </Group>
    ),
);

function Ending({draft, count}) {
  return (
    <>
      <GroupItem index={count} count={count + 1}>
        <Row
          icon="plus"
          title="Add field"
          weight="semibold"
          color="accent"
          trailing={false}
          onPress={() => editField(draft)}
        />
      </GroupItem>
      <Txt face="small" color="soft" style={styles.hint}>
        The first two fields show on each note’s card.
      </Txt>
      <IngredientsSwitch draft={draft} />
      {count > 0 && (
        <Button
          title="Save as template"
          kind="plain"
          onPress={() => saveAsTemplate(draft)}
        />
      )}
    </>
  );
}

export default observer(function FolderForm({draft}) {
  const count = draft.fields.length;
  return (
    <ReorderableList
      items={[...draft.fields]}
      onMove={draft.moveField}
      contentContainerStyle={layout.content}
      ListHeaderComponent={<Details draft={draft} />}
      ListFooterComponent={<Ending draft={draft} count={count} />}
      renderRow={({item, index, drag, isActive, moveActions}) => (
        <GroupItem
          index={index}
          count={count + 1}
          style={isActive && styles.lifted}>
          <FieldLine
            field={item}
            drag={drag}
            onPress={() => editField(draft, item)}
            {...moveActions}
          />
        </GroupItem>
      )}
    />
  );
});

const styles = StyleSheet.create({
  naming: {flexDirection: 'row', gap: 12, marginTop: MARGIN},
  name: {minHeight: 52},
  fieldLine: {flexDirection: 'row'},
  grip: {
    width: 44,
    marginStart: -14,
    alignItems: 'center',
    justifyContent: 'center',
  },
  lifted: {boxShadow: '0 4px 16px rgba(0, 0, 0, 0.2)'},
  ingredients: {marginBottom: 20},
  hint: {marginTop: 8, marginBottom: 20},
});
