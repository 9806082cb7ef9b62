import {expect, test} from './support/fixture';
import {createFolder, startNote} from './support/steps';

const FIELDS = [
  ['Maker', 'Text'],
  ['Weight', 'Number'],
  ['Price', 'Currency'],
  ['Bought', 'Date'],
  ['Score', 'Rating'],
  ['Site', 'Link'],
  ['Keep', 'Yes/no'],
  ['Size', 'Choice', ['Small', 'Large']],
];
const TYPED = {
  Maker: 'Åsa',
  Weight: '1 234,5',
  Price: '€12',
  Site: 'example.com/page',
};
const STORED = {
  Maker: 'Åsa',
  Weight: '1234.5',
  Price: '12.00',
  Score: '4',
  Site: 'example.com/page',
};

async function reopen(app) {
  await app.tap('Back');
  await app.idle();
  await app.reload();
  await app.tap(/^Things/, /^Anvil/);
}

test('each of the eight field types is entered and cleared', async ({app}) => {
  await app.open('/?empty');
  await createFolder(app, 'Things', FIELDS);
  await startNote(app, 'Anvil', TYPED);
  await app.chooser('Bought').click();
  await app.pickMoment('date', '2024-02-29');
  await app.find('radio', '4 stars').click();
  await app.find('radio', 'No').click();
  await app.find('radio', 'Large').click();

  await reopen(app);
  for (const [name, text] of Object.entries(STORED)) {
    await expect(app.box(name)).toHaveValue(text);
    await app.type(name, '');
  }
  await expect(app.chooser('Bought')).toHaveText('29 Feb 2024');
  await app.tap('Clear Bought');
  await app.find('radio', 'No', {checked: true}).click();
  await app.find('radio', 'Large', {checked: true}).click();

  await reopen(app);
  for (const name of Object.keys(STORED)) {
    await expect(app.box(name)).toHaveValue('');
  }
  await app.sees('Today', 'Yesterday');
  await expect(app.find('radio', undefined, {checked: true})).toHaveCount(0);
});

test('input that turns invalid leaves the earlier value, and the rest saves', async ({
  app,
}) => {
  await app.open();
  await app.tap(/^Purchases/, /^Kettle/);
  await app.type('Price', '12');
  await app.sees('Saved');
  await app.keyboard.type('x');
  await expect(app.find('alert')).toContainText('Enter an amount');
  await app.type('Title', 'Red kettle');
  await app.tap('Back');
  await expect(app.button(/^Red kettle/)).toContainText('39.90');
});

test('a value takes another currency, and text is suggested from other notes', async ({
  app,
}) => {
  await app.open();
  await app.tap(/^Purchases/);
  await startNote(app, 'Teapot', {Price: '1200', Shop: 'fell'});
  await app.tap('Fell & Field', /^Currency: /);
  await app.type('Search', 'yen');
  await app.answer(/^JPY/);
  await expect(app.box('Shop')).toHaveValue('Fell & Field');
  await app.tap('Back');
  await expect(app.button(/^Teapot/)).toContainText('¥1,200');
});
