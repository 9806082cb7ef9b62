import {observer} from 'mobx-react';
import {useState} from 'react';
import {View} from 'react-native';
import {FIELD_TYPES} from '../../rules/field_types';
import {NOTE_ROLES, ownColumns} from '../../rules/import/columns';
import {questionsAbout} from '../../rules/import/questions';
import {nameProblem} from '../../rules/names';
import {counted, quotedList} from '../../rules/words';
import layout from '../../theme/layout';
import {themed, useTone} from '../../theme/theme';
import {CORNER, TOUCH} from '../../theme/tokens';
import {useStore} from '../app_context';
import {TextButton} from '../parts/button';
import Chip from '../parts/chip';
import {Group, Introduction, Row, SectionLabel} from '../parts/group';
import Icon from '../parts/icon';
import {ActionMenu} from '../parts/more_menu';
import Tile from '../parts/tile';
import Txt from '../parts/txt';
import {chooseFolder} from '../sheets/questions';
import {openSheet} from '../sheets/queue';

const NEW_FOLDER = {name: 'New folder', icon: 'new_folder', color: 'teal'};

function ColumnRow({column, ink, onChoose}) {
  const styles = useStyles();
  const roles = {...FIELD_TYPES, ...NOTE_ROLES};
  const {label, icon} = roles[column.role];
  const actions = Object.entries(roles).map(([role, it]) => ({
    title: it.label,
    checked: role === column.role,
    run: () => onChoose(role),
  }));
  const chooser = (
    <ActionMenu
      label={`${column.name} becomes`}
      value={label}
      actions={actions}>
      <View style={styles.target}>
        <View style={[layout.tightRow, styles.pill]}>
          <Icon name={icon} size={15} color={ink} />
          <Txt face="small" weight="medium" color={ink}>
            {label}
          </Txt>
          <Icon name="down" size={15} color={ink} />
        </View>
      </View>
    </ActionMenu>
  );
  return (
    <Row
      title={column.name}
      detail={column.samples}
      detailLines={1}
      trailing={chooser}
      style={styles.column}
    />
  );
}

/** Where some of an import's notes go, and what each of their columns becomes. */
export default observer(function GroupPreview({group, isAlone}) {
  const styles = useStyles();
  const {folders, imports} = useStore();
  const [isOpen, setOpen] = useState(isAlone);
  const folder = folders.get(group.folder_id);
  const {ink, card} = useTone(folder?.color ?? NEW_FOLDER.color);
  const columns = ownColumns(group.columns);
  const timed = columns
    .filter(it => it.role === 'date' && it.has_times)
    .map(it => it.name);

  async function changeFolder() {
    const chosen = await chooseFolder(
      'Import into',
      [NEW_FOLDER, ...folders.all],
      folder ?? NEW_FOLDER,
    );
    const name =
      chosen === NEW_FOLDER &&
      (await openSheet('prompt', {
        title: 'New folder',
        label: 'Folder name',
        initial: group.name,
        action: 'Continue',
        check: text => nameProblem(text, folders.all, 'folder'),
      }));
    if (name) {
      imports.setFolder(group.id, null, name);
    } else if (chosen?.id) {
      imports.setFolder(group.id, chosen);
    }
  }

  return (
    <View role="group" aria-label={group.name} style={styles.group}>
      <Row
        leading={
          <Tile
            icon={folder?.icon}
            color={folder?.color ?? NEW_FOLDER.color}
            size={48}
          />
        }
        title={folder?.name ?? group.name}
        weight="semibold"
        detail={`${folder ? 'Your folder' : 'New folder'}, ${isAlone ? `from ${group.source}` : counted(group.count, 'note')}`}
        trailing={<TextButton title="Change" onPress={changeFolder} />}
        style={styles.folder}
      />
      {columns.length > 0 &&
        (isOpen ? (
          <SectionLabel title="Columns" style={styles.label} />
        ) : (
          <Group>
            <Row
              title={counted(columns.length, 'column')}
              onPress={() => setOpen(true)}
            />
          </Group>
        ))}
      {isOpen && (
        <Group style={{backgroundColor: card}}>
          {columns.map(column => (
            <ColumnRow
              key={column.name}
              column={column}
              ink={ink}
              onChoose={role => imports.setRole(group.id, column.name, role)}
            />
          ))}
        </Group>
      )}
      {questionsAbout(columns).map(({key, question, answers, chosen}) => (
        <View
          key={key}
          role="radiogroup"
          aria-label={question}
          style={styles.question}>
          <Txt weight="semibold">{question}</Txt>
          <View style={layout.wrap}>
            {answers.map(([value, title]) => (
              <Chip
                key={value}
                role="radio"
                title={title}
                ground="background"
                selected={value === chosen}
                onPress={() => imports.answer(group.id, key, value)}
              />
            ))}
          </View>
        </View>
      ))}
      {isOpen && (group.empty_columns > 0 || timed.length > 0) && (
        <Introduction
          text={[
            group.empty_columns > 0 &&
              `${counted(group.empty_columns, 'empty column')} ${group.empty_columns > 1 ? 'are' : 'is'} left out.`,
            timed.length > 0 &&
              `Times of day in ${quotedList(timed)} go under Retained fields.`,
          ]
            .filter(Boolean)
            .join(' ')}
        />
      )}
    </View>
  );
});

const useStyles = themed(colors => ({
  group: {marginTop: 8},
  folder: {gap: 12, marginEnd: -12},
  label: {marginTop: 8},
  column: {paddingVertical: 5},
  target: {minHeight: TOUCH, justifyContent: 'center'},
  pill: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: TOUCH,
    backgroundColor: colors.background,
  },
  question: {
    marginTop: 12,
    paddingHorizontal: 14,
    paddingTop: 12,
    paddingBottom: 6,
    borderRadius: CORNER,
    backgroundColor: colors.well,
  },
}));
