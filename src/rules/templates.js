import {newId} from '../utils/ids';
import {typeOf} from './field_types';

const field = (name, type, options = []) => ({name, type, options});

export const BUILT_IN_TEMPLATES = [
  {
    id: 'book',
    name: 'Book',
    folder_name: 'Books',
    icon: 'book',
    color: 'amber',
    fields: [
      field('Author', 'text'),
      field('Rating', 'rating'),
      field('Status', 'choice', ['To read', 'Reading', 'Finished']),
      field('Finished on', 'date'),
      field('Link', 'link'),
    ],
  },
  {
    id: 'recipe',
    name: 'Recipe',
    folder_name: 'Recipes',
    icon: 'chef',
    color: 'rust',
    starts_with_ingredients: true,
    fields: [
      field('Servings', 'number'),
      field('Minutes', 'number'),
      field('Rating', 'rating'),
      field('Source', 'link'),
    ],
  },
  {
    id: 'purchase',
    name: 'Purchase',
    folder_name: 'Purchases',
    icon: 'receipt',
    color: 'blue',
    fields: [
      field('Price', 'currency'),
      field('Bought on', 'date'),
      field('Shop', 'text'),
      field('Warranty ends', 'date'),
      field('Link', 'link'),
    ],
  },
  {
    id: 'meeting',
    name: 'Meeting',
    folder_name: 'Meetings',
    icon: 'people',
    color: 'violet',
    fields: [
      field('Date', 'date'),
      field('With', 'text'),
      field('Follow up', 'boolean'),
    ],
  },
  {
    id: 'log',
    name: 'Contact-free Log',
    folder_name: 'Log',
    icon: 'notebook',
    color: 'rose',
    fields: [
      field('Date', 'date'),
      field('Kind', 'text'),
      field('Amount', 'number'),
    ],
  },
  {
    id: 'blank',
    name: 'Blank',
    folder_name: '',
    icon: 'folder',
    color: 'teal',
    fields: [],
  },
].map(template => ({
  starts_with_ingredients: false,
  built_in: true,
  ...template,
}));

export const INBOX = {name: 'Inbox', icon: 'inbox', color: 'slate', fields: []};

/** A field with only the settings that its type uses. */
export const shapeField = (draft, defaultCurrency, saved) => ({
  id: draft.id ?? newId(),
  name: draft.name,
  type: draft.type,
  options: typeOf(draft).has_options ? draft.options : [],
  // A number that was once money remembers its currency, for the way back.
  currency: typeOf(draft).has_currency
    ? (draft.currency ?? defaultCurrency)
    : (saved?.currency ?? null),
});

export const newFolder = details => ({
  id: newId(),
  name: '',
  icon: 'folder',
  color: 'teal',
  starts_with_ingredients: false,
  fields: [],
  ...details,
});
