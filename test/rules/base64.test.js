import fc from 'fast-check';
import {textToBase64} from '../../src/utils/base64';

test('any text becomes the same bytes as in Node, half an emoji included', () =>
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...'a ,.%\néж世😀', '\ud83d', '\ude00')),
      parts => {
        const text = parts.join('');
        expect(textToBase64(text)).toBe(Buffer.from(text).toString('base64'));
      },
    ),
  ));
