import pino from 'pino';
import { afterEach, expect, test, vi } from 'vitest';

import { createBatchedLimiter } from './batchedLimiter';
import { createCounterStore } from './sharedLimiter';
import { createTestDatabase } from '../../../dev/testing/server/testDatabase';

const { database } = await createTestDatabase();
const LIMIT = { name: 'test', maxCount: 40, windowSeconds: 60 };

function createLimiter() {
  return createBatchedLimiter(database, LIMIT, pino({ level: 'silent' }));
}

function exhaustLimit(limiter, key) {
  for (let count = 0; count < LIMIT.maxCount; count++) limiter(key);
}

afterEach(() => vi.useRealTimers());

test('refuses the first use past the limit', () => {
  const limiter = createLimiter();
  exhaustLimit(limiter, 'exhausted');
  expect(() => limiter('exhausted')).toThrow('test: the limit is 40 in 60 seconds');
});

test('counts each key apart', () => {
  const limiter = createLimiter();
  exhaustLimit(limiter, 'first');
  expect(() => limiter('second')).not.toThrow();
});

test('admits a key again after the window', () => {
  const limiter = createLimiter();
  exhaustLimit(limiter, 'expiring');
  vi.setSystemTime(Date.now() + 61_000);
  expect(() => limiter('expiring')).not.toThrow();
});

test('a second process learns the count after its first batch', async () => {
  exhaustLimit(createLimiter(), 'shared');
  const store = createCounterStore(database, LIMIT);
  await expect
    .poll(async () => (await store.get('shared'))?.consumedPoints, { timeout: 10_000 })
    .toBe(40);
  const secondLimiter = createLimiter();
  await vi.waitFor(() => expect(() => secondLimiter('shared')).toThrow(), {
    interval: 250,
    timeout: 5000,
  });
});
