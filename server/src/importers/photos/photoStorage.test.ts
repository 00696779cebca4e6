import { join } from 'node:path';

import sharp from 'sharp';
import { expect, test } from 'vitest';

import { storePhotoFiles } from './photoStorage';
import { createScratchDirectory } from '../../../../dev/testing/server/scratchFiles';
import { getPhotoUrl } from '../../photos/photoFiles';

function createJpeg(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } }).jpeg();
}

async function storeAndReadMetadata(image, size) {
  const dataDirectory = createScratchDirectory();
  const fileHash = await storePhotoFiles(dataDirectory, await image.toBuffer());
  return sharp(join(dataDirectory, getPhotoUrl(fileHash, size))).metadata();
}

test.each([
  ['full', 1920],
  ['card', 800],
])('scales the %s size to %i pixels', async (size, width) => {
  expect(await storeAndReadMetadata(createJpeg(2400, 300), size)).toMatchObject({
    width,
    height: width / 8,
  });
});

test('does not enlarge a small photo', async () => {
  expect((await storeAndReadMetadata(createJpeg(60, 40), 'full')).width).toBe(60);
});

test('applies the EXIF orientation', async () => {
  const image = createJpeg(60, 40).withMetadata({ orientation: 6 });
  expect(await storeAndReadMetadata(image, 'full')).toMatchObject({ width: 40, height: 60 });
});

test('removes EXIF metadata', async () => {
  const image = createJpeg(60, 40).withExif({ IFD3: { GPSLatitude: '41/1 53/1 0/1' } });
  expect((await storeAndReadMetadata(image, 'full')).exif).toBeUndefined();
});

test.each([
  ['<svg xmlns="http://www.w3.org/2000/svg" width="9000" height="9000"/>', /more than \d+ pixels/],
  ['<html>Not found</html>', /not a readable/],
  ['', /not a readable/],
])('refuses the content %j', async (content, expectedMessage) => {
  await expect(storePhotoFiles(createScratchDirectory(), Buffer.from(content))).rejects.toThrow(
    expectedMessage,
  );
});
