import { beforeEach, expect, test } from 'vitest';

import { listDailyTotals } from './telemetryRepository';
import { createTelemetryRouter } from './telemetryRouter';
import { createTestClient } from '../../../dev/testing/server/testClient';
import { clearTables, createTestDatabase } from '../../../dev/testing/server/testDatabase';

const { database } = await createTestDatabase();
const client = createTestClient(createTelemetryRouter({ database }));

beforeEach(() => clearTables(database));

function sendCounts(...counts) {
  return client.post('/telemetry').send({ platform: 'ios', appVersion: '1.0.0', counts });
}

test('adds batches into one daily total', async () => {
  await sendCounts({ name: 'storyPlayed', count: 2 }).expect(204);
  await sendCounts({ name: 'storyPlayed', count: 3 }).expect(204);
  expect(await listDailyTotals(database, 2)).toMatchObject([{ name: 'storyPlayed', total: '5' }]);
});

test('sums a name that one batch repeats', async () => {
  await sendCounts({ name: 'appOpened', count: 1 }, { name: 'appOpened', count: 4 });
  expect(await listDailyTotals(database, 2)).toMatchObject([{ name: 'appOpened', total: '5' }]);
});

test('refuses a name outside the list', async () => {
  const response = await sendCounts({ name: 'searched for Rome', count: 1 }).expect(400);
  expect(response.body.error.message).toContain('counts[0].name');
});
