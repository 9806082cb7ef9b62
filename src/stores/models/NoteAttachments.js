import {types} from 'mobx-state-tree';
import {describeAttachment, storeFile} from '../../files/attachments';
import {attachmentPath, discard} from '../../files/paths';
import {cleanDocument} from '../../rules/clean_document';
import {appendImages, withImagesBack, withoutImage} from '../../rules/document';
import {isPicture} from '../../rules/file_names';
import {Refusal} from '../../rules/refusal';
import {counted, listed} from '../../rules/words';
import {withItem, without} from '../../utils/lists';
import {attempt, flow} from '../flow';

const NOT_ATTACHED = 'Not attached';
const NOT_OPENED = 'The file could not be opened';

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

    const copyIn = flow(function* (picked, inline) {
      try {
        const attachment = yield describeAttachment(files, picked, inline);
        yield storeFile(files, picked.path, attachment.file_name);
        return [attachment];
      } catch (error) {
        self.root.toasts.showFailure(NOT_ATTACHED, error);
        return [];
      } finally {
        yield discard(self.services, picked.path);
      }
    });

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

    const attach = flow(function* (pick, {inWriting, placeImages} = {}) {
      self.root.notes.hold(self);
      try {
        const picked = yield pick();
        yield self.root.jobs.run(
          'Attaching',
          flow(function* (report) {
            const kept = [];
            for (const [index, file] of picked.entries()) {
              kept.push(
                ...(yield copyIn(file, !!inWriting && isPicture(file))),
              );
              report((index + 1) / picked.length);
            }
            if (kept.length > 0) {
              add(kept, placeImages);
            }
            // The list of files may be out of sight. An error toast is not replaced.
            if (kept.length === picked.length && kept.some(it => !it.inline)) {
              self.root.toasts.show({
                message: `Attached ${listed(kept.map(it => it.name))}`,
              });
            }
          }),
        );
      } finally {
        yield self.root.notes.close(self);
      }
    });

    return {
      /**
       * With `inWriting`, pictures go into the writing: where `placeImages` puts
       * them if it can, and otherwise at the end.
       */
      attachFiles: options =>
        self.root.toasts.attempt(NOT_ATTACHED, () =>
          attach(() => pickers.pickFiles({multiple: true}), options),
        ),

      attachPhotos: flow(function* (options) {
        try {
          yield attach(pickers.pickPhotos, options);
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
            self.root.toasts.showFailure(NOT_ATTACHED, error);
          }
        }
      }),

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

      openAttachment: attempt(
        self,
        NOT_OPENED,
        function* ({file_name, mime_type, name}) {
          const path = attachmentPath(files, file_name);
          if (!(yield self.root.repairs.ensureIntact(file_name))) {
            throw new Refusal(
              'It is damaged or missing, and no backup on this phone has it.',
            );
          }
          yield sharing.open(path, mime_type, name);
        },
      ),

      /** The editor's web view cannot read files, so pictures travel as data. */
      readPicture: flow(function* (fileName) {
        const {mime_type} = self.attachments.find(
          it => it.file_name === fileName,
        );
        yield self.root.repairs.ensureIntact(fileName);
        const data = yield files.readBase64(attachmentPath(files, fileName));
        return `data:${mime_type};base64,${data}`;
      }),
    };
  });
