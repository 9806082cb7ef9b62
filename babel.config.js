module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // The HTML parser is published with `export * as`.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
