import {typeOf} from './field_types';

const BUILT_IN = [
  {id: 'updated', name: 'Last updated', type: 'date'},
  {id: 'created', name: 'Created', type: 'date'},
  {id: 'title', name: 'Title', type: 'text'},
];

/** What a folder can be sorted by. Choosing the current one again reverses it. */
export function sortChoices({fields, sort_by, sort_descending}) {
  const all = [...BUILT_IN, ...fields];
  const current = all.find(({id}) => id === sort_by) ?? all[0];
  return all.map(choice => ({
    ...choice,
    is_current: choice === current,
    next_descending:
      choice === current
        ? !sort_descending
        : !!typeOf(choice).starts_descending,
  }));
}
