// HTML as a note's writing and checklists. Only its words and marks are read.
import {Parser} from 'htmlparser2';
import {runsOf, unique} from '../../utils/lists';
import {MAX_DEPTH, newChecklist, newLine} from '../checklists/lines';
import {pastLimit} from '../limits';
import {Refusal} from '../refusal';
import {isBlank, tidy} from '../text';
import {isWebLink} from '../web_links';
import {cleanDocument} from '../writing/clean';
import {plainText} from '../writing/document';
import createDocumentBuilder from '../writing/from_html';

// A line that starts with one of these private characters is a checklist item.
const [UNTICKED, TICKED] = ['\ufdd0', '\ufdd1'];
const ENDS_AN_ITEM = /^(br|ol|ul)$/;
const DEEPEST_NESTING = 500;

/** True or false for an element that starts a checklist item, and otherwise undefined. */
function tickOf(tag, {type, checked, style = ''}, parent) {
  if (tag === 'en-todo' || (tag === 'input' && type === 'checkbox')) {
    return checked !== undefined && checked !== 'false';
  }
  return tag === 'li' && /--en-todo: ?true/.test(parent?.style)
    ? /--en-checked: ?true/.test(style)
    : undefined;
}

function buildDocument(html, files) {
  const builder = createDocumentBuilder(({stored}) => stored);
  const ancestors = [];
  // An item's mark waits for its first words, which may be inside another block.
  let mark = '';

  function write(text) {
    builder.text(mark + text);
    mark = '';
  }

  function onopentag(tag, attributes) {
    const {src, hash, href, alt, style = ''} = attributes;
    const tick = tickOf(tag, attributes, ancestors.at(-1));
    if (ENDS_AN_ITEM.test(tag)) {
      write('');
    }
    if (ancestors.push(attributes) > DEEPEST_NESTING) {
      throw new Refusal(
        `Its formatting is nested over ${DEEPEST_NESTING} deep.`,
      );
    }
    if (tag === 'img' && isWebLink(src ?? '')) {
      builder.open('a', {href: src});
      builder.text(alt || src);
    } else if (tag === 'img' || tag === 'en-media') {
      builder.open('img', {alt, stored: files.embed(src ?? hash ?? '', alt)});
    } else if (tick !== undefined) {
      write('');
      builder.open(tag === 'li' ? tag : 'div', {});
      mark = tick ? TICKED : UNTICKED;
    } else {
      // Evernote puts a notice where its tasks were.
      builder.open(
        style.includes('--en-task-group') ? 'template' : tag,
        style.includes('-en-codeblock')
          ? {style: 'white-space: pre'}
          : attributes,
      );
      if (tag === 'a' && href && !/^(#|[a-z]+:)/i.test(href)) {
        files.attach(href);
      }
    }
  }

  function onclosetag(tag) {
    if (/^(div|li|p)$/.test(tag)) {
      write('');
    }
    if (ancestors.pop()) {
      builder.close();
    }
  }

  new Parser(
    {
      onopentag,
      onclosetag,
      ontext: text =>
        isBlank(text) ? builder.text(mark ? '' : text) : write(text),
    },
    {recognizeSelfClosing: true},
  ).end(html);
  write('');
  return builder.finish();
}

const isItem = block =>
  block.type !== 'image' &&
  !block.type.endsWith('List') &&
  [UNTICKED, TICKED].includes(plainText(block)[0]);

function wordsWithLinks({content}) {
  const addresses = unique(
    content.flatMap(run => run.marks?.[0].attrs?.href ?? []),
  );
  const text = content.map(plainText).join('').slice(1);
  return tidy(
    [
      text,
      ...addresses.filter(href => !text.includes(href.replace(/^\w+:\/*/, ''))),
    ].join(' '),
  );
}

/** Adds the items in a block to `lines`, and gives the blocks that remain. */
function takeItems(block, depth, lines) {
  if (isItem(block)) {
    const deepest = Math.min(MAX_DEPTH, (lines.at(-1)?.depth ?? -1) + 1);
    lines.push(
      newLine(wordsWithLinks(block), {
        depth: Math.min(depth, deepest),
        checked: plainText(block)[0] === TICKED,
      }),
    );
    return [];
  }
  if (!block.type.endsWith('List')) {
    return [block];
  }
  const rest = block.content.flatMap(item => {
    const isTask = isItem(item.content[0]);
    const content = item.content.flatMap((child, at) =>
      takeItems(child, depth + Number(isTask && at > 0), lines),
    );
    return isTask ? content : {...item, content};
  });
  return runsOf(rest, it => it.type === 'listItem').flatMap(run =>
    run[0].type === 'listItem' ? {...block, content: run} : run,
  );
}

/**
 * `{body, checklists}`. `files.embed(reference)` gives the stored name of a picture
 * to show, and `files.attach(reference)` takes a file that is linked to.
 */
export function contentFromHtml(html, files) {
  const content = [];
  const checklists = [];
  let open = null;
  for (const block of buildDocument(html, files).content) {
    const lines = open?.lines ?? [];
    const {length} = lines;
    const rest = takeItems(block, 0, lines);
    if (lines.length === length) {
      open = null;
    } else if (!open) {
      const isTitled =
        content.at(-1)?.type === 'heading' &&
        rest.length === 0 &&
        !pastLimit('title', plainText(content.at(-1)).length);
      open = {
        ...newChecklist(isTitled ? tidy(plainText(content.pop())) : ''),
        lines,
      };
      checklists.push(open);
    }
    content.push(...rest);
  }
  const end = content.findLastIndex(
    block => block.type !== 'paragraph' || block.content,
  );
  return {
    body: cleanDocument({content: content.slice(0, end + 1)}),
    checklists,
  };
}
