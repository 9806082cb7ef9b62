import {observer} from 'mobx-react';
import {useState} from 'react';
import {View} from 'react-native';
import layout from '../../theme/layout';
import Button, {IconButton} from '../parts/button';
import Chip from '../parts/chip';
import {Group, Row} from '../parts/group';
import Txt from '../parts/txt';
import Sheet, {useCloseSheet} from './sheet';

const MULTIPLIERS = [0.5, 1, 1.5, 2, 3, 4];

/** How much of a linked recipe to buy for. Answers 'open' to go to the recipe. */
export default observer(function RecipeSheet({note, blockId, noteId}) {
  const close = useCloseSheet();
  const {
    title,
    servings,
    scale: saved = 1,
  } = note.checklist(blockId)?.sources.find(it => it.note_id === noteId) ?? {};
  const [scale, setScale] = useState(saved);
  const people = Math.round(servings * scale);
  const footer = (
    <View style={layout.row}>
      <Button
        title="Open recipe"
        kind="plain"
        style={layout.fill}
        onPress={() => close('open')}
      />
      <Button title="Done" style={layout.fill} onPress={() => close()} />
    </View>
  );
  const stepper = (
    <>
      <IconButton
        label="Fewer people"
        icon="minus"
        disabled={people <= 1}
        onPress={() => setScale((people - 1) / servings)}
      />
      <Txt role="status" face="name">
        {people}
      </Txt>
      <IconButton
        label="More people"
        icon="plus"
        onPress={() => setScale((people + 1) / servings)}
      />
    </>
  );
  return (
    <Sheet
      title={title}
      subtitle="Only this list changes, never the recipe."
      footer={footer}
      // Only the final number counts, so a step too far unticks nothing.
      onBeforeClose={() =>
        scale !== saved && note.scaleRecipe(blockId, noteId, scale)
      }>
      {servings ? (
        <Group>
          <Row
            title="Cook for"
            detail={`The recipe serves ${servings}`}
            trailing={stepper}
          />
        </Group>
      ) : (
        <View role="radiogroup" aria-label="Multiplier" style={layout.wrap}>
          {MULTIPLIERS.map(it => (
            <Chip
              key={it}
              role="radio"
              title={`×${it}`}
              selected={it === scale}
              onPress={() => setScale(it)}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
});
