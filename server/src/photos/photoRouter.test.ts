import { join } from 'node:path';

import express from 'express';
import helmet from 'helmet';
import supertest from 'supertest';
import { beforeEach, expect, test } from 'vitest';

import { getPhotoUrl } from './photoFiles';
import { createPhotoRouter } from './photoRouter';
import { createScratchDirectory, writeScratchFile } from '../../../dev/testing/server/scratchFiles';
import { createTestClient } from '../../../dev/testing/server/testClient';
import { storePhotoFiles } from '../importers/photos/photoStorage';

const IMAGE = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="4" height="4"/>');

let dataDirectory, router, client, photoUrl;

beforeEach(async () => {
  dataDirectory = join(createScratchDirectory(), '.data');
  photoUrl = getPhotoUrl(await storePhotoFiles(dataDirectory, IMAGE), 'card');
  router = createPhotoRouter({ config: { DATA_DIRECTORY: dataDirectory } });
  client = createTestClient(helmet(), router);
});

test('serves a photo without an install ID', async () => {
  await supertest(express().use(router))
    .get(photoUrl)
    .expect(200)
    .expect('Content-Type', 'image/webp');
});

test('marks a photo immutable', async () => {
  await client.get(photoUrl).expect('Cache-Control', 'public, max-age=31536000, immutable');
});

test('lets another origin load a photo behind helmet', async () => {
  await client.get(photoUrl).expect('Cross-Origin-Resource-Policy', 'cross-origin');
});

test.each(['missing.webp', '', '%00', '%E0', '..%2Foutside.txt', 'a'.repeat(300)])(
  'answers a JSON 404 for the file name %#',
  async (fileName) => {
    writeScratchFile('outside.txt', 'not a photo', dataDirectory);
    const response = await client.get(`/photos/${fileName}`).expect(404);
    expect(response.body.error.code).toBe('not_found');
  },
);
