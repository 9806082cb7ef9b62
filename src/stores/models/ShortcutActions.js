import {types} from 'mobx-state-tree';
import {createFolder} from '../../db/folders';
import {markHandled} from '../../db/handled_links';
import {findNotesCalled} from '../../db/note_rows';
import {showDay} from '../../rules/dates';
import {nameProblem} from '../../rules/names';
import {Refusal} from '../../rules/refusal';
import {INBOX, newFolder} from '../../rules/templates';
import {cut, isBlank, nameKey, tidy} from '../../rules/text';
import {dotted} from '../../rules/words';
import Store from '../Store';
import {flow} from '../flow';

/** What each link does. An action that edits a note returns `{saved}`, a promise. */
export default Store.named('ShortcutActions')
  .props({link: types.frozen(), trusted: false})
  .actions(self => {
    const {folders, library, notes} = self.root;
    let ui = null;

    /** For links that change nothing: at worst, one is shown a second time. */
    const markLinkHandled = flow(function* () {
      if (self.link.id) {
        yield library
          .change((sql, now) => markHandled(sql, [self.link.id], now), {
            scope: 'phone',
          })
          .catch(self.services.log.recorder('Recording a link'));
      }
    });

    // Any app or web page can send a link, so only Sheaf's own go unasked.
    const approve = request => self.trusted || ui.confirm(request);

    const chooseMatch = flow(function* (kind, name, matches, describe) {
      if (matches.length === 0) {
        throw new Refusal(
          `There is no ${kind} called “${cut(tidy(name), 0, 80)}”.`,
        );
      }
      return matches.length === 1
        ? matches[0]
        : yield ui.choose({
            title: `Which ${kind}?`,
            options: matches.map(value => ({value, ...describe(value)})),
          });
    });

    const findFolder = name =>
      chooseMatch('folder', name, folders.named(name), folder => ({
        title: folder.name,
        folder,
      }));

    const findNote = flow(function* (name) {
      yield notes.saveAll();
      const matches = yield library.read(sql => findNotesCalled(sql, name));
      return yield chooseMatch('note', name, matches, note => {
        const folder = folders.get(note.folder_id);
        const day = showDay(note.updated_at, self.now());
        return {
          title: note.label,
          detail: dotted(folder.name, day, note.excerpt),
          folder,
        };
      });
    });

    function edit(note, change) {
      try {
        change();
      } finally {
        notes.close(note);
      }
      return {
        saved: note
          .whenSaved()
          .then(() => ui.showNote(note.id, {suggests: note.is_new})),
      };
    }

    function startQuickNote(folder) {
      ui.showQuickNote(notes.create(folder, self.link.text));
      return markLinkHandled();
    }

    const folderForNewNote = flow(function* (name) {
      const meansInbox =
        !folders.default && nameKey(name) === nameKey(INBOX.name);
      return isBlank(name) || meansInbox
        ? (folders.default ?? INBOX)
        : findFolder(name);
    });

    const show = flow(function* (found, how) {
      if (found) {
        yield how(found.id);
      }
      yield markLinkHandled();
    });

    const ACTIONS = {
      'quick-note': () => startQuickNote(),

      'create-note': flow(function* () {
        const {title, text, id} = self.link;
        const folder = yield folderForNewNote(self.link.folder);
        if (folder && isBlank(title + text)) {
          return yield startQuickNote(folder);
        }
        const request = {
          title: `Create a note in ${folder?.name}?`,
          quote: [title, text].filter(Boolean).join('\n'),
          action: 'Create note',
        };
        if (!folder || !(yield approve(request))) {
          return yield markLinkHandled();
        }
        const note = notes.create(folder);
        return edit(note, () => {
          note.setTitle(title);
          note.append(text, id);
        });
      }),

      append: flow(function* () {
        const {note: name, text, id} = self.link;
        const found = yield isBlank(name) ? ui.pickNote() : findNote(name);
        const request = {
          title: `Add this to ${found?.label}?`,
          quote: text,
          action: 'Add to note',
        };
        if (!found || !(yield approve(request))) {
          return yield markLinkHandled();
        }
        const note = yield notes.open(found.id);
        return edit(note, () => note.append(text, id));
      }),

      'open-folder': flow(function* () {
        yield show(yield findFolder(self.link.name), ui.showFolder);
      }),

      'open-note': flow(function* () {
        yield show(yield findNote(self.link.note), ui.showNote);
      }),

      'create-folder': flow(function* () {
        const folder = newFolder({name: tidy(self.link.name)});
        const problem = nameProblem(folder.name, folders.all, 'folder');
        if (problem) {
          throw new Refusal(problem);
        }
        if (
          !(yield approve({
            title: `Create the folder ${folder.name}?`,
            action: 'Create folder',
          }))
        ) {
          return yield markLinkHandled();
        }
        yield library.change(
          flow(function* (sql, now) {
            yield markHandled(sql, [self.link.id], now);
            yield createFolder(sql, folder, now);
          }),
        );
        ui.showFolder(folder.id);
      }),
    };

    return {
      run: flow(function* (screens) {
        ui = screens;
        try {
          return yield ACTIONS[self.link.action]();
        } catch (error) {
          // Dictated words exist nowhere else, so a misheard name must not lose them.
          const dictated = [self.link.title, self.link.text]
            .filter(Boolean)
            .join('\n');
          if (error instanceof Refusal && self.trusted && dictated) {
            const note = notes.create();
            note.append(dictated, self.link.id);
            note.save();
            ui.showQuickNote(note);
            return {saved: note.whenSaved().then(() => Promise.reject(error))};
          }
          throw error;
        }
      }),
    };
  });
