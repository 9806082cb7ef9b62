import {limitOf} from '../limits';
import {tidy} from '../text';
import {cleanDocument} from '../writing/clean';
import {imagesIn, plainText} from '../writing/document';
import {MAX_DEPTH, newChecklist, newLine} from './lines';

const isBullets = block => block.type === 'bulletList';

export const hasBullets = ({body}) => body.content.some(isBullets);

const linesOfList = (list, depth) =>
  list.content.flatMap(({content}) => {
    const isList = block => block.type.endsWith('List');
    const text = tidy(
      content
        .filter(it => !isList(it))
        .map(plainText)
        .join(' '),
    );
    return [
      newLine(text, {depth}),
      ...content
        .filter(isList)
        .flatMap(it => linesOfList(it, Math.min(depth + 1, MAX_DEPTH))),
    ];
  });

/** A note's parts, with each bulleted list made a checklist that takes the heading above it. */
export function bulletsToChecklists({body, checklists}) {
  const content = [];
  const made = [];
  for (const block of body.content) {
    if (isBullets(block)) {
      const above = content.at(-1);
      const isTitle =
        above &&
        (above.type === 'heading' ||
          /^ingredients.{0,40}$/i.test(plainText(above))) &&
        plainText(above).length <= limitOf('title');
      made.push({
        ...newChecklist(isTitle ? tidy(plainText(content.pop())) : ''),
        lines: linesOfList(block, 0),
      });
      content.push(
        ...imagesIn(block).map(src => ({type: 'image', attrs: {src}})),
      );
    } else {
      content.push(block);
    }
  }
  return {
    body: cleanDocument({content}),
    checklists: [...checklists.filter(it => it.lines.length > 0), ...made],
  };
}
