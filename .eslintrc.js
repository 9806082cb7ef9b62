// Each layer of src/ may import only the layers listed for it.
const LAYERS = {
  screens: ['components', 'stores', 'rules', 'theme', 'utils'],
  components: ['stores', 'rules', 'theme', 'utils'],
  stores: ['db', 'files', 'rules', 'utils'],
  files: ['db', 'rules', 'utils'],
  db: ['rules', 'utils'],
  rules: ['utils'],
  device: ['rules', 'theme', 'utils'],
  web_view: ['rules', 'utils'],
  theme: [],
  utils: [],
};
const DRAWN_LAYERS = ['screens', 'components', 'device', 'theme'];

const NOT_ON_A_PHONE = 'Hermes or React Native does not have this.';
const MISSING_GLOBALS = [
  'Buffer',
  'TextDecoder',
  'crypto',
  'document',
  'localStorage',
  'location',
  'navigator',
  'process',
  'structuredClone',
  'window',
];
const MISSING_PROPERTIES = [
  {property: 'toSorted'},
  {property: 'formatToParts'},
  {object: 'Array', property: 'fromAsync'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Object', property: 'groupBy'},
  {object: 'Promise', property: 'withResolvers'},
  ...[
    'DisplayNames',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map(property => ({object: 'Intl', property})),
];

const DROPPED_ERRORS = [
  'CatchClause[param=null]',
  'CallExpression[callee.property.name="catch"] > :function[params.length=0]',
  'CallExpression[callee.property.name="catch"] > Identifier[name="noop"]',
].map(selector => ({selector, message: 'Give the error to the log service.'}));
const ASYNC_IN_STORE = {
  selector: ':function[async=true]',
  message: 'Use flow, so that the order of locks is checked after each yield.',
};

function layerRules([layer, allowed]) {
  const refused = [...Object.keys(LAYERS), 'dev', 'test', 'bench'].filter(
    other => other !== layer && !allowed.includes(other),
  );
  const patterns = [
    {
      group: refused.map(other => `**/../${other}/**`),
      message: `src/${layer} may import only: ${allowed.join(', ') || 'itself'}.`,
    },
  ];
  if (!DRAWN_LAYERS.includes(layer)) {
    patterns.push({
      group: ['react', 'react-native*', '@react-native*/*'],
      message: 'This layer runs without React Native.',
    });
  }
  return {
    files: [`src/${layer}/**`],
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

module.exports = {
  root: true,
  globals: {atob: 'readonly', btoa: 'readonly'},
  extends: '@react-native',
  plugins: ['import'],
  settings: {'import/ignore': ['node_modules']},
  env: {es2022: true},
  ignorePatterns: ['build/', 'test-results/', 'android/', 'ios/'],
  rules: {
    'no-unused-vars': ['error', {ignoreRestSiblings: true}],
    'import/default': 'error',
    'import/named': 'error',
    'import/no-cycle': ['error', {ignoreExternal: true}],
  },
  overrides: [
    {
      files: ['src/**', './index.js'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...MISSING_GLOBALS.map(name => ({name, message: NOT_ON_A_PHONE})),
        ],
        'no-restricted-properties': [
          'error',
          ...MISSING_PROPERTIES.map(it => ({...it, message: NOT_ON_A_PHONE})),
        ],
        'no-restricted-syntax': ['error', ...DROPPED_ERRORS],
        'react-native/no-raw-text': ['error', {skip: ['HeaderTitle', 'Txt']}],
      },
    },
    ...Object.entries(LAYERS).map(layerRules),
    {
      files: ['src/stores/**'],
      rules: {
        'no-restricted-syntax': ['error', ...DROPPED_ERRORS, ASYNC_IN_STORE],
      },
    },
    {
      files: ['src/web_view/**'],
      env: {browser: true},
      rules: {'no-restricted-globals': 'off'},
    },
    {
      files: ['dev/**', 'test/**', 'bench/**'],
      env: {browser: true, node: true},
    },
    {files: ['test/support/*'], env: {jest: true}},
    {
      files: ['*.mjs'],
      env: {node: true},
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
    },
  ],
};
