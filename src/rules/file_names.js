import {newId} from '../utils/ids';
import {cut, tidy} from './text';

const FORBIDDEN = /[<>:"/\\|?*#%\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;
const RESERVED_ON_WINDOWS = /^(con|prn|aux|nul|(com|lpt)[\d¹²³]) *(\.|$)/i;
// At three bytes each, this leaves room for a number and an extension in 255.
const MAX_LENGTH = 70;

/** Text as a file name that every system accepts. */
export function safeFileName(text) {
  const name = cut(tidy(text.replace(FORBIDDEN, ' ')), 0, MAX_LENGTH).replace(
    /^[. ]+|[. ]+$/g,
    '',
  );
  return RESERVED_ON_WINDOWS.test(name) ? `_${name}` : name || 'Untitled';
}

/** "photo.JPG" gives ["photo", ".jpg"]. */
export function splitExtension(name) {
  const extension = name.match(/\.[a-z\d]{1,10}$/i)?.[0] ?? '';
  return [
    name.slice(0, name.length - extension.length),
    extension.toLowerCase(),
  ];
}

/** An attachment is stored under its SHA-256, so one name is one content. */
export const storedFileName = (sha256, originalName) =>
  sha256 + splitExtension(originalName)[1];

export const isStoredFileName = name =>
  typeof name === 'string' && /^[a-f\d]{64}(\.[a-z\d]{1,10})?$/.test(name);

export const isPicture = ({mime_type}) =>
  /^image\/(jpeg|png|gif|webp)$/.test(mime_type);

/** The attachment for a stored picture of which only the file name is known. */
export function imageAttachment(file_name) {
  const [sha256, extension] = splitExtension(file_name);
  const type = extension.match(/png|gif|webp/)?.[0] ?? 'jpeg';
  return {
    id: newId(),
    file_name,
    name: `Photo${extension}`,
    mime_type: `image/${type}`,
    bytes: 0,
    sha256,
    inline: true,
  };
}
