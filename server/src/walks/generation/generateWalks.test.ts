import { beforeEach, expect, test } from 'vitest';

import { generateWalks } from './generateWalks';
import { insertPlace, ROME } from '../../../../dev/testing/server/placeFixtures';
import { createStreetGrid, getOffsetPosition } from '../../../../dev/testing/server/streetExtract';
import { clearTables, createTestDatabase } from '../../../../dev/testing/server/testDatabase';
import { createTestRoutePlanner } from '../../../../dev/testing/server/testRoutePlanner';
import { findWalkRow } from '../walkRepository';

const { database } = await createTestDatabase();
const dependencies = {
  database,
  routePlanner: await createTestRoutePlanner(createStreetGrid(3000)),
};

function addPlace(id, offset, overrides = {}) {
  return insertPlace(database, { id, ...getOffsetPosition(offset), ...overrides });
}

/** Four sights along one street, whose order by prominence would zigzag. */
beforeEach(async () => {
  await clearTables(database);
  for (const [index, prominence] of [700, 500, 800, 600].entries()) {
    await addPlace(`sight-${index}`, [index * 400, 0], { prominence });
  }
});

async function generateWalk(themeName = 'highlights') {
  await generateWalks(dependencies);
  return findWalkRow(database, `walk-${ROME.id}-${themeName}`);
}

test('orders the stops along the shortest path', async () => {
  expect((await generateWalk()).total_meters).toBeCloseTo(1200, -1);
});

test('titles a walk in both languages', async () => {
  expect((await generateWalk()).title).toEqual({ en: 'Highlights of Rome', ar: 'أبرز معالم روما' });
});

test('keeps the eight most prominent of many sights', async () => {
  for (const index of [0, 1, 2, 3, 4]) {
    await addPlace(`minor-${index}`, [index * 300, 300], { prominence: 400 - index });
  }
  const { stop_place_ids } = await generateWalk();
  expect(stop_place_ids).toHaveLength(8);
  expect(stop_place_ids).not.toContain('minor-4');
});

test('stays within 5 km', async () => {
  for (const east of [0, 1000, 2000]) {
    for (const north of [1000, 2000])
      await addPlace(`far-${east}-${north}`, [east, north], { prominence: 900 });
  }
  expect((await generateWalk()).total_meters).toBeLessThanOrEqual(5000);
});

test.each([
  ['that is closed all year', [600, 200], { opening_hours: 'off' }],
  ['that is unlisted', [600, 200], { is_listed: false }],
  ['that no street reaches', [600, -600], {}],
])('leaves out a famous sight %s', async (_description, offset, overrides) => {
  await addPlace('famous', offset, { prominence: 1000, ...overrides });
  expect((await generateWalk()).stop_place_ids).not.toContain('famous');
});

test('a food walk has at most two restaurants', async () => {
  const categories = ['restaurant', 'cafe', 'restaurant', 'restaurant', 'market'];
  for (const [index, category] of categories.entries()) {
    await addPlace(`${category}-${index}`, [index * 400, 500], { category, prominence: 150 });
  }
  const { stop_place_ids } = await generateWalk('food');
  expect(stop_place_ids.filter((id) => id.startsWith('restaurant'))).toHaveLength(2);
});

test('a second run changes nothing', async () => {
  await generateWalks(dependencies);
  expect(await generateWalks(dependencies)).toMatchObject({
    addedCount: 0,
    updatedCount: 0,
    unchangedCount: 1,
  });
});

test('unlists but keeps a walk that can no longer be generated', async () => {
  await generateWalks(dependencies);
  await database
    .updateTable('places')
    .set({ is_listed: false })
    .where('id', '=', 'sight-0')
    .execute();
  expect((await generateWalk()).is_listed).toBe(false);
});

test('refuses an unknown city', async () => {
  await expect(generateWalks(dependencies, '1')).rejects.toThrow('no city has the ID 1');
});
