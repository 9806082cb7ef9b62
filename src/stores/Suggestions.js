import {readKnownTexts} from '../db/suggestions';
import {valueOffers} from '../rules/offers';
import {liveValue, placeValues} from '../rules/placing';
import {CHARACTERS_READ, suggestForFolders} from '../rules/suggestions';
import {plainText} from '../rules/writing/document';
import Store from './Store';
import {flow} from './flow';

export default Store.named('Suggestions').actions(self => ({
  /** What a note's words could fill in each folder, the best fit first. */
  rankFolders: flow(function* (sql, note, folders, now) {
    const writing = plainText(note.body).slice(0, 2 * CHARACTERS_READ);
    // A title made from the line's own words says nothing new.
    const text = note.title.split(' ').every(word => writing.includes(word))
      ? writing
      : `${note.title}\n${writing}`;
    const known = yield readKnownTexts(
      sql,
      folders.flatMap(it => it.fields),
      text,
    );
    return suggestForFolders(text, folders, {
      known,
      now,
      locale: self.root.locale,
    });
  }),

  /** For a stored note, each `{folder, offers, fit}`. "Today" is the day that it was written. */
  forMove: flow(function* (sql, note, folders) {
    const context = {now: self.now(), locale: self.root.locale};
    return (yield self.rankFolders(sql, note, folders, note.created_at)).map(
      ({folder, values, fit}) => {
        const placed = placeValues(note.values, folder.fields);
        return {
          folder,
          fit,
          offers: valueOffers(values, placed, folder.fields, context).filter(
            it => !liveValue(placed, it.value.field),
          ),
        };
      },
    );
  }),
}));
