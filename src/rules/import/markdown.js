import MarkdownIt from 'markdown-it';
import {isMap, isScalar, isSeq, parseDocument} from 'yaml';
import {fold} from '../folding';
import {labelOf} from '../notes';
import {hashtagsIn} from '../tags';
import {isBlank, numberRepeats, tidy} from '../text';
import {
  imagesIn,
  isUnformatted,
  paragraph,
  plainText,
} from '../writing/document';
import {plainCell} from './cells';
import {contentFromHtml} from './html';

const HEADER = /^---[ \t]*\n(?:([^]*?)\n)??(?:---|\.\.\.)[ \t]*(?:\n|$)/;
const WIKI_LINK = /!?\[\[([^\]|#\n]+)[^\]\n]*\]\]/g;
const OWN_ATTACHMENTS = /\n## Attachments\n\n((?:- .*\n)+)$/;
// "#tax 2024#" and "#plan b#", but not "#learn C#" or "#gate code 1234#".
const BEAR_TAG =
  /(?<=^|\s)#\p{L}[\p{L}\d /-]{0,50}(\p{L}{2}|\p{L} ?\d\d?|(19|20)\d\d| [^\WA-Gcf])#(?=\s|$)/gu;
// It would be read as the address of a link, and not shown.
const FOOTNOTE = /^\[\^[^\]]+\]:/gm;
const NOT_PROSE = /^\s*<(pre|code|style|script|!--)/i;
const BLANK = '&nbsp;';

function createRenderer() {
  const markdown = new MarkdownIt({html: true, breaks: true});
  const {escapeHtml} = markdown.utils;
  markdown.core.ruler.before('inline', 'tasks', ({tokens}) =>
    tokens.forEach((token, at) => {
      if (
        token.type === 'inline' &&
        tokens[at - 2]?.type === 'list_item_open'
      ) {
        token.content = token.content.replace(
          /^\[([ x])\](\s+|$)/i,
          (all, tick) => `<en-todo checked="${tick !== ' '}"/>`,
        );
      }
    }),
  );
  // Text such as "List<String>" only looks like a tag.
  const htmlOrText = (tokens, at) =>
    /^\s*<(!--|\/?(a|b|blockquote|br|center|code|del|details|div|em|en-todo|font|h\d|hr|i|img|li|mark|ol|p|pre|s|span|strong|sub|summary|sup|table|t[dhr]|u|ul)\b)/i.test(
      tokens[at].content,
    )
      ? tokens[at].content
      : `<span style="white-space: pre">${escapeHtml(tokens[at].content)}</span>`;
  Object.assign(markdown.renderer.rules, {
    html_inline: htmlOrText,
    html_block: htmlOrText,
    text: (tokens, at) =>
      `<span style="white-space: pre">${escapeHtml(tokens[at].content)}</span>`,
    // The writing has lines, so a blank one parts two paragraphs.
    paragraph_open: (tokens, at) =>
      tokens[at - 1]?.type === 'paragraph_close' &&
      ![tokens[at - 2].content, tokens[at + 1].content].includes(BLANK)
        ? `<p>${BLANK}</p><p>`
        : '<p>',
    paragraph_close: () => '</p>',
  });
  return markdown;
}

let renderer = null;

/** A header's value as the text of a cell. */
function cellOf(node, source) {
  if (isSeq(node)) {
    return node.items
      .map(item => plainCell(cellOf(item, source)))
      .filter(Boolean)
      .join(', ');
  }
  if (!isScalar(node)) {
    return node ? source.slice(node.range[0], node.range[1]).trim() : '';
  }
  const text = node.value ?? '';
  if (node.type === 'PLAIN') {
    return /^(~|null)$/.test(text) ? '' : text;
  }
  return /^(-?[\d.]+|yes|no|true|false)$/i.test(text) ? `="${text}"` : text;
}

/** A header that is not YAML stays in the writing. */
function splitHeader(text) {
  const [whole, source = ''] = text.match(HEADER) ?? [];
  const yaml =
    whole &&
    parseDocument(
      source.replace(
        /^([^:\n]+: +| *- +)(\{\{.*|\[\[.*)$/gm,
        (all, key, value) => key + JSON.stringify(value),
      ),
      {schema: 'failsafe', uniqueKeys: false},
    );
  if (
    !yaml ||
    yaml.errors.length > 0 ||
    !(isMap(yaml.contents) || isBlank(source))
  ) {
    return {cells: [], rest: text};
  }
  const numbered = numberRepeats();
  const cellsOf = (map, nameFor) =>
    (map?.items ?? []).map(({key, value}) => [
      nameFor(tidy(String(key)) || 'Value'),
      cellOf(value, source),
    ]);
  return {
    yaml,
    cells: cellsOf(yaml.contents, numbered),
    retained: cellsOf(yaml.get('retained'), String),
    rest: text.slice(whole.length),
  };
}

const OWN_KEYS = ['folder', 'pinned', 'reminders', 'retained'];

/** What only Sheaf's own export says. */
function ownDetails({yaml, cells, retained}, content) {
  const title = yaml.get('title') ?? '';
  const derived = labelOf({
    ...content,
    title: '',
    attachments: imagesIn(content.body).map(() => ({inline: true})),
  });
  return {
    folder: String(yaml.get('folder')),
    title: title === derived ? '' : String(title),
    pinned: yaml.get('pinned') === 'true',
    reminders: [yaml.toJS().reminders ?? []]
      .flat()
      .map(it => ({local_at: it.at, repeat: it.repeat})),
    retained,
    cells: cells.filter(
      ([name]) => name !== 'title' && !OWN_KEYS.includes(name),
    ),
  };
}

const letters = text => fold(text).replace(/[^\p{L}\p{N}]/gu, '');

/** A draft from a Markdown file called `name`. `files` is as for `contentFromHtml`, with `has`. */
export function readMarkdown(text, name, files) {
  renderer ??= createRenderer();
  const header = splitHeader(text.replace(/\r\n?/g, '\n'));
  if (
    ['title', 'folder', 'created', 'updated'].every(key =>
      header.yaml?.has(key),
    )
  ) {
    const [, attachments = ''] = header.rest.match(OWN_ATTACHMENTS) ?? [];
    contentFromHtml(renderer.render(attachments), files);
    const content = contentFromHtml(
      renderer.render(
        attachments.includes('](attachments/')
          ? header.rest.replace(OWN_ATTACHMENTS, '')
          : header.rest,
      ),
      files,
    );
    return {...content, ...ownDetails(header, content)};
  }

  const [first, heading = ''] = header.rest.match(/^\s*# +(.*)\n?/) ?? [];
  // A file's name may be its title cut short.
  const given = header.yaml?.get('title');
  const isTitle =
    !!first &&
    (given
      ? heading === given
      : !!letters(name) && letters(heading).startsWith(letters(name)));
  const source = header.rest
    .slice(isTitle ? first.length : 0)
    .replace(FOOTNOTE, '\\$&')
    .replace(WIKI_LINK, (link, target) =>
      files.has(target) || /\.(png|jpe?g|gif|webp|pdf)$/i.test(target)
        ? `${link.startsWith('!') ? '!' : ''}[${target}](<${target}>)`
        : link,
    );
  const tokens = renderer.parse(source, {});
  const {body, checklists} = contentFromHtml(
    renderer.renderer.render(tokens, renderer.options, {}),
    files,
  );
  const prose = tokens
    .filter(
      token =>
        ['inline', 'html_block'].includes(token.type) &&
        !NOT_PROSE.test(token.content),
    )
    .map(token =>
      token.content.replace(/`.*?`|\]\(.*?\)/g, '').replace(/<\w[^<>]*>/g, ' '),
    )
    .join('\n');
  const unlinked = (link, target) => {
    if (files.has(target)) {
      files.attach(target);
    }
    return link.slice(link.indexOf('[[') + 2, -2);
  };
  return {
    title: isTitle ? heading : name,
    body: {
      ...body,
      content: body.content.map(block =>
        isUnformatted({content: [block]}) ? paragraph(plainText(block)) : block,
      ),
    },
    checklists,
    tags: [
      ...(prose.match(BEAR_TAG) ?? []).map(tag => tag.slice(1, -1)),
      ...hashtagsIn(prose.replace(BEAR_TAG, '')),
    ],
    cells: header.cells.map(([key, cell]) => [
      key,
      cell.replace(WIKI_LINK, unlinked),
    ]),
  };
}
