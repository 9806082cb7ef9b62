import {observer} from 'mobx-react';
import {useEffect, useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {useStore} from '../../components/app_context';
import GroupPreview from '../../components/import/group_preview';
import Button from '../../components/parts/button';
import {
  Group,
  GroupItem,
  Introduction,
  Row,
  SectionLabel,
  SwitchRow,
} from '../../components/parts/group';
import Txt from '../../components/parts/txt';
import Screen from '../../components/shell/screen';
import {counted, quotedList} from '../../rules/words';
import layout from '../../theme/layout';
import {MARGIN} from '../../theme/tokens';
import {unique} from '../../utils/lists';

const Preview = observer(() => {
  const {imports} = useStore();
  const {groups, known_count, staged} = imports;
  const leftOut = staged?.left_out.map(it => it.name) ?? [];
  return (
    <FlatList
      data={groups}
      contentContainerStyle={layout.content}
      ListHeaderComponent={
        known_count > 0 && (
          <Group style={styles.known}>
            <SwitchRow
              title="Skip what is already here"
              detail={`You have imported ${counted(known_count, 'note')} from this before.`}
              isOn={imports.skips_known}
              onChange={imports.setSkipsKnown}
            />
          </Group>
        )
      }
      renderItem={({item}) => (
        <GroupPreview group={item} isAlone={groups.length === 1} />
      )}
      ListFooterComponent={
        leftOut.length > 0 && (
          <Introduction text={`Left out or missing: ${quotedList(leftOut)}.`} />
        )
      }
    />
  );
});

const Result = ({result: {message, left_out}}) => (
  <FlatList
    tabIndex={0}
    data={left_out}
    contentContainerStyle={layout.content}
    ListHeaderComponent={
      <>
        <Txt role="heading" face="title" style={styles.known}>
          {message}
        </Txt>
        <SectionLabel title="Left out or missing" />
      </>
    }
    renderItem={({item, index}) => (
      <GroupItem index={index} count={left_out.length}>
        <Row title={item.name} detail={item.why} />
      </GroupItem>
    )}
  />
);

export default observer(function ImportScreen({navigation}) {
  const {imports} = useStore();
  const [isStarted, setStarted] = useState(false);
  const result = imports.result?.left_out.length > 0 && imports.result;
  useEffect(
    () => () => {
      imports.close();
    },
    [imports],
  );

  function showNotes() {
    const [id, ...others] = unique(imports.result.folder_ids);
    navigation.popToTop();
    if (others.length === 0) {
      navigation.navigate('Folder', {id});
    }
  }

  async function run() {
    setStarted(true);
    if (!(await imports.run())) {
      navigation.goBack();
    } else if (imports.result.left_out.length === 0) {
      showNotes();
    }
  }

  const footer = (
    <View style={[layout.row, styles.footer]}>
      {result ? (
        <>
          <Button
            title="Undo"
            kind="plain"
            style={layout.fill}
            onPress={async () =>
              (await imports.undoResult()) && navigation.goBack()
            }
          />
          <Button title="Done" style={layout.fill} onPress={showNotes} />
        </>
      ) : (
        <Button
          title={`Import ${counted(imports.count, 'note')}`}
          style={layout.fill}
          disabled={isStarted || imports.count === 0}
          onPress={run}
        />
      )}
    </View>
  );
  return (
    <Screen ruled footer={footer}>
      {result ? <Result result={result} /> : <Preview />}
    </Screen>
  );
});

const styles = StyleSheet.create({
  known: {marginTop: MARGIN},
  footer: {paddingHorizontal: MARGIN, paddingVertical: 12},
});
