import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {isPicture} from '../../rules/file_names';
import {fileSize} from '../../rules/words';
import layout from '../../theme/layout';
import FieldButton from '../fields/field_button';
import {Group, Row, SectionLabel} from '../parts/group';
import Tile from '../parts/tile';
import Picture from '../writing/picture';

export default observer(function Attachments({note}) {
  const attachments = note.listed_attachments;
  return (
    attachments.length > 0 && (
      <>
        <SectionLabel title="Attachments" />
        <Group>
          {attachments.map(attachment => (
            <View key={attachment.id} style={layout.row}>
              <Row
                label={`Open ${attachment.name}, ${fileSize(attachment.bytes)}`}
                leading={
                  isPicture(attachment) ? (
                    <Picture
                      fileName={attachment.file_name}
                      style={styles.thumbnail}
                    />
                  ) : (
                    <Tile icon="file" color={note.folder.color} />
                  )
                }
                title={attachment.name}
                detail={fileSize(attachment.bytes)}
                trailing={false}
                onPress={() => note.openAttachment(attachment)}
                style={layout.fill}
              />
              <FieldButton
                label={`Remove ${attachment.name}`}
                icon="close"
                removesItself
                onPress={() => note.removeAttachment(attachment)}
              />
            </View>
          ))}
        </Group>
      </>
    )
  );
});

const styles = StyleSheet.create({
  thumbnail: {width: 40, aspectRatio: 1, borderRadius: 10},
});
