import {types} from 'mobx-state-tree';
import {findNotesCalled} from '../../db/note_rows';
import {appendLines} from '../../rules/checklists/editing';
import {newChecklist, newLine} from '../../rules/checklists/lines';
import {checkLimit} from '../../rules/limits';
import {linesOf} from '../../rules/notes';
import {offersFor, withOfferedValues} from '../../rules/offers';
import {bestSuggestion, itemsIn} from '../../rules/suggestions';
import {characterCount, isBlank} from '../../rules/text';
import {plainText} from '../../rules/writing/document';
import {newId} from '../../utils/ids';
import {without} from '../../utils/lists';
import {coalesced} from '../../utils/tasks';
import {attempt, flow} from '../flow';

/** What an open note's words could fill in. Nothing changes without a tap. */
export default types
  .model('NoteSuggestions', {is_folder_chosen: false})
  .volatile(() => ({
    found: null,
    /** The offers taken so far, the latest last. */
    accepted: [],
  }))
  .views(self => ({
    /** `{folder, is_elsewhere, offers}`, or null if there is nothing to offer. */
    get suggestion() {
      if (!self.found) {
        return null;
      }
      const {folder} = self.found;
      const offers = offersFor(self, self.found, self.accepted, {
        now: self.now(),
        locale: self.root.locale,
      });
      return offers.length > 0
        ? {folder, offers, is_elsewhere: folder.id !== self.folder.id}
        : null;
    },
  }))
  .actions(self => {
    function apply(offers, takesAll) {
      const {folder, title} = self.found;
      const lines = offers.flatMap(it => it.items ?? []);
      checkLimit('checklist_lines', linesOf(self).length + lines.length);
      lines.forEach(line =>
        checkLimit('short_text', characterCount(line.text)),
      );
      if (
        folder.id !== self.folder.id &&
        (takesAll || offers.some(it => it.value))
      ) {
        self.setFolder(folder);
      }
      self.endEntries();
      self.change({values: withOfferedValues(self.values, offers)});
      for (const {tag, items, reminder_at} of offers) {
        if (tag) {
          self.addTags(tag);
        } else if (items) {
          const block = self.checklists.at(-1) ?? newChecklist();

          self.putChecklist(
            appendLines(
              block,
              items.map(item => newLine(item.text, item)),
            ),
          );
        } else if (reminder_at) {
          self.change({
            reminders: [
              ...self.reminders.filter(
                it =>
                  !self.accepted.some(
                    earlier => earlier.reminder_at === it.local_at,
                  ),
              ),
              {id: newId(), local_at: reminder_at, repeat: 'none'},
            ],
          });
        }
      }
      self.accepted = [...self.accepted, ...offers];
      if (takesAll && isBlank(self.title)) {
        self.setTitle(title);
      }
    }

    return {
      suggestAgain: coalesced(() =>
        self.findSuggestion().catch(self.services.log.recorder('Suggesting')),
      ),

      findSuggestion: flow(function* () {
        const {folders, library, suggestions} = self.root;
        const own = self.folder;
        const others = self.is_folder_chosen
          ? []
          : without(folders.all, own.id).filter(it => it.fields.length > 0);
        const ranked = yield library.read(sql =>
          suggestions.rankFolders(sql, self, [own, ...others], self.now()),
        );
        const namesakes = yield library.read(sql =>
          findNotesCalled(sql, ranked[0].title),
        );
        const tieBreakers = [namesakes, self.root.overview.recent].map(rows =>
          rows.map(it => it.folder_id),
        );
        self.found = {
          ...bestSuggestion(ranked, own, tieBreakers),
          items: itemsIn(plainText(self.body)),
        };
      }),

      /** Takes one offer, or with no `key` all of them. It goes by the text as it is now. */
      acceptSuggestion: attempt(
        self,
        'The suggestion was not used',
        function* (key) {
          yield self.findSuggestion();
          const offers = (self.suggestion?.offers ?? []).filter(
            it => !key || it.key === key,
          );
          self.asOneStep(() => apply(offers, !key));
          if (offers.some(it => it.reminder_at)) {
            yield self.save();
            yield self.root.reminders.askPermission();
          }
        },
      ),

      /** The user's own choice of folder is not questioned. */
      chooseFolder(folder) {
        self.is_folder_chosen = true;
        self.setFolder(folder);
      },
    };
  });
