import {
  captures,
  namesIn,
  pngHeader,
  read,
  readAll,
  SWIFT_DIR,
} from './project';

const project = read('ios/Sheaf.xcodeproj/project.pbxproj');
const info = read('ios/Sheaf/Info.plist');
const podfile = read('ios/Podfile');
const swift = readAll(SWIFT_DIR, '.swift');
const fonts = namesIn('assets/fonts', '.ttf');

function infoStrings(key) {
  const [value] = captures(
    info,
    new RegExp(`<key>${key}</key>\\s*(<(\\w+)>.*?</\\2>)`, 'gs'),
  );
  return captures(value, /<string>(.*?)<\/string>/g);
}

function builtIn(phase) {
  return captures(project, new RegExp(`/\\* (\\S+) in ${phase} \\*/,`, 'g'));
}

test('the project defines, once, every object that it refers to', () => {
  const defined = captures(project, /^\t\t([0-9A-F]{24}) /gm);
  const mentioned = new Set(captures(project, /\b([0-9A-F]{24})\b/g));
  expect(defined.sort()).toEqual([...mentioned].sort());
});

test('every source file is compiled', () => {
  expect(builtIn('Sources').sort()).toEqual(
    [...namesIn(SWIFT_DIR, '.swift'), ...namesIn(SWIFT_DIR, '.m')].sort(),
  );
});

test('every font is copied from assets/ and registered', () => {
  expect(project).toContain('path = ../assets/fonts;');
  expect(builtIn('Resources')).toEqual(
    expect.arrayContaining([...fonts, 'OFL.txt']),
  );
  expect(infoStrings('UIAppFonts').sort()).toEqual([...fonts].sort());
});

test('the Podfile and the project ask for the same iOS', () => {
  const targets = captures(project, /IPHONEOS_DEPLOYMENT_TARGET = (.+);/g);
  expect([...new Set(targets)]).toEqual(
    captures(podfile, /platform :ios, '(.+)'/g),
  );
});

test('SQLite has FTS5, and keeps its files in Application Support', () => {
  const [pod] = captures(podfile, /target\.name == '(\w+)'/g);
  expect(namesIn('node_modules/react-native-nitro-sqlite', '.podspec')).toEqual(
    [`${pod}.podspec`],
  );
  expect(podfile).toMatch(
    /SQLITE_ENABLE_FTS5=1.*post_install.*enable_fts5\(installer\)/s,
  );
  expect(infoStrings('RNNitroSQLite_DatabaseLocation')).toEqual([
    'ApplicationSupport',
  ]);
});

test('links and the icon shortcut reach the scene delegate', () => {
  const [shortcut] = infoStrings('UIApplicationShortcutItemType');
  expect(infoStrings('CFBundleURLSchemes')).toEqual(['sheaf']);
  expect(infoStrings('UISceneDelegateClassName')).toEqual([
    '$(PRODUCT_MODULE_NAME).SceneDelegate',
  ]);
  expect(read('ios/Sheaf/SceneDelegate.swift')).toContain(`"${shortcut}"`);
});

test('all five intents have phrases, which name the app and claim no reminders', () => {
  const intents = captures(swift, /struct (\w+): AppIntent /g);
  expect(intents).toHaveLength(5);
  expect(captures(swift, /intent: (\w+)\(\)/g).sort()).toEqual(intents.sort());

  const phrases = captures(swift, /phrases: \[(.+?)\]/gs).flatMap(list =>
    captures(list, /"(.+)"/g),
  );
  expect(phrases.length).toBeGreaterThanOrEqual(5);
  for (const phrase of phrases) {
    expect(phrase).toContain('\\(.applicationName)');
    expect(phrase).not.toMatch(/remind/i);
  }
});

test('the refusal is word for word that of the app', () => {
  expect(swift).toContain('"This app\'s voice access is turned off"');
});

test('every usage text gives a reason', () => {
  const keys = captures(info, /<key>(\w+UsageDescription)</g);
  expect(keys).toContain('NSPhotoLibraryUsageDescription');
  for (const key of keys) {
    expect(infoStrings(key)[0]).toMatch(/^Sheaf .+\.$/);
  }
});

test('the privacy manifest ships, covers the free-space check and collects nothing', () => {
  const privacy = read('ios/Sheaf/PrivacyInfo.xcprivacy');
  expect(builtIn('Resources')).toContain('PrivacyInfo.xcprivacy');
  expect(privacy).toContain('NSPrivacyAccessedAPICategoryDiskSpace');
  expect(privacy).toMatch(/NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
});

test('the icons are 1024 px, and the App Store one is opaque', () => {
  const dir = 'ios/Sheaf/Images.xcassets/AppIcon.appiconset';
  const {images} = JSON.parse(read(`${dir}/Contents.json`));
  const square = {width: 1024, height: 1024};
  expect(
    images.map(({filename}) => pngHeader(`${dir}/${filename}`)),
  ).toMatchObject([{...square, has_alpha: false}, square, square]);
});
