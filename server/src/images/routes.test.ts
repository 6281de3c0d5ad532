import sharp from 'sharp';
import { expect, test } from 'vitest';
import { useTestServer } from '../../test/testServer.ts';

const MAX_UPLOAD_BYTES = 10 * 2 ** 20;
import { generateImageId } from './imageUrls.ts';

const server = useTestServer();

function createImage(width = 40, height = 20) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

async function createPaddedJpeg(byteCount) {
  return Buffer.concat([await createImage().jpeg().toBuffer()], byteCount);
}

/** Every upload claims to be a JPEG file, so only its content can decide. */
function uploadImage(bytes) {
  return server.editor.post('/editor/images').attach('image', bytes, 'photo.jpg');
}

async function uploadAndFetch(image, fileName = 'detail.webp') {
  const { body } = await uploadImage(await image.toBuffer()).expect(201);
  return server.guest.get(body.url.replace('detail.webp', fileName)).expect(200);
}

async function getServedMetadata(image, fileName) {
  return sharp((await uploadAndFetch(image, fileName)).body).metadata();
}

test.each(['jpeg', 'png', 'webp'])('serves a small %s upload as WebP at its size', async format => {
  expect(await getServedMetadata(createImage().toFormat(format))).toMatchObject({
    format: 'webp',
    width: 40,
    height: 20,
  });
});

test.each([
  ['list.webp', { width: 560, height: 280 }],
  ['detail.webp', { width: 1440, height: 720 }],
])('scales a large upload down for %s', async (fileName, size) => {
  expect(await getServedMetadata(createImage(2000, 1000).jpeg(), fileName)).toMatchObject(size);
});

test('serves an image as immutable WebP', async () => {
  expect((await uploadAndFetch(createImage().png())).headers).toMatchObject({
    'content-type': 'image/webp',
    'cache-control': 'public, max-age=31536000, immutable',
  });
});

test.each(['list.webp', 'detail.webp'])('strips metadata from %s', async fileName => {
  const photo = createImage()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '53/1 28/1 48/1' } })
    .jpeg();
  expect(await sharp(await photo.toBuffer()).metadata()).toHaveProperty('exif');

  expect(await getServedMetadata(photo, fileName)).not.toHaveProperty('exif');
});

test.each(['list.webp', 'detail.webp'])('applies the EXIF orientation to %s', async fileName => {
  const photo = createImage(40, 20).withMetadata({ orientation: 6 }).jpeg();

  expect(await getServedMetadata(photo, fileName)).toMatchObject({ width: 20, height: 40 });
});

test.each([
  ['a GIF', () => createImage().gif().toBuffer()],
  ['a TIFF', () => createImage().tiff().toBuffer()],
  ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a text', () => Buffer.from('Doors at seven')],
  ['an empty', () => Buffer.alloc(0)],
  ['a truncated', async () => (await createImage(400, 400).jpeg().toBuffer()).subarray(0, 600)],
])('refuses %s file', async (_kind, createBytes) => {
  const response = await uploadImage(await createBytes()).expect(422);

  expect(response.body.message).toContain('Use a JPEG, PNG or WebP file');
});

test('accepts a file of 10 MB', async () => {
  const response = await uploadImage(await createPaddedJpeg(MAX_UPLOAD_BYTES));

  expect(response.status).toBe(201);
});

test('refuses a file over 10 MB', async () => {
  const response = await uploadImage(await createPaddedJpeg(MAX_UPLOAD_BYTES + 1)).expect(413);

  expect(response.body.message).toContain('The limit is 10 MB');
});

test('accepts an image of 50 megapixels', async () => {
  const response = await uploadImage(await createImage(10_000, 5000).jpeg().toBuffer());

  expect(response.status).toBe(201);
});

test('refuses an image over 50 megapixels', async () => {
  const response = await uploadImage(await createImage(10_000, 5001).jpeg().toBuffer()).expect(422);

  expect(response.body.message).toContain('The limit is 50 megapixels');
});

test('refuses an upload without a file', async () => {
  const response = await server.editor.post('/editor/images').expect(422);

  expect(response.body.fieldErrors).toEqual({ image: 'Choose an image' });
});

test('answers 404 for an unknown image', async () => {
  const response = await server.guest.get(`/images/${generateImageId()}/list.webp`);

  expect(response.status).toBe(404);
});
