// Bundles src/web_view/ into a string for the editor's HTML. Hermes keeps no
// source of functions, so the app cannot make that string itself.
import {mkdirSync, writeFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {build} from 'vite';

const fromRoot = path => fileURLToPath(new URL(`../${path}`, import.meta.url));

const [{output}] = await build({
  configFile: false,
  logLevel: 'warn',
  build: {
    write: false,
    target: ['chrome80', 'safari16.4'],
    lib: {
      entry: fromRoot('src/web_view/index.js'),
      formats: ['iife'],
      name: 'webView',
    },
  },
});
mkdirSync(fromRoot('build'), {recursive: true});
writeFileSync(fromRoot('build/web_view.json'), JSON.stringify(output[0].code));
