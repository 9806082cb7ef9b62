import {Refusal} from './refusal';

const MB = 1024 * 1024;

const LIMITS = {
  attachment: [25 * MB, 'A file can be up to 25 MB.'],
  backup_record: [32 * MB, 'A note with its formatting can be up to 32 MB.'],
  checklist_lines: [1000, 'A note can hold up to 1,000 checklist items.'],
  fields: [100, 'A folder can have up to 100 fields.'],
  import_columns: [500, 'A table can have up to 500 columns.'],
  import_depth: [40, 'Folders in a zip can nest up to 40 deep.'],
  import_notes: [200000, 'An import can have up to 200,000 notes or files.'],
  import_text: [100 * MB, 'A CSV or text file can be up to 100 MB.'],
  link_text: [100000, 'A link can carry up to 100,000 characters.'],
  name: [60, 'A name can be up to 60 characters.'],
  query: [500, 'A search can be up to 500 characters.'],
  short_text: [10000, 'A value or an item can be up to 10,000 characters.'],
  tags: [200, 'A note can have up to 200 tags.'],
  title: [500, 'A title can be up to 500 characters.'],
  writing: [1000000, 'A note can hold up to 1,000,000 characters.'],
};

export const limitOf = name => LIMITS[name][0];

/** The refusal's words if `amount` is past the limit, otherwise null. */
export const pastLimit = (name, amount) =>
  amount > limitOf(name) ? LIMITS[name][1] : null;

export function checkLimit(name, amount) {
  const problem = pastLimit(name, amount);
  if (problem) {
    throw new Refusal(problem);
  }
}
