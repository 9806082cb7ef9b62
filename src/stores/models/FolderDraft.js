import {types} from 'mobx-state-tree';
import {measureFolderEdit, saveFolderEdit} from '../../db/folder_edits';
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

const LOOK = ['icon', 'color', 'starts_with_ingredients'];
const DETAILS = ['id', 'name', 'fields', ...LOOK];

/** A folder in the folder editor. Nothing is stored until `save`. */
export default Store.named('FolderDraft')
  .props({
    folder_id: types.maybe(types.string),
    template_id: types.maybe(types.string),
  })
  .volatile(self => {
    const original = pick(
      self.root.folders.get(self.folder_id) ?? newFolder(),
      DETAILS,
    );
    return {
      ...original,
      original,
      template: null,
      own_templates: [],
      was_refused: false,
    };
  })
  .views(self => ({
    get folder() {
      return pick(self, DETAILS);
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
      self.root.write(job).then(self.loadTemplates);

    const setFields = fields =>
      self.root.toasts.unlessRefused(() => {
        checkLimit('fields', fields.length);
        self.fields = fields;
      });

    return {
      afterCreate() {
        if (self.template_id) {
          self.applyTemplate(
            self.templates.find(({id}) => id === self.template_id),
          );
          self.original = self.folder;
        }
      },

      loadTemplates: async () =>
        self.set({own_templates: await self.root.db.read(readTemplates)}),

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
          self.set(pick(template, untouched));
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

      saveAsTemplate: name =>
        self.root.toasts.attempt('The template was not saved', async () => {
          const fields = self.fields.map(it =>
            pick(it, ['name', 'type', 'options', 'currency']),
          );
          const template = {
            id: newId(),
            name: tidy(name),
            ...pick(self, LOOK),
            fields,
          };
          await changeTemplates(sql => writeTemplates(sql, [template]));
          self.root.toasts.show({
            message: `Saved the template ${template.name}`,
          });
        }),

      removeTemplate: template =>
        self.root.toasts.attempt('The template was not deleted', async () => {
          await changeTemplates(sql => deleteTemplate(sql, template.id));
          self.root.toasts.offerUndo(
            `Deleted the template ${template.name}`,
            () => changeTemplates(sql => writeTemplates(sql, [template])),
          );
        }),

      /**
       * Says whether the folder was saved. If that would convert or retain any
       * values, `confirm({converted, retained})` is asked first.
       */
      async save(confirm) {
        const {db, jobs, notes, toasts} = self.root;
        const {folder} = self;
        self.set({was_refused: !!self.name_problem});
        if (self.name_problem) {
          return false;
        }
        try {
          if (self.folder_id) {
            const impact = await jobs.show('Checking values', () =>
              db.read(sql => measureFolderEdit(sql, folder)),
            );
            if (
              impact.converted + impact.retained > 0 &&
              !(await confirm(impact))
            ) {
              return false;
            }
            await jobs.show('Saving the folder', report =>
              notes.write((sql, now) =>
                saveFolderEdit(sql, folder, now, report),
              ),
            );
          } else {
            await self.root.write((sql, now) => createFolder(sql, folder, now));
          }
        } catch (error) {
          toasts.fail('The folder was not saved; nothing has changed', error);
          return false;
        }
        self.set({original: folder});
        return true;
      },
    };
  });
