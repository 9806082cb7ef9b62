import {types} from 'mobx-state-tree';
import {limitOf} from '../../rules/limits';
import {findMatches} from '../../rules/note_inputs';
import {liveValues} from '../../rules/placing';
import {CONTENT_PARTS} from '../../rules/schemas/note';
import {cut} from '../../rules/text';
import {pick} from '../../utils/lists';

/** Find, within an open note. */
export default types
  .model('NoteFind', {
    /** Null while Find is closed. */
    find_query: types.maybeNull(types.string),
    match_index: 0,
  })
  .views(self => ({
    get matches() {
      if (!self.find_query) {
        return [];
      }
      const values = [
        ...liveValues(self.values, self.folder.fields),
        ...self.retained_values,
      ];
      return findMatches(
        {...pick(self, CONTENT_PARTS), values},
        self.find_query,
        self.root.locale,
      );
    },
    get current_match() {
      return self.matches[self.match_index];
    },
    get matching_inputs() {
      return new Set(self.matches.map(match => match.input));
    },
    /** current, other or null, for what shows any of these inputs. */
    markOf(...inputs) {
      if (inputs.includes(self.current_match?.input)) {
        return 'current';
      }
      return inputs.some(input => self.matching_inputs.has(input))
        ? 'other'
        : null;
    },
  }))
  .actions(self => ({
    find(query) {
      self.find_query = query && cut(query, 0, limitOf('query'));
      self.match_index = 0;
    },

    /** From a search result. The title is in sight already, so it starts below that. */
    showMatchesOf(query) {
      self.find(query);
      self.match_index = self.matches.findIndex(
        match => match.input !== 'title',
      );
      if (self.match_index < 0) {
        self.find(null);
      }
    },

    stepMatch(by) {
      const {length} = self.matches;
      self.match_index = length && (self.match_index + by + length) % length;
    },
  }));
