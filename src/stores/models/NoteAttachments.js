import {types} from 'mobx-state-tree';
import {describeAttachment, storeFile} from '../../files/attachments';
import {attachmentPath, discard} from '../../files/paths';
import {imageAttachment, isPicture} from '../../rules/file_names';
import {limitOf} from '../../rules/limits';
import {Refusal, causeOf} from '../../rules/refusal';
import {counted, listed} from '../../rules/words';
import {imagesIn} from '../../rules/writing/document';
import {
  appendImages,
  withImagesBack,
  withoutImage,
} from '../../rules/writing/images';
import {unique, withItem, without} from '../../utils/lists';
import {attempt, flow} from '../flow';

const NOT_ATTACHED = 'Not attached';
const NOT_OPENED = 'The file could not be opened';

/** The files of an open note, and the images in its writing. */
export default types
  .model('NoteAttachments')
  .views(self => ({
    /**
     * The attachments to save with this writing, or null if it involves no images.
     * A picture pasted from another note becomes this note's too.
     */
    attachmentsFor(body) {
      const own = self.attachments
        .filter(it => it.inline)
        .map(it => it.file_name);
      const pasted = unique(imagesIn(body))
        .filter(name => !own.includes(name))
        .map(
          name =>
            self.root.notes.cut_images.find(it => it.file_name === name) ??
            imageAttachment(name),
        );
      return own.length + pasted.length > 0
        ? [...self.attachments, ...pasted]
        : null;
    },

    get listed_attachments() {
      return self.attachments.filter(attachment => !attachment.inline);
    },
  }))
  .actions(self => {
    const {files, pickers, sharing} = self.services;

    const copyIn = flow(function* (picked, inline, problems) {
      try {
        const attachment = yield describeAttachment(files, picked, inline);
        yield storeFile(files, picked.path, attachment.file_name);
        return [attachment];
      } catch (error) {
        self.services.log.record(NOT_ATTACHED, error);
        problems.push(causeOf(error) ?? `“${picked.name}” could not be read.`);
        return [];
      } finally {
        yield picked.path && discard(self.services, picked.path);
      }
    });

    function add(attachments, placeImages) {
      const isNew = ({inline, file_name}) =>
        !inline ||
        !self.attachments.some(it => it.inline && it.file_name === file_name);
      const images = attachments
        .filter(it => it.inline)
        .map(it => it.file_name);
      // A picture is undone with the writing that shows it.
      self.change(
        {attachments: [...self.attachments, ...attachments.filter(isNew)]},
        {is_undoable: images.length < attachments.length},
      );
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
            const [kept, problems] = [[], []];
            for (const [index, file] of picked.entries()) {
              kept.push(
                ...(yield copyIn(
                  file,
                  !!inWriting && isPicture(file),
                  problems,
                )),
              );
              report((index + 1) / picked.length);
            }
            if (kept.length > 0) {
              add(kept, placeImages);
            }
            if (problems.length > 0) {
              self.root.toasts.show({
                message: NOT_ATTACHED,
                detail: problems.join('\n'),
                is_error: true,
              });
            } else if (kept.some(it => !it.inline)) {
              // The list of files may be out of sight.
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
          attach(
            () =>
              pickers.pickFiles({
                multiple: true,
                largest: limitOf('attachment'),
              }),
            options,
          ),
        ),

      attachPhotos: flow(function* (options) {
        try {
          yield attach(
            options?.withCamera ? pickers.takePhoto : pickers.pickPhotos,
            options,
          );
        } catch (error) {
          if (error.code === 'permission') {
            self.root.toasts.show({
              message: `Sheaf is not allowed to ${options?.withCamera ? 'use the camera' : 'open your photos'}`,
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

      removeImage: index =>
        self.asOneStep(() =>
          self.replaceWriting(withoutImage(self.body, index)),
        ),

      offerImagesBack(removed) {
        const theirs = self.attachments.filter(
          it => it.inline && removed.some(({src}) => src === it.file_name),
        );
        self.root.notes.rememberCutImages(theirs);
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
        const {mime_type} =
          self.attachments.find(it => it.file_name === fileName) ??
          imageAttachment(fileName);
        yield self.root.repairs.ensureIntact(fileName);
        const data = yield files.readBase64(attachmentPath(files, fileName));
        return `data:${mime_type};base64,${data}`;
      }),
    };
  });
