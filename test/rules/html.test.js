import {writingToMarkdown} from '../../src/rules/markdown/writing';
import {plainText} from '../../src/rules/writing/document';
import {documentFromHtml} from '../support/markup';

test.each([
  [
    '<table><tr><th>Item<th>N<tr><td><p>Eggs</p><td>12<td><td>3.50</table>',
    'Item | N\nEggs | 12 | | 3.50',
  ],
  [
    '10<sup>2</sup>, H<sub>2</sub>O, 1<sup>st</sup>, x<sup>a1</sup>',
    '10², H₂O, 1st, x^(a1)',
  ],
  ['<pre>if a:\n    b\n\nc</pre>', 'if a:\n    b\n\nc'],
  ['<div>a</div><div><br></div><div>b<br><br>c</div>', 'a\n\nb\n\nc'],
  ['<p>a\n  b</p><p>&nbsp;</p><blockquote>c</blockquote>', 'a b\n\nc'],
  [
    '<style>p{}</style><script>x</script>a<img alt="map" src="https://a.org/b.png">b',
    'a map b',
  ],
  ['<dl><dt>a<dd>1</dl><button>b</button><button>2</button>', 'a\n1\nb 2'],
])('%j reads %j', (html, text) =>
  expect(plainText(documentFromHtml(html))).toBe(text),
);

test('styles become marks, and a wrapper that only looks bold does not', () => {
  const html =
    '<b style="font-weight:normal">a<span style="font-weight:700">b</span><del>c</del></b>';
  expect(
    documentFromHtml(html).content[0].content.map(it => it.marks?.[0].type),
  ).toEqual([undefined, 'bold', 'strike']);
});

test('a list nested 600 deep keeps its words, and can be exported', () => {
  const doc = documentFromHtml('<ul><li>a'.repeat(600));
  expect(writingToMarkdown(doc).match(/a/g)).toHaveLength(600);
});
