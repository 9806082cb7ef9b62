// Images hold their stored name, and get their pixels from a style rule, which
// keeps those out of every message.
import {post} from './messages';

const BLANK =
  'data:image/svg+xml,%3Csvg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 4 3"/%3E';
const pictures = new Set();

const mapImages = (node, change) =>
  node.type === 'image'
    ? {...node, attrs: change(node.attrs)}
    : {...node, content: node.content?.map(child => mapImages(child, change))};

export const toStored = node => mapImages(node, ({title}) => ({src: title}));

export const toShown = node =>
  mapImages(node, ({src}) => {
    if (!pictures.has(src)) {
      pictures.add(src);
      post('needsPicture', {file_name: src});
    }
    return {src: BLANK, title: src, alt: 'Photo'};
  });

export async function showPicture(fileName, uri) {
  const image = new Image();
  image.src = uri;
  await image.decode();
  const scale = Math.min(1, (screen.width * devicePixelRatio) / image.width);
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(image.width * scale);
  canvas.height = Math.ceil(image.height * scale);
  canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
  canvas.toBlob(
    blob =>
      document
        .getElementById('pictures')
        .sheet.insertRule(
          'img[title="' +
            fileName +
            '"]{content:url(' +
            URL.createObjectURL(blob) +
            ')}',
        ),
    uri.startsWith('data:image/jpeg') ? 'image/jpeg' : 'image/png',
  );
}
