import {types} from 'mobx-state-tree';
import {readLinkTargets, targetsLeadingTo} from '../../db/note_links';
import {readNotes} from '../../db/note_reads';
import {addIfMissing, deleteIfUntouched} from '../../db/note_saves';
import {appendLines} from '../../rules/checklists/editing';
import {newLine} from '../../rules/checklists/lines';
import {
  ingredientsOf,
  linkSource,
  linkedNoteIds,
  scaleSource,
  servingsOf,
  unlinkSource,
  withLinkLabels,
  withSourceBack,
} from '../../rules/checklists/sources';
import {checkLimit} from '../../rules/limits';
import {labelOf} from '../../rules/notes';
import {Refusal} from '../../rules/refusal';
import {EDITABLE_PARTS} from '../../rules/schemas/note';
import {characterCount, isBlank, tidy} from '../../rules/text';
import {isSame} from '../../utils/compare';
import {byId, pick, withItem} from '../../utils/lists';
import {attempt, flow} from '../flow';

const asSource = note => ({
  note_id: note.id,
  title: labelOf(note),
  texts: ingredientsOf(note),
  servings: servingsOf(note),
});

/** The links from an open note's checklists to other notes and to recipes. */
export default types
  .model('NoteLinks')
  .volatile(() => ({
    /** Linked notes by id, once read: `{label, folder_id, deleted_at, texts}`. */
    link_targets: null,
  }))
  .views(self => ({
    /** live, trashed or gone */
    linkState(noteId) {
      const target = self.link_targets?.get(noteId);
      if (target === null) {
        return 'gone';
      }
      return target?.deleted_at ? 'trashed' : 'live';
    },

    isOutOfDate({note_id, texts, servings}) {
      const current = self.link_targets?.get(note_id);
      return (
        self.linkState(note_id) === 'live' &&
        !!current?.texts &&
        (!isSame(current.texts, texts) ||
          (!!servings && servings !== current.servings))
      );
    },
  }))
  .actions(self => {
    /** The notes to link to, in the order given, if none would close a circle. */
    const linkable = flow(function* (ids) {
      if (ids.includes(self.id)) {
        throw new Refusal('A note cannot link to itself.');
      }
      yield self.root.notes.requireSaved();
      return yield self.root.library.read(
        flow(function* (sql) {
          const notes = byId(yield readNotes(sql, ids));
          const [circular] = yield targetsLeadingTo(sql, self.id, ids);
          if (circular) {
            throw new Refusal(
              `“${labelOf(notes.get(circular))}” already leads back to this note.`,
            );
          }
          return ids.map(id => notes.get(id)).filter(Boolean);
        }),
      );
    });

    const link = attempt(self, 'Not linked', function* (blockId, ids, addTo) {
      const notes = yield linkable(ids);
      self.putChecklist(notes.reduce(addTo, self.checklist(blockId)));
      yield self.refreshLinks();
    });

    return {
      /** If the notes cannot be read, links keep the names that they had. */
      refreshLinks: () =>
        self
          .readLinks()
          .catch(self.services.log.recorder('Reading linked notes')),

      readLinks: flow(function* () {
        const ids = linkedNoteIds(self.checklists);
        if (ids.length === 0) {
          return;
        }
        const sourceIds = self.checklists
          .flatMap(it => it.sources)
          .map(it => it.note_id);
        const {read} = self.root.library;
        const found = yield read(sql => readLinkTargets(sql, ids));
        const recipes = yield read(sql =>
          readNotes(
            sql,
            sourceIds.filter(id => found.has(id)),
          ),
        );
        recipes.forEach(recipe =>
          Object.assign(
            found.get(recipe.id),
            pick(asSource(recipe), ['texts', 'servings']),
          ),
        );
        const targets = new Map(ids.map(id => [id, found.get(id) ?? null]));
        if (!isSame(targets, self.link_targets)) {
          self.link_targets = targets;
        }
        const checklists = self.checklists.map(block =>
          withLinkLabels(block, found),
        );
        if (!isSame(checklists, self.checklists)) {
          self.change({checklists}, {is_edit: false});
        }
      }),

      linkNote: (blockId, noteId) =>
        link(blockId, [noteId], (block, note) =>
          appendLines(block, [
            newLine(labelOf(note), {linked_note_id: note.id}),
          ]),
        ),

      /** Copies in the recipes' ingredients, or updates the copies. */
      linkRecipes: (blockId, noteIds) =>
        link(blockId, noteIds, (block, note) =>
          linkSource(block, asSource(note)),
        ),

      scaleRecipe: (blockId, noteId, scale) =>
        self.asOneStep(() =>
          self.putChecklist(
            scaleSource(self.checklist(blockId), noteId, scale),
          ),
        ),

      /** The item becomes the title of a new note in this folder, and links to it. */
      turnIntoNote: attempt(self, 'No note was made', function* (lineId) {
        const {library, notes} = self.root;
        const {line} = self.rowOf(lineId).row;
        if (isBlank(line.text)) {
          throw new Refusal('Type the item first.');
        }
        checkLimit('title', characterCount(line.text));
        const made = notes.create(self.folder);
        made.setTitle(tidy(line.text));
        const record = pick(made, ['id', 'deleted_at', ...EDITABLE_PARTS]);
        const elsewhere = {
          before: () => library.change(sql => deleteIfUntouched(sql, record)),
          after: () =>
            library.change((sql, now) => addIfMissing(sql, record, now)),
        };
        const block = self.checklistWith(lineId);
        self.typing_line_id = null;
        self.asOneStep(
          () =>
            self.putChecklist({
              ...block,
              lines: withItem(block.lines, {...line, linked_note_id: made.id}),
            }),
          elsewhere,
        );
        yield notes.close(made);
      }),

      unlinkRecipe(blockId, {note_id, title}) {
        const before = self.checklist(blockId);
        const checklists = withItem(
          self.checklists,
          unlinkSource(before, note_id),
        );
        self.changeWithUndo(`Removed ${title}`, {checklists}, note => ({
          checklists: note.checklists.map(block =>
            block.id === blockId
              ? withSourceBack(block, before, note_id)
              : block,
          ),
        }));
      },
    };
  });
