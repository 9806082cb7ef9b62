import {formatISO} from 'date-fns/formatISO';
import {
  MarkdownSerializer,
  defaultMarkdownSerializer as standard,
} from 'prosemirror-markdown';
import {stringify} from 'yaml';
import {layOut, sourceLabel, textOf} from './checklists/rows';
import {documentFromText} from './document';
import {documentSchema} from './document_schema';
import {typeOf} from './field_types';
import {labelOf} from './notes';
import {liveValues} from './placing';
import {isBlank, numberRepeats} from './text';

// Left as they are, these would start a code block, a list or a heading's rule.
const escapeLineStart = text =>
  text
    .replace(/^[ \t]+/, spaces => '\u00a0'.repeat(spaces.length))
    .replace(/^(\d+)\)/, '$1\\)')
    .replace(/^=/, '\\=');

const serializer = new MarkdownSerializer(
  {
    paragraph: standard.nodes.paragraph,
    heading: standard.nodes.heading,
    listItem: standard.nodes.list_item,
    hardBreak: standard.nodes.hard_break,
    text(state, node, parent, index) {
      const startsLine = index === 0 || !parent.child(index - 1).isText;
      return startsLine && node.marks.length === 0
        ? state.text(escapeLineStart(state.esc(node.text, true)), false)
        : standard.nodes.text(state, node);
    },
    bulletList: (state, node) => state.renderList(node, '  ', () => '- '),
    orderedList(state, node) {
      const width = `${node.attrs.start + node.childCount - 1}. `.length;
      state.renderList(node, ' '.repeat(width), index =>
        `${node.attrs.start + index}.`.padEnd(width),
      );
    },
    image(state, node) {
      state.write(state.options.imageFor(node.attrs.src));
      state.closeBlock(node);
    },
  },
  {
    bold: standard.marks.strong,
    italic: standard.marks.em,
    link: standard.marks.link,
  },
  {hardBreakNodeName: 'hardBreak', escapeExtraCharacters: /<|&(?=#?\w+;)/g},
);

const serialize = (doc, imageFor) =>
  serializer.serialize(documentSchema.nodeFromJSON(doc), {
    tightLists: true,
    imageFor,
  });

const escaped = text => serialize(documentFromText(text.trim()));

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
  const fieldName = numberRepeats(['title', ...details.map(([key]) => key)]);
  const all = new Map([
    ['title', labelOf(note)],
    ...entries(liveValues(note.values, folder.fields), fieldName),
    ...details.filter(([, detail]) => detail),
  ]);
  // Older parsers read a bare `no` as false, so quote for them too.
  return `---\n${stringify(all, {compat: 'yaml-1.1', lineWidth: 0})}---`;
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
  const present = note.attachments.filter(it => paths.has(it.file_name));
  const linkTo = ({name, file_name}) =>
    `[${escaped(name)}](${encodePath(paths.get(file_name))})`;
  const imageFor = fileName => {
    const image = present.find(it => it.file_name === fileName);
    return image ? `!${linkTo(image)}` : '';
  };
  const files = present.filter(it => !it.inline).map(it => `- ${linkTo(it)}`);
  const sections = [
    header(note, folder),
    serialize(note.body, imageFor),
    ...note.checklists.flatMap(checklist),
    files.length > 0 && `## Attachments\n\n${files.join('\n')}`,
  ];
  return `${sections.filter(Boolean).join('\n\n')}\n`;
}
