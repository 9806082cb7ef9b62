import {types} from 'mobx-state-tree';
import {targetsLeadingTo} from '../../db/note_links';
import {suggestTags} from '../../db/suggestions';
import {cutLinks, linkedNoteIds} from '../../rules/checklists/sources';
import {appendText, removedImages, writingLength} from '../../rules/document';
import {checkLimit} from '../../rules/limits';
import {isBlankChecklist, labelOf, startingChecklists} from '../../rules/notes';
import {placeValues} from '../../rules/placing';
import {Refusal} from '../../rules/refusal';
import {timeProblem} from '../../rules/repeats';
import {withTags} from '../../rules/tags';
import {INBOX} from '../../rules/templates';
import {characterCount, oneLine} from '../../rules/text';
import {isSafeLink} from '../../rules/web_links';
import {newId} from '../../utils/ids';
import {without} from '../../utils/lists';
import {flow} from '../flow';
import NoteAttachments from './NoteAttachments';
import NoteChecklists from './NoteChecklists';
import NoteLinks from './NoteLinks';
import NoteSaving from './NoteSaving';
import NoteValues from './NoteValues';

const TAG_SUGGESTIONS = 8;

/** A note while it is open, in Quick note or the editor. */
export default types
  .compose(
    'Note',
    NoteSaving,
    NoteValues,
    NoteChecklists,
    NoteLinks,
    NoteAttachments,
  )
  .views(self => ({
    get folder() {
      return self.root.folders.get(self.folder_id) ?? INBOX;
    },
    get label() {
      return labelOf(self);
    },
  }))
  .actions(self => {
    const refusable = edit => self.root.toasts.unlessRefused(edit);

    function write(body, options) {
      checkLimit('writing', writingLength(body));
      // Which images are stored depends on the writing, so they save with it.
      const hasImages = self.attachments.some(attachment => attachment.inline);
      const removed = hasImages ? removedImages(self.body, body) : [];
      self.change(
        {body, ...(hasImages && {attachments: [...self.attachments]})},
        options,
      );
      if (removed.length > 0) {
        self.offerImagesBack(removed);
      }
    }

    return {
      setTitle: title =>
        refusable(() => {
          checkLimit('title', characterCount(title));
          self.change({title: oneLine(title)});
        }),

      /** For typing, where the screen already shows the change. */
      setWriting(body) {
        const accepted = refusable(() => write(body));
        self.writing_revision += Number(!accepted);
        return accepted;
      },

      replaceWriting(body, options) {
        write(body, options);
        self.writing_revision += 1;
      },

      append: (text, linkId) =>
        self.replaceWriting(appendText(self.body, text), {link_ids: [linkId]}),

      addTags: typed =>
        refusable(() => self.change({tags: withTags(self.tags, typed)})),

      removeTag: tag =>
        self.change({tags: self.tags.filter(other => other !== tag)}),

      openLink: href =>
        isSafeLink(href) &&
        self.root.toasts.attempt('The link could not be opened', () =>
          self.services.system.openUrl(href),
        ),

      tagSuggestions: flow(function* (typed, taken) {
        const found = yield self.root.library.read(sql =>
          suggestTags(sql, typed, TAG_SUGGESTIONS + taken.length),
        );
        return found
          .filter(tag => withTags(taken, tag) !== taken)
          .slice(0, TAG_SUGGESTIONS);
      }),

      setPinned(pinned) {
        self.change({pinned}, {is_edit: false});
        return self.save();
      },

      /** Quick note's chip. What was typed into fields goes along, as in a move. */
      setFolder(folder) {
        const isUntouched = self.checklists.every(isBlankChecklist);
        self.entries.clear();
        self.change(
          {
            folder_id: folder.id ?? null,
            values: placeValues(self.values, folder.fields),
            checklists: isUntouched
              ? startingChecklists(folder)
              : self.checklists,
          },
          {is_edit: false},
        );
      },

      /** Adds a reminder, in place of the one whose id is given. */
      setReminder: flow(function* ({local_at, repeat}, replacedId) {
        const problem = timeProblem(local_at, self.now());
        if (problem) {
          throw new Refusal(problem);
        }
        const reminder = {id: newId(), local_at, repeat};
        const reminders = [...without(self.reminders, replacedId), reminder];
        self.change({reminders}, {is_edit: false});
        yield self.save();
        yield self.root.reminders.askPermission();
      }),

      removeReminder(reminder) {
        self.changeWithUndo(
          'Reminder removed',
          {reminders: without(self.reminders, reminder.id)},
          note => ({reminders: [...note.reminders, reminder]}),
        );
        return self.save();
      },

      /** `reverse(note)` gives the parts that undo the change, even after leaving. */
      changeWithUndo(message, parts, reverse) {
        const {notes, undo} = self.root;
        const needs = [self.id, ...self.attachments.map(it => it.file_name)];
        self.change(parts);
        undo.offer(
          message,
          () => notes.edit(self.id, note => note.revert(reverse)),
          {needs},
        );
      },

      // A link that comes back must not close a circle made in the meantime.
      revert: flow(function* (reverse) {
        const ids = linkedNoteIds(reverse(self).checklists ?? []);
        if (ids.length === 0) {
          const parts = reverse(self);
          self.writing_revision += Number('body' in parts);
          return self.change(parts);
        }
        yield self.root.notes.requireSaved();
        const circular = yield self.root.library.read(sql =>
          targetsLeadingTo(sql, self.id, ids),
        );
        self.change({checklists: cutLinks(reverse(self).checklists, circular)});
      }),
    };
  });
