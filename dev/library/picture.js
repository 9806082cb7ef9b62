import {describeAttachment, storeFile} from '../../src/files/attachments';

const [WIDTH, HEIGHT] = [1600, 900];

/** Draws a range of hills and stores it, as an image for a note's writing. */
export default async function attachHills(files, disk, hue = 160) {
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  const pen = canvas.getContext('2d');
  pen.fillStyle = '#FBE9CF';
  pen.fillRect(0, 0, WIDTH, HEIGHT);
  pen.fillStyle = '#F4B860';
  pen.arc(1150, 300, 110, 0, 2 * Math.PI);
  pen.fill();
  for (let range = 0; range < 4; range++) {
    pen.fillStyle = `hsl(${hue} 28% ${70 - range * 14}%)`;
    pen.beginPath();
    pen.moveTo(0, HEIGHT);
    for (let x = 0; x <= WIDTH; x += 10) {
      pen.lineTo(
        x,
        400 + range * 120 + 70 * Math.sin(x / (190 + range * 45) + range * 2),
      );
    }
    pen.lineTo(WIDTH, HEIGHT);
    pen.fill();
  }
  const blob = await canvas.convertToBlob({type: 'image/jpeg'});
  const path = `${files.cache_dir}/hills.jpg`;
  await disk.write(path, new Uint8Array(await blob.arrayBuffer()));
  const picked = {
    path,
    name: 'Hills.jpg',
    mime_type: blob.type,
    bytes: blob.size,
  };
  const attachment = await describeAttachment(files, picked, true);
  await storeFile(files, path, attachment.file_name);
  return attachment;
}
