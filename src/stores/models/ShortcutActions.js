import {createFolder} from '../../db/folders';
import {markHandled} from '../../db/handled_links';
import {findNotesCalled} from '../../db/note_rows';
import {showDay} from '../../rules/dates';
import {nameProblem} from '../../rules/names';
import {Refusal} from '../../rules/refusal';
import {INBOX, newFolder} from '../../rules/templates';
import {cut, isBlank, nameKey, tidy} from '../../rules/text';
import {dotted} from '../../rules/words';
import {ignore} from '../../utils/tasks';
import Store from '../Store';

/** What each link does. An action that edits a note returns `{saved}`, a promise. */
export default Store.named('ShortcutActions')
  .volatile(() => ({link: null, ui: null, trusted: false}))
  .actions(self => {
    const {folders, notes} = self.root;

    /** For links that change nothing: at worst, one is shown a second time. */
    const finish = async () =>
      self.link.id &&
      self.root
        .writeLocal((sql, now) => markHandled(sql, [self.link.id], now))
        .catch(ignore);

    // Any app or web page can send a link, so only Sheaf's own go unasked.
    const approve = request => self.trusted || self.ui.confirm(request);

    async function oneOf(kind, name, matches, describe) {
      if (matches.length === 0) {
        throw new Refusal(
          `There is no ${kind} called “${cut(tidy(name), 0, 80)}”.`,
        );
      }
      return matches.length === 1
        ? matches[0]
        : self.ui.choose({
            title: `Which ${kind}?`,
            options: matches.map(value => ({value, ...describe(value)})),
          });
    }

    const findFolder = name =>
      oneOf('folder', name, folders.called(name), folder => ({
        title: folder.name,
        folder,
      }));

    async function findNote(name) {
      await notes.saveAll();
      const matches = await self.root.db.read(sql =>
        findNotesCalled(sql, name),
      );
      return oneOf('note', name, matches, note => {
        const folder = folders.get(note.folder_id);
        const day = showDay(note.updated_at, self.now());
        return {
          title: note.label,
          detail: dotted(folder.name, day, note.excerpt),
          folder,
        };
      });
    }

    function edit(note, change) {
      const release = notes.hold(note);
      try {
        change();
      } finally {
        release();
      }
      return {saved: note.whenSaved().then(() => self.ui.showNote(note.id))};
    }

    function startQuickNote(folder, text = self.link.text) {
      self.ui.showQuickNote(notes.create(folder, text));
      return finish().then(ignore);
    }

    async function folderForNewNote(name) {
      const meansInbox =
        !folders.default && nameKey(name) === nameKey(INBOX.name);
      return isBlank(name) || meansInbox
        ? (folders.default ?? INBOX)
        : findFolder(name);
    }

    async function show(found, how) {
      if (found) {
        await how(found.id);
      }
      await finish();
    }

    const ACTIONS = {
      'quick-note': () => startQuickNote(),

      async 'create-note'() {
        const {title, text, id} = self.link;
        const folder = await folderForNewNote(self.link.folder);
        if (folder && isBlank(title + text)) {
          return startQuickNote(folder);
        }
        const request = {
          title: `Create a note in ${folder?.name}?`,
          quote: [title, text].filter(Boolean).join('\n'),
          action: 'Create note',
        };
        if (!folder || !(await approve(request))) {
          return show(null);
        }
        const note = notes.create(folder);
        return edit(note, () => {
          note.setTitle(title);
          note.append(text, id);
        });
      },

      async append() {
        const {note: name, text, id} = self.link;
        const found = await (isBlank(name)
          ? self.ui.pickNote()
          : findNote(name));
        const request = {
          title: `Add this to ${found?.label}?`,
          quote: text,
          action: 'Add to note',
        };
        if (!found || !(await approve(request))) {
          return show(null);
        }
        const note = await notes.open(found.id);
        return edit(note, () => note.append(text, id));
      },

      'open-folder': async () =>
        show(await findFolder(self.link.name), self.ui.showFolder),

      'open-note': async () =>
        show(await findNote(self.link.note), self.ui.showNote),

      async 'create-folder'() {
        const folder = newFolder({name: tidy(self.link.name)});
        const problem = nameProblem(folder.name, folders.all, 'folder');
        if (problem) {
          throw new Refusal(problem);
        }
        if (
          !(await approve({
            title: `Create the folder ${folder.name}?`,
            action: 'Create folder',
          }))
        ) {
          return show(null);
        }
        await self.root.write(async (sql, now) => {
          await markHandled(sql, [self.link.id], now);
          await createFolder(sql, folder, now);
        });
        self.ui.showFolder(folder.id);
      },
    };

    return {
      async run() {
        try {
          return await ACTIONS[self.link.action]();
        } catch (error) {
          // Dictated words exist nowhere else, so a misheard name must not lose them.
          const dictated = [self.link.title, self.link.text]
            .filter(Boolean)
            .join('\n');
          if (error instanceof Refusal && self.trusted && dictated) {
            await startQuickNote(undefined, dictated);
          }
          throw error;
        }
      },
    };
  });
