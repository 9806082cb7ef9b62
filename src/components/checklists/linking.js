import {idsOf} from '../../utils/lists';
import {openSheet} from '../sheets/queue';

export async function addLinkedIngredients(note, blockId) {
  const linked = note.checklist(blockId).sources.map(source => source.note_id);
  const recipes = await openSheet('note-picker', {
    title: 'Add linked ingredients',
    picksRecipes: true,
    hiddenIds: [note.id, ...linked],
  });
  if (recipes) {
    await note.linkRecipes(blockId, idsOf(recipes));
  }
}

export async function addNoteLink(note, blockId) {
  const picked = await openSheet('note-picker', {
    title: 'Link to a note',
    hiddenIds: [note.id],
  });
  if (picked) {
    await note.linkNote(blockId, picked[0].id);
  }
}
