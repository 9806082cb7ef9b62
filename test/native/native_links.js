import {
  captures,
  KOTLIN_DIR,
  read,
  readAll,
  RES_DIR,
  SWIFT_DIR,
} from './project';

export const EXAMPLE_VALUES = {
  folder: 'Books',
  name: 'Books',
  note: 'Dune',
  title: 'Salt & pepper',
  text: 'a & b = 100% + more\nCrème brûlée 🍮',
};

function calls(source, callPattern, namePattern) {
  return Array.from(source.matchAll(callPattern), ([, action, values]) => ({
    action,
    names: captures(values, namePattern),
  }));
}

// Both platforms leave out empty values, so a text can also arrive alone.
function withShortForm({action, names}) {
  return names.length > 1
    ? [
        {action, names},
        {action, names: ['text']},
      ]
    : [{action, names}];
}

// An example of every link that the Swift, Kotlin and XML files can produce.
export function nativeLinks(values = EXAMPLE_VALUES) {
  return [
    ...calls(
      readAll(SWIFT_DIR, '.swift'),
      /SheafLink\.make\("(.+?)"([^)]*)/g,
      /"(\w+)":/g,
    ),
    ...calls(
      readAll(KOTLIN_DIR, '.kt'),
      /sheafLink\("(.+?)"(.*)/g,
      /"(\w+)" to /g,
    ),
    ...calls(
      read(`${RES_DIR}/xml/shortcuts.xml`),
      /"sheaf:\/\/([\w-]+)([^"]*)/g,
      /(\w+)=/g,
    ),
  ]
    .flatMap(withShortForm)
    .map(({action, names}, index) => {
      const query = names.map(
        name => `${name}=${encodeURIComponent(values[name])}`,
      );
      return `sheaf://${action}?${[...query, `id=native-${index}`].join('&')}`;
    });
}
