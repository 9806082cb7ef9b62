import {types} from 'mobx-state-tree';
import {checkLimit} from '../../rules/limits';
import {isBlankChecklist, labelOf, startingChecklists} from '../../rules/notes';
import {placeValues} from '../../rules/placing';
import {Refusal} from '../../rules/refusal';
import {timeProblem} from '../../rules/repeats';
import {INBOX} from '../../rules/templates';
import {characterCount, oneLine} from '../../rules/text';
import {isSafeLink} from '../../rules/web_links';
import {newId} from '../../utils/ids';
import {idsOf, without} from '../../utils/lists';
import {flow} from '../flow';
import NoteAttachments from './NoteAttachments';
import NoteChecklists from './NoteChecklists';
import NoteFind from './NoteFind';
import NoteLinks from './NoteLinks';
import NoteSaving from './NoteSaving';
import NoteSuggestions from './NoteSuggestions';
import NoteTags from './NoteTags';
import NoteUndo from './NoteUndo';
import NoteValues from './NoteValues';
import NoteWriting from './NoteWriting';

/** A note while it is open, in Quick note or the editor. */
export default types
  .compose(
    'Note',
    NoteSaving,
    NoteValues,
    NoteChecklists,
    NoteLinks,
    NoteAttachments,
    NoteWriting,
    NoteSuggestions,
    NoteTags,

    NoteUndo,
    NoteFind,
  )
  .volatile(() => ({
    /** `{input, caret}`, for the input that should take the cursor. */
    focus_request: null,
    /** The input that last had the cursor. */
    focused_input: null,
  }))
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

    return {
      requestFocus(request) {
        self.focus_request = request;
        if (self.checklistWith(request?.input)) {
          self.typeInRow(request.input);
        }
      },

      /** Goes to the next or the previous of the title, the fields and the writing. */
      stepFocus(by) {
        const order = ['title', ...idsOf(self.folder.fields), 'writing'];
        self.requestFocus({
          input: order[order.indexOf(self.focused_input) + by] ?? 'title',
        });
      },

      enterInput(input) {
        self.focused_input = input;
        self.find(null);
      },

      /** Drops half-typed text, so that inputs show the note's parts again. */
      endEntries() {
        self.entries.clear();
        self.finishTag();
      },

      setTitle: title =>
        refusable(() => {
          checkLimit('title', characterCount(title));
          self.change({title: oneLine(title)});
        }),

      openLink: href =>
        isSafeLink(href) &&
        self.root.toasts.attempt('The link could not be opened', () =>
          self.services.system.openUrl(href),
        ),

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
          {is_edit: false, is_undoable: true},
        );
      },

      /** Adds a reminder, in place of the one whose id is given. */
      setReminder: flow(function* ({local_at, repeat}, replacedId) {
        const problem = timeProblem({local_at, repeat}, self.now());
        if (problem) {
          throw new Refusal(problem);
        }
        const reminder = {id: newId(), local_at, repeat};
        const reminders = [
          ...without(self.reminders, replacedId).filter(
            it => it.local_at !== local_at || it.repeat !== repeat,
          ),
          reminder,
        ];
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
    };
  });
