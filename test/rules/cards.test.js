import {cardValues} from '../../src/rules/cards';

test('a card isolates right-to-left text, and no other', () => {
  const fields = ['a', 'b'].map(id => ({id, name: id, type: 'text'}));
  const values = ['سندان', 'Anvil'].map((data, at) => ({
    field_id: fields[at].id,
    type: 'text',
    data,
  }));
  expect(cardValues(values, {fields}, 'en').map(it => it.text)).toEqual([
    '\u2068سندان\u2069',
    'Anvil',
  ]);
});
