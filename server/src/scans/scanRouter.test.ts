import sharp from 'sharp';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { MAX_SCAN_IMAGE_BYTES } from '@contract/limits';

import { createScanRouter } from './scanRouter';
import { AT_COLOSSEUM, insertSmallRome } from '../../../dev/testing/server/askFixtures';
import { createCompletionHandler, startModelServer } from '../../../dev/testing/server/modelServer';
import { createTestClient } from '../../../dev/testing/server/testClient';
import { createTestDatabase } from '../../../dev/testing/server/testDatabase';
import { createDatabase } from '../database/database';
import { createChatCompletionsModel } from '../language-model/chatCompletionsModel';

const READING = { extractedText: 'COLOSSEO', kind: 'plaque', explanation: 'It names the arena.' };

const { database, databaseUrl } = await createTestDatabase();
await insertSmallRome(database);
// A scan stores nothing, so every test passes on connections that cannot write.
const readOnlyDatabase = createDatabase(databaseUrl, {
  options: '-c default_transaction_read_only=on',
});
const modelServer = await startModelServer();
const languageModel = createChatCompletionsModel(modelServer.config);
const client = createTestClient(createScanRouter({ database: readOnlyDatabase, languageModel }));
const photo = await createImage(400, 300).jpeg().toBuffer();
const oversizedImage = await createImage(5001, 5000).png().toBuffer();

beforeEach(() => modelServer.setHandler(createCompletionHandler(READING)));
afterAll(() => modelServer.stop());
afterAll(() => readOnlyDatabase.destroy());

function createImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'grey' } });
}

function sendScan(image = photo, fields = {}) {
  return client.post('/scan').send({ imageBase64: image.toString('base64'), ...fields });
}

function getSentContent() {
  return modelServer.requests[0].body.messages[1].content;
}

function getSentImageMetadata() {
  return sharp(Buffer.from(getSentContent()[1].image_url.url.split(',')[1], 'base64')).metadata();
}

describe('result', () => {
  test('has the reading and the linked place', async () => {
    const { body } = await sendScan(photo, { position: AT_COLOSSEUM }).expect(200);
    expect(body).toEqual({
      ...READING,
      linkedPlaceId: 'colosseum',
      linkedEventId: null,
      linkedName: 'Colosseum',
    });
  });

  test.each([
    ['finds no text', createCompletionHandler({ ...READING, extractedText: null })],
    ['finds no text and omits the other fields', createCompletionHandler({ extractedText: '' })],
    ['refuses', createCompletionHandler(null, { refusal: 'No.' })],
  ])('is empty when the model %s', async (_name, handler) => {
    modelServer.setHandler(handler);
    const { body } = await sendScan().expect(200);
    expect(body).toMatchObject({ extractedText: '', explanation: '', kind: 'other' });
  });

  test('joins text that is given as a list of lines', async () => {
    modelServer.setHandler(
      createCompletionHandler({ ...READING, extractedText: ['VIA', 'SACRA'] }),
    );
    expect((await sendScan()).body.extractedText).toBe('VIA\nSACRA');
  });

  test('reads an unknown kind as other', async () => {
    modelServer.setHandler(createCompletionHandler({ ...READING, kind: 'menu' }));
    expect((await sendScan()).body.kind).toBe('other');
  });

  test('is a 502 when the reply is truncated', async () => {
    modelServer.setHandler(createCompletionHandler('{"extractedT', { finishReason: 'length' }));
    expect((await sendScan().expect(502)).body.error.code).toBe('model_output_invalid');
  });
});

describe('model request', () => {
  test('has the language and nearby names, but no coordinates', async () => {
    await sendScan(photo, { lang: 'ar', position: AT_COLOSSEUM });
    expect(JSON.parse(getSentContent()[0].text)).toEqual({
      language: 'Arabic',
      city: 'روما',
      nearbyPlaces: [{ name: 'الكولوسيوم' }, { name: 'Colosseum' }, { name: 'Rome' }],
    });
  });

  test.each(['png', 'webp'])('has a large %s upload as a 1600 px JPEG', async (format) => {
    await sendScan(await createImage(2000, 500).toFormat(format).toBuffer());
    expect(await getSentImageMetadata()).toMatchObject({ format: 'jpeg', width: 1600 });
  });

  test('has the photo upright', async () => {
    await sendScan(await sharp(photo).withMetadata({ orientation: 6 }).toBuffer());
    expect(await getSentImageMetadata()).toMatchObject({ width: 300, height: 400 });
  });

  test('has no EXIF data', async () => {
    await sendScan(
      await sharp(photo)
        .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
        .toBuffer(),
    );
    expect((await getSentImageMetadata()).exif).toBeUndefined();
  });
});

test.each([
  ['text', Buffer.from('not an image'), 'must be a JPEG'],
  ['an SVG file', Buffer.from('<svg width="1" height="1"/>'), 'must be a JPEG'],
  ['a truncated photo', photo.subarray(0, photo.length / 2), 'truncated'],
  ['too many pixels', oversizedImage, 'received 5001x5000'],
  ['too many bytes', Buffer.alloc(MAX_SCAN_IMAGE_BYTES + 3), 'Too big'],
])('refuses %s without a model call', async (_name, image, expectedCause) => {
  const { body } = await sendScan(image).expect(400);
  expect(body.error.message).toMatch(new RegExp(`^imageBase64: .*${expectedCause}`));
  expect(modelServer.requests).toEqual([]);
});
