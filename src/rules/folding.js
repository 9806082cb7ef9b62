const NOT_ASCII = /[\u0080-\uffff]/;
// Marks that people leave out when typing. Japanese voicing marks and Indic
// vowel signs make a different letter, so they stay.
const ACCENTS =
  /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f\u1ab0-\u1aff\u1dc0-\u1dff\ufe00-\ufe0f\u00ad\u0640\u200b-\u200f\u2060\ufeff]/g;
// Normalising is quadratic in the length of a run of marks, and no word has this many.
const STACKED_MARKS = /(\p{M}{30})\p{M}+/gu;

// Arabic, Persian, Devanagari and Bengali, whose digits a phone may show values in.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6];

const PLAIN_FORMS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  ʼ: "'",
  '‚': "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '‐': '-',
  '‒': '-',
  '–': '-',
  '—': '-',
  '−': '-',
  // SQLite reads both as the replacement character.
  '\ufffe': '\ufffd',
  '\uffff': '\ufffd',
  // Persian keyboards have their own forms of two Arabic letters.
  '\u06cc': '\u064a',
  '\u0649': '\u064a',
  '\u06a9': '\u0643',
  // Arabic's decimal and thousands marks.
  '\u066b': '.',
  '\u066c': ',',
  ...Object.fromEntries(
    ZEROS.flatMap(zero =>
      [...'0123456789'].map((digit, at) => [
        String.fromCharCode(zero + at),
        digit,
      ]),
    ),
  ),
};
const HAS_PLAIN_FORM = new RegExp(
  `[${Object.keys(PLAIN_FORMS).join('')}]`,
  'g',
);
const PLAIN_RUN_OR_LETTER =
  /[ -~]+(?!\p{M})|[^][\p{M}\uff9e\uff9f\u1160-\u11ff]*/gu;

/** Whether there may be more to `fold` than letter case. */
export const needsFolding = text => NOT_ASCII.test(text);

/** Text as search compares it: no case, no accents, straight quotes. */
export function fold(text) {
  if (!needsFolding(text)) {
    return text.toLowerCase();
  }
  return text
    .replace(STACKED_MARKS, '$1')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(HAS_PLAIN_FORM, letter => PLAIN_FORMS[letter])
    .normalize('NFC');
}

/** Folded text, with the way back from its offsets to the original's. */
function foldWithOffsets(text) {
  const pieces = [];
  let folded = '';
  let offset = 0;
  for (const piece of text.match(PLAIN_RUN_OR_LETTER) ?? []) {
    pieces.push({piece, offset, at: folded.length});
    folded += fold(piece);
    offset += piece.length;
  }
  // Matches come in order, so each search carries on from the last.
  let current = 0;
  function spanAt(index) {
    current = pieces[current].at > index ? 0 : current;
    while (pieces[current + 1]?.at <= index) {
      current += 1;
    }
    const {piece, offset: from, at} = pieces[current];
    return NOT_ASCII.test(piece)
      ? [from, from + piece.length]
      : [from + index - at, from + index - at + 1];
  }
  return {
    folded,
    original: (start, end) => [spanAt(start)[0], spanAt(end - 1)[1]],
  };
}

/** The `[start, end]` in the text of each occurrence of the folded words, in order. */
export function matchRanges(text, words) {
  let lineStart = 0;
  return text.split('\n').flatMap(line => {
    const offset = lineStart;
    lineStart += line.length + 1;
    return rangesInLine(line, words).map(range => range.map(at => at + offset));
  });
}

function rangesInLine(line, words) {
  const whole = fold(line);
  if (!words.some(word => whole.includes(word))) {
    return [];
  }
  const {folded, original} = foldWithOffsets(line);
  const ranges = [];
  for (const word of words) {
    let at = folded.indexOf(word);
    while (at >= 0) {
      ranges.push(original(at, at + word.length));
      at = folded.indexOf(word, at + word.length);
    }
  }
  return ranges.sort((a, b) => a[0] - b[0]);
}

/** Splits text into `{text, marked}` runs, marking each of the folded words. */
export function markWords(text, words) {
  const runs = [];
  let done = 0;
  const extendTo = (end, marked) => {
    if (end > done) {
      const before = runs.at(-1)?.marked === marked ? runs.pop().text : '';
      runs.push({text: before + text.slice(done, end), marked});
      done = end;
    }
  };
  for (const [start, end] of matchRanges(text, words)) {
    extendTo(start, false);
    extendTo(end, true);
  }
  extendTo(text.length, false);
  return runs;
}

/** Parts a `naturalKey` from the folded text that follows it. */
const KEY_END = '\x01';

/** Sorts Week 2 before Week 10. It ends in the folded text, which filters look in. */
export function naturalKey(text) {
  const folded = fold(text).replaceAll(KEY_END, '');
  const key = folded.replace(
    /0*(\d+)/g,
    (all, digits) => String(digits.length).padStart(2, '0') + digits,
  );
  return key === folded ? key : key + KEY_END + folded;
}
