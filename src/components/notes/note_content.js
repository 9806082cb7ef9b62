import {Fragment} from 'react';
import {View} from 'react-native';
import {layOut, textOf} from '../../rules/checklists/rows';
import layout from '../../theme/layout';
import {INDENT} from '../checklists/checklist_row';
import ValueLine from '../fields/value_line';
import {Group, Row} from '../parts/group';
import TickBox from '../parts/tick_box';
import Txt from '../parts/txt';
import DocumentView from '../writing/document_view';

/** A whole note, for reading only. */
export default function NoteContent({
  title,
  values,
  tags,
  body,
  checklists,
  attachments,
}) {
  return (
    <>
      {title !== '' && <Txt face="title">{title}</Txt>}
      {values.length > 0 && (
        <Group>
          {values.map(value => (
            <ValueLine key={value.id} value={value} />
          ))}
        </Group>
      )}
      {tags.length > 0 && (
        <Txt face="small" weight="medium" color="soft">
          {tags.map(tag => `#${tag}`).join('  ')}
        </Txt>
      )}
      <View>
        <DocumentView blocks={body.content} />
      </View>
      {checklists.map(block => (
        <Fragment key={block.id}>
          <Txt face="small" weight="semibold" color="soft">
            {block.title || 'Checklist'}
          </Txt>
          {layOut(block).rows.map(row => (
            <View
              key={row.id}
              style={[layout.row, {paddingStart: row.line.depth * INDENT}]}>
              <TickBox checked={row.checked} />
              <Txt style={layout.shrink}>{textOf(row)}</Txt>
            </View>
          ))}
        </Fragment>
      ))}
      {attachments
        .filter(it => !it.inline)
        .map(({id, name}) => (
          <Row key={id} icon="paperclip" title={name} />
        ))}
    </>
  );
}
