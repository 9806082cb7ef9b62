import {transformAsync} from '@babel/core';
import {execFileSync} from 'node:child_process';
import {defineConfig, transformWithOxc} from 'vite';

execFileSync(process.execPath, ['../scripts/web_view.mjs'], {
  cwd: import.meta.dirname,
});

// Libraries ship their own .web.js files; the app has none.
const extensions = ['.web.js', '.mjs', '.js', '.json'];
const moduleTypes = {'.js': 'jsx', '.png': 'dataurl'};

const jsxInJs = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: {id: {include: /\.js$/, exclude: /node_modules/}},
    handler: (code, id) => transformWithOxc(code, id, {lang: 'jsx'}),
  },
};

// Without Reanimated's Babel plugin, these libraries silently do not move.
const worklets = {
  name: 'worklets',
  transform: {
    filter: {
      id: /node_modules\/react-native-(reanimated|draggable-flatlist|actions-sheet)\/.*\.js$/,
      code: /use(Animated\w+|DerivedValue)\(/,
    },
    async handler(source, filename) {
      const {code, map} = await transformAsync(source, {
        filename,
        configFile: false,
        babelrc: false,
        sourceMaps: true,
        parserOpts: {plugins: ['jsx']},
        plugins: [
          [
            'react-native-worklets/plugin',
            {omitNativeOnlyData: true, disableSourceMaps: true},
          ],
        ],
      });
      return {code, map};
    },
  },
};

const address = {
  host: '127.0.0.1',
  port: Number(process.env.PORT ?? 5311),
  strictPort: !!process.env.PORT,
};

export default defineConfig(({command, mode}) => ({
  root: import.meta.dirname,
  publicDir: false,
  clearScreen: false,
  define: {__DEV__: String(mode !== 'production'), global: 'globalThis'},
  plugins: [jsxInJs, command === 'build' && worklets],
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
  },
  optimizeDeps: {
    // The first scan sees neither the workers' imports nor those that JSX adds.
    include: ['fflate', 'react/jsx-runtime'],
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: {moduleTypes, resolve: {extensions}, plugins: [worklets]},
  },
  worker: {format: 'es'},
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 5000,
    reportCompressedSize: false,
    rolldownOptions: {moduleTypes, checks: {moduleLevelDirective: false}},
  },
  server: address,
  preview: address,
}));
