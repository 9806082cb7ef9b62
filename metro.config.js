const {execFileSync} = require('node:child_process');
const {getDefaultConfig} = require('@react-native/metro-config');

execFileSync(process.execPath, ['scripts/web_view.mjs'], {cwd: __dirname});

module.exports = getDefaultConfig(__dirname);
