import {EXAMPLE_VALUES, nativeLinks} from './native_links';
import {captures, read} from './project';

const PARAMETERS = {
  append: ['note', 'text'],
  'create-folder': ['name'],
  'create-note': ['folder', 'title', 'text'],
  'open-folder': ['name'],
  'open-note': ['note'],
  'quick-note': ['text'],
};

const links = nativeLinks().map(link => new URL(link));

test('the native files produce the five actions and Quick note, and no other', () => {
  expect(new Set(links.map(link => link.host))).toEqual(
    new Set(Object.keys(PARAMETERS)),
  );
});

test('each link carries only the parameters of its action', () => {
  for (const link of links) {
    const {id, ...values} = Object.fromEntries(link.searchParams);
    expect(PARAMETERS[link.host]).toEqual(
      expect.arrayContaining(Object.keys(values)),
    );
    expect(EXAMPLE_VALUES).toMatchObject(values);
  }
});

test('Swift and JavaScript agree on the queue, its wake-up link and the voice setting', () => {
  const swift = captures(
    read('ios/Sheaf/IntentQueue.swift'),
    /static let \w+ = "(.+)"/g,
  );
  expect(swift).toHaveLength(3);
  expect(
    captures(read('src/device/links.js'), /^const \w+ = '(.+)'/gm),
  ).toEqual(swift);
});
