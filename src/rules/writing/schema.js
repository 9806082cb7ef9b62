import {Schema} from 'prosemirror-model';

/** The nodes and marks that stored writing may hold. */
export const documentSchema = new Schema({
  nodes: {
    doc: {content: 'block+'},
    paragraph: {group: 'block', content: 'inline*'},
    heading: {group: 'block', content: 'inline*', attrs: {level: {}}},
    bulletList: {group: 'block', content: 'listItem+'},
    orderedList: {group: 'block', content: 'listItem+', attrs: {start: {}}},
    listItem: {content: 'paragraph block*'},
    image: {group: 'block', attrs: {src: {}}},
    text: {group: 'inline'},
    hardBreak: {group: 'inline', inline: true},
  },
  marks: {
    link: {attrs: {href: {}}, inclusive: false},
    bold: {},
    italic: {},
    strike: {},
  },
});
