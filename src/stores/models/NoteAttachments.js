import {types} from 'mobx-state-tree';
import {describeAttachment, storeFile} from '../../files/attachments';
import {attachmentPath, discard} from '../../files/paths';
import {cleanDocument} from '../../rules/clean_document';
import {appendImages, withImagesBack, withoutImage} from '../../rules/document';
import {isPicture} from '../../rules/file_names';
import {Refusal} from '../../rules/refusal';
import {counted, listed} from '../../rules/words';
import {withItem, without} from '../../utils/lists';

const NOT_ATTACHED = 'Not attached';

/** The files of an open note, and the images in its writing. */
export default types
  .model('NoteAttachments')
  .views(self => ({
    get listed_attachments() {
      return self.attachments.filter(attachment => !attachment.inline);
    },
  }))
  .actions(self => {
    const {files, pickers, sharing} = self.services;

    async function keep(picked, inline) {
      try {
        const attachment = await describeAttachment(files, picked, inline);
        await storeFile(files, picked.path, attachment.file_name);
        return [attachment];
      } catch (error) {
        self.root.toasts.fail(NOT_ATTACHED, error);
        return [];
      } finally {
        await discard(files, picked.path);
      }
    }

    function add(attachments, placeImages) {
      const isNew = ({inline, file_name}) =>
        !inline ||
        !self.attachments.some(it => it.inline && it.file_name === file_name);
      const images = attachments
        .filter(it => it.inline)
        .map(it => it.file_name);
      self.change({
        attachments: [...self.attachments, ...attachments.filter(isNew)],
      });
      if (images.length > 0 && !placeImages?.(images)) {
        self.replaceWriting(appendImages(self.body, images));
      }
    }

    async function attach(pick, {inWriting, placeImages} = {}) {
      const release = self.root.notes.hold(self);
      try {
        const picked = await pick();
        await self.root.jobs.run('Attaching', async report => {
          const kept = [];
          for (const [index, file] of picked.entries()) {
            kept.push(...(await keep(file, !!inWriting && isPicture(file))));
            report((index + 1) / picked.length);
          }
          if (kept.length > 0) {
            add(kept, placeImages);
          }
          // The list of files may be out of sight. A refusal matters more, and stays.
          if (kept.length === picked.length && kept.some(it => !it.inline)) {
            self.root.toasts.show({
              message: `Attached ${listed(kept.map(it => it.name))}`,
            });
          }
        });
      } finally {
        await release();
      }
    }

    return {
      /**
       * With `inWriting`, pictures go into the writing: where `placeImages` puts
       * them if it can, and otherwise at the end.
       */
      attachFiles: options =>
        self.root.toasts.attempt(NOT_ATTACHED, () =>
          attach(() => pickers.pickFiles({multiple: true}), options),
        ),

      async attachPhotos(options) {
        try {
          await attach(pickers.pickPhotos, options);
        } catch (error) {
          if (error.code === 'permission') {
            self.root.toasts.show({
              message: 'Sheaf is not allowed to open your photos',
              action: {
                label: 'Choose a file',
                run: () =>
                  self.root.toasts.attempt(NOT_ATTACHED, () =>
                    self.root.notes.edit(self.id, note =>
                      note.attachFiles(
                        note === self ? options : {inWriting: true},
                      ),
                    ),
                  ),
              },
            });
          } else {
            const isExplained = error.code === 'format';
            self.root.toasts.fail(
              NOT_ATTACHED,
              isExplained ? new Refusal(error.message) : error,
            );
          }
        }
      },

      removeImage: fileName =>
        self.replaceWriting(cleanDocument(withoutImage(self.body, fileName))),

      offerImagesBack(removed) {
        const theirs = self.attachments.filter(
          it => it.inline && removed.some(({src}) => src === it.file_name),
        );
        self.changeWithUndo(
          `${counted(removed.length, 'photo')} removed`,
          {},
          note => ({
            body: withImagesBack(note.body, removed),
            attachments: theirs.reduce(withItem, note.attachments),
          }),
        );
      },

      removeAttachment: attachment =>
        self.changeWithUndo(
          `Removed ${attachment.name}`,
          {attachments: without(self.attachments, attachment.id)},
          note => ({attachments: withItem(note.attachments, attachment)}),
        ),

      openAttachment: ({file_name, mime_type, name}) =>
        self.root.toasts.attempt('The file could not be opened', async () => {
          const path = attachmentPath(files, file_name);
          if (!(await files.exists(path))) {
            throw new Refusal(
              'It is missing from this phone. A backup may have it.',
            );
          }
          await sharing.open(path, mime_type, name);
        }),

      /** The editor's page cannot read files, so pictures travel as data. */
      async readPicture(fileName) {
        const {mime_type} = self.attachments.find(
          it => it.file_name === fileName,
        );
        const data = await files.readBase64(attachmentPath(files, fileName));
        return `data:${mime_type};base64,${data}`;
      },
    };
  });
