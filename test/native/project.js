import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../..');
export const SWIFT_DIR = 'ios/Sheaf';
export const KOTLIN_DIR = 'android/app/src/main/java/app/sheaf/notes';
export const RES_DIR = 'android/app/src/main/res';

export function read(file) {
  return readFileSync(path.resolve(ROOT, file), 'utf8');
}

export function namesIn(dir, ending = '') {
  return readdirSync(path.resolve(ROOT, dir)).filter(name =>
    name.endsWith(ending),
  );
}

export function readAll(dir, ending) {
  return namesIn(dir, ending)
    .map(name => read(`${dir}/${name}`))
    .join('\n');
}

export function captures(text, pattern) {
  return Array.from(text.matchAll(pattern), match => match[1]);
}

export function pngHeader(file) {
  const bytes = readFileSync(path.resolve(ROOT, file));
  return {
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
    has_alpha: bytes[25] >= 4,
  };
}
