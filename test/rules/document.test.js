import fc from 'fast-check';
import {textEdit} from '../../src/rules/text';
import {cleanDocument} from '../../src/rules/writing/clean';
import {wordChanges} from '../../src/rules/differences';
import {paragraph, plainText} from '../../src/rules/writing/document';
import {applyTextEdit} from '../../src/rules/writing/edits';
import {documentSchema} from '../../src/rules/writing/schema';
import {spliced} from '../../src/utils/lists';

const TYPES = [
  'paragraph',
  'heading',
  'bulletList',
  'orderedList',
  'listItem',
  'taskList',
  'blockquote',
  'table',
];

const {node: anyNode} = fc.letrec(tie => ({
  node: fc.oneof(
    {maxDepth: 4},
    fc.record({
      type: fc.constant('text'),
      text: fc.stringMatching(/^[a-z]{0,3}$/),
      marks: fc.array(
        fc.record({type: fc.constantFrom('bold', 'italic', 'link', 'strike')}),
        {maxLength: 3},
      ),
    }),
    fc.record({type: fc.constantFrom('hardBreak', 'image', 'rule')}),
    fc.record({
      type: fc.constantFrom(...TYPES),
      content: fc.array(tie('node'), {maxLength: 4}),
    }),
  ),
}));

const lettersIn = node =>
  node.text ?? (node.content ?? []).map(lettersIn).join('');
const lines = fc.stringMatching(/^[ab \n]{0,30}$/);

test('any document is made valid for the editor without losing a letter', () => {
  fc.assert(
    fc.property(fc.array(anyNode), content => {
      const clean = cleanDocument({type: 'doc', content});
      documentSchema.nodeFromJSON(clean).check();
      expect(lettersIn(clean)).toBe(lettersIn({content}));
      expect(cleanDocument(clean)).toEqual(clean);
    }),
    {numRuns: 500},
  );
});

test('only safe links and stored images stay in a document', () => {
  const linked = href => ({
    type: 'text',
    text: 'a',
    marks: [{type: 'link', attrs: {href}}],
  });
  const doc = cleanDocument({
    content: [
      {
        type: 'paragraph',
        content: [
          linked('java'.concat('script:alert(1)')),
          linked('https://a.org'),
        ],
      },
      {type: 'image', attrs: {src: 'https://a.org/pixel.png'}},
    ],
  });
  expect(doc.content).toEqual([
    {
      type: 'paragraph',
      content: [{type: 'text', text: 'a'}, linked('https://a.org')],
    },
  ]);
});

test('an edit of the plain text gives that text, and keeps the formatting around it', () => {
  const bold = text => ({type: 'text', text, marks: [{type: 'bold'}]});
  const item = text => ({type: 'listItem', content: [paragraph(text)]});
  const doc = {
    type: 'doc',
    content: [
      {
        type: 'paragraph',
        content: [bold('Bold'), {type: 'text', text: ' 😀😃'}],
      },
      {type: 'bulletList', content: [item('one'), item('two')]},
      paragraph('end'),
    ],
  };
  const letters = [...plainText(doc)];
  const place = fc.integer({min: 5, max: letters.length});
  fc.assert(
    fc.property(place, fc.nat(6), lines, (start, count, typed) => {
      const text = spliced(letters, start, start + count, [typed]).join('');
      const edited = applyTextEdit(doc, textEdit(plainText(doc), text));
      documentSchema.nodeFromJSON(edited).check();
      expect([plainText(edited), edited.content[0].content[0]]).toEqual([
        text,
        bold('Bold'),
      ]);
    }),
    {numRuns: 500},
  );
});

test('the changes between two texts spell out both', () => {
  fc.assert(
    fc.property(lines, lines, (from, to) => {
      const without = flag =>
        wordChanges(from, to)
          .filter(part => !part[flag])
          .map(part => part.value)
          .join('');
      expect([without('added'), without('removed')]).toEqual([from, to]);
    }),
  );
});
