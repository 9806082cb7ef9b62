import {formatISO} from 'date-fns/formatISO';
import {stringify} from 'yaml';
import {memoised} from '../../utils/memo';
import {layOut, sourceLabel, textOf} from '../checklists/rows';
import {typeOf} from '../field_types';
import {labelOf} from '../notes';
import {plainDecimal} from '../numbers';
import {liveValues} from '../placing';
import {isBlank, numberRepeats} from '../text';
import {
  NEEDS_NO_ESCAPE,
  inParagraph,
  literal,
  serialise,
  writingToMarkdown,
} from './writing';

const escaped = text =>
  NEEDS_NO_ESCAPE.test(text)
    ? text
    : serialise([inParagraph([literal(text.trim())])]);

// YAML 1.1 gives a meaning to a bare `no`, `=` or `<<`, and none to `1e-7`.
const FOR_OLDER_PARSERS = {
  compat: 'yaml-1.1',
  lineWidth: 0,
  customTags: tags =>
    tags.map(tag => ({
      ...tag,
      ...(/:(int|float)$/.test(tag.tag) && {
        stringify: it => plainDecimal(it.value),
      }),
      ...(/:str$/.test(tag.tag) && {
        stringify: (it, ...rest) =>
          /^(=|<<)$/.test(it.value)
            ? `'${it.value}'`
            : tag.stringify(it, ...rest),
      }),
    })),
};

const PLAIN_IN_YAML =
  /^(?!(y|n|yes|no|on|off|true|false|null)$|e\d)\p{L}([\p{L}\d ]*[\p{L}\d])?$|^\d+\.\d+ [A-Z]{3}$/iu;
const TIMESTAMP = /^\d{4}-\d\d-\d\d(T[\d:+Z-]+)?$/;

const PLAIN_LINK = /^https?:\/\/[\p{L}\d./_-]+$/u;

function plainYaml(value) {
  if (typeof value !== 'string') {
    return (
      (typeof value === 'boolean' || Number.isSafeInteger(value)) &&
      String(value)
    );
  }
  return TIMESTAMP.test(value)
    ? `"${value}"`
    : (PLAIN_IN_YAML.test(value) || PLAIN_LINK.test(value)) && value;
}

/** The library is slow, so it is asked only about what may need its care. */
function headerEntry([key, value]) {
  const isList = Array.isArray(value);
  const items = (isList ? value : [value]).map(plainYaml);
  return PLAIN_IN_YAML.test(key) && items.every(Boolean)
    ? `${key}:${items.map(it => (isList ? '\n  - ' : ' ') + it).join('')}\n`
    : stringify(new Map([[key, value]]), FOR_OLDER_PARSERS);
}

const OWN_KEYS = [
  'title',
  'retained',
  'folder',
  'tags',
  'pinned',
  'reminders',
  'created',
  'updated',
];

const keysOfFields = memoised(fields => {
  const numbered = numberRepeats(OWN_KEYS);
  return new Map(fields.map(({name}) => [name, numbered(name)]));
});

function header(note, folder) {
  const entries = (values, nameFor) =>
    values.map(value => [nameFor(value.name), typeOf(value).exported(value)]);
  const retained = note.values.filter(value => value.retained);
  const details = [
    [
      'retained',
      retained.length > 0 && new Map(entries(retained, numberRepeats())),
    ],
    ['folder', folder.name],
    ['tags', note.tags.length > 0 && note.tags],
    ['pinned', note.pinned],
    [
      'reminders',
      note.reminders.length > 0 &&
        note.reminders.map(({local_at, repeat}) => ({at: local_at, repeat})),
    ],
    ['created', formatISO(note.created_at)],
    ['updated', formatISO(note.updated_at)],
  ];
  const fieldName = name => keysOfFields(folder.fields).get(name) ?? name;
  const all = new Map([
    ['title', labelOf(note)],
    ...entries(liveValues(note.values, folder.fields), fieldName),
    ...details.filter(([, detail]) => detail),
  ]);

  return `---\n${[...all].map(headerEntry).join('')}---`;
}

function checklist(block) {
  const items = layOut(block)
    .rows.filter(row => row.total > 0)
    .map(row => {
      const label = sourceLabel(row, block.sources);
      const text = escaped(textOf(row) + (label && ` (${label})`));
      return `${'  '.repeat(row.line.depth)}- [${row.checked ? 'x' : ' '}] ${text}`;
    });
  return [
    isBlank(block.title) ? '' : `## ${escaped(block.title)}`,
    items.join('\n'),
  ];
}

const encodePath = path =>
  encodeURI(path).replace(/\(/g, '%28').replace(/\)/g, '%29');

/** `paths` maps a stored file name to its path relative to the note. */
export function noteToMarkdown(note, folder, paths) {
  const linkTo = ({name, file_name, inline}) => {
    if (!paths.has(file_name)) {
      return literal(`(Missing file: ${name})`);
    }
    const url = encodePath(paths.get(file_name));
    return inline
      ? {type: 'image', url, alt: name}
      : {type: 'link', url, children: [literal(name)]};
  };
  const imageFor = fileName =>
    linkTo(
      note.attachments.find(it => it.inline && it.file_name === fileName) ?? {
        name: 'Photo',
      },
    );
  const files = note.attachments
    .filter(it => !it.inline)
    .map(it => `- ${serialise([inParagraph([linkTo(it)])])}`);
  const sections = [
    header(note, folder),
    writingToMarkdown(note.body, imageFor),
    ...note.checklists.flatMap(checklist),
    files.length > 0 && `## Attachments\n\n${files.join('\n')}`,
  ];
  return `${sections.filter(Boolean).join('\n\n')}\n`;
}
