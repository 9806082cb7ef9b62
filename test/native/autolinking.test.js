import {execFileSync} from 'node:child_process';
import {existsSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {captures, namesIn, read, ROOT} from './project';

const TIMEOUT_MS = 120_000;

function reactNative(...args) {
  return execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...args],
    {
      cwd: ROOT,
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
}

function providersOf({platforms}) {
  const file = `${platforms.android.sourceDir}/src/main/AndroidManifest.xml`;
  const tags = existsSync(file)
    ? captures(read(file), /<provider([^>]+)/g)
    : [];
  return tags.map(tag => ({
    name: tag.match(/android:name="(.+?)"/)[1],
    authority: tag.match(/android:authorities="(.+?)"/)[1],
  }));
}

let libraries;

beforeAll(() => {
  libraries = Object.values(JSON.parse(reactNative('config')).dependencies);
}, TIMEOUT_MS);

test('every dependency with native code is linked on both platforms', () => {
  const withNativeCode = Object.keys(
    JSON.parse(read('package.json')).dependencies,
  ).filter(
    name =>
      name !== 'react-native' &&
      namesIn(`node_modules/${name}`, '.podspec').length > 0,
  );
  const linked = libraries
    .filter(({platforms}) => platforms.ios && platforms.android)
    .map(({name}) => name);

  expect(linked).toContain('react-native-nitro-sqlite');
  expect(linked.sort()).toEqual(withNativeCode.sort());
});

test('no two Android providers are left with the same authority', () => {
  const removed = captures(
    read('android/app/src/main/AndroidManifest.xml'),
    /<provider\s+android:name="(.+?)"[^>]+tools:node="remove"/g,
  );
  const authorities = libraries
    .flatMap(providersOf)
    .filter(({name}) => !removed.some(fullName => fullName.endsWith(name)))
    .map(({authority}) => authority);

  expect(authorities).toContain('${applicationId}.fileprovider');
  expect(authorities).toEqual([...new Set(authorities)]);
});

test(
  'codegen accepts the interface of every library',
  () => {
    const output = mkdtempSync(`${tmpdir()}/sheaf-codegen-`);
    try {
      reactNative('codegen', '--platform=all', `--outputPath=${output}`);
      const generated = `${output}/build/generated/ios/ReactCodegen`;
      expect(read(`${generated}/RCTThirdPartyComponentsProvider.mm`)).toContain(
        '"MenuView"',
      );
      expect(namesIn(generated)).toContain('ReactNativeFsSpec');
      expect(
        namesIn(`${output}/android/app/build/generated/source/codegen/jni`),
      ).toContain('ReactNativeFsSpec.h');
    } finally {
      rmSync(output, {recursive: true});
    }
  },
  TIMEOUT_MS,
);
