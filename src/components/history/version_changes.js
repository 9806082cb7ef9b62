import {Fragment} from 'react';
import {Text, View} from 'react-native';
import {SAME, summariseChanges, wordChanges} from '../../rules/differences';
import layout from '../../theme/layout';
import {themed} from '../../theme/theme';
import FieldValue from '../fields/field_value';
import {Controls, NamedLine} from '../fields/named_line';
import {Group} from '../parts/group';
import Icon from '../parts/icon';
import TickBox from '../parts/tick_box';
import Txt from '../parts/txt';

const WITHIN_LINE = {maxWidth: '100%'};

function Change({value, added, removed}) {
  const styles = useStyles();
  return added || removed ? (
    <Text
      accessibilityHint={added ? 'Would be added' : 'Would be removed'}
      style={added ? styles.added : [styles.removed, layout.struck]}>
      {value}
    </Text>
  ) : (
    value
  );
}

const TextChanges = ({face, texts}) => (
  <Txt face={face}>
    {wordChanges(...texts).map((part, index, parts) => (
      <Fragment key={index}>
        {part.added && parts[index - 1]?.removed && ' '}
        <Change {...part} />
      </Fragment>
    ))}
  </Txt>
);

const ValueOrNone = ({value}) =>
  value ? (
    <FieldValue value={value} face="small" lines={4} style={WITHIN_LINE} />
  ) : (
    <Txt face="small" color="soft">
      None
    </Txt>
  );

export default function VersionChanges({changes}) {
  const {title, writing, values, tags, items, files} = changes;
  if (summariseChanges(changes) === SAME) {
    return <Txt color="soft">This version is the same as the note is now.</Txt>;
  }
  return (
    <>
      {title && <TextChanges face="heading" texts={title} />}
      {values.length > 0 && (
        <Group>
          {values.map(({name, from, to}, index) => (
            <NamedLine key={index} name={name}>
              <Controls>
                <View style={[layout.wrap, layout.fill]}>
                  <ValueOrNone value={from} />
                  <Icon name="arrow_right" size={16} color="soft" />
                  <ValueOrNone value={to} />
                </View>
              </Controls>
            </NamedLine>
          ))}
        </Group>
      )}
      {writing &&
        (writing[0] === writing[1] ? (
          <Txt color="soft">
            The words are the same, and the formatting differs.
          </Txt>
        ) : (
          <TextChanges face="writing" texts={writing} />
        ))}
      {[...tags, ...items, ...files].map(
        ({text, checked, file_name, added}, index) => (
          <View key={index} style={layout.row}>
            {checked !== undefined && <TickBox checked={checked} />}
            {!!file_name && <Icon name="paperclip" size={18} color="soft" />}
            <Txt style={layout.shrink}>
              <Change value={text} added={added} removed={!added} />
            </Txt>
          </View>
        ),
      )}
    </>
  );
}

const useStyles = themed(colors => ({
  added: {backgroundColor: colors.added},
  removed: {backgroundColor: colors.removed},
}));
