import {choose} from '../sheets/questions';

/** What a tap on a picture in the writing offers. */
export default async function offerPicture(note, fileName) {
  const attachment = note.attachments.find(it => it.file_name === fileName);
  const act = await choose({
    title: attachment.name,
    options: [
      {
        title: 'Open photo',
        icon: 'expand',
        value: () => note.openAttachment(attachment),
      },
      {
        title: 'Remove photo',
        icon: 'trash',
        color: 'danger',
        value: () => note.removeImage(fileName),
      },
    ],
  });
  act?.();
}
