import {types} from 'mobx-state-tree';
import {measureFolderEdit} from '../../db/folder_edits';
import {createFolder} from '../../db/folders';
import {
  deleteTemplate,
  readTemplates,
  writeTemplates,
} from '../../db/templates';
import {localCurrency} from '../../rules/currencies';
import {checkLimit} from '../../rules/limits';
import {nameProblem} from '../../rules/names';
import {BUILT_IN_TEMPLATES, newFolder, shapeField} from '../../rules/templates';
import {numberRepeats, tidy} from '../../rules/text';
import {isSame} from '../../utils/compare';
import {newId} from '../../utils/ids';
import {moved, pick, withItem, without} from '../../utils/lists';
import Store from '../Store';
import {attempt, flow} from '../flow';

const LOOK = ['icon', 'color', 'starts_with_ingredients'];
const DETAILS = ['id', 'name', 'fields', ...LOOK];

/** A folder in the folder editor. Nothing is stored until `save`. */
export default Store.named('FolderDraft')
  .props({
    folder_id: types.maybe(types.string),
    template_id: types.maybe(types.string),
    id: '',
    name: '',
    icon: '',
    color: '',
    starts_with_ingredients: false,
    fields: types.array(types.frozen()),
    /** Whether Save has been tapped with a name that will not do. */
    was_refused: false,
  })
  .volatile(() => ({original: null, template: null, own_templates: []}))
  .views(self => ({
    get folder() {
      return {...pick(self, DETAILS), fields: [...self.fields]};
    },
    get is_changed() {
      return !isSame(self.folder, self.original);
    },
    get name_problem() {
      return nameProblem(
        self.name,
        without(self.root.folders.all, self.id),
        'folder',
      );
    },
    get templates() {
      return [...BUILT_IN_TEMPLATES, ...self.own_templates];
    },
    get default_currency() {
      return localCurrency(self.root.locale);
    },
    savedField: id =>
      self.root.folders.get(self.id)?.fields.find(field => field.id === id),
  }))
  .actions(self => {
    let templateFields = [];

    const changeTemplates = job =>
      self.root.library.change(job).then(self.loadTemplates);

    const setFields = fields =>
      self.root.toasts.unlessRefused(() => {
        checkLimit('fields', fields.length);
        self.fields = fields;
      });

    return {
      afterCreate() {
        self.original = pick(
          self.root.folders.get(self.folder_id) ?? newFolder(),
          DETAILS,
        );
        Object.assign(self, self.original);
        if (self.template_id) {
          self.applyTemplate(
            self.templates.find(({id}) => id === self.template_id),
          );
          self.original = self.folder;
        }
      },

      setName(name) {
        self.name = name;
      },

      setIcon(icon) {
        self.icon = icon;
      },

      setStartsWithIngredients(isOn) {
        self.starts_with_ingredients = isOn;
      },

      setColor(color) {
        self.color = color;
      },

      loadTemplates: flow(function* () {
        self.own_templates = yield self.root.library.read(readTemplates);
      }),

      /** Replaces what an earlier template filled in, and keeps the user's own. */
      applyTemplate(template) {
        const own = self.fields.filter(
          field => !templateFields.includes(field),
        );
        const nameFrom = it =>
          numberRepeats(self.root.folders.all.map(folder => folder.name))(
            it?.folder_name ?? it?.name ?? '',
          );
        templateFields = template.fields
          .filter(field => !nameProblem(field.name, own))
          .map(field => shapeField(field, self.default_currency));
        setFields([...own, ...templateFields]);
        const earlier = {...self.original, ...self.template};
        const untouched = LOOK.filter(key => self[key] === earlier[key]);
        if (self.folder_id) {
          self.starts_with_ingredients =
            self.original.starts_with_ingredients ||
            template.starts_with_ingredients;
        } else {
          Object.assign(self, pick(template, untouched));
          self.name =
            self.name === nameFrom(self.template)
              ? nameFrom(template)
              : self.name;
        }
        self.template = template;
      },

      putField(draft) {
        const field = shapeField(
          {...draft, name: tidy(draft.name)},
          self.default_currency,
          self.savedField(draft.id),
        );
        const {renamed_options} = draft;
        return setFields(
          withItem(
            self.fields,
            renamed_options?.length ? {...field, renamed_options} : field,
          ),
        );
      },

      removeField: id => setFields(without(self.fields, id)),

      moveField: (from, to) => setFields(moved(self.fields, from, to)),

      saveAsTemplate: attempt(
        self,
        'The template was not saved',
        function* (name) {
          const fields = self.fields.map(it =>
            pick(it, ['name', 'type', 'options', 'currency']),
          );
          const template = {
            id: newId(),
            name: tidy(name),
            ...pick(self, LOOK),
            fields,
          };
          yield changeTemplates(sql => writeTemplates(sql, [template]));
          self.root.toasts.show({
            message: `Saved the template ${template.name}`,
          });
        },
      ),

      removeTemplate: attempt(
        self,
        'The template was not deleted',
        function* (template) {
          yield changeTemplates(sql => deleteTemplate(sql, template.id));
          self.root.undo.offer(`Deleted the template ${template.name}`, () =>
            changeTemplates(sql => writeTemplates(sql, [template])),
          );
        },
      ),

      /**
       * Says whether the folder was saved. If that would convert or retain any
       * values, `confirm({converted, retained})` is asked first.
       */
      save: flow(function* (confirm) {
        const {jobs, library, toasts} = self.root;
        const {folder} = self;
        self.was_refused = !!self.name_problem;
        if (self.name_problem) {
          return false;
        }
        try {
          if (self.folder_id) {
            const impact = yield jobs.run('Checking values', () =>
              library.read(sql => measureFolderEdit(sql, folder)),
            );
            if (
              impact.converted + impact.retained > 0 &&
              !(yield confirm(impact))
            ) {
              return false;
            }
            yield self.is_changed && self.root.folders.saveEdit(folder);
          } else {
            yield library.change((sql, now) => createFolder(sql, folder, now));
          }
        } catch (error) {
          toasts.showFailure(
            'The folder was not saved; nothing has changed',
            error,
          );
          return false;
        }
        self.original = folder;
        return true;
      }),
    };
  });
