// Search as one would do it by hand, to check the real one against.
import {progressOf} from '../../src/rules/checklists/rows';
import {plainText} from '../../src/rules/writing/document';
import {showValue, typeOf} from '../../src/rules/field_types';
import {fold} from '../../src/rules/folding';
import {labelOf, linesOf} from '../../src/rules/notes';
import {byId, idsOf} from '../../src/utils/lists';

export const recordsOf = (records, wanted) =>
  records.filter(([kind]) => kind === wanted).map(([, record]) => record);

export function referenceSearch(
  records,
  {query = '', tag, folder_id, has_unchecked},
) {
  const folders = byId(recordsOf(records, 'folder'));
  const words = fold(query).split(' ').filter(Boolean);
  const holdsAll = texts =>
    words.every(word => texts.some(text => fold(text).includes(word)));
  const found = recordsOf(records, 'note').filter(note => {
    const {total, ticked} = progressOf(note.checklists);
    return (
      note.deleted_at === null &&
      (!tag || note.tags.some(it => fold(it) === fold(tag))) &&
      (!folder_id || note.folder_id === folder_id) &&
      (!has_unchecked || ticked < total) &&
      holdsAll([
        labelOf(note),
        folders.get(note.folder_id).name,
        plainText(note.body),
        ...note.tags.map(it => `#${it}`),
        ...note.checklists.map(block => block.title),
        ...note.checklists
          .flatMap(block => block.sources)
          .map(({note_id, title}) => {
            const recipe = recordsOf(records, 'note').find(
              it => it.id === note_id,
            );
            return recipe ? labelOf(recipe) : title;
          }),
        ...linesOf(note).map(line => line.text),
        ...note.values.flatMap(it => [
          showValue(it, 'en'),
          ...typeOf(it).spellings(it),
        ]),
      ])
    );
  });
  const inTitle = note => Number(holdsAll([labelOf(note)]));
  return idsOf(
    found
      .reverse()
      .sort((a, b) => inTitle(b) - inTitle(a) || b.updated_at - a.updated_at),
  );
}
