import {parse} from '@bacons/xcode/json';
import {KOTLIN_DIR, SWIFT_DIR, namesIn, read} from './project';

const sources = (language, dir, ending) =>
  namesIn(dir, ending).map(name => [name, language, read(`${dir}/${name}`)]);

const hasErrors = async (language, source) =>
  (await global.parserFor(language)).parse(source).rootNode.hasError;

test.each([
  ...sources('swift', SWIFT_DIR, '.swift'),
  ...sources('kotlin', KOTLIN_DIR, '.kt'),
])('%s parses', async (name, language, source) => {
  expect(await hasErrors(language, source)).toBe(false);
  expect(await hasErrors(language, `${source}\n{(`)).toBe(true);
});

test('the Xcode project parses, and compiles every source file', () => {
  const {objects} = parse(read('ios/Sheaf.xcodeproj/project.pbxproj'));
  const {files} = Object.values(objects).find(
    it => it.isa === 'PBXSourcesBuildPhase',
  );
  expect(files.map(id => objects[objects[id].fileRef].path).sort()).toEqual(
    namesIn(SWIFT_DIR)
      .filter(name => /\.(swift|m)$/.test(name))
      .map(name => `Sheaf/${name}`)
      .sort(),
  );
});

test('Info.plist has what store review asks for', () => {
  const plist = read(`${SWIFT_DIR}/Info.plist`);
  expect(plist).toMatch(
    /NSPhotoLibraryAddUsageDescription<\/key>\s*<string>\w/,
  );
  expect(plist).toMatch(/ITSAppUsesNonExemptEncryption<\/key>\s*<false/);
});
