import { beforeEach, expect, test } from 'vitest';

import { loadGalleries } from './galleries';
import { upsertPhoto } from './photoRepository';
import { clearTables, createTestDatabase } from '../../../dev/testing/server/testDatabase';

const { database } = await createTestDatabase();

beforeEach(() => clearTables(database));

function addPhoto(subject_id, file_hash, sort_index = 0) {
  const credit = { author: `Author ${file_hash}`, licence: 'CC0', source_url: null };
  return upsertPhoto(database, { subject_id, file_hash, sort_index, ...credit });
}

test('gives both sizes and the credit of a photo', async () => {
  await addPhoto('osm-n1', 'a');
  expect(await loadGalleries(database, [['osm-n1', null], ['osm-n2']])).toEqual([
    {
      photos: ['/photos/a-full.webp'],
      cardPhotos: ['/photos/a-card.webp'],
      photoCredits: [{ author: 'Author a', licence: 'CC0', sourceUrl: null }],
    },
    { photos: [], cardPhotos: [], photoCredits: [] },
  ]);
});

test('orders photos by subject, then by sort index', async () => {
  await Promise.all([addPhoto('Q1', 'a'), addPhoto('osm-n1', 'b', 1), addPhoto('osm-n1', 'c')]);
  const [{ photos }] = await loadGalleries(database, [['osm-n1', 'Q1']]);
  expect(photos).toEqual(['/photos/c-full.webp', '/photos/b-full.webp', '/photos/a-full.webp']);
});

test('lists a photo once when two subjects have it', async () => {
  await Promise.all([addPhoto('Q1', 'a'), addPhoto('osm-n1', 'a')]);
  const [{ photos }] = await loadGalleries(database, [['osm-n1', 'Q1']]);
  expect(photos).toHaveLength(1);
});
