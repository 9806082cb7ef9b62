import {types} from 'mobx-state-tree';
import {suggestTags} from '../../db/suggestions';
import {fold} from '../../rules/folding';
import {withTags} from '../../rules/tags';
import {isSame} from '../../utils/compare';
import {flow} from '../flow';

const SUGGESTIONS = 8;

/** The tags of an open note. One that is being typed is saved like the rest. */
export default types
  .model('NoteTags')
  .volatile(() => ({
    /** `{text, others}` while a tag is being typed. */
    tag_entry: null,
  }))
  .views(self => ({
    get finished_tags() {
      return self.tag_entry?.others ?? self.tags;
    },
  }))
  .actions(self => {
    function put(others, text) {
      const tags = withTags(others, text);
      self.tag_entry = {text, others};
      if (!isSame(tags, self.tags)) {
        self.change({tags});
      }
    }

    return {
      typeTag: text =>
        self.root.toasts.unlessRefused(() => put(self.finished_tags, text)),

      finishTag() {
        self.tag_entry = null;
      },

      addTags(typed) {
        const accepted = self.typeTag(typed);
        self.tag_entry = accepted ? null : self.tag_entry;
        return accepted;
      },

      removeTag: tag =>
        self.asOneStep(() =>
          put(
            self.finished_tags.filter(other => other !== tag),
            self.tag_entry?.text ?? '',
          ),
        ),

      tagSuggestions: flow(function* (typed, taken) {
        const found = yield self.root.library.read(sql =>
          suggestTags(sql, typed, SUGGESTIONS + taken.length),
        );
        return found
          .filter(tag => !taken.some(other => fold(other) === fold(tag)))
          .slice(0, SUGGESTIONS);
      }),
    };
  });
