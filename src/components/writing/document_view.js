import {Platform, Text, View} from 'react-native';
import layout from '../../theme/layout';
import {themed} from '../../theme/theme';
import {FONTS} from '../../theme/tokens';
import Txt from '../parts/txt';
import Picture from './picture';
import {
  HEADING_GAP,
  IMAGE_GAP,
  LIST_INDENT,
  MARKER_GAP,
  headingFace,
} from './writing_style';

function Run({node}) {
  const styles = useStyles();
  const has = type => node.marks?.some(mark => mark.type === type);
  const face = [has('bold') && 'bold', has('italic') && 'italic']
    .filter(Boolean)
    .join('_');
  return (
    <Text
      style={[
        face !== '' && {fontFamily: FONTS[face]},
        has('italic') && Platform.OS === 'ios' && styles.italic,
        has('link') && styles.link,
        has('strike') && layout.struck,
      ]}>
      {node.text ?? '\n'}
    </Text>
  );
}

function List({node}) {
  const styles = useStyles();
  return node.content.map((item, index) => (
    <View key={index} style={styles.item}>
      <Txt face="writing" style={styles.marker}>
        {node.type === 'orderedList' ? `${node.attrs.start + index}.` : '•'}
      </Txt>
      <View style={layout.fill}>
        <DocumentView blocks={item.content} />
      </View>
    </View>
  ));
}

function Block({node, isFirst}) {
  const styles = useStyles();
  if (node.type === 'image') {
    return <Picture fileName={node.attrs.src} style={styles.image} />;
  }
  if (node.type.endsWith('List')) {
    return <List node={node} />;
  }
  const heading = node.type === 'heading' && [
    headingFace(node.attrs.level),
    !isFirst && styles.heading,
  ];
  return (
    <Txt face="writing" style={heading}>
      {node.content?.map((run, index) => <Run key={index} node={run} />) ?? ' '}
    </Txt>
  );
}

/** Writing drawn natively, for reading. */
export default function DocumentView({blocks}) {
  return blocks.map((node, index) => (
    <Block key={index} node={node} isFirst={index === 0} />
  ));
}

const useStyles = themed(colors => ({
  link: {color: colors.accent, textDecorationLine: 'underline'},
  // iOS picks a face by its style, even when the font is named.
  italic: {fontStyle: 'italic'},
  heading: {marginTop: HEADING_GAP},
  image: {marginVertical: IMAGE_GAP},
  item: {flexDirection: 'row'},
  marker: {minWidth: LIST_INDENT, paddingEnd: MARKER_GAP, textAlign: 'right'},
}));
