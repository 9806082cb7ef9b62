// Builds the release JavaScript of both phone apps, which needs neither SDK.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';
import {fileURLToPath} from 'node:url';

const ROOT = fileURLToPath(new URL('..', import.meta.url));
const NOT_FOR_PHONES = ['dev', 'test', 'bench'];
const HERMESC = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function inPackage(name, file) {
  const manifest = createRequire(import.meta.url).resolve(
    `${name}/package.json`,
  );
  return path.join(path.dirname(manifest), file);
}

function run(program, args) {
  execFileSync(program, args, {cwd: ROOT, stdio: 'inherit'});
}

// As in the native builds, minifying is left to Hermes.
function bundle(platform, output) {
  mkdirSync(path.dirname(output), {recursive: true});
  run(process.execPath, [
    inPackage('react-native', 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${output}`,
    `--sourcemap-output=${output}.map`,
    `--assets-dest=${path.dirname(output)}`,
  ]);
}

function strayModules(sourceMap) {
  return JSON.parse(readFileSync(sourceMap, 'utf8'))
    .sources.map(source => path.relative(ROOT, path.resolve(ROOT, source)))
    .filter(source => NOT_FOR_PHONES.includes(source.split(path.sep)[0]));
}

function compile(source, output) {
  const hermesc = inPackage(
    'hermes-compiler',
    `hermesc/${HERMESC[process.platform]}`,
  );
  run(hermesc, ['-emit-binary', '-O', '-w', '-out', output, source]);
}

for (const platform of ['ios', 'android']) {
  const source = path.join(ROOT, 'build', platform, 'index.jsbundle');
  const bytecode = path.join(ROOT, 'build', platform, 'index.hbc');

  bundle(platform, source);
  const strays = strayModules(`${source}.map`);
  if (strays.length > 0) {
    console.error(
      `The ${platform} bundle must not hold:\n${strays.join('\n')}`,
    );
    process.exit(1);
  }
  compile(source, bytecode);

  const megabytes = (statSync(bytecode).size / 1e6).toFixed(1);
  console.log(`${path.relative(ROOT, bytecode)}: ${megabytes} MB`);
}
