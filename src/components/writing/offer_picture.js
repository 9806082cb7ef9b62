import {imagesIn} from '../../rules/writing/document';
import {chooseAction} from '../sheets/questions';

/** What a tap on a picture in the writing offers. */
export default function offerPicture(note, index) {
  const fileName = imagesIn(note.body)[index];
  const attachment = note.attachments.find(it => it.file_name === fileName);
  return chooseAction(attachment.name, '', [
    {
      title: 'Open photo',
      icon: 'expand',
      value: () => note.openAttachment(attachment),
    },
    {
      title: 'Remove photo',
      icon: 'trash',
      color: 'danger',
      value: () => note.removeImage(index),
    },
  ]);
}
