import {types} from 'mobx-state-tree';
import {appendLines, pastedItems} from '../../rules/checklists/editing';
import {newLine} from '../../rules/checklists/lines';
import {checkLimit, pastLimit} from '../../rules/limits';
import {isBlankChecklist} from '../../rules/notes';
import {splitLines} from '../../rules/text';
import {
  appendText,
  plainText,
  writingLength,
} from '../../rules/writing/document';
import {applyTextEdit, typingEdit} from '../../rules/writing/edits';
import {removedImages} from '../../rules/writing/images';

/** The rich text of an open note. */
export default types
  .model('NoteWriting', {
    /** Rises when the writing changes other than in the editor, so that it reloads. */
    writing_revision: 0,
  })
  .volatile(() => ({
    /** `{start, end}` in the plain text, for an input that takes over. Null for its own. */
    writing_selection: null,
  }))
  .actions(self => {
    function write(body, options) {
      checkLimit('writing', writingLength(body));
      const attachments = self.attachmentsFor(body);
      const removed = attachments ? removedImages(self.body, body) : [];
      self.change({body, ...(attachments && {attachments})}, options);
      if (removed.length > 0) {
        self.offerImagesBack(removed);
      }
    }

    return {
      /** For the editor, which already shows the change. */
      setWriting(body) {
        const accepted = self.root.toasts.unlessRefused(() => write(body));
        if (!accepted) {
          self.reloadWriting();
        }
        return accepted;
      },

      /** For a native input, which has only the plain text. */
      typeWriting: text =>
        self.root.toasts.unlessRefused(() => {
          const edit = typingEdit(
            plainText(self.body),
            text,
            self.writing_selection?.end,
          );
          self.replaceWriting(applyTextEdit(self.body, edit), {
            caret: edit.start + edit.text.length,
          });
        }),

      replaceWriting(body, {caret, ...options} = {}) {
        write(body, options);
        self.reloadWriting(caret);
      },

      reloadWriting(caret) {
        self.selectWriting(
          caret === undefined ? null : {start: caret, end: caret},
        );
        self.writing_revision += 1;
      },

      selectWriting(selection) {
        self.writing_selection = selection;
      },

      /** Text joins the list that the note ends in, if it does, and otherwise the writing. */
      append(text, linkId) {
        const list = self.checklists.at(-1);
        const options = {link_ids: [linkId]};
        const items = pastedItems(splitLines(text));
        const isForList =
          list &&
          !isBlankChecklist(list) &&
          !items.some(it => pastLimit('short_text', it.text.length));
        self.asOneStep(() =>
          isForList
            ? self.putChecklist(
                appendLines(
                  list,
                  items.map(it => newLine(it.text, it)),
                ),
                options,
              )
            : self.replaceWriting(appendText(self.body, text), options),
        );
      },
    };
  });
