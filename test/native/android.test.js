import {
  captures,
  KOTLIN_DIR,
  namesIn,
  pngHeader,
  read,
  readAll,
  RES_DIR,
} from './project';

const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

const manifest = read('android/app/src/main/AndroidManifest.xml');
const gradle = read('android/app/build.gradle');
const properties = read('android/gradle.properties');
const kotlin = readAll(KOTLIN_DIR, '.kt');
const allXml = [
  manifest,
  ...namesIn(RES_DIR).map(dir => readAll(`${RES_DIR}/${dir}`, '.xml')),
].join('\n');

function resourcesIn(dir) {
  const [kind] = dir.split('-');
  if (kind !== 'values') {
    return namesIn(`${RES_DIR}/${dir}`).map(
      name => `${kind}/${name.split('.')[0]}`,
    );
  }
  const values = readAll(`${RES_DIR}/${dir}`, '.xml').matchAll(
    /<(\w+) name="(\w+)"/g,
  );
  return Array.from(values, ([, tag, name]) => `${tag}/${name}`);
}

test('a release asks only for what reminders need, and drops network and storage', () => {
  const both = manifest + read('android/app/src/release/AndroidManifest.xml');
  const removed = captures(both, /permission\.(\w+)" tools:node="remove"/g);
  const kept = captures(both, /permission\.(\w+)"/g).filter(
    name => !removed.includes(name),
  );

  expect(kept).toEqual([
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
  ]);
  expect(removed).toEqual(
    expect.arrayContaining(['INTERNET', 'WRITE_EXTERNAL_STORAGE']),
  );
});

test('the app claims links, shared text and notes, and no reminders', () => {
  const actions = new Set(
    captures(manifest, /<action android:name="[\w.]+\.(\w+)"/g),
  );
  expect([...actions]).toEqual([
    'MAIN',
    'VIEW',
    'SEND',
    'CREATE_NOTE',
    'APPEND_NOTE',
  ]);
  expect(captures(manifest, /android:scheme="(.+?)"/g)).toEqual(['sheaf']);
  for (const action of captures(
    manifest,
    /("com\.google\.android\.gms\..+?")/g,
  )) {
    expect(kotlin).toContain(action);
  }
});

test('every resource that is referred to exists', () => {
  const defined = namesIn(RES_DIR).flatMap(resourcesIn);
  const used = captures(allXml, /@(\w+\/\w+)/g);
  expect(used).toContain('xml/shortcuts');
  expect(used.filter(name => !defined.includes(name))).toEqual([]);
});

test('every class that the manifest or a shortcut names exists', () => {
  const named = captures(
    allXml,
    /(?:name="|targetClass="app\.sheaf\.notes)\.(\w+)"/g,
  );
  expect(new Set(named)).toEqual(new Set(captures(kotlin, /^class (\w+)/gm)));
});

test('SQLite has FTS5', () => {
  expect(properties).toMatch(/^nitroSqliteFlags="-DSQLITE_ENABLE_FTS5=1"$/m);
});

test('the window is edge to edge, and hears of the keyboard', () => {
  expect(properties).toMatch(/^edgeToEdgeEnabled=true$/m);
  expect(manifest).toContain('android:windowSoftInputMode="adjustResize"');
});

test('fonts come from assets/', () => {
  const [dir] = captures(gradle, /assets\.srcDir\("(.+)"\)/g);
  expect(namesIn(`android/app/${dir}/fonts`)).toContain('Inter-Regular.ttf');
});

test('a release is never signed with the debug key', () => {
  const [release] = captures(gradle, /buildTypes \{.*release \{(.+?)\}/gs);
  expect(release.trim()).toBe(
    'signingConfig = signingConfigs.findByName("release")',
  );
});

test.each([
  ['mipmap', 'ic_launcher', 48],
  ['mipmap', 'ic_launcher_round', 48],
  ['mipmap', 'ic_launcher_foreground', 108],
  ['mipmap', 'ic_launcher_monochrome', 108],
  ['drawable', 'ic_notification', 24],
  ['drawable', 'launch_icon', 96],
])('%s/%s is %i dp at every density', (kind, name, dp) => {
  for (const [density, scale] of Object.entries(DENSITIES)) {
    expect(pngHeader(`${RES_DIR}/${kind}-${density}/${name}.png`)).toEqual({
      width: dp * scale,
      height: dp * scale,
      has_alpha: true,
    });
  }
});
